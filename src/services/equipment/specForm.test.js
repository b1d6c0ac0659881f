import { ENTRY_KINDS, SPEC_KEYS_BY_KIND } from '../catalog/entry';
import { evaluateForm } from '../forms/evaluateForm';
import { getI18n } from '../i18n/getI18n';
import { SPEC_FORM } from './specForm';

function evaluateSpecForm(inputs) {
  return evaluateForm(SPEC_FORM, { inputs }, getI18n('en'));
}

describe('SPEC_FORM', () => {
  it.each(ENTRY_KINDS)('has one field for each spec of kind %s', (kind) => {
    const fields = evaluateSpecForm({ kind }).fields.filter(({ type }) => type !== 'heading');

    expect(fields.map(({ id }) => id).sort()).toEqual([...SPEC_KEYS_BY_KIND[kind]].sort());
  });

  it.each(ENTRY_KINDS)('accepts kind %s with every value unknown', (kind) => {
    expect(evaluateSpecForm({ kind }).isValid).toBe(true);
  });

  it.each([
    ['a coefficient typed as a fraction', { kind: 'module', vocCoefficientPercentPerC: -0.0028 }],
    ['a coefficient typed in mV/K', { kind: 'module', vocCoefficientPercentPerC: -128 }],
    [
      'a coefficient typed in V/K',
      { kind: 'module', vocV: 49.5, vocCoefficientPercentPerC: -0.139 },
    ],
    ['a length typed in metres', { kind: 'module', lengthMm: 1.76 }],
    ['an AC power typed in kW', { kind: 'inverter', acPowerW: 5 }],
  ])('rejects %s', (description, inputs) => {
    expect(evaluateSpecForm(inputs).isValid).toBe(false);
  });

  it('ignores a conflict among the values of another kind', () => {
    expect(evaluateSpecForm({ kind: 'inverter', vocV: 30, vmpV: 40 }).isValid).toBe(true);
  });
});
