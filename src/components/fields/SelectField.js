import { StyleSheet, View } from 'react-native';
import { findSelectedOption } from '../../services/forms/fieldValues';
import { Icon } from '../Icon';
import { useDialogs } from '../providers/DialogProvider';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';
import { TooltipButton } from './TooltipButton';

/** Many or long options, chosen in a sheet. An option may have a description. */
export function SelectField({ field, actions }) {
  const { t } = useI18n();
  const { showMenu } = useDialogs();
  const selectedOption = findSelectedOption(field);
  const valueText = selectedOption?.label ?? field.placeholder ?? t('common.form.choose');

  function showOptions() {
    showMenu({
      title: field.label,
      items: field.options.map((option) => ({
        ...option,
        isSelected: option === selectedOption,
        onPress: () => actions.changeValue(field.id, option.value),
      })),
    });
  }

  return (
    <FieldFrame field={field} style={styles.frame}>
      <Touchable
        aria-label={`${field.label}: ${valueText}`}
        onPress={showOptions}
        style={[styles.button, !field.tooltip && styles.buttonWithoutTooltip]}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {field.label}
          </Text>
          <Text variant="bodyStrong" color={selectedOption ? 'text' : 'textSecondary'}>
            {valueText}
          </Text>
        </View>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <TooltipButton field={field} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: FIELD_PADDING,
    paddingVertical: SPACING.sm,
  },
  buttonWithoutTooltip: { paddingRight: FIELD_PADDING },
  texts: { flex: 1, gap: 2 },
});
