import { DEFAULT_DC_AC_RATIO } from '../../calculations/inverter';

const MOUNTING_NAME_KEYS = {
  ventilated: 'climate.fields.mounting.ventilated',
  unventilated: 'climate.fields.mounting.unventilated',
};

/** Returns the fields under "More options". They share one summary and one row of the report. */
export function getRoofOptionFields(inputs, totalKwp, { t, formatNumber, formatQuantity }) {
  const valueTexts = [
    inputs.inverterKw === null
      ? `kWp / ${formatNumber(DEFAULT_DC_AC_RATIO)}`
      : formatQuantity(inputs.inverterKw, 'kW'),
    `${t('climate.fields.shading.label')}: ${formatQuantity(inputs.shadingLossPercent, '%')}`,
    t(MOUNTING_NAME_KEYS[inputs.mounting]),
  ];
  return [
    {
      id: 'inverterKw',
      type: 'number',
      label: t('advice.result.inverter'),
      tooltip: t('climate.fields.inverter.tooltip'),
      unit: 'kW',
      min: 0.1,
      max: 4000,
      isOptional: true,
      placeholder: formatNumber(totalKwp / DEFAULT_DC_AC_RATIO),
      valueText: valueTexts.join(' · '),
    },
    {
      id: 'shadingLossPercent',
      type: 'number',
      label: t('climate.fields.shading.label'),
      tooltip: t('climate.fields.shading.tooltip'),
      unit: '%',
      min: 0,
      max: 90,
    },
    {
      id: 'mounting',
      type: 'choice',
      label: t('climate.fields.mounting.label'),
      tooltip: t('climate.fields.mounting.tooltip'),
      options: Object.entries(MOUNTING_NAME_KEYS).map(([value, key]) => ({ value, label: t(key) })),
    },
  ].map((field) => ({ valueText: null, ...field, isAdvanced: true }));
}
