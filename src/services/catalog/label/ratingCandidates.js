import { getEntry } from '../catalogIndex';
import { countRatingsOnLabel, findLabelNumbers } from './labelRatings';
import { SIMILAR_RATING_COUNT } from './scoring';

/**
 * Returns the name indexes of the manufacturer's modules whose ratings are in text, for a label
 * whose model line is unreadable. The module with the most ratings in text comes first.
 */
export function findRatingCandidates(index, text, { manufacturer, limit }) {
  const labelNumbers = findLabelNumbers(text);
  const groups = index.groups.filter(
    (group) => group.kind === 'module' && group.manufacturer === manufacturer,
  );
  const candidates = [];
  for (const { start, end } of groups) {
    for (let nameIndex = start; nameIndex < end; nameIndex++) {
      const ratingCount = countRatingsOnLabel(getEntry(index, nameIndex), labelNumbers);
      if (ratingCount >= SIMILAR_RATING_COUNT) {
        candidates.push({ nameIndex, ratingCount });
      }
    }
  }
  return candidates
    .sort(
      (first, second) =>
        second.ratingCount - first.ratingCount || first.nameIndex - second.nameIndex,
    )
    .slice(0, limit)
    .map(({ nameIndex }) => nameIndex);
}
