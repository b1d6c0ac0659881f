import { getDesignMinTempC } from '../climate/designTemperature';
import { findNearestSite } from '../climate/sites';
import { createSystem } from './createSystem';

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
