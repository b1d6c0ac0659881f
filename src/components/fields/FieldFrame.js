import { View } from 'react-native';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { TooltipButton } from './TooltipButton';

export const FIELD_PADDING = SPACING.lg - 3;

/** The error of a field, or else its hint. */
export function FieldMessage({ field: { type, value, error, hint } }) {
  const styles = useStyles();
  // An empty picker's own title asks for the value.
  const isEmptyPicker = type === 'picker' && value === null;
  if (isEmptyPicker || (!error && !hint)) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'fail' : 'textSecondary'}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

/** The outlined box of a field. */
export function FieldFrame({ field, isFocused = false, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focusedFrame,
        field.error && styles.invalidFrame,
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** The label and "i" above a control that has no frame. */
export function FieldHeading({ field }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="label" color="textSecondary" style={styles.headingLabel}>
        {field.label}
      </Text>
      <TooltipButton field={field} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  focusedFrame: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalidFrame: { borderColor: colors.fail, boxShadow: `0 0 0 1px ${colors.fail}` },
  message: { marginTop: SPACING.xs, marginHorizontal: 2 },
  // The negative margins let the 48 dp target of "i" overlap the gaps around a 19 dp label.
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  headingLabel: { flex: 1, marginLeft: 2, marginVertical: SPACING.md },
}));
