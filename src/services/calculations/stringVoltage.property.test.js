import fc from 'fast-check';
import { calculateStringVoltage, MAX_MODULE_COUNT } from './stringVoltage';

const RUN_OPTIONS = { seed: 62548, numRuns: 2000 };

const createRange = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const optionalLimit = fc.option(createRange(1, 1500));

const validInputs = fc
  .record({
    standard: fc.constantFrom('iec', 'nec'),
    moduleCount: fc.integer({ min: 1, max: MAX_MODULE_COUNT }),
    vocV: createRange(1, 300),
    vmpRatio: createRange(0.5, 0.99),
    vocCoefficientPercentPerC: createRange(-1, -0.1),
    vmpCoefficientPercentPerC: createRange(-1, -0.1),
    minTempC: createRange(-70, 90),
    maxTempC: createRange(-40, 90),
    maxDcVoltageV: optionalLimit,
    maxSystemVoltageV: optionalLimit,
    mpptMinV: optionalLimit,
    mpptMaxV: optionalLimit,
  })
  .filter(({ minTempC, maxTempC }) => minTempC < maxTempC)
  .filter(({ mpptMinV, mpptMaxV }) => (mpptMinV ?? 0) < (mpptMaxV ?? Infinity))
  .map(({ vmpRatio, ...inputs }) => ({ ...inputs, vmpV: vmpRatio * inputs.vocV }));

describe('calculateStringVoltage over all valid inputs', () => {
  it('returns only finite, non-negative numbers', () => {
    const property = fc.property(validInputs, (inputs) => {
      const invalidValues = Object.values(calculateStringVoltage(inputs))
        .filter((value) => typeof value === 'number')
        .filter((value) => !Number.isFinite(value) || value < 0);

      expect(invalidValues).toEqual([]);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('fails if and only if coldVocV exceeds the inverter or module limit', () => {
    const property = fc.property(validInputs, (inputs) => {
      const { coldVocV, status } = calculateStringVoltage(inputs);
      const limitsV = [inputs.maxDcVoltageV, inputs.maxSystemVoltageV];
      const isOverLimit = limitsV.some((limitV) => limitV !== null && coldVocV > limitV + 1e-6);

      expect(status === 'fail').toBe(isOverLimit);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('passes if and only if moduleCount is in the reported range', () => {
    const property = fc.property(validInputs, (inputs) => {
      const { minModuleCount, maxModuleCount, status } = calculateStringVoltage(inputs);
      const isInRange =
        inputs.moduleCount >= (minModuleCount ?? 1) &&
        inputs.moduleCount <= (maxModuleCount ?? Infinity);

      expect(status === 'ok' || status === null).toBe(isInRange);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('never allows more modules at a lower minTempC', () => {
    const property = fc.property(validInputs, createRange(0, 30), (inputs, decreaseC) => {
      const result = calculateStringVoltage(inputs);
      const colderResult = calculateStringVoltage({
        ...inputs,
        minTempC: inputs.minTempC - decreaseC,
      });

      expect(colderResult.maxModuleCount ?? 0).toBeLessThanOrEqual(result.maxModuleCount ?? 0);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('resolves each finding with its fix, and never fails after a fix', () => {
    const property = fc.property(validInputs, (inputs) => {
      const fixableFindings = calculateStringVoltage(inputs).findings.filter(({ fix }) => fix);

      for (const { code, fix } of fixableFindings) {
        const fixedResult = calculateStringVoltage({ ...inputs, ...fix });

        expect(fixedResult.findings.map((finding) => finding.code)).not.toContain(code);
        expect(fixedResult.status).not.toBe('fail');
      }
    });

    expect.hasAssertions();
    fc.assert(property, RUN_OPTIONS);
  });
});
