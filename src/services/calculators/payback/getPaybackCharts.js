import { drawBatterySweep } from '../../drawings/drawBatterySweep';
import { drawCashFlow } from '../../drawings/drawCashFlow';
import { drawShareBars } from '../../drawings/drawShareBars';
import { getMonthlyChart } from '../roof/monthlyChart';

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
  function createBar(title, totalKwh, [directKwh, batteryKwh, gridKwh], gridLabel) {
    const segments = [
      { name: t('climate.flows.direct'), value: directKwh, colorName: 'primary' },
      { name: t('common.tools.battery'), value: batteryKwh, colorName: 'ok' },
      { name: gridLabel, value: gridKwh, colorName: 'track' },
    ].map((segment) => {
      const percent = totalKwh > 0 ? (100 * segment.value) / totalKwh : 0;
      return { ...segment, label: `${segment.name} ${formatQuantity(percent, '%', WHOLE_NUMBER)}` };
    });
    return { title, total: formatQuantity(totalKwh, 'kWh', WHOLE_NUMBER), segments };
  }

  const {
    generationKwh,
    consumptionKwh,
    directKwh,
    chargeKwh,
    dischargeKwh,
    exportKwh,
    importKwh,
  } = energyBalance;
  const bars = [
    createBar(
      t('climate.flows.solar'),
      generationKwh,
      [directKwh, chargeKwh, exportKwh],
      t('climate.flows.toGrid'),
    ),
    createBar(
      t('climate.flows.use'),
      consumptionKwh,
      [directKwh, dischargeKwh, importKwh],
      t('climate.flows.fromGrid'),
    ),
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
      saving: t('climate.sweep.saving'),
      cost: t('climate.sweep.cost', {
        life: formatQuantity(batteryLifeYears, t('climate.units.years')),
      }),
      selfSufficiency: t('climate.payback.selfSufficiency'),
    },
    formatAmount,
    formatSize: formatNumber,
    formatPercent: (percent) => formatNumber(percent, WHOLE_NUMBER),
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
    caption: t('climate.sweep.caption'),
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
