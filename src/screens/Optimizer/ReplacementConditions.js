import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../components/providers/ServicesProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { IconLine } from './IconLine';

function renderCondition({ code, icon, text, detail, isCritical }) {
  const tone = isCritical ? 'warning' : undefined;
  return <IconLine key={code} icon={icon} tone={tone} text={text} detail={detail} />;
}

function GeneralConditions({ conditions }) {
  const { t } = useI18n();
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

export function ReplacementConditions({ replacement: { conditions, incompatibilities, notes } }) {
  return (
    <>
      {conditions.filter((condition) => !condition.isGeneral).map(renderCondition)}
      {incompatibilities.map(({ title }) => (
        <IconLine key={title} icon="cancel" text={title} />
      ))}
      {notes.map((note) => (
        <IconLine key={note} icon="information-outline" text={note} />
      ))}
      <GeneralConditions conditions={conditions.filter((condition) => condition.isGeneral)} />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    justifyContent: 'center',
  },
});
