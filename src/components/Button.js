import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

const COLOR_NAMES_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'failContainer', foreground: 'fail' },
};

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = COLOR_NAMES_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : null}
      {icon && !isBusy ? <Icon name={icon} size={20} color={foreground} /> : null}
      <Text variant={isCompact ? 'label' : 'button'} color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={20} color={foreground} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.field },
  label: { flexShrink: 1, textAlign: 'center' },
});
