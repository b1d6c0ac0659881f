/**
 * A picture's draw({ width, palette, isPrinted }) returns a drawing: `{ width, height, shapes }`.
 * A shape is `{ type, ...attributes }` with type rect,
 * circle, line, path or text and SVG attributes in camelCase; text also has text and isBold.
 * Colors come from a palette: surface, track, text, textSecondary, primary, solar, electrical,
 * ok, warning, fail, okMuted, warningMuted, failMuted.
 */
import { clampValue } from '../calculations/arithmetic';
import { estimateTextWidth } from './estimateTextWidth';

export const LABEL_FONT_SIZE = 12;

/** Returns a text shape whose baseline is at y. */
export function createText(text, x, y, fill, attributes) {
  return { type: 'text', text, x, y, fill, fontSize: LABEL_FONT_SIZE, ...attributes };
}

/** Returns a text shape centered on x and shifted as needed to stay within 0…drawingWidth. */
export function createCenteredText(text, x, y, fill, drawingWidth, attributes = {}) {
  const halfWidth = estimateTextWidth(text, attributes.fontSize ?? LABEL_FONT_SIZE) / 2;
  const clampedX = clampValue(x, halfWidth, drawingWidth - halfWidth);
  return createText(text, clampedX, y, fill, { textAnchor: 'middle', ...attributes });
}

/** Returns a horizontal bar with round ends, at least as wide as it is high. */
export function createBar(startX, endX, y, height, fill) {
  const width = Math.max(height, endX - startX);
  return { type: 'rect', x: startX, y, width, height, rx: height / 2, fill };
}
