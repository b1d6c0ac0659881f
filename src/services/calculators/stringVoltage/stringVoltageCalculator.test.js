import fc from 'fast-check';
import { evaluateForm } from '../../forms/evaluateForm';
import { getFieldChanges } from '../../forms/fieldValues';
import { getI18n } from '../../i18n/getI18n';
import { describeResult } from '../describeResult';
import { stringVoltageCalculator as calculator } from './stringVoltageCalculator';

const i18n = getI18n('en');
const defaultInputs = calculator.getDefaultValues({ region: 'EU', countryCode: null });

function evaluateInputs(changes) {
  return evaluateForm(calculator, { inputs: { ...defaultInputs, ...changes } }, i18n);
}

function describeInputs(changes) {
  const inputs = { ...defaultInputs, ...changes };
  return describeResult(calculator, inputs, calculator.calculateResult(inputs), i18n);
}

describe('stringVoltageCalculator', () => {
  it.each([
    ['moduleCount', { moduleCount: 2.5 }],
    ['vmpV', { vmpV: 49.5 }],
    ['vocCoefficientPercentPerC', { vocCoefficientPercentPerC: -0.09 }],
    ['vmpCoefficientPercentPerC', { vmpCoefficientPercentPerC: -0.0035 }],
    ['minTempC', { minTempC: -41 }],
    ['minTempC', { minTempC: 70 }],
    ['mpptMinV', { mpptMinV: 480, mpptMaxV: 120 }],
    ['maxDcVoltageV', { maxDcVoltageV: 1501 }],
  ])('reports an error on %s for %j', (fieldId, changes) => {
    const invalidFields = evaluateInputs(changes).fields.filter((field) => field.error);

    expect(invalidFields.map((field) => field.id)).toEqual([fieldId]);
  });

  it.each([
    [-139, 'This looks like mV/°C. In %/°C it is −0.281.'],
    [-0.0999, 'This looks like V/°C. In %/°C it is −0.202.'],
    [-0.0028, 'Enter it in percent: −0.28, not −0.0028'],
  ])('refuses the Voc coefficient %d with its cause', (coefficient, expectedError) => {
    const { fields } = evaluateInputs({ vocCoefficientPercentPerC: coefficient });

    expect(fields.find((field) => field.error).error).toBe(expectedError);
  });

  it('does not pass a string whose valid coefficient is probably in V/°C', () => {
    const changes = { vocCoefficientPercentPerC: -0.139, maxDcVoltageV: 550 };

    expect(describeInputs(changes)).toMatchObject({
      status: 'warning',
      findings: [{ fix: { vocCoefficientPercentPerC: -0.281 } }],
    });
  });

  it.each([
    [10, 'Above zero. Tap ± for below zero.'],
    [-10, null],
  ])('gives minTempC %d the hint %j', (minTempC, expectedHint) => {
    const { fields } = evaluateInputs({ minTempC });

    expect(fields.find((field) => field.id === 'minTempC').hint).toBe(expectedHint);
  });

  it('does not pass a string without maxDcVoltageV', () => {
    expect(describeInputs({ maxSystemVoltageV: 1500 })).toMatchObject({
      status: null,
      statusLabel: 'Partly checked',
    });
  });

  it('shows no maximum module count without maxDcVoltageV', () => {
    expect(describeInputs({ maxSystemVoltageV: 1500 }).rows).toContainEqual(
      expect.objectContaining({ label: 'Max. modules in series', value: 'Not checked' }),
    );
  });

  it('does not pass a plain string on a SolarEdge inverter', () => {
    const inverter = { manufacturer: 'SolarEdge', model: 'SE5000H-US', specs: {} };

    expect(describeInputs({ inverter, moduleCount: 8, maxDcVoltageV: 480 })).toMatchObject({
      status: 'warning',
      findings: [{ code: 'inverterNeedsOptimizers' }],
    });
  });

  it('omits the module count of the dwelling limit if the inverter allows fewer', () => {
    const { primaryRow } = describeInputs({ standard: 'nec', moduleCount: 12, maxDcVoltageV: 500 });

    expect(primaryRow.note).toBeNull();
  });

  it('never shows a coldVocV above its limit as equal to it', () => {
    const { primaryRow, findings } = describeInputs({ minTempC: -10, maxDcVoltageV: 543.5 });

    expect(primaryRow.value).toBe('543.6');
    expect(findings[0].title).toMatch(/^0.1.V over/);
  });

  it('offers one fix when several limits are exceeded', () => {
    const limits = { maxDcVoltageV: 1100, maxSystemVoltageV: 1000, mpptMaxV: 980 };

    const { findings } = describeInputs({ moduleCount: 22, ...limits });

    expect(findings.map((finding) => finding.fixLabel)).toEqual(['Use 17', undefined]);
  });
});

describe('stringVoltageCalculator over all valid inputs', () => {
  const RUN_OPTIONS = { seed: 6907, numRuns: 300 };
  const optionalLimit = fc.option(fc.integer({ min: 1, max: 1500 }));
  const validInputs = fc
    .record({
      standard: fc.constantFrom('iec', 'nec'),
      moduleCount: fc.integer({ min: 1, max: 100 }),
      vocV: fc.integer({ min: 2, max: 300 }),
      vmpV: fc.integer({ min: 1, max: 299 }),
      minTempC: fc.integer({ min: -400, max: 900 }).map((tenths) => tenths / 10),
      maxTempC: fc.integer({ min: -40, max: 90 }),
      maxDcVoltageV: optionalLimit,
      maxSystemVoltageV: optionalLimit,
      mpptMinV: optionalLimit,
      mpptMaxV: optionalLimit,
    })
    .filter((changes) => evaluateInputs(changes).isValid);

  function switchStandard(inputs) {
    const field = evaluateInputs(inputs).fields.find(({ id }) => id === 'standard');
    return { ...inputs, ...getFieldChanges(field, inputs.standard === 'iec' ? 'nec' : 'iec') };
  }

  it('has no NaN, infinite or undefined value in its texts and picture', () => {
    const property = fc.property(validInputs, (inputs) => {
      const { picture, rows, findings, formulaSteps } = describeInputs(inputs);
      const texts = [
        ...rows.flatMap((row) => [row.label, row.value, row.note]),
        ...findings.flatMap((finding) => [finding.title, finding.message]),
        ...formulaSteps.map((step) => step.substitution),
        ...picture.draw({ width: 252, palette: {} }).shapes.flatMap(Object.values),
      ];

      expect(texts.join(' ')).not.toMatch(/NaN|Infinity|∞|undefined|null/);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps its inputs when the units are switched and switched back', () => {
    const property = fc.property(validInputs, (inputs) => {
      expect(switchStandard(switchStandard(inputs))).toEqual(inputs);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('shows the same cold Voc in both unit systems', () => {
    const property = fc.property(validInputs, (inputs) => {
      const expectedValue = describeInputs(inputs).primaryRow.value;

      expect(describeInputs(switchStandard(inputs)).primaryRow.value).toBe(expectedValue);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
