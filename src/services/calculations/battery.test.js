import fc from 'fast-check';
import { getWorkedExample } from '../../../test/publishedCases';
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
  it.each(['battery-two-days', 'battery-lead-acid'])('returns the usable capacity of %s', (id) => {
    const { inputs, publishedResult } = getWorkedExample(id);

    expect(sizeBattery({ ...twoDays, ...inputs, nightSharePercent: 100 }).usableKwh).toBe(
      publishedResult.usableKwh,
    );
  });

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
