import loadProfile from '../../../data/climate/load-profile.json';
import { clampValue, sumValues } from '../calculations/arithmetic';
import { memoizeLast } from '../scheduling/memoizeLast';
import { DAYS_IN_MONTH, HOURS_PER_DAY } from './typicalYear';

const DAYTIME_HOURS = { start: 9, end: 17 };
// April to October in the northern hemisphere.
const DAYLIGHT_SAVING_MONTH_INDICES = { first: 3, last: 9 };
// The seasonal variation of the load fades out between these latitudes.
const SEASONAL_LATITUDES_DEG = { none: 30, full: 45 };
const LONGITUDE_DEG_PER_HOUR = 15;

/** Returns the month that has the same season in the northern hemisphere. */
function getNorthernMonthIndex(site, monthIndex) {
  return site.latitude >= 0 ? monthIndex : (monthIndex + 6) % DAYS_IN_MONTH.length;
}

/** Returns clock time minus solar time. */
function calculateClockOffsetH(site, northernMonthIndex) {
  const { first, last } = DAYLIGHT_SAVING_MONTH_INDICES;
  const isDaylightSavingTime =
    site.usesDaylightSaving && northernMonthIndex >= first && northernMonthIndex <= last;
  return site.utcOffsetH + (isDaylightSavingTime ? 1 : 0) - site.longitude / LONGITUDE_DEG_PER_HOUR;
}

/** Returns the share of a day's consumption in each solar hour. */
function calculateHourlyShares(site, monthIndex, occupancy) {
  const northernMonthIndex = getNorthernMonthIndex(site, monthIndex);
  const daytimeFactor = loadProfile.daytimeFactorByOccupancy[occupancy];
  const season = loadProfile.seasonByMonth[northernMonthIndex];
  const clockFactors = loadProfile.hourlyFactors[season].map((factor, hour) =>
    hour >= DAYTIME_HOURS.start && hour < DAYTIME_HOURS.end ? factor * daytimeFactor : factor,
  );
  const factorSum = sumValues(clockFactors);
  const offsetH = HOURS_PER_DAY + calculateClockOffsetH(site, northernMonthIndex);
  const wholeHours = Math.floor(offsetH);
  const fraction = offsetH - wholeHours;

  return clockFactors.map((_, solarHour) => {
    const earlierFactor = clockFactors[(solarHour + wholeHours) % HOURS_PER_DAY];
    const laterFactor = clockFactors[(solarHour + wholeHours + 1) % HOURS_PER_DAY];
    return ((1 - fraction) * earlierFactor + fraction * laterFactor) / factorSum;
  });
}

/** Returns the share of a year's consumption in each month. */
function calculateMonthlyShares(site) {
  const { none, full } = SEASONAL_LATITUDES_DEG;
  const seasonalWeight = clampValue((Math.abs(site.latitude) - none) / (full - none), 0, 1);
  const weights = DAYS_IN_MONTH.map((dayCount, monthIndex) => {
    const monthFactor = loadProfile.monthlyFactors[getNorthernMonthIndex(site, monthIndex)];
    return dayCount * (1 + seasonalWeight * (monthFactor - 1));
  });
  const weightSum = sumValues(weights);
  return weights.map((weight) => weight / weightSum);
}

/**
 * Returns, for each month, its annualShare of a household's consumption and the hourlyShares of its
 * day in solar time.
 *
 * @param {object} site A climate site.
 * @param {'homeAllDay' | 'typical' | 'outAllDay'} occupancy
 */
export const getLoadShape = memoizeLast((site, occupancy) =>
  calculateMonthlyShares(site).map((annualShare, monthIndex) => ({
    annualShare,
    hourlyShares: calculateHourlyShares(site, monthIndex, occupancy),
  })),
);
