import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { useI18n } from '../providers/ServicesProvider';
import { ResultSurface } from '../results/ResultCard';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

/** Stands in for the result card, at its height, and names the invalid field. */
export function InvalidInputCard({ message, minHeight }) {
  const { t } = useI18n();
  return (
    <ResultSurface accessible style={[styles.card, { minHeight }]}>
      <Icon name="pencil-circle" size={40} color="primary" />
      <Text variant="title" color="onResultCard" style={styles.text}>
        {t('common.calculator.checkInput')}
      </Text>
      <Text color="onResultCardSecondary" style={styles.text}>
        {message}
      </Text>
    </ResultSurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
});
