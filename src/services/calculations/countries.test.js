import { COUNTRY_CODES, getCountry, getRegionalDefaults } from './countries';
import { findSupply } from './supplies';

describe('getCountry', () => {
  it.each([null, undefined, 'FR', 'constructor'])('returns null for %s', (countryCode) => {
    expect(getCountry(countryCode)).toBeNull();
  });

  it.each(COUNTRY_CODES)('lists only voltages that have a supply preset for %s', (countryCode) => {
    const { singlePhaseV, threePhaseV } = getCountry(countryCode);

    const supplies = [
      ...singlePhaseV.map((voltageV) => findSupply({ system: 'ac1', voltageV })),
      ...threePhaseV.map((voltageV) => findSupply({ system: 'ac3', voltageV })),
    ];

    expect(supplies).not.toContain(null);
  });
});

describe('getRegionalDefaults', () => {
  it('returns IEC rules at 230/400 V for region EU', () => {
    expect(getRegionalDefaults({ region: 'EU' })).toMatchObject({
      standard: 'iec',
      breakerRule: 'eu80',
      singlePhaseV: 230,
      threePhaseV: 400,
      currencyCode: 'EUR',
    });
  });

  it('returns NEC rules at 240/208 V for region US', () => {
    expect(getRegionalDefaults({ region: 'US' })).toMatchObject({
      standard: 'nec',
      breakerRule: 'us125',
      singlePhaseV: 240,
      threePhaseV: 208,
      currencyCode: 'USD',
    });
  });

  it('takes voltages and currency from the country', () => {
    expect(getRegionalDefaults({ region: 'EU', countryCode: 'BR' })).toMatchObject({
      singlePhaseV: 220,
      threePhaseV: 380,
      currencyCode: 'BRL',
    });
  });

  it.each([
    ['EU', null, 1],
    ['US', null, 1],
    ['EU', 'BR', 1],
    ['EU', 'ES', 1.5],
    ['US', 'US', 2],
  ])(
    'limits the rise in region %s and country %s to %d percent',
    (region, countryCode, expected) => {
      expect(getRegionalDefaults({ region, countryCode }).limits.risePercent).toBe(expected);
    },
  );
});
