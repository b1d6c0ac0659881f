import { formatBatteryPaybackParts, formatPaybackParts } from './formatPayback';

function getBatteryRows({ currencyCode }, { battery, solar }, i18n) {
  const { t, formatCurrency } = i18n;
  const [min, max] = [battery.reducedAnnualSaving, battery.annualSaving].map((amount) =>
    formatCurrency(amount, currencyCode),
  );
  return [
    {
      role: 'stat',
      label: t('climate.payback.panelsAlone'),
      ...formatPaybackParts(solar.paybackYears, i18n),
    },
    {
      role: 'stat',
      label: t('climate.payback.batteryAlone'),
      ...formatBatteryPaybackParts(battery, i18n),
    },
    {
      label: t('climate.payback.batterySaving'),
      value:
        battery.verdict === 'savesNothing' ? max : t('climate.payback.amountRange', { min, max }),
    },
  ];
}

export function getPaybackRows(inputs, result, i18n) {
  const { t, formatCurrency, formatQuantityParts } = i18n;
  const { energyBalance } = result;
  const formatEnergy = (energyKwh) => formatQuantityParts(energyKwh, 'kWh', { decimals: 0 });
  const formatPercent = (percent) => formatQuantityParts(percent, '%', { decimals: 0 });
  const amount = formatCurrency(result.annualSaving, inputs.currencyCode);
  return [
    {
      role: 'primary',
      label: t('climate.payback.period'),
      ...formatPaybackParts(result.paybackYears, i18n),
      note: result.hasExamplePrices
        ? t('climate.payback.exampleSavingNote', { amount })
        : t('climate.payback.savingNote', { amount }),
    },
    { label: t('climate.payback.saving'), value: amount },
    ...(result.battery === null ? [] : getBatteryRows(inputs, result, i18n)),
    {
      role: 'stat',
      label: t('climate.payback.selfConsumption'),
      ...formatPercent(energyBalance.selfConsumptionPercent),
    },
    {
      role: 'stat',
      label: t('climate.payback.selfSufficiency'),
      ...formatPercent(energyBalance.selfSufficiencyPercent),
    },
    {
      label: t('climate.payback.totalPrice'),
      value: formatCurrency(result.totalPrice, inputs.currencyCode),
    },
    { label: t('advice.result.annualYield'), ...formatEnergy(energyBalance.generationKwh) },
    { label: t('climate.payback.exported'), ...formatEnergy(energyBalance.exportKwh) },
    { label: t('climate.payback.imported'), ...formatEnergy(energyBalance.importKwh) },
  ];
}
