/** Fields that describe the load. loadInput selects whether currentA or powerW is entered. */
import { convertPower } from '../../calculations/power';
import { isAtMost } from '../../calculations/tolerance';

const MAX_CURRENT_A = 1000;
// The three-phase power at the highest voltage and current, rounded up.
const MAX_POWER_W = 2600000;

/** Returns the power in W of a common residential inverter: 16 A at 230 V, or 32 A at 240 V. */
export function getTypicalInverterPower(standard) {
  return standard === 'nec' ? 7600 : 3680;
}

export function getCurrentField({ t }) {
  return {
    id: 'currentA',
    type: 'number',
    label: t('circuits.fields.current.label'),
    tooltip: t('circuits.fields.current.tooltip'),
    unit: 'A',
    max: MAX_CURRENT_A,
    decimals: 3,
  };
}

export function getPowerField({ t }) {
  return {
    id: 'powerW',
    type: 'number',
    label: t('circuits.fields.power.label'),
    tooltip: t('circuits.fields.power.tooltip'),
    unit: 'W',
    max: MAX_POWER_W,
    decimals: 2,
    allowsGrouping: true,
  };
}

/** Returns currentA and powerW of the entered load; both null while an input is missing. */
function convertLoad({ system, voltageV, powerFactor, loadInput, currentA, powerW }) {
  const enteredValue = loadInput === 'power' ? powerW : currentA;
  if (!enteredValue || !voltageV) {
    return { currentA: null, powerW: null };
  }
  const load = loadInput === 'power' ? { powerW } : { currentA };
  const converted = convertPower({ system, voltageV, powerFactor: powerFactor || 1, ...load });
  return { currentA: converted.currentA, powerW: converted.powerW };
}

/** Returns how many times the entered load is on the circuit. */
export function getLoadCount({ inverter, inverterCount }) {
  return inverter ? inverterCount : 1;
}

/** Returns the current or the power field, whose label switches to the other. */
export function getLoadField(inputs, i18n) {
  const { t } = i18n;
  const isPower = inputs.loadInput === 'power';
  const isMaxCurrentUnknown = inputs.inverter?.specs.maxAcCurrentA === null;
  const field = isPower ? getPowerField(i18n) : getCurrentField(i18n);
  return {
    ...field,
    label:
      getLoadCount(inputs) > 1
        ? t('circuits.fields.perInverter', { quantity: field.label })
        : field.label,
    hint: isPower && isMaxCurrentUnknown ? t('circuits.fields.power.unknownCurrent') : null,
    alternative: {
      label: isPower ? t('circuits.fields.current.switchTo') : t('circuits.fields.power.switchTo'),
      changes: { loadInput: isPower ? 'current' : 'power', ...convertLoad(inputs) },
    },
  };
}

/** Returns the circuit's current in A. */
export function getLoadCurrent(inputs) {
  return convertLoad(inputs).currentA * getLoadCount(inputs);
}

/** Returns the error message for a derived value above the maximum of its field, or null. */
export function validateDerivedValue(value, { max, unit }, { t, formatQuantity }) {
  return isAtMost(value, max)
    ? null
    : t('circuits.validation.derivedTooHigh', { limit: formatQuantity(max, unit) });
}

export function validateLoad(inputs, i18n) {
  const fieldId = inputs.loadInput === 'power' ? 'powerW' : 'currentA';
  return { [fieldId]: validateDerivedValue(getLoadCurrent(inputs), getCurrentField(i18n), i18n) };
}
