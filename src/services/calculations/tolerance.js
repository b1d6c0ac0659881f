/** Absorbs floating-point error in every ceiling, floor, tie and limit comparison. */
export const TOLERANCE = 1e-9;

export function isAtMost(value, limit) {
  return value <= limit + TOLERANCE;
}

export function isAtLeast(value, limit) {
  return value >= limit - TOLERANCE;
}

export function roundUp(value) {
  // Adding 0 converts -0 to 0.
  return Math.ceil(value - TOLERANCE) + 0;
}

export function roundDown(value) {
  return Math.floor(value + TOLERANCE);
}

/** Returns the first of ascendingValues that is at least minimum, or null if there is none. */
export function findSmallestAtLeast(ascendingValues, minimum) {
  return ascendingValues.find((value) => isAtLeast(value, minimum)) ?? null;
}
