import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { getScreenPalette } from './palettes';

const COMPONENTS_BY_SHAPE_TYPE = { rect: Rect, circle: Circle, line: Line, path: Path };

const Shape = memo(function Shape({ type, text, isBold, ...attributes }) {
  if (type === 'text') {
    return (
      <Text {...attributes} fontFamily={isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}>
        {text}
      </Text>
    );
  }
  const Component = COMPONENTS_BY_SHAPE_TYPE[type];
  return <Component {...attributes} />;
});

/**
 * Renders a picture of src/services/drawings. One without a description is decorative.
 *
 * @param {{ description?: string, draw: Function }} props.picture
 */
export function Picture({ picture, width, isOnResultCard = false, style }) {
  const palette = getScreenPalette(useTheme(), isOnResultCard);
  const drawing = picture.draw({ width, palette });
  const accessibilityProps = picture.description
    ? { accessible: true, role: 'img', 'aria-label': picture.description }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={style}>
      <Svg
        width={width}
        height={(drawing.height * width) / drawing.width}
        viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      >
        {drawing.shapes.map((shape, index) => (
          <Shape key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
