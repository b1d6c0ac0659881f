export const ENERGY_CALCULATORS = {
  battery: () => require('./battery/batteryCalculator').batteryCalculator,
  yield: () => require('./yield/yieldCalculator').yieldCalculator,
  payback: () => require('./payback/paybackCalculator').paybackCalculator,
};
