import { WARNING_LIMIT_RATIO } from '../../calculations/cableDrop';
import { calculateVoltageDrop } from '../../calculations/voltageDrop';
import { drawLimitGauge } from '../../drawings/drawLimitGauge';
import { getLengthField, getLimitChanges, getLimitField, getTypicalLength } from './cableFields';
import { getCable, getConductorFields, getDefaultCableInputs, getSizingInputs } from './cableForm';
import {
  getDerivedCurrentRows,
  getHotConductorRows,
  getLimitLabel,
  getLossRow,
  getMaxLengthRow,
  getPercentRow,
} from './cableRows';
import { describeCableFinding, getCableStatusLabel } from './describeCableFinding';
import { getDropFormulaSteps } from './dropFormulaSteps';
import { formatDropPercent } from './formatDropPercent';
import { getLoadField, validateLoad } from './loadFields';
import { omitRepeatedFixes } from './omitRepeatedFixes';
import { getLoadFormulaSteps } from './powerFormulaStep';
import {
  getDefaultsForInputs,
  getDefaultVoltage,
  getPowerFactorFields,
  getSystemFields,
  getVoltageField,
} from './supplyFields';

function getDefaultLimit(system, inputs) {
  const { limits } = getDefaultsForInputs(inputs);
  return system === 'dc' ? limits.dcDropPercent : limits.acDropPercent;
}

function getDefaultValues(settings) {
  const cable = getDefaultCableInputs(settings);
  return {
    ...cable,
    system: 'dc',
    voltageV: getDefaultVoltage('dc', cable),
    loadInput: 'current',
    currentA: 10,
    powerW: null,
    lengthM: getTypicalLength(cable.standard, { metres: 30, feet: 100 }),
    limitPercent: getDefaultLimit('dc', cable),
  };
}

function getFields(inputs, i18n) {
  return [
    ...getSystemFields(inputs, i18n, (system) => getLimitChanges(system, inputs, getDefaultLimit)),
    getVoltageField(inputs, i18n),
    getLoadField(inputs, i18n),
    getLengthField(inputs, i18n),
    getLimitField(i18n),
    ...getPowerFactorFields(inputs, i18n),
    ...getConductorFields(inputs, i18n),
  ];
}

function getResultRows(inputs, result, i18n) {
  const { t, formatQuantityParts } = i18n;
  const {
    dropPercent: percent,
    hotDropV: hotV,
    hotDropPercent: hotPercent,
    conductorTempC,
  } = result;
  const label = t('circuits.results.drop');
  return [
    getPercentRow(
      { label: t('common.tools.voltageDrop'), percent, hotPercent, conductorTempC },
      inputs,
      i18n,
    ),
    { role: 'stat', label, ...formatQuantityParts(result.dropV, 'V') },
    { role: 'stat', ...getLossRow(result, i18n) },
    { role: 'stat', ...getMaxLengthRow(inputs, result, i18n) },
    ...getDerivedCurrentRows(inputs, i18n),
    ...getHotConductorRows({ label, hotV, hotPercent }, inputs, i18n),
  ];
}

function getPicture(inputs, { dropPercent, limitStatus }, i18n) {
  const { limitPercent } = inputs;
  const gauge = {
    value: dropPercent,
    limit: limitPercent,
    warningLimit: limitPercent * WARNING_LIMIT_RATIO,
    status: limitStatus,
    limitLabel: getLimitLabel(inputs, i18n),
  };
  return {
    description: i18n.t('circuits.pictures.gauge', {
      percent: formatDropPercent(dropPercent, limitPercent, i18n),
      limit: i18n.formatQuantity(limitPercent, '%'),
    }),
    draw: (frame) => drawLimitGauge(gauge, frame),
  };
}

function getFormulaSteps(inputs, result, i18n) {
  return [
    ...getDropFormulaSteps(getCable(inputs), i18n.t('common.tools.voltageDrop'), i18n),
    ...getLoadFormulaSteps(inputs, i18n),
  ];
}

function getNextTools(inputs, result, { t }) {
  return [
    {
      toolId: 'cableBreaker',
      description: t('circuits.next.cableBreaker'),
      inputs: getSizingInputs(inputs),
    },
  ];
}

export const voltageDropCalculator = {
  id: 'voltageDrop',
  getDefaultValues,
  getFields,
  validateInputs: validateLoad,
  calculateResult: (inputs) => omitRepeatedFixes(calculateVoltageDrop(getCable(inputs))),
  getResultRows,
  getStatusLabel: getCableStatusLabel,
  getPicture,
  describeFinding: describeCableFinding,
  getFormulaSteps,
  getNextTools,
};
