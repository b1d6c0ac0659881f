/** Returns the value that all of values share, or null if values is empty or they differ. */
export function getOnlyValue(values) {
  return new Set(values).size === 1 ? values[0] : null;
}
