import { listHighestIecAmpacities, rateIecCable } from './iecRating';
import { listHighestNecAmpacities, rateNecCable } from './necRating';

/** The installation conditions that apply where a circuit gives none. */
export const DEFAULT_CONDITIONS = {
  ambientTempC: 30,
  circuitCount: 1,
  // IEC only.
  installationMethod: 'B2',
  insulation: 'PVC',
  groundTempC: 20,
  grouping: 'bunched',
  // NEC only. null derives the value from the circuit.
  terminalTempC: null,
  conductorCount: null,
  isOnRoof: false,
};

/** Returns circuit with each null or missing installation condition set to its default. */
export function applyDefaultConditions(circuit) {
  const completeCircuit = { ...circuit };
  for (const [name, defaultValue] of Object.entries(DEFAULT_CONDITIONS)) {
    completeCircuit[name] = circuit[name] ?? defaultValue;
  }
  return completeCircuit;
}

/**
 * Returns the current rating of a cable as installed.
 *
 * @param {object} cable standard, system, conductor, crossSectionMm2, currentA, every key of
 *   DEFAULT_CONDITIONS, and optionally countryCode and breakerA.
 * @returns {object}
 *   - baseAmpacityA, temperatureFactor, groupingFactor: table values; null where there is none.
 *   - deratedAmpacityA: their product; 0 if one is null.
 *   - terminalTempC, terminalAmpacityA: the NEC terminal column; null for 'iec'.
 *   - ampacityA: the lower of deratedAmpacityA and terminalAmpacityA.
 *   - protectionLimitA: the highest rating that a protective device may have.
 *   - maxBreakerA: the largest standard rating within protectionLimitA; 0 if there is none.
 *   - protectionRule: what sets that limit: 'ampacity', 'countryCap' or 'smallConductor'.
 */
export function rateCable(cable) {
  return cable.standard === 'nec' ? rateNecCable(cable) : rateIecCable(cable);
}

/** Returns { sizeMm2, ampacityA } with the highest tabulated ampacity of each rated size. */
export function listHighestAmpacities(cable) {
  const rows =
    cable.standard === 'nec' ? listHighestNecAmpacities(cable) : listHighestIecAmpacities(cable);
  return rows.filter((row) => row.ampacityA > 0);
}
