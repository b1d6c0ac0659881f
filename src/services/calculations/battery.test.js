import fc from 'fast-check';
import { DEFAULT_BATTERY_ASSUMPTIONS, sizeBattery } from './battery';

describe('sizeBattery', () => {
  const twoDays = { ...DEFAULT_BATTERY_ASSUMPTIONS, dailyKwh: 10, autonomyDays: 2 };

  it('covers the night share of each day of autonomy', () => {
    expect(sizeBattery(twoDays)).toMatchObject({
      usableKwh: 12,
      nominalKwh: expect.closeTo(13.3, 1),
    });
  });

  it('also returns the size for whole days without sun', () => {
    expect(sizeBattery(twoDays).wholeDayNominalKwh).toBeCloseTo(22.2, 1);
  });

  // The published nominal sizes add an efficiency or temperature factor, which is not an input.
  it.each([
    ['https://calculatorlib.com/solar-battery-size-calculator', 10, 2, 20],
    ['https://batteries-solar.blogspot.com', 1, 2.5, 2.5],
  ])(
    'returns the usable capacity published at %s',
    (_source, dailyKwh, autonomyDays, expectedKwh) => {
      expect(
        sizeBattery({ ...twoDays, dailyKwh, autonomyDays, nightSharePercent: 100 }).usableKwh,
      ).toBe(expectedKwh);
    },
  );

  it('orders usable, nominal and whole-day capacity for all valid inputs', () => {
    const inputsArbitrary = fc.record({
      dailyKwh: fc.double({ min: 0.001, max: 3000, noNaN: true }),
      nightSharePercent: fc.integer({ min: 1, max: 99 }),
      autonomyDays: fc.double({ min: 0.1, max: 30, noNaN: true }),
      depthOfDischargePercent: fc.integer({ min: 1, max: 99 }),
    });

    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { usableKwh, nominalKwh, wholeDayNominalKwh } = sizeBattery(inputs);

        expect(nominalKwh).toBeGreaterThan(usableKwh);
        expect(wholeDayNominalKwh).toBeGreaterThan(nominalKwh);
      }),
      { seed: 1 },
    );
  });
});
