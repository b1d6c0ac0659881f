import { scaleLinear } from 'd3-scale';
import { createCenteredText, createText } from './shapes';

const COLUMN_COUNT = 17;
const COLUMN_SHARE = 0.75;
const MIN_COLUMN_HEIGHT = 8;
const MAX_COLUMN_HEIGHT = 40;
const BASELINE_Y = 60;
const VALUE_LABEL_GAP = 8;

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
    type: 'rect',
    x: index * step,
    y: BASELINE_Y - scaleHeight(index),
    width: step * COLUMN_SHARE,
    height: scaleHeight(index),
    rx: 4,
    fill: index <= valueIndex ? palette.primary : palette.track,
  }));
  const valueColumn = columns[valueIndex];
  const labelY = BASELINE_Y + 17;

  return {
    width,
    height: labelY + 4,
    shapes: [
      ...columns,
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
