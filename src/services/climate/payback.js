import { TOLERANCE, isAtMost } from '../calculations/tolerance';

/** The simulated gain from a battery exceeds HTW Berlin's, so results range down to this share. */
const MIN_BATTERY_GAIN_PERCENT = 80;

/**
 * Splits the useful energy into avoidedImportKwh, which is worth the import price, and
 * paidExportKwh. Net metering counts exports as avoided imports, up to the year's imports.
 *
 * @param {object} energyBalance Result of calculateEnergyBalance.
 */
export function splitEnergyByPrice(energyBalance, { hasNetMetering }) {
  const { directKwh, dischargeKwh, exportKwh, importKwh } = energyBalance;
  const nettedKwh = hasNetMetering ? Math.min(exportKwh, importKwh) : 0;
  return {
    avoidedImportKwh: directKwh + dischargeKwh + nettedKwh,
    paidExportKwh: exportKwh - nettedKwh,
  };
}

/** @param {{ importPrice: number, exportPrice: number, hasNetMetering: boolean }} tariff Per kWh. */
export function calculateAnnualSaving(energyBalance, tariff) {
  const { avoidedImportKwh, paidExportKwh } = splitEnergyByPrice(energyBalance, tariff);
  return avoidedImportKwh * tariff.importPrice + paidExportKwh * tariff.exportPrice;
}

/** Returns the simple payback period, or null if annualSaving never recovers price. */
export function calculatePaybackYears(price, annualSaving) {
  return annualSaving > TOLERANCE ? price / annualSaving : null;
}

function getBatteryVerdict({ minPaybackYears, maxPaybackYears }, lifeYears) {
  if (minPaybackYears === null) {
    return 'savesNothing';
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

/** Returns savings minus prices at the end of each year from 0 to yearCount. */
export function calculateCumulativeBalances(solar, battery, yearCount) {
  return Array.from({ length: yearCount + 1 }, (_, year) => {
    const batterySaving = battery.annualSaving * Math.min(year, battery.lifeYears);
    return solar.annualSaving * year + batterySaving - solar.price - battery.price;
  });
}
