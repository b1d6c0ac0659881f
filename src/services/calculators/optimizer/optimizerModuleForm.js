import { getRegionalDefaults } from '../../calculations/countries';
import { getDefaultMinTempC } from '../../calculations/stringVoltage';
import { createEquipmentField } from '../../catalog/equipmentField';
import {
  describeUnitMismatch,
  getCoefficientField,
  validateCoefficient,
} from '../strings/coefficientField';
import { getRatingField } from '../strings/ratingFields';
import {
  formatTemperature,
  getMinTempField,
  getSiteTemperatureFields,
} from '../strings/temperatureFields';

function getDefaultValues(settings) {
  const { standard } = getRegionalDefaults(settings);
  return {
    standard,
    module: null,
    pmaxW: null,
    vocV: null,
    iscA: null,
    vocCoefficientPercentPerC: null,
    location: null,
    minTempC: getDefaultMinTempC(standard),
  };
}

function getEntryInputs({ pmaxW, vocV, iscA, vocCoefficientPercentPerC }) {
  return { pmaxW, vocV, iscA, vocCoefficientPercentPerC };
}

function getModuleField(inputs, i18n) {
  return createEquipmentField({ kind: 'module', inputs, getEntryInputs }, i18n);
}

function getFields(inputs, i18n) {
  return [
    getModuleField(inputs, i18n),
    getRatingField('pmaxW', i18n),
    getRatingField('iscA', i18n),
    getRatingField('vocV', i18n),
    getCoefficientField(
      'vocCoefficientPercentPerC',
      inputs.vocCoefficientPercentPerC,
      inputs.vocV,
      i18n,
    ),
    getMinTempField(inputs, i18n),
    ...getSiteTemperatureFields(inputs, i18n),
  ];
}

/** The module check has no warning for a unit mismatch, so the form refuses it. */
function validateInputs({ vocCoefficientPercentPerC: coefficient, vocV }, i18n) {
  return {
    vocCoefficientPercentPerC:
      describeUnitMismatch(coefficient, vocV, i18n) ?? validateCoefficient(coefficient, vocV, i18n),
  };
}

/** The form for the module that replacements are checked against. */
export const optimizerModuleForm = { getDefaultValues, getFields, validateInputs };

/** Returns the name and the values of valid inputs of optimizerModuleForm. */
export function describeModuleInputs(inputs, i18n) {
  const { formatQuantity } = i18n;
  const { label, valueText } = getModuleField(inputs, i18n);
  const values = [
    formatQuantity(inputs.pmaxW, 'W'),
    formatQuantity(inputs.vocV, 'V'),
    formatQuantity(inputs.iscA, 'A'),
    formatTemperature(inputs.minTempC, inputs.standard, i18n),
  ];
  return { title: valueText ?? label, subtitle: values.join(' · ') };
}
