import { CONTINUOUS_LOAD_FACTOR, getBreakerRatings, selectBreakerRating } from './breakers';
import { convertPower } from './power';
import { getStatusFromFindings } from './status';
import { findLargestAtMost } from './tableLookup';
import { isAtMost, roundDown } from './tolerance';

export const BUSBAR_LIMIT_RATIO = 1.2;

/** NEC 230.79(C): the smallest service disconnect of a one-family dwelling. */
export const MIN_DWELLING_SERVICE_A = 100;

/** Prefers a smaller main breaker, unless that would be too small for a dwelling's service. */
function getOverloadFix({ maxMainBreakerA, maxInverterCurrentA }) {
  if (maxMainBreakerA !== null && maxMainBreakerA >= MIN_DWELLING_SERVICE_A) {
    return { mainBreakerA: maxMainBreakerA };
  }
  const inverterCurrentA = roundDown(maxInverterCurrentA * 10) / 10;
  return inverterCurrentA > 0 ? { inverterCurrentA } : null;
}

function getFindings({ busbarA, mainBreakerA }, outputs) {
  const { sourceSumA, limitA } = outputs;
  const isBusbarProtected = isAtMost(mainBreakerA, busbarA);
  const findings = [];
  if (!isBusbarProtected) {
    const ratingA = findLargestAtMost(getBreakerRatings('nec'), busbarA);
    findings.push({
      code: 'mainExceedsBusbar',
      severity: 'fail',
      values: { mainBreakerA, busbarA },
      fix: ratingA === null ? null : { mainBreakerA: ratingA },
    });
  }
  if (!isAtMost(sourceSumA, limitA)) {
    findings.push({
      code: 'busbarExceeded',
      severity: 'fail',
      values: { sourceSumA, limitA },
      fix: getOverloadFix(outputs),
    });
  } else if (isBusbarProtected && !isAtMost(sourceSumA, busbarA)) {
    // Up to 100% of the busbar rating, the PV breaker may be in any position.
    findings.push({ code: 'oppositeEndRequired', severity: 'info', values: {}, fix: null });
  }
  return findings;
}

/**
 * Checks a load-side connection by the 120% rule of NEC 705.12(B):
 * 1.25 × inverterCurrentA + mainBreakerA ≤ 1.2 × busbarA.
 *
 * @param {object} inputs busbarA, mainBreakerA and inverterCurrentA, the sum of the inverters'
 *   rated output currents. system and voltageV affect only maxInverterPowerW.
 * @returns {object} maxMainBreakerA is the largest standard main breaker that passes, or null.
 *   The allowance for an inverter is 0 if mainBreakerA exceeds busbarA.
 */
export function checkBusbar({
  busbarA,
  mainBreakerA,
  inverterCurrentA,
  system = 'ac1',
  voltageV = 240,
}) {
  const limitA = busbarA * BUSBAR_LIMIT_RATIO;
  const backfeedA = inverterCurrentA * CONTINUOUS_LOAD_FACTOR;
  const allowanceA = isAtMost(mainBreakerA, busbarA) ? limitA - mainBreakerA : 0;
  const maxInverterCurrentA = allowanceA / CONTINUOUS_LOAD_FACTOR;
  const outputs = {
    limitA,
    backfeedA,
    sourceSumA: mainBreakerA + backfeedA,
    allowanceA,
    maxInverterCurrentA,
    maxInverterPowerW: convertPower({ system, voltageV, currentA: maxInverterCurrentA }).powerW,
    maxMainBreakerA: findLargestAtMost(
      getBreakerRatings('nec'),
      Math.min(limitA - backfeedA, busbarA),
    ),
    pvBreakerA: selectBreakerRating({
      standard: 'nec',
      breakerRule: 'us125',
      currentA: inverterCurrentA,
    }),
  };
  const findings = getFindings({ busbarA, mainBreakerA }, outputs);
  return { ...outputs, status: getStatusFromFindings(findings), findings };
}
