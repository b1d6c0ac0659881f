import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStatusName } from '../services/calculators/getStatusName';
import { Icon } from './Icon';
import { useI18n } from './providers/ServicesProvider';
import { Text } from './Text';
import { getToneColorNames } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export const STATUS_ICONS = { ok: 'check-circle', warning: 'alert', fail: 'close-circle' };

/** Shows status as icon, word and color. A null status is "Not checked". */
export const StatusBadge = memo(function StatusBadge({ status, label }) {
  const i18n = useI18n();
  const { colors } = useTheme();
  const { foreground, background } = getToneColorNames(status);
  return (
    <View style={[styles.badge, { backgroundColor: colors[status ? background : 'neutralBadge'] }]}>
      <Icon name={STATUS_ICONS[status] ?? 'help-circle-outline'} size={16} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label ?? getStatusName(status, i18n)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
