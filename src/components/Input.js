import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { TEXT_STYLES } from './theme/typography';
import { createStylesHook, useTheme } from './theme/useTheme';

/** A themed TextInput without a frame. */
export function Input({
  variant = 'input',
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight is omitted: it offsets the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];

  function startEditing(event) {
    setIsFocused(true);
    // iOS applies selectTextOnFocus only to focus(), not to Next on the keyboard toolbar.
    if (selectTextOnFocus && Platform.OS === 'ios') {
      event.currentTarget.setSelection(0, inputProps.value.length);
    }
    onFocus?.();
  }

  function stopEditing() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.solar}
      selectionHandleColor={colors.solar}
      // iOS derives caret and highlight from this color; Android fills the highlight with it.
      selectionColor={Platform.OS === 'ios' ? colors.solar : colors.textSelection}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      // Android would select the text again when the focused input first moves, even mid-number.
      selectTextOnFocus={isFocused ? false : selectTextOnFocus}
      onFocus={startEditing}
      onBlur={stopEditing}
      style={[styles.input, { fontFamily, fontSize }, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
