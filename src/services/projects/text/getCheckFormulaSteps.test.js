import fc from 'fast-check';
import { systemArbitrary } from '../../../../test/systemArbitraries';
import { buildSystem } from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';
import { getI18n } from '../../i18n/getI18n';
import { getDefaultSettings } from '../../settings/settingsSchema';
import { checkSystem } from '../checkSystem';
import { getCheckFormulaSteps } from './getCheckFormulaSteps';

function getSteps(check, system) {
  return getCheckFormulaSteps(check, { system, settings: getDefaultSettings() }, getI18n('en'));
}

describe('getCheckFormulaSteps', () => {
  it.each([
    ['coldVoc', /= 301\.4\sV$/],
    ['dcAmpacity', /44 × 0\.92 × 0\.8 = 32\.3\sA$/],
    ['acAmpacity', /52 × 1 × 1 = 52\sA$/],
  ])('shows how %s follows from the values of the system', (code, expectedPattern) => {
    const system = buildSystem();

    expect(getSteps(findCheck(system, code), system)[0].substitution).toMatch(expectedPattern);
  });

  it('contains no NaN or undefined for arbitrary systems', () => {
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        const steps = checkSystem(system).checks.flatMap((check) => getSteps(check, system));

        expect(JSON.stringify(steps)).not.toMatch(/NaN|undefined/);
      }),
      { seed: 50618, numRuns: 100 },
    );
  });
});
