import { normalizeSearchText } from '../i18n/normalizeSearchText';

const SEPARATOR_PATTERN = /[^a-z0-9]+/g;
const DIGITS_BY_HOMOGLYPH = { o: '0', i: '1', l: '1', z: '2', s: '5', b: '8' };
const HOMOGLYPH_PATTERN = /[oilzsb]/g;

/** Returns the letters and digits of text in lower case: 'SUN2000-5KTL' gives 'sun20005ktl'. */
export function getSearchKey(text) {
  return normalizeSearchText(text).replace(SEPARATOR_PATTERN, '');
}

/** Returns the search key of each word of text. Punctuation separates words. */
export function getSearchWords(text) {
  return normalizeSearchText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Replaces each letter of a search key that OCR confuses with a digit by that digit. */
export function foldHomoglyphs(key) {
  return key.replace(HOMOGLYPH_PATTERN, (letter) => DIGITS_BY_HOMOGLYPH[letter]);
}
