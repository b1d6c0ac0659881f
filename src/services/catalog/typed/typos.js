import { KEY_START, TRIGRAM_LENGTH } from '../trigrams';
import { findNamesWithFragment } from './scopeNames';

const MIN_MODEL_KEY_LENGTH = 4;
const MIN_MANUFACTURER_KEY_LENGTH = 5;

/**
 * Returns the length of the prefix of text that is at most one typo away from pattern, or -1.
 * A typo is a transposition, a substitution, an insertion or a deletion.
 */
function matchPrefixWithTypo(text, pattern) {
  let position = 0;
  while (position < pattern.length && text[position] === pattern[position]) {
    position++;
  }
  const isTransposed =
    text[position] === pattern[position + 1] && text[position + 1] === pattern[position];
  const patternRest = pattern.slice(position + 1);
  if (isTransposed && text.startsWith(patternRest.slice(1), position + 2)) {
    return pattern.length;
  }
  if (text.length >= pattern.length && text.startsWith(patternRest, position + 1)) {
    return pattern.length;
  }
  if (text[position + 1] === pattern[position] && text.startsWith(patternRest, position + 2)) {
    return pattern.length + 1;
  }
  return text.startsWith(patternRest, position) ? pattern.length - 1 : -1;
}

/**
 * Returns the names in scope that start one typo away from scope.modelKey. The rank is the
 * difference in length. One typo leaves either the head or the tail of the key intact.
 */
export function findTypoHits(scope) {
  const { index, modelKey } = scope;
  if (modelKey.length < MIN_MODEL_KEY_LENGTH) {
    return [];
  }
  const tailStart = Math.min(Math.ceil(modelKey.length / 2), modelKey.length - TRIGRAM_LENGTH);
  const head = modelKey.slice(0, Math.max(1, tailStart - 1));
  return findNamesWithFragment(scope, KEY_START + head)
    .concat(findNamesWithFragment(scope, modelKey.slice(tailStart)))
    .filter((nameIndex) => matchPrefixWithTypo(index.keys[nameIndex], modelKey) !== -1)
    .map((nameIndex) => ({
      index,
      nameIndex,
      rank: Math.abs(index.keys[nameIndex].length - modelKey.length),
    }));
}

/** Returns queryKey with its mistyped leading manufacturer corrected, for each one that fits. */
export function correctManufacturer(index, queryKey) {
  const isPossibleTypo = (key) =>
    key.length >= MIN_MANUFACTURER_KEY_LENGTH &&
    (key[0] === queryKey[0] || queryKey.includes(key.slice(2))) &&
    !queryKey.startsWith(key);
  return index.manufacturers
    .flatMap(({ keys }) => keys)
    .filter(isPossibleTypo)
    .map((key) => ({ key, typedLength: matchPrefixWithTypo(queryKey, key) }))
    .filter(({ typedLength }) => typedLength !== -1)
    .map(({ key, typedLength }) => key + queryKey.slice(typedLength));
}
