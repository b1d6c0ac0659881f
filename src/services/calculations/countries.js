/**
 * Default values per country. They are editable defaults, not quotations of legal limits;
 * docs/calculations.md lists their sources.
 */

/** Values without a country in region EU. Each country lists only what differs. */
const IEC_DEFAULTS = {
  wiringRules: 'iec',
  singlePhaseV: [230],
  threePhaseV: [400],
  currencyCode: 'EUR',
  limits: { risePercent: 1, acDropPercent: 3, dcDropPercent: 1 },
  // First overvoltage stage at singlePhaseV[0].
  tripVoltageV: 253,
  singlePhaseLimitKva: null,
  householdKwhPerYear: null,
  minCopperMm2: null,
  maxBreakerAByMm2: null,
  acAmpacityFactor: 1,
};

/** Values without a country in region US. */
const NEC_DEFAULTS = {
  ...IEC_DEFAULTS,
  wiringRules: 'nec',
  singlePhaseV: [240, 120, 208],
  threePhaseV: [208, 480],
  currencyCode: 'USD',
  tripVoltageV: 264,
};

const COUNTRIES = {
  NL: {
    ...IEC_DEFAULTS,
    limits: { risePercent: 1, acDropPercent: 5, dcDropPercent: 1 },
    singlePhaseLimitKva: 3.68,
    householdKwhPerYear: 3000,
  },
  BE: {
    ...IEC_DEFAULTS,
    threePhaseV: [400, 230],
    singlePhaseLimitKva: 5,
    householdKwhPerYear: 3500,
    maxBreakerAByMm2: { 1.5: 16, 2.5: 20, 4: 25, 6: 40, 10: 63, 16: 80, 25: 100, 35: 125 },
  },
  DE: { ...IEC_DEFAULTS, singlePhaseLimitKva: 4.6, householdKwhPerYear: 3200 },
  AT: {
    ...IEC_DEFAULTS,
    limits: { risePercent: 1, acDropPercent: 4, dcDropPercent: 1 },
    tripVoltageV: 255.3,
    singlePhaseLimitKva: 3.68,
    householdKwhPerYear: 3500,
  },
  ES: {
    ...IEC_DEFAULTS,
    limits: { risePercent: 1.5, acDropPercent: 3, dcDropPercent: 1.5 },
    singlePhaseLimitKva: 15,
    householdKwhPerYear: 3500,
    // REBT ITC-BT-40: the cable carries 125% of the generator's maximum current.
    acAmpacityFactor: 1.25,
  },
  PT: {
    ...IEC_DEFAULTS,
    limits: { risePercent: 1, acDropPercent: 5, dcDropPercent: 1 },
    householdKwhPerYear: 3300,
  },
  GB: {
    ...IEC_DEFAULTS,
    currencyCode: 'GBP',
    limits: { risePercent: 1, acDropPercent: 5, dcDropPercent: 1 },
    tripVoltageV: 262.2,
    singlePhaseLimitKva: 3.68,
    householdKwhPerYear: 2500,
  },
  BR: {
    ...IEC_DEFAULTS,
    singlePhaseV: [220, 127],
    threePhaseV: [380, 220],
    currencyCode: 'BRL',
    // NBR 5410 allows 5% for the installation but 4% for one final circuit.
    limits: { risePercent: 1, acDropPercent: 4, dcDropPercent: 3 },
    tripVoltageV: 242,
    householdKwhPerYear: 1800,
    minCopperMm2: 2.5,
  },
  US: {
    ...NEC_DEFAULTS,
    limits: { risePercent: 2, acDropPercent: 3, dcDropPercent: 2 },
    householdKwhPerYear: 10600,
  },
  MX: {
    ...NEC_DEFAULTS,
    singlePhaseV: [220, 127, 240],
    threePhaseV: [220, 480],
    currencyCode: 'MXN',
    limits: { risePercent: 2, acDropPercent: 3, dcDropPercent: 2 },
    tripVoltageV: 242,
    householdKwhPerYear: 1800,
  },
};

export const COUNTRY_CODES = Object.keys(COUNTRIES);

/** Returns the values for an ISO 3166-1 alpha-2 code, or null if the table lacks it. */
export function getCountry(countryCode) {
  return COUNTRY_CODES.includes(countryCode) ? COUNTRIES[countryCode] : null;
}

/** Returns the values that apply under a standard while no country is set. */
export function getDefaultCountry(standard) {
  return standard === 'nec' ? NEC_DEFAULTS : IEC_DEFAULTS;
}

/**
 * Returns the calculator defaults for a settings object. The region selects standard and
 * breakerRule; the country, if one is set, selects voltages, limits and currency.
 */
export function getRegionalDefaults({ region, countryCode = null, defaultConductor = 'Cu' }) {
  const isUsRegion = region === 'US';
  const standard = isUsRegion ? 'nec' : 'iec';
  const country = getCountry(countryCode) ?? getDefaultCountry(standard);
  return {
    standard,
    breakerRule: isUsRegion ? 'us125' : 'eu80',
    countryCode,
    conductor: defaultConductor,
    singlePhaseV: country.singlePhaseV[0],
    threePhaseV: country.threePhaseV[0],
    limits: country.limits,
    currencyCode: country.currencyCode,
    singlePhaseLimitKva: country.singlePhaseLimitKva,
    householdKwhPerYear: country.householdKwhPerYear,
  };
}
