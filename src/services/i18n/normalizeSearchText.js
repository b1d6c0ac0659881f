const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns text in lower case without diacritics, for comparisons that ignore both. */
export function normalizeSearchText(text) {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase().replace(/ß/g, 'ss');
}
