import { scaleLinear } from 'd3-scale';
import { createBar, createCenteredText, createText } from './shapes';

const TRACK_Y = 22;
const TRACK_HEIGHT = 12;

/** Draws the MPPT range within 0…maxVoltageV. labels has the texts mppt and max. */
export function drawInputRange({ mpptMinV, mpptMaxV, maxVoltageV, labels }, { width, palette }) {
  const scaleX = scaleLinear([0, maxVoltageV], [0, width]).clamp(true);
  const axisLabelY = TRACK_Y + TRACK_HEIGHT + 17;
  return {
    width,
    height: axisLabelY + 4,
    shapes: [
      createBar(0, width, TRACK_Y, TRACK_HEIGHT, palette.track),
      createBar(scaleX(mpptMinV), scaleX(mpptMaxV), TRACK_Y, TRACK_HEIGHT, palette.primary),
      createCenteredText(
        labels.mppt,
        scaleX((mpptMinV + mpptMaxV) / 2),
        TRACK_Y - 9,
        palette.text,
        width,
        { isBold: true },
      ),
      createText('0', 0, axisLabelY, palette.textSecondary),
      createText(labels.max, width, axisLabelY, palette.textSecondary, { textAnchor: 'end' }),
    ],
  };
}
