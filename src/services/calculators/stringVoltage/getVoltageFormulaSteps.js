import { STC_TEMP_C } from '../../calculations/moduleVoltage';
import { formatStringVoltages } from './formatStringVoltages';

/** Temperatures are substituted in °C under both standards, because coefficients are in %/°C. */
export function getVoltageFormulaSteps(inputs, result, i18n) {
  const { t, formatNumber, formatQuantity, joinQuantityParts } = i18n;
  const { moduleCount, vocV, vmpV, minTempC, maxTempC } = inputs;
  const { vocCoefficientPercentPerC, vmpCoefficientPercentPerC } = inputs;
  const { coldVoc, hotVmp, coldVmp } = formatStringVoltages(inputs, result, i18n);
  const vocSymbol = t('strings.fields.voc.label');
  const vmpSymbol = t('strings.fields.vmp.label');

  function formatSubstitution(stcVoltageV, coefficientPercentPerC, tempC, resultParts) {
    const coefficient = formatNumber(coefficientPercentPerC, { decimals: 4 });
    const tempDifference = `${formatQuantity(tempC, '°C')} − ${formatQuantity(STC_TEMP_C, '°C')}`;
    const factor = `(1 + (${coefficient}/100) × (${tempDifference}))`;
    const voltage = formatNumber(stcVoltageV, { decimals: 3 });
    return `${moduleCount} × ${voltage} × ${factor} = ${joinQuantityParts(resultParts)}`;
  }

  return [
    {
      label: t('strings.voltage.coldVoc'),
      formula: `N × ${vocSymbol} × (1 + β/100 × (Tmin − 25))`,
      substitution: formatSubstitution(vocV, vocCoefficientPercentPerC, minTempC, coldVoc),
    },
    {
      label: t('strings.voltage.hotVmp'),
      formula: `N × ${vmpSymbol} × (1 + γ/100 × (Tmax − 25))`,
      substitution: formatSubstitution(vmpV, vmpCoefficientPercentPerC, maxTempC, hotVmp),
    },
    {
      label: t('strings.voltage.coldVmp'),
      formula: `N × ${vmpSymbol} × (1 + γ/100 × (Tmin − 25))`,
      substitution: formatSubstitution(vmpV, vmpCoefficientPercentPerC, minTempC, coldVmp),
    },
  ];
}
