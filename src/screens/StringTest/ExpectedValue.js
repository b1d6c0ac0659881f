import { View } from 'react-native';
import { FIELD_PADDING } from '../../components/fields/FieldFrame';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';
import { joinParts } from '../../services/i18n/joinParts';

export function ExpectedValue({ test: { expectedText, limitText, deviationText, status } }) {
  const { t } = useI18n();
  const styles = useStyles();
  const label = [t('testRecord.expected'), limitText].filter(Boolean).join(' ');
  return (
    <View
      accessible
      aria-label={joinParts([`${label}: ${expectedText}`, deviationText])}
      style={styles.tile}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="input">{expectedText}</Text>
        {deviationText ? (
          <Text variant="captionStrong" color={status}>
            {deviationText}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: FIELD_PADDING + 1,
    paddingTop: SPACING.sm + 2,
    paddingBottom: SPACING.sm + 1,
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.field,
  },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
