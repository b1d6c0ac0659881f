import { CONTINUOUS_LOAD_FACTOR, getBreakerRatings } from './breakers';
import { checkInputCurrent, MAX_CURRENT_FACTOR } from './inputCurrent';
import { getStatusFromFindings, getWorstStatus } from './status';
import { isAtLeast, isAtMost, roundDown } from './tolerance';

/** Each factor multiplies the module's Isc at STC. */
export const STRING_FUSE_RULES = {
  // IEC 62548:2016, with commercial gPV ratings (IEC 60269-6).
  iec: {
    reverseCurrentFactor: 1,
    minFuseFactor: 1.5,
    maxFuseFactor: 2.4,
    minAmpacityFactor: MAX_CURRENT_FACTOR,
    ratingsA: [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 16, 20, 25, 30, 32, 40],
  },
  // NEC 690.8 and 690.9, with the standard fuse ratings of 240.6(A).
  nec: {
    reverseCurrentFactor: MAX_CURRENT_FACTOR,
    minFuseFactor: CONTINUOUS_LOAD_FACTOR * MAX_CURRENT_FACTOR,
    maxFuseFactor: Infinity,
    minAmpacityFactor: CONTINUOUS_LOAD_FACTOR * MAX_CURRENT_FACTOR,
    ratingsA: [1, 3, 6, 10, ...getBreakerRatings('nec')],
  },
};

/** Returns whether fuseA is in the window that iscA sets: exclusive for iec, inclusive for nec. */
function isWithinIscWindow(fuseA, { standard, iscA }) {
  const { minFuseFactor, maxFuseFactor } = STRING_FUSE_RULES[standard];
  if (standard === 'nec') {
    return isAtLeast(fuseA, minFuseFactor * iscA);
  }
  return !isAtMost(fuseA, minFuseFactor * iscA) && !isAtLeast(fuseA, maxFuseFactor * iscA);
}

/** Returns whether a string fuse of rating fuseA is permitted for the module. */
export function isFuseRatingPermitted(fuseA, { standard, iscA, maxSeriesFuseA }) {
  return isWithinIscWindow(fuseA, { standard, iscA }) && isAtMost(fuseA, maxSeriesFuseA);
}

const UNCHECKED_FUSE_SELECTION = {
  isFuseRequired: null,
  maxUnfusedStringCount: null,
  maxFuseA: null,
  permittedFusesA: [],
  fuseA: null,
};

function selectFuse({ standard, iscA, stringCount, maxSeriesFuseA }) {
  if (maxSeriesFuseA === null) {
    // A single string has no source of reverse current, whatever the module's rating.
    return { ...UNCHECKED_FUSE_SELECTION, isFuseRequired: stringCount === 1 ? false : null };
  }
  const rule = STRING_FUSE_RULES[standard];
  const maxUnfusedStringCount = 1 + roundDown(maxSeriesFuseA / (rule.reverseCurrentFactor * iscA));
  const isFuseRequired = stringCount > maxUnfusedStringCount;
  const permittedFusesA = rule.ratingsA.filter((ratingA) =>
    isFuseRatingPermitted(ratingA, { standard, iscA, maxSeriesFuseA }),
  );
  return {
    isFuseRequired,
    maxUnfusedStringCount,
    maxFuseA: Math.min(rule.maxFuseFactor * iscA, maxSeriesFuseA),
    permittedFusesA,
    fuseA: isFuseRequired ? (permittedFusesA[0] ?? null) : null,
  };
}

function getFuseFindings({ isFuseRequired, fuseA, maxFuseA, maxUnfusedStringCount }, minFuseA) {
  if (!isFuseRequired) {
    return [];
  }
  if (fuseA !== null) {
    return [{ code: 'fuseRequired', severity: 'info', values: { fuseA }, fix: null }];
  }
  return [
    {
      code: 'noFuseRatingFits',
      severity: 'fail',
      values: { minFuseA, maxFuseA },
      fix: { stringCount: maxUnfusedStringCount },
    },
  ];
}

/** An unfused cable carries its own string's current or, in a fault, that of all other strings. */
function calculateMinCableAmpacity({ standard, iscA, stringCount }, { isFuseRequired, fuseA }) {
  if (isFuseRequired) {
    return fuseA;
  }
  const ownCurrentA = STRING_FUSE_RULES[standard].minAmpacityFactor * iscA;
  return Math.max(ownCurrentA, MAX_CURRENT_FACTOR * iscA * (stringCount - 1));
}

/**
 * Sizes the overcurrent protection of identical parallel strings by IEC 62548 or NEC 690.9.
 * Assumes that neither the inverter nor a battery feeds current back into the array.
 *
 * @param {object} inputs An optional input may be null or omitted.
 * @param {'iec'|'nec'} [inputs.standard]
 * @param {number} inputs.iscA Module Isc at STC.
 * @param {number} inputs.stringCount Strings in parallel on one MPPT input.
 * @param {number} [inputs.maxSeriesFuseA] Maximum series fuse rating of the module.
 * @param {number} [inputs.maxInverterIscA] Maximum short-circuit current of the MPPT input.
 * @returns isFuseRequired is null if it depends on an unknown maxSeriesFuseA. fuseA is null if no
 *   fuse is required or no rating fits. minCableAmpacityA is null if no rating fits.
 */
export function sizeStringFuse({
  standard = 'iec',
  iscA,
  stringCount,
  maxSeriesFuseA = null,
  maxInverterIscA = null,
}) {
  const rule = STRING_FUSE_RULES[standard];
  const minFuseA = rule.minFuseFactor * iscA;
  const selection = selectFuse({ standard, iscA, stringCount, maxSeriesFuseA });
  const fuseFindings = getFuseFindings(selection, minFuseA);
  const fuseStatus = selection.isFuseRequired === null ? null : getStatusFromFindings(fuseFindings);
  const inputCheck = checkInputCurrent({ iscA, stringCount, maxInverterIscA });

  return {
    ...selection,
    minFuseA,
    reverseCurrentA: rule.reverseCurrentFactor * iscA * (stringCount - 1),
    maxCircuitCurrentA: MAX_CURRENT_FACTOR * iscA,
    arrayIscA: inputCheck.arrayIscA,
    minCableAmpacityA: calculateMinCableAmpacity({ standard, iscA, stringCount }, selection),
    status: getWorstStatus([fuseStatus, inputCheck.status]),
    findings: [...inputCheck.findings, ...fuseFindings],
  };
}
