const HEIGHT = 34;
const MAX_GAP = 5;
const MAX_UNIT_WIDTH = 52;

/**
 * Draws a string as a chain of units, filled by as many units as its measured voltage accounts for.
 *
 * @param {number} options.unitCount Modules or optimizers in series.
 * @param {?number} options.voltageRatio Measured over expected voltage; null if unknown.
 * @param {?string} options.status
 */
export function drawStringReading({ width, palette, unitCount, voltageRatio, status }) {
  const slotWidth = width / unitCount;
  const unitWidth = Math.min(MAX_UNIT_WIDTH, slotWidth - Math.min(MAX_GAP, slotWidth / 4));
  const isDeviating = status === 'warning' || status === 'fail';
  const emptyColor = isDeviating ? palette[`${status}Muted`] : palette.track;
  const wire = {
    type: 'rect',
    x: 0,
    y: HEIGHT / 2 - 1,
    width,
    height: 2,
    fill: palette.textSecondary,
  };

  const unitShapes = Array.from({ length: unitCount }, (_, index) => {
    const x = index * slotWidth + (slotWidth - unitWidth) / 2;
    const unit = {
      type: 'rect',
      x,
      y: 0,
      width: unitWidth,
      height: HEIGHT,
      rx: 3,
      fill: emptyColor,
    };
    const filledShare = Math.min(1, (voltageRatio ?? 0) * unitCount - index);
    return filledShare > 0
      ? [unit, { ...unit, width: unitWidth * filledShare, fill: palette.electrical }]
      : [unit];
  });
  return { width, height: HEIGHT, shapes: [wire, ...unitShapes.flat()] };
}
