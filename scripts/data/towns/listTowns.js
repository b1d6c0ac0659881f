/** Countries with a dense network of climate sites keep every town. */
const COMPLETE_COUNTRY_CODES = [
  'AT',
  'BE',
  'BR',
  'CA',
  'CH',
  'DE',
  'ES',
  'GB',
  'IE',
  'LU',
  'NL',
  'PR',
  'PT',
  'US',
];
const MIN_POPULATION_ELSEWHERE = 15000;
const CAPITAL_FEATURE_CODE = 'PPLC';
// Historical, abandoned and destroyed settlements.
const UNINHABITED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

const GERMAN_COUNTRY_CODES = ['AT', 'CH', 'DE'];
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };
const ABBREVIATION_RULES = [
  [/\b(Saint|Sankt|Sint)\b/, 'St'],
  [/\bSt(?=[. ])/, 'Saint'],
  [/\bFort\b/, 'Ft'],
  [/\bMount\b/, 'Mt'],
];

function isIncluded({ country, population, featureCode }) {
  if (UNINHABITED_FEATURE_CODES.includes(featureCode)) {
    return false;
  }
  return (
    COMPLETE_COUNTRY_CODES.includes(country) ||
    population >= MIN_POPULATION_ELSEWHERE ||
    featureCode === CAPITAL_FEATURE_CODE
  );
}

/** Returns the ways in which people type name: 'St Gallen', 'Muenchen', 'OFallon'. */
function listSpellings(name, countryCode) {
  const spellings = [
    name,
    name.replace(/['’]/g, ''),
    ...ABBREVIATION_RULES.map(([pattern, replacement]) => name.replace(pattern, replacement)),
  ];
  if (!GERMAN_COUNTRY_CODES.includes(countryCode)) {
    return spellings;
  }
  return spellings.flatMap((spelling) => [
    spelling,
    spelling.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]),
  ]);
}

/** An alias row applies to the largest city of its name in its country. */
function mapAliasRowsByCity(sortedCities, aliasRows) {
  return new Map(
    aliasRows.map((row) => {
      const city = sortedCities.find(
        ({ name, country }) => name === row.geoNamesName && country === row.countryCode,
      );
      if (!city) {
        throw new Error(`geoNamesName ${row.geoNamesName} matches no city in ${row.countryCode}`);
      }
      return [city, row];
    }),
  );
}

function convertCityToTown(city, aliasRow) {
  const name = aliasRow?.localName || city.name;
  const aliases = aliasRow?.aliases ? aliasRow.aliases.split('|') : [];
  const [longitude, latitude] = city.loc.coordinates;
  return {
    name,
    // A slash separates the names of a bilingual town.
    spellings: [name, city.name, ...aliases]
      .flatMap((fullName) => fullName.split('/'))
      .flatMap((singleName) => listSpellings(singleName, city.country)),
    countryCode: city.country,
    adminCode: city.adminCode,
    latitude,
    longitude,
  };
}

/** Returns the towns that the app bundles, in descending order of population. */
export function listTowns(cities, aliasRows) {
  const sortedCities = cities
    .filter(isIncluded)
    .sort((first, second) => second.population - first.population);
  const aliasRowsByCity = mapAliasRowsByCity(sortedCities, aliasRows);
  return sortedCities.map((city) => convertCityToTown(city, aliasRowsByCity.get(city)));
}
