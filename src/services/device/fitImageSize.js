/** Returns the size scaled down, never up, so that its longer side is at most maxSizePx. */
export function fitImageSize({ width, height }, maxSizePx) {
  const scale = Math.min(1, maxSizePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
