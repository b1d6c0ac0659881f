const WIDTH = 170;
const HEIGHT = 126;
const ROOF = { left: 2, top: 56, width: 134, height: 66, slant: 32 };
const ROOF_MARGIN = { across: 0.025, down: 0.06 };
const SUN = { cx: 114, cy: 50 };
const ROOF_COLOR = '#0B121C';
const PANEL_COLORS = ['#2C62B8', '#3F7DDE', '#5E97F0'];
const MAX_DRAWN_PANEL_COUNT = 120;

/** Returns the path of the roof area between two corners, given as fractions of the roof. */
function getRoofAreaPath(left, top, right, bottom) {
  const corners = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  const points = corners.map(([across, down]) => [
    (ROOF.left + across * ROOF.width + (1 - down) * ROOF.slant).toFixed(1),
    (ROOF.top + down * ROOF.height).toFixed(1),
  ]);
  return `M${points.join('L')}Z`;
}

function drawPanels(panelCount) {
  const rowCount = Math.max(1, Math.round(Math.sqrt(panelCount * 0.7)));
  const columnCount = Math.max(2, Math.ceil(panelCount / rowCount));
  const cellWidth = (1 - 2 * ROOF_MARGIN.across) / columnCount;
  const cellHeight = (1 - 2 * ROOF_MARGIN.down) / rowCount;
  return Array.from({ length: panelCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const columnIndex = index % columnCount;
    const left = ROOF_MARGIN.across + (columnIndex + 0.05) * cellWidth;
    const top = ROOF_MARGIN.down + (rowIndex + 0.08) * cellHeight;
    const sunProximity = (2 * (columnIndex + 0.5)) / columnCount + 1 - (rowIndex + 0.5) / rowCount;
    return {
      type: 'path',
      d: getRoofAreaPath(left, top, left + 0.9 * cellWidth, top + 0.84 * cellHeight),
      fill: PANEL_COLORS[Math.floor(sunProximity)],
    };
  });
}

/** Draws the sun over a roof with panelCount panels. The drawing scales to any width. */
export function drawSolarRoof({ panelCount }, { palette }) {
  return {
    width: WIDTH,
    height: HEIGHT,
    shapes: [
      { type: 'circle', ...SUN, r: 50, fill: palette.primary, opacity: 0.12 },
      { type: 'circle', ...SUN, r: 38, fill: palette.primary, opacity: 0.18 },
      { type: 'circle', ...SUN, r: 26, fill: palette.primary },
      {
        type: 'path',
        d: getRoofAreaPath(0, 0, 1, 1),
        fill: ROOF_COLOR,
        stroke: ROOF_COLOR,
        strokeWidth: 3,
        strokeLinejoin: 'round',
      },
      ...drawPanels(Math.min(panelCount, MAX_DRAWN_PANEL_COUNT)),
    ],
  };
}
