/** Returns standardValues with value among them, so that a change of standard keeps a rating. */
export function includeValue(standardValues, value) {
  return value === null || standardValues.includes(value)
    ? standardValues
    : [...standardValues, value].sort((first, second) => first - second);
}
