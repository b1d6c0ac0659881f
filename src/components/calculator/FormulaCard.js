import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

/** @param {{ label: string, formula: string, substitution: string }[]} props.steps */
export function FormulaCard({ steps }) {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <ListRow
        icon="function-variant"
        title={t('common.calculator.howCalculated')}
        subtitle={isExpanded ? null : steps[0].substitution}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded
        ? steps.map(({ label, formula, substitution }, index) => (
            <View key={index} accessible style={styles.step}>
              <Text variant="captionStrong" color="textSecondary">
                {label}
              </Text>
              <Text variant="note" color="textSecondary">
                {formula}
              </Text>
              <Text variant="bodyStrong">{substitution}</Text>
            </View>
          ))
        : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
