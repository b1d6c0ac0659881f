import { TOLERANCE, isAtMost } from '../calculations/tolerance';

/** The simulated gain from a battery exceeds HTW Berlin's, so results range down to this share. */
export const MIN_BATTERY_GAIN_PERCENT = 80;

/**
 * Returns the annual value of the energy flows in energyBalance: purchases avoided plus export
 * income. Net metering credits exports at importPrice up to the year's imports; the remainder earns
 * exportPrice.
 *
 * @param {object} energyBalance Result of calculateEnergyBalance.
 * @param {{ importPrice: number, exportPrice: number, hasNetMetering: boolean }} tariff Per kWh.
 */
export function calculateAnnualSaving(energyBalance, { importPrice, exportPrice, hasNetMetering }) {
  const { directKwh, dischargeKwh, exportKwh, importKwh } = energyBalance;
  const nettedKwh = hasNetMetering ? Math.min(exportKwh, importKwh) : 0;
  return (
    (directKwh + dischargeKwh + nettedKwh) * importPrice + (exportKwh - nettedKwh) * exportPrice
  );
}

/** Returns the simple payback period, or null if annualSaving never recovers price. */
export function calculatePaybackYears(price, annualSaving) {
  return annualSaving > TOLERANCE ? price / annualSaving : null;
}

function getBatteryVerdict({ minPaybackYears, maxPaybackYears }, lifeYears) {
  if (minPaybackYears === null) {
    return 'losesMoney';
  }
  if (isAtMost(maxPaybackYears, lifeYears)) {
    return 'pays';
  }
  return isAtMost(minPaybackYears, lifeYears) ? 'marginal' : 'doesNotPay';
}

/**
 * Returns the range of a battery's own saving and payback period, and the verdict over its life.
 *
 * @param {object} battery
 * @param {number} battery.annualSaving Saving with the battery minus saving without it, so stored
 *   energy forgoes its export income. Can be negative.
 * @param {number} battery.price
 * @param {number} battery.lifeYears
 */
export function assessBattery({ annualSaving, price, lifeYears }) {
  const reducedAnnualSaving = (annualSaving * MIN_BATTERY_GAIN_PERCENT) / 100;
  const paybackRange = {
    minPaybackYears: calculatePaybackYears(price, annualSaving),
    maxPaybackYears: calculatePaybackYears(price, reducedAnnualSaving),
  };
  return {
    annualSaving,
    reducedAnnualSaving,
    annualCost: price / lifeYears,
    breakEvenPrice: Math.max(0, reducedAnnualSaving * lifeYears),
    ...paybackRange,
    verdict: getBatteryVerdict(paybackRange, lifeYears),
  };
}

/**
 * Returns the payback period of panels and battery together, or null if there is none. The battery
 * contributes only during its life.
 *
 * @param {{ annualSaving: number, price: number }} solar
 * @param {{ annualSaving: number, price: number, lifeYears: number }} battery
 */
export function calculateSystemPaybackYears(solar, battery) {
  const totalPrice = solar.price + battery.price;
  const paybackYears = calculatePaybackYears(totalPrice, solar.annualSaving + battery.annualSaving);
  if (paybackYears === null || isAtMost(paybackYears, battery.lifeYears)) {
    return paybackYears;
  }
  return calculatePaybackYears(
    totalPrice - battery.annualSaving * battery.lifeYears,
    solar.annualSaving,
  );
}
