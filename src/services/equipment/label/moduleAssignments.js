/** An assignment maps some of the five module ratings to one candidate each. */
import { isInWindow } from './isInWindow';

/** Two numbers can fit each other by coincidence. */
export const MIN_AGREEING_COUNT = 3;
/** Rounding Vmp and Imp to three digits moves their product by up to about 0.3%. */
const EXACT_POWER_RATIO_WINDOW = [0.997, 1.003];
/** More candidates than this in one unit indicate a datasheet with several power classes. */
const MAX_CANDIDATE_COUNT = 8;
const MAX_UNVERIFIED_CANDIDATE_COUNT = 30;

// Each window holds more than 95% of the modules in the CEC list.
const VOLTAGE_RATIO_WINDOW = [0.76, 0.88];
const CURRENT_RATIO_WINDOW = [0.88, 0.98];
const CROSS_CHECKS = [
  { dividend: 'vmpV', divisors: ['vocV'], window: VOLTAGE_RATIO_WINDOW },
  { dividend: 'impA', divisors: ['iscA'], window: CURRENT_RATIO_WINDOW },
  { dividend: 'pmaxW', divisors: ['vmpV', 'impA'], window: [0.97, 1.03] },
  { dividend: 'pmaxW', divisors: ['vocV', 'impA'], window: VOLTAGE_RATIO_WINDOW },
  { dividend: 'pmaxW', divisors: ['vmpV', 'iscA'], window: CURRENT_RATIO_WINDOW },
  { dividend: 'pmaxW', divisors: ['vocV', 'iscA'], window: [0.68, 0.84] },
];

export function isLegible(candidate) {
  return candidate.quality === 'clean' || candidate.quality === 'repaired';
}

function getApplicableChecks(assignment) {
  return CROSS_CHECKS.filter(
    ({ dividend, divisors }) => assignment[dividend] && divisors.every((key) => assignment[key]),
  );
}

function passesCrossChecks(assignment) {
  return getApplicableChecks(assignment).every(({ dividend, divisors, window }) => {
    const ratio = divisors.reduce(
      (quotient, key) => quotient / assignment[key].value,
      assignment[dividend].value,
    );
    return isInWindow(ratio, window);
  });
}

export function isCrossChecked(assignment, key) {
  return getApplicableChecks(assignment).some(
    ({ dividend, divisors }) => dividend === key || divisors.includes(key),
  );
}

/** Returns Pmax / (Vmp × Imp), or null if one of them is unassigned. */
export function getPowerRatio({ pmaxW, vmpV, impA }) {
  return pmaxW && vmpV && impA ? pmaxW.value / (vmpV.value * impA.value) : null;
}

/** Returns true if Vmp × Imp equals Pmax to the printed precision, which confirms their digits. */
export function hasExactProduct(assignment) {
  return isInWindow(getPowerRatio(assignment), EXACT_POWER_RATIO_WINDOW);
}

/** Stray integers multiply by coincidence, so one of the three numbers must be certain. */
function isIndependentProduct({ pmaxW, vmpV, impA }) {
  return (
    new Set([pmaxW.reading, vmpV.reading, impA.reading]).size === 3 &&
    !(Number.isInteger(vmpV.value) && Number.isInteger(impA.value)) &&
    (pmaxW.isInModel || [pmaxW, vmpV, impA].some(isLegible))
  );
}

function findExactProducts({ pmaxW: powers, vmpV: voltages, impA: currents }) {
  return powers
    .flatMap((pmaxW) => voltages.flatMap((vmpV) => currents.map((impA) => ({ pmaxW, vmpV, impA }))))
    .filter((product) => hasExactProduct(product) && isIndependentProduct(product));
}

/** An integer without a unit, as in "Voc [V] 38", can only join ratings that already agree. */
function canExtendAssignment(assignment, candidate) {
  const candidates = Object.values(assignment);
  const isBareInteger = candidate.quality === 'weak' && Number.isInteger(candidate.value);
  const isSupported = isBareInteger && candidates.length >= MIN_AGREEING_COUNT;
  return (
    candidates.every(({ reading }) => reading !== candidate.reading) &&
    (isLegible(candidate) || candidate.isInModel || isSupported)
  );
}

/** Returns each assignment without key and with each candidate that fits it. */
function extendAssignments(assignments, key, candidates) {
  return assignments.flatMap((assignment) => {
    if (assignment[key]) {
      return [assignment];
    }
    const extensions = candidates
      .filter((candidate) => canExtendAssignment(assignment, candidate))
      .map((candidate) => ({ ...assignment, [key]: candidate }));
    return [assignment, ...extensions.filter(passesCrossChecks)];
  });
}

/**
 * Returns every assignment that passes the cross-checks, adding the ratings in the order of
 * candidatesByKey. A damaged candidate takes part only in an exact product.
 */
export function findAssignments(candidatesByKey) {
  const hasTooManyCandidates = Object.values(candidatesByKey).some(
    (candidates) =>
      candidates.length > MAX_UNVERIFIED_CANDIDATE_COUNT ||
      candidates.filter(isLegible).length > MAX_CANDIDATE_COUNT,
  );
  if (hasTooManyCandidates) {
    return [{}];
  }
  return Object.entries(candidatesByKey).reduce(
    (assignments, [key, candidates]) => extendAssignments(assignments, key, candidates),
    [{}, ...findExactProducts(candidatesByKey)],
  );
}
