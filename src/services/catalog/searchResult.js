import { getUniqueEntries } from './entry';

export const SIMILAR_LIMIT = 6;
const SIMILAR_LIMIT_BESIDE_MATCH = 3;

/** Returns the first distinct entries of candidates that are not among matches. */
export function selectSimilar(candidates, matches) {
  const matchIds = new Set(matches.map((entry) => entry.id));
  return getUniqueEntries(candidates)
    .filter((entry) => !matchIds.has(entry.id))
    .slice(0, matches.length > 0 ? SIMILAR_LIMIT_BESIDE_MATCH : SIMILAR_LIMIT);
}

/** Returns the entries of a typed or label search result in the order in which they are shown. */
export function getResultEntries({ bestMatch, matches, similar }) {
  return [...(bestMatch === null ? [] : [bestMatch]), ...matches, ...similar];
}

/** Returns the first entry that is a match rather than a similar model, or null. */
export function getFirstMatch({ bestMatch, matches }) {
  return bestMatch ?? matches[0] ?? null;
}
