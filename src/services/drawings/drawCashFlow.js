import { scaleLinear } from 'd3-scale';
import { createCenteredText, createText } from './shapes';

const TITLE_HEIGHT = 18;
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

  const shapes = cumulativeBalances.flatMap((balance, year) => {
    const column = {
      type: 'rect',
      x: year * step,
      y: scaleY(Math.max(0, balance)),
      width: step * COLUMN_SHARE,
      height: Math.max(MIN_COLUMN_HEIGHT, Math.abs(scaleY(balance) - scaleY(0))),
      rx: 2,
      fill: balance < 0 ? palette.textSecondary : palette.primary,
      opacity: balance < 0 ? 0.6 : 1,
    };
    if (year % YEAR_LABEL_STEP !== 0) {
      return [column];
    }
    return [
      column,
      createCenteredText(
        String(year),
        column.x + column.width / 2,
        PLOT_BOTTOM + 16,
        palette.textSecondary,
        width,
      ),
    ];
  });
  return {
    width,
    height: PLOT_BOTTOM + 20,
    shapes: [createText(title, 0, 11, palette.textSecondary), ...shapes],
  };
}
