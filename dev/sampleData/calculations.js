import { getCalculator } from '../../src/services/calculators/getCalculator';
import { saveCalculation } from '../../src/services/savedCalculations/saveCalculation';

const SAMPLE_CALCULATIONS = [
  { tool: 'inverterAdvice', name: '', projectName: '', changes: { panelCount: 20 } },
  {
    tool: 'pvAdvice',
    name: 'First advice',
    projectName: 'Garage roof',
    changes: { annualKwh: 4000, hasBattery: true },
  },
  {
    tool: 'voltageRise',
    name: 'Inverter to meter',
    projectName: 'Garage roof',
    changes: { lengthM: 25 },
  },
  { tool: 'voltageDrop', name: 'Roof A', projectName: 'Garage roof' },
];

/** Saves the result of a tool's default inputs with changes applied, and returns the record. */
export function addCalculation(stores, { tool, name = '', projectName = '', changes }) {
  const calculator = getCalculator(tool);
  const inputs = {
    ...calculator.getDefaultValues(stores.settings.getState().settings),
    ...changes,
  };
  return saveCalculation(
    stores,
    { tool, inputs, outputs: calculator.calculateResult(inputs) },
    { name, projectName },
  );
}

export async function addSampleCalculations({ stores }) {
  for (const sample of SAMPLE_CALCULATIONS) {
    await addCalculation(stores, sample);
  }
}
