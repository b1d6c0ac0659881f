import { getTextRange, parseLabelText } from './label/labelText';
import { isGenericName } from './manufacturers';
import { foldHomoglyphs } from './searchKey';

/** A shorter name must end at a word boundary; OCR may join a longer one to the next word. */
const MIN_JOINED_KEY_LENGTH = 7;
const ALPHANUMERIC_PATTERN = /[a-z0-9]/i;

function isWholeName(label, keyStart, keyLength) {
  const { start, end } = getTextRange(label, keyStart, keyStart + keyLength);
  return (
    !ALPHANUMERIC_PATTERN.test(label.text.charAt(start - 1)) &&
    (keyLength >= MIN_JOINED_KEY_LENGTH || !ALPHANUMERIC_PATTERN.test(label.text.charAt(end)))
  );
}

/** Returns a function that gives the first position of a manufacturer key on label, or -1. */
export function createManufacturerLocator(label) {
  const foldedLabelKey = foldHomoglyphs(label.key);
  return function locateManufacturer(key) {
    // Folding would turn a short name into a number: 'RSI' into 'R51'.
    const isLong = key.length >= MIN_JOINED_KEY_LENGTH;
    const labelKey = isLong ? foldedLabelKey : label.key;
    const searchedKey = isLong ? foldHomoglyphs(key) : key;
    let position = labelKey.indexOf(searchedKey);
    while (position !== -1 && !isWholeName(label, position, key.length)) {
      position = labelKey.indexOf(searchedKey, position + 1);
    }
    return position;
  };
}

/** Returns the manufacturer of indexes whose full name comes first in text, or null. */
export function findLabelManufacturer(indexes, text) {
  const locateManufacturer = createManufacturerLocator(parseLabelText(text));
  const [firstMention] = indexes
    .flatMap((index) => index.manufacturers)
    .filter(({ keys }) => keys.length > 0)
    .map(({ name, keys }) => ({ name, position: locateManufacturer(keys[0]) }))
    .filter(({ name, position }) => position !== -1 && !isGenericName(name))
    .sort(
      (first, second) => first.position - second.position || second.name.length - first.name.length,
    );
  return firstMention?.name ?? null;
}
