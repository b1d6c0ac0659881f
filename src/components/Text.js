import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { useLayout } from './hooks/useLayout';
import { MIN_TOUCH_SIZE, SPACING } from './theme/metrics';
import { TEXT_STYLES } from './theme/typography';
import { createStylesHook } from './theme/useTheme';

// The padding of a card and one control beside its text.
const TYPICAL_MARGINS = SPACING.lg + MIN_TOUCH_SIZE;
const MIN_RENDERED_FONT_SIZE = 12;

function getFittedStyle(text, variant, availableWidth, { fontScale, getLongestWordWidth }) {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const minScale = MIN_RENDERED_FONT_SIZE / (fontSize * fontScale);
  const scale = Math.max(minScale, availableWidth / getLongestWordWidth([text], variant));
  return scale < 1
    ? { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }
    : null;
}

/**
 * Themed text. A string shrinks only as far as needed for its longest word not to break.
 *
 * @param {string} [props.variant] A key of TEXT_STYLES.
 * @param {string} [props.color] The name of a theme color.
 * @param {number} [props.availableWidth] With enlarged fonts, defaults to the width inside a card.
 * @param {string} [props.plainText] The string to fit when children are elements.
 */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  availableWidth,
  style,
  children,
  plainText = children,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  const layout = useLayout();
  const shouldFit =
    typeof plainText === 'string' && (availableWidth !== undefined || layout.fontScale > 1);
  const width = availableWidth ?? layout.contentWidth - TYPICAL_MARGINS;
  const fittedStyle = shouldFit ? getFittedStyle(plainText, variant, width, layout) : null;
  return (
    <NativeText
      {...textProps}
      style={[TEXT_STYLES[variant], colorStyles[color], style, fittedStyle]}
    >
      {children}
    </NativeText>
  );
});

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
