/** Returns the decimals that keep a percentage at three digits. */
function getDecimals(percent) {
  if (percent < 10) {
    return 2;
  }
  return percent < 100 ? 1 : 0;
}

/** Returns `{ value, unit }` of a drop or rise. One above limitPercent never reads as equal to it. */
export function formatDropPercentParts(percent, limitPercent, { formatQuantityParts }) {
  const decimals = getDecimals(percent);
  return formatQuantityParts(percent, '%', {
    decimals,
    minDecimals: decimals,
    upperLimit: limitPercent,
  });
}

export function formatDropPercent(percent, limitPercent, i18n) {
  return i18n.joinQuantityParts(formatDropPercentParts(percent, limitPercent, i18n));
}
