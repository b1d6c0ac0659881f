import { CIRCUIT_CALCULATORS } from './circuitCalculators';
import { ENERGY_CALCULATORS } from './energyCalculators';
import { STRING_CALCULATORS } from './stringCalculators';

// Each definition is evaluated on first use, which keeps it out of startup.
const CALCULATOR_LOADERS = {
  pvAdvice: () => require('./pvAdvice/pvAdviceCalculator').pvAdviceCalculator,
  inverterAdvice: () =>
    require('./inverterAdvice/inverterAdviceCalculator').inverterAdviceCalculator,
  ...CIRCUIT_CALCULATORS,
  ...STRING_CALCULATORS,
  ...ENERGY_CALCULATORS,
};

export function getCalculator(toolId) {
  return CALCULATOR_LOADERS[toolId]();
}
