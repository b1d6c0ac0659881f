import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { useI18n } from '../../components/providers/ServicesProvider';
import { StatRow } from '../../components/results/StatRow';
import { STATUS_ICONS, StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { IconLine } from './IconLine';

function renderCondition({ code, icon, text, detail }) {
  return <IconLine key={code} icon={icon} text={text} detail={detail} />;
}

function GeneralConditions({ conditions }) {
  const { t } = useI18n();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (conditions.length <= 1) {
    return conditions.map(renderCondition);
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <IconLine
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          tone="electrical"
          text={t('optimizer.moreConditions', { conditionCount: conditions.length })}
        />
      </Touchable>
      {isExpanded ? conditions.map(renderCondition) : null}
    </>
  );
}

/** @param {object} props.replacement One of the replacements of describeCompatibility. */
export function ReplacementCard({ replacement }) {
  const styles = useStyles();
  const { manufacturer, badge, scopeLabel, moduleCheck, conditions, needsConfirmation } =
    replacement;
  const isScopeInBadge = badge.label === scopeLabel || badge.status === 'fail';
  const moduleStatus = moduleCheck?.status ?? 'warning';
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text variant="caption" color="textSecondary">
            {isScopeInBadge ? manufacturer : `${manufacturer} · ${scopeLabel}`}
          </Text>
          <Text role="heading" variant="headline">
            {replacement.model}
          </Text>
        </View>
        <StatusBadge {...badge} />
      </View>
      <StatRow rows={replacement.ratingRows} />
      <View style={styles.divider} />
      {moduleCheck ? (
        <>
          <IconLine
            icon={STATUS_ICONS[moduleStatus]}
            tone={moduleStatus}
            text={moduleCheck.verdict}
            detail={moduleCheck.detail}
          />
          <StatRow rows={moduleCheck.rows} />
          <View style={styles.divider} />
        </>
      ) : null}
      {conditions.filter((condition) => !condition.isGeneral).map(renderCondition)}
      {replacement.incompatibilities.map(({ title }) => (
        <IconLine key={title} icon="cancel" text={title} />
      ))}
      {replacement.notes.map((note) => (
        <IconLine key={note} icon="information-outline" text={note} />
      ))}
      <GeneralConditions conditions={conditions.filter((condition) => condition.isGeneral)} />
      <View style={styles.divider} />
      <IconLine
        icon={needsConfirmation ? 'help-circle-outline' : 'check-decagram-outline'}
        tone={needsConfirmation ? 'warning' : 'text'}
        text={replacement.evidence}
        detail={replacement.source}
      />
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
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    justifyContent: 'center',
  },
}));
