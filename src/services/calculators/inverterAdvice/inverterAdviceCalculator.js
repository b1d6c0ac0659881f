import { getRegionalDefaults } from '../../calculations/countries';
import { INVERTER_SIZES_KW, recommendInverter } from '../../calculations/inverter';
import { checkInverterFit } from '../../calculations/inverterFit';
import { drawInverterScale } from '../../drawings/drawInverterScale';
import { getInverterLoad } from '../circuits/inverterFields';
import { describeFitFinding, FIT_STATUS_LABEL_KEYS, RATIO_FORMAT } from './chosenInverter';
import { describeInverterFinding } from './describeInverterFinding';
import { getArrayKwp, getDefaultValues, getFields } from './inverterAdviceFields';

// Without a country's limit, Voltage rise opens with three phases above this size in region EU.
const TYPICAL_SINGLE_PHASE_MAX_KW = 6;

function isGridFinding({ code }) {
  return code === 'aboveSinglePhaseLimit';
}

function calculateResult(inputs) {
  const { singlePhaseLimitKva } = getRegionalDefaults(inputs);
  const arrayKwp = getArrayKwp(inputs);
  const advice = recommendInverter({ arrayKwp, dcAcRatio: inputs.dcAcRatio, singlePhaseLimitKva });
  if (inputs.inverter === null) {
    return { ...advice, chosenDcAcRatio: null };
  }
  // A chosen inverter makes the lack of a standard size irrelevant, but not the grid's limits.
  const { dcAcRatio, status, findings } = checkInverterFit({ ...inputs, arrayKwp });
  const gridFindings = advice.findings.filter(isGridFinding);
  return {
    ...advice,
    chosenDcAcRatio: dcAcRatio,
    status,
    findings: [...findings, ...gridFindings],
  };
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
  const chosenInverterRows = inputs.inverter
    ? [
        {
          label: t('catalog.inverterFit.ratio'),
          ...formatQuantityParts(result.chosenDcAcRatio, '', RATIO_FORMAT),
        },
      ]
    : [];
  if (result.inverterKw === null) {
    return [{ ...requiredRow, role: 'primary' }, arrayRow, ...chosenInverterRows];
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
    ...chosenInverterRows,
  ];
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
  if (inputs.inverter && !isGridFinding(finding)) {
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
  if (result.inverterKw !== null) {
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
