/** Zoom is relative to the size at which the page or image fits the viewer. */
export const FIT_ZOOM = 1;
export const ZOOM_STEP = 1.5;
/** A PDF fits by its first page, and a fold-out diagram in it can be twice as wide. */
export const MIN_PDF_ZOOM = FIT_ZOOM / ZOOM_STEP / ZOOM_STEP;
export const MAX_ZOOM = 8;
export const DOUBLE_TAP_ZOOM = 2.5;

export function clampZoom(zoom, minZoom) {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(minZoom, zoom));
}

/** Limits offset so that no gap opens between the image and an edge of the viewport. */
function clampOffset(offset, imageLength, viewportLength) {
  'worklet';
  const maxOffset = Math.max(0, (imageLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/**
 * Returns the { zoom, x, y } of an image after one step of a gesture. x and y are the offset of its
 * center from that of the viewport.
 *
 * @param {{ scale?: number, focus?: { x, y }, shift?: { x, y } }} step scale multiplies the zoom
 *   around focus, a position in the viewport that defaults to its center.
 * @param {{ viewport: { width, height }, aspectRatio: number }} layout
 */
export function transformImage(transform, step, layout) {
  'worklet';
  const { width, height } = layout.viewport;
  const zoom = clampZoom(transform.zoom * (step.scale ?? 1), FIT_ZOOM);
  const scale = zoom / transform.zoom;
  const focusX = step.focus ? step.focus.x - width / 2 : 0;
  const focusY = step.focus ? step.focus.y - height / 2 : 0;
  const x = focusX + (transform.x - focusX) * scale + (step.shift?.x ?? 0);
  const y = focusY + (transform.y - focusY) * scale + (step.shift?.y ?? 0);
  const imageWidth = zoom * Math.min(width, height * layout.aspectRatio);
  return {
    zoom,
    x: clampOffset(x, imageWidth, width),
    y: clampOffset(y, imageWidth / layout.aspectRatio, height),
  };
}
