import { createBar, createText } from './shapes';

const ROW_HEIGHT = 38;
const BAR_TOP = 18;
const BAR_HEIGHT = 10;

/** @param {{ label: string, percent: number, percentLabel: string, isReference?: boolean }[]} rows */
export function drawPercentBars(rows, { width, palette }) {
  const shapes = rows.flatMap(({ label, percent, percentLabel, isReference }, rowIndex) => {
    const top = rowIndex * ROW_HEIGHT;
    return [
      createText(label, 0, top + 11, isReference ? palette.textSecondary : palette.text),
      createText(percentLabel, width, top + 11, palette.text, { textAnchor: 'end', isBold: true }),
      createBar(0, width, top + BAR_TOP, BAR_HEIGHT, palette.track),
      createBar(
        0,
        (width * percent) / 100,
        top + BAR_TOP,
        BAR_HEIGHT,
        isReference ? palette.electrical : palette.primary,
      ),
    ];
  });
  return { width, height: (rows.length - 1) * ROW_HEIGHT + BAR_TOP + BAR_HEIGHT, shapes };
}
