const GERMAN_COUNTRY_CODES = ['AT', 'CH', 'DE'];
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };
const ABBREVIATION_RULES = [
  [/\b(Saint|Sankt|Sint)\b/, 'St'],
  [/\bSt(?=[. ])/, 'Saint'],
  [/\bSant([ao])\b/, 'St$1'],
  [/\bFort\b/, 'Ft'],
  [/\bMount\b/, 'Mt'],
];

/** Returns the ways in which people type name: 'St Gallen', 'Muenchen', 'OFallon'. */
export function listSpellings(name, countryCode) {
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
