/**
 * The criteria that a cable and its breaker must meet. checkCircuit applies them to a given pair
 * and sizeCircuit to each standard size. A circuit here has all of DEFAULT_CONDITIONS set.
 */
import { CONTINUOUS_LOAD_FACTOR, getMinBreakerRating } from './breakers';
import { calculateCableDrop } from './cableDrop';
import { rateCable } from './cableRating';
import { getStandardSizes } from './conductorSizes';
import { getCountry } from './countries';
import { SOLAR_INSULATION } from './iecRating';
import { SOLAR_CABLE } from './iecTables';
import { findSizeIndex } from './tableLookup';
import { isAtLeast, isAtMost } from './tolerance';

/** Returns the cross-sections in mm² that the standard, the country and the insulation permit. */
export function listPermittedSizes({ standard, conductor, insulation, countryCode }) {
  if (standard === 'nec') {
    return getStandardSizes(standard, conductor);
  }
  if (insulation === SOLAR_INSULATION) {
    return SOLAR_CABLE.sizesMm2;
  }
  const minSizeMm2 = getCountry(countryCode)?.minCopperMm2 ?? 0;
  return getStandardSizes(standard, conductor).filter((sizeMm2) => sizeMm2 >= minSizeMm2);
}

function isSizeAtLeast(crossSectionMm2, minSizeMm2) {
  return findSizeIndex([minSizeMm2], crossSectionMm2) === 0;
}

/** Returns a check whose status is null if value is. */
function createCheck(code, value, isWithinLimit, limit) {
  if (value === null) {
    return { code, status: null, value, limit };
  }
  return { code, status: isWithinLimit(value, limit) ? 'ok' : 'fail', value, limit };
}

/** Returns the multiple of currentA that the derated cable must carry. */
export function getRequiredAmpacityFactor({ standard, system, countryCode }) {
  const country = standard === 'iec' && system !== 'dc' ? getCountry(countryCode) : null;
  return country?.acAmpacityFactor ?? 1;
}

/** NEC 690.8(B): 125% of the current against the terminal column, without derating. */
function getTerminalChecks({ standard, currentA }, { terminalAmpacityA }) {
  if (standard !== 'nec') {
    return [];
  }
  return [createCheck('terminals', currentA * CONTINUOUS_LOAD_FACTOR, isAtMost, terminalAmpacityA)];
}

/**
 * Evaluates circuit.crossSectionMm2 behind circuit.breakerA. A check whose input (breakerA,
 * lengthM or limitPercent) is null has status null and does not prevent isAcceptable.
 */
export function evaluateCircuit(circuit) {
  const { currentA, breakerRule, crossSectionMm2, breakerA = null, limitPercent = null } = circuit;
  const rating = rateCable(circuit);
  const drop = circuit.lengthM ? calculateCableDrop(circuit) : null;
  const requiredAmpacityA = currentA * getRequiredAmpacityFactor(circuit);
  const checks = [
    createCheck('breakerRating', breakerA, isAtLeast, getMinBreakerRating(currentA, breakerRule)),
    createCheck('minimumSize', crossSectionMm2, isSizeAtLeast, listPermittedSizes(circuit)[0]),
    createCheck('ampacity', requiredAmpacityA, isAtMost, rating.deratedAmpacityA),
    ...getTerminalChecks(circuit, rating),
    createCheck('protection', breakerA, isAtMost, rating.protectionLimitA),
    {
      code: 'voltageDrop',
      status: drop?.limitStatus ?? null,
      value: drop?.dropPercent ?? null,
      limit: limitPercent,
    },
  ];
  const unmetChecks = checks.filter(({ status }) => status === 'warning' || status === 'fail');
  return {
    crossSectionMm2,
    rating,
    drop,
    checks,
    unmetChecks,
    isAcceptable: unmetChecks.length === 0,
  };
}
