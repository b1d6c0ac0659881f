import { TextInput } from 'react-native';
import { TEXT_STYLES } from './theme/typography';
import { createStylesHook, useTheme } from './theme/useTheme';

/** A themed TextInput without a frame. */
export function Input({ variant = 'input', style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // lineHeight is omitted: it offsets the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      selectionColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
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
