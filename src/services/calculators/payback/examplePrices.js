import { getTotalKwp } from '../roof/generationFields';

/** Round figures that stand in for the prices that the user has not entered. Not market data. */
export const EXAMPLE_PRICES = {
  EUR: { symbol: '€', perKwp: 1400, perBatteryKwh: 600, importPrice: 0.3, exportPrice: 0.08 },
  GBP: { symbol: '£', perKwp: 1500, perBatteryKwh: 600, importPrice: 0.25, exportPrice: 0.12 },
  CHF: { symbol: 'CHF', perKwp: 2400, perBatteryKwh: 800, importPrice: 0.28, exportPrice: 0.1 },
  USD: { symbol: 'US$', perKwp: 2800, perBatteryKwh: 1100, importPrice: 0.18, exportPrice: 0.08 },
  BRL: { symbol: 'R$', perKwp: 3000, perBatteryKwh: 3000, importPrice: 0.9, exportPrice: 0.6 },
  MXN: { symbol: 'MX$', perKwp: 20000, perBatteryKwh: 12000, importPrice: 3, exportPrice: 1 },
};

/** Returns the example value of each price input. The two totals follow the system's size. */
export function getExamplePrices(inputs) {
  const { currencyCode, batteryKwh, hasNetMetering } = inputs;
  const { perKwp, perBatteryKwh, importPrice, exportPrice } = EXAMPLE_PRICES[currencyCode];
  return {
    systemPrice: perKwp * getTotalKwp(inputs),
    batteryPrice: perBatteryKwh * batteryKwh,
    importPrice,
    exportPrice: hasNetMetering ? 0 : exportPrice,
  };
}

/** Returns whether the inputs give a price per kWh of battery, which then replaces the example. */
export function hasBatteryPrice({ batteryKwh, batteryPrice }) {
  return batteryKwh > 0 && batteryPrice !== null;
}

/** Returns the ids of the empty price inputs whose example affects the result. */
export function listExamplePriceIds(inputs) {
  return [
    'systemPrice',
    'importPrice',
    ...(inputs.batteryKwh === 0 ? [] : ['batteryPrice']),
    ...(inputs.hasNetMetering ? [] : ['exportPrice']),
  ].filter((id) => inputs[id] === null);
}
