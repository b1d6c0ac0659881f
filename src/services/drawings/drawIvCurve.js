import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { createText } from './shapes';

const TOP_Y = 22;
const AXIS_Y = 96;
const EDGE_MARGIN = 4;
const SEGMENT_COUNT = 60;

/** Returns the current at voltageV on the exponential curve through the three rated points. */
function getCurrent(voltageV, { vocV, vmpV, iscA, impA }) {
  const curvatureV = (vmpV - vocV) / Math.log(1 - impA / iscA);
  return iscA * (1 - Math.exp((voltageV - vocV) / curvatureV));
}

/** Draws a module's current against its voltage. labels has the texts isc, mpp and voc. */
export function drawIvCurve({ specs, labels }, { width, palette }) {
  const scaleX = scaleLinear([0, specs.vocV], [0, width - EDGE_MARGIN]);
  const scaleY = scaleLinear([0, specs.iscA], [AXIS_Y, TOP_Y]);
  const voltagesV = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => (specs.vocV * index) / SEGMENT_COUNT,
  );
  const curve = line(scaleX, (voltageV) => scaleY(getCurrent(voltageV, specs)))(voltagesV);
  const mppX = scaleX(specs.vmpV);
  const mppY = scaleY(specs.impA);
  return {
    width,
    height: AXIS_Y + 20,
    shapes: [
      { type: 'path', d: `${curve}H0Z`, fill: palette.track, opacity: 0.45 },
      { type: 'line', x1: 0, y1: AXIS_Y, x2: width, y2: AXIS_Y, stroke: palette.track },
      {
        type: 'line',
        x1: mppX,
        y1: mppY,
        x2: mppX,
        y2: AXIS_Y,
        stroke: palette.textSecondary,
        strokeDasharray: '3 4',
      },
      { type: 'path', d: curve, fill: 'none', stroke: palette.primary, strokeWidth: 3 },
      {
        type: 'circle',
        cx: mppX,
        cy: mppY,
        r: 6,
        fill: palette.text,
        stroke: palette.surface,
        strokeWidth: 2,
      },
      createText(labels.isc, 0, TOP_Y - 9, palette.textSecondary),
      createText(labels.mpp, mppX - 10, mppY + 24, palette.text, {
        textAnchor: 'end',
        isBold: true,
      }),
      createText(labels.voc, width, AXIS_Y + 16, palette.textSecondary, { textAnchor: 'end' }),
    ],
  };
}
