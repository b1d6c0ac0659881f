/** Charts of the batterySweep of assessInvestment, with one column per battery size. */
import { LINE_HEIGHT, createColumnPlot, drawLegend, getPlotHeight } from './chartParts';
import { estimateTextWidth } from './estimateTextWidth';
import { LABEL_FONT_SIZE } from './shapes';

const UNCERTAIN_OPACITY = 0.4;
const COLUMN_LABEL_FONT_SIZE = 11;

/** Draws the legend, the shapes of drawSeries(plot), and the rows of sizes and self-sufficiency. */
function drawSweep({ sweep, formatNumber }, { legendItems, values, drawSeries }, frame) {
  const { width, palette } = frame;
  const legend = drawLegend(legendItems, 0, frame);
  const top = legend.bottom + 8;
  const bottom = top + getPlotHeight(frame);
  const minLabelWidth = estimateTextWidth('kWh', LABEL_FONT_SIZE);
  const plot = createColumnPlot(
    { values, columnCount: sweep.length, top, bottom, formatValue: formatNumber, minLabelWidth },
    frame,
  );

  function drawRow(unit, rowValues, y, style) {
    const labels = rowValues.map((value) => formatNumber(value));
    return [
      { ...plot.drawAxisLabel(unit, y), ...style },
      ...plot.drawColumnLabels(labels, y, { ...style, fontSize: COLUMN_LABEL_FONT_SIZE }),
    ];
  }

  const sizesKwh = sweep.map((battery) => battery.usableKwh);
  const percents = sweep.map((battery) => Math.round(battery.selfSufficiencyPercent));
  return {
    width,
    height: bottom + 2 * LINE_HEIGHT + 2,
    shapes: [
      ...legend.shapes,
      ...drawRow('kWh', sizesKwh, bottom + LINE_HEIGHT, {}),
      ...drawRow('%', percents, bottom + 2 * LINE_HEIGHT, { fill: palette.ok, isBold: true }),
      ...plot.gridShapes,
      ...drawSeries(plot),
    ],
  };
}

/** Draws the annual cost, which is proportional to the size, up to the top of the plot. */
function drawCostLine(plot, sweep) {
  const costPerColumn = sweep[1].annualCost;
  const endIndex = Math.min(sweep.length - 1, plot.maxValue / costPerColumn);
  return plot.drawLine([0, endIndex].map((index) => [index, index * costPerColumn]));
}

/** Draws the range of each size's annual saving against its annual cost. */
export function drawSavingSweep(chart, frame) {
  const { sweep, labels } = chart;
  const { palette } = frame;
  const savings = sweep.map((battery) => battery.annualSaving);
  const reducedSavings = sweep.map((battery) => battery.reducedAnnualSaving);
  const legendItems = [
    { label: labels.saving, color: palette.primary },
    { label: labels.selfSufficiency, color: palette.ok },
    { label: labels.cost, color: palette.electrical, isLine: true },
  ];
  const drawSeries = (plot) => [
    plot.drawColumns(savings, { fill: palette.primary, opacity: UNCERTAIN_OPACITY }),
    plot.drawColumns(reducedSavings, { fill: palette.primary }),
    ...drawCostLine(plot, sweep),
  ];
  return drawSweep(chart, { legendItems, values: savings, drawSeries }, frame);
}

/** Draws each size's self-sufficiency, for tariffs at which no size saves money. */
export function drawSelfSufficiencySweep(chart, frame) {
  const color = frame.palette.ok;
  const values = chart.sweep.map((battery) => battery.selfSufficiencyPercent);
  const legendItems = [{ label: chart.labels.selfSufficiency, color }];
  const drawSeries = (plot) => [plot.drawColumns(values, { fill: color })];
  return drawSweep(chart, { legendItems, values, drawSeries }, frame);
}
