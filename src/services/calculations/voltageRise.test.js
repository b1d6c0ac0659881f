import {
  convertFeetToMetres,
  getDeviationPercent,
  getPublicCase,
  getWorkedExample,
} from '../../../test/publishedCases';
import { getNecArea } from './conductorSizes';
import { calculateVoltageRise } from './voltageRise';

// The rise is 5.70 V or 2.48%.
const inverterCable = {
  system: 'ac1',
  voltageV: 230,
  currentA: 16,
  lengthM: 25,
  crossSectionMm2: 2.5,
  conductor: 'Cu',
  limitPercent: 1,
};

function calculateRise(overrides) {
  return calculateVoltageRise({ ...inverterCable, ...overrides });
}

describe('calculateVoltageRise', () => {
  it('returns the highest grid voltage before the inverter trips', () => {
    expect(calculateRise().maxGridVoltageV).toBeCloseTo(247.3, 1);
  });

  it('checks the cable for overload', () => {
    expect(calculateRise({ currentA: 40, lengthM: 1 }).findings).toMatchObject([
      { code: 'overloaded' },
    ]);
  });

  it('has no trip voltage for DC', () => {
    expect(calculateRise({ system: 'dc', gridVoltageV: 260 })).toMatchObject({
      tripVoltageV: null,
      maxGridVoltageV: null,
      tripCause: null,
    });
  });

  describe('trip voltage', () => {
    it.each([
      [null, 'ac1', 230, 253],
      [null, 'ac1', 240, 264],
      [null, 'ac3', 400, 440],
      ['GB', 'ac1', 230, 262.2],
      ['AT', 'ac3', 400, 444],
      ['BR', 'ac1', 127, 139.7],
      ['US', 'ac3', 208, 228.8],
      ['US', 'ac3', 240, 264],
    ])('in country %s for %s at %d V is %d V', (countryCode, system, voltageV, expectedV) => {
      expect(calculateRise({ countryCode, system, voltageV }).tripVoltageV).toBeCloseTo(expectedV);
    });

    it.each([
      ['iec', null, 247, 253],
      ['iec', null, 228, 253],
      ['iec', 'NL', 220, 253],
      ['iec', 'GB', 240, 262.2],
      ['iec', 'BR', 228, 242],
      ['nec', 'US', 238, 264],
      ['nec', 'US', 212, 228.8],
      ['nec', 'US', 246, 264],
      ['nec', 'MX', 240, 264],
    ])(
      'under %s in country %s follows the nominal supply behind %d V',
      (standard, countryCode, voltageV, expectedV) => {
        expect(calculateRise({ standard, countryCode, voltageV }).tripVoltageV).toBeCloseTo(
          expectedV,
        );
      },
    );

    it('uses an entered value', () => {
      expect(calculateRise({ tripVoltageV: 258 }).tripVoltageV).toBe(258);
    });

    it('converts line-to-neutral entries of a three-phase supply', () => {
      const result = calculateRise({
        system: 'ac3',
        voltageV: 400,
        tripVoltageV: 253,
        gridVoltageV: 230,
      });

      expect(result).toMatchObject({ tripVoltageV: 440, gridVoltageV: 400 });
    });

    it('converts a reading on one leg of a split-phase supply', () => {
      expect(calculateRise({ voltageV: 240, gridVoltageV: 126 }).gridVoltageV).toBe(252);
    });

    it('notes a voltageV that is not a nominal voltage', () => {
      expect(calculateRise({ voltageV: 247, lengthM: 5 }).findings).toMatchObject([
        { code: 'voltageNotNominal', fix: { voltageV: 230 } },
      ]);
    });

    it('notes a nominal voltage of the other standard', () => {
      expect(calculateRise({ voltageV: 240, lengthM: 5 }).findings).toMatchObject([
        { code: 'voltageNotNominal', values: { tripVoltageV: 264 } },
      ]);
    });

    it('keeps 253 V line-to-neutral if a 400 V supply is entered as 380 V', () => {
      const cable = { countryCode: 'NL', system: 'ac3', voltageV: 380, gridVoltageV: 253 };

      const { gridVoltageV, tripVoltageV } = calculateRise(cable);

      expect(gridVoltageV).toBeCloseTo(tripVoltageV);
    });
  });

  describe('trip diagnosis', () => {
    it.each([
      [null, null],
      [245, null],
      [249, 'cable'],
      [252, 'both'],
      [253, 'grid'],
      [254, 'grid'],
    ])('attributes a grid voltage of %s V to %s', (gridVoltageV, expectedCause) => {
      expect(calculateRise({ gridVoltageV }).tripCause).toBe(expectedCause);
    });

    it('offers the smallest cable that is within the limit and does not trip', () => {
      expect(calculateRise({ gridVoltageV: 252 }).findings[0]).toMatchObject({
        code: 'inverterTrips',
        fix: { crossSectionMm2: 16 },
      });
    });

    it('offers no fix if the grid alone exceeds the trip voltage', () => {
      expect(calculateRise({ gridVoltageV: 254 }).findings[0]).toMatchObject({
        code: 'inverterTrips',
        fix: null,
      });
    });

    it('lists an overload before a trip', () => {
      expect(calculateRise({ currentA: 40, gridVoltageV: 249 }).findings[0].code).toBe(
        'overloaded',
      );
    });

    it('compares a larger cable', () => {
      expect(calculateRise({ gridVoltageV: 249 }).largerCable).toMatchObject({
        crossSectionMm2: 10,
        inverterVoltageV: expect.closeTo(250.42),
        isTripping: false,
      });
    });

    it('compares the same power on three phases, which has a sixth of the rise', () => {
      const { risePercent, threePhase } = calculateRise({ gridVoltageV: 249 });

      expect(threePhase).toMatchObject({
        voltageV: 400,
        risePercent: expect.closeTo(risePercent / 6),
        isTripping: false,
      });
    });

    it('compares 220 V with three phases of 127/220 V', () => {
      const { threePhase } = calculateRise({ countryCode: 'BR', voltageV: 220, gridVoltageV: 139 });

      expect(threePhase).toMatchObject({ voltageV: 220, isTripping: true });
    });

    it('keeps the line-to-line voltage of a North American two-pole circuit on three phases', () => {
      const { risePercent, threePhase } = calculateRise({
        standard: 'nec',
        voltageV: 208,
        gridVoltageV: 225,
      });

      expect(threePhase).toMatchObject({
        voltageV: 208,
        risePercent: expect.closeTo(risePercent / 2),
      });
    });
  });

  describe('published examples', () => {
    const autarco = getWorkedExample('rise-autarco');
    const enphase = getWorkedExample('rise-enphase-s280');
    const maximumLength = getPublicCase('dutch-worked-example');
    const overvoltage = getPublicCase('overvoltage-253');

    it(`is within 3% of a rise computed with ρ = 0.0175 (${autarco.sourceUrl})`, () => {
      const { powerW, voltageV, sizeMm2, lengthM } = autarco.inputs;

      const { riseV } = calculateRise({
        currentA: powerW / voltageV,
        crossSectionMm2: sizeMm2,
        lengthM,
      });

      expect(getDeviationPercent(riseV, autarco.publishedResult.dropV)).toBeLessThan(3);
    });

    it(`is within 1% of a microinverter branch's maximum length (${enphase.sourceUrl})`, () => {
      const { inputs, publishedResult } = enphase;

      const { maxLengthM } = calculateRise({
        ...inputs,
        standard: 'nec',
        crossSectionMm2: getNecArea(inputs.awg),
      });

      expect(
        getDeviationPercent(maxLengthM, convertFeetToMetres(publishedResult.maximumLengthFt)),
      ).toBeLessThan(1);
    });

    it(`warns about a length that a vendor lists as the maximum (${maximumLength.url})`, () => {
      const { inverterW, voltageV, areaMm2, lengthM } = maximumLength.inputs;
      const { rise, status, maximumLengthM } = maximumLength.expectedResult;

      const result = calculateRise({
        currentA: inverterW / voltageV,
        crossSectionMm2: areaMm2,
        lengthM,
      });

      expect(result).toMatchObject({
        riseV: expect.closeTo(rise.volts),
        risePercent: expect.closeTo(rise.percent),
        maxLengthM: expect.closeTo(maximumLengthM, 1),
        status,
      });
    });

    it(`attributes a trip to the grid if the cable is within its limit (${overvoltage.url})`, () => {
      const { inverterW, nominalV, areaMm2, lengthM, meterVoltageV } = overvoltage.inputs;
      const { rise, inverterTerminalV } = overvoltage.expectedResult;

      const result = calculateRise({
        currentA: inverterW / nominalV,
        crossSectionMm2: areaMm2,
        lengthM,
        gridVoltageV: meterVoltageV,
      });

      expect(result).toMatchObject({
        riseV: expect.closeTo(rise.volts),
        inverterVoltageV: expect.closeTo(inverterTerminalV, 1),
        limitStatus: 'ok',
        status: 'fail',
        tripCause: 'grid',
        findings: [{ code: 'inverterTrips', fix: null }],
      });
    });
  });
});
