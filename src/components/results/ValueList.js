import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { useI18n } from '../providers/ServicesProvider';
import { STATUS_ICONS } from '../StatusBadge';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

const ValueRow = memo(function ValueRow({ label, text, status, isMuted }) {
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.row}>
      <Text variant="note" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <View style={styles.value}>
        {status ? <Icon name={STATUS_ICONS[status]} size={16} color={status} /> : null}
        <Text
          variant={isMuted ? 'note' : 'bodyStrong'}
          color={status ?? (isMuted ? 'textSecondary' : 'text')}
          style={[styles.text, styles.valueText]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
});

/** @param {{ label: string, value: string, unit?: string, status?: string, isMuted?: boolean }[]} props.rows */
export function ValueList({ rows }) {
  const { joinQuantityParts } = useI18n();
  return (
    <ListCard>
      {rows.map((row, index) => (
        <ValueRow
          key={index}
          label={row.label}
          text={joinQuantityParts(row)}
          status={row.status}
          isMuted={row.isMuted}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  value: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
  valueText: { textAlign: 'right' },
});
