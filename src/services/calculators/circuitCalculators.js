export const CIRCUIT_CALCULATORS = {
  voltageDrop: () => require('./circuits/voltageDropCalculator').voltageDropCalculator,
  voltageRise: () => require('./circuits/voltageRiseCalculator').voltageRiseCalculator,
  cableBreaker: () => require('./circuits/cableBreakerCalculator').cableBreakerCalculator,
  powerCurrent: () => require('./circuits/powerCurrentCalculator').powerCurrentCalculator,
  busbar: () => require('./circuits/busbarCalculator').busbarCalculator,
};
