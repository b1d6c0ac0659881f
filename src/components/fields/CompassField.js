export function CompassField() {
  return null;
}
