export function convertToRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}

/** Returns the equivalent of angleDeg in the range [0, 360). */
export function normalizeAngleDeg(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}
