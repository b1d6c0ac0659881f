import { scaleLinear } from 'd3-scale';
import { createBar, createCenteredText, createText } from './shapes';

const FULL_SCALE_LIMIT_RATIO = 1.6;
const BAR_Y = 7;
const BAR_HEIGHT = 8;
const BAND_GAP = 3;
const MARKER_HEIGHT = 22;
const LABEL_Y = 37;

/** Draws value on a scale from 0, with a marker at limit. warningLimit adds a warning band. */
export function drawLimitGauge(
  { value, limit, warningLimit, status, limitLabel },
  { width, palette },
) {
  const scaleX = scaleLinear([0, limit * FULL_SCALE_LIMIT_RATIO], [0, width]).clamp(true);
  const limitX = scaleX(limit);
  const warningLimitX = scaleX(warningLimit ?? limit);
  const warningBand = createBar(
    limitX + BAND_GAP,
    warningLimitX,
    BAR_Y,
    BAR_HEIGHT,
    palette.warningMuted,
  );
  return {
    width,
    height: LABEL_Y + 3,
    shapes: [
      createBar(0, limitX, BAR_Y, BAR_HEIGHT, palette.track),
      ...(warningLimit ? [warningBand] : []),
      createBar(warningLimitX + BAND_GAP, width, BAR_Y, BAR_HEIGHT, palette.failMuted),
      createBar(0, scaleX(value), BAR_Y, BAR_HEIGHT, palette[status]),
      {
        type: 'rect',
        x: limitX - 1.5,
        y: 0,
        width: 3,
        height: MARKER_HEIGHT,
        rx: 1.5,
        fill: palette.text,
      },
      createText('0', 0, LABEL_Y, palette.textSecondary),
      createCenteredText(limitLabel, limitX, LABEL_Y, palette.textSecondary, width),
    ],
  };
}
