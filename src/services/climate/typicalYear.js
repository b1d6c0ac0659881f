/**
 * The simulated year has 12 months of three equally frequent days (overcast, average, clear) of
 * 24 solar hours. An hourly series is a flat array in that order.
 */
export const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
export const DAY_TYPE = { overcast: 0, average: 1, clear: 2 };
export const DAY_TYPE_COUNT = 3;
export const HOURS_PER_DAY = 24;

export function createHourlySeries() {
  return new Float64Array(DAYS_IN_MONTH.length * DAY_TYPE_COUNT * HOURS_PER_DAY);
}

/** Returns the index in an hourly series of the first hour of a month. */
export function getMonthStartIndex(monthIndex) {
  return monthIndex * DAY_TYPE_COUNT * HOURS_PER_DAY;
}

/** Returns the number of calendar days that each day type represents in a month. */
export function getDaysPerDayType(monthIndex) {
  return DAYS_IN_MONTH[monthIndex] / DAY_TYPE_COUNT;
}
