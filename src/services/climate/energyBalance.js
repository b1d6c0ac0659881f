import { clampValue } from '../calculations/arithmetic';
import { ROUND_TRIP_EFFICIENCY, simulateBatteryDischarge } from './batteryDispatch';
import { simulateDirectUse } from './directUse';
import { getLoadShape } from './householdLoad';
import { DAYS_IN_MONTH } from './typicalYear';

/**
 * Matches generation with a household's consumption. The result is the input of
 * calculateEnergyBalance for any number of battery sizes.
 *
 * @param {object} options
 * @param {object} options.site A climate site.
 * @param {{ annualKwh: number, hourlyKwh: Float64Array }} options.generation
 * @param {number} options.consumptionKwh Annual; above 0.
 * @param {'homeAllDay' | 'typical' | 'outAllDay'} [options.occupancy]
 */
export function simulateHousehold({ site, generation, consumptionKwh, occupancy = 'typical' }) {
  const loadShape = getLoadShape(site, occupancy);
  const monthlyConsumptionKwh = loadShape.map(({ annualShare }) => annualShare * consumptionKwh);
  const monthlyLoads = loadShape.map(({ hourlyShares }, monthIndex) => ({
    dailyKwh: monthlyConsumptionKwh[monthIndex] / DAYS_IN_MONTH[monthIndex],
    hourlyShares,
  }));
  return {
    generationKwh: generation.annualKwh,
    consumptionKwh,
    monthlyConsumptionKwh,
    directUse: simulateDirectUse(generation.hourlyKwh, monthlyLoads),
  };
}

/** Returns the annual energy flows of a household with a battery of usableKwh, which may be 0. */
export function calculateEnergyBalance({ generationKwh, consumptionKwh, directUse }, usableKwh) {
  const { directKwh } = directUse;
  const surplusKwh = generationKwh - directKwh;
  // Months differ in length, so a charge that is carried over can count for more than was stored.
  const chargeKwh =
    usableKwh > 0
      ? clampValue(
          simulateBatteryDischarge(directUse, usableKwh) / ROUND_TRIP_EFFICIENCY,
          0,
          surplusKwh,
        )
      : 0;
  const dischargeKwh = chargeKwh * ROUND_TRIP_EFFICIENCY;
  return {
    generationKwh,
    consumptionKwh,
    directKwh,
    chargeKwh,
    dischargeKwh,
    exportKwh: surplusKwh - chargeKwh,
    importKwh: Math.max(0, consumptionKwh - directKwh - dischargeKwh),
    selfConsumptionPercent: generationKwh > 0 ? (100 * (directKwh + chargeKwh)) / generationKwh : 0,
    selfSufficiencyPercent: (100 * (directKwh + dischargeKwh)) / consumptionKwh,
  };
}
