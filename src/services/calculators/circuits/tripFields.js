/** The fields of Voltage rise for the nominal, the measured and the trip voltage. */
import { convertToCircuitBasis, getDefaultTripVoltage } from '../../calculations/supplies';
import { isAtLeast, isAtMost } from '../../calculations/tolerance';
import { getVoltageField, MAX_VOLTAGE_V } from './supplyFields';

// Plausible readings and settings, relative to the nominal voltage.
const MIN_GRID_VOLTAGE_RATIO = 0.8;
const MIN_TRIP_VOLTAGE_RATIO = 1.02;
const MAX_VOLTAGE_RATIO = 1.3;

const VOLTAGE_FIELD = {
  type: 'number',
  unit: 'V',
  max: MAX_VOLTAGE_V,
  allowsGrouping: true,
  isOptional: true,
};

/** The label tells a single-phase voltageV apart from the reading that the form also takes. */
export function getNominalVoltageField(inputs, i18n) {
  const field = getVoltageField(inputs, i18n);
  return inputs.system === 'ac1'
    ? { ...field, label: i18n.t('circuits.fields.voltage.nominalLabel') }
    : field;
}

export function getGridVoltageField({ t }) {
  return {
    ...VOLTAGE_FIELD,
    id: 'gridVoltageV',
    label: t('circuits.fields.gridVoltage.label'),
    tooltip: t('circuits.fields.gridVoltage.tooltip'),
    placeholder: t('common.status.notChecked'),
  };
}

export function getTripVoltageField(inputs, { t, formatNumber, formatQuantity }) {
  const defaultV = getDefaultTripVoltage({ ...inputs, voltageV: inputs.voltageV ?? 0 });
  return {
    ...VOLTAGE_FIELD,
    id: 'tripVoltageV',
    label: t('circuits.fields.tripVoltage.label'),
    tooltip: t('circuits.fields.tripVoltage.tooltip'),
    isAdvanced: true,
    placeholder: t('circuits.fields.defaultValue', { value: formatNumber(defaultV) }),
    valueText: formatQuantity(inputs.tripVoltageV ?? defaultV, 'V'),
  };
}

function validateVoltage(readingV, minRatio, inputs, { t, formatQuantity }) {
  if (readingV === null) {
    return null;
  }
  const ratio = convertToCircuitBasis(readingV, inputs) / inputs.voltageV;
  if (isAtLeast(ratio, minRatio) && isAtMost(ratio, MAX_VOLTAGE_RATIO)) {
    return null;
  }
  return t('circuits.validation.voltageRange', {
    min: formatQuantity(inputs.voltageV * minRatio, 'V', { decimals: 0, rounding: 'up' }),
    max: formatQuantity(inputs.voltageV * MAX_VOLTAGE_RATIO, 'V', {
      decimals: 0,
      rounding: 'down',
    }),
  });
}

export function validateTripInputs(inputs, i18n) {
  return {
    gridVoltageV: validateVoltage(inputs.gridVoltageV, MIN_GRID_VOLTAGE_RATIO, inputs, i18n),
    tripVoltageV: validateVoltage(inputs.tripVoltageV, MIN_TRIP_VOLTAGE_RATIO, inputs, i18n),
  };
}
