import { MAX_BATTERY_KWH } from '../../climate/investment';
import { getGenerationFields } from '../roof/generationFields';
import { getConsumptionField } from '../systemFields';
import { EXAMPLE_PRICES } from './examplePrices';
import { getPriceFields } from './getPriceFields';

const OCCUPANCY_NAME_KEYS = {
  homeAllDay: 'climate.payback.occupancy.homeAllDay',
  typical: 'climate.payback.occupancy.typical',
  outAllDay: 'climate.payback.occupancy.outAllDay',
};

function describeBatteryLife({ batteryLifeYears }, { t, formatQuantity }) {
  const life = formatQuantity(batteryLifeYears, t('climate.units.years'));
  return `${t('climate.payback.batteryLife.label')}: ${life}`;
}

/** The report prints these in the rows of the consumption and the battery, to fit one page. */
function getAssumptionFields(inputs, i18n) {
  const { t } = i18n;
  return [
    {
      id: 'occupancy',
      type: 'select',
      label: t('climate.payback.occupancy.label'),
      tooltip: t('climate.payback.occupancy.tooltip'),
      summary: t(OCCUPANCY_NAME_KEYS[inputs.occupancy]),
      options: Object.entries(OCCUPANCY_NAME_KEYS).map(([value, key]) => ({
        value,
        label: t(key),
      })),
    },
    {
      id: 'batteryLifeYears',
      type: 'number',
      label: t('climate.payback.batteryLife.label'),
      tooltip: t('climate.payback.batteryLife.tooltip'),
      unit: t('climate.units.years'),
      min: 2,
      max: 30,
      summary: describeBatteryLife(inputs, i18n),
    },
    {
      id: 'currencyCode',
      type: 'select',
      label: t('climate.payback.currency.label'),
      tooltip: t('climate.payback.currency.tooltip'),
      summary: inputs.currencyCode,
      options: Object.keys(EXAMPLE_PRICES).map((code) => ({ value: code, label: code })),
    },
  ].map((field) => ({ ...field, isAdvanced: true, valueText: null }));
}

function getBatterySizeField(inputs, i18n) {
  const { t, formatQuantity } = i18n;
  return {
    id: 'batteryKwh',
    type: 'number',
    label: t('climate.payback.batteryKwh.label'),
    tooltip: t('climate.payback.batteryKwh.tooltip'),
    unit: 'kWh',
    min: 0,
    max: MAX_BATTERY_KWH,
    valueText:
      inputs.batteryKwh === 0
        ? t('advice.result.noBattery')
        : `${formatQuantity(inputs.batteryKwh, 'kWh')} · ${describeBatteryLife(inputs, i18n)}`,
  };
}

function getExportSchemeField({ t }) {
  return {
    id: 'hasNetMetering',
    type: 'choice',
    label: t('climate.payback.exportScheme.label'),
    tooltip: t('climate.payback.exportScheme.tooltip'),
    valueText: null,
    options: [
      { value: false, label: t('climate.payback.exportScheme.paid') },
      { value: true, label: t('climate.payback.exportScheme.netMetering') },
    ],
  };
}

/** Each total price follows its size, because the user has to change them together. */
export function getPaybackFields(inputs, i18n) {
  const { t, formatQuantity } = i18n;
  const consumptionField = getConsumptionField(inputs, i18n);
  const consumptionText = formatQuantity(inputs.annualKwh, consumptionField.unit, { decimals: 1 });
  const priceFields = getPriceFields(inputs, i18n);
  return [
    {
      ...consumptionField,
      isFullWidth: true,
      valueText: `${consumptionText} · ${t(OCCUPANCY_NAME_KEYS[inputs.occupancy])}`,
    },
    getBatterySizeField(inputs, i18n),
    ...(inputs.batteryKwh === 0 ? [] : [priceFields.batteryPrice]),
    { id: 'panelsHeading', type: 'heading', label: t('climate.payback.panelsHeading') },
    ...getGenerationFields(inputs, i18n),
    priceFields.systemPrice,
    { id: 'tariffsHeading', type: 'heading', label: t('climate.payback.tariffsHeading') },
    getExportSchemeField(i18n),
    priceFields.importPrice,
    priceFields.exportPrice,
    ...getAssumptionFields(inputs, i18n),
  ];
}
