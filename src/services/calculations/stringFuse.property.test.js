import fc from 'fast-check';
import { sizeStringFuse } from './stringFuse';
import { TOLERANCE } from './tolerance';

const RUN_OPTIONS = { seed: 6909, numRuns: 2000 };

const createCurrent = (maxA) =>
  fc.integer({ min: 10, max: maxA * 100 }).map((hundredths) => hundredths / 100);

const validInputs = fc
  .record({
    standard: fc.constantFrom('iec', 'nec'),
    iscA: createCurrent(25),
    stringCount: fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 100 })),
    maxSeriesFuseA: createCurrent(60),
    maxInverterIscA: fc.option(createCurrent(1000)),
  })
  .filter(({ iscA, maxSeriesFuseA }) => iscA < maxSeriesFuseA);

describe('sizeStringFuse over all valid inputs', () => {
  it('returns only finite numbers', () => {
    const property = fc.property(validInputs, (inputs) => {
      const numbers = Object.values(sizeStringFuse(inputs)).filter(
        (value) => typeof value === 'number',
      );

      expect(numbers.every(Number.isFinite)).toBe(true);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('limits the fault current of a passing string to the module and cable ratings', () => {
    const property = fc.property(validInputs, (inputs) => {
      const { status, fuseA, reverseCurrentA, minCableAmpacityA } = sizeStringFuse(inputs);
      fc.pre(status !== 'fail');
      const lowestRatingA = Math.min(inputs.maxSeriesFuseA, minCableAmpacityA);

      expect(fuseA ?? reverseCurrentA).toBeLessThanOrEqual(lowestRatingA + TOLERANCE);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('never selects a fuse of 1.5 × Isc or less', () => {
    const property = fc.property(validInputs, (inputs) => {
      const { fuseA } = sizeStringFuse(inputs);
      fc.pre(fuseA !== null);

      expect(fuseA).toBeGreaterThan(1.5 * inputs.iscA);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('still requires fuses after a string is added', () => {
    const property = fc.property(validInputs, (inputs) => {
      fc.pre(sizeStringFuse(inputs).isFuseRequired);

      const result = sizeStringFuse({ ...inputs, stringCount: inputs.stringCount + 1 });

      expect(result.isFuseRequired).toBe(true);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('resolves each finding with its fix', () => {
    const property = fc.property(validInputs, (inputs) => {
      const fixableFindings = sizeStringFuse(inputs).findings.filter(({ fix }) => fix);

      for (const { code, fix } of fixableFindings) {
        const { findings } = sizeStringFuse({ ...inputs, ...fix });

        expect(findings.map((finding) => finding.code)).not.toContain(code);
      }
    });

    expect.hasAssertions();
    fc.assert(property, RUN_OPTIONS);
  });
});
