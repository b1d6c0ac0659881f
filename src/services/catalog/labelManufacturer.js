import { getTextRange, parseLabelText } from './label/labelText';
import { isGenericName } from './manufacturers';
import { foldHomoglyphs } from './searchKey';

/** OCR may join a name to the next word. A shorter name would then be found inside other words. */
const MIN_JOINED_KEY_LENGTH = 7;
/** A shorter name would fold to a part of a number or a model: 'RSI' to 'R51'. */
const MIN_FOLDED_KEY_LENGTH = 5;
/** Matches two adjacent characters of one word. A capital after a small letter starts a new one. */
const SAME_WORD_PATTERN = /^([a-z][a-z0-9]|[A-Z0-9][A-Za-z0-9])$/;

function isWordBoundary(text, offset) {
  return !SAME_WORD_PATTERN.test(text.charAt(offset - 1) + text.charAt(offset));
}

function isWholeName(label, keyStart, keyLength) {
  const { start, end } = getTextRange(label, keyStart, keyStart + keyLength);
  return (
    isWordBoundary(label.text, start) &&
    (keyLength >= MIN_JOINED_KEY_LENGTH || isWordBoundary(label.text, end))
  );
}

/** Returns the first position in label.key of a manufacturer's search key, or -1. */
export function locateManufacturer(label, key) {
  const shouldFold = key.length >= MIN_FOLDED_KEY_LENGTH;
  const labelKey = shouldFold ? label.foldedKey : label.key;
  const searchedKey = shouldFold ? foldHomoglyphs(key) : key;
  let position = labelKey.indexOf(searchedKey);
  while (position !== -1 && !isWholeName(label, position, key.length)) {
    position = labelKey.indexOf(searchedKey, position + 1);
  }
  return position;
}

/** Returns the manufacturer of indexes whose full name comes first in text, or null. */
export function findLabelManufacturer(indexes, text) {
  const label = parseLabelText(text);
  const [firstMention] = indexes
    .flatMap((index) => index.manufacturers)
    .filter(({ keys }) => keys.length > 0)
    .map(({ name, keys }) => ({ name, position: locateManufacturer(label, keys[0]) }))
    .filter(({ name, position }) => position !== -1 && !isGenericName(name))
    .sort(
      (first, second) => first.position - second.position || second.name.length - first.name.length,
    );
  return firstMention?.name ?? null;
}
