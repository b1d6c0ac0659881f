import { DAYS_PER_YEAR } from '../calculations/battery';
import { findSmallestAtLeast } from '../calculations/tolerance';
import { calculateEnergyBalance } from './energyBalance';
import {
  assessBattery,
  calculateAnnualSaving,
  calculateCumulativeBalances,
  calculatePaybackYears,
  calculateSystemPaybackYears,
} from './payback';

const SWEEP_SIZE_COUNT = 10;
const CASH_FLOW_YEAR_COUNT = 25;
const SWEEP_STEPS_KWH = [0.1, 0.2, 0.5, 1, 2, 3, 4, 5, 10, 20, 50, 100];
// Capacity beyond this share of a day's consumption is seldom used.
const SWEEP_DAY_SHARE = 0.75;

export const MAX_BATTERY_KWH = 900;

/** Returns evenly spaced round sizes from 0 that cover batteryKwh and every useful size. */
function getSweepSizesKwh(consumptionKwh, batteryKwh) {
  const usefulKwh = Math.min(MAX_BATTERY_KWH, (SWEEP_DAY_SHARE * consumptionKwh) / DAYS_PER_YEAR);
  const minStepKwh = Math.max(usefulKwh, batteryKwh) / (SWEEP_SIZE_COUNT - 1);
  const stepKwh = findSmallestAtLeast(SWEEP_STEPS_KWH, minStepKwh);
  return Array.from({ length: SWEEP_SIZE_COUNT }, (_, index) => index * stepKwh);
}

/**
 * Returns the energy balance, saving and payback of a system, the same for its panels and its
 * battery alone, and batterySweep, which repeats the battery's assessment for other sizes at the
 * same price per kWh. battery is null if batteryKwh is 0.
 *
 * @param {object} household Result of simulateHousehold.
 * @param {object} options
 * @param {object} options.tariff See calculateAnnualSaving.
 * @param {number} options.systemPrice Without the battery.
 * @param {number} options.batteryKwh Usable capacity, at most MAX_BATTERY_KWH.
 * @param {number} options.batteryPricePerKwh
 * @param {number} options.batteryLifeYears
 */
export function assessInvestment(household, options) {
  const { tariff, systemPrice, batteryKwh, batteryPricePerKwh, batteryLifeYears } = options;
  const solarBalance = calculateEnergyBalance(household, 0);
  const solar = { price: systemPrice, annualSaving: calculateAnnualSaving(solarBalance, tariff) };

  function simulateBatterySize(usableKwh) {
    const energyBalance = calculateEnergyBalance(household, usableKwh);
    const terms = {
      price: usableKwh * batteryPricePerKwh,
      lifeYears: batteryLifeYears,
      annualSaving: calculateAnnualSaving(energyBalance, tariff) - solar.annualSaving,
    };
    const { selfSufficiencyPercent } = energyBalance;
    return {
      energyBalance,
      battery: { usableKwh, selfSufficiencyPercent, ...terms, ...assessBattery(terms) },
    };
  }

  const { energyBalance, battery } = simulateBatterySize(batteryKwh);
  return {
    energyBalance,
    totalPrice: solar.price + battery.price,
    annualSaving: solar.annualSaving + battery.annualSaving,
    paybackYears: calculateSystemPaybackYears(solar, battery),
    cumulativeBalances: calculateCumulativeBalances(solar, battery, CASH_FLOW_YEAR_COUNT),
    solar: {
      ...solar,
      paybackYears: calculatePaybackYears(solar.price, solar.annualSaving),
      selfSufficiencyPercent: solarBalance.selfSufficiencyPercent,
    },
    battery: batteryKwh > 0 ? battery : null,
    batterySweep: getSweepSizesKwh(household.consumptionKwh, batteryKwh).map(
      (usableKwh) => simulateBatterySize(usableKwh).battery,
    ),
  };
}
