import { createSpecField, SPEC_FORM } from '../../equipment/specForm';
import { checkInverter } from '../checks/inverterChecks';
import { checkInverterChain } from '../checkSystem';
import { updateInverter } from '../systemEdits';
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

export const inverterEditor = {
  headlineCodes: ['dcAcRatio'],
  getTitle: (_context, { t }) => t('catalog.kinds.inverter'),
  getInputs: ({ inverter }) => getInverterInputs(inverter),
  getFields,
  validateInputs: (inputs, i18n) => validateSpecs('inverter', inputs, i18n),
  applyInputs: (system, { inverterId }, inputs) =>
    updateInverter(system, inverterId, () => readInverterFields(inputs)),
  listChecks: (context) =>
    addOtherViolations(
      checkInverter(context),
      checkInverterChain(context.system, context.inverter),
    ),
};
