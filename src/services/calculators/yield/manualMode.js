import { calculateAnnualYield } from '../../calculations/annualYield';
import { DAYS_PER_YEAR } from '../../calculations/battery';
import { drawYieldScale } from '../../drawings/drawYieldScale';
import { getSpecificYieldField } from '../systemFields';

function getResultRows(inputs, { annualKwh }, { t, formatQuantityParts }) {
  return [
    {
      role: 'primary',
      label: t('advice.result.annualYield'),
      ...formatQuantityParts(annualKwh, 'kWh', { decimals: 0 }),
    },
    {
      role: 'stat',
      label: t('climate.yield.monthlyMean'),
      ...formatQuantityParts(annualKwh / 12, 'kWh', { decimals: 0 }),
    },
    {
      role: 'stat',
      label: t('climate.yield.dailyMean'),
      ...formatQuantityParts(annualKwh / DAYS_PER_YEAR, 'kWh', { decimals: 1 }),
    },
  ];
}

function getPicture({ arrayKwp }, { annualKwh }, i18n) {
  const { t, formatNumber, formatQuantity } = i18n;
  const { min, max, unit } = getSpecificYieldField(i18n);
  const value = annualKwh / arrayKwp;
  const labels = {
    valueLabel: formatQuantity(value, unit, { decimals: 0 }),
    minLabel: t('climate.yield.scaleMin', { value: formatNumber(min) }),
    maxLabel: t('climate.yield.scaleMax', { value: formatNumber(max) }),
  };
  return {
    description: t('climate.yield.scaleDescription', {
      value: labels.valueLabel,
      min: formatNumber(min),
      max: formatNumber(max),
    }),
    draw: (frame) => drawYieldScale({ value, min, max, ...labels }, frame),
  };
}

function getFormulaSteps(inputs, result, { t, formatNumber, formatQuantity }) {
  const product = `${formatNumber(inputs.arrayKwp, { decimals: 3 })} × ${formatNumber(inputs.specificYieldKwhPerKwp)}`;
  const loss = formatQuantity(inputs.lossPercent ?? 0, '%');
  return [
    {
      label: t('advice.result.annualYield'),
      formula: t('climate.yield.manualFormula'),
      substitution: `${product} × (1 − ${loss}) = ${formatQuantity(result.annualKwh, 'kWh', { decimals: 0 })}`,
    },
  ];
}

/** The members of the Yield definition for a typed specific yield. */
export const manualMode = {
  calculateResult: calculateAnnualYield,
  getResultRows,
  getPicture,
  getCharts: () => [],
  getFormulaSteps,
};
