/** Symbols of a single-line diagram. Each is centered on (x, y) and returns an array of shapes. */
import { estimateTextWidth } from '../estimateTextWidth';
import { createText } from '../shapes';

const FONT_SIZE = 10;
const STROKE_WIDTH = 1.2;
const MARK_SIZE = 13;
const STATUS_MARK_PATHS = {
  ok: 'm-3 0l2 2.5l4 -5',
  warning: 'm0 -3.5v4m0 1.5v1.5',
  fail: 'm-2.5 -2.5l5 5m0 -5l-5 5',
};

/** @param {string} relativePath SVG path commands that start at (x, y). */
export function drawWire(x, y, relativePath, palette, strokeWidth = STROKE_WIDTH) {
  return [
    {
      type: 'path',
      d: `M${x} ${y}${relativePath}`,
      fill: 'none',
      stroke: palette.text,
      strokeWidth,
    },
  ];
}

export function drawBox(x, y, width, height, palette) {
  const frame = { x: x - width / 2, y: y - height / 2, width, height };
  return [
    {
      type: 'rect',
      ...frame,
      fill: palette.surface,
      stroke: palette.text,
      strokeWidth: STROKE_WIDTH,
    },
  ];
}

function truncateText(text, maxWidth) {
  const characters = [...text];
  while (estimateTextWidth(characters.join(''), FONT_SIZE) > maxWidth) {
    characters.splice(-2, 2, '…');
  }
  return characters.join('');
}

/** Draws one line of text on the baseline y, truncated to maxWidth. */
export function drawLabel(x, y, text, palette, { maxWidth = Infinity, ...attributes } = {}) {
  const textAttributes = { fontSize: FONT_SIZE, textAnchor: 'middle', ...attributes };
  return text ? [createText(truncateText(text, maxWidth), x, y, palette.text, textAttributes)] : [];
}

export function drawModule(x, y, palette) {
  return [...drawBox(x, y, 34, 20, palette), ...drawWire(x + 17, y - 10, 'l-12 10l12 10', palette)];
}

export function drawFuse(x, y, palette) {
  return [...drawBox(x, y, 22, 9, palette), ...drawWire(x - 11, y, 'h22', palette)];
}

export function drawInverter(x, y, palette) {
  return [
    ...drawBox(x, y, 30, 30, palette),
    ...drawWire(x - 15, y + 15, 'l30 -30', palette),
    ...drawWire(x - 11, y - 9, 'h10m-10 4h10', palette),
    ...drawWire(x, y + 8, 'q2.75 -6 5.5 0t5.5 0', palette),
  ];
}

/** An open contact with a cross. It covers the wire below it. */
export function drawBreaker(x, y, palette) {
  return [
    { type: 'rect', x: x - 11, y: y - 2, width: 22, height: 4, fill: palette.surface },
    ...drawWire(x - 11, y, 'l20 -9', palette),
    ...drawWire(x + 8, y - 3, 'l6 6m0 -6l-6 6', palette),
  ];
}

export function drawGrid(x, y, palette) {
  return [
    {
      type: 'circle',
      cx: x,
      cy: y,
      r: 14,
      fill: palette.surface,
      stroke: palette.text,
      strokeWidth: STROKE_WIDTH,
    },
    ...drawWire(x - 8, y, 'q4 -9 8 0t8 0', palette),
  ];
}

export function drawJunction(x, y, palette) {
  return [{ type: 'circle', cx: x, cy: y, r: 3, fill: palette.text }];
}

/** A violation has a square mark, which also differs in grayscale. A null status is unchecked. */
export function drawStatusMark(x, y, status, palette) {
  const fill = palette[status ?? 'textSecondary'];
  const cornerRadius = status === 'warning' || status === 'fail' ? 3 : MARK_SIZE / 2;
  const frame = { x: x - MARK_SIZE / 2, y: y - MARK_SIZE / 2, width: MARK_SIZE, height: MARK_SIZE };
  const invertedPalette = { text: palette.surface };
  return [
    { type: 'rect', ...frame, rx: cornerRadius, fill },
    ...(status === null
      ? drawLabel(x, y + 3.5, '?', invertedPalette, { isBold: true })
      : drawWire(x, y, STATUS_MARK_PATHS[status], invertedPalette, 1.6)),
  ];
}
