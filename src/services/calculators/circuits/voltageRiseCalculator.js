import { roundDown } from '../../calculations/tolerance';
import { calculateVoltageRise } from '../../calculations/voltageRise';
import { getDefaultPvLimit, getLengthField, getLimitField, getTypicalLength } from './cableFields';
import { getCable, getConductorFields, getDefaultCableInputs, getSizingInputs } from './cableForm';
import {
  getDerivedCurrentRows,
  getHotConductorRows,
  getLossRow,
  getMaxLengthRow,
  getPercentRow,
} from './cableRows';
import { describeCableFinding, getCableStatusLabel } from './describeCableFinding';
import {
  describeTripFinding,
  describeVoltageFinding,
  getMaxGridVoltageRow,
  getRisePicture,
  getTripRows,
} from './describeTrip';
import { getDropFormulaSteps } from './dropFormulaSteps';
import { DEFAULT_INVERTER_INPUTS, getInverterFields, validateInverterLoad } from './inverterFields';
import { getLoadField, getTypicalInverterPower } from './loadFields';
import { omitRepeatedFixes } from './omitRepeatedFixes';
import { getLoadFormulaSteps } from './powerFormulaStep';
import { getDefaultVoltage, getPowerFactorFields, getSystemFields } from './supplyFields';
import {
  getGridVoltageField,
  getNominalVoltageField,
  getTripVoltageField,
  validateTripInputs,
} from './tripFields';

function getDefaultValues(settings) {
  const cable = getDefaultCableInputs(settings);
  return {
    ...cable,
    ...DEFAULT_INVERTER_INPUTS,
    system: 'ac1',
    voltageV: getDefaultVoltage('ac1', cable),
    loadInput: 'power',
    currentA: null,
    powerW: getTypicalInverterPower(cable.standard),
    lengthM: getTypicalLength(cable.standard, { metres: 10, feet: 30 }),
    limitPercent: getDefaultPvLimit('ac1', cable),
    gridVoltageV: null,
    tripVoltageV: null,
  };
}

function getFields(inputs, i18n) {
  const isAc = inputs.system !== 'dc';
  return [
    ...getInverterFields(inputs, i18n),
    ...getSystemFields(inputs, i18n),
    getNominalVoltageField(inputs, i18n),
    getLoadField(inputs, i18n),
    getLengthField(inputs, i18n),
    getLimitField(i18n),
    ...(isAc ? [getGridVoltageField(i18n)] : []),
    ...getPowerFactorFields(inputs, i18n),
    ...getConductorFields(inputs, i18n),
    ...(isAc ? [getTripVoltageField(inputs, i18n)] : []),
  ];
}

function validateInputs(inputs, i18n) {
  const tripErrors = inputs.system === 'dc' ? {} : validateTripInputs(inputs, i18n);
  return { ...validateInverterLoad(inputs, i18n), ...tripErrors };
}

function getResultRows(inputs, result, i18n) {
  const { t, formatQuantityParts } = i18n;
  const {
    risePercent: percent,
    hotRiseV: hotV,
    hotRisePercent: hotPercent,
    conductorTempC,
  } = result;
  const label = t('circuits.results.rise');
  const lossRow = getLossRow(result, i18n);
  const systemRows =
    inputs.system === 'dc'
      ? [{ role: 'stat', ...lossRow }]
      : [
          { role: 'stat', ...getMaxGridVoltageRow(inputs, result, i18n) },
          ...getTripRows(inputs, result, i18n),
          lossRow,
        ];
  return [
    getPercentRow(
      { label: t('common.tools.voltageRise'), percent, hotPercent, conductorTempC },
      inputs,
      i18n,
    ),
    { role: 'stat', label, ...formatQuantityParts(result.riseV, 'V') },
    { role: 'stat', ...getMaxLengthRow(inputs, result, i18n) },
    ...systemRows,
    ...getDerivedCurrentRows(inputs, i18n),
    ...getHotConductorRows({ label, hotV, hotPercent }, inputs, i18n),
  ];
}

function describeFinding(finding, inputs, result, i18n) {
  if (finding.code === 'inverterTrips') {
    return describeTripFinding(finding, inputs, result, i18n);
  }
  if (finding.code === 'voltageNotNominal') {
    return describeVoltageFinding(finding, i18n);
  }
  return describeCableFinding(finding, inputs, result, i18n);
}

function getFormulaSteps(inputs, result, i18n) {
  const { t, formatNumber, formatQuantity } = i18n;
  const steps = [
    ...getDropFormulaSteps(getCable(inputs), t('common.tools.voltageRise'), i18n),
    ...getLoadFormulaSteps(inputs, i18n),
  ];
  if (result.maxGridVoltageV > 0) {
    steps.push({
      label: t('circuits.trip.maxGridVoltage'),
      formula: 'Umax = Utrip − ΔU',
      substitution: `Umax = ${formatNumber(result.tripVoltageV)} − ${formatNumber(result.riseV)} = ${formatQuantity(result.maxGridVoltageV, 'V', { decimals: 1, rounding: 'down' })}`,
    });
  }
  return steps;
}

/** Returns the limit, tightened if needed so that a cable sized to it does not trip the inverter. */
function getSizingLimit({ voltageV, limitPercent }, { gridVoltageV, tripVoltageV, tripCause }) {
  if (gridVoltageV === null || tripCause === 'grid') {
    return limitPercent;
  }
  const marginPercent = ((tripVoltageV - gridVoltageV) / voltageV) * 100;
  const roundedMarginPercent = roundDown(marginPercent * 100) / 100;
  return roundedMarginPercent > 0 ? Math.min(limitPercent, roundedMarginPercent) : limitPercent;
}

function getNextTools(inputs, result, { t }) {
  return [
    {
      toolId: 'cableBreaker',
      description: t('circuits.next.cableBreaker'),
      inputs: { ...getSizingInputs(inputs), limitPercent: getSizingLimit(inputs, result) },
    },
  ];
}

export const voltageRiseCalculator = {
  id: 'voltageRise',
  getDefaultValues,
  getFields,
  validateInputs,
  calculateResult: (inputs) => omitRepeatedFixes(calculateVoltageRise(getCable(inputs))),
  getResultRows,
  getStatusLabel: getCableStatusLabel,
  getPicture: getRisePicture,
  describeFinding,
  getFormulaSteps,
  getNextTools,
};
