import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * Tracks one long task, which is cancelled on unmount.
 *
 * runTask(task) calls task({ signal, onProgress }) and resolves to its result, or to null if it was
 * cancelled. progress is a fraction while the task runs, and otherwise null.
 */
export function useCancellableTask() {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);

  const runTask = useCallback(async (task) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      return await task({ signal, onProgress: setProgress });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      setProgress(null);
    }
  }, []);

  useEffect(() => cancelTask, [cancelTask]);

  return { progress, runTask, cancelTask };
}
