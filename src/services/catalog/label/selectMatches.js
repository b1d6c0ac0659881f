/** A match is the best match only if it leads every other match by more than this score. */
const DECISIVE_SCORE_LEAD = 0.3;

function isSameProduct(firstEntry, secondEntry) {
  return (
    firstEntry.manufacturer === secondEntry.manufacturer &&
    Object.entries(firstEntry.specs).every(([key, value]) => secondEntry.specs[key] === value)
  );
}

function isOverlapping(firstRange, secondRange) {
  return firstRange.start < secondRange.end && secondRange.start < firstRange.end;
}

/** Returns whether result is a revision that ties with top, or another model of a datasheet. */
function isAlternative({ evidence, score }, top) {
  if (isOverlapping(evidence.range, top.evidence.range)) {
    return (
      score >= top.score - DECISIVE_SCORE_LEAD && !isSameProduct(evidence.entry, top.evidence.entry)
    );
  }
  const { kind, manufacturer } = top.evidence.entry;
  return evidence.entry.kind === kind && evidence.entry.manufacturer === manufacturer;
}

/**
 * Returns the entries that the label names. An entry of an earlier index, such as the user's
 * completed copy, replaces one with the same name unless its ratings fit the label worse.
 */
export function selectMatches(indexes, results) {
  if (!results[0]?.isMatch) {
    return [];
  }
  const matchResults = results.filter((result) => result.isMatch);
  const findReplacement = ({ index, key, entry, ratingCount }) =>
    matchResults.find(
      ({ evidence }) =>
        indexes.indexOf(evidence.index) < indexes.indexOf(index) &&
        evidence.key === key &&
        evidence.entry.kind === entry.kind &&
        evidence.ratingCount >= ratingCount,
    );
  return matchResults
    .filter((result) => result === results[0] || isAlternative(result, results[0]))
    .map((result) => (findReplacement(result.evidence) ?? result).evidence.entry);
}
