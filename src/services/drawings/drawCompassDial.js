import { convertToRadians } from '../climate/angles';

const LABEL_RING_WIDTH = 48;
const MARKER_RADIUS = 19;
const PANEL_COLUMN_OFFSETS = [-23, -7, 9];
const PANEL_ROW_OFFSETS = [-11, 5];
const CELL_SIZE = 14;

/** Returns the point at azimuthDeg on the label ring of a dial whose diameter is size. */
export function getDialPosition(azimuthDeg, size) {
  const radius = (size - LABEL_RING_WIDTH) / 2;
  const azimuth = convertToRadians(azimuthDeg);
  return { x: size / 2 + radius * Math.sin(azimuth), y: size / 2 - radius * Math.cos(azimuth) };
}

function drawPanel(azimuthDeg, size, palette) {
  const center = size / 2;
  const transform = `rotate(${azimuthDeg} ${center} ${center})`;
  const cells = PANEL_ROW_OFFSETS.flatMap((offsetY) =>
    PANEL_COLUMN_OFFSETS.map((offsetX) => ({
      type: 'rect',
      x: center + offsetX,
      y: center + offsetY,
      width: CELL_SIZE,
      height: CELL_SIZE,
      rx: 2.5,
      fill: palette.electrical,
      transform,
    })),
  );
  return [
    ...cells,
    { type: 'path', d: `M${center} ${center - 34}l11 17h-22Z`, fill: palette.primary, transform },
  ];
}

/**
 * Draws a compass dial without labels: a panel, seen from above, that faces azimuthDeg, and a
 * marker at markerAzimuthDeg. Both are null when there is no valid direction.
 */
export function drawCompassDial({ azimuthDeg, markerAzimuthDeg }, { width, palette }) {
  const center = width / 2;
  const shapes = [
    {
      type: 'circle',
      cx: center,
      cy: center,
      r: (width - LABEL_RING_WIDTH) / 2,
      fill: 'none',
      stroke: palette.track,
      strokeOpacity: 0.55,
      strokeWidth: LABEL_RING_WIDTH - 4,
    },
  ];
  if (azimuthDeg !== null) {
    const { x, y } = getDialPosition(markerAzimuthDeg, width);
    shapes.push(
      { type: 'circle', cx: x, cy: y, r: MARKER_RADIUS, fill: palette.primary },
      ...drawPanel(azimuthDeg, width, palette),
    );
  }
  return { width, height: width, shapes };
}
