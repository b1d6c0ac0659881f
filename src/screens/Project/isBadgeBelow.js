/** The width of a row's padding, icon and gaps, and of the badge around its label. */
const FIXED_WIDTH = 128;
const MIN_TEXT_WIDTH = 130;

/** Returns whether a status badge beside the text of a row would leave that text too narrow. */
export function isBadgeBelow(label, { contentWidth, fontScale, getTextWidth }) {
  return (
    contentWidth - FIXED_WIDTH - getTextWidth(label, 'captionStrong') < MIN_TEXT_WIDTH * fontScale
  );
}
