import { isInWindow } from './isInWindow';
import {
  getPowerRatio,
  hasExactProduct,
  isCrossChecked,
  MIN_AGREEING_COUNT,
} from './moduleAssignments';

/** Outside it, a misread digit is more likely than a nameplate that differs from Vmp × Imp. */
const POWER_RATIO_WINDOW = [0.988, 1.008];
const RATING_COUNT = 5;
const CURVE_END_KEYS = ['vocV', 'iscA'];
const SAME_UNIT_KEYS = { vocV: 'vmpV', vmpV: 'vocV', iscA: 'impA', impA: 'iscA' };

/** A legible voltage or current that fits no rating shows that the assignment may be wrong. */
function hasUnassignedCandidate(assignment, candidates) {
  const assignedReadings = Object.values(assignment).map(({ reading }) => reading);
  return candidates.some(
    ({ quality, reading, isInLaterColumn }) =>
      quality === 'clean' &&
      reading.unit !== null &&
      !isInLaterColumn &&
      !assignedReadings.includes(reading),
  );
}

/** Where some ratings are illegible, the others must be read in full and fit each other. */
function isConfirmedOnPartialLabel(assignment, key, { candidatesByKey, hasMisreadDigit }) {
  const { quality, reading } = assignment[key];
  return (
    quality === 'clean' &&
    reading.unit !== null &&
    reading.caption?.key !== SAME_UNIT_KEYS[key] &&
    Object.keys(assignment).length >= MIN_AGREEING_COUNT &&
    isCrossChecked(assignment, key) &&
    !hasUnassignedCandidate(assignment, candidatesByKey[key]) &&
    !hasMisreadDigit
  );
}

/** Returns true if OCR read a unit as a digit, or lost more than one decimal point. */
function isBlurred(assignment) {
  const repairs = Object.values(assignment).filter(({ quality }) => quality === 'repaired');
  return repairs.length > 1 || repairs.some(({ reading }) => reading.isUnitMissing);
}

/** No relation confirms the last digits of Voc and Isc, so a blurred label yields neither. */
function isCurveEndConfirmed(assignment, key, label) {
  if (isBlurred(assignment)) {
    return false;
  }
  return Object.keys(assignment).length === RATING_COUNT
    ? assignment[key].quality === 'clean' || hasExactProduct(assignment)
    : isConfirmedOnPartialLabel(assignment, key, label);
}

function isProductTermConfirmed(assignment, key, label) {
  const { quality, isInModel = false } = assignment[key];
  const powerRatio = getPowerRatio(assignment);
  if (powerRatio === null) {
    return key === 'pmaxW'
      ? isInModel && isCrossChecked(assignment, key)
      : isConfirmedOnPartialLabel(assignment, key, label);
  }
  return (
    hasExactProduct(assignment) ||
    (quality === 'clean' && isInWindow(powerRatio, POWER_RATIO_WINDOW))
  );
}

/**
 * Returns true if the evidence for assignment[key] suffices to offer its value.
 *
 * @param {{ candidatesByKey: object, hasMisreadDigit: boolean }} label
 */
export function isRatingConfirmed(assignment, key, label) {
  const { quality, reading, isInModel, isInLaterColumn } = assignment[key];
  if (isInModel && quality === 'clean') {
    return true;
  }
  if (isInLaterColumn || quality === 'damaged') {
    return false;
  }
  // "9 A" is more often 9.53 A behind a reflection than a whole number.
  if (/^\d$/.test(reading.numbers[0])) {
    return key === 'impA' && reading.caption?.key === key && hasExactProduct(assignment);
  }
  return CURVE_END_KEYS.includes(key)
    ? isCurveEndConfirmed(assignment, key, label)
    : isProductTermConfirmed(assignment, key, label);
}
