import { getBreakerRatings } from '../../calculations/breakers';
import { findLargestAtMost } from '../../calculations/tableLookup';
import { findSmallerBreakerFix } from './acCircuitChecks';
import { createCheck } from './createCheck';

/** Dutch practice: the main fuse is rated 1.6 times the breaker behind it. */
const DUTCH_SELECTIVITY_RATIO = 1.6;

export function hasSelectivityRatio({ countryCode }) {
  return countryCode === 'NL';
}

/** Returns the highest breaker rating in A that belongs behind the main fuse of system. */
function getMaxBreakerRating(system) {
  const { mainFuseA } = system.supply;
  if (!hasSelectivityRatio(system)) {
    return mainFuseA;
  }
  // Ratings are rounded numbers: 25 A and 16 A count as a ratio of 1.6.
  const limitA = Math.ceil(mainFuseA / DUTCH_SELECTIVITY_RATIO);
  return findLargestAtMost(getBreakerRatings('iec'), limitA) ?? limitA;
}

/**
 * Compares an inverter's breaker with the main fuse. Returns no check if either is unknown, since
 * the breaker and main fuse checks ask for them, or under the NEC, where the busbar rule applies.
 */
export function checkSelectivity(context) {
  const { system, inverter } = context;
  if (system.standard === 'nec' || system.supply.mainFuseA === null || inverter.breakerA === null) {
    return [];
  }
  const max = getMaxBreakerRating(system);
  return [
    createCheck('selectivity', context, {
      value: inverter.breakerA,
      max,
      severity: 'warning',
      findFix: () => findSmallerBreakerFix(context, max),
    }),
  ];
}
