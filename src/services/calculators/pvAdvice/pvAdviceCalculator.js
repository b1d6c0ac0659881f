import { getRegionalDefaults } from '../../calculations/countries';
import { calculatePvAdvice, DEFAULT_RESERVE_PERCENT } from '../../calculations/pvAdvice';
import { calculateRoofAdvice } from '../../climate/roofAdvice';
import { drawSolarRoof } from '../../drawings/drawSolarRoof';
import { describeInverterFinding } from '../inverterAdvice/describeInverterFinding';
import { getMonthlyChart } from '../roof/monthlyChart';
import { DEFAULT_ORIENTATION } from '../roof/orientationFields';
import {
  findClimateSite,
  getYieldModeField,
  isRoofMode,
  validateClimateSite,
} from '../roof/yieldMode';
import {
  DEFAULT_PANEL_WP,
  getConsumptionField,
  getDefaultBillingPeriod,
  getPanelWpField,
  getSpecificYieldField,
} from '../systemFields';
import { getHouseholds } from './advicePresets';
import { completeAdviceInputs, getAdviceRoofFields } from './adviceRoofFields';
import { getAdviceFormulaSteps } from './getAdviceFormulaSteps';
import { getAdviceNextTools } from './getAdviceNextTools';
import { getAdviceRows } from './getAdviceRows';

const TIP_KEYS = {
  largeRoofArea: 'advice.tips.largeRoofArea',
  lowSpecificYield: 'advice.tips.lowSpecificYield',
  withBattery: 'advice.tips.withBattery',
  withoutBattery: 'advice.tips.withoutBattery',
};

function getDefaultValues(settings) {
  const [, typicalHousehold] = getHouseholds(settings);
  return {
    region: settings.region,
    countryCode: settings.countryCode,
    standard: getRegionalDefaults(settings).standard,
    billingPeriod: getDefaultBillingPeriod(settings),
    annualKwh: typicalHousehold.annualKwh,
    panelWp: DEFAULT_PANEL_WP,
    yieldMode: 'manual',
    specificYieldKwhPerKwp: settings.specificYieldDefault,
    location: null,
    ...DEFAULT_ORIENTATION,
    hasBattery: false,
    reservePercent: DEFAULT_RESERVE_PERCENT,
  };
}

function getFields(inputs, i18n) {
  const { t } = i18n;
  // The summary of "More options" omits the answers that the result card shows.
  const answerFields = [
    { ...getConsumptionField(inputs, i18n), summary: null },
    { ...getPanelWpField(i18n), summary: null },
    getYieldModeField(i18n),
    ...(isRoofMode(inputs) ? getAdviceRoofFields(inputs, i18n) : [getSpecificYieldField(i18n)]),
    {
      id: 'hasBattery',
      type: 'switch',
      label: t('advice.result.battery'),
      tooltip: t('advice.steps.battery.tip'),
      summary: null,
    },
  ];
  return [
    {
      id: 'reservePercent',
      type: 'number',
      label: t('advice.fields.reserve.label'),
      tooltip: t('advice.fields.reserve.tooltip'),
      unit: '%',
      min: 0,
      max: 100,
    },
    ...answerFields.map((field) => ({ ...field, isAdvanced: true })),
  ];
}

function calculateResult(inputs) {
  const { singlePhaseLimitKva } = getRegionalDefaults(inputs);
  return isRoofMode(inputs)
    ? calculateRoofAdvice({ ...inputs, singlePhaseLimitKva, site: findClimateSite(inputs) })
    : calculatePvAdvice({ ...inputs, singlePhaseLimitKva });
}

function getPicture(inputs, { panelCount }, { t }) {
  return {
    isInline: true,
    description: t('advice.result.picture', { count: panelCount }),
    draw: (frame) => drawSolarRoof({ panelCount }, frame),
  };
}

function describeFinding(finding, inputs, result, i18n) {
  const tipKey = TIP_KEYS[finding.code];
  return tipKey ? { message: i18n.t(tipKey) } : describeInverterFinding(finding, i18n);
}

function getCharts(inputs, result, i18n) {
  if (!isRoofMode(inputs)) {
    return [];
  }
  const share = i18n.formatQuantity(result.selfSufficiencyPercent, '%', { decimals: 0 });
  return [
    {
      ...getMonthlyChart(result, i18n),
      caption: i18n.t('advice.result.selfSufficiencyCaption', { share }),
    },
  ];
}

export const pvAdviceCalculator = {
  id: 'pvAdvice',
  getDefaultValues,
  completeInputs: completeAdviceInputs,
  getFields,
  validateInputs: validateClimateSite,
  calculateResult,
  getResultRows: getAdviceRows,
  getPicture,
  getCharts,
  describeFinding,
  getFormulaSteps: getAdviceFormulaSteps,
  getNextTools: getAdviceNextTools,
};
