import { EXAMPLE_PRICES, getExamplePrices, listExamplePriceIds } from './examplePrices';
import { TARIFF_FORMAT } from './formatPayback';

const MAX_TOTAL_PRICE = 100000000;
// A tariff typed in cents exceeds this multiple of the example import price.
const MAX_TARIFF_FACTOR = 5;

/** Returns the price fields by id. An empty one uses its example value and is labelled as such. */
export function getPriceFields(inputs, { t, formatCurrency, formatNumber, formatQuantity }) {
  const { symbol, importPrice } = EXAMPLE_PRICES[inputs.currencyCode];
  const examplePrices = getExamplePrices(inputs);

  function createPriceField(field, formatPrice) {
    const isExample = listExamplePriceIds(inputs).includes(field.id);
    const priceText = formatPrice(inputs[field.id] ?? examplePrices[field.id]);
    return {
      ...field,
      type: 'number',
      isOptional: true,
      hint: isExample ? t('climate.payback.example') : null,
      valueText: isExample ? t('climate.payback.exampleValue', { value: priceText }) : priceText,
    };
  }

  function createTotalField(field) {
    const placeholder = formatNumber(examplePrices[field.id], { decimals: 0 });
    return createPriceField(
      { ...field, placeholder, unit: symbol, max: MAX_TOTAL_PRICE, allowsGrouping: true },
      (price) => formatCurrency(price, inputs.currencyCode),
    );
  }

  function createTariffField(field) {
    const placeholder = formatNumber(examplePrices[field.id], TARIFF_FORMAT);
    const unit = `${symbol}/kWh`;
    const max = MAX_TARIFF_FACTOR * importPrice;
    const priceFromCents = inputs[field.id] / 100;
    const maxMessage =
      priceFromCents <= max
        ? t('climate.payback.tariffInCents', { price: formatNumber(priceFromCents, TARIFF_FORMAT) })
        : null;
    return createPriceField({ ...field, placeholder, unit, max, maxMessage }, (price) =>
      formatQuantity(price, unit, TARIFF_FORMAT),
    );
  }

  return {
    systemPrice: createTotalField({
      id: 'systemPrice',
      label: t('climate.payback.systemPrice.label'),
      tooltip: t('climate.payback.systemPrice.tooltip'),
    }),
    batteryPrice: createTotalField({
      id: 'batteryPrice',
      label: t('climate.payback.batteryPrice.label'),
      tooltip: t('climate.payback.batteryPrice.tooltip'),
    }),
    importPrice: createTariffField({
      id: 'importPrice',
      label: t('climate.payback.importPrice.label'),
      tooltip: t('climate.payback.importPrice.tooltip'),
    }),
    exportPrice: createTariffField({
      id: 'exportPrice',
      label: inputs.hasNetMetering
        ? t('climate.payback.exportPrice.surplusLabel')
        : t('climate.payback.exportPrice.label'),
      reportLabel: inputs.hasNetMetering
        ? t('climate.payback.exportPrice.surplusReportLabel')
        : null,
      tooltip: t('climate.payback.exportPrice.tooltip'),
      min: 0,
    }),
  };
}
