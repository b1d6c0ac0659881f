import { buildSystem, buildUsSystem } from '../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../test/findCheck';
import { getCalculator } from '../calculators/getCalculator';
import { getInitialInputs } from '../calculators/getInitialInputs';
import { getDefaultSettings } from '../settings/settingsSchema';
import { getCheckTool } from './getCheckTool';

function runCalculator({ toolId, inputs }) {
  const calculator = getCalculator(toolId);
  const sources = { settings: getDefaultSettings(), drafts: {}, handedInputs: inputs };
  return calculator.calculateResult(getInitialInputs(calculator, sources));
}

describe('getCheckTool', () => {
  it.each([
    ['coldVoc', 'coldVocV'],
    ['mpptMin', 'hotVmpV'],
    ['mpptMax', 'coldVmpV'],
    ['dcDrop', 'dropPercent'],
    ['acRise', 'risePercent'],
    ['busbar', 'sourceSumA'],
    ['breakerRating', 'breakerA'],
  ])(
    'opens a calculator that reproduces %s of an NEC system under EU settings',
    (code, outputKey) => {
      const system = buildUsSystem();
      const check = findCheck(system, code);

      expect(runCalculator(getCheckTool(check, system))[outputKey]).toBeCloseTo(check.value, 9);
    },
  );

  it('returns null for a check that did not run', () => {
    const system = buildUsSystem({ supply: { busbarA: null } });

    expect(getCheckTool(findCheck(system, 'busbar'), system)).toBeNull();
  });

  it('returns null for a check without a calculator', () => {
    const system = buildSystem();

    expect(getCheckTool(findCheck(system, 'inputCount'), system)).toBeNull();
  });
});
