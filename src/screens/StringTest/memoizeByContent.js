import { memo } from 'react';

/** Memoizes a component whose props are rebuilt on each keystroke. Function props must be stable. */
export function memoizeByContent(Component) {
  return memo(Component, (previous, next) => JSON.stringify(previous) === JSON.stringify(next));
}
