import { getRegionalDefaults } from '../../calculations/countries';
import { completeGenerationInputs, getDefaultGenerationInputs } from '../roof/generationFields';
import { validateClimateSite } from '../roof/yieldMode';
import { getDefaultBillingPeriod } from '../systemFields';
import { calculatePaybackResult } from './calculatePaybackResult';
import { describePaybackFinding } from './describePaybackFinding';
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

const DEFAULT_ANNUAL_KWH_BY_BILLING_PERIOD = { year: 4000, month: 12 * 350 };

function getDefaultValues(settings) {
  const billingPeriod = getDefaultBillingPeriod(settings);
  return {
    ...getDefaultGenerationInputs(settings),
    billingPeriod,
    annualKwh: DEFAULT_ANNUAL_KWH_BY_BILLING_PERIOD[billingPeriod],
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
  describeFinding: describePaybackFinding,
  getFormulaSteps: getPaybackFormulaSteps,
};
