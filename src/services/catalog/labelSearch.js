import { getUniqueEntries } from './entry';
import { createEvidenceCollector } from './label/evidence';
import { parseLabelText } from './label/labelText';
import { findNameCandidates } from './label/nameCandidates';
import { findRatingCandidates } from './label/ratingCandidates';
import { hasSimilarName, isMatch, isSimilar, scoreEvidence } from './label/scoring';
import { selectMatches } from './label/selectMatches';
import { findLabelManufacturer } from './labelManufacturer';
import { selectSimilar } from './searchResult';

const CANDIDATE_LIMIT = 60;

function sortByScore(results) {
  return results
    .map((result, position) => ({ ...result, position }))
    .sort((first, second) => second.score - first.score || first.position - second.position);
}

/** Returns the scored evidence of the entries of index that match or resemble label. */
function rankIndex(index, label, { kind, manufacturer, limit }) {
  const collectEvidence = createEvidenceCollector(index, label);
  const assessCandidates = (candidates) =>
    candidates
      .map(collectEvidence)
      .map((evidence) => ({
        evidence,
        score: scoreEvidence(evidence),
        isMatch: isMatch(evidence, manufacturer),
      }))
      .filter((result) => result.isMatch || isSimilar(result.evidence));

  const results = sortByScore(assessCandidates(findNameCandidates(index, label, { kind, limit })));
  if (results[0]?.isMatch || manufacturer === null || (kind ?? 'module') !== 'module') {
    return results;
  }
  const modelEnd = results[0]?.evidence.keyEnd ?? 0;
  const ratingCandidates = findRatingCandidates(index, label.text, { manufacturer, limit }).map(
    (nameIndex) => ({ nameIndex, hitCount: 0, end: modelEnd }),
  );
  return [...results, ...assessCandidates(ratingCandidates)];
}

/** Finds the entries that text names, given its manufacturer or null. See searchLabel. */
export function findModelsInText(indexes, text, { kind, manufacturer, limit }) {
  const label = parseLabelText(text);
  const results = sortByScore(
    indexes.flatMap((index) => rankIndex(index, label, { kind, manufacturer, limit })),
  );
  const matches = getUniqueEntries(selectMatches(indexes, results));
  const rankedEntries = results.map(({ evidence }) => evidence.entry);
  const nameResult = results.find((result) => result.isMatch || hasSimilarName(result.evidence));
  return {
    bestMatch: matches.length === 1 ? matches[0] : null,
    matches: matches.length > 1 ? matches : [],
    similar: selectSimilar(rankedEntries, matches),
    modelRange: nameResult?.evidence.range ?? null,
  };
}

/**
 * Finds the entry that the OCR text of a whole rating label describes.
 *
 * @returns {{ bestMatch, matches, similar, modelRange, manufacturer }} bestMatch is the only entry
 *   that the label names exactly, or null; matches holds them when there are several. modelRange is
 *   the position of the model in text. manufacturer is also set when no model was found.
 */
export function searchLabel(indexes, text, { kind = null } = {}) {
  const manufacturer = findLabelManufacturer(indexes, text);
  return {
    ...findModelsInText(indexes, text, { kind, manufacturer, limit: CANDIDATE_LIMIT }),
    manufacturer,
  };
}
