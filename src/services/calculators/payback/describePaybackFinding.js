import { describeInverterLoss } from '../roof/describeInverterLoss';

function describeLatePayback(titleKey, { currencyCode }, battery, i18n) {
  const { t, formatCurrency, formatQuantity } = i18n;
  return {
    title: t(titleKey, { life: formatQuantity(battery.lifeYears, t('climate.units.years')) }),
    message: t('climate.verdicts.breakEven', {
      price: formatCurrency(Math.floor(battery.breakEvenPrice), currencyCode),
    }),
    fixLabel: t('climate.verdicts.removeBattery'),
  };
}

export function describePaybackFinding(finding, inputs, { battery }, i18n) {
  const { t } = i18n;
  switch (finding.code) {
    case 'marginal':
      return describeLatePayback('climate.verdicts.marginalTitle', inputs, battery, i18n);
    case 'doesNotPay':
      return describeLatePayback('climate.verdicts.doesNotPayTitle', inputs, battery, i18n);
    case 'savesNothing':
      return {
        title: t('climate.verdicts.savesNothingTitle'),
        message: t('climate.verdicts.savesNothingMessage'),
        fixLabel: t('climate.verdicts.removeBattery'),
      };
    case 'referenceSeasons':
      return { message: t('climate.payback.referenceSeasons', { site: finding.values.siteName }) };
    case 'fullCredit':
      return { message: t('climate.payback.fullCredit') };
    default:
      return describeInverterLoss(finding, i18n);
  }
}
