import { scaleLinear } from 'd3-scale';
import { createColumnsPath } from './createColumnsPath';
import { createCenteredText, createText } from './shapes';

const TITLE_HEIGHT = 21;
const PLOT_BOTTOM = 72;
const COLUMN_SHARE = 0.72;
const MIN_COLUMN_HEIGHT = 2;
const YEAR_LABEL_STEP = 5;

/** Draws the cumulative balance of each year from 0: below the axis until the price is recovered. */
export function drawCashFlow({ cumulativeBalances, title }, { width, palette }) {
  const scaleY = scaleLinear(
    [Math.min(0, ...cumulativeBalances), Math.max(0, ...cumulativeBalances)],
    [PLOT_BOTTOM, TITLE_HEIGHT],
  );
  const lastYear = cumulativeBalances.length - 1;
  const step = width / (lastYear + COLUMN_SHARE);

  const columns = cumulativeBalances.map((balance, year) => ({
    x: year * step,
    y: scaleY(Math.max(0, balance)),
    width: step * COLUMN_SHARE,
    height: Math.max(MIN_COLUMN_HEIGHT, Math.abs(scaleY(balance) - scaleY(0))),
    year,
    isNegative: balance < 0,
  }));
  const negativeColumns = columns.filter((column) => column.isNegative);
  const positiveColumns = columns.filter((column) => !column.isNegative);
  const labelY = PLOT_BOTTOM + 16;
  const yearLabels = columns
    .filter(({ year }) => year % YEAR_LABEL_STEP === 0)
    .map((column) => {
      const centerX = column.x + column.width / 2;
      return createCenteredText(String(column.year), centerX, labelY, palette.textSecondary, width);
    });

  return {
    width,
    height: labelY + 4,
    shapes: [
      createText(title, 0, 11, palette.textSecondary),
      createColumnsPath(negativeColumns, { fill: palette.textSecondary, opacity: 0.6 }),
      createColumnsPath(positiveColumns, { fill: palette.primary }),
      ...yearLabels,
    ],
  };
}
