/** Returns, for example, 'München, Bayern, DE'. Omits a region that repeats the name. */
export function formatLocationName({ name, region, countryCode }) {
  return [...new Set([name, region ?? name, countryCode])].join(', ');
}

/** Returns the region and the country's name in language, for example 'Bayern, Germany'. */
export function formatLocationArea({ region, countryCode }, language) {
  const countryName =
    require('./generated/countryNames.json')[language][countryCode] ?? countryCode;
  return region === null ? countryName : `${region}, ${countryName}`;
}
