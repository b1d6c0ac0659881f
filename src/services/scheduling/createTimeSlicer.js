const TIME_SLICE_MS = 12;

/**
 * Returns yieldIfDue(), which a long loop awaits on each iteration. It yields to the event loop
 * once the loop has run for timeSliceMs. Awaiting a file operation is not enough: several are
 * synchronous natively and resolve as microtasks, which run before rendering and input.
 */
export function createTimeSlicer(timeSliceMs = TIME_SLICE_MS) {
  let sliceStartMs = Date.now();

  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs >= timeSliceMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  };
}
