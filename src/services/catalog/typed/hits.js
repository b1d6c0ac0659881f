import { getEntry } from '../catalogIndex';
import { getModelNames } from '../entry';
import { KEY_START, TRIGRAM_LENGTH } from '../trigrams';
import { findNamesWithFragment, getScopeNames } from './scopeNames';

/** A hit is { index, nameIndex, rank }. A lower rank is listed first. */
export const RANKS = { exact: 0, prefix: 1, partialManufacturer: 2, substring: 3, words: 4 };

function findCandidates(scope) {
  if (scope.modelKey.length >= TRIGRAM_LENGTH) {
    return findNamesWithFragment(scope, scope.modelKey);
  }
  return scope.manufacturer === null
    ? findNamesWithFragment(scope, KEY_START + scope.modelKey)
    : getScopeNames(scope);
}

function getRank({ modelKey, isPartialManufacturer }, key, position) {
  if (position > 0) {
    return RANKS.substring;
  }
  if (isPartialManufacturer) {
    return RANKS.partialManufacturer;
  }
  return key === modelKey ? RANKS.exact : RANKS.prefix;
}

/** Returns the names in scope that contain scope.modelKey, for at most limit entries per rank. */
export function findContainingHits(scope, limit) {
  const { index, modelKey } = scope;
  const hitsByRank = Object.values(RANKS).map(() => []);
  findCandidates(scope).forEach((nameIndex) => {
    const key = index.keys[nameIndex];
    const position = key.indexOf(modelKey);
    if (position === -1) {
      return;
    }
    const rank = getRank(scope, key, position);
    const hits = hitsByRank[rank];
    if (
      hits.length < limit &&
      index.rowIndexes[nameIndex] !== index.rowIndexes[hits[hits.length - 1]?.nameIndex]
    ) {
      hits.push({ index, nameIndex, rank });
    }
  });
  return hitsByRank.flat();
}

/** A word that starts with a digit must start a number: '5ktl' is not a word of '25KTL'. */
function createWordPattern(word) {
  const boundary = /^\d/.test(word) ? '(^|\\D)' : '';
  return new RegExp(boundary + word.split('').join('[^a-z0-9]*'), 'i');
}

/** Returns at most limit names in scope that contain all model words of the query, in any order. */
export function findWordHits(scope, queryWords, limit) {
  const { index } = scope;
  const words = queryWords.filter((word) => scope.modelKey.includes(word));
  const [longestWord] = [...words].sort((first, second) => second.length - first.length);
  if (
    words.length < 2 ||
    words.join('').length < scope.modelKey.length ||
    longestWord.length < TRIGRAM_LENGTH
  ) {
    return [];
  }
  const candidates = words.reduce(
    (nameIndexes, word) => nameIndexes.filter((nameIndex) => index.keys[nameIndex].includes(word)),
    findNamesWithFragment(scope, longestWord),
  );
  const wordPatterns = candidates.length > 0 ? words.map(createWordPattern) : [];
  const hits = [];
  for (let position = 0; position < candidates.length && hits.length < limit; position++) {
    const names = getModelNames(getEntry(index, candidates[position]));
    if (names.some((name) => wordPatterns.every((pattern) => pattern.test(name)))) {
      hits.push({ index, nameIndex: candidates[position], rank: RANKS.words });
    }
  }
  return hits;
}

/** Returns hits by ascending rank, with each entry once. Equal ranks keep their order. */
export function sortHits(hits) {
  const hitsByRank = [];
  hits.forEach((hit) => (hitsByRank[hit.rank] ??= []).push(hit));
  const seenRowsByIndex = new Map();
  return hitsByRank.flat().filter(({ index, nameIndex }) => {
    const seenRows = seenRowsByIndex.get(index) ?? new Set();
    const isFirst = !seenRows.has(index.rowIndexes[nameIndex]);
    seenRowsByIndex.set(index, seenRows.add(index.rowIndexes[nameIndex]));
    return isFirst;
  });
}

export function getHitEntries(hits) {
  return hits.map(({ index, nameIndex }) => getEntry(index, nameIndex));
}
