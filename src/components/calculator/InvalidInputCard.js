import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { useOpenPicker } from '../fields/PickerField';
import { Icon } from '../Icon';
import { useI18n } from '../providers/ServicesProvider';
import { ResultSurface } from '../results/ResultCard';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

/** Stands in for the result card, at its height. It names the invalid field or opens its picker. */
export function InvalidInputCard({ field, actions, errorText, minHeight }) {
  const { t } = useI18n();
  const openPicker = useOpenPicker(field, actions);
  const isPicker = field.type === 'picker';
  const { errorAction } = field;
  const buttonProps = errorAction
    ? { label: errorAction.label, onPress: () => actions.applyChanges(errorAction.changes) }
    : { label: field.title, onPress: () => openPicker(field.route) };
  return (
    <ResultSurface style={[styles.card, { minHeight }]}>
      <Icon name={isPicker ? field.icon : 'pencil-circle'} size={40} color="primary" />
      {isPicker ? null : (
        <Text variant="title" color="onResultCard" style={styles.text}>
          {t('common.calculator.checkInput')}
        </Text>
      )}
      <Text color="onResultCardSecondary" style={styles.text}>
        {isPicker ? field.error : errorText}
      </Text>
      {isPicker ? <Button isCompact {...buttonProps} style={styles.button} /> : null}
    </ResultSurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
  button: { marginTop: SPACING.sm },
});
