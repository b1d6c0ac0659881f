import { buildInput, buildModule } from '../../../dev/sampleData/systemBuilders';
import { getInsulationRequirement } from './insulationTest';

function buildString(moduleCount, specs) {
  const module = buildModule({ vocV: 40, maxSystemVoltageV: 1500, ...specs });
  return { input: buildInput({ module, moduleCount }), optimizerCount: null };
}

describe('getInsulationRequirement', () => {
  it.each([
    [2, 250, 0.5],
    [3, 500, 1],
    [10, 500, 1],
    [11, 1000, 1],
    [20, 1000, 1],
    [21, 1500, 1],
  ])('tests %d modules of 40 V at %d V against %d MΩ', (moduleCount, testVoltageV, minMegohm) => {
    expect(getInsulationRequirement(buildString(moduleCount))).toEqual({ testVoltageV, minMegohm });
  });

  it('does not test 1000 V modules at 1500 V', () => {
    const string = buildString(21, { maxSystemVoltageV: 1000 });

    expect(getInsulationRequirement(string).testVoltageV).toBe(1000);
  });

  it('gives no test voltage for optimizers', () => {
    const string = { ...buildString(12), optimizerCount: 12 };

    expect(getInsulationRequirement(string).testVoltageV).toBeNull();
  });
});
