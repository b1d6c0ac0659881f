import { LANGUAGE_DETAILS } from './languages';
import { roundForDisplay } from './roundForDisplay';
import { resolveUnit } from './units';

export const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';
const MONTH_OPTIONS = { month: 'short', year: 'numeric' };
const DATE_OPTIONS = { day: 'numeric', ...MONTH_OPTIONS };

/** Creates the number and date formatters of a language. No other module uses Intl. */
export function createFormatters(language) {
  const { localeTag, hasSpaceBeforePercent } = LANGUAGE_DETAILS[language];
  const formatsByKey = new Map();

  // Constructing an Intl format takes milliseconds on Hermes.
  function getFormat(cacheKey, Format, options) {
    if (!formatsByKey.has(cacheKey)) {
      formatsByKey.set(cacheKey, new Format(localeTag, options));
    }
    return formatsByKey.get(cacheKey);
  }

  /**
   * @param {number} value
   * @param {object} [options] Also takes the options of roundForDisplay.
   * @param {number} [options.decimals] Maximum fraction digits.
   * @param {number} [options.minDecimals] Minimum fraction digits.
   * @param {boolean} [options.hasGrouping]
   */
  function formatNumber(value, options = {}) {
    const { decimals = 2, minDecimals = 0, hasGrouping = true } = options;
    const format = getFormat(`${decimals}/${minDecimals}/${hasGrouping}`, Intl.NumberFormat, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: decimals,
      useGrouping: hasGrouping,
    });
    const rounded = roundForDisplay(value, { ...options, decimals });
    return (rounded < 0 ? MINUS_SIGN : '') + format.format(Math.abs(rounded));
  }

  /** Returns `{ value, unit }` as text, with metricValue converted to unit. */
  function formatQuantityParts(metricValue, unit, options) {
    const { symbol, convertFromMetric } = resolveUnit(unit);
    return { value: formatNumber(convertFromMetric(metricValue), options), unit: symbol };
  }

  function joinQuantityParts({ value, unit }) {
    if (!unit) {
      return value;
    }
    const isAttached = unit === '°' || (unit === '%' && !hasSpaceBeforePercent);
    return value + (isAttached ? '' : NO_BREAK_SPACE) + unit;
  }

  function formatQuantity(metricValue, unit, options) {
    return joinQuantityParts(formatQuantityParts(metricValue, unit, options));
  }

  function formatCurrency(amount, currencyCode, { decimals = 0 } = {}) {
    const format = getFormat(`${currencyCode}/${decimals}`, Intl.NumberFormat, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return format.format(roundForDisplay(amount, { decimals })).replace('-', MINUS_SIGN);
  }

  /** @param {Date|string} date An instant, shown in the device's time zone. */
  function formatDate(date) {
    return getFormat('date', Intl.DateTimeFormat, DATE_OPTIONS).format(new Date(date));
  }

  /** @param {string} isoDate 'YYYY', 'YYYY-MM' or 'YYYY-MM-DD'; the same in every time zone. */
  function formatCalendarDate(isoDate) {
    const [year, month, day] = isoDate.split('-').map(Number);
    if (!month) {
      return isoDate;
    }
    const options = { ...(day ? DATE_OPTIONS : MONTH_OPTIONS), timeZone: 'UTC' };
    const format = getFormat(day ? 'utcDate' : 'utcMonth', Intl.DateTimeFormat, options);
    return format.format(new Date(Date.UTC(year, month - 1, day ?? 1)));
  }

  function formatMonthName(monthIndex) {
    return getFormat('month', Intl.DateTimeFormat, { month: 'long' }).format(
      new Date(2000, monthIndex, 15),
    );
  }

  return {
    formatNumber,
    formatQuantity,
    formatQuantityParts,
    joinQuantityParts,
    formatCurrency,
    formatDate,
    formatCalendarDate,
    formatMonthName,
  };
}
