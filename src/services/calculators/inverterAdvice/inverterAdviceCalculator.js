import { getRegionalDefaults } from '../../calculations/countries';
import {
  getSinglePhaseFindings,
  INVERTER_SIZES_KW,
  recommendInverter,
} from '../../calculations/inverter';
import { checkInverterFit } from '../../calculations/inverterFit';
import { drawInverterScale } from '../../drawings/drawInverterScale';
import { getInverterLoad } from '../circuits/inverterFields';
import { describeFitFinding, FIT_STATUS_LABEL_KEYS, RATIO_FORMAT } from './chosenInverter';
import { describeInverterFinding } from './describeInverterFinding';
import { getArrayKwp, getDefaultValues, getFields } from './inverterAdviceFields';

// Without a country's limit, Voltage rise opens with three phases above this size in region EU.
const TYPICAL_SINGLE_PHASE_MAX_KW = 6;

function calculateResult(inputs) {
  const { singlePhaseLimitKva } = getRegionalDefaults(inputs);
  const arrayKwp = getArrayKwp(inputs);
  const advice = recommendInverter({ arrayKwp, dcAcRatio: inputs.dcAcRatio, singlePhaseLimitKva });
  if (inputs.inverter === null) {
    return { ...advice, chosenDcAcRatio: null };
  }
  // The status and findings are those of the chosen inverter, not of the recommended size.
  const { dcAcRatio, status, findings } = checkInverterFit({ ...inputs, arrayKwp });
  const gridFindings =
    inputs.inverter.specs.phaseCount === 3
      ? []
      : getSinglePhaseFindings(inputs.acPowerW / 1000, singlePhaseLimitKva);
  return {
    ...advice,
    chosenDcAcRatio: dcAcRatio,
    status,
    findings: [...findings, ...gridFindings],
  };
}

function assignRoles(rows) {
  return rows
    .filter(Boolean)
    .map((row, index) => ({ ...row, role: index === 0 ? 'primary' : 'stat' }));
}

/** The status badge stands beside the primary row, so a chosen inverter's ratio comes first. */
function getResultRows(inputs, result, { t, formatQuantityParts }) {
  const createRow = (label, value, unit, format) =>
    value === null ? null : { label, ...formatQuantityParts(value, unit, format) };
  const arrayRow = createRow(t('advice.inverter.arrayPower'), result.arrayKwp, 'kWp');
  const requiredRow = createRow(t('advice.inverter.requiredPower'), result.requiredKw, 'kW');
  if (inputs.inverter) {
    return assignRoles([
      createRow(t('catalog.inverterFit.ratio'), result.chosenDcAcRatio, '', RATIO_FORMAT),
      arrayRow,
      requiredRow,
      createRow(t('advice.inverter.standardSize'), result.inverterKw, 'kW'),
    ]);
  }
  if (result.inverterKw === null) {
    return assignRoles([requiredRow, arrayRow]);
  }
  return assignRoles([
    createRow(t('advice.inverter.recommended'), result.inverterKw, 'kW'),
    arrayRow,
    requiredRow,
    createRow(t('advice.inverter.actualRatio'), result.actualDcAcRatio, '', { minDecimals: 2 }),
  ]);
}

function getStatusLabel(inputs, { status }, { t }) {
  if (inputs.inverter) {
    return t(FIT_STATUS_LABEL_KEYS[status]);
  }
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
  if (inputs.inverter && finding.code !== 'aboveSinglePhaseLimit') {
    return describeFitFinding(finding, inputs, i18n);
  }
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
  if (inputs.inverter) {
    const acPowerKw = formatNumber(inputs.acPowerW / 1000, { decimals: 3 });
    steps.push({
      label: t('catalog.inverterFit.ratio'),
      formula: 'DC/AC = Pdc / Pinv',
      substitution: `DC/AC = ${arrayKwp} / ${acPowerKw} = ${formatNumber(result.chosenDcAcRatio, RATIO_FORMAT)}`,
    });
  } else if (result.inverterKw !== null) {
    steps.push({
      label: t('advice.inverter.actualRatio'),
      formula: t('advice.inverter.sizeRule'),
      substitution: `DC/AC = ${arrayKwp} / ${formatNumber(result.inverterKw)} = ${formatNumber(result.actualDcAcRatio)}`,
    });
  }
  return steps;
}

/** Hands over a chosen inverter with its maximum current, unless its power was edited. */
function getLoad({ inverter, acPowerW }, inverterKw) {
  return inverter?.specs.acPowerW === acPowerW
    ? { inverter, ...getInverterLoad(inverter.specs) }
    : { loadInput: 'power', powerW: inverterKw * 1000 };
}

function getNextTools(inputs, result, { t }) {
  const inverterKw = inputs.inverter ? inputs.acPowerW / 1000 : result.inverterKw;
  if (inverterKw === null) {
    return [];
  }
  const { standard, countryCode, singlePhaseV, threePhaseV, singlePhaseLimitKva } =
    getRegionalDefaults(inputs);
  const isTypicallyThreePhase =
    standard === 'iec' && inverterKw > (singlePhaseLimitKva ?? TYPICAL_SINGLE_PHASE_MAX_KW);
  const phaseCount = inputs.inverter?.specs.phaseCount ?? (isTypicallyThreePhase ? 3 : 1);
  const supply =
    phaseCount === 3
      ? { system: 'ac3', voltageV: threePhaseV }
      : { system: 'ac1', voltageV: singlePhaseV };
  return [
    {
      toolId: 'voltageRise',
      description: t('advice.inverter.checkCable'),
      inputs: { standard, countryCode, ...supply, ...getLoad(inputs, inverterKw) },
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
