import { Icon } from './Icon';
import { MIN_TOUCH_SIZE, RADIUS } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

/** label is the accessible name. */
export function IconButton({
  icon,
  label,
  color,
  size = 24,
  isFilled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceVariant, borderRadius: RADIUS.field },
}));
