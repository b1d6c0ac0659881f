import { scaleBand, scaleLinear } from 'd3-scale';
import { createColumnsPath } from './createColumnsPath';
import { estimateTextWidth } from './estimateTextWidth';
import { LABEL_FONT_SIZE, createText } from './shapes';

export const LINE_HEIGHT = 18;

const SYMBOL_WIDTH = 10;
const SYMBOL_GAP = 5;
const LEGEND_ITEM_GAP = 10;
const AXIS_GAP = 6;
const AXIS_TICK_COUNT = 3;

/** A report must fit on one page, so its plots are lower. */
export function getPlotHeight({ isPrinted }) {
  return isPrinted ? 72 : 124;
}

function drawLegendSymbol({ color, isLine }, x, centerY) {
  const height = isLine ? 3 : SYMBOL_WIDTH;
  return {
    type: 'rect',
    x,
    y: centerY - height / 2,
    width: SYMBOL_WIDTH,
    height,
    rx: height / 2,
    fill: color,
  };
}

/**
 * Returns the shapes and the bottom edge of a legend that starts at top and wraps at the width.
 *
 * @param {{ label: string, color: string, isLine?: boolean }[]} items
 */
export function drawLegend(items, top, { width, palette }) {
  let x = 0;
  let lineTop = top;
  const shapes = items.flatMap((item) => {
    const itemWidth = SYMBOL_WIDTH + SYMBOL_GAP + estimateTextWidth(item.label, LABEL_FONT_SIZE);
    if (x > 0 && x + itemWidth > width) {
      x = 0;
      lineTop += LINE_HEIGHT;
    }
    const itemShapes = [
      drawLegendSymbol(item, x, lineTop + 7),
      createText(item.label, x + SYMBOL_WIDTH + SYMBOL_GAP, lineTop + 11, palette.textSecondary),
    ];
    x += itemWidth + LEGEND_ITEM_GAP;
    return itemShapes;
  });
  return { shapes, bottom: lineTop + LINE_HEIGHT };
}

/**
 * Returns the scales and the grid of a column chart between top and bottom, and functions that draw
 * on it. The value axis covers 0 and all values.
 */
export function createColumnPlot(
  { values, columnCount, top, bottom, formatValue, minLabelWidth = 0 },
  { width, palette },
) {
  const maxValue = Math.max(1, ...values);
  const scaleY = scaleLinear([Math.min(0, ...values), maxValue], [bottom, top]);
  const ticks = scaleY
    .ticks(AXIS_TICK_COUNT)
    .filter(Number.isInteger)
    .map((value) => ({ y: scaleY(value), label: formatValue(value) }));
  const labelWidth = Math.max(
    minLabelWidth,
    ...ticks.map(({ label }) => estimateTextWidth(label, LABEL_FONT_SIZE)),
  );
  const left = labelWidth + AXIS_GAP;
  const scaleX = scaleBand([...Array(columnCount).keys()], [left, width]).padding(0.25);
  const getCenterX = (columnIndex) =>
    scaleX(0) + scaleX.bandwidth() / 2 + columnIndex * scaleX.step();

  function drawAxisLabel(text, y) {
    return createText(text, labelWidth, y, palette.textSecondary, { textAnchor: 'end' });
  }

  function drawColumns(columnValues, attributes) {
    const columns = columnValues.map((value, columnIndex) => ({
      x: scaleX(columnIndex),
      y: scaleY(Math.max(0, value)),
      width: scaleX.bandwidth(),
      height: Math.abs(scaleY(value) - scaleY(0)),
    }));
    return createColumnsPath(columns, attributes);
  }

  /** Draws a line through points, each [columnIndex, value], outlined to stand out on a column. */
  function drawLine(points) {
    const coordinates = points.map(([index, value]) => [getCenterX(index), scaleY(value)]);
    const line = {
      type: 'path',
      d: `M${coordinates.join('L')}`,
      fill: 'none',
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    };
    return [
      { ...line, stroke: palette.surface, strokeWidth: 5 },
      { ...line, stroke: palette.electrical, strokeWidth: 2.5 },
    ];
  }

  function drawColumnLabels(labels, y, attributes) {
    return labels.map((label, columnIndex) =>
      createText(label, getCenterX(columnIndex), y, palette.textSecondary, {
        textAnchor: 'middle',
        ...attributes,
      }),
    );
  }

  const gridShapes = ticks.flatMap(({ y, label }) => [
    { type: 'line', x1: left, x2: width, y1: y, y2: y, stroke: palette.track },
    drawAxisLabel(label, y + 4),
  ]);
  return { maxValue, gridShapes, drawAxisLabel, drawColumns, drawLine, drawColumnLabels };
}
