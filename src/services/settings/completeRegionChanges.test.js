import { completeRegionChanges } from './completeRegionChanges';
import { getDefaultSettings } from './settingsSchema';

describe('completeRegionChanges', () => {
  it.each([
    [{ countryCode: 'ES' }, 1400],
    [{ countryCode: 'NL' }, 900],
    [{ region: 'US' }, 1250],
  ])('completes %j with specificYieldDefault %d', (changes, specificYieldDefault) => {
    expect(completeRegionChanges(getDefaultSettings(), changes)).toEqual({
      ...changes,
      specificYieldDefault,
    });
  });

  it('keeps an edited specificYieldDefault', () => {
    const settings = { ...getDefaultSettings(), specificYieldDefault: 1520 };

    expect(completeRegionChanges(settings, { countryCode: 'ES' })).toEqual({ countryCode: 'ES' });
  });
});
