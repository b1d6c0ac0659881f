import { getDesignMinTempC } from '../climate/designTemperature';
import { findNearestSite } from '../climate/sites';
import { createInput, createInverter, createSystem, getDefaultRoofFace } from './createSystem';
import { addInverters } from './systemEdits';

export const DEFAULT_MODULE_COUNT = 10;

/** Returns the design minimum in °C at location, or null without a location or a nearby site. */
export function findSiteMinTempC(location) {
  const nearest = location === null ? null : findNearestSite(location);
  return nearest === null ? null : getDesignMinTempC(nearest.site);
}

/** Lowers minTempC to the design minimum at location. A warmer site never raises it. */
export function applySiteMinTemp(system, location) {
  return { ...system, minTempC: Math.min(system.minTempC, findSiteMinTempC(location) ?? Infinity) };
}

/** Returns the project's system or, until it has one, the empty system that it would start with. */
export function getProjectSystem({ system, location }, settings) {
  return system ?? applySiteMinTemp(createSystem(settings), location);
}

/** Returns the project's system with one more inverter, whose equipment and cables are unknown. */
export function addBlankInverter(project, settings) {
  const system = getProjectSystem(project, settings);
  const input = createInput({
    moduleCount: DEFAULT_MODULE_COUNT,
    ...getDefaultRoofFace(project.location),
  });
  const acCable = { conductor: settings.defaultConductor };
  return addInverters(system, [createInverter(system.standard, { inputs: [input], acCable })]);
}
