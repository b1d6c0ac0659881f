/** Returns the entries of a typed or label search result in the order in which they are shown. */
export function getResultEntries({ bestMatch, matches, similar }) {
  return [...(bestMatch === null ? [] : [bestMatch]), ...matches, ...similar];
}
