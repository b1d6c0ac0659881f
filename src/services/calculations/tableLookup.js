import { isAtMost } from './tolerance';

// AWG areas are published rounded: 2.08 and 2.083 mm² both denote 14 AWG.
const SIZE_MATCH_RATIO = 1.005;

/** Returns the value of the first row whose upper bound is at least key, or null if there is none. */
export function lookUpByUpperBound(upperBounds, values, key) {
  return values[upperBounds.findIndex((upperBound) => isAtMost(key, upperBound))] ?? null;
}

/**
 * Returns the index of the largest of ascendingSizesMm2 that does not exceed crossSectionMm2, or
 * -1. A size between two rows is thus rated as the smaller one.
 */
export function findSizeIndex(ascendingSizesMm2, crossSectionMm2) {
  return ascendingSizesMm2.findLastIndex(
    (sizeMm2) => sizeMm2 <= crossSectionMm2 * SIZE_MATCH_RATIO,
  );
}

export function isSameSize(firstMm2, secondMm2) {
  return Math.max(firstMm2, secondMm2) <= Math.min(firstMm2, secondMm2) * SIZE_MATCH_RATIO;
}

/** Returns the last of ascendingValues that is at most maximum, or null if there is none. */
export function findLargestAtMost(ascendingValues, maximum) {
  return ascendingValues.findLast((value) => isAtMost(value, maximum)) ?? null;
}
