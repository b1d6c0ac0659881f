import { DAYS_PER_YEAR } from '../../calculations/battery';
import { createScaledUnit } from '../../i18n/units';

const BILLING_PERIODS = {
  day: {
    dayCount: 1,
    nameKey: 'advice.fields.billingPeriod.day',
    labelKey: 'advice.fields.consumption.day',
  },
  month: {
    dayCount: DAYS_PER_YEAR / 12,
    nameKey: 'advice.fields.billingPeriod.month',
    labelKey: 'advice.fields.consumption.month',
  },
  year: {
    dayCount: DAYS_PER_YEAR,
    nameKey: 'advice.fields.billingPeriod.year',
    labelKey: 'advice.fields.consumption.year',
  },
};

export function getBatteryFields({ billingPeriod, autonomyDays }, { t }) {
  const { dayCount, labelKey } = BILLING_PERIODS[billingPeriod];
  return [
    {
      id: 'billingPeriod',
      type: 'choice',
      label: t('advice.fields.billingPeriod.label'),
      isLabelHidden: true,
      valueText: null,
      options: Object.entries(BILLING_PERIODS).map(([value, { nameKey }]) => ({
        value,
        label: t(nameKey),
      })),
    },
    {
      id: 'dailyKwh',
      type: 'number',
      label: t(labelKey),
      tooltip: t('advice.fields.consumption.tooltip'),
      unit: createScaledUnit('kWh', 1 / dayCount, 2),
      max: 1000,
      allowsGrouping: billingPeriod !== 'day',
    },
    {
      id: 'nightSharePercent',
      type: 'number',
      label: t('climate.battery.nightShare.label'),
      tooltip: t('climate.battery.nightShare.tooltip'),
      unit: '%',
      min: 1,
      max: 100,
    },
    {
      id: 'autonomyDays',
      type: 'number',
      label: t('climate.battery.autonomy.label'),
      tooltip: t('climate.battery.autonomy.tooltip'),
      unit: t('climate.units.days', { count: autonomyDays ?? 0 }),
      max: 30,
    },
    {
      id: 'depthOfDischargePercent',
      type: 'number',
      label: t('climate.battery.depthOfDischarge.label'),
      tooltip: t('climate.battery.depthOfDischarge.tooltip'),
      unit: '%',
      // A fraction such as 0.9 would give a battery 100 times too large.
      min: 10,
      max: 100,
    },
  ];
}
