import { scaleLinear } from 'd3-scale';
import { createBar, createCenteredText, createText } from './shapes';

const TRACK_Y = 34;
const TRACK_HEIGHT = 8;
const HALO_RADIUS = 15;

/** Draws a sun at value on a scale from min to max. */
export function drawYieldScale(
  { value, min, max, valueLabel, minLabel, maxLabel },
  { width, palette },
) {
  const x = scaleLinear([min, max], [HALO_RADIUS, width - HALO_RADIUS]).clamp(true)(value);
  const trackTop = TRACK_Y - TRACK_HEIGHT / 2;
  const labelY = TRACK_Y + HALO_RADIUS + 13;
  return {
    width,
    height: labelY + 4,
    shapes: [
      createBar(0, width, trackTop, TRACK_HEIGHT, palette.track),
      createBar(0, x, trackTop, TRACK_HEIGHT, palette.primary),
      { type: 'circle', cx: x, cy: TRACK_Y, r: HALO_RADIUS, fill: palette.primary, opacity: 0.25 },
      { type: 'circle', cx: x, cy: TRACK_Y, r: 10, fill: palette.primary },
      createCenteredText(valueLabel, x, 12, palette.text, width),
      createText(minLabel, 0, labelY, palette.textSecondary),
      createText(maxLabel, width, labelY, palette.textSecondary, { textAnchor: 'end' }),
    ],
  };
}
