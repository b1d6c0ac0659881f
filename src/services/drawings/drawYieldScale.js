import { scaleLinear } from 'd3-scale';
import { createColumnsPath } from './createColumnsPath';
import { createCenteredText, createText } from './shapes';

const COLUMN_COUNT = 17;
const COLUMN_SHARE = 0.75;
const MIN_COLUMN_HEIGHT = 12;
const MAX_COLUMN_HEIGHT = 32;
const BASELINE_Y = 54;
const VALUE_LABEL_GAP = 11;

/** Draws columns that rise from min to max and are filled up to value. */
export function drawYieldScale(
  { value, min, max, valueLabel, minLabel, maxLabel },
  { width, palette },
) {
  const lastIndex = COLUMN_COUNT - 1;
  const step = width / (lastIndex + COLUMN_SHARE);
  const scaleHeight = scaleLinear([0, lastIndex], [MIN_COLUMN_HEIGHT, MAX_COLUMN_HEIGHT]);
  const valueIndex = Math.round(scaleLinear([min, max], [0, lastIndex]).clamp(true)(value));
  const columns = Array.from({ length: COLUMN_COUNT }, (_, index) => ({
    x: index * step,
    y: BASELINE_Y - scaleHeight(index),
    width: step * COLUMN_SHARE,
    height: scaleHeight(index),
  }));
  const valueColumn = columns[valueIndex];
  const labelY = BASELINE_Y + 17;

  return {
    width,
    height: labelY + 4,
    shapes: [
      createColumnsPath(columns.slice(0, valueIndex + 1), { fill: palette.primary }),
      createColumnsPath(columns.slice(valueIndex + 1), { fill: palette.track }),
      createCenteredText(
        valueLabel,
        valueColumn.x,
        valueColumn.y - VALUE_LABEL_GAP,
        palette.text,
        width,
      ),
      createText(minLabel, 0, labelY, palette.textSecondary),
      createText(maxLabel, width, labelY, palette.textSecondary, { textAnchor: 'end' }),
    ],
  };
}
