/** How the standard, the country and the location of a project set the values of its system. */
import { getCountry } from '../calculations/countries';
import { getDefaultMinTempC } from '../calculations/stringVoltage';
import { getDefaultsForInputs } from '../calculators/circuits/supplyFields';
import { findSiteMinTempC } from '../calculators/strings/temperatureFields';

/** Returns the standard's default, or the design minimum at location if that is colder. */
function getSiteMinTempC(standard, location) {
  return Math.min(getDefaultMinTempC(standard), findSiteMinTempC(location) ?? Infinity);
}

function getDefaultValues({ standard, countryCode, supply }, location) {
  const { breakerRule, limits, singlePhaseV, threePhaseV } = getDefaultsForInputs({
    standard,
    countryCode,
  });
  return {
    breakerRule,
    minTempC: getSiteMinTempC(standard, location),
    dcDropLimitPercent: limits.dcDropPercent,
    acRiseLimitPercent: limits.risePercent,
    voltageV: supply.phaseCount === 3 ? threePhaseV : singlePhaseV,
  };
}

/**
 * Returns system under another standard or countryCode. A value that equals its previous default
 * takes the new default; a value that the user has set stays.
 */
export function changeRules(system, ruleChanges, location) {
  const previousDefaults = getDefaultValues(system, location);
  const nextDefaults = getDefaultValues({ ...system, ...ruleChanges }, location);
  const getNextValue = (source, key) =>
    source[key] === previousDefaults[key] ? nextDefaults[key] : source[key];
  const { standard = system.standard } = ruleChanges;
  return {
    ...system,
    ...ruleChanges,
    breakerRule: standard === system.standard ? system.breakerRule : nextDefaults.breakerRule,
    minTempC: getNextValue(system, 'minTempC'),
    dcDropLimitPercent: getNextValue(system, 'dcDropLimitPercent'),
    acRiseLimitPercent: getNextValue(system, 'acRiseLimitPercent'),
    supply: { ...system.supply, voltageV: getNextValue(system.supply, 'voltageV') },
  };
}

/** A system whose cables are already chosen keeps its standard, and so does the user's country. */
function getCountryChanges(system, location) {
  const country = getCountry(location?.countryCode);
  if (country === null || location.countryCode === system.countryCode) {
    return {};
  }
  const canApplyStandard = country.wiringRules === system.standard || system.inverters.length === 0;
  return canApplyStandard
    ? { countryCode: location.countryCode, standard: country.wiringRules }
    : {};
}

/**
 * Returns system with the country's rules and the minimum temperature of location. A minTempC
 * that the user has typed is only ever lowered. Either location may be null.
 */
export function changeLocation(system, previousLocation, location) {
  const isMinTempOfPreviousSite = system.minTempC === findSiteMinTempC(previousLocation);
  const minTempC = isMinTempOfPreviousSite
    ? getSiteMinTempC(system.standard, location)
    : Math.min(system.minTempC, findSiteMinTempC(location) ?? Infinity);
  return changeRules({ ...system, minTempC }, getCountryChanges(system, location), location);
}
