import { scaleLinear } from 'd3-scale';
import { clampValue } from '../calculations/arithmetic';
import { createBar, createCenteredText } from './shapes';

const VISIBLE_SIZE_COUNT = 7;
const EDGE_MARGIN = 24;
const TRACK_Y = 36;
const POINTER_HALF_WIDTH = 5;

function getVisibleSizes(sizesKw, requiredKw) {
  const smallerCount = sizesKw.filter((sizeKw) => sizeKw < requiredKw).length;
  const centeredIndex = smallerCount - Math.ceil(VISIBLE_SIZE_COUNT / 2);
  const startIndex = clampValue(centeredIndex, 0, sizesKw.length - VISIBLE_SIZE_COUNT);
  return sizesKw.slice(startIndex, startIndex + VISIBLE_SIZE_COUNT);
}

/** Draws the standard sizes near requiredKw, with inverterKw (which may be null) selected. */
export function drawInverterScale(
  { sizesKw, requiredKw, inverterKw, requiredLabel, formatSize },
  { width, palette },
) {
  const visibleSizesKw = getVisibleSizes(sizesKw, requiredKw);
  const step = (width - 2 * EDGE_MARGIN) / (visibleSizesKw.length - 1);
  const scaleX = scaleLinear(
    visibleSizesKw,
    visibleSizesKw.map((_, index) => EDGE_MARGIN + index * step),
  );
  const pointerX = Math.max(
    POINTER_HALF_WIDTH,
    Math.min(width - POINTER_HALF_WIDTH, scaleX(requiredKw)),
  );

  const sizeShapes = visibleSizesKw.flatMap((sizeKw) => {
    const isSelected = sizeKw === inverterKw;
    const x = scaleX(sizeKw);
    return [
      {
        type: 'circle',
        cx: x,
        cy: TRACK_Y,
        r: isSelected ? 9 : 4,
        fill: isSelected ? palette.primary : palette.textSecondary,
        stroke: palette.surface,
        strokeWidth: 2,
      },
      createCenteredText(
        formatSize(sizeKw),
        x,
        TRACK_Y + 25,
        isSelected ? palette.text : palette.textSecondary,
        width,
        { isBold: isSelected },
      ),
    ];
  });

  return {
    width,
    height: TRACK_Y + 29,
    shapes: [
      createBar(0, width, TRACK_Y - 3, 6, palette.track),
      ...sizeShapes,
      {
        type: 'path',
        d: `M${pointerX} 25l${POINTER_HALF_WIDTH} -7h${-2 * POINTER_HALF_WIDTH}Z`,
        fill: palette.text,
      },
      createCenteredText(requiredLabel, pointerX, 12, palette.text, width),
    ],
  };
}
