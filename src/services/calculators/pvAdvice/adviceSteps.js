import {
  findClimateSite,
  getYieldModeField,
  isRoofMode,
  validateClimateSite,
} from '../roof/yieldMode';
import { getConsumptionField, getPanelWpField, getSpecificYieldField } from '../systemFields';
import {
  getBatteryPresets,
  getHouseholdPresets,
  getPanelPresets,
  getRegionPresets,
} from './advicePresets';
import { getAdviceRoofFields } from './adviceRoofFields';
import { pvAdviceCalculator } from './pvAdviceCalculator';

function getConsumptionFields(inputs, i18n) {
  const { t } = i18n;
  const consumptionField = { ...getConsumptionField(inputs, i18n), isMainAnswer: true };
  return [
    {
      id: 'billingPeriod',
      type: 'choice',
      label: t('advice.fields.billingPeriod.label'),
      isLabelHidden: true,
      options: [
        { value: 'year', label: t('advice.fields.billingPeriod.year') },
        { value: 'month', label: t('advice.fields.billingPeriod.month') },
      ],
    },
    consumptionField,
    {
      id: 'presets',
      type: 'presets',
      label: t('advice.steps.consumption.presets'),
      options: getHouseholdPresets(inputs, consumptionField.unit, i18n),
    },
  ];
}

function getPanelFields(inputs, i18n) {
  return [
    { ...getPanelWpField(i18n), isMainAnswer: true },
    {
      id: 'presets',
      type: 'presets',
      label: i18n.t('advice.steps.panel.presets'),
      options: getPanelPresets(i18n),
    },
  ];
}

function getYieldFields(inputs, i18n) {
  if (isRoofMode(inputs)) {
    return [getYieldModeField(i18n), ...getAdviceRoofFields(inputs, i18n)];
  }
  return [
    getYieldModeField(i18n),
    { ...getSpecificYieldField(i18n), isMainAnswer: true },
    {
      id: 'presets',
      type: 'presets',
      label: i18n.t('advice.steps.yield.presets'),
      options: getRegionPresets(i18n),
    },
  ];
}

function getBatteryFields(inputs, i18n) {
  return [{ id: 'presets', type: 'presets', label: null, options: getBatteryPresets(i18n) }];
}

/** The wizard's steps: form definitions that share the inputs and the draft of pvAdviceCalculator. */
export const ADVICE_STEPS = [
  {
    getFields: getConsumptionFields,
    getQuestionKey: ({ billingPeriod }) =>
      billingPeriod === 'month'
        ? 'advice.steps.consumption.monthlyQuestion'
        : 'advice.steps.consumption.question',
    getTipKey: () => 'advice.steps.consumption.tip',
  },
  {
    getFields: getPanelFields,
    getQuestionKey: () => 'advice.steps.panel.question',
    getTipKey: () => 'advice.fields.panelWp.tooltip',
  },
  {
    getFields: getYieldFields,
    validateInputs: validateClimateSite,
    getQuestionKey: () => 'advice.steps.yield.question',
    getTipKey: (inputs) =>
      isRoofMode(inputs) && findClimateSite(inputs)
        ? 'advice.steps.yield.roofTip'
        : 'advice.steps.yield.tip',
  },
  {
    getFields: getBatteryFields,
    getQuestionKey: () => 'advice.steps.battery.question',
    getTipKey: () => 'advice.steps.battery.tip',
  },
].map((step) => ({
  ...step,
  id: pvAdviceCalculator.id,
  getDefaultValues: pvAdviceCalculator.getDefaultValues,
  completeInputs: pvAdviceCalculator.completeInputs,
}));
