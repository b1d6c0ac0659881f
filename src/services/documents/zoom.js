/** Zoom is relative to the size at which the page or image fits the viewer. */
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
export const DOUBLE_TAP_ZOOM = 2.5;

export function clampZoom(zoom) {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}
