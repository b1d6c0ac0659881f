import { getRegionalDefaults } from '../../calculations/countries';
import {
  DEFAULT_MAX_TEMP_C,
  DEFAULT_VMP_COEFFICIENT_PERCENT_PER_C,
  getDefaultMinTempC,
} from '../../calculations/stringVoltage';
import { createEquipmentField } from '../../catalog/equipmentField';
import { getStandardField } from '../circuits/cableFields';
import { getCoefficientField, validateCoefficient } from '../strings/coefficientField';
import { getModuleCountField } from '../strings/countFields';
import { getVoltageInputsOfInverter, getVoltageInputsOfModule } from '../strings/equipmentInputs';
import { getOptionalLimitField, getRatingField } from '../strings/ratingFields';
import {
  getMaxTempField,
  getMinTempField,
  getSiteTemperatureFields,
} from '../strings/temperatureFields';

export function getDefaultValues(settings) {
  const { standard } = getRegionalDefaults(settings);
  return {
    standard,
    moduleCount: 10,
    module: null,
    vocV: 49.5,
    vmpV: 41.3,
    vocCoefficientPercentPerC: -0.28,
    vmpCoefficientPercentPerC: DEFAULT_VMP_COEFFICIENT_PERCENT_PER_C,
    maxSystemVoltageV: null,
    location: null,
    minTempC: getDefaultMinTempC(standard),
    maxTempC: DEFAULT_MAX_TEMP_C,
    inverter: null,
    maxDcVoltageV: null,
    mpptMinV: null,
    mpptMaxV: null,
  };
}

export function getFields(inputs, i18n) {
  const { vocV, vmpV, vocCoefficientPercentPerC, vmpCoefficientPercentPerC } = inputs;
  const advancedFields = [
    {
      ...getCoefficientField('pmaxCoefficientPercentPerC', vmpCoefficientPercentPerC, vmpV, i18n),
      id: 'vmpCoefficientPercentPerC',
    },
    getOptionalLimitField('maxSystemVoltageV', i18n),
    getStandardField(i18n),
  ];
  return [
    getModuleCountField(i18n),
    createEquipmentField(
      { kind: 'module', inputs, getEntryInputs: getVoltageInputsOfModule },
      i18n,
    ),
    getRatingField('vocV', i18n),
    getRatingField('vmpV', i18n),
    getCoefficientField('vocCoefficientPercentPerC', vocCoefficientPercentPerC, vocV, i18n),
    getMinTempField(inputs, i18n),
    getMaxTempField(inputs, i18n),
    getOptionalLimitField('maxDcVoltageV', i18n),
    getOptionalLimitField('mpptMinV', i18n),
    getOptionalLimitField('mpptMaxV', i18n),
    createEquipmentField(
      { kind: 'inverter', inputs, getEntryInputs: getVoltageInputsOfInverter },
      i18n,
    ),
    ...getSiteTemperatureFields(inputs, i18n),
    ...advancedFields.map((field) => ({ ...field, isAdvanced: true })),
  ];
}

export function validateInputs(inputs, i18n) {
  const { t } = i18n;
  const { vocV, vmpV, minTempC, maxTempC, mpptMinV, mpptMaxV } = inputs;
  const isMpptRangeValid = mpptMinV === null || mpptMaxV === null || mpptMinV < mpptMaxV;
  return {
    vmpV: vmpV < vocV ? null : t('strings.validation.vmpNotBelowVoc'),
    vocCoefficientPercentPerC: validateCoefficient(inputs.vocCoefficientPercentPerC, vocV, i18n),
    vmpCoefficientPercentPerC: validateCoefficient(inputs.vmpCoefficientPercentPerC, vmpV, i18n),
    minTempC: minTempC < maxTempC ? null : t('strings.validation.minNotBelowMax'),
    mpptMinV: isMpptRangeValid ? null : t('strings.validation.minNotBelowMax'),
  };
}
