import { getGenerationFields } from '../roof/generationFields';
import { getAnnualKwhField } from '../systemFields';
import { EXAMPLE_PRICES, getExamplePrices } from './examplePrices';

// A tariff typed in cents exceeds this multiple of the example import price.
const MAX_TARIFF_FACTOR = 5;

/** Returns the price fields. An empty one uses its example value and is labelled as an example. */
function getPriceFields(inputs, { t, formatNumber, formatQuantity }) {
  const { symbol, importPrice } = EXAMPLE_PRICES[inputs.currencyCode];
  const examplePrices = getExamplePrices(inputs);
  const totalFormat = { unit: symbol, decimals: 2, max: 100000000, allowsGrouping: true };
  const tariffFormat = { unit: `${symbol}/kWh`, decimals: 4, max: MAX_TARIFF_FACTOR * importPrice };

  function createPriceField(field) {
    const examplePrice = examplePrices[field.id];
    const priceField = {
      type: 'number',
      isOptional: true,
      placeholder: formatNumber(examplePrice),
      ...field,
    };
    if (inputs[field.id] !== null) {
      return priceField;
    }
    return {
      ...priceField,
      hint: t('climate.payback.example'),
      valueText: t('climate.payback.exampleValue', {
        value: formatQuantity(examplePrice, field.unit),
      }),
    };
  }

  const batteryPriceField = createPriceField({
    id: 'batteryPrice',
    label: t('climate.payback.batteryPrice.label'),
    tooltip: t('climate.payback.batteryPrice.tooltip'),
    ...totalFormat,
  });
  return [
    createPriceField({
      id: 'systemPrice',
      label: t('climate.payback.systemPrice.label'),
      tooltip: t('climate.payback.systemPrice.tooltip'),
      ...totalFormat,
    }),
    ...(inputs.batteryKwh === 0 ? [] : [batteryPriceField]),
    {
      id: 'hasNetMetering',
      type: 'choice',
      label: t('climate.payback.exportScheme.label'),
      tooltip: t('climate.payback.exportScheme.tooltip'),
      options: [
        { value: false, label: t('climate.payback.exportScheme.paid') },
        { value: true, label: t('climate.payback.exportScheme.netMetering') },
      ],
    },
    createPriceField({
      id: 'importPrice',
      label: t('climate.payback.importPrice.label'),
      tooltip: t('climate.payback.importPrice.tooltip'),
      ...tariffFormat,
    }),
    createPriceField({
      id: 'exportPrice',
      label: inputs.hasNetMetering
        ? t('climate.payback.exportPrice.surplusLabel')
        : t('climate.payback.exportPrice.label'),
      tooltip: t('climate.payback.exportPrice.tooltip'),
      min: 0,
      ...tariffFormat,
    }),
  ];
}

function getAssumptionFields({ t }) {
  return [
    {
      id: 'occupancy',
      type: 'select',
      label: t('climate.payback.occupancy.label'),
      tooltip: t('climate.payback.occupancy.tooltip'),
      options: [
        { value: 'homeAllDay', label: t('climate.payback.occupancy.homeAllDay') },
        { value: 'typical', label: t('climate.payback.occupancy.typical') },
        { value: 'outAllDay', label: t('climate.payback.occupancy.outAllDay') },
      ],
    },
    {
      id: 'batteryLifeYears',
      type: 'number',
      label: t('climate.payback.batteryLife.label'),
      tooltip: t('climate.payback.batteryLife.tooltip'),
      unit: t('climate.units.years'),
      min: 2,
      max: 30,
    },
    {
      id: 'currencyCode',
      type: 'select',
      label: t('climate.payback.currency.label'),
      tooltip: t('climate.payback.currency.tooltip'),
      valueText: null,
      options: Object.keys(EXAMPLE_PRICES).map((code) => ({ value: code, label: code })),
    },
  ].map((field) => ({ ...field, isAdvanced: true }));
}

export function getPaybackFields(inputs, i18n) {
  const { t } = i18n;
  return [
    getAnnualKwhField(i18n),
    {
      id: 'batteryKwh',
      type: 'number',
      label: t('climate.payback.batteryKwh.label'),
      tooltip: t('climate.payback.batteryKwh.tooltip'),
      unit: 'kWh',
      min: 0,
      max: 1000,
    },
    { id: 'panelsHeading', type: 'heading', label: t('climate.payback.panelsHeading') },
    ...getGenerationFields(inputs, i18n),
    { id: 'pricesHeading', type: 'heading', label: t('climate.payback.pricesHeading') },
    ...getPriceFields(inputs, i18n),
    ...getAssumptionFields(i18n),
  ];
}
