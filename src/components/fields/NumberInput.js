import { formatInputText } from '../../services/forms/fieldValues';
import { resolveUnit } from '../../services/i18n/units';
import { Input } from '../Input';
import { useI18n } from '../providers/ServicesProvider';

const MAX_TEXT_LENGTH = 16;

/** The text input of a numeric field. */
export function NumberInput({ field, actions, onFocusChange, ...inputProps }) {
  const i18n = useI18n();
  return (
    <Input
      aria-label={field.label}
      accessibilityHint={field.error ?? resolveUnit(field.unit).symbol}
      value={field.typedText ?? formatInputText(field, i18n)}
      onChangeText={(text) => actions.changeText(field.id, text)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => {
        onFocusChange(false);
        actions.commitText(field.id);
      }}
      keyboardType={field.type === 'stepper' ? 'number-pad' : 'decimal-pad'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      autoCorrect={false}
      {...inputProps}
    />
  );
}
