import { getRegionalDefaults } from '../../calculations/countries';
import {
  calculateArrayKwp,
  DEFAULT_DC_AC_RATIO,
  INVERTER_SIZES_KW,
  MAX_DC_AC_RATIO,
  recommendInverter,
} from '../../calculations/inverter';
import { drawInverterScale } from '../../drawings/drawInverterScale';
import { DEFAULT_PANEL_WP, getArrayKwpField, getPanelWpField } from '../systemFields';
import { describeInverterFinding } from './describeInverterFinding';

// Without a country's limit, Voltage rise opens with three phases above this size in region EU.
const TYPICAL_SINGLE_PHASE_MAX_KW = 6;

function getDefaultValues({ region, countryCode }) {
  return {
    region,
    countryCode,
    arrayInput: 'panels',
    panelCount: 12,
    panelWp: DEFAULT_PANEL_WP,
    arrayKwp: 5.16,
    dcAcRatio: DEFAULT_DC_AC_RATIO,
  };
}

function getArrayKwp({ arrayInput, arrayKwp, panelCount, panelWp }) {
  return arrayInput === 'panels' ? calculateArrayKwp(panelCount, panelWp) : arrayKwp;
}

function getFields(inputs, i18n) {
  const { t } = i18n;
  const panelCountField = {
    id: 'panelCount',
    type: 'stepper',
    label: t('advice.fields.panelCount.label'),
    tooltip: t('advice.fields.panelCount.tooltip'),
    max: 9999,
  };
  return [
    {
      id: 'arrayInput',
      type: 'choice',
      label: t('advice.fields.arrayInput.label'),
      isLabelHidden: true,
      valueText: null,
      options: [
        { value: 'panels', label: t('advice.fields.arrayInput.panels') },
        { value: 'kwp', label: t('advice.fields.arrayInput.kwp') },
      ],
      getChanges: (arrayInput) => ({ arrayInput, arrayKwp: getArrayKwp(inputs) }),
    },
    ...(inputs.arrayInput === 'panels'
      ? [panelCountField, getPanelWpField(i18n)]
      : [getArrayKwpField(i18n)]),
    {
      id: 'dcAcRatio',
      type: 'number',
      label: t('advice.fields.dcAcRatio.label'),
      tooltip: t('advice.fields.dcAcRatio.tooltip'),
      min: 1,
      max: MAX_DC_AC_RATIO,
    },
  ];
}

function calculateResult(inputs) {
  const { singlePhaseLimitKva } = getRegionalDefaults(inputs);
  return recommendInverter({
    arrayKwp: getArrayKwp(inputs),
    dcAcRatio: inputs.dcAcRatio,
    singlePhaseLimitKva,
  });
}

function getResultRows(inputs, result, { t, formatQuantityParts }) {
  const arrayRow = {
    role: 'stat',
    label: t('advice.inverter.arrayPower'),
    ...formatQuantityParts(result.arrayKwp, 'kWp'),
  };
  const requiredRow = {
    role: 'stat',
    label: t('advice.inverter.requiredPower'),
    ...formatQuantityParts(result.requiredKw, 'kW'),
  };
  if (result.inverterKw === null) {
    return [{ ...requiredRow, role: 'primary' }, arrayRow];
  }
  return [
    {
      role: 'primary',
      label: t('advice.inverter.recommended'),
      ...formatQuantityParts(result.inverterKw, 'kW'),
    },
    arrayRow,
    requiredRow,
    {
      role: 'stat',
      label: t('advice.inverter.actualRatio'),
      ...formatQuantityParts(result.actualDcAcRatio, '', { minDecimals: 2 }),
    },
  ];
}

function getStatusLabel(inputs, { status }, { t }) {
  return status === 'ok' ? t('advice.inverter.standardSize') : t('advice.inverter.noStandardSize');
}

function getPicture(inputs, { requiredKw, inverterKw }, { t, formatNumber, formatQuantity }) {
  const power = formatQuantity(requiredKw, 'kW');
  const scale = {
    sizesKw: INVERTER_SIZES_KW,
    requiredKw,
    inverterKw,
    requiredLabel: power,
    formatSize: formatNumber,
  };
  return {
    description: t('advice.inverter.picture', { power }),
    draw: (frame) => drawInverterScale(scale, frame),
  };
}

function describeFinding(finding, inputs, result, i18n) {
  const fix = finding.fix ? { ...finding.fix, arrayInput: 'kwp' } : null;
  return { ...describeInverterFinding(finding, i18n), fix };
}

function getFormulaSteps(inputs, result, { t, formatNumber, formatQuantity }) {
  const arrayKwp = formatNumber(result.arrayKwp, { decimals: 3 });
  const steps = [];
  if (inputs.arrayInput === 'panels') {
    steps.push({
      label: t('advice.inverter.arrayPower'),
      formula: 'Pdc = n × Wp / 1000',
      substitution: `Pdc = ${inputs.panelCount} × ${formatNumber(inputs.panelWp)} / 1000 = ${formatQuantity(result.arrayKwp, 'kWp', { decimals: 3 })}`,
    });
  }
  steps.push({
    label: t('advice.inverter.requiredPower'),
    formula: 'Pac = Pdc / (DC/AC)',
    substitution: `Pac = ${arrayKwp} / ${formatNumber(inputs.dcAcRatio)} = ${formatQuantity(result.requiredKw, 'kW')}`,
  });
  if (result.inverterKw !== null) {
    steps.push({
      label: t('advice.inverter.actualRatio'),
      formula: t('advice.inverter.sizeRule'),
      substitution: `DC/AC = ${arrayKwp} / ${formatNumber(result.inverterKw)} = ${formatNumber(result.actualDcAcRatio)}`,
    });
  }
  return steps;
}

function getNextTools(inputs, { inverterKw }, { t }) {
  if (inverterKw === null) {
    return [];
  }
  const { standard, countryCode, singlePhaseV, threePhaseV, singlePhaseLimitKva } =
    getRegionalDefaults(inputs);
  const isThreePhase =
    standard === 'iec' && inverterKw > (singlePhaseLimitKva ?? TYPICAL_SINGLE_PHASE_MAX_KW);
  const supply = isThreePhase
    ? { system: 'ac3', voltageV: threePhaseV }
    : { system: 'ac1', voltageV: singlePhaseV };
  return [
    {
      toolId: 'voltageRise',
      description: t('advice.inverter.checkCable'),
      inputs: { standard, countryCode, ...supply, loadInput: 'power', powerW: inverterKw * 1000 },
    },
  ];
}

export const inverterAdviceCalculator = {
  id: 'inverterAdvice',
  getDefaultValues,
  getFields,
  calculateResult,
  getResultRows,
  getStatusLabel,
  getPicture,
  describeFinding,
  getFormulaSteps,
  getNextTools,
};
