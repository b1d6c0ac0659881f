export function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(maximum, value));
}
