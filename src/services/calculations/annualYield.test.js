import { calculateAnnualYield } from './annualYield';

describe('calculateAnnualYield', () => {
  const inputs = { arrayKwp: 5.16, specificYieldKwhPerKwp: 900 };

  it('multiplies arrayKwp by specificYieldKwhPerKwp', () => {
    expect(calculateAnnualYield(inputs).annualKwh).toBeCloseTo(4644, 6);
  });

  it('deducts lossPercent', () => {
    expect(calculateAnnualYield({ ...inputs, lossPercent: 10 }).annualKwh).toBeCloseTo(4179.6, 6);
  });
});
