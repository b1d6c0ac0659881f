import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { TEXT_STYLES } from './theme/typography';
import { useTheme } from './theme/useTheme';

/** variant is a key of TEXT_STYLES; color is the name of a theme color. */
export const Text = memo(function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />
  );
});
