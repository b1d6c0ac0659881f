/**
 * A single-line diagram is a column of drawings, one per inverter and one for the supply, so that
 * a page can break between them. A bus along the right edge joins them.
 */
import {
  drawBox,
  drawBreaker,
  drawFuse,
  drawGrid,
  drawInverter,
  drawJunction,
  drawLabel,
  drawModule,
  drawStatusMark,
  drawWire,
} from './symbols';

export const DIAGRAM_WIDTH = 700;
const HEADER_HEIGHT = 28;
const ROW_HEIGHT = 44;
const FOOTER_HEIGHT = 22;
const SUPPLY_HEIGHT = 64;
const INVERTER_WIDTH = 104;
const MODULE_TEXT_X = 44;
const X = {
  array: 18,
  fuse: 242,
  dcCable: 312,
  inverter: 416,
  acCable: 532,
  breaker: 630,
  bus: 690,
};

function getRowY(rowIndex) {
  return HEADER_HEIGHT + (rowIndex + 0.5) * ROW_HEIGHT;
}

function drawInput({ name, title, subtitle, fuseLabel, cableLabel }, y, palette) {
  const inverterLeftX = X.inverter - INVERTER_WIDTH / 2;
  const moduleText = { textAnchor: 'start', maxWidth: X.fuse - MODULE_TEXT_X - 14 };
  return [
    ...drawWire(X.array, y, `H${inverterLeftX}`, palette),
    ...drawModule(X.array, y, palette),
    ...drawLabel(MODULE_TEXT_X, y - 5, title, palette, { ...moduleText, isBold: true }),
    ...drawLabel(MODULE_TEXT_X, y + 13, subtitle, palette, moduleText),
    ...(fuseLabel ? drawFuse(X.fuse, y, palette) : []),
    ...drawLabel(X.fuse, y + 16, fuseLabel, palette),
    ...drawLabel(X.dcCable, y - 5, cableLabel, palette),
    ...drawLabel(inverterLeftX + 6, y + 3.5, name, palette, { textAnchor: 'start' }),
  ];
}

function drawOutput({ cableLabel, circuitLabel, breakerLabel }, y, palette) {
  const symbolX = X.inverter + INVERTER_WIDTH / 2 - 22;
  return [
    ...drawWire(symbolX, y, `H${X.bus}`, palette),
    ...drawInverter(symbolX, y, palette),
    ...drawLabel(X.acCable, y - 5, cableLabel, palette),
    ...drawLabel(X.acCable, y + 13, circuitLabel, palette),
    ...drawBreaker(X.breaker, y, palette),
    ...drawLabel(X.breaker, y + 16, breakerLabel, palette, { isBold: true }),
    ...drawJunction(X.bus, y, palette),
  ];
}

/**
 * Draws one inverter, from its modules to the bus.
 *
 * @param {{ title, inputs, output, nodes }} options.branch Without output, it continues the inputs
 *   of the drawing above. nodes are the { stage, status } to mark.
 * @param {boolean} options.isFirst The bus starts at this inverter.
 */
export function drawInverterBranch({ palette, branch: { title, inputs, output, nodes }, isFirst }) {
  const boxHeight = inputs.length * ROW_HEIGHT;
  const height = HEADER_HEIGHT + boxHeight + FOOTER_HEIGHT;
  const markY = height - FOOTER_HEIGHT / 2;
  return {
    width: DIAGRAM_WIDTH,
    height,
    shapes: [
      ...drawLabel(X.inverter, HEADER_HEIGHT - 7, title, palette, {
        isBold: true,
        maxWidth: 2 * (X.bus - X.inverter),
      }),
      ...drawBox(X.inverter, HEADER_HEIGHT + boxHeight / 2, INVERTER_WIDTH, boxHeight, palette),
      ...inputs.flatMap((input, index) => drawInput(input, getRowY(index), palette)),
      ...(output ? drawOutput(output, getRowY(0), palette) : []),
      ...drawWire(X.bus, isFirst ? getRowY(0) : 0, `V${height}`, palette),
      ...nodes.flatMap(({ stage, status }) => drawStatusMark(X[stage], markY, status, palette)),
    ],
  };
}

/** Draws the connection from the bus, through the main fuse or breaker, to the grid. */
export function drawSupply({ palette, supply }) {
  const y = SUPPLY_HEIGHT / 2;
  const gridText = { textAnchor: 'end' };
  const deviceX = (X.inverter + X.bus) / 2;
  const drawMainDevice = supply.hasMainBreaker ? drawBreaker : drawFuse;
  return {
    width: DIAGRAM_WIDTH,
    height: SUPPLY_HEIGHT,
    shapes: [
      ...drawWire(X.bus, 0, `V${y}H${X.inverter}`, palette),
      ...drawMainDevice(deviceX, y, palette),
      ...drawLabel(deviceX, y + 18, supply.mainDeviceLabel, palette, { isBold: true }),
      ...drawGrid(X.inverter, y, palette),
      ...drawLabel(X.inverter - 22, y - 3, supply.title, palette, { ...gridText, isBold: true }),
      ...drawLabel(X.inverter - 22, y + 10, supply.subtitle, palette, gridText),
      ...drawStatusMark(X.inverter, y + 25, supply.status, palette),
    ],
  };
}
