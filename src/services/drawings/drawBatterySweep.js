import { LINE_HEIGHT, createColumnPlot, drawLegend, getPlotHeight } from './chartParts';
import { estimateTextWidth } from './estimateTextWidth';
import { LABEL_FONT_SIZE } from './shapes';

const UNCERTAIN_OPACITY = 0.4;
const COLUMN_LABEL_FONT_SIZE = 11;

/** Draws the annual cost, which is proportional to the size, up to the top of the plot. */
function drawCostLine(plot, sweep) {
  const costPerColumn = sweep[1].annualCost;
  const endIndex = Math.min(sweep.length - 1, plot.maxValue / costPerColumn);
  return plot.drawLine([0, endIndex].map((index) => [index, index * costPerColumn]));
}

/**
 * Draws the range of each battery size's annual saving against its annual cost, above one row of
 * sizes and one of self-sufficiency. sweep is the batterySweep of assessInvestment.
 */
export function drawBatterySweep({ sweep, labels, formatNumber }, frame) {
  const { width, palette } = frame;
  const legend = drawLegend(
    [
      { label: labels.saving, color: palette.primary },
      { label: labels.cost, color: palette.electrical, isLine: true },
      { label: labels.selfSufficiency, color: palette.ok },
    ],
    0,
    frame,
  );
  const top = legend.bottom + 8;
  const bottom = top + getPlotHeight(frame);
  const savings = sweep.map((battery) => battery.annualSaving);
  const reducedSavings = sweep.map((battery) => battery.reducedAnnualSaving);
  const plot = createColumnPlot(
    {
      // The cost of the third size keeps part of the line in view where no size saves anything.
      values: [...savings, sweep[2].annualCost],
      columnCount: sweep.length,
      top,
      bottom,
      formatValue: formatNumber,
      minLabelWidth: estimateTextWidth('kWh', LABEL_FONT_SIZE),
    },
    frame,
  );
  const sizeY = bottom + LINE_HEIGHT;
  const percentY = sizeY + LINE_HEIGHT;
  const percentStyle = { fill: palette.ok, isBold: true };

  return {
    width,
    height: percentY + 2,
    shapes: [
      ...legend.shapes,
      plot.drawAxisLabel('kWh', sizeY),
      ...plot.drawColumnLabels(
        sweep.map((battery) => formatNumber(battery.usableKwh)),
        sizeY,
        { fontSize: COLUMN_LABEL_FONT_SIZE },
      ),
      { ...plot.drawAxisLabel('%', percentY), ...percentStyle },
      ...plot.drawColumnLabels(
        sweep.map((battery) => formatNumber(Math.round(battery.selfSufficiencyPercent))),
        percentY,
        {
          ...percentStyle,
          fontSize: COLUMN_LABEL_FONT_SIZE,
        },
      ),
      ...plot.gridShapes,
      plot.drawColumns(savings, { fill: palette.primary, opacity: UNCERTAIN_OPACITY }),
      plot.drawColumns(reducedSavings, { fill: palette.primary }),
      ...drawCostLine(plot, sweep),
    ],
  };
}
