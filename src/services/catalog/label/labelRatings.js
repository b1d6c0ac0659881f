const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g;
const RATING_KEYS_BY_KIND = {
  module: ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA'],
  inverter: ['acPowerW'],
  optimizer: ['maxInputW'],
};

/**
 * Returns the set of values that the numbers in text may stand for. OCR drops decimal separators,
 * so '946' may also be 94.6 or 9.46.
 */
export function findLabelNumbers(text) {
  const numbers = new Set();
  for (const numberText of text.match(NUMBER_PATTERN) ?? []) {
    const value = Number(numberText.replace(',', '.'));
    numbers.add(value);
    if (Number.isInteger(value) && value > 100 && value % 10 !== 0) {
      numbers.add(value / 10).add(value / 100);
    }
  }
  return numbers;
}

/** Returns how many of the entry's main ratings occur in labelNumbers, under any caption. */
export function countRatingsOnLabel({ kind, specs }, labelNumbers) {
  return RATING_KEYS_BY_KIND[kind].filter((key) => labelNumbers.has(specs[key])).length;
}
