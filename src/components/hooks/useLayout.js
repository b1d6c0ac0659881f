import { createContext, useContext } from 'react';

export const LayoutContext = createContext(null);

/** Returns the width between the screen's margins, and text widths at the system font scale. */
export function useLayout() {
  return useContext(LayoutContext);
}
