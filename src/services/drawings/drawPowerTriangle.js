import { createText } from './shapes';

const TRIANGLE_WIDTH = 116;
const TRIANGLE_HEIGHT = 92;

/** The outline and symbol position of each cell, in a TRIANGLE_WIDTH × TRIANGLE_HEIGHT box. */
const CELLS = [
  {
    quantity: 'powerW',
    symbol: 'P',
    points: [
      [58, 2],
      [88, 49],
      [28, 49],
    ],
    symbolPosition: [58, 41],
  },
  {
    quantity: 'voltageV',
    symbol: 'U',
    points: [
      [28, 49],
      [58, 49],
      [58, 90],
      [2, 90],
    ],
    symbolPosition: [38, 78],
  },
  {
    quantity: 'currentA',
    symbol: 'I',
    points: [
      [58, 49],
      [88, 49],
      [114, 90],
      [58, 90],
    ],
    symbolPosition: [78, 78],
  },
];

/** Draws the P over U × I triangle at the right edge, with derivedQuantity highlighted. */
export function drawPowerTriangle(derivedQuantity, { width, palette }) {
  const drawingWidth = Math.max(width, TRIANGLE_WIDTH);
  const offsetX = drawingWidth - TRIANGLE_WIDTH;
  const shapes = CELLS.flatMap(
    ({ quantity, symbol, points, symbolPosition: [symbolX, symbolY] }) => {
      const isDerived = quantity === derivedQuantity;
      return [
        {
          type: 'path',
          d: `M${points.map(([x, y]) => `${offsetX + x} ${y}`).join('L')}Z`,
          fill: isDerived ? palette.solar : palette.track,
          stroke: palette.surface,
          strokeWidth: 3,
          strokeLinejoin: 'round',
        },
        createText(symbol, offsetX + symbolX, symbolY, isDerived ? palette.surface : palette.text, {
          textAnchor: 'middle',
          fontSize: 20,
          isBold: true,
        }),
      ];
    },
  );
  return { width: drawingWidth, height: TRIANGLE_HEIGHT, shapes };
}
