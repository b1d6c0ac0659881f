import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, FieldMessage } from '../../components/fields/FieldFrame';
import { NumberInput } from '../../components/fields/NumberInput';
import { useLayout } from '../../components/hooks/useLayout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { resolveUnit } from '../../services/i18n/units';

/** The large number field of a wizard step. The unit wraps below a value that needs the width. */
export function AnswerField({ field, actions }) {
  const [isFocused, setIsFocused] = useState(false);
  const { getTextWidth } = useLayout();
  return (
    <View>
      <FieldFrame field={field} isFocused={isFocused} style={styles.frame}>
        <NumberInput
          field={field}
          actions={actions}
          onFocusChange={setIsFocused}
          variant="result"
          style={[styles.input, { minWidth: getTextWidth('0000', 'result') }]}
        />
        <Text color="textSecondary">{resolveUnit(field.unit).symbol}</Text>
      </FieldFrame>
      <FieldMessage field={field} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg + 4,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  input: { minHeight: 66 },
});
