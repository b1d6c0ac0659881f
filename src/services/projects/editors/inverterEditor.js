import { createSpecField, SPEC_FORM } from '../../equipment/specForm';
import { checkInverter } from '../checks/inverterChecks';
import { checkInverterChain } from '../checkSystem';
import { updateInverter } from '../systemEdits';
import { isSameEquipment } from '../systemModel';
import { addOtherViolations } from './addOtherViolations';
import { EDITED_SPEC_KEYS, validateSpecs } from './equipmentFields';
import {
  getInverterInputs,
  getInverterPicker,
  getMaxBreakerField,
  getOptimizerPicker,
  getPhaseFields,
  getTopologyDetailFields,
  getTopologyField,
  readInverterFields,
} from './inverterFields';

function getFields(inputs, { system }, i18n) {
  const hasOptimizers = inputs.topology === 'optimizer';
  const optimizerSpecFields = [
    { id: 'optimizerHeading', type: 'heading', label: i18n.t('catalog.kinds.optimizer') },
    ...EDITED_SPEC_KEYS.optimizer.map((key) => ({
      ...createSpecField(key, i18n),
      isFullWidth: false,
    })),
  ];
  return [
    getInverterPicker(inputs, i18n),
    getTopologyField(inputs, i18n),
    ...(hasOptimizers ? [getOptimizerPicker(inputs, i18n)] : []),
    ...getTopologyDetailFields(inputs, system, i18n),
    ...SPEC_FORM.getFields({ kind: 'inverter' }, i18n).filter(({ id }) => id !== 'inverterType'),
    ...getPhaseFields(inputs, system.supply, i18n),
    getMaxBreakerField(i18n),
    ...(hasOptimizers ? optimizerSpecFields : []),
  ];
}

/** Returns the ids of the inverters or branches that have the same model and ratings. */
function listSameEquipmentIds({ system, inverter: { equipment } }) {
  return system.inverters
    .filter((other) => equipment.model !== '' && isSameEquipment(other.equipment, equipment))
    .map(({ id }) => id);
}

/** A rating is entered once for identical inverters. Choosing another model affects only one. */
function applyInputs(system, { inverterId }, inputs) {
  const fields = readInverterFields(inputs);
  const { equipment } = fields;
  const inverters = system.inverters.map((inverter) =>
    inputs.sameEquipmentIds.includes(inverter.id) && inverter.equipment.model === equipment.model
      ? { ...inverter, equipment }
      : inverter,
  );
  return updateInverter({ ...system, inverters }, inverterId, () => fields);
}

export const inverterEditor = {
  headlineCodes: ['dcAcRatio'],
  getTitle: (_context, { t }) => t('catalog.kinds.inverter'),
  getInputs: (context) => ({
    ...getInverterInputs(context.inverter),
    sameEquipmentIds: listSameEquipmentIds(context),
  }),
  getFields,
  validateInputs: (inputs, i18n) => validateSpecs('inverter', inputs, i18n),
  applyInputs,
  listChecks: (context) =>
    addOtherViolations(
      checkInverter(context),
      checkInverterChain(context.system, context.inverter),
    ),
};
