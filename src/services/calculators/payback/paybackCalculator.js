import { getRegionalDefaults } from '../../calculations/countries';
import { completeGenerationInputs, getDefaultGenerationInputs } from '../roof/generationFields';
import { validateClimateSite } from '../roof/yieldMode';
import { calculatePaybackResult } from './calculatePaybackResult';
import { getCashFlowPicture, getPaybackCharts } from './getPaybackCharts';
import { getPaybackFields } from './getPaybackFields';
import { getPaybackFormulaSteps } from './getPaybackFormulaSteps';
import { getPaybackRows } from './getPaybackRows';

const VERDICT_LABEL_KEYS = {
  pays: 'climate.verdicts.pays',
  marginal: 'climate.verdicts.marginal',
  doesNotPay: 'climate.verdicts.doesNotPay',
  savesNothing: 'climate.verdicts.doesNotPay',
};

function getDefaultValues(settings) {
  return {
    ...getDefaultGenerationInputs(settings),
    annualKwh: 4000,
    occupancy: 'typical',
    batteryKwh: 5,
    batteryLifeYears: 15,
    currencyCode: getRegionalDefaults(settings).currencyCode,
    systemPrice: null,
    batteryPrice: null,
    importPrice: null,
    exportPrice: null,
    hasNetMetering: false,
  };
}

/** Tariffs remain valid when another tool hands over a new size; the quoted totals do not. */
function getKeptInputs({ systemPrice, batteryPrice, ...keptInputs }) {
  return keptInputs;
}

function getStatusLabel(inputs, { battery }, { t }) {
  return battery === null ? null : t(VERDICT_LABEL_KEYS[battery.verdict]);
}

function describeFinding({ code, values }, inputs, { battery }, i18n) {
  const { t, formatCurrency, formatQuantity } = i18n;
  if (code === 'referenceSeasons') {
    return { message: t('climate.payback.referenceSeasons', { site: values.siteName }) };
  }
  const fixLabel = t('climate.verdicts.removeBattery');
  if (code === 'savesNothing') {
    return {
      title: t('climate.verdicts.savesNothingTitle'),
      message: t('climate.verdicts.savesNothingMessage'),
      fixLabel,
    };
  }
  const life = formatQuantity(battery.lifeYears, t('climate.units.years'));
  return {
    title:
      code === 'marginal'
        ? t('climate.verdicts.marginalTitle', { life })
        : t('climate.verdicts.doesNotPayTitle', { life }),
    message: t('climate.verdicts.breakEven', {
      price: formatCurrency(Math.floor(battery.breakEvenPrice), inputs.currencyCode),
    }),
    fixLabel,
  };
}

export const paybackCalculator = {
  id: 'payback',
  getDefaultValues,
  getKeptInputs,
  completeInputs: completeGenerationInputs,
  getFields: getPaybackFields,
  validateInputs: validateClimateSite,
  calculateResult: calculatePaybackResult,
  getResultRows: getPaybackRows,
  getStatusLabel,
  getPicture: getCashFlowPicture,
  getCharts: getPaybackCharts,
  describeFinding,
  getFormulaSteps: getPaybackFormulaSteps,
};
