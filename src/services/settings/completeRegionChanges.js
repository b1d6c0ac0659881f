import { getTypicalSpecificYield } from '../calculations/typicalYields';

/**
 * Returns changes to region or countryCode together with the specificYieldDefault that is typical
 * there. A specificYieldDefault that the user has edited is kept.
 */
export function completeRegionChanges(settings, changes) {
  return settings.specificYieldDefault === getTypicalSpecificYield(settings)
    ? { ...changes, specificYieldDefault: getTypicalSpecificYield({ ...settings, ...changes }) }
    : changes;
}
