import { getSky } from './sky';
import {
  DAY_TYPE_COUNT,
  HOURS_PER_DAY,
  createHourlySeries,
  getDaysPerDayType,
  getMonthStartIndex,
} from './typicalYear';

// Inverter efficiency curve of PVWatts (Dobos 2014).
export const NOMINAL_EFFICIENCY = 0.96;
const REFERENCE_EFFICIENCY = 0.9637;
const CURVE = { offset: 0.9858, loadLoss: 0.0162, standbyLoss: 0.0059 };

/**
 * Converts the hourly series dcPowerKw to AC energy, limited to inverterKw.
 *
 * @returns {{ hourlyKwh: Float64Array, monthlyKwh: number[], clippedKwh: number }} clippedKwh is
 *   the annual energy above inverterKw.
 */
export function simulateAcEnergy({ site, dcPowerKw, inverterKw }) {
  const { offset, loadLoss, standbyLoss } = CURVE;
  const curveScale = NOMINAL_EFFICIENCY / REFERENCE_EFFICIENCY;
  const maxDcKw = inverterKw / NOMINAL_EFFICIENCY;
  const hourlyKwh = createHourlySeries();
  let clippedKwh = 0;

  const monthlyKwh = getSky(site).map((daylightHours, monthIndex) => {
    const monthStartIndex = getMonthStartIndex(monthIndex);
    const dayCount = getDaysPerDayType(monthIndex);
    let totalKwh = 0;
    for (const { sun } of daylightHours) {
      for (let dayType = 0; dayType < DAY_TYPE_COUNT; dayType += 1) {
        const index = monthStartIndex + dayType * HOURS_PER_DAY + sun.hour;
        let dcKw = dcPowerKw[index];
        if (dcKw > maxDcKw) {
          clippedKwh += (dcKw - maxDcKw) * NOMINAL_EFFICIENCY * sun.durationH * dayCount;
          dcKw = maxDcKw;
        }
        const acKw =
          curveScale * (dcKw * (offset - (loadLoss * dcKw) / maxDcKw) - standbyLoss * maxDcKw);
        const energyKwh = acKw > 0 ? acKw * sun.durationH : 0;
        hourlyKwh[index] = energyKwh;
        totalKwh += energyKwh;
      }
    }
    return totalKwh * dayCount;
  });
  return { hourlyKwh, monthlyKwh, clippedKwh };
}
