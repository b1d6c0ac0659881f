import { scaleLinear } from 'd3-scale';
import { estimateTextWidth } from './estimateTextWidth';
import { createCenteredText, createText, LABEL_FONT_SIZE } from './shapes';

const BAR_Y = 22;
const BAR_HEIGHT = 22;
const MARKER_OVERHANG = 5;
const SEGMENT_GAP = 2;
const LEGEND_Y = 66;
const LEGEND_INDENT = 14;
const SCALE_HEADROOM_RATIO = 1.08;

/** Draws the main breaker and the PV backfeed end to end, against limit. Each has value and label. */
export function drawBusbarLoad({ main, backfeed, limit, isExceeded }, { width, palette }) {
  const sum = main.value + backfeed.value;
  const scaleX = scaleLinear([0, Math.max(sum, limit.value) * SCALE_HEADROOM_RATIO], [0, width]);
  const limitX = scaleX(limit.value);
  const backfeedColor = isExceeded ? palette.fail : palette.primary;

  function createSegment(startX, endX, fill) {
    const segmentWidth = Math.max(endX - startX, SEGMENT_GAP);
    return {
      type: 'rect',
      x: startX,
      y: BAR_Y,
      width: segmentWidth,
      height: BAR_HEIGHT,
      rx: 5,
      fill,
    };
  }

  function createLegendItem(label, x, fill) {
    return [
      { type: 'circle', cx: x + 4.5, cy: LEGEND_Y - 4, r: 4.5, fill },
      createText(label, x + LEGEND_INDENT, LEGEND_Y, palette.textSecondary),
    ];
  }

  const backfeedLegendX =
    width - estimateTextWidth(backfeed.label, LABEL_FONT_SIZE) - LEGEND_INDENT;
  return {
    width,
    height: LEGEND_Y + 3,
    shapes: [
      createSegment(0, width, palette.track),
      createSegment(limitX, width, palette.failMuted),
      createSegment(0, scaleX(main.value) - SEGMENT_GAP, palette.electrical),
      createSegment(scaleX(main.value), scaleX(sum), backfeedColor),
      {
        type: 'rect',
        x: limitX - 1.5,
        y: BAR_Y - MARKER_OVERHANG,
        width: 3,
        height: BAR_HEIGHT + 2 * MARKER_OVERHANG,
        rx: 1.5,
        fill: palette.text,
      },
      createCenteredText(limit.label, limitX, 11, palette.text, width),
      ...createLegendItem(main.label, 0, palette.electrical),
      ...createLegendItem(backfeed.label, backfeedLegendX, backfeedColor),
    ],
  };
}
