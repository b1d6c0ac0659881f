import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatInputText } from '../../services/forms/fieldValues';
import { MINUS_SIGN } from '../../services/i18n/createFormatters';
import { resolveUnit } from '../../services/i18n/units';
import { Icon } from '../Icon';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';
import { NumberInput } from './NumberInput';
import { TooltipButton } from './TooltipButton';

const INPUT_HEIGHT = 32;

function toggleSign(text) {
  const unsignedText = text.replace(/^\s*[-−]/, '');
  return unsignedText === text ? MINUS_SIGN + text : unsignedText;
}

function FieldLabel({ field: { label, alternative }, actions }) {
  const labelText = (
    <Text variant="caption" color="textSecondary" style={styles.labelText}>
      {label}
    </Text>
  );
  if (!alternative) {
    return <View style={styles.label}>{labelText}</View>;
  }
  return (
    <Touchable
      aria-label={alternative.label}
      hitSlop={{ top: SPACING.lg, bottom: SPACING.xs + 1 }}
      onPress={() => actions.applyChanges(alternative.changes)}
      style={styles.label}
    >
      {labelText}
      <Icon name="swap-horizontal" size={18} color="electrical" />
    </Touchable>
  );
}

/** The decimal pad has no minus key: sign 'toggle' adds a ± control, and 'negative' a fixed sign. */
export function NumberField({ field, actions }) {
  const i18n = useI18n();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = field.typedText ?? formatInputText(field, i18n);
  const isPlaceholderShown = text === '' && !isFocused && Boolean(field.placeholder);

  return (
    <FieldFrame field={field} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.content}
      >
        <FieldLabel field={field} actions={actions} />
        <View style={styles.valueRow}>
          {field.sign === 'toggle' ? (
            <Touchable
              aria-label={i18n.t('common.form.toggleSign', { label: field.label })}
              onPress={() => actions.changeText(field.id, toggleSign(text))}
              style={styles.signButton}
            >
              <View style={[styles.signKey, { backgroundColor: colors.surfaceVariant }]}>
                <Icon name="plus-minus-variant" size={16} />
              </View>
            </Touchable>
          ) : null}
          {field.sign === 'negative' && !isPlaceholderShown && !/^\s*[-−]/.test(text) ? (
            <Text variant="input">{MINUS_SIGN}</Text>
          ) : null}
          <View style={styles.inputArea}>
            {isPlaceholderShown ? (
              <Text variant="note" color="textSecondary" style={styles.labelText}>
                {field.placeholder}
              </Text>
            ) : null}
            <NumberInput
              ref={inputRef}
              field={field}
              actions={actions}
              onFocusChange={setIsFocused}
              style={[styles.input, isPlaceholderShown && styles.inputOverPlaceholder]}
            />
          </View>
          <Text variant="note" color="textSecondary" style={styles.unit}>
            {resolveUnit(field.unit).symbol}
          </Text>
        </View>
      </Pressable>
      <TooltipButton field={field} style={styles.tooltipButton} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between' },
  label: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingTop: SPACING.sm + 1,
    paddingLeft: FIELD_PADDING,
    marginRight: 34,
  },
  labelText: { flexShrink: 1 },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: FIELD_PADDING,
    paddingBottom: SPACING.xs,
  },
  inputArea: { flex: 1, minHeight: INPUT_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: INPUT_HEIGHT },
  inputOverPlaceholder: { position: 'absolute', width: '100%', height: '100%' },
  unit: { marginLeft: SPACING.xs },
  signButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    marginLeft: -FIELD_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
  },
  signKey: { padding: SPACING.xs + 1, borderRadius: SPACING.sm },
  tooltipButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingBottom: SPACING.md,
    paddingLeft: SPACING.sm,
  },
});
