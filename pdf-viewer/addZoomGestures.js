import { clampZoom, DOUBLE_TAP_ZOOM, FIT_ZOOM, MIN_PDF_ZOOM } from '../src/services/documents/zoom';

const DOUBLE_TAP_INTERVAL_MS = 300;
const TAP_TOLERANCE_PX = 24;

function getDistance(first, second) {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

/** A pinch scales the rendered pages with a CSS transform; they are rendered again at its end. */
function addPinchGesture(container, { getZoom, setZoom }) {
  const { style } = container.firstElementChild;
  let pinch = null;

  function startPinch(event) {
    if (event.touches.length === 2) {
      event.preventDefault();
      const [first, second] = event.touches;
      const x = (first.clientX + second.clientX) / 2;
      const y = (first.clientY + second.clientY) / 2;
      pinch = { focus: { x, y }, startDistance: getDistance(first, second), zoom: getZoom() };
      style.transformOrigin = `${container.scrollLeft + x}px ${container.scrollTop + y}px`;
    }
  }

  function updatePinch(event) {
    if (pinch !== null && event.touches.length === 2) {
      event.preventDefault();
      const scale = getDistance(...event.touches) / pinch.startDistance;
      pinch.zoom = clampZoom(getZoom() * scale, MIN_PDF_ZOOM);
      style.transform = `scale(${pinch.zoom / getZoom()})`;
    }
  }

  function endPinch() {
    if (pinch !== null) {
      style.transform = '';
      setZoom(pinch.zoom, pinch.focus);
      pinch = null;
    }
  }

  container.addEventListener('touchstart', startPinch, { passive: false });
  container.addEventListener('touchmove', updatePinch, { passive: false });
  container.addEventListener('touchend', endPinch);
  container.addEventListener('touchcancel', endPinch);
}

function addDoubleTapGesture(container, { getZoom, setZoom }) {
  let startTouch = null;
  let previousTap = null;

  container.addEventListener('touchstart', ({ touches }) => {
    const [{ clientX, clientY }] = touches;
    startTouch = touches.length === 1 ? { clientX, clientY } : null;
  });

  container.addEventListener('touchend', (event) => {
    const [{ clientX, clientY }] = event.changedTouches;
    const tap = { clientX, clientY, timeMs: event.timeStamp };
    const isTap = startTouch !== null && getDistance(startTouch, tap) < TAP_TOLERANCE_PX;
    const isDoubleTap =
      isTap &&
      previousTap !== null &&
      tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      getDistance(previousTap, tap) < TAP_TOLERANCE_PX;
    previousTap = isTap && !isDoubleTap ? tap : null;
    if (isDoubleTap) {
      event.preventDefault();
      setZoom(getZoom() > FIT_ZOOM ? FIT_ZOOM : DOUBLE_TAP_ZOOM, { x: clientX, y: clientY });
    }
  });
}

/**
 * Adds pinch and double-tap zoom. The WebView's own zoom would enlarge pixels instead of rendering
 * again, and the TouchManager of pdf.js needs AbortSignal.any, which iOS 16 lacks.
 */
export function addZoomGestures(container, zoomControl) {
  addPinchGesture(container, zoomControl);
  addDoubleTapGesture(container, zoomControl);
}
