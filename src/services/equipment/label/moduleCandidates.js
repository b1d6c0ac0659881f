import { parseDecimal } from '../../i18n/parseDecimal';
import { isInWindow } from './isInWindow';

const WINDOWS_BY_UNIT = { W: [20, 900], V: [12, 300], A: [0.5, 22] };
const THREE_DECIMALS_PATTERN = /[.,]\d{3}$/;

/** Returns true for the second value of a row, such as the bifacial rating beside the STC one. */
function isInLaterColumn(reading, readings) {
  const firstReading = readings.find(({ lineIndex }) => lineIndex === reading.lineIndex);
  return (
    reading.caption === null && reading.unit !== null && firstReading.caption?.unit === reading.unit
  );
}

/** OCR often drops the decimal point, so "946" is also tried as 94.6 and 9.46. */
function getRepairedValues(number, unit) {
  if (unit === 'W' || !/^[1-9]\d{2,3}$/.test(number) || number.endsWith('00')) {
    return [];
  }
  return [Number(number) / 10, Number(number) / 100];
}

function getReadingCandidates(reading, unit) {
  const [number] = reading.numbers;
  const { isUnitMissing } = reading;
  if (THREE_DECIMALS_PATTERN.test(number)) {
    // Ratings have at most two decimals: "8.644" is "8.64A" with the unit misread as a digit.
    return isUnitMissing ? [{ value: parseDecimal(number.slice(0, -1)), quality: 'repaired' }] : [];
  }

  // A missing unit may have become the last digit: "5.34" can be "5.3A".
  if (isUnitMissing || !reading.isIntact) {
    return [{ value: parseDecimal(number), quality: 'damaged' }];
  }
  const isBareInteger = reading.unit === null && /^\d+$/.test(number);
  return [
    { value: parseDecimal(number), quality: isBareInteger ? 'weak' : 'clean' },
    ...getRepairedValues(number, unit).map((value) => ({
      value,
      quality: isBareInteger ? 'weak' : 'repaired',
    })),
  ];
}

/**
 * Returns every value that readings offer for a module rating in unit ('W', 'V' or 'A').
 *
 * @returns {{ value: number, quality: string, reading: object, isInLaterColumn: boolean }[]}
 *   quality is 'clean' (as printed), 'repaired' (decimal point or unit restored), 'weak' (an
 *   integer without a unit) or 'damaged' (a digit may be wrong).
 */
export function getCandidates(readings, unit) {
  return readings
    .filter((reading) => reading.shape === 'single' && [unit, null].includes(reading.unit))
    .flatMap((reading) =>
      getReadingCandidates(reading, unit)
        .filter(({ value }) => isInWindow(value, WINDOWS_BY_UNIT[unit]))
        .map((candidate) => ({
          ...candidate,
          reading,
          isInLaterColumn: isInLaterColumn(reading, readings),
        })),
    );
}
