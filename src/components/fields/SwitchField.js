import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';
import { TooltipButton } from './TooltipButton';

/** A boolean. The whole row is the touch target. */
export function SwitchField({ field, actions }) {
  const isOn = Boolean(field.value);
  return (
    <FieldFrame field={field} style={styles.frame}>
      <Touchable
        role="switch"
        aria-label={field.label}
        aria-checked={isOn}
        onPress={() => actions.changeValue(field.id, !isOn)}
        style={styles.control}
      >
        <Icon
          name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isOn ? 'text' : 'textSecondary'}
        />
        <Text variant="bodyStrong" style={styles.label}>
          {field.label}
        </Text>
      </Touchable>
      <TooltipButton field={field} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  control: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: FIELD_PADDING,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
