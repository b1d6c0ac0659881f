import { buildSystem } from '../../../dev/sampleData/systemBuilders';
import { findSiteMinTempC } from '../calculators/strings/temperatureFields';
import { changeLocation, changeRules } from './siteRules';

const ANTWERP = { countryCode: 'BE', latitude: 51.22, longitude: 4.4 };
const LISBON = { countryCode: 'PT', latitude: 38.72, longitude: -9.13 };
const MINNEAPOLIS = { countryCode: 'US', latitude: 44.98, longitude: -93.26 };
const PARIS = { countryCode: 'FR', latitude: 48.85, longitude: 2.35 };

describe('changeRules', () => {
  it('replaces default values with those of the new country', () => {
    expect(changeRules(buildSystem(), { countryCode: 'BR' }, null)).toMatchObject({
      dcDropLimitPercent: 3,
      supply: { voltageV: 220 },
    });
  });

  it('replaces default values with those of the new standard', () => {
    expect(changeRules(buildSystem(), { standard: 'nec' }, null)).toMatchObject({
      breakerRule: 'us125',
      minTempC: -30,
      supply: { voltageV: 240 },
    });
  });

  it('keeps the values that the user has set', () => {
    const userValues = { breakerRule: 'none', acRiseLimitPercent: 0.5 };

    expect(changeRules(buildSystem(userValues), { countryCode: 'ES' }, null)).toMatchObject(
      userValues,
    );
  });

  it("replaces breakerRule 'none' under the NEC", () => {
    const system = buildSystem({ breakerRule: 'none' });

    expect(changeRules(system, { standard: 'nec' }, null).breakerRule).toBe('us125');
  });

  it('does not raise minTempC above the design minimum of the site', () => {
    const system = changeLocation(buildSystem({ region: 'US' }), null, MINNEAPOLIS);

    expect(changeRules(system, { standard: 'iec' }, MINNEAPOLIS).minTempC).toBe(
      findSiteMinTempC(MINNEAPOLIS),
    );
  });
});

describe('changeLocation', () => {
  it('applies the country of the town', () => {
    expect(changeLocation(buildSystem({ countryCode: 'NL' }), null, ANTWERP).countryCode).toBe(
      'BE',
    );
  });

  it('keeps countryCode for a country without a table', () => {
    expect(changeLocation(buildSystem({ countryCode: 'NL' }), null, PARIS).countryCode).toBe('NL');
  });

  it("applies the country's standard to a system without inverters", () => {
    expect(changeLocation(buildSystem({ inverters: [] }), null, MINNEAPOLIS).standard).toBe('nec');
  });

  it('keeps the standard of a system with inverters', () => {
    expect(changeLocation(buildSystem(), null, MINNEAPOLIS).standard).toBe('iec');
  });

  it('resets a minTempC that came from the previous town', () => {
    const system = buildSystem({ minTempC: findSiteMinTempC(LISBON) });

    expect(changeLocation(system, LISBON, null).minTempC).toBe(-20);
  });
});
