import { createEquipmentField } from '../../catalog/equipmentField';
import { validateLoad } from './loadFields';
import { getSystemChanges } from './supplyFields';

// No inverter is this small, so a lower value was typed in kW.
const MIN_INVERTER_POWER_W = 150;

export const DEFAULT_INVERTER_INPUTS = { inverter: null, inverterCount: 1 };

/** Prefers the maximum output current, which exceeds rated power over nominal voltage. */
export function getInverterLoad({ maxAcCurrentA, acPowerW }) {
  return maxAcCurrentA === null
    ? { loadInput: 'power', powerW: acPowerW }
    : { loadInput: 'current', currentA: maxAcCurrentA };
}

function getInverterInputs(specs, inputs) {
  const isThreePhase = specs.phaseCount === null ? inputs.system === 'ac3' : specs.phaseCount === 3;
  return { ...getSystemChanges(isThreePhase ? 'ac3' : 'ac1', inputs), ...getInverterLoad(specs) };
}

/** Returns the inverter picker and, once one is chosen, the number of them on the circuit. */
export function getInverterFields(inputs, i18n) {
  const getEntryInputs = (specs) => getInverterInputs(specs, inputs);
  const pickerField = createEquipmentField({ kind: 'inverter', inputs, getEntryInputs }, i18n);
  if (inputs.inverter === null) {
    return [pickerField];
  }
  return [
    pickerField,
    {
      id: 'inverterCount',
      type: 'stepper',
      label: i18n.t('circuits.fields.inverterCount.label'),
      tooltip: i18n.t('circuits.fields.inverterCount.tooltip'),
      max: 999,
    },
  ];
}

export function validateInverterLoad(inputs, i18n) {
  if (inputs.loadInput === 'power' && inputs.powerW < MIN_INVERTER_POWER_W) {
    return { powerW: i18n.t('circuits.validation.powerInWatts') };
  }
  return validateLoad(inputs, i18n);
}
