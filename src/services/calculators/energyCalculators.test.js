import fc from 'fast-check';
import { getSites } from '../climate/sites';
import { evaluateForm } from '../forms/evaluateForm';
import { getFieldChanges, isNumericField } from '../forms/fieldValues';
import { getI18n } from '../i18n/getI18n';
import { LANGUAGES } from '../i18n/languages';
import { buildCalculationReport } from '../reports/buildCalculationReport';
import { getDefaultSettings } from '../settings/settingsSchema';
import { getCalculator } from './getCalculator';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const ENGLISH = getI18n('en');

function createNumberArbitrary(min, max) {
  const typicalValues = fc
    .integer({ min: 0, max: 1000 })
    .map((step) => min + (max - min) * (step / 1000) ** 3);
  return fc.oneof(fc.constantFrom(min, max), typicalValues, typicalValues, typicalValues);
}

const orientationArbitraries = {
  tiltDeg: fc.integer({ min: 0, max: 90 }),
  azimuthDeg: fc.integer({ min: 0, max: 360 }),
};
const climateArbitraries = {
  yieldMode: fc.constantFrom('manual', 'roof'),
  specificYieldKwhPerKwp: createNumberArbitrary(400, 2000),
  location: fc.constantFrom(...getSites()),
};
const generationArbitraries = {
  ...climateArbitraries,
  arrayKwp: createNumberArbitrary(0.1, 1000),
  lossPercent: fc.option(createNumberArbitrary(0, 99)),
  roofFaces: fc.array(
    fc.record({ kwp: createNumberArbitrary(0.1, 1000), ...orientationArbitraries }),
    { minLength: 1, maxLength: 4 },
  ),
  inverterKw: fc.option(createNumberArbitrary(0.1, 4000)),
  shadingLossPercent: createNumberArbitrary(0, 90),
};
const ARBITRARIES_BY_TOOL_ID = {
  battery: {
    billingPeriod: fc.constantFrom('day', 'month', 'year'),
    dailyKwh: createNumberArbitrary(0.001, 1000),
    nightSharePercent: createNumberArbitrary(1, 100),
    autonomyDays: createNumberArbitrary(0.01, 30),
    depthOfDischargePercent: createNumberArbitrary(10, 100),
  },
  yield: generationArbitraries,
  payback: {
    ...generationArbitraries,
    annualKwh: createNumberArbitrary(60, 120000),
    batteryKwh: createNumberArbitrary(0, 900),
    batteryLifeYears: createNumberArbitrary(2, 30),
    systemPrice: fc.option(createNumberArbitrary(1, 1e6)),
    batteryPrice: fc.option(createNumberArbitrary(1, 1e5)),
    importPrice: fc.option(createNumberArbitrary(0.001, 1.5)),
    exportPrice: fc.option(createNumberArbitrary(0, 1.5)),
    hasNetMetering: fc.boolean(),
  },
  pvAdvice: {
    ...climateArbitraries,
    ...orientationArbitraries,
    annualKwh: createNumberArbitrary(60, 120000),
    hasBattery: fc.boolean(),
  },
};

function assertForValidInputs(toolId, predicate) {
  const calculator = getCalculator(toolId);
  const inputsArbitrary = fc
    .record(ARBITRARIES_BY_TOOL_ID[toolId])
    .map((changes) => ({ ...calculator.getDefaultValues(getDefaultSettings()), ...changes }))
    .filter((inputs) => evaluateForm(calculator, { inputs }, ENGLISH).isValid);
  fc.assert(
    fc.property(inputsArbitrary, fc.constantFrom(...LANGUAGES), predicate),
    PROPERTY_OPTIONS,
  );
}

describe.each(Object.keys(ARBITRARIES_BY_TOOL_ID))('the %s calculator', (toolId) => {
  const calculator = getCalculator(toolId);

  it('returns a result that JSON stores without loss, so none is NaN or infinite', () => {
    assertForValidInputs(toolId, (inputs) => {
      const result = calculator.calculateResult(inputs);

      expect(JSON.parse(JSON.stringify(result))).toEqual(result);
    });
  });

  it('has no missing value or negative size in the texts and charts of its report', () => {
    assertForValidInputs(toolId, (inputs, language) => {
      const calculation = { inputs, result: calculator.calculateResult(inputs) };

      const { body } = buildCalculationReport(calculator, calculation, getI18n(language));

      expect(body.flat().join('')).toContain('<svg');
      expect(body.flat().join('')).not.toMatch(/NaN|Infinity|∞|undefined|(width|height)="-/);
    });
  });

  it('reports an error for each required number that is emptied', () => {
    assertForValidInputs(toolId, (inputs) => {
      const { fields } = evaluateForm(calculator, { inputs }, ENGLISH);

      for (const field of fields.filter(isNumericField)) {
        const emptiedInputs = { ...inputs, ...getFieldChanges(field, null) };
        expect(evaluateForm(calculator, { inputs: emptiedInputs }, ENGLISH).isValid).toBe(
          Boolean(field.isOptional),
        );
      }
    });
  });
});

describe.each(['yield', 'payback'])('a fix of the %s calculator', (toolId) => {
  const { calculateResult } = getCalculator(toolId);

  it('resolves its finding', () => {
    assertForValidInputs(toolId, (inputs) => {
      const fixableFindings = calculateResult(inputs).findings.filter((finding) => finding.fix);

      for (const { code, fix } of fixableFindings) {
        const { findings } = calculateResult({ ...inputs, ...fix });
        expect(findings.map((finding) => finding.code)).not.toContain(code);
      }
    });
  });
});
