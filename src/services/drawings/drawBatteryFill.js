import { drawLegend } from './chartParts';

const HEIGHT = 46;
const TERMINAL_WIDTH = 8;
const PADDING = 6;
const CELL_COUNT = 10;
const CELL_GAP = 3;

/** Draws a battery of ten cells, of which usableFraction is filled. */
export function drawBatteryFill({ usableFraction, usableLabel, reserveLabel }, frame) {
  const { width, palette } = frame;
  const caseWidth = width - TERMINAL_WIDTH;
  const cellStep = (caseWidth - 2 * PADDING + CELL_GAP) / CELL_COUNT;
  const cellShapes = Array.from({ length: CELL_COUNT }, (_, cellIndex) => {
    const cell = {
      type: 'rect',
      x: PADDING + cellIndex * cellStep,
      y: PADDING,
      width: cellStep - CELL_GAP,
      height: HEIGHT - 2 * PADDING,
      rx: 5,
      fill: palette.track,
    };
    const filledFraction = Math.min(1, usableFraction * CELL_COUNT - cellIndex);
    return filledFraction > 0
      ? [cell, { ...cell, width: cell.width * filledFraction, fill: palette.primary }]
      : [cell];
  }).flat();
  const legend = drawLegend(
    [
      { label: usableLabel, color: palette.primary },
      { label: reserveLabel, color: palette.track },
    ],
    HEIGHT + 8,
    frame,
  );

  return {
    width,
    height: legend.bottom,
    shapes: [
      {
        type: 'rect',
        x: 1,
        y: 1,
        width: caseWidth - 2,
        height: HEIGHT - 2,
        rx: 10,
        fill: 'none',
        stroke: palette.textSecondary,
        strokeWidth: 2,
      },
      {
        type: 'rect',
        x: caseWidth + 3,
        y: HEIGHT / 3,
        width: TERMINAL_WIDTH - 3,
        height: HEIGHT / 3,
        rx: 2.5,
        fill: palette.textSecondary,
      },
      ...cellShapes,
      ...legend.shapes,
    ],
  };
}
