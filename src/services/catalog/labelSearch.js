import { getUniqueEntries } from './entry';
import { createEvidenceCollector } from './label/evidence';
import { parseLabelText } from './label/labelText';
import { findNameCandidates } from './label/nameCandidates';
import { findRatingCandidates } from './label/ratingCandidates';
import { hasSimilarName, isMatch, isSimilar, scoreEvidence } from './label/scoring';
import { findLabelManufacturer } from './labelManufacturer';

const CANDIDATE_LIMIT = 60;
const SIMILAR_LIMIT = 6;
/** A match is the best match only if it leads every other match by more than this score. */
const DECISIVE_SCORE_LEAD = 0.3;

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

  const results = sortByScore(
    assessCandidates(findNameCandidates(index, label.key, { kind, limit })),
  );
  if (results[0]?.isMatch || manufacturer === null || (kind ?? 'module') !== 'module') {
    return results;
  }
  const modelEnd = results[0]?.evidence.keyEnd ?? 0;
  const ratingCandidates = findRatingCandidates(index, label.text, { manufacturer, limit }).map(
    (nameIndex) => ({ nameIndex, hitCount: 0, end: modelEnd }),
  );
  return [...results, ...assessCandidates(ratingCandidates)];
}

function isOverlapping(firstRange, secondRange) {
  return firstRange.start < secondRange.end && secondRange.start < firstRange.end;
}

/**
 * Returns the matches that the label leaves open: revisions of one name that score alike, and the
 * further models of a datasheet. An earlier index overrides a later one for the same name.
 */
function selectMatches(indexes, results) {
  const [top] = results;
  if (!top?.isMatch) {
    return [];
  }
  const matches = results
    .filter(({ evidence, score, isMatch }) => {
      const isRival = isOverlapping(evidence.range, top.evidence.range)
        ? score >= top.score - DECISIVE_SCORE_LEAD
        : evidence.entry.kind === top.evidence.entry.kind &&
          evidence.entry.manufacturer === top.evidence.entry.manufacturer;
      return isMatch && isRival;
    })
    .map(({ evidence }) => evidence);
  const isOverridden = ({ index, key }) =>
    matches.some(
      (other) => other.key === key && indexes.indexOf(other.index) < indexes.indexOf(index),
    );
  return matches.filter((match) => !isOverridden(match));
}

/** Finds the entries that text names, given its manufacturer or null. See searchLabel. */
export function findModelsInText(indexes, text, { kind, manufacturer, limit }) {
  const label = parseLabelText(text);
  const results = sortByScore(
    indexes.flatMap((index) => rankIndex(index, label, { kind, manufacturer, limit })),
  );
  const matches = getUniqueEntries(selectMatches(indexes, results).map(({ entry }) => entry));
  const rankedEntries = getUniqueEntries([
    ...matches,
    ...results.map(({ evidence }) => evidence.entry),
  ]);
  const nameResult = results.find((result) => result.isMatch || hasSimilarName(result.evidence));
  return {
    bestMatch: matches.length === 1 ? matches[0] : null,
    matches: matches.length > 1 ? matches : [],
    similar: rankedEntries.slice(matches.length, matches.length + SIMILAR_LIMIT),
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
