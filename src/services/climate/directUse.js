import {
  DAY_TYPE_COUNT,
  HOURS_PER_DAY,
  createHourlySeries,
  getDaysPerDayType,
  getMonthStartIndex,
} from './typicalYear';

/**
 * Load and sunshine fluctuate within an hour, so direct use is a smooth minimum of the two hourly
 * totals. The exponent is calibrated against HTW Berlin and MCS MGD 003.
 */
const SMOOTH_MINIMUM_EXPONENT = 1.4;

/**
 * Matches generation with load, without a battery.
 *
 * @param {Float64Array} generationKwh Hourly series.
 * @param {{ dailyKwh: number, hourlyShares: number[] }[]} monthlyLoads
 * @returns The annual directKwh, and the hourly series surplusKwh and deficitKwh that remain.
 */
export function simulateDirectUse(generationKwh, monthlyLoads) {
  const surplusKwh = createHourlySeries();
  const deficitKwh = createHourlySeries();
  let directKwh = 0;

  monthlyLoads.forEach(({ dailyKwh, hourlyShares }, monthIndex) => {
    const monthStartIndex = getMonthStartIndex(monthIndex);
    let directSum = 0;
    for (let hour = 0; hour < HOURS_PER_DAY; hour += 1) {
      const load = dailyKwh * hourlyShares[hour];
      for (let dayType = 0; dayType < DAY_TYPE_COUNT; dayType += 1) {
        const index = monthStartIndex + dayType * HOURS_PER_DAY + hour;
        const generation = generationKwh[index];
        let direct = 0;
        if (generation > 0) {
          const ratioTerm = Math.pow(generation / load, SMOOTH_MINIMUM_EXPONENT);
          direct = generation / Math.pow(1 + ratioTerm, 1 / SMOOTH_MINIMUM_EXPONENT);
          surplusKwh[index] = generation - direct;
          directSum += direct;
        }
        deficitKwh[index] = load - direct;
      }
    }
    directKwh += directSum * getDaysPerDayType(monthIndex);
  });
  return { directKwh, surplusKwh, deficitKwh };
}
