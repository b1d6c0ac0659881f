import { drawSavingSweep, drawSelfSufficiencySweep } from '../../drawings/drawBatterySweep';
import { drawCashFlow } from '../../drawings/drawCashFlow';
import { drawShareBars } from '../../drawings/drawShareBars';
import { getMonthlyChart } from '../roof/monthlyChart';
import { EXAMPLE_PRICES, hasBatteryPrice } from './examplePrices';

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
    return { title, total: formatQuantity(totalKwh, 'kWh', { decimals: 0 }), segments };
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

/** Returns, for example, '€600/kWh (example) over 15 years'. */
function describeBatteryCost(inputs, batteryPricePerKwh, { t, formatCurrency, formatQuantity }) {
  const price = `${formatCurrency(batteryPricePerKwh, inputs.currencyCode)}/kWh`;
  return t('climate.sweep.cost', {
    price: hasBatteryPrice(inputs) ? price : t('climate.payback.exampleValue', { value: price }),
    life: formatQuantity(inputs.batteryLifeYears, t('climate.units.years')),
  });
}

function getBatterySweepChart(inputs, sweep, i18n) {
  const { currencyCode } = inputs;
  const { t, formatCurrency, formatNumber, formatQuantity } = i18n;
  const formatAmount = (amount) => formatCurrency(amount, currencyCode);
  const chart = {
    sweep,
    labels: {
      saving: t('climate.sweep.saving', { currency: EXAMPLE_PRICES[currencyCode].symbol }),
      cost: describeBatteryCost(inputs, sweep[1].price / sweep[1].usableKwh, i18n),
      selfSufficiency: t('climate.payback.selfSufficiency'),
    },
    formatNumber,
  };

  function describeSize({ usableKwh, annualSaving, annualCost, selfSufficiencyPercent }) {
    return t('climate.sweep.sizeDescription', {
      size: formatQuantity(usableKwh, 'kWh'),
      saving: formatAmount(annualSaving),
      cost: formatAmount(annualCost),
      share: formatQuantity(selfSufficiencyPercent, '%', { decimals: 0 }),
    });
  }

  const hasSaving = sweep.some(({ verdict }) => verdict !== 'savesNothing');
  const drawSweep = hasSaving ? drawSavingSweep : drawSelfSufficiencySweep;
  return {
    title: hasSaving ? t('climate.sweep.title') : t('climate.sweep.noSavingTitle'),
    caption: hasSaving ? t('climate.sweep.caption') : t('climate.sweep.noSavingCaption'),
    description: sweep.map(describeSize).join(' '),
    draw: (frame) => drawSweep(chart, frame),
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
