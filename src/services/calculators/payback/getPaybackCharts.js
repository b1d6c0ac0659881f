import { drawBatterySweep } from '../../drawings/drawBatterySweep';
import { drawCashFlow } from '../../drawings/drawCashFlow';
import { drawShareBars } from '../../drawings/drawShareBars';
import { getMonthlyChart } from '../roof/monthlyChart';
import { EXAMPLE_PRICES } from './examplePrices';

const WHOLE_NUMBER = { decimals: 0 };

export function getCashFlowPicture({ currencyCode }, { cumulativeBalances }, i18n) {
  const { t, formatCurrency, formatQuantity } = i18n;
  const lastYear = cumulativeBalances.length - 1;
  return {
    description: t('climate.payback.cashFlowDescription', {
      start: formatCurrency(cumulativeBalances[0], currencyCode),
      end: formatCurrency(cumulativeBalances[lastYear], currencyCode),
      period: formatQuantity(lastYear, t('climate.units.years')),
    }),
    draw: (frame) =>
      drawCashFlow({ cumulativeBalances, title: t('climate.payback.cashFlowTitle') }, frame),
  };
}

function getEnergyFlowChart(energyBalance, { t, formatQuantity }) {
  const { generationKwh, consumptionKwh, directKwh, chargeKwh, dischargeKwh } = energyBalance;

  function createBar(title, totalKwh, batteryKwh, gridLabel) {
    // Rounding the running total keeps the sum at 100 and agrees with the figures on the result card.
    const roundPercent = (energyKwh) =>
      totalKwh > 0 ? Math.round((100 * energyKwh) / totalKwh) : 0;
    const directPercent = roundPercent(directKwh);
    const ownPercent = roundPercent(directKwh + batteryKwh);
    const segments = [
      { name: t('climate.flows.direct'), value: directPercent, colorName: 'primary' },
      { name: t('common.tools.battery'), value: ownPercent - directPercent, colorName: 'ok' },
      { name: gridLabel, value: 100 - ownPercent, colorName: 'track' },
    ].map((segment) => ({
      ...segment,
      label: `${segment.name} ${formatQuantity(segment.value, '%')}`,
    }));
    return { title, total: formatQuantity(totalKwh, 'kWh', WHOLE_NUMBER), segments };
  }

  const bars = [
    createBar(t('climate.flows.solar'), generationKwh, chargeKwh, t('climate.flows.toGrid')),
    createBar(t('climate.flows.use'), consumptionKwh, dischargeKwh, t('climate.flows.fromGrid')),
  ];
  return {
    title: t('climate.flows.title'),
    description: bars
      .map(
        ({ title, total, segments }) =>
          `${title}, ${total}: ${segments.map(({ label }) => label).join(', ')}.`,
      )
      .join(' '),
    draw: (frame) => drawShareBars(bars, frame),
  };
}

function getBatterySweepChart({ currencyCode, batteryLifeYears }, sweep, i18n) {
  const { t, formatCurrency, formatNumber, formatQuantity } = i18n;
  const formatAmount = (amount) => formatCurrency(amount, currencyCode);
  const chart = {
    sweep,
    labels: {
      saving: t('climate.sweep.saving', { currency: EXAMPLE_PRICES[currencyCode].symbol }),
      cost: t('climate.sweep.cost', {
        life: formatQuantity(batteryLifeYears, t('climate.units.years')),
      }),
      selfSufficiency: t('climate.payback.selfSufficiency'),
    },
    formatNumber,
  };

  function describeSize({ usableKwh, annualSaving, annualCost, selfSufficiencyPercent }) {
    return t('climate.sweep.sizeDescription', {
      size: formatQuantity(usableKwh, 'kWh'),
      saving: formatAmount(annualSaving),
      cost: formatAmount(annualCost),
      share: formatQuantity(selfSufficiencyPercent, '%', WHOLE_NUMBER),
    });
  }

  return {
    title: t('climate.sweep.title'),
    caption: sweep.every(({ verdict }) => verdict === 'savesNothing')
      ? t('climate.sweep.noSavingCaption')
      : t('climate.sweep.caption'),
    description: sweep.map(describeSize).join(' '),
    draw: (frame) => drawBatterySweep(chart, frame),
  };
}

export function getPaybackCharts(inputs, result, i18n) {
  const charts = [
    getEnergyFlowChart(result.energyBalance, i18n),
    getBatterySweepChart(inputs, result.batterySweep, i18n),
  ];
  // The one-page report has room for two charts.
  return result.monthlyKwh === null
    ? charts
    : [...charts, { ...getMonthlyChart(result, i18n), isScreenOnly: true }];
}
