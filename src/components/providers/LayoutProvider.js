import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { estimateTextWidth } from '../../services/drawings/estimateTextWidth';
import { LayoutContext } from '../hooks/useLayout';
import { MAX_COLUMN_WIDTH, SPACING } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';

// From this scale on, decorative icons leave their width to the text.
const LARGE_FONT_SCALE = 1.5;

function createLayout(windowWidth, fontScale) {
  function getTextWidth(text, variant) {
    return estimateTextWidth(text, TEXT_STYLES[variant].fontSize * fontScale);
  }

  /** Returns the width of the widest part of texts that cannot wrap. */
  function getLongestWordWidth(texts, variant) {
    const words = texts.flatMap((text) => text.replace(/-/g, '- ').split(/[ \n]/));
    return Math.max(0, ...words.map((word) => getTextWidth(word, variant)));
  }

  return {
    contentWidth: Math.min(windowWidth, MAX_COLUMN_WIDTH) - 2 * SPACING.lg,
    fontScale,
    isFontLarge: fontScale >= LARGE_FONT_SCALE,
    getTextWidth,
    getLongestWordWidth,
  };
}

export function LayoutProvider({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(() => createLayout(width, fontScale), [width, fontScale]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}
