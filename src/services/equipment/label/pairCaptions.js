import { hasRowSkew } from './findReadings';

const RATING_UNITS = ['V', 'A', 'W'];
const MIN_ROW_COUNT = 4;

/** Further captions can follow the last value, because a safety warning mentions voltage too. */
function hasSameUnitSequence(readings, captions) {
  return (
    readings.length >= MIN_ROW_COUNT &&
    readings.every(({ unit }, index) => unit === captions[index]?.unit) &&
    captions[readings.length]?.unit !== readings[readings.length - 1].unit
  );
}

/**
 * Returns readings with the captions that they belong to. Row skew, a table with one column per
 * rating, and a recognizer that returns all captions before all values keep the order of both, so
 * they are paired by index if their units agree throughout. Otherwise the caption on the same line
 * holds, unless the rows are skewed.
 */
export function pairCaptions(readings, captions) {
  const ratingReadings = readings.filter(({ unit }) => RATING_UNITS.includes(unit));
  const ratingCaptions = captions.filter(({ unit }) => RATING_UNITS.includes(unit));
  if (hasSameUnitSequence(ratingReadings, ratingCaptions)) {
    return ratingReadings.map((reading, index) => ({ ...reading, caption: ratingCaptions[index] }));
  }
  return hasRowSkew(readings)
    ? readings.map((reading) => ({ ...reading, caption: null }))
    : readings;
}
