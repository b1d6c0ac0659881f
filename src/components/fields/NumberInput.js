import { useState } from 'react';
import { formatInputText } from '../../services/forms/fieldValues';
import { resolveUnit } from '../../services/i18n/units';
import { Input } from '../Input';
import { useI18n } from '../providers/ServicesProvider';

const MAX_TEXT_LENGTH = 16;

/** The text input of a numeric field. */
export function NumberInput({ field, actions, onFocusChange, ...inputProps }) {
  const i18n = useI18n();
  const [selection, setSelection] = useState(undefined);
  const text = field.typedText ?? formatInputText(field, i18n);
  // Focus leaves a minus unselected. Otherwise typing 15 over −20 would give +15.
  const hasMinus = /^[-−]/.test(text);

  function changeText(nextText) {
    setSelection(undefined);
    // A typed sign replaces the minus that focus left unselected.
    actions.changeText(field.id, selection ? nextText.replace(/^[-−](?=[-+−])/, '') : nextText);
  }

  return (
    <Input
      aria-label={field.label}
      accessibilityHint={field.error ?? resolveUnit(field.unit).symbol}
      value={text}
      onChangeText={changeText}
      onFocus={() => {
        onFocusChange(true);
        setSelection(hasMinus ? { start: 1, end: text.length } : undefined);
      }}
      onBlur={() => {
        onFocusChange(false);
        setSelection(undefined);
        actions.commitText(field.id);
      }}
      keyboardType={field.type === 'stepper' ? 'number-pad' : 'decimal-pad'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus={!hasMinus}
      selection={selection}
      autoCorrect={false}
      {...inputProps}
    />
  );
}
