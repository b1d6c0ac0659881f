import { sumValues } from '../calculations/arithmetic';
import { LINE_HEIGHT, drawLegend } from './chartParts';
import { createText } from './shapes';

const BAR_HEIGHT = 20;
const SEGMENT_GAP = 2;
const BAR_GAP = 12;

function drawSegments(segments, y, width) {
  const widthPerValue =
    (width - SEGMENT_GAP * (segments.length - 1)) / sumValues(segments.map(({ value }) => value));
  let x = 0;
  return segments.map(({ value, color }) => {
    const shape = {
      type: 'rect',
      x,
      y,
      width: value * widthPerValue,
      height: BAR_HEIGHT,
      rx: 5,
      fill: color,
    };
    x += shape.width + SEGMENT_GAP;
    return shape;
  });
}

/**
 * Draws full-width bars, each divided into its segments, with a title above and a legend below.
 *
 * @param {{ title: string, total: string, segments: { label: string, value: number, colorName: string }[] }[]} bars
 */
export function drawShareBars(bars, frame) {
  const { width, palette } = frame;
  let top = 0;
  const shapes = bars.flatMap(({ title, total, segments }) => {
    const visibleSegments = segments
      .filter(({ value }) => value > 0)
      .map((segment) => ({ ...segment, color: palette[segment.colorName] }));
    const barTop = top + LINE_HEIGHT;
    const legend = drawLegend(visibleSegments, barTop + BAR_HEIGHT + 6, frame);
    const barShapes = [
      createText(title, 0, top + 11, palette.text, { isBold: true }),
      createText(total, width, top + 11, palette.textSecondary, { textAnchor: 'end' }),
      ...drawSegments(visibleSegments, barTop, width),
      ...legend.shapes,
    ];
    top = legend.bottom + BAR_GAP;
    return barShapes;
  });
  return { width, height: top - BAR_GAP, shapes };
}
