import { createTimeSlicer } from '../scheduling/createTimeSlicer';
import { throwIfAborted } from '../scheduling/throwIfAborted';

/** Only a progress bar and Cancel are on screen, and on a phone each yield can cost a frame. */
const TIME_SLICE_MS = 80;

/**
 * Returns advanceProgress(amount), which a long operation awaits after each unit of work. It
 * reports each whole percent as a fraction, lets the interface render, and throws once aborted.
 *
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 */
export function createProgressTracker(totalAmount, { onProgress, signal } = {}) {
  const yieldIfDue = createTimeSlicer(TIME_SLICE_MS);
  let completedAmount = 0;
  let reportedPercent = 0;

  return async function advanceProgress(amount) {
    completedAmount += amount;
    const percent = Math.floor((100 * completedAmount) / totalAmount);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
    await yieldIfDue();
    throwIfAborted(signal);
  };
}
