import { DEFAULT_CONDITIONS } from '../../calculations/cableRating';
import { getLengthField } from '../../calculators/circuits/cableFields';
import { createSpecField } from '../../equipment/specForm';
import { getAcSystem, getModuleCount, getRoofFaces } from '../systemModel';
import { getAcConditionFields } from './acCircuitEditor';
import {
  CHECKED_SPEC_KEYS,
  getEquipmentInputs,
  getEquipmentPicker,
  pickKeys,
  readEquipment,
  validateSpecs,
} from './equipmentFields';
import { getTotalModuleCountField } from './inputEditor';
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
import { getEquipmentFields } from './layoutEquipmentFields';
import { getRoofFaceFields, validateRoofFaces } from './roofFaceFields';
import {
  applySupplyInputs,
  getConnectionFields,
  getRuleFields,
  getSupplyInputs,
  validateRules,
} from './supplyEditor';

const AC_CONDITION_KEYS = ['conductor', ...Object.keys(DEFAULT_CONDITIONS)];
const SUMMARIZED_FIELD_IDS = [
  'conductor',
  'insulation',
  'installationMethod',
  'ambientTempC',
  'minTempC',
  'acRiseLimitPercent',
  'breakerRule',
];

function mergeRoofFaces(inputs) {
  const facesByOrientation = new Map();
  for (const face of inputs.flatMap(getRoofFaces)) {
    const key = `${face.tiltDeg}/${face.azimuthDeg}`;
    const moduleCount = face.moduleCount + (facesByOrientation.get(key)?.moduleCount ?? 0);
    facesByOrientation.set(key, { ...face, moduleCount });
  }
  return [...facesByOrientation.values()];
}

/** Returns the inputs that describe the equipment, roof and cable runs of an existing inverter. */
export function getLayoutInputs(system, inverter) {
  const [{ tiltDeg, azimuthDeg }, ...otherFaces] = mergeRoofFaces(inverter.inputs);
  const inputs = {
    ...getSupplyInputs(system),
    ...getInverterInputs(inverter),
    ...getEquipmentInputs('module', inverter.inputs[0].module),
    ...pickKeys(inverter.acCable, AC_CONDITION_KEYS),
    moduleCount: getModuleCount(inverter.inputs),
    tiltDeg,
    azimuthDeg,
    otherFaces,
    dcCable: inverter.dcCable,
    dcLengthM: inverter.dcCable.lengthM,
    acLengthM: inverter.acCable.lengthM,
  };
  const isTyped = (kind) =>
    inputs[kind] === null && CHECKED_SPEC_KEYS[kind].some((key) => inputs[key] !== null);
  return { ...inputs, typedKinds: Object.keys(CHECKED_SPEC_KEYS).filter(isTyped) };
}

/** Returns the request of suggestLayout. */
export function readLayoutRequest(inputs) {
  return {
    module: readEquipment('module', inputs),
    roofFaces: getRoofFaces({ ...inputs, stringCount: 1 }),
    inverter: {
      ...readInverterFields(inputs),
      dcCable: {
        ...inputs.dcCable,
        lengthM: inputs.topology === 'micro' ? null : inputs.dcLengthM,
      },
      acCable: { ...pickKeys(inputs, AC_CONDITION_KEYS), lengthM: inputs.acLengthM },
    },
  };
}

function getCableLengthFields(inputs, i18n) {
  const createLengthField = (id, labelKey, tooltipKey) => ({
    ...getLengthField(inputs, i18n),
    id,
    label: i18n.t(labelKey),
    tooltip: i18n.t(tooltipKey),
    // The suggestion asks for an empty length, so a fresh form shows no error.
    isOptional: true,
  });
  if (inputs.topology === 'micro') {
    return [
      createLengthField(
        'acLengthM',
        'projects.fields.acLength',
        'projects.fields.branchLengthHint',
      ),
    ];
  }
  return [
    createLengthField('dcLengthM', 'projects.fields.dcLength', 'projects.fields.dcLengthHint'),
    createLengthField('acLengthM', 'projects.fields.acLength', 'projects.fields.acLengthHint'),
  ];
}

function getFields(inputs, { system: baseSystem, location }, i18n) {
  const system = applySupplyInputs(baseSystem, inputs);
  const advancedFields = [
    createSpecField('maxPvPowerW', i18n),
    ...getAcConditionFields({ ...inputs, system: getAcSystem(inputs.phaseCount) }, i18n),
    ...getRuleFields(inputs, location, i18n),
  ];
  return [
    ...getEquipmentFields(getEquipmentPicker('module', inputs, i18n), inputs, i18n),
    ...getEquipmentFields(getInverterPicker(inputs, i18n), inputs, i18n),
    getTopologyField(inputs, i18n),
    ...(inputs.topology === 'optimizer'
      ? getEquipmentFields(getOptimizerPicker(inputs, i18n), inputs, i18n)
      : []),
    ...getTopologyDetailFields(inputs, system, i18n),
    { ...getMaxBreakerField(i18n), isAdvanced: inputs.topology !== 'micro', summary: null },
    getTotalModuleCountField(i18n),
    ...getCableLengthFields(inputs, i18n),
    ...getRoofFaceFields(inputs, { totalCount: inputs.moduleCount, allowsOtherFaces: true }, i18n),
    { id: 'supplyHeading', type: 'heading', label: i18n.t('projects.parts.supply') },
    ...getConnectionFields(inputs, i18n),
    ...getPhaseFields(inputs, system.supply, i18n),
    ...advancedFields.map((field) => ({
      ...field,
      isAdvanced: true,
      summary: SUMMARIZED_FIELD_IDS.includes(field.id) ? field.summary : null,
    })),
  ];
}

/** Returns the definition of the Suggest a layout form. context has system and location. */
export function createLayoutForm(context) {
  return {
    getFields: (inputs, i18n) => getFields(inputs, context, i18n),
    validateInputs: (inputs, i18n) => ({
      ...validateSpecs('module', inputs, i18n),
      ...validateSpecs('inverter', inputs, i18n),
      ...validateRoofFaces(inputs, inputs.moduleCount, i18n),
      ...validateRules(inputs, i18n),
    }),
  };
}
