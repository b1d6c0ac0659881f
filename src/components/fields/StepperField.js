import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '../../services/calculations/arithmetic';
import { useLayout } from '../hooks/useLayout';
import { IconButton } from '../IconButton';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';
import { NumberInput } from './NumberInput';
import { TooltipButton } from './TooltipButton';

const INPUT_WIDTH = 52;

/** An integer that is typed or stepped, from field.min (default 1) to field.max. */
export function StepperField({ field, actions }) {
  const { t } = useI18n();
  const { fontScale, getLongestWordWidth } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const { label, value, min = 1, max } = field;

  function stepValue(step) {
    actions.changeValue(field.id, clampValue(Math.round(value ?? 0) + step, min, max));
  }

  return (
    <FieldFrame field={field} isFocused={isFocused} style={styles.frame}>
      <View
        style={[
          styles.label,
          { flexBasis: getLongestWordWidth([label], 'bodyStrong') + MIN_TOUCH_SIZE - SPACING.md },
        ]}
      >
        <Text variant="bodyStrong" style={styles.labelText}>
          {label}
        </Text>
        <TooltipButton field={field} style={styles.tooltipButton} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          isFilled
          label={t('common.form.decrease', { label })}
          isDisabled={value === min}
          onPress={() => stepValue(-1)}
        />
        <View style={{ width: INPUT_WIDTH * fontScale }}>
          <NumberInput
            field={field}
            actions={actions}
            onFocusChange={setIsFocused}
            variant="headline"
            style={styles.input}
          />
        </View>
        <IconButton
          icon="plus"
          isFilled
          label={t('common.form.increase', { label })}
          isDisabled={value === max}
          onPress={() => stepValue(1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: FIELD_PADDING,
  },
  label: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  labelText: { flexShrink: 1 },
  tooltipButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  controls: { flexDirection: 'row' },
  input: { minHeight: MIN_TOUCH_SIZE, textAlign: 'center' },
});
