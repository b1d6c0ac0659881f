import { INDEX_PREFIX_LENGTH, splitSearchKey, splitTownWords } from './townWords';

export const MAX_TOWN_RESULT_COUNT = 40;

// A town's score is its population rank times these factors; the lowest score comes first.
const RANK_FACTORS = {
  wholeName: 1,
  nameStart: 30,
  words: 300,
  extraWord: 1000,
  laterPosition: 100,
  foreign: 20,
};
const MAX_QUERY_WORD_COUNT = 12;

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

/** Returns a matcher for towns that have all words, or longer ones, in their name or area. */
function createNameMatcher(words) {
  const nameStart = `, ${words.join(' ')}`;
  const wholeName = `${nameStart},`;
  const wordStarts = words.map((word) => ` ${word}`);

  return (townKey, areaKey) => {
    if (townKey.includes(nameStart)) {
      return townKey.includes(wholeName) ? RANK_FACTORS.wholeName : RANK_FACTORS.nameStart;
    }
    const hasAllWords = wordStarts.every(
      (wordStart) => townKey.includes(wordStart) || areaKey.includes(wordStart),
    );
    return hasAllWords ? RANK_FACTORS.words : null;
  };
}

/** Returns a matcher for towns whose name ends with lastWord and lies wholly within words. */
function createAddressMatcher(words, lastWord) {
  const nameEnd = ` ${lastWord},`;

  return (townKey, areaKey) => {
    const hasWholeName =
      townKey.includes(nameEnd) &&
      splitSearchKey(townKey).some((nameWords) => nameWords.every((word) => words.includes(word)));
    if (!hasWholeName) {
      return null;
    }
    const knownWords = splitSearchKey(townKey + areaKey).flat();
    const extraWordCount = words.filter((word) => !knownWords.includes(word)).length;
    const positionFactor = knownWords.includes(words[0]) ? 1 : RANK_FACTORS.laterPosition;
    return positionFactor * RANK_FACTORS.extraWord ** extraWordCount;
  };
}

/**
 * Returns { townIndex, score } of the best matches among the towns with a word that starts with
 * indexedWord.
 *
 * @param {(townKey: string, areaKey: string) => number | null} matchTown Returns the rank factor.
 */
function findMatches(indexedWord, matchTown, homeCountryCode) {
  const { searchKeys, areaIndices, areas, townIndicesByPrefix } = loadTownTable();
  const wordStart = ` ${indexedWord}`;
  const matches = [];
  const matchCountsByFactor = new Map();

  for (const townIndex of townIndicesByPrefix[indexedWord.slice(0, INDEX_PREFIX_LENGTH)] ?? []) {
    const townKey = searchKeys[townIndex];
    if (!townKey.includes(wordStart)) {
      continue;
    }
    const area = areas[areaIndices[townIndex]];
    const nameFactor = matchTown(townKey, area.searchKey);
    if (nameFactor === null) {
      continue;
    }
    const factor = nameFactor * (area.countryCode === homeCountryCode ? 1 : RANK_FACTORS.foreign);
    const matchCount = matchCountsByFactor.get(factor) ?? 0;
    // townIndex ascends, so further matches with the same factor cannot be among the results.
    if (matchCount < MAX_TOWN_RESULT_COUNT) {
      matchCountsByFactor.set(factor, matchCount + 1);
      matches.push({ townIndex, score: (townIndex + 1) * factor });
    }
  }
  return matches;
}

function readBestLocations(matches) {
  const townIndices = matches
    .sort((first, second) => first.score - second.score)
    .map(({ townIndex }) => townIndex);
  return [...new Set(townIndices)].slice(0, MAX_TOWN_RESULT_COUNT).map(readLocation);
}

function isIndexedWord(word) {
  return word.length >= INDEX_PREFIX_LENGTH;
}

/** Returns whether query has enough letters for searchTowns. */
export function isSearchableTownQuery(query) {
  return splitTownWords(query).some(isIndexedWord);
}

/**
 * Returns the locations whose name or alias matches query, best first. Words after the name can
 * give the region or country, as in 'Portland, ME'. Without such a match, query is read as an
 * address, as in 'Hauptstraße 5, München'.
 *
 * @param {string} query
 * @param {{ homeCountryCode?: string | null }} [options] Towns in this country rank higher.
 */
export function searchTowns(query, { homeCountryCode = null } = {}) {
  const words = splitTownWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const indexedWords = words.filter(isIndexedWord);
  if (indexedWords.length === 0) {
    return [];
  }
  const nameMatches = findMatches(indexedWords[0], createNameMatcher(words), homeCountryCode);
  if (nameMatches.length > 0) {
    return readBestLocations(nameMatches);
  }
  return readBestLocations(
    indexedWords.flatMap((word) =>
      findMatches(word, createAddressMatcher(words, word), homeCountryCode),
    ),
  );
}
