import { getGroup } from './catalogIndex';
import { getUniqueEntries, hasPlusSign } from './entry';
import { findModelsInText } from './labelSearch';
import { getSearchKey } from './searchKey';
import { getResultEntries, selectSimilar, SIMILAR_LIMIT } from './searchResult';
import { findContainingHits, findWordHits, getHitEntries, RANKS, sortHits } from './typed/hits';
import { getScopes } from './typed/scopes';
import { removeDescriptiveWords, removeSeriesWords } from './typed/simplifyQuery';
import { correctManufacturer, findTypoHits } from './typed/typos';

export const DEFAULT_RESULT_LIMIT = 30;

/** With more matches than this, the query is still being typed and similar models are noise. */
const MAX_MATCH_COUNT_WITH_SIMILAR = 4;
const TEXT_CANDIDATE_LIMIT = 10;
/** Matches the search key of an optimizer part number, which may be one typo from an alias. */
const PART_NUMBER_PATTERN = /[a-z]\d{3,4}[a-z]?\d[a-z][a-z0-9]{5}/;

/** Returns the ways to read query, and the names that contain it as a whole or else word by word. */
function findHits(indexes, query, { kind, limit }) {
  const queryWords = query.split(/\s+/).map(getSearchKey).filter(Boolean);
  if (queryWords.length === 0) {
    return { scopes: [], hits: [] };
  }
  const scopes = indexes.flatMap((index) => getScopes(index, queryWords.join(''), kind));
  const containingHits = scopes.flatMap((scope) => findContainingHits(scope, limit));
  const hits =
    containingHits.length > 0
      ? containingHits
      : scopes.flatMap((scope) => findWordHits(scope, queryWords, limit));
  return { scopes, hits: sortHits(hits) };
}

/** Returns the hits of simplifiedQuery, or none if it is the query that already had none. */
function findSimplifiedHits(indexes, query, simplifiedQuery, options) {
  const isUnchanged = getSearchKey(simplifiedQuery) === getSearchKey(query);
  return isUnchanged ? [] : findHits(indexes, simplifiedQuery, options).hits;
}

/** Returns the entry that query names, or null if none or several of the first index do. */
function selectBestMatch(hits, query) {
  const exactHits = hits.filter((hit) => hit.rank === RANKS.exact && hit.index === hits[0].index);
  const entries = getHitEntries(exactHits).filter(
    (entry) => hasPlusSign(entry) || !query.includes('+'),
  );
  const literalEntries = entries.filter((entry) =>
    query.toLowerCase().includes(entry.model.toLowerCase()),
  );
  return [entries, literalEntries].find((candidates) => candidates.length === 1)?.[0] ?? null;
}

function getMatches(hits, query, limit) {
  const bestMatch = selectBestMatch(hits, query);
  const entries = getUniqueEntries(getHitEntries(hits.slice(0, limit)));
  return {
    bestMatch,
    matches: entries.filter((entry) => entry.id !== bestMatch?.id),
    similar: [],
    hasMore: hits.length > limit,
  };
}

/** Returns the models of the first hit's manufacturer that are one typo away from the query. */
function findSiblings(scopes, hits) {
  const getManufacturer = ({ index, nameIndex }) => getGroup(index, nameIndex).manufacturer;
  const typoHits = scopes.flatMap((scope) =>
    findTypoHits({ ...scope, manufacturer: getManufacturer(hits[0]) }),
  );
  return getHitEntries(sortHits(typoHits).slice(0, hits.length + SIMILAR_LIMIT));
}

function findCorrections(indexes, scopes, { queryKey, kind }) {
  const manufacturerHits = indexes
    .flatMap((index) =>
      correctManufacturer(index, queryKey).flatMap((key) => getScopes(index, key, kind)),
    )
    .flatMap((scope) => findContainingHits(scope, SIMILAR_LIMIT));
  return getHitEntries(
    sortHits([...manufacturerHits, ...scopes.flatMap(findTypoHits)]).slice(0, SIMILAR_LIMIT),
  );
}

/** Handles a query that no name contains: a description, a typo, a part number or a sentence. */
function searchWithoutHits(indexes, scopes, { query, kind, limit }) {
  const nameQuery = removeDescriptiveWords(query);
  const nameHits = findSimplifiedHits(indexes, query, nameQuery, { kind, limit: limit + 1 });
  if (nameHits.length > 0) {
    return getMatches(nameHits, nameQuery, limit);
  }

  const queryKey = getSearchKey(query);
  const corrections = findCorrections(indexes, scopes, { queryKey, kind });
  if (corrections.length > 0 && !PART_NUMBER_PATTERN.test(queryKey)) {
    return { bestMatch: null, matches: [], similar: corrections, hasMore: false };
  }
  const { bestMatch, matches, similar } = findModelsInText(indexes, query, {
    kind,
    manufacturer: null,
    limit: TEXT_CANDIDATE_LIMIT,
  });
  if (bestMatch !== null || matches.length > 0) {
    return { bestMatch, matches, similar, hasMore: false };
  }
  const numberHits = findSimplifiedHits(indexes, nameQuery, removeSeriesWords(nameQuery), {
    kind,
    limit: SIMILAR_LIMIT,
  });
  const candidates = [...corrections, ...getHitEntries(numberHits), ...similar];
  return { bestMatch: null, matches: [], similar: selectSimilar(candidates, []), hasMore: false };
}

/**
 * Searches indexes by manufacturer, model and alias, ignoring case, spaces and punctuation.
 *
 * @returns {{ bestMatch, matches, similar, hasMore }} bestMatch is the only entry that query names
 *   exactly, or null. matches contain the query. similar are near it. hasMore is true if limit cut
 *   off further matches.
 */
export function searchCatalog(indexes, query, { kind = null, limit = DEFAULT_RESULT_LIMIT } = {}) {
  const { scopes, hits } = findHits(indexes, query, { kind, limit: limit + 1 });
  if (hits.length === 0 && scopes.length > 0) {
    return searchWithoutHits(indexes, scopes, { query, kind, limit });
  }
  const result = getMatches(hits, query, limit);
  const entries = getResultEntries(result);
  return entries.length <= MAX_MATCH_COUNT_WITH_SIMILAR
    ? { ...result, similar: selectSimilar(findSiblings(scopes, hits), entries) }
    : result;
}
