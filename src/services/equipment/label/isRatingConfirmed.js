import { isInWindow } from './isInWindow';
import { getPowerRatio, hasExactProduct, isCrossChecked } from './moduleAssignments';

/** Outside it, a misread digit is more likely than a nameplate that differs from Vmp × Imp. */
const POWER_RATIO_WINDOW = [0.988, 1.008];
const CURVE_END_KEYS = ['vocV', 'iscA'];

/** No relation confirms the last digits of Voc and Isc, so the rest of the label must be legible. */
function isCurveEndConfirmed(assignment, candidate) {
  const minRatingCount = candidate.reading.unit === null ? 5 : 4;
  const isBlurred = Object.values(assignment).some(
    ({ quality, reading }) => quality === 'repaired' && reading.isUnitMissing,
  );
  return (
    !isBlurred &&
    Object.keys(assignment).length >= minRatingCount &&
    (candidate.quality === 'clean' || hasExactProduct(assignment))
  );
}

function isProductTermConfirmed(assignment, key) {
  const powerRatio = getPowerRatio(assignment);
  if (assignment[key].quality !== 'clean') {
    return hasExactProduct(assignment);
  }
  if (powerRatio !== null) {
    return isInWindow(powerRatio, POWER_RATIO_WINDOW);
  }
  const hasCurveEndCaption = CURVE_END_KEYS.includes(assignment[key].reading.caption?.key);
  return key !== 'pmaxW' && !hasCurveEndCaption && isCrossChecked(assignment, key);
}

/**
 * Returns true if the evidence for assignment[key] suffices to offer its value.
 *
 * @param {number[]} modelNumbers The three-digit numbers in the model name.
 */
export function isRatingConfirmed(assignment, key, modelNumbers) {
  const candidate = assignment[key];
  if (key === 'pmaxW' && modelNumbers.includes(candidate.value)) {
    return true;
  }
  if (candidate.isInLaterColumn || candidate.quality === 'damaged') {
    return false;
  }
  // "9 A" is more often 9.53 A behind a reflection than a whole number.
  if (/^\d$/.test(candidate.reading.numbers[0])) {
    return key === 'impA' && candidate.reading.caption?.key === key && hasExactProduct(assignment);
  }
  return CURVE_END_KEYS.includes(key)
    ? isCurveEndConfirmed(assignment, candidate)
    : isProductTermConfirmed(assignment, key);
}
