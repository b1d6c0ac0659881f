import { STRING_FUSE_RULES } from '../../calculations/stringFuse';
import { getModuleCountField, getStringCountField } from '../../calculators/strings/countFields';
import { SPEC_FORM } from '../../equipment/specForm';
import { checkInput, checkInverterCircuits } from '../checkSystem';
import { updateInverter } from '../systemEdits';
import { getModuleCount, isSameEquipment } from '../systemModel';
import { MAX_ARRAY_MODULE_COUNT, MAX_STRING_COUNT } from '../systemSchema';
import { getInputName } from '../text/describeParts';
import { addOtherViolations } from './addOtherViolations';
import {
  getEquipmentInputs,
  getEquipmentPicker,
  pickKeys,
  readEquipment,
  validateSpecs,
} from './equipmentFields';
import { includeValue } from './includeValue';
import { getRoofFaceFields, validateRoofFaces } from './roofFaceFields';

const INPUT_KEYS = ['moduleCount', 'stringCount', 'fuseA', 'tiltDeg', 'azimuthDeg', 'otherFaces'];

export function getTotalModuleCountField({ t }) {
  return {
    id: 'moduleCount',
    type: 'stepper',
    label: t('projects.fields.moduleCount'),
    max: MAX_ARRAY_MODULE_COUNT,
  };
}

function getFuseField({ fuseA }, standard, { t, formatQuantity }) {
  const ratingsA = includeValue(STRING_FUSE_RULES[standard].ratingsA, fuseA);
  return {
    id: 'fuseA',
    type: 'select',
    label: t('projects.checks.stringFuse.title'),
    tooltip: t('projects.checks.stringFuse.rule'),
    options: [
      { value: null, label: t('projects.values.noFuse') },
      ...ratingsA.map((value) => ({ value, label: formatQuantity(value, 'A') })),
    ],
  };
}

function getCountFields(inputs, { system, inverter }, i18n) {
  if (inverter.topology === 'micro') {
    return [getTotalModuleCountField(i18n)];
  }
  const hasFuseField = inputs.stringCount > 1 || inputs.fuseA !== null;
  return [
    getModuleCountField(i18n),
    { ...getStringCountField(i18n), max: MAX_STRING_COUNT },
    ...(hasFuseField ? [getFuseField(inputs, system.standard, i18n)] : []),
  ];
}

function applyInputs(system, { inverterId, inputId }, inputs) {
  const module = readEquipment('module', inputs);
  const editInput = (input) => {
    if (input.id === inputId) {
      return { ...input, ...pickKeys(inputs, INPUT_KEYS), module };
    }
    return {
      ...input,
      module: inputs.isModuleShared
        ? module
        : (inputs.initialModulesById[input.id] ?? input.module),
    };
  };
  return updateInverter(system, inverterId, (inverter) => ({
    inputs: inverter.inputs.map(editInput),
  }));
}

/** Splitting a branch would remove the input being edited, so that fix is not offered here. */
function listChecks(context) {
  const circuitChecks = checkInverterCircuits({ ...context, input: null }).map((check) =>
    check.code === 'branchSize' ? { ...check, fix: null } : check,
  );
  return addOtherViolations(checkInput(context), circuitChecks);
}

export const inputEditor = {
  headlineCodes: ['coldVoc', 'stringPower'],
  getTitle: ({ inverter, input }, i18n) => getInputName(inverter, input, i18n),
  getInputs: ({ inverter, input }) => ({
    ...pickKeys(input, INPUT_KEYS),
    ...(inverter.topology === 'micro'
      ? { moduleCount: getModuleCount([input]), stringCount: 1 }
      : {}),
    ...getEquipmentInputs('module', input.module),
    // Switching isModuleShared off gives the other inputs their own modules back.
    initialModulesById: Object.fromEntries(inverter.inputs.map(({ id, module }) => [id, module])),
    isModuleShared: inverter.inputs.every(({ module }) => isSameEquipment(module, input.module)),
  }),
  getFields: (inputs, context, i18n) => [
    getEquipmentPicker('module', inputs, i18n),
    ...(context.inverter.inputs.length > 1
      ? [{ id: 'isModuleShared', type: 'switch', label: i18n.t('projects.fields.sharedModule') }]
      : []),
    ...getCountFields(inputs, context, i18n),
    ...getRoofFaceFields(
      inputs,
      {
        totalCount: getModuleCount([inputs]),
        allowsOtherFaces: context.inverter.topology === 'optimizer',
      },
      i18n,
    ),
    ...SPEC_FORM.getFields({ kind: 'module' }, i18n),
  ],
  validateInputs: (inputs, i18n) => ({
    ...validateSpecs('module', inputs, i18n),
    ...validateRoofFaces(inputs, getModuleCount([inputs]), i18n),
  }),
  applyInputs,
  listChecks,
};
