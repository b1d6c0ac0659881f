import { Children } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

/** One row's part of a list card, for use in a virtualized list. */
export function ListCardItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card whose children are separated by dividers. */
export function ListCard({ children, ...viewProps }) {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.outline },
}));
