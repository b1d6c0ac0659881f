/** Returns the country of a settings object. Region US without a country counts as the US. */
export function getHomeCountryCode({ region, countryCode }) {
  return countryCode ?? (region === 'US' ? 'US' : null);
}
