const MAX_CORNER_RADIUS = 5;

function roundCoordinate(value) {
  return Math.round(value * 10) / 10;
}

function getColumnOutline({ x, y, width, height }) {
  const radius = roundCoordinate(Math.min(MAX_CORNER_RADIUS, width / 3, height / 2));
  const sideX = roundCoordinate(width - 2 * radius);
  const sideY = roundCoordinate(height - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${roundCoordinate(x + radius)} ${roundCoordinate(y)}` +
    `h${sideX}${arc} ${radius} ${radius}v${sideY}${arc} ${-radius} ${radius}` +
    `h${-sideX}${arc} ${-radius} ${-radius}v${-sideY}${arc} ${radius} ${-radius}Z`
  );
}

/**
 * Returns rounded columns as one path. Each shape is a native view that every keystroke updates, so
 * one path renders faster than a rect per column.
 *
 * @param {{ x: number, y: number, width: number, height: number }[]} columns
 */
export function createColumnsPath(columns, attributes) {
  return { type: 'path', d: columns.map(getColumnOutline).join(''), ...attributes };
}
