// Each definition is evaluated on first use, which keeps it out of startup.
const CALCULATOR_LOADERS = {
  pvAdvice: () => require('./pvAdvice/pvAdviceCalculator').pvAdviceCalculator,
  inverterAdvice: () =>
    require('./inverterAdvice/inverterAdviceCalculator').inverterAdviceCalculator,
  voltageDrop: () => require('./circuits/voltageDropCalculator').voltageDropCalculator,
  voltageRise: () => require('./circuits/voltageRiseCalculator').voltageRiseCalculator,
  cableBreaker: () => require('./circuits/cableBreakerCalculator').cableBreakerCalculator,
  powerCurrent: () => require('./circuits/powerCurrentCalculator').powerCurrentCalculator,
  busbar: () => require('./circuits/busbarCalculator').busbarCalculator,
  stringVoltage: () => require('./stringVoltage/stringVoltageCalculator').stringVoltageCalculator,
  stringFuse: () => require('./stringFuse/stringFuseCalculator').stringFuseCalculator,
  optimizer: () => require('./optimizer/optimizerCalculator').optimizerCalculator,
  battery: () => require('./battery/batteryCalculator').batteryCalculator,
  yield: () => require('./yield/yieldCalculator').yieldCalculator,
  payback: () => require('./payback/paybackCalculator').paybackCalculator,
};

export function getCalculator(toolId) {
  return CALCULATOR_LOADERS[toolId]();
}
