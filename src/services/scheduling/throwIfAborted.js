/** Replaces signal.throwIfAborted(), which React Native's AbortSignal lacks. signal is optional. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new Error('The operation was aborted through its signal');
  }
}
