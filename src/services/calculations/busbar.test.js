import { getPublicCase, getWorkedExample } from '../../../test/publishedCases';
import { checkBusbar } from './busbar';

const panel = { busbarA: 200, mainBreakerA: 200, inverterCurrentA: 32 };

function checkPanel(overrides) {
  return checkBusbar({ ...panel, ...overrides });
}

describe('checkBusbar', () => {
  it.each([
    [32, 'ok'],
    [32.1, 'fail'],
  ])('rates %d A on a 200 A busbar with a 200 A main as %s', (inverterCurrentA, expectedStatus) => {
    expect(checkPanel({ inverterCurrentA }).status).toBe(expectedStatus);
  });

  it('counts 125% of the inverter current, not the PV breaker rating', () => {
    expect(checkPanel({ inverterCurrentA: 21 })).toMatchObject({
      sourceSumA: 226.25,
      pvBreakerA: 30,
    });
  });

  it('offers the largest main breaker that fits', () => {
    expect(checkPanel({ inverterCurrentA: 48 }).findings).toMatchObject([
      { code: 'busbarExceeded', fix: { mainBreakerA: 175 } },
    ]);
  });

  it('offers a smaller inverter if the main breaker would fall below 100 A', () => {
    expect(checkPanel({ busbarA: 100, mainBreakerA: 100 })).toMatchObject({
      maxMainBreakerA: 80,
      findings: [{ code: 'busbarExceeded', fix: { inverterCurrentA: 16 } }],
    });
  });

  it('fails a main breaker above the busbar rating although the sum is within 120%', () => {
    expect(checkPanel({ mainBreakerA: 225, inverterCurrentA: 10 }).findings[0]).toMatchObject({
      code: 'mainExceedsBusbar',
      severity: 'fail',
      fix: { mainBreakerA: 200 },
    });
  });

  it.each([225, 400])('allows no inverter on a 200 A busbar with a %d A main', (mainBreakerA) => {
    expect(checkPanel({ mainBreakerA }).maxInverterCurrentA).toBe(0);
  });

  it('does not require the opposite end within 100% of the busbar rating', () => {
    expect(checkPanel({ mainBreakerA: 150 }).findings).toEqual([]);
  });

  it('converts the largest current to three-phase power', () => {
    expect(checkPanel({ system: 'ac3', voltageV: 208 }).maxInverterPowerW).toBeCloseTo(11528.5, 0);
  });

  describe('published examples', () => {
    const equalRatings = getWorkedExample('busbar-200-200');
    const largestPower = getWorkedExample('busbar-power');
    const largerBusbar = getWorkedExample('busbar-125-100');
    const breakerPosition = getPublicCase('nec-busbar-120-percent');

    it(`returns the largest inverter current (${equalRatings.sourceUrl})`, () => {
      const { allowanceA, maximumInverterA } = equalRatings.publishedResult;

      expect(checkPanel(equalRatings.inputs)).toMatchObject({
        allowanceA,
        maxInverterCurrentA: maximumInverterA,
      });
    });

    it(`returns the largest inverter power (${largestPower.sourceUrl})`, () => {
      expect(checkPanel(largestPower.inputs).maxInverterPowerW).toBe(
        largestPower.publishedResult.maximumInverterW,
      );
    });

    it(`bases the allowance on the busbar rating (${largerBusbar.sourceUrl})`, () => {
      expect(checkPanel(largerBusbar.inputs).allowanceA).toBe(
        largerBusbar.publishedResult.allowanceA,
      );
    });

    it(`passes on condition of the opposite end (${breakerPosition.url})`, () => {
      const { inputs, expectedResult } = breakerPosition;

      expect(checkPanel({ ...inputs, inverterCurrentA: inputs.inverterContinuousA })).toMatchObject(
        {
          sourceSumA: expectedResult.sourceSumA,
          limitA: expectedResult.limitA,
          maxInverterCurrentA: expectedResult.maximumInverterA,
          status: 'ok',
          findings: [{ code: 'oppositeEndRequired' }],
        },
      );
    });
  });
});
