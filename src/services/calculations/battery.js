export const DAYS_PER_YEAR = 365;

export const DEFAULT_BATTERY_ASSUMPTIONS = {
  nightSharePercent: 60,
  autonomyDays: 1,
  depthOfDischargePercent: 90,
};

/**
 * Sizes a battery for the evening and night share of the consumption.
 * wholeDayNominalKwh is the size that covers autonomyDays whole days without sun.
 */
export function sizeBattery({
  dailyKwh,
  nightSharePercent,
  autonomyDays,
  depthOfDischargePercent,
}) {
  const usableFraction = depthOfDischargePercent / 100;
  const wholeDayUsableKwh = dailyKwh * autonomyDays;
  const usableKwh = (wholeDayUsableKwh * nightSharePercent) / 100;
  return {
    usableKwh,
    nominalKwh: usableKwh / usableFraction,
    wholeDayNominalKwh: wholeDayUsableKwh / usableFraction,
    status: null,
    findings: [],
  };
}

/** Rounds a calculated capacity as it is displayed, so that every tool simulates the same battery. */
export function roundBatteryKwh(batteryKwh) {
  return Math.round(batteryKwh * 10) / 10;
}
