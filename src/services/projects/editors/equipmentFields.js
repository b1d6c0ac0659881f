/**
 * Equipment in a form: inputs[kind] is the chosen entry or null, and each spec is an input of its
 * own. The keys of the three kinds do not overlap, so one form can hold all of them.
 */
import { SPEC_KEYS_BY_KIND } from '../../catalog/entry';
import { createEquipmentField } from '../../catalog/equipmentField';
import { SPEC_FORM } from '../../equipment/specForm';
import { createEquipment } from '../createSystem';

export const EDITED_SPEC_KEYS = {
  ...SPEC_KEYS_BY_KIND,
  optimizer: ['maxInputW', 'maxInputVoltageV', 'maxIscA', 'maxOutputCurrentA'],
};

/** The specs that a check asks for when they are unknown. */
export const CHECKED_SPEC_KEYS = {
  module: ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA', 'vocCoefficientPercentPerC'],
  inverter: [
    'acPowerW',
    'maxDcVoltageV',
    'mpptMinV',
    'mpptMaxV',
    'maxInputCurrentPerMpptA',
    'maxIscPerMpptA',
    'mpptCount',
    'phaseCount',
  ],
  optimizer: EDITED_SPEC_KEYS.optimizer,
};

export function pickKeys(source, keys) {
  return Object.fromEntries(keys.map((key) => [key, source[key]]));
}

export function getEquipmentInputs(kind, equipment) {
  return {
    [kind]: equipment.model === '' ? null : { kind, ...equipment },
    ...pickKeys(equipment.specs, EDITED_SPEC_KEYS[kind]),
  };
}

export function readEquipment(kind, inputs) {
  const entry = inputs[kind];
  return createEquipment(kind, {
    ...entry,
    specs: { ...entry?.specs, ...pickKeys(inputs, EDITED_SPEC_KEYS[kind]) },
  });
}

/**
 * Returns the picker of a kind. Choosing an entry replaces every spec; removing it keeps them.
 *
 * @param {(entry: object) => object} [getOtherChanges] Further inputs that follow the entry.
 */
export function getEquipmentPicker(kind, inputs, i18n, getOtherChanges) {
  const getEntryInputs = (specs) => pickKeys(specs, CHECKED_SPEC_KEYS[kind]);
  return {
    ...createEquipmentField({ kind, inputs, getEntryInputs }, i18n),
    getChanges: (entry) =>
      entry === null
        ? { [kind]: null }
        : {
            ...getEquipmentInputs(kind, createEquipment(kind, entry)),
            ...getOtherChanges?.(entry),
          },
  };
}

export function validateSpecs(kind, inputs, i18n) {
  return SPEC_FORM.validateInputs({ ...inputs, kind }, i18n);
}
