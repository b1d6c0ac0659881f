// A score is in characters: each correctly read character of the name counts 1.
const EDIT_PENALTY = 3.5;
const CONTINUATION_PENALTY = 2;
const MAX_PENALIZED_EXTRA_LENGTH = 3;
const LINE_BREAK_PENALTY = 2.5;
const MANUFACTURER_BONUS = 5;
const MODEL_MARK_BONUS = 2;
const RATING_BONUS = 1.3;

/** This many ratings on the label identify a module's electrical type without its name. */
export const IDENTIFYING_RATING_COUNT = 3;
const MIN_DISTINCTIVE_KEY_LENGTH = 7;
const MAX_SIMILAR_COST_SHARE = 0.25;
const MAX_SIMILAR_COST_SHARE_OF_MANUFACTURER = 0.4;

export function scoreEvidence(evidence) {
  const { key, editCost, extraLength, ratingCount } = evidence;
  const nameScore =
    key.length -
    editCost * EDIT_PENALTY -
    (extraLength > 0
      ? CONTINUATION_PENALTY + Math.min(extraLength, MAX_PENALIZED_EXTRA_LENGTH)
      : 0) -
    (evidence.hasLineBreak ? LINE_BREAK_PENALTY : 0) +
    (evidence.isMarkedAsModel ? MODEL_MARK_BONUS : 0);
  return (
    nameScore + (evidence.hasManufacturer ? MANUFACTURER_BONUS : 0) + ratingCount * RATING_BONUS
  );
}

/** A bare number is a rating or a serial number, even where it reads as a name: '5500', 'S500'. */
function isBareNumber({ printedKey, isMarkedAsModel }) {
  return !isMarkedAsModel && !/[a-z]/.test(printedKey);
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
  if (evidence.hasManufacturer || evidence.ratingCount >= IDENTIFYING_RATING_COUNT) {
    return true;
  }
  const hasOtherManufacturer = labelManufacturer !== null && evidence.entry.manufacturer !== '';
  return !hasOtherManufacturer && (evidence.isMarkedAsModel || isDistinctive(evidence.key));
}

/** Returns whether the entry is close enough to the label to be listed as a similar model. */
export function isSimilar(evidence) {
  const { key, editCost, hasManufacturer, isMarkedAsModel, ratingCount } = evidence;
  if (hasManufacturer && ratingCount >= IDENTIFYING_RATING_COUNT) {
    return true;
  }
  if (isBareNumber(evidence)) {
    return false;
  }
  return hasManufacturer
    ? editCost <= key.length * MAX_SIMILAR_COST_SHARE_OF_MANUFACTURER
    : editCost <= key.length * MAX_SIMILAR_COST_SHARE &&
        !evidence.hasLineBreak &&
        (isMarkedAsModel || isDistinctive(key) || (editCost === 0 && evidence.range.start === 0));
}
