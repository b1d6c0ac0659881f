/** The equipment of the layout form, which shows only the specs that need the user's attention. */
import { createSpecField } from '../../equipment/specForm';
import { requiresSystemVoltage } from '../stringVoltageWindow';
import { hasRegulatedStrings } from '../systemModel';
import { CHECKED_SPEC_KEYS, validateSpecs } from './equipmentFields';
import { readInverterFields } from './inverterFields';

const REQUIRED_MESSAGE_KEYS = {
  module: 'projects.layout.moduleRequired',
  inverter: 'projects.layout.inverterRequired',
  optimizer: 'projects.layout.optimizerRequired',
};

/** The DC input limits of an inverter do not apply to regulated strings. */
const REGULATED_INVERTER_KEYS = ['acPowerW', 'mpptCount', 'phaseCount'];

function listRelevantModuleKeys({ standard, iscA, maxIscPerMpptA, maxDcVoltageV }) {
  const allowsParallelStrings = iscA !== null && maxIscPerMpptA >= 2 * iscA;
  return [
    ...CHECKED_SPEC_KEYS.module,
    ...(allowsParallelStrings ? ['maxSeriesFuseA'] : []),
    ...(requiresSystemVoltage(maxDcVoltageV, standard) ? ['maxSystemVoltageV'] : []),
  ];
}

function listRelevantInverterKeys(inputs) {
  const keys = hasRegulatedStrings(readInverterFields(inputs))
    ? REGULATED_INVERTER_KEYS
    : CHECKED_SPEC_KEYS.inverter;
  return [
    ...keys.filter((key) => inputs.topology !== 'micro' || key !== 'mpptCount'),
    'maxAcCurrentA',
  ];
}

const RELEVANT_KEY_LISTERS = {
  module: listRelevantModuleKeys,
  inverter: listRelevantInverterKeys,
  optimizer: () => CHECKED_SPEC_KEYS.optimizer,
};

/** Returns the specs that the layout uses and the chosen entry lacks. */
function listAskedKeys(kind, inputs) {
  const entry = inputs[kind];
  return RELEVANT_KEY_LISTERS[kind](inputs).filter((key) =>
    entry === null ? inputs.typedKinds.includes(kind) : entry.specs[key] === null,
  );
}

/** Returns the entry's specs that conflict with another value, or that the user has corrected. */
function listConflictingKeys(kind, inputs, i18n) {
  const correctedKeys = CHECKED_SPEC_KEYS[kind].filter((key) => {
    const entryValue = inputs[kind]?.specs[key] ?? null;
    return entryValue !== null && entryValue !== inputs[key];
  });
  const errorKeys = kind === 'optimizer' ? [] : Object.keys(validateSpecs(kind, inputs, i18n));
  return [...correctedKeys, ...errorKeys];
}

function getSpecField(key, i18n) {
  const field = createSpecField(key, i18n);
  return key === 'mpptCount'
    ? { ...field, tooltip: i18n.t('projects.checks.inputCount.rule') }
    : field;
}

/** Returns a required picker, followed by a field for each spec that is missing or in conflict. */
export function getEquipmentFields(picker, inputs, i18n) {
  const kind = picker.id;
  const keys = new Set([
    ...listAskedKeys(kind, inputs),
    ...listConflictingKeys(kind, inputs, i18n),
  ]);
  return [
    {
      ...picker,
      isOptional: inputs.typedKinds.includes(kind),
      requiredMessage: i18n.t(REQUIRED_MESSAGE_KEYS[kind]),
    },
    ...[...keys].map((key) => getSpecField(key, i18n)),
  ];
}
