import { MAX_BATTERY_KWH } from '../../climate/investment';
import { getGenerationFields } from '../roof/generationFields';
import { getAnnualKwhField } from '../systemFields';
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

      options: Object.keys(EXAMPLE_PRICES).map((code) => ({ value: code, label: code })),
    },
  ].map((field) => ({ ...field, isAdvanced: true, valueText: null }));
}

export function getPaybackFields(inputs, i18n) {
  const { t, formatQuantity } = i18n;
  return [
    {
      ...getAnnualKwhField(i18n),
      valueText: `${formatQuantity(inputs.annualKwh, 'kWh')} · ${t(OCCUPANCY_NAME_KEYS[inputs.occupancy])}`,
    },
    {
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
    },
    { id: 'panelsHeading', type: 'heading', label: t('climate.payback.panelsHeading') },
    ...getGenerationFields(inputs, i18n),
    { id: 'pricesHeading', type: 'heading', label: t('climate.payback.pricesHeading') },
    ...getPriceFields(inputs, i18n),
    ...getAssumptionFields(inputs, i18n),
  ];
}
