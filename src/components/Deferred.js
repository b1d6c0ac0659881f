import { useDeferredValue } from 'react';

/** Updates its children in an interruptible render after the frame that answers a keystroke. */
export function Deferred({ children }) {
  return useDeferredValue(children);
}
