export const STRING_CALCULATORS = {
  stringVoltage: () => require('./stringVoltage/stringVoltageCalculator').stringVoltageCalculator,
  stringFuse: () => require('./stringFuse/stringFuseCalculator').stringFuseCalculator,
};
