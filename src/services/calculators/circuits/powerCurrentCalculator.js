import { getRegionalDefaults } from '../../calculations/countries';
import { convertPower } from '../../calculations/power';
import { drawPowerTriangle } from '../../drawings/drawPowerTriangle';
import { getDefaultPvLimit } from './cableFields';
import {
  getCurrentField,
  getPowerField,
  getTypicalInverterPower,
  validateDerivedValue,
} from './loadFields';
import { getPowerFormulaStep, QUANTITIES } from './powerFormulaStep';
import { getPowerFactorFields, getSystemFields, getVoltageField } from './supplyFields';

function getDefaultValues(settings) {
  const { standard, countryCode, singlePhaseV } = getRegionalDefaults(settings);
  return {
    standard,
    countryCode,
    derivedQuantity: 'currentA',
    system: 'ac1',
    voltageV: singlePhaseV,
    powerW: getTypicalInverterPower(standard),
    currentA: null,
    powerFactor: 1,
  };
}

function getQuantityFields(inputs, i18n) {
  const fields = [getVoltageField(inputs, i18n), getPowerField(i18n), getCurrentField(i18n)];
  return {
    enteredFields: fields.filter((field) => field.id !== inputs.derivedQuantity),
    derivedField: fields.find((field) => field.id === inputs.derivedQuantity),
  };
}

function calculateResult(inputs) {
  return convertPower({ ...inputs, [inputs.derivedQuantity]: null });
}

/** Returns the changes that derive another quantity; the present result becomes an input. */
function getDerivedQuantityChanges(derivedQuantity, inputs, enteredFields) {
  const hasResult = enteredFields.every((field) => inputs[field.id] > 0);
  const previousQuantity = inputs.derivedQuantity;
  return {
    derivedQuantity,
    [previousQuantity]: hasResult ? calculateResult(inputs)[previousQuantity] : null,
  };
}

function getFields(inputs, i18n) {
  const { t } = i18n;
  const numberFields = [
    ...getQuantityFields(inputs, i18n).enteredFields,
    ...getPowerFactorFields(inputs, i18n),
  ];
  const [systemField, ...presetFields] = getSystemFields(inputs, i18n);
  return [
    {
      id: 'derivedQuantity',
      type: 'choice',
      label: t('circuits.fields.derivedQuantity.label'),
      tooltip: t('circuits.fields.derivedQuantity.tooltip'),
      valueText: null,
      options: Object.entries(QUANTITIES).map(([value, { labelKey }]) => ({
        value,
        label: t(labelKey),
      })),
      getChanges: (derivedQuantity) =>
        getDerivedQuantityChanges(derivedQuantity, inputs, numberFields),
    },
    systemField,
    ...(inputs.derivedQuantity === 'voltageV' ? [] : presetFields),
    ...numberFields,
  ];
}

function validateInputs(inputs, i18n) {
  const { derivedField } = getQuantityFields(inputs, i18n);
  return {
    powerW: validateDerivedValue(calculateResult(inputs)[derivedField.id], derivedField, i18n),
  };
}

function getResultRows(inputs, result, i18n) {
  const { enteredFields, derivedField } = getQuantityFields(inputs, i18n);
  const apparentPowerField = {
    id: 'apparentPowerVa',
    label: i18n.t('circuits.results.apparentPower'),
    unit: 'VA',
  };
  const statFields =
    inputs.system === 'dc' ? enteredFields : [...enteredFields, apparentPowerField];
  return [derivedField, ...statFields].map(({ id, label, unit }) => ({
    role: id === derivedField.id ? 'primary' : 'stat',
    label,
    ...i18n.formatQuantityParts(result[id], unit, { decimals: result[id] < 1000 ? 2 : 0 }),
  }));
}

function getPicture({ derivedQuantity }, result, { t }) {
  return {
    description: t('circuits.pictures.triangle', {
      quantity: t(QUANTITIES[derivedQuantity].labelKey),
    }),
    isInline: true,
    draw: (frame) => drawPowerTriangle(derivedQuantity, frame),
  };
}

function describeFinding({ values }, inputs, result, { t, formatQuantity }) {
  const voltage = formatQuantity(values.voltageV, 'V');
  const lineVoltage = formatQuantity(values.lineVoltageV, 'V');
  return {
    title: t('circuits.findings.phaseVoltage.title', { voltage }),
    message: t('circuits.findings.phaseVoltage.message', { lineVoltage }),
    fixLabel: t('circuits.findings.use', { value: lineVoltage }),
  };
}

function getFormulaSteps(inputs, result, i18n) {
  return [getPowerFormulaStep({ ...inputs, ...result }, inputs.derivedQuantity, i18n)];
}

function getNextTools(inputs, { voltageV, currentA }, { t }) {
  const { standard, countryCode, system, powerFactor } = inputs;
  const limitPercent = getDefaultPvLimit(system, inputs);
  return [
    {
      toolId: 'cableBreaker',
      description: t('circuits.next.cableBreaker'),
      inputs: { standard, countryCode, system, voltageV, currentA, powerFactor, limitPercent },
    },
  ];
}

export const powerCurrentCalculator = {
  id: 'powerCurrent',
  getDefaultValues,
  getFields,
  validateInputs,
  calculateResult,
  getResultRows,
  getPicture,
  describeFinding,
  getFormulaSteps,
  getNextTools,
};
