import fc from 'fast-check';
import { calculateArrayKwp, MAX_DC_AC_RATIO, recommendInverter } from './inverter';
import { TOLERANCE } from './tolerance';

const inputsArbitrary = fc.record({
  arrayKwp: fc
    .oneof(fc.integer({ min: 10, max: 4000 }), fc.integer({ min: 10, max: 100000 }))
    .map((value) => value / 100),
  dcAcRatio: fc.integer({ min: 100, max: 150 }).map((value) => value / 100),
});
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

describe('recommendInverter', () => {
  it('returns the nearest standard size', () => {
    expect(recommendInverter({ arrayKwp: 5.16, dcAcRatio: 1.2 })).toMatchObject({
      inverterKw: 4,
      actualDcAcRatio: 1.29,
    });
  });

  it('rounds a tie up', () => {
    expect(
      recommendInverter({ arrayKwp: calculateArrayKwp(12, 380), dcAcRatio: 1.2 }).inverterKw,
    ).toBe(4);
  });

  it('takes the next size when the nearest exceeds MAX_DC_AC_RATIO', () => {
    expect(recommendInverter({ arrayKwp: 10.32, dcAcRatio: 1.5 }).inverterKw).toBe(8);
  });

  it('suggests several units above the list', () => {
    expect(recommendInverter({ arrayKwp: 50 })).toMatchObject({
      inverterKw: null,
      findings: [{ code: 'aboveLargestInverter', values: { unitCount: 3, unitKw: 15 } }],
    });
  });

  it('suggests microinverters below the list', () => {
    expect(recommendInverter({ arrayKwp: 0.86 })).toMatchObject({
      inverterKw: null,
      findings: [{ code: 'belowSmallestInverter' }],
    });
  });

  it('notes a size above singlePhaseLimitKva', () => {
    const { findings } = recommendInverter({ arrayKwp: 5.16, singlePhaseLimitKva: 3.68 });

    expect(findings).toMatchObject([{ code: 'aboveSinglePhaseLimit', severity: 'info' }]);
  });

  it('never exceeds MAX_DC_AC_RATIO', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        expect(recommendInverter(inputs).actualDcAcRatio ?? 0).toBeLessThanOrEqual(
          MAX_DC_AC_RATIO + TOLERANCE,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a standard size after its fix is applied', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const fix = recommendInverter(inputs).findings[0]?.fix;
        fc.pre(Boolean(fix));

        expect(recommendInverter({ ...inputs, ...fix }).status).toBe('ok');
      }),
      PROPERTY_OPTIONS,
    );
  });
});
