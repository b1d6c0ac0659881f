import { scaleLinear } from 'd3-scale';
import { clampValue } from '../calculations/arithmetic';
import { estimateTextWidth } from './estimateTextWidth';
import { createText, LABEL_FONT_SIZE } from './shapes';

const TRACK = { y: 21, height: 30, radius: 8 };
const MARKER_Y = TRACK.y + TRACK.height / 2;
const UPPER_LABEL_Y = 12;
const LOWER_LABEL_Y = TRACK.y + TRACK.height + 19;
const LABEL_GAP = 8;
/** Ratio of the scale's maximum to the highest voltage on it. */
const DOMAIN_FACTOR = 1.1;

/** Returns a part of the track, rounded on the sides that are ends of the track. */
function createZone(startX, endX, trackWidth, fill) {
  const { y, height, radius } = TRACK;
  const left = startX === 0 ? Math.min(radius, endX) : 0;
  const right = endX === trackWidth ? radius : 0;
  const rightSide = `H${endX - right}a${right} ${right} 0 0 1 ${right} ${right}V${y + height - right}a${right} ${right} 0 0 1 ${-right} ${right}`;
  const leftSide = `H${startX + left}a${left} ${left} 0 0 1 ${-left} ${-left}V${y + left}a${left} ${left} 0 0 1 ${left} ${-left}`;
  return { type: 'path', d: `M${startX + left} ${y}${rightSide}${leftSide}Z`, fill };
}

/** Centers each label with a text on its x, shifted as needed to avoid overlap and clipping. */
function createLabelRow(labels, y, drawingWidth) {
  const visibleLabels = labels.filter(({ text }) => text !== null);
  const widths = visibleLabels.map(({ text }) => estimateTextWidth(text, LABEL_FONT_SIZE));
  let minStartX = 0;
  return visibleLabels.map(({ text, x, fill }, index) => {
    const remainingWidth = widths.slice(index).reduce((sum, width) => sum + LABEL_GAP + width);
    const centeredStartX = x - widths[index] / 2;
    const startX = clampValue(centeredStartX, minStartX, drawingWidth - remainingWidth);
    minStartX = startX + widths[index] + LABEL_GAP;
    return createText(text, startX + widths[index] / 2, y, fill, { textAnchor: 'middle' });
  });
}

function drawZones({ mpptMinV, mpptMaxV, limitV, labels }, scaleX, { width, palette }) {
  const limitX = limitV === null ? width : scaleX(limitV);
  const mpptStartX = scaleX(mpptMinV ?? 0);
  const mpptEndX = Math.max(mpptStartX, mpptMaxV === null ? limitX : scaleX(mpptMaxV));
  const zoneLabels = [
    { text: labels.mpptRange, x: (mpptStartX + mpptEndX) / 2, fill: palette.textSecondary },
    { text: labels.limit, x: limitX, fill: palette.textSecondary },
  ];

  const shapes = [createZone(0, width, width, palette.track)];
  if (mpptMinV !== null || mpptMaxV !== null) {
    shapes.push(createZone(mpptStartX, mpptEndX, width, palette.okMuted));
  }
  if (limitV !== null) {
    shapes.push(createZone(limitX, width, width, palette.failMuted));
  }
  return [...shapes, ...createLabelRow(zoneLabels, LOWER_LABEL_Y, width)];
}

function drawStringRange(voltageWindow, scaleX, { width, palette }) {
  const { isHotVmpTooLow, isColdVmpTooHigh, isColdVocTooHigh, labels } = voltageWindow;
  const hotVmpX = scaleX(voltageWindow.hotVmpV);
  const coldVocX = scaleX(voltageWindow.coldVocV);
  const hotVmpColor = isHotVmpTooLow ? palette.warning : palette.text;
  const coldVocColor = isColdVocTooHigh ? palette.fail : palette.text;
  const markerLabels = [
    { text: labels.hotVmp, x: hotVmpX, fill: hotVmpColor },
    { text: labels.coldVoc, x: coldVocX, fill: coldVocColor },
  ];

  function createMarker(cx, r, fill) {
    return { type: 'circle', cx, cy: MARKER_Y, r, fill, stroke: palette.text, strokeWidth: 2 };
  }

  return [
    {
      type: 'path',
      d: `M${hotVmpX} ${MARKER_Y}H${coldVocX}`,
      stroke: palette.text,
      strokeWidth: 3,
    },
    ...(isColdVmpTooHigh ? [createMarker(scaleX(voltageWindow.coldVmpV), 5, palette.warning)] : []),
    createMarker(hotVmpX, 5.5, hotVmpColor),
    createMarker(coldVocX, 8, coldVocColor),
    ...createLabelRow(markerLabels, UPPER_LABEL_Y, width),
  ];
}

/**
 * Draws a string's range from hotVmpV to coldVocV over the MPPT range and the zone above limitV.
 * mpptMinV, mpptMaxV, limitV and their labels may be null.
 */
export function drawVoltageWindow(voltageWindow, frame) {
  const { coldVocV, coldVmpV, mpptMinV, mpptMaxV, limitV, labels } = voltageWindow;
  const highestV = Math.max(coldVocV, coldVmpV, mpptMinV ?? 0, mpptMaxV ?? 0, limitV ?? 0);
  const scaleX = scaleLinear([0, DOMAIN_FACTOR * highestV], [0, frame.width]);
  const hasZoneLabels = labels.mpptRange !== null || labels.limit !== null;
  return {
    width: frame.width,
    height: hasZoneLabels ? LOWER_LABEL_Y + 4 : TRACK.y + TRACK.height,
    shapes: [
      ...drawZones(voltageWindow, scaleX, frame),
      ...drawStringRange(voltageWindow, scaleX, frame),
    ],
  };
}
