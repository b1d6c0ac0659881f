import { memo } from 'react';
import { useLayout } from './hooks/useLayout';
import { Text } from './Text';
import { TEXT_STYLES } from './theme/typography';

/** Text that shrinks only as far as needed for its longest word to fit availableWidth. */
export const FittedText = memo(function FittedText({
  variant = 'body',
  availableWidth,
  style,
  children,
  ...textProps
}) {
  const { getLongestWordWidth } = useLayout();
  const scale = availableWidth / getLongestWordWidth([children], variant);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const fittedStyle =
    scale < 1 ? { fontSize: fontSize * scale, lineHeight: lineHeight * scale } : null;
  return (
    <Text {...textProps} variant={variant} style={[style, fittedStyle]}>
      {children}
    </Text>
  );
});
