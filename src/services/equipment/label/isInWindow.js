/** Returns false for null and for the quotient of an unknown value, as min is positive. */
export function isInWindow(value, [min, max]) {
  return value >= min && value <= max;
}
