const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Captures the integer part, the grouping separator, the decimal separator and the fraction.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

function parseMagnitude(text, allowsGrouping) {
  const isPlain = PLAIN_NUMBER.test(text);
  const groupedMatch = GROUPED_NUMBER.exec(text);
  // Text such as "4.000" matches both patterns; allowsGrouping selects the reading.
  if (groupedMatch && (allowsGrouping || !isPlain)) {
    const [, integerPart, groupingSeparator, decimalSeparator, fraction = ''] = groupedMatch;
    if (decimalSeparator === groupingSeparator) {
      return null;
    }
    return Number(`${integerPart.replace(/[.,]/g, '')}.${fraction}`);
  }
  return isPlain ? Number(text.replace(',', '.')) : null;
}

/**
 * Parses a typed number, identically in every language. Returns null if text is not one.
 * Comma and point are both decimal separators; with both present, the last is the decimal one.
 *
 * @param {string} text
 * @param {{ allowsGrouping?: boolean }} [options] allowsGrouping reads "4.000" and "4,000" as 4000.
 */
export function parseDecimal(text, { allowsGrouping = false } = {}) {
  const compactText = text.replace(/\s/g, '');
  const isNegative = /^[-−–]/.test(compactText);
  const magnitude = parseMagnitude(compactText.replace(/^[-−–+]/, ''), allowsGrouping);
  if (!Number.isFinite(magnitude)) {
    return null;
  }
  return isNegative && magnitude !== 0 ? -magnitude : magnitude;
}
