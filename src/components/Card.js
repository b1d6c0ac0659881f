import { View } from 'react-native';
import { RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

/** Horizontal distance from a Card's edge to its content. */
export const CARD_INSET = SPACING.lg + 1;

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
}));
