import { findSmallestAtLeast } from './tolerance';

/** The NEC's 125%, which equals the European 80% rule (1 / 0.8). */
export const CONTINUOUS_LOAD_FACTOR = 1.25;

const BREAKER_RATINGS_A = {
  iec: [6, 10, 13, 16, 20, 25, 32, 40, 50, 63, 80, 100, 125],
  // NEC 240.6(A).
  nec: [
    15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 125, 150, 175, 200, 225, 250, 300,
    350, 400, 450, 500, 600, 700, 800, 1000, 1200, 1600, 2000, 2500, 3000, 4000, 5000, 6000,
  ],
};

/** Returns the standard breaker ratings in A, ascending. */
export function getBreakerRatings(standard) {
  return BREAKER_RATINGS_A[standard];
}

/** Returns the lowest permitted rating in A for a continuous current, before rounding. */
export function getMinBreakerRating(currentA, breakerRule) {
  return breakerRule === 'none' ? currentA : currentA * CONTINUOUS_LOAD_FACTOR;
}

/** Returns the smallest standard rating in A that breakerRule permits, or null beyond the series. */
export function selectBreakerRating({ standard, breakerRule, currentA }) {
  return findSmallestAtLeast(
    getBreakerRatings(standard),
    getMinBreakerRating(currentA, breakerRule),
  );
}
