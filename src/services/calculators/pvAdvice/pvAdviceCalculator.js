import { getRegionalDefaults } from '../../calculations/countries';
import { calculatePvAdvice, DEFAULT_RESERVE_PERCENT } from '../../calculations/pvAdvice';
import { drawSolarRoof } from '../../drawings/drawSolarRoof';
import { getAreaUnit } from '../../i18n/units';
import { describeInverterFinding } from '../inverterAdvice/describeInverterFinding';
import {
  DEFAULT_PANEL_WP,
  getAnnualKwhField,
  getPanelWpField,
  getSpecificYieldField,
} from '../systemFields';
import { getHouseholds } from './advicePresets';
import { getAdviceFormulaSteps } from './getAdviceFormulaSteps';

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
    billingPeriod: 'year',
    annualKwh: typicalHousehold.annualKwh,
    panelWp: DEFAULT_PANEL_WP,
    specificYieldKwhPerKwp: settings.specificYieldDefault,
    hasBattery: false,
    reservePercent: DEFAULT_RESERVE_PERCENT,
  };
}

function getFields(inputs, i18n) {
  const { t } = i18n;
  const answerFields = [
    getAnnualKwhField(i18n),
    getPanelWpField(i18n),
    getSpecificYieldField(i18n),
    {
      id: 'hasBattery',
      type: 'switch',
      label: t('advice.result.battery'),
      tooltip: t('advice.steps.battery.tip'),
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
  return calculatePvAdvice({ ...inputs, singlePhaseLimitKva });
}

function getResultRows(inputs, result, { t, formatQuantity, formatQuantityParts }) {
  const areaUnit = getAreaUnit(getRegionalDefaults(inputs).standard);
  const batteryParts =
    result.batteryKwh === null
      ? { value: t('advice.result.noBattery') }
      : formatQuantityParts(result.batteryKwh, 'kWh', { decimals: 1 });
  return [
    {
      role: 'primary',
      label: t('advice.result.toCover', {
        energy: formatQuantity(inputs.annualKwh, 'kWh', { decimals: 0 }),
      }),
      ...formatQuantityParts(
        result.panelCount,
        t('advice.result.panelUnit', { count: result.panelCount }),
      ),
      note: t('advice.result.note', {
        arrayPower: formatQuantity(result.installedKwp, 'kWp'),
        panelPower: formatQuantity(inputs.panelWp, 'Wp'),
      }),
    },
    {
      role: 'stat',
      label: t('advice.result.inverter'),
      ...formatQuantityParts(result.inverterKw ?? result.requiredInverterKw, 'kW', { decimals: 1 }),
    },
    { role: 'stat', label: t('advice.result.battery'), ...batteryParts },
    {
      role: 'stat',
      label: t('advice.result.annualYield'),
      ...formatQuantityParts(result.annualYieldKwh, 'kWh', { decimals: 0 }),
    },
    { label: t('advice.result.requiredPower'), ...formatQuantityParts(result.requiredKwp, 'kWp') },
    {
      label: t('advice.result.installedPower'),
      ...formatQuantityParts(result.installedKwp, 'kWp'),
    },
    {
      label: t('advice.result.roofArea'),
      ...formatQuantityParts(result.roofAreaM2, areaUnit, { decimals: 0, rounding: 'up' }),
    },
  ];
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

function getNextTools({ region, countryCode, panelWp }, { panelCount }, { t }) {
  return [
    {
      toolId: 'inverterAdvice',
      description: t('advice.result.tuneInverter'),
      inputs: { region, countryCode, arrayInput: 'panels', panelCount, panelWp },
    },
  ];
}

export const pvAdviceCalculator = {
  id: 'pvAdvice',
  getDefaultValues,
  getFields,
  calculateResult,
  getResultRows,
  getPicture,
  describeFinding,
  getFormulaSteps: getAdviceFormulaSteps,
  getNextTools,
};
