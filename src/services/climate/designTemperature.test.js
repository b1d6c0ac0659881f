import { getDesignMinTempC } from './designTemperature';

describe('getDesignMinTempC', () => {
  it('subtracts designMinMarginK', () => {
    expect(getDesignMinTempC({ designMinTempC: -12, designMinMarginK: 6 })).toBe(-18);
  });

  it('rounds toward the colder degree', () => {
    expect(getDesignMinTempC({ designMinTempC: -12.1, designMinMarginK: 0 })).toBe(-13);
  });
});
