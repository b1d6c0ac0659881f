import { getDeviationPercent, getWorkedExample } from '../../../test/publishedCases';
import { checkCircuit } from './circuitCheck';
import { sizeCircuit } from './circuitSizing';
import { getNecArea } from './conductorSizes';

const circuit = {
  standard: 'iec',
  breakerRule: 'eu80',
  system: 'ac1',
  voltageV: 230,
  currentA: 20,
  lengthM: 5,
  conductor: 'Cu',
  limitPercent: 3,
};

function sizeIecCircuit(overrides) {
  return sizeCircuit({ ...circuit, ...overrides });
}

describe('sizeCircuit under IEC rules', () => {
  describe('breaker', () => {
    it.each([
      ['eu80', 20, 25, 25],
      ['us125', 20, 25, 25],
      ['us125', 21, 26.25, 32],
      ['eu80', 12.8, 16, 16],
      ['none', 16, 16, 16],
    ])(
      'under %s at %d A is at least %d A and rated %d A',
      (breakerRule, currentA, minBreakerA, breakerA) => {
        expect(sizeIecCircuit({ breakerRule, currentA })).toMatchObject({ minBreakerA, breakerA });
      },
    );

    it('gives the NEC rating and its conductor under us125 if the rating differs', () => {
      expect(sizeIecCircuit({ breakerRule: 'us125', currentA: 21 }).otherSeries).toEqual({
        standard: 'nec',
        breakerA: 30,
        crossSectionMm2: getNecArea('10'),
      });
    });

    it.each([
      ['us125', 20],
      ['eu80', 21],
    ])('gives no other series under %s at %d A', (breakerRule, currentA) => {
      expect(sizeIecCircuit({ breakerRule, currentA }).otherSeries).toBeNull();
    });

    it('requires a DC-rated device for DC', () => {
      expect(sizeIecCircuit({ system: 'dc' }).findings).toMatchObject([{ code: 'dcRatedDevice' }]);
    });
  });

  describe('cable', () => {
    it.each([
      [32, 10, 40],
      [21, 6, 32],
    ])('for %d A over 5 m is %d mm² on %d A', (currentA, crossSectionMm2, breakerA) => {
      expect(sizeIecCircuit({ currentA })).toMatchObject({
        crossSectionMm2,
        breakerA,
        status: 'ok',
      });
    });

    it('returns the drop-only minimum and the drop of the chosen size', () => {
      expect(sizeIecCircuit({ currentA: 32 })).toMatchObject({
        minCrossSectionMm2: expect.closeTo(0.826, 3),
        dropPercent: expect.closeTo(0.248, 3),
      });
    });

    it('includes reactance in a drop-only minimum above 16 mm²', () => {
      const result = sizeIecCircuit({
        system: 'ac3',
        voltageV: 400,
        currentA: 100,
        lengthM: 150,
        powerFactor: 0.8,
        limitPercent: (5.1415 / 400) * 100,
      });

      expect(result.minCrossSectionMm2).toBeCloseTo(95, 1);
    });

    it('has no drop-only minimum if reactance alone exceeds the limit', () => {
      const result = sizeIecCircuit({ currentA: 100, lengthM: 1000, powerFactor: 0.5 });

      expect(result.minCrossSectionMm2).toBeNull();
    });

    it.each([
      ['minimumSize', { currentA: 5 }],
      ['ampacity', { currentA: 24, breakerRule: 'none' }],
      ['protection', { currentA: 32 }],
      ['voltageDrop', { lengthM: 60 }],
    ])('names %s as the governing check', (expectedCheck, overrides) => {
      expect(sizeIecCircuit(overrides).governingCheck).toBe(expectedCheck);
    });

    it('does not accept a drop in the warning band', () => {
      // 4 mm² would drop 3.1%.
      expect(sizeIecCircuit({ lengthM: 40 }).crossSectionMm2).toBe(6);
    });

    it('starts aluminium at 16 mm²', () => {
      expect(sizeIecCircuit({ conductor: 'Al', currentA: 5 }).crossSectionMm2).toBe(16);
    });

    it('uses the column for three loaded conductors for three phases', () => {
      expect(sizeIecCircuit({ system: 'ac3', voltageV: 400 }).ampacityA).toBe(27);
    });
  });

  describe('country rules', () => {
    it('starts at 2.5 mm² in Brazil', () => {
      expect(sizeIecCircuit({ currentA: 5, countryCode: 'BR' }).crossSectionMm2).toBe(2.5);
    });

    it.each([
      [null, 2.5],
      ['BE', 4],
    ])(
      'puts a 25 A breaker in country %s on %d mm² clipped to a wall',
      (countryCode, expectedMm2) => {
        expect(sizeIecCircuit({ installationMethod: 'C', countryCode }).crossSectionMm2).toBe(
          expectedMm2,
        );
      },
    );

    it("notes that Belgium's breaker caps are unconfirmed", () => {
      expect(sizeIecCircuit({ countryCode: 'BE' }).findings).toMatchObject([
        { code: 'countryCapsUnconfirmed', severity: 'info' },
      ]);
    });

    it.each([
      ['NL', 1.5],
      ['ES', 2.5],
    ])('carries 16 A without a breaker margin in %s on %d mm²', (countryCode, expectedMm2) => {
      expect(
        sizeIecCircuit({ currentA: 16, breakerRule: 'none', countryCode }).crossSectionMm2,
      ).toBe(expectedMm2);
    });
  });

  describe('installation conditions', () => {
    it.each([
      [{ ambientTempC: 41 }, 0.79],
      [{ ambientTempC: -20 }, 1.22],
      [{ ambientTempC: 40, insulation: 'XLPE' }, 0.91],
      [{ ambientTempC: 50, installationMethod: 'D1' }, 1],
      [{ groundTempC: 30, installationMethod: 'D1' }, 0.89],
      [{ ambientTempC: 20, insulation: 'H1Z2Z2-K' }, 1],
      [{ ambientTempC: 70, insulation: 'H1Z2Z2-K' }, 0.92],
    ])('for %j has temperature factor %d', (conditions, expectedFactor) => {
      expect(sizeIecCircuit(conditions).rating.temperatureFactor).toBe(expectedFactor);
    });

    it.each([
      [3, 'bunched', 'C', 0.7],
      [10, 'bunched', 'B2', 0.45],
      [3, 'sideBySide', 'B2', 0.7],
      [3, 'sideBySide', 'C', 0.79],
      [3, 'sideBySide', 'E', 0.82],
      [3, 'sideBySide', 'D1', 0.75],
      [7, 'sideBySide', 'D1', 0.54],
    ])(
      'for %d %s circuits by method %s has grouping factor %d',
      (circuitCount, grouping, installationMethod, expectedFactor) => {
        const { rating } = sizeIecCircuit({ circuitCount, grouping, installationMethod });

        expect(rating.groupingFactor).toBe(expectedFactor);
      },
    );

    it('starts solar cable at 4 mm²', () => {
      expect(sizeIecCircuit({ currentA: 5, insulation: 'H1Z2Z2-K' })).toMatchObject({
        crossSectionMm2: 4,
        ampacityA: 44,
      });
    });

    it.each([{ conductor: 'Al' }, { system: 'ac3' }])(
      'does not size solar cable for %j',
      (overrides) => {
        expect(sizeIecCircuit({ ...overrides, insulation: 'H1Z2Z2-K' })).toMatchObject({
          crossSectionMm2: null,
          findings: [{ code: 'solarCableNotTabulated', fix: { insulation: 'XLPE' } }],
        });
      },
    );

    it('does not size PVC above 60 °C', () => {
      expect(sizeIecCircuit({ ambientTempC: 65 })).toMatchObject({
        crossSectionMm2: null,
        findings: [{ code: 'temperatureTooHigh', fix: { insulation: 'XLPE' } }],
      });
    });

    it('notes the terminal temperature of an XLPE cable', () => {
      expect(sizeIecCircuit({ insulation: 'XLPE' }).findings).toMatchObject([
        { code: 'terminalsMayOverheat' },
      ]);
    });
  });

  describe('split circuit', () => {
    it('is not needed at 100 A on 125 A', () => {
      expect(sizeIecCircuit({ currentA: 100 })).toMatchObject({
        crossSectionMm2: 50,
        breakerA: 125,
      });
    });

    it.each([
      ['breaker', { currentA: 101 }],
      ['cable', { currentA: 50, lengthM: 400 }],
    ])('is the result beyond the largest %s', (_limit, overrides) => {
      expect(sizeIecCircuit(overrides)).toMatchObject({
        crossSectionMm2: null,
        status: 'fail',
        findings: [{ code: 'splitCircuit' }],
      });
    });

    it('requires DC-rated devices for DC', () => {
      expect(sizeIecCircuit({ system: 'dc', voltageV: 48, currentA: 104 }).findings).toMatchObject([
        { code: 'splitCircuit' },
        { code: 'dcRatedDevice' },
      ]);
    });

    it('offers equal circuits that are derated as a group', () => {
      expect(sizeIecCircuit({ currentA: 150 }).findings[0].fix).toEqual({
        currentA: 75,
        circuitCount: 2,
      });
    });
  });

  describe('published examples', () => {
    const derating = getWorkedExample('iec-b2-derating');
    const parallel = getWorkedExample('iec-parallel-derating');
    const dutchBreaker = getWorkedExample('iec-nl-inverter-breaker');

    it(`derates 10 mm² at 40 °C (${derating.sourceUrl})`, () => {
      const { sizeMm2, ambientC } = derating.inputs;

      const result = checkCircuit({
        ...circuit,
        system: 'ac3',
        crossSectionMm2: sizeMm2,
        ambientTempC: ambientC,
      });

      expect(result.ampacityA).toBeCloseTo(derating.publishedResult.ampacityA, 1);
    });

    it(`multiplies the temperature and grouping factors (${parallel.sourceUrl})`, () => {
      const { baseAmpacityA, ambientC, circuitCount } = parallel.inputs;

      const { ampacityA, rating } = sizeIecCircuit({ ambientTempC: ambientC, circuitCount });

      const expectedFactor = parallel.publishedResult.ampacityA / baseAmpacityA;
      expect(getDeviationPercent(ampacityA / rating.baseAmpacityA, expectedFactor)).toBeLessThan(
        0.5,
      );
    });

    it(`puts 3 kW on 16 A without a margin (${dutchBreaker.sourceUrl})`, () => {
      const { powerW, voltageV } = dutchBreaker.inputs;

      const result = sizeIecCircuit({ breakerRule: 'none', currentA: powerW / voltageV });

      expect(result.breakerA).toBe(dutchBreaker.publishedResult.breakerA);
    });
  });
});
