import { createBar, createText } from './shapes';

const BAR_HEIGHT = 10;
// A bar is below its label on a screen, and beside it on the wider page of a report.
const SCREEN_LAYOUT = { rowHeight: 38, barTop: 18, marginLeft: 0, marginRight: 0 };
const PRINT_LAYOUT = { rowHeight: 17, barTop: 2, marginLeft: 250, marginRight: 48 };

/** @param {{ label: string, percent: number, percentLabel: string, isReference?: boolean }[]} rows */
export function drawPercentBars(rows, { width, palette, isPrinted }) {
  const { rowHeight, barTop, marginLeft, marginRight } = isPrinted ? PRINT_LAYOUT : SCREEN_LAYOUT;
  const widthPerPercent = (width - marginLeft - marginRight) / 100;
  const shapes = rows.flatMap(({ label, percent, percentLabel, isReference }, rowIndex) => {
    const top = rowIndex * rowHeight;
    const drawBar = (barPercent, fill) =>
      createBar(
        marginLeft,
        marginLeft + barPercent * widthPerPercent,
        top + barTop,
        BAR_HEIGHT,
        fill,
      );
    return [
      createText(label, 0, top + 11, isReference ? palette.textSecondary : palette.text),
      createText(percentLabel, width, top + 11, palette.text, { textAnchor: 'end', isBold: true }),
      drawBar(100, palette.track),
      drawBar(percent, isReference ? palette.electrical : palette.primary),
    ];
  });
  return { width, height: (rows.length - 1) * rowHeight + barTop + BAR_HEIGHT + 3, shapes };
}
