import { estimateTextWidth } from './estimateTextWidth';
import { createText, LABEL_FONT_SIZE } from './shapes';

const MAX_DRAWN_STRING_COUNT = 4;
const ELLIPSIS_INDEX = 1;
const MAX_COLUMN_PITCH = 56;
const BUS_Y = 13;
const ARROW_Y = 24;
const FUSE = { y: 33, width: 10, height: 16 };
const MODULE = { y: 55, width: 26, height: 11, pitch: 13, count: 3 };
const INVERTER = { width: 30, height: 24 };
const LABEL_MARGIN = 16;
const HEIGHT = MODULE.y + MODULE.count * MODULE.pitch;

function createWire(d, stroke) {
  return { type: 'path', d, stroke, strokeWidth: 2, strokeLinecap: 'round', fill: 'none' };
}

/** direction is 1 for a current that flows down into the string and -1 for one that leaves it. */
function createArrow(x, direction, fill) {
  return { type: 'path', d: `M${x} ${ARROW_Y + 5 * direction}l5 ${-9 * direction}h-10Z`, fill };
}

function createCenteredRect(x, y, { width, height }, fill) {
  return { type: 'rect', x: x - width / 2, y, width, height, rx: 2, fill };
}

function drawString({ x, isFaulty, isFused, faultColor }, palette) {
  const wireColor = isFaulty ? faultColor : palette.textSecondary;
  const moduleColor = isFaulty ? faultColor : palette.electrical;
  return [
    createWire(`M${x} ${BUS_Y}V${MODULE.y}`, wireColor),
    createArrow(x, isFaulty ? 1 : -1, wireColor),
    ...(isFused ? [createCenteredRect(x, FUSE.y, FUSE, palette.ok)] : []),
    ...Array.from({ length: MODULE.count }, (_, index) =>
      createCenteredRect(x, MODULE.y + index * MODULE.pitch, MODULE, moduleColor),
    ),
  ];
}

function drawInverter(x, palette) {
  const box = createCenteredRect(x, BUS_Y - INVERTER.height / 2, INVERTER, palette.track);
  return [{ ...box, rx: 7 }, createWire(`M${x - 8} ${BUS_Y}q4 -11 8 0t8 0`, palette.text)];
}

function drawEllipsis(x, palette) {
  const cy = MODULE.y + MODULE.pitch + MODULE.height / 2;
  return [-7, 0, 7].map((offsetX) => ({
    type: 'circle',
    cx: x + offsetX,
    cy,
    r: 2,
    fill: palette.textSecondary,
  }));
}

/**
 * Draws parallel strings that feed their current into the last, faulty one. Above
 * MAX_DRAWN_STRING_COUNT, an ellipsis replaces one string.
 *
 * @param {{ caption: string, current: string, limit: string }} array.labels
 */
export function drawParallelStrings(
  { stringCount, isFused, isUnprotected, labels },
  { width, palette },
) {
  const columnCount = Math.min(stringCount, MAX_DRAWN_STRING_COUNT);
  const labelWidth = Math.max(
    ...Object.values(labels).map((text) => estimateTextWidth(text, LABEL_FONT_SIZE)),
  );
  const labelX = width - labelWidth;
  const maxArrayWidth = labelX - LABEL_MARGIN - MODULE.width;
  const pitch = Math.min(MAX_COLUMN_PITCH, maxArrayWidth / Math.max(1, columnCount - 1));
  const columnXs = Array.from(
    { length: columnCount },
    (_, index) => MODULE.width / 2 + index * pitch,
  );
  const lastIndex = columnCount - 1;
  const faultColor = isUnprotected ? palette.fail : palette.warning;

  const stringShapes = columnXs.flatMap((x, index) => {
    const isElided = stringCount > columnCount && index === ELLIPSIS_INDEX;
    const isFaulty = stringCount > 1 && index === lastIndex;
    return isElided
      ? drawEllipsis(x, palette)
      : drawString({ x, isFaulty, isFused, faultColor }, palette);
  });

  return {
    width,
    height: HEIGHT,
    shapes: [
      createWire(`M${columnXs[0]} ${BUS_Y}H${labelX}`, palette.textSecondary),
      ...drawInverter(labelX + INVERTER.width / 2, palette),
      ...stringShapes,
      createText(labels.caption, labelX, 50, palette.textSecondary),
      createText(labels.current, labelX, 71, isUnprotected ? palette.fail : palette.text, {
        fontSize: 18,
        isBold: true,
      }),
      createText(labels.limit, labelX, 90, palette.textSecondary),
    ],
  };
}
