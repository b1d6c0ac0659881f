import { INDEX_PREFIX_LENGTH, splitTownWords } from './townWords';

export const MAX_TOWN_RESULT_COUNT = 40;

// A town's score is its population rank times these factors; the lowest score comes first.
const RANK_FACTORS = { wholeName: 1, nameStart: 30, words: 300 };
const FOREIGN_RANK_FACTOR = 20;

/** Returns the table of scripts/data/build-towns.js, in descending order of population. */
export function loadTownTable() {
  return require('./generated/towns.json');
}

function readLocation(townIndex) {
  const { names, areaIndices, areas, latitudeHundredths, longitudeHundredths } = loadTownTable();
  const { region, countryCode } = areas[areaIndices[townIndex]];
  return {
    name: names[townIndex],
    region,
    countryCode,
    latitude: latitudeHundredths[townIndex] / 100,
    longitude: longitudeHundredths[townIndex] / 100,
  };
}

/** Returns a function of (townKey, areaKey) that gives the rank factor, or null without a match. */
function createMatcher(words) {
  const nameStart = `, ${words.join(' ')}`;
  const wholeName = `${nameStart},`;
  const [firstWordStart, ...otherWordStarts] = words.map((word) => ` ${word}`);

  return (townKey, areaKey) => {
    if (!townKey.includes(firstWordStart)) {
      return null;
    }
    if (townKey.includes(nameStart)) {
      return townKey.includes(wholeName) ? RANK_FACTORS.wholeName : RANK_FACTORS.nameStart;
    }
    const hasOtherWords = otherWordStarts.every(
      (wordStart) => townKey.includes(wordStart) || areaKey.includes(wordStart),
    );
    return hasOtherWords ? RANK_FACTORS.words : null;
  };
}

function findIndexedWord(words) {
  return words.find((word) => word.length >= INDEX_PREFIX_LENGTH) ?? null;
}

/** Returns whether query has enough letters for searchTowns. */
export function isSearchableTownQuery(query) {
  return findIndexedWord(splitTownWords(query)) !== null;
}

/**
 * Returns the locations whose name or alias matches query, best first. Words after the name can
 * give the region or country, as in 'Portland, ME'.
 *
 * @param {string} query
 * @param {{ homeCountryCode?: string | null }} [options] Towns in this country rank higher.
 */
export function searchTowns(query, { homeCountryCode = null } = {}) {
  const words = splitTownWords(query);
  const indexedWord = findIndexedWord(words);
  if (indexedWord === null) {
    return [];
  }
  const { searchKeys, areaIndices, areas, townIndicesByPrefix } = loadTownTable();
  const getRankFactor = createMatcher(words);
  const matches = [];
  const matchCountsByFactor = new Map();

  for (const townIndex of townIndicesByPrefix[indexedWord.slice(0, INDEX_PREFIX_LENGTH)] ?? []) {
    const area = areas[areaIndices[townIndex]];
    const nameFactor = getRankFactor(searchKeys[townIndex], area.searchKey);
    if (nameFactor === null) {
      continue;
    }
    const factor = nameFactor * (area.countryCode === homeCountryCode ? 1 : FOREIGN_RANK_FACTOR);
    const matchCount = matchCountsByFactor.get(factor) ?? 0;
    // townIndex ascends, so further matches with the same factor cannot be among the results.
    if (matchCount < MAX_TOWN_RESULT_COUNT) {
      matchCountsByFactor.set(factor, matchCount + 1);
      matches.push({ townIndex, score: (townIndex + 1) * factor });
    }
  }
  return matches
    .sort((first, second) => first.score - second.score)
    .slice(0, MAX_TOWN_RESULT_COUNT)
    .map(({ townIndex }) => readLocation(townIndex));
}
