import { NOMINAL_EFFICIENCY } from '../../climate/acEnergy';
import { assessRoof } from '../../climate/assessRoof';
import { SYSTEM_LOSS_PERCENT } from '../../climate/dcPower';
import { YIELD_UNCERTAINTY_PERCENT } from '../../climate/roofYield';
import { drawPercentBars } from '../../drawings/drawPercentBars';
import { describeInverterLoss } from '../roof/describeInverterLoss';
import { getMonthlyChart } from '../roof/monthlyChart';
import { formatOrientation } from '../roof/orientationFields';
import { findClimateSite } from '../roof/yieldMode';

const WHOLE_NUMBER = { decimals: 0 };
const RESULT_CARD_PLOT_HEIGHT = 84;

function calculateResult(inputs) {
  return assessRoof({ ...inputs, site: findClimateSite(inputs) });
}

function getResultRows(inputs, result, i18n) {
  const { t, formatMonthName, formatNumber, formatQuantity, formatQuantityParts } = i18n;
  return [
    {
      role: 'primary',
      label: t('advice.result.annualYield'),
      ...formatQuantityParts(result.annualKwh, 'kWh', WHOLE_NUMBER),
      note: t('climate.yield.range', {
        uncertainty: formatQuantity(YIELD_UNCERTAINTY_PERCENT, '%'),
        min: formatNumber(result.minAnnualKwh, WHOLE_NUMBER),
        max: formatQuantity(result.maxAnnualKwh, 'kWh', WHOLE_NUMBER),
      }),
    },
    {
      role: 'stat',
      label: t('advice.fields.specificYield.label'),
      ...formatQuantityParts(result.specificYieldKwhPerKwp, 'kWh/kWp', WHOLE_NUMBER),
    },
    {
      role: 'stat',
      label: t('climate.yield.ofBestOrientation'),
      ...formatQuantityParts(result.roofOrientationPercent, '%', WHOLE_NUMBER),
    },
    ...result.monthlyKwh.map((energyKwh, monthIndex) => ({
      label: formatMonthName(monthIndex),
      ...formatQuantityParts(energyKwh, 'kWh', WHOLE_NUMBER),
    })),
    {
      label: t('climate.yield.clipped'),
      ...formatQuantityParts(result.clippedKwh, 'kWh', WHOLE_NUMBER),
    },
  ];
}

function getCharts({ roofFaces }, { bestOrientation, orientationPercents }, i18n) {
  const { t, formatQuantity } = i18n;
  const rows = [
    ...roofFaces.map((roofFace, index) => ({
      label: formatOrientation(roofFace, i18n),
      percent: orientationPercents[index],
    })),
    {
      label: t('climate.yield.best', { orientation: formatOrientation(bestOrientation, i18n) }),
      percent: 100,
      isReference: true,
    },
  ].map((row) => ({ ...row, percentLabel: formatQuantity(row.percent, '%', WHOLE_NUMBER) }));
  return [
    {
      title: t('climate.yield.orientationTitle'),
      description: rows.map(({ label, percentLabel }) => `${label}: ${percentLabel}.`).join(' '),
      draw: (frame) => drawPercentBars(rows, frame),
    },
  ];
}

function getFormulaSteps({ shadingLossPercent }, result, { t, formatNumber, formatQuantity }) {
  const factors = [1 - SYSTEM_LOSS_PERCENT / 100, 1 - shadingLossPercent / 100, NOMINAL_EFFICIENCY];
  const formatFactor = (factor) => formatNumber(factor, { decimals: 3 });
  const specificYield = formatNumber(result.specificYieldKwhPerKwp, { decimals: 1 });
  return [
    {
      label: t('advice.result.annualYield'),
      formula: t('climate.yield.roofFormula'),
      substitution: `${formatFactor(result.totalKwp)} × ${specificYield} = ${formatQuantity(result.annualKwh, 'kWh', WHOLE_NUMBER)}`,
    },
    {
      label: t('climate.yield.losses'),
      formula: t('climate.yield.lossesFormula'),
      substitution: `${factors.map(formatFactor).join(' × ')} = ${formatFactor(factors.reduce((product, factor) => product * factor))}`,
    },
  ];
}

export function describeRoofFinding(finding, { roofFaces }, result, i18n) {
  if (finding.code !== 'poorOrientation') {
    return describeInverterLoss(finding, i18n);
  }
  const { faceIndex, percent } = finding.values;
  return {
    message: i18n.t('climate.yield.poorOrientation', {
      orientation: formatOrientation(roofFaces[faceIndex], i18n),
      share: i18n.formatQuantity(percent, '%', WHOLE_NUMBER),
    }),
  };
}

/** The members of the Yield definition for a simulated roof. */
export const roofMode = {
  calculateResult,
  getResultRows,
  getPicture: (inputs, result, i18n) => getMonthlyChart(result, i18n, RESULT_CARD_PLOT_HEIGHT),
  getCharts,
  getFormulaSteps,
};
