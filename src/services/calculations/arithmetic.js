export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(maximum, value));
}
