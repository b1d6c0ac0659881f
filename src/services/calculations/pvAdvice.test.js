import fc from 'fast-check';
import { getWorkedExample } from '../../../test/publishedCases';
import { calculatePvAdvice } from './pvAdvice';

const BASE_INPUTS = {
  annualKwh: 4000,
  panelWp: 430,
  specificYieldKwhPerKwp: 900,
  hasBattery: true,
};

describe('calculatePvAdvice', () => {
  it('sizes the inverter and the yield from the installed power, which includes the reserve', () => {
    expect(calculatePvAdvice(BASE_INPUTS)).toMatchObject({
      requiredKwp: expect.closeTo(4.44, 2),
      panelCount: 12,
      installedKwp: 5.16,
      inverterKw: 4,
      batteryKwh: expect.closeTo(7.3, 1),
      annualYieldKwh: expect.closeTo(4644, 6),
      roofAreaM2: 24,
    });
  });

  it('advises 11 panels when reservePercent is 0', () => {
    expect(calculatePvAdvice({ ...BASE_INPUTS, reservePercent: 0 }).panelCount).toBe(11);
  });

  it('adds no panel when the panels cover the requirement exactly', () => {
    expect(calculatePvAdvice({ ...BASE_INPUTS, annualKwh: 2700, panelWp: 330 }).panelCount).toBe(
      10,
    );
  });

  it('returns batteryKwh null when hasBattery is false', () => {
    expect(calculatePvAdvice({ ...BASE_INPUTS, hasBattery: false }).batteryKwh).toBeNull();
  });

  it('matches the example of Consumentenbond when reservePercent is 0', () => {
    const { inputs, publishedResult } = getWorkedExample('panel-count-nl');

    const advice = calculatePvAdvice({
      ...inputs,
      specificYieldKwhPerKwp: 1000 / inputs.wpPerKwh,
      reservePercent: 0,
    });

    expect(advice.panelCount).toBe(publishedResult.panelCount);
  });

  it('advises the fewest panels that cover the consumption plus the reserve', () => {
    const inputsArbitrary = fc.record({
      annualKwh: fc.integer({ min: 60, max: 120000 }),
      panelWp: fc.integer({ min: 100, max: 1000 }),
      specificYieldKwhPerKwp: fc.integer({ min: 400, max: 2000 }),
      reservePercent: fc.integer({ min: 0, max: 100 }),
    });

    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { annualYieldKwh, panelCount } = calculatePvAdvice(inputs);
        const excessKwh = annualYieldKwh - inputs.annualKwh * (1 + inputs.reservePercent / 100);

        expect(excessKwh).toBeGreaterThan(-1e-6);
        expect(excessKwh).toBeLessThan(annualYieldKwh / panelCount);
      }),
      { seed: 1 },
    );
  });
});
