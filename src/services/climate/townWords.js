import { normalizeSearchText } from '../i18n/normalizeSearchText';

// Unicode has no decomposition for these letters.
const TRANSLITERATIONS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};
const TRANSLITERATED_LETTERS = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');
// A Dutch postcode with its two letters, or any word that contains a digit.
const POSTCODES = /\b\d{4} [a-z]{2}\b|\w*\d\w*/g;

/** The town index is keyed by this many leading letters of each word. */
export const INDEX_PREFIX_LENGTH = 2;

/** Returns the words of text in lower-case ASCII, without postcodes. */
export function splitTownWords(text) {
  return (
    normalizeSearchText(text)
      .replace(POSTCODES, ' ')
      .replace(TRANSLITERATED_LETTERS, (letter) => TRANSLITERATIONS[letter])
      .match(/[a-z]+/g) ?? []
  );
}

/**
 * Returns the text that queries are matched against, such as ', den haag, the hague,'. A space
 * precedes every word and commas enclose every name, so each kind of match is a substring test.
 */
export function createSearchKey(names) {
  const phrases = new Set(names.map((name) => splitTownWords(name).join(' ')));
  return `, ${[...phrases].join(', ')},`;
}

/** Returns the words of each name in searchKey. */
export function splitSearchKey(searchKey) {
  return searchKey.match(/[a-z][a-z ]*/g).map((name) => name.split(' '));
}
