export const STRING_CALCULATORS = {
  stringVoltage: () => require('./stringVoltage/stringVoltageCalculator').stringVoltageCalculator,
  stringFuse: () => require('./stringFuse/stringFuseCalculator').stringFuseCalculator,
  optimizer: () => require('./optimizer/optimizerCalculator').optimizerCalculator,
};
