import {
  createEquipment,
  createInput,
  createInverter,
  createSystem,
  getDefaultRoofFace,
} from './createSystem';
import { changeLocation } from './siteRules';
import { addInverters } from './systemEdits';
import { listStrings } from './systemModel';

const DEFAULT_MODULE_COUNT = 10;

/** Returns the project's system or, until it has one, the empty system that it would start with. */
export function getProjectSystem({ system, location }, settings) {
  return system ?? changeLocation(createSystem(settings), null, location);
}

/** Returns an inverter with unknown ratings and cables, and the module that the project has. */
export function createBlankInverter(project, settings) {
  const { standard, inverters } = getProjectSystem(project, settings);
  const input = createInput({
    module: inverters[0]?.inputs[0].module ?? createEquipment('module'),
    moduleCount: DEFAULT_MODULE_COUNT,
    ...getDefaultRoofFace(project.location),
  });
  return createInverter(standard, {
    inputs: [input],
    acCable: { conductor: settings.defaultConductor },
  });
}

export function addBlankInverter(project, settings) {
  return addInverters(getProjectSystem(project, settings), [
    createBlankInverter(project, settings),
  ]);
}

/** Returns whether nextSystem lacks a string of the project that has measurements. */
export function removesMeasuredString({ system, testRecord }, nextSystem) {
  if (system === null || testRecord === null) {
    return false;
  }
  const nextIds = listStrings(nextSystem).map(({ id }) => id);
  return listStrings(system).some(
    ({ id }) => id in testRecord.measurementsByStringId && !nextIds.includes(id),
  );
}
