import { scaleLinear } from 'd3-scale';
import { createText } from './shapes';

const POINT_RADIUS = 6;
const PLOT_TOP_Y = 22;
const PLOT_BOTTOM_Y = 58;
const AXIS_Y = 66;
const LABEL_Y = 82;

/**
 * Draws the voltage along a cable, from the meter (left) to the inverter (right), against a dashed
 * threshold. The threshold's label is above the plot, where the line cannot cross it.
 */
export function drawVoltageProfile({ meter, inverter, threshold, status }, { width, palette }) {
  const values = [meter.value, inverter.value, threshold.value];
  const scaleY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [PLOT_BOTTOM_Y, PLOT_TOP_Y],
  );
  const [startX, endX] = [POINT_RADIUS + 1, width - POINT_RADIUS - 1];
  const [startY, endY, thresholdY] = values.map(scaleY);
  const dashedLine = {
    type: 'line',
    stroke: palette.text,
    strokeWidth: 1.5,
    strokeDasharray: '5 4',
  };
  const point = { type: 'circle', r: POINT_RADIUS, stroke: palette.surface, strokeWidth: 2 };
  return {
    width,
    height: LABEL_Y + 3,
    shapes: [
      {
        type: 'path',
        d: `M${startX} ${AXIS_Y}V${startY}L${endX} ${endY}V${AXIS_Y}Z`,
        fill: palette[`${status}Muted`],
        fillOpacity: 0.6,
      },
      {
        type: 'line',
        x1: startX,
        y1: startY,
        x2: endX,
        y2: endY,
        stroke: palette[status],
        strokeWidth: 3,
      },
      { ...dashedLine, x1: 0, y1: thresholdY, x2: width, y2: thresholdY },
      { ...point, cx: startX, cy: startY, fill: palette.textSecondary },
      { ...point, cx: endX, cy: endY, fill: palette[status] },
      { ...dashedLine, x1: 0, y1: 6, x2: 14, y2: 6 },
      createText(threshold.label, 20, 10, palette.text),
      createText(meter.label, 0, LABEL_Y, palette.textSecondary),
      createText(inverter.label, width, LABEL_Y, palette[status], {
        textAnchor: 'end',
        isBold: true,
      }),
    ],
  };
}
