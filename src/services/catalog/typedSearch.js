import { getGroup } from './catalogIndex';
import { getUniqueEntries, hasPlusSign } from './entry';
import { findModelsInText } from './labelSearch';
import { getSearchKey } from './searchKey';
import { selectSimilar, SIMILAR_LIMIT } from './searchResult';
import { findContainingHits, findWordHits, getHitEntries, RANKS, sortHits } from './typed/hits';
import { getScopes } from './typed/scopes';
import { correctManufacturer, findTypoHits } from './typed/typos';

export const DEFAULT_RESULT_LIMIT = 30;

/** With more matches than this, the query is still being typed and similar models are noise. */
const MAX_MATCH_COUNT_WITH_SIMILAR = 4;
const TEXT_CANDIDATE_LIMIT = 10;
/** Matches the search key of an optimizer part number, which may be one typo from an alias. */
const PART_NUMBER_PATTERN = /[a-z]\d{3,4}[a-z]?\d[a-z][a-z0-9]{5}/;

function findHits(scopes, queryWords, limit) {
  const hits = scopes.flatMap((scope) => findContainingHits(scope, limit));
  return sortHits(
    hits.length > 0 ? hits : scopes.flatMap((scope) => findWordHits(scope, queryWords, limit)),
  );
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

/** Handles a query that no name contains: a typo, a part number, or a model among other words. */
function searchWithoutHits(indexes, scopes, { query, queryKey, kind }) {
  const corrections = findCorrections(indexes, scopes, { queryKey, kind });
  if (corrections.length > 0 && !PART_NUMBER_PATTERN.test(queryKey)) {
    return { bestMatch: null, matches: [], similar: corrections, hasMore: false };
  }
  const { bestMatch, matches, similar } = findModelsInText(indexes, query, {
    kind,
    manufacturer: null,
    limit: TEXT_CANDIDATE_LIMIT,
  });
  const isMatched = bestMatch !== null || matches.length > 0;
  return {
    bestMatch,
    matches,
    similar: isMatched ? similar : selectSimilar([...corrections, ...similar], []),
    hasMore: false,
  };
}

/**
 * Searches indexes by manufacturer, model and alias, ignoring case, spaces and punctuation.
 *
 * @returns {{ bestMatch, matches, similar, hasMore }} bestMatch is the only entry that query names
 *   exactly, or null. matches contain the query. similar are near it. hasMore is true if limit cut
 *   off further matches.
 */
export function searchCatalog(indexes, query, { kind = null, limit = DEFAULT_RESULT_LIMIT } = {}) {
  const queryWords = query.split(/\s+/).map(getSearchKey).filter(Boolean);
  const queryKey = queryWords.join('');
  if (queryKey === '') {
    return { bestMatch: null, matches: [], similar: [], hasMore: false };
  }
  const scopes = indexes.flatMap((index) => getScopes(index, queryKey, kind));
  const hits = findHits(scopes, queryWords, limit + 1);
  if (hits.length === 0) {
    return searchWithoutHits(indexes, scopes, { query, queryKey, kind });
  }
  const bestMatch = selectBestMatch(hits, query);
  const hitEntries = getUniqueEntries(getHitEntries(hits.slice(0, limit)));
  const siblings =
    hitEntries.length <= MAX_MATCH_COUNT_WITH_SIMILAR ? findSiblings(scopes, hits) : [];
  return {
    bestMatch,
    matches: hitEntries.filter((entry) => entry.id !== bestMatch?.id),
    similar: selectSimilar(siblings, hitEntries),
    hasMore: hits.length > limit,
  };
}
