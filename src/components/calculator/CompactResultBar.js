import { useI18n } from '../providers/ServicesProvider';
import { StatusBadge } from '../StatusBadge';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from '../Touchable';

/** Repeats the result, or errorText, while the result card is scrolled out of view. */
export function CompactResultBar({ view, errorText, onPress }) {
  const { t, joinQuantityParts } = useI18n();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('common.calculator.showResult')} onPress={onPress} style={styles.bar}>
      <Text variant={view ? 'headline' : 'label'} color="onResultCard" style={styles.text}>
        {view ? joinQuantityParts(view.primaryRow) : errorText}
      </Text>
      {view?.statusLabel ? <StatusBadge status={view.status} label={view.statusLabel} /> : null}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.resultCard,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  text: { flexShrink: 1 },
}));
