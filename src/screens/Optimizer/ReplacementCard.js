import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/results/StatRow';
import { STATUS_ICONS, StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';
import { IconLine } from './IconLine';
import { ReplacementConditions } from './ReplacementConditions';

/** @param {object} props.replacement One of the replacements of describeCompatibility. */
export function ReplacementCard({ replacement }) {
  const styles = useStyles();
  const { manufacturer, badge, scopeLabel, moduleCheck, needsConfirmation } = replacement;
  const isSuitable = badge.status !== 'fail';
  const hasScopeCaption = isSuitable && badge.label !== scopeLabel;
  const moduleStatus = moduleCheck?.status ?? 'warning';
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text variant="caption" color="textSecondary">
            {hasScopeCaption ? `${manufacturer} · ${scopeLabel}` : manufacturer}
          </Text>
          <Text role="heading" variant="headline">
            {replacement.model}
          </Text>
        </View>
        <StatusBadge {...badge} />
      </View>
      <StatRow rows={replacement.ratingRows} />
      {moduleCheck ? (
        <>
          <View style={styles.divider} />
          <IconLine
            icon={STATUS_ICONS[moduleStatus]}
            tone={moduleStatus}
            text={moduleCheck.verdict}
            detail={moduleCheck.detail}
          />
          <StatRow rows={moduleCheck.rows} />
        </>
      ) : null}
      {isSuitable ? (
        <>
          <View style={styles.divider} />
          <ReplacementConditions replacement={replacement} />
          <View style={styles.divider} />
          <IconLine
            icon={needsConfirmation ? 'help-circle-outline' : 'check-decagram-outline'}
            tone={needsConfirmation ? 'warning' : 'text'}
            text={replacement.evidence}
            detail={replacement.source}
          />
        </>
      ) : null}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.outline },
}));
