import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with role button and pressed feedback. onPress is called without the event. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
