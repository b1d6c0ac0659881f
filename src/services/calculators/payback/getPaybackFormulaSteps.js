import { isAtMost } from '../../calculations/tolerance';
import { splitEnergyByPrice } from '../../climate/payback';
import { TARIFF_FORMAT, formatBatteryPaybackParts, formatPaybackParts } from './formatPayback';

export function getPaybackFormulaSteps({ currencyCode }, result, i18n) {
  const { t, formatCurrency, formatNumber, joinQuantityParts } = i18n;
  const { annualSaving, battery, paybackYears, solar, tariff, totalPrice } = result;
  const formatWhole = (value) => formatNumber(value, { decimals: 0 });
  const formatTerm = (energyKwh, price) =>
    `${formatWhole(energyKwh)} × ${formatNumber(price, TARIFF_FORMAT)}`;
  const { avoidedImportKwh, paidExportKwh } = splitEnergyByPrice(result.energyBalance, tariff);
  const period = joinQuantityParts(formatPaybackParts(paybackYears, i18n));
  const exceedsBatteryLife =
    battery !== null && paybackYears !== null && !isAtMost(paybackYears, battery.lifeYears);

  const steps = [
    {
      label: t('climate.payback.saving'),
      formula: t('climate.payback.savingFormula'),
      substitution: `${formatTerm(avoidedImportKwh, tariff.importPrice)} + ${formatTerm(paidExportKwh, tariff.exportPrice)} = ${formatCurrency(annualSaving, currencyCode)}`,
    },
    exceedsBatteryLife
      ? {
          label: t('climate.payback.period'),
          formula: t('climate.payback.latePeriodFormula'),
          substitution: `${formatWhole(totalPrice - battery.annualSaving * battery.lifeYears)} / ${formatWhole(solar.annualSaving)} → ${period}`,
        }
      : {
          label: t('climate.payback.period'),
          formula: t('climate.payback.periodFormula'),
          substitution: `${formatWhole(totalPrice)} / ${formatWhole(annualSaving)} → ${period}`,
        },
  ];
  if (battery !== null) {
    const batteryPeriod = joinQuantityParts(formatBatteryPaybackParts(battery, i18n));
    steps.push({
      label: t('climate.payback.batteryAlone'),
      formula: t('climate.payback.batteryFormula'),
      substitution: `${formatWhole(battery.price)} / (${formatWhole(battery.annualSaving)} … ${formatWhole(battery.reducedAnnualSaving)}) → ${batteryPeriod}`,
    });
  }
  return steps;
}
