import { createTermMatcher } from './createTermMatcher';
import { parseDocumentQuery } from './parseDocumentQuery';

function findAllMatches(findMatch, text) {
  const ranges = [];
  for (let range = findMatch(text); range !== null; range = findMatch(text, range.end)) {
    ranges.push(range);
  }
  return ranges;
}

function removeOverlaps(ranges) {
  const disjointRanges = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    if (range.start >= (disjointRanges[disjointRanges.length - 1]?.end ?? 0)) {
      disjointRanges.push(range);
    }
  }
  return disjointRanges;
}

/**
 * Returns getHighlights(pageText), which returns the ascending, disjoint { start, end } ranges of
 * the most specific alternative of the typed text that occurs in pageText.
 */
export function createQueryHighlighter(text) {
  const alternatives = parseDocumentQuery({ text }).map((terms) =>
    terms.map((term) => createTermMatcher(term)),
  );

  return function getHighlights(pageText) {
    for (const matchers of alternatives) {
      const rangesByTerm = matchers.map((findMatch) => findAllMatches(findMatch, pageText));
      if (rangesByTerm.every((ranges) => ranges.length > 0)) {
        return removeOverlaps(rangesByTerm.flat());
      }
    }
    return [];
  };
}
