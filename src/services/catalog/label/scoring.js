// A score is in characters: each correctly read character of the name counts 1.
const EDIT_PENALTY = 3.5;
const CONTINUATION_PENALTY = 2;
const MAX_PENALIZED_EXTRA_LENGTH = 3;
const RATING_BONUS = 1.3;
const SCORES_BY_FLAG = {
  isPartNumber: 7,
  hasManufacturer: 5,
  isMarkedAsModel: 2,
  hasKindWord: 2,
  hasFullManufacturerName: 0.5,
  hasLineBreak: -2.5,
  isAlias: -0.1,
};

/** With this many ratings on the label, a module of the same manufacturer is similar. */
export const SIMILAR_RATING_COUNT = 2;
/** With this many, the ratings confirm a name without its manufacturer. */
const CONFIRMING_RATING_COUNT = 3;
const MIN_DISTINCTIVE_KEY_LENGTH = 7;
const MIN_KEY_LENGTH_WITH_BRAND = 5;
/** The highest edit cost per character of a similar name, by the number of supporting signs. */
const MAX_SIMILAR_COST_SHARES = [0.25, 0.35, 0.5];

export function scoreEvidence(evidence) {
  const { key, editCost, extraLength, ratingCount } = evidence;
  const continuationPenalty =
    extraLength === 0
      ? 0
      : CONTINUATION_PENALTY + Math.min(extraLength, MAX_PENALIZED_EXTRA_LENGTH);
  const flagScore = Object.keys(SCORES_BY_FLAG)
    .filter((flag) => evidence[flag])
    .reduce((sum, flag) => sum + SCORES_BY_FLAG[flag], 0);
  return (
    key.length -
    editCost * EDIT_PENALTY -
    continuationPenalty +
    flagScore +
    ratingCount * RATING_BONUS
  );
}

/** Text without any letter of the name is a rating or a serial number: '5500' is not 'S500'. */
function isBareNumber({ key, printedKey, isMarkedAsModel }) {
  return (
    !isMarkedAsModel && !(key.match(/[a-z]/g) ?? []).some((letter) => printedKey.includes(letter))
  );
}

function isDistinctive(key) {
  return key.length >= MIN_DISTINCTIVE_KEY_LENGTH && /\d/.test(key);
}

/**
 * Returns whether the label names exactly this model. Only homoglyphs may differ. A short name, or
 * one on another manufacturer's label, needs support from the rest of the label.
 */
export function isMatch(evidence, labelManufacturer) {
  if (!evidence.isSameName || evidence.extraLength > 0 || isBareNumber(evidence)) {
    return false;
  }
  // A series name above a power rating, as in 'Tiger Neo' and '450', is not that alias.
  if (evidence.isAlias && evidence.hasLineBreak) {
    return false;
  }
  if (evidence.hasManufacturer || evidence.ratingCount >= CONFIRMING_RATING_COUNT) {
    return true;
  }
  const hasOtherManufacturer = labelManufacturer !== null && evidence.entry.manufacturer !== '';
  return !hasOtherManufacturer && (evidence.isMarkedAsModel || isDistinctive(evidence.key));
}

/** Returns whether the label has text that reads nearly as the entry's name. */
export function hasSimilarName(evidence) {
  const { key, editCost } = evidence;
  // OCR noise often contains both a short brand and a short name, such as 'AE' and 'AE5.0'.
  const hasManufacturer =
    evidence.hasFullManufacturerName ||
    (evidence.hasManufacturer && key.length >= MIN_KEY_LENGTH_WITH_BRAND);
  const signCount = [hasManufacturer, evidence.isMarkedAsModel].filter(Boolean).length;
  const isSupported =
    signCount > 0 ||
    (isDistinctive(key) && !evidence.hasLineBreak) ||
    (evidence.isSameName && evidence.range.start === 0);
  return (
    isSupported &&
    editCost <= key.length * MAX_SIMILAR_COST_SHARES[signCount] &&
    !isBareNumber(evidence)
  );
}

export function isSimilar(evidence) {
  const minRatingCount = evidence.hasManufacturer ? SIMILAR_RATING_COUNT : CONFIRMING_RATING_COUNT;
  return evidence.ratingCount >= minRatingCount || hasSimilarName(evidence);
}
