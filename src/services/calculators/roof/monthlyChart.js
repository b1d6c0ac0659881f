import { drawMonthlyChart } from '../../drawings/drawMonthlyChart';

/**
 * Returns the chart of the monthly yield, with the monthly consumption as a line if it is given.
 *
 * @param {{ monthlyKwh: number[], monthlyConsumptionKwh?: number[] }} result
 */
export function getMonthlyChart({ monthlyKwh, monthlyConsumptionKwh }, i18n, plotHeight = null) {
  const { t, formatMonthName, formatNumber } = i18n;
  const formatValue = (energyKwh) => formatNumber(energyKwh, { decimals: 0 });
  const monthNames = monthlyKwh.map((_, monthIndex) => formatMonthName(monthIndex));
  const columnSeries = { label: t('climate.monthly.solar'), values: monthlyKwh };
  const lineSeries = monthlyConsumptionKwh
    ? { label: t('climate.monthly.use'), values: monthlyConsumptionKwh }
    : null;
  const monthLabels = monthNames.map((name) => name[0].toUpperCase());

  function describeSeries({ label, values }) {
    const monthTexts = values.map((value, index) => `${monthNames[index]} ${formatValue(value)}`);
    return `${label}: ${monthTexts.join('; ')}.`;
  }

  return {
    title: t('climate.monthly.title'),
    description: [columnSeries, lineSeries].filter(Boolean).map(describeSeries).join(' '),
    draw: (frame) =>
      drawMonthlyChart({ columnSeries, lineSeries, monthLabels, formatValue, plotHeight }, frame),
  };
}
