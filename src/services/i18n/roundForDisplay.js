import { isAtLeast, isAtMost, roundDown, roundUp } from '../calculations/tolerance';

const ROUNDING_FUNCTIONS = {
  nearest: (value) => roundDown(value + 0.5),
  up: roundUp,
  down: roundDown,
};

/**
 * Rounds value to a number of decimals.
 *
 * @param {number} value
 * @param {object} options
 * @param {number} options.decimals
 * @param {'nearest'|'up'|'down'} [options.rounding] 'down' for a maximum, 'up' for a minimum.
 * @param {?number} [options.upperLimit] A value above it is never rounded onto or below it.
 * @param {?number} [options.lowerLimit] A value below it is never rounded onto or above it.
 */
export function roundForDisplay(
  value,
  { decimals, rounding = 'nearest', upperLimit = null, lowerLimit = null },
) {
  const scale = 10 ** decimals;
  const rounded = ROUNDING_FUNCTIONS[rounding](value * scale) / scale;
  if (upperLimit !== null && !isAtMost(value, upperLimit) && isAtMost(rounded, upperLimit)) {
    return Math.ceil(value * scale) / scale;
  }
  if (lowerLimit !== null && !isAtLeast(value, lowerLimit) && isAtLeast(rounded, lowerLimit)) {
    return Math.floor(value * scale) / scale;
  }
  return rounded;
}
