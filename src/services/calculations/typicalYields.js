import { getHomeCountryCode } from './getHomeCountryCode';

/** About 90% of the climate model's yield, in kWh/kWp, for a 35° roof that faces the equator. */
export const TYPICAL_YIELDS = {
  northWestEurope: 900,
  alps: 1100,
  usAndBrazil: 1250,
  iberia: 1400,
  mexico: 1550,
};

const TYPICAL_YIELDS_BY_COUNTRY_CODE = {
  AT: TYPICAL_YIELDS.alps,
  BR: TYPICAL_YIELDS.usAndBrazil,
  ES: TYPICAL_YIELDS.iberia,
  MX: TYPICAL_YIELDS.mexico,
  PT: TYPICAL_YIELDS.iberia,
  US: TYPICAL_YIELDS.usAndBrazil,
};

export function getTypicalSpecificYield(settings) {
  return (
    TYPICAL_YIELDS_BY_COUNTRY_CODE[getHomeCountryCode(settings)] ?? TYPICAL_YIELDS.northWestEurope
  );
}
