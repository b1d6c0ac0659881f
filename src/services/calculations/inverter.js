import { getStatusFromFindings } from './status';
import { findSmallestAtLeast, isAtLeast, isAtMost, roundUp } from './tolerance';

export const INVERTER_SIZES_KW = [1.5, 2, 2.5, 3, 3.6, 4, 5, 6, 8, 10, 12, 15, 20];
export const DEFAULT_DC_AC_RATIO = 1.2;
export const MAX_DC_AC_RATIO = 1.5;

const LARGEST_SIZE_KW = Math.max(...INVERTER_SIZES_KW);
// The list covers half a size step beyond each of its ends.
const MIN_LISTED_KW = 1.25;
const MAX_LISTED_KW = 22.5;

export function calculateArrayKwp(panelCount, panelWp) {
  return (panelCount * panelWp) / 1000;
}

/** Returns the nearest size (ties round up) within MAX_DC_AC_RATIO, or null beyond the list. */
function selectInverterSize(arrayKwp, requiredKw) {
  if (!isAtLeast(requiredKw, MIN_LISTED_KW) || isAtLeast(requiredKw, MAX_LISTED_KW)) {
    return null;
  }
  const nearestKw = INVERTER_SIZES_KW.reduce((bestKw, sizeKw) =>
    isAtMost(Math.abs(sizeKw - requiredKw), Math.abs(bestKw - requiredKw)) ? sizeKw : bestKw,
  );
  return findSmallestAtLeast(INVERTER_SIZES_KW, Math.max(nearestKw, arrayKwp / MAX_DC_AC_RATIO));
}

function getUnlistedFinding(arrayKwp, requiredKw) {
  if (requiredKw < MIN_LISTED_KW) {
    return {
      code: 'belowSmallestInverter',
      severity: 'warning',
      values: { requiredKw },
      fix: null,
    };
  }
  const unitCount = roundUp(requiredKw / LARGEST_SIZE_KW);
  const unitKwp = arrayKwp / unitCount;
  return {
    code: 'aboveLargestInverter',
    severity: 'warning',
    values: { requiredKw, unitCount, unitKw: selectInverterSize(unitKwp, requiredKw / unitCount) },
    fix: { arrayKwp: unitKwp },
  };
}

/** singlePhaseLimitKva is null where the country's limit is unknown. */
export function getSinglePhaseFindings(inverterKw, singlePhaseLimitKva) {
  if (singlePhaseLimitKva === null || isAtMost(inverterKw, singlePhaseLimitKva)) {
    return [];
  }
  const values = { singlePhaseLimitKva };
  return [{ code: 'aboveSinglePhaseLimit', severity: 'info', values, fix: null }];
}

/**
 * Recommends a standard inverter size. inverterKw and actualDcAcRatio are null beyond the list.
 *
 * @param {{ arrayKwp: number, dcAcRatio?: number, singlePhaseLimitKva?: ?number }} inputs
 */
export function recommendInverter({
  arrayKwp,
  dcAcRatio = DEFAULT_DC_AC_RATIO,
  singlePhaseLimitKva = null,
}) {
  const requiredKw = arrayKwp / dcAcRatio;
  const inverterKw = selectInverterSize(arrayKwp, requiredKw);
  const findings = [
    ...(inverterKw === null ? [getUnlistedFinding(arrayKwp, requiredKw)] : []),
    ...getSinglePhaseFindings(inverterKw ?? requiredKw, singlePhaseLimitKva),
  ];
  return {
    arrayKwp,
    requiredKw,
    inverterKw,
    actualDcAcRatio: inverterKw === null ? null : arrayKwp / inverterKw,
    status: getStatusFromFindings(findings),
    findings,
  };
}
