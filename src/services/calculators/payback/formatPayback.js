export const TARIFF_FORMAT = { decimals: 4, minDecimals: 2 };

const MAX_DISPLAYED_YEARS = 50;

/**
 * Returns `{ value, unit }` for a payback period in years, which is null if there is none.
 *
 * @param {object} [options] Those of formatNumber.
 */
export function formatPaybackParts(years, { t, formatNumber }, options = {}) {
  if (years === null) {
    return { value: t('climate.payback.never') };
  }
  const value =
    years > MAX_DISPLAYED_YEARS
      ? `${MAX_DISPLAYED_YEARS}+`
      : formatNumber(years, { decimals: 1, minDecimals: 1, ...options });
  return { value, unit: t('climate.units.years') };
}

/** Returns `{ value, unit }` for the range of a battery's own payback period. */
export function formatBatteryPaybackParts({ minPaybackYears, maxPaybackYears, lifeYears }, i18n) {
  const [shortest, longest] = [minPaybackYears, maxPaybackYears].map((years) =>
    formatPaybackParts(years, i18n, { upperLimit: lifeYears }),
  );
  return shortest.value === longest.value
    ? shortest
    : { ...shortest, value: `${shortest.value}–${longest.value}` };
}
