import {
  convertFeetToMetres,
  getDeviationPercent,
  getWorkedExample,
} from '../../../test/publishedCases';
import { getNecArea } from './conductorSizes';
import { calculateVoltageDrop } from './voltageDrop';

const dcCable = {
  system: 'dc',
  voltageV: 400,
  currentA: 10,
  lengthM: 30,
  crossSectionMm2: 4,
  conductor: 'Cu',
  limitPercent: 1,
};

function calculateDrop(overrides) {
  return calculateVoltageDrop({ ...dcCable, ...overrides });
}

/** Returns the resistance in Ω of one conductor, which is half the DC drop at 1 A. */
function getResistance(overrides) {
  return calculateDrop({ currentA: 1, ...overrides }).dropV / 2;
}

describe('calculateVoltageDrop', () => {
  describe('formula', () => {
    it('gives 2.67 V, 0.67% and 26.7 W for 400 V, 10 A, 30 m and 4 mm² copper', () => {
      expect(calculateDrop()).toMatchObject({
        dropV: expect.closeTo(2.67),
        dropPercent: expect.closeTo(0.67),
        lossW: expect.closeTo(26.7),
        status: 'ok',
        findings: [],
      });
    });

    it('uses the resistivity of aluminium', () => {
      expect(calculateDrop({ conductor: 'Al' }).dropV).toBeCloseTo(4.305, 3);
    });

    it('ignores powerFactor for DC', () => {
      const cable = { crossSectionMm2: 95 };

      expect(calculateDrop({ ...cable, powerFactor: 0.5 })).toEqual(calculateDrop(cable));
    });

    it('does not reduce a single-phase drop by powerFactor', () => {
      expect(calculateDrop({ system: 'ac1', powerFactor: 0.8 }).dropV).toBeCloseTo(2.67);
    });

    it('uses √3 and powerFactor for a three-phase drop', () => {
      expect(calculateDrop({ system: 'ac3', powerFactor: 0.9 }).dropV).toBeCloseTo(2.081, 3);
    });

    it('counts three conductors in a three-phase loss', () => {
      expect(calculateDrop({ system: 'ac3' }).lossW).toBeCloseTo(40.05);
    });

    it('adds reactance above 16 mm²: 150 A, 100 m, 95 mm² and cos φ 0.8 give 5.14 V', () => {
      const result = calculateDrop({
        system: 'ac3',
        currentA: 150,
        lengthM: 100,
        crossSectionMm2: 95,
        powerFactor: 0.8,
      });

      expect(result.dropV).toBeCloseTo(5.14);
    });

    it('adds no reactance at 16 mm²', () => {
      const result = calculateDrop({ system: 'ac1', crossSectionMm2: 16, powerFactor: 0.8 });

      expect(result.dropV).toBeCloseTo(0.6675, 4);
    });

    it('returns the length at which the drop reaches the limit', () => {
      expect(calculateDrop().maxLengthM).toBeCloseTo(44.94);
    });
  });

  describe('conductor temperature', () => {
    it.each([
      ['iec', 20],
      ['nec', 75],
    ])('defaults under %s to %d °C', (standard, expectedC) => {
      expect(calculateDrop({ standard }).conductorTempC).toBe(expectedC);
    });

    it('also returns the drop at 70 °C for a cooler conductor', () => {
      expect(calculateDrop().hotDropV).toBeCloseTo(3.195, 3);
    });

    it('uses the temperature coefficient of aluminium', () => {
      expect(calculateDrop({ conductor: 'Al', conductorTempC: 70 }).dropV).toBeCloseTo(5.172, 3);
    });

    it('returns no second drop from 70 °C up', () => {
      expect(calculateDrop({ conductorTempC: 70 }).hotDropPercent).toBeNull();
    });

    it.each([
      ['Cu', '14', 3.14],
      ['Cu', '10', 1.24],
      ['Cu', '6', 0.491],
      ['Cu', '1/0', 0.122],
      ['Cu', '500', 0.0258],
      ['Al', '6', 0.808],
      ['Al', '4/0', 0.1],
    ])(
      'is within 2%% of NEC Chapter 9 Table 8 for %s size %s',
      (conductor, sizeName, ohmPerKft) => {
        const resistanceOhm = getResistance({
          standard: 'nec',
          conductor,
          crossSectionMm2: getNecArea(sizeName),
          lengthM: convertFeetToMetres(1000),
        });

        expect(getDeviationPercent(resistanceOhm, ohmPerKft)).toBeLessThan(2);
      },
    );
  });

  describe('limit', () => {
    it.each([
      [0.6675, 'ok'],
      [0.667, 'warning'],
      [0.55625, 'warning'],
      [0.556, 'fail'],
      [null, null],
    ])('rates a drop of 0.6675%% against limit %s as %s', (limitPercent, expectedStatus) => {
      expect(calculateDrop({ limitPercent }).status).toBe(expectedStatus);
    });

    it('offers the smallest size within the limit', () => {
      expect(calculateDrop({ crossSectionMm2: 1.5 }).findings).toMatchObject([
        { code: 'overLimit', severity: 'fail', fix: { crossSectionMm2: 4 } },
      ]);
    });

    it('offers no fix if the largest size is over the limit', () => {
      expect(calculateDrop({ voltageV: 12, lengthM: 500 }).findings).toMatchObject([
        { code: 'overLimit', fix: null },
      ]);
    });
  });

  describe('overload', () => {
    const shortCable = { voltageV: 48, lengthM: 1, crossSectionMm2: 2.5, limitPercent: 5 };

    it('fails 100 A on 2.5 mm² although the drop is within the limit', () => {
      expect(calculateDrop({ ...shortCable, currentA: 100 })).toMatchObject({
        limitStatus: 'ok',
        status: 'fail',
        findings: [{ code: 'overloaded', values: { ampacityA: 36 }, fix: { crossSectionMm2: 35 } }],
      });
    });

    it.each([
      [23, 'ok'],
      [23.1, 'warning'],
      [36, 'warning'],
      [36.1, 'fail'],
    ])('rates %d A on 2.5 mm² as %s', (currentA, expectedStatus) => {
      expect(calculateDrop({ ...shortCable, currentA }).status).toBe(expectedStatus);
    });

    it.each([
      [30, 'ok'],
      [31, 'warning'],
      [41, 'fail'],
    ])('rates %d A on 10 AWG as %s', (currentA, expectedStatus) => {
      const cable = { ...shortCable, standard: 'nec', crossSectionMm2: getNecArea('10') };

      expect(calculateDrop({ ...cable, currentA }).status).toBe(expectedStatus);
    });

    it('fails an overloaded cable that has no limit', () => {
      expect(calculateDrop({ ...shortCable, currentA: 100, limitPercent: null }).status).toBe(
        'fail',
      );
    });

    it('rates a size between two rows as the smaller one', () => {
      expect(
        calculateDrop({ ...shortCable, crossSectionMm2: 3.9, currentA: 25 }).findings,
      ).toMatchObject([{ code: 'aboveDefaultAmpacity', values: { ampacityA: 23 } }]);
    });

    it('recognizes a rounded AWG area', () => {
      const cable = { ...shortCable, standard: 'nec', crossSectionMm2: 2.08, currentA: 15 };

      expect(calculateDrop(cable).findings).toEqual([]);
    });

    it.each([
      [0.75, 5, 'ampacityNotTabulated'],
      [0.75, 30, 'overloaded'],
      [150, 250, 'ampacityNotTabulated'],
      [150, 600, 'overloaded'],
    ])(
      'reports %d mm², outside the table, at %d A as %s',
      (crossSectionMm2, currentA, expectedCode) => {
        expect(calculateDrop({ ...shortCable, crossSectionMm2, currentA }).findings[0].code).toBe(
          expectedCode,
        );
      },
    );

    it('passes a size above the table at a current that the last row carries', () => {
      expect(calculateDrop({ ...shortCable, crossSectionMm2: 150, currentA: 200 }).status).toBe(
        'ok',
      );
    });

    it('notes that aluminium starts at 16 mm²', () => {
      expect(calculateDrop({ conductor: 'Al', crossSectionMm2: 10 }).findings).toMatchObject([
        { code: 'belowMinimumSize', fix: { crossSectionMm2: 16 } },
      ]);
    });
  });

  describe('published examples', () => {
    const shower = getWorkedExample('drop-uk-shower');
    const threePhase = getWorkedExample('drop-uk-three-phase');
    const coldAwg = getWorkedExample('drop-us-12awg-cold');
    const smallAwg = getWorkedExample('drop-nec-16awg');
    const pvString = getWorkedExample('drop-easy-pv-dc');

    // The two UK sources use tabulated mV/A/m values, which are rounded up to two digits.
    it(`is within 5% of a single-phase drop at 70 °C (${shower.sourceUrl})`, () => {
      const { hotDropPercent } = calculateDrop({
        ...shower.inputs,
        system: 'ac1',
        crossSectionMm2: 4,
      });

      expect(getDeviationPercent(hotDropPercent, shower.publishedResult.dropPercent)).toBeLessThan(
        5,
      );
    });

    it(`is within 5% of a three-phase drop at 70 °C (${threePhase.sourceUrl})`, () => {
      const { hotDropV } = calculateDrop({
        ...threePhase.inputs,
        system: 'ac3',
        crossSectionMm2: 35,
      });

      expect(getDeviationPercent(hotDropV, threePhase.publishedResult.dropV)).toBeLessThan(5);
    });

    it(`is within 3% of 12 AWG at 20 °C (${coldAwg.sourceUrl})`, () => {
      const { dropV } = calculateDrop({
        ...coldAwg.inputs,
        standard: 'nec',
        system: 'ac1',
        crossSectionMm2: getNecArea('12'),
        conductorTempC: 20,
      });

      expect(getDeviationPercent(dropV, coldAwg.publishedResult.dropV)).toBeLessThan(3);
    });

    it(`is within 2% of 16 AWG entered as 1.31 mm² (${smallAwg.sourceUrl})`, () => {
      const { dropPercent } = calculateDrop({
        ...smallAwg.inputs,
        standard: 'nec',
        system: 'ac1',
        crossSectionMm2: 1.31,
        lengthM: convertFeetToMetres(smallAwg.inputs.lengthFt),
      });

      expect(getDeviationPercent(dropPercent, smallAwg.publishedResult.dropPercent)).toBeLessThan(
        2,
      );
    });

    it(`is within 4% of the IEC 60228 maximum resistance at 40 °C (${pvString.sourceUrl})`, () => {
      const { sizeMm2, conductorC } = pvString.inputs;

      const ohmPerKm = getResistance({
        crossSectionMm2: sizeMm2,
        conductorTempC: conductorC,
        lengthM: 1000,
      });

      expect(getDeviationPercent(ohmPerKm, pvString.publishedResult.ohmPerKm)).toBeLessThan(4);
    });

    it(`reaches the published loop resistance at maxLengthM (${pvString.sourceUrl})`, () => {
      const { maxLengthM } = calculateDrop(pvString.inputs);

      expect(2 * getResistance({ lengthM: maxLengthM })).toBeCloseTo(
        pvString.publishedResult.maximumOhm,
        4,
      );
    });
  });
});
