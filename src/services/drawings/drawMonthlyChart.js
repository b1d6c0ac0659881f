import { LINE_HEIGHT, createColumnPlot, drawLegend, getPlotHeight } from './chartParts';

/**
 * Draws 12 monthly columns, with an optional line over them.
 *
 * @param {object} chart
 * @param {{ label: string, values: number[] }} chart.columnSeries
 * @param {{ label: string, values: number[] } | null} chart.lineSeries Adds a legend as well.
 */
export function drawMonthlyChart(
  { columnSeries, lineSeries, monthLabels, formatValue, plotHeight },
  frame,
) {
  const { width, palette } = frame;
  const legend = lineSeries
    ? drawLegend(
        [
          { label: columnSeries.label, color: palette.primary },
          { label: lineSeries.label, color: palette.electrical, isLine: true },
        ],
        0,
        frame,
      )
    : { shapes: [], bottom: 0 };
  const top = legend.bottom + 8;
  const bottom = top + (plotHeight ?? getPlotHeight(frame));
  const values = [...columnSeries.values, ...(lineSeries?.values ?? [])];
  const plot = createColumnPlot(
    { values, columnCount: monthLabels.length, top, bottom, formatValue },
    frame,
  );

  const shapes = [
    ...legend.shapes,
    ...plot.drawColumnLabels(monthLabels, bottom + LINE_HEIGHT),
    ...plot.gridShapes,
    plot.drawColumns(columnSeries.values, { fill: palette.primary }),
    ...(lineSeries ? plot.drawLine([...lineSeries.values.entries()]) : []),
  ];
  return { width, height: bottom + LINE_HEIGHT + 2, shapes };
}
