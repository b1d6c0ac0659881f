import { getCountry } from './countries';

const DEFAULT_TRIP_VOLTAGE_RATIO = 1.1;

/**
 * Nominal AC supplies. voltageV is measured between the circuit's conductors, which is
 * line-to-line for a three-phase or two-pole circuit; phaseVoltageV is line-to-neutral.
 */
export const SUPPLIES = [
  { id: 'singlePhase230', system: 'ac1', voltageV: 230, phaseVoltageV: 230 },
  { id: 'splitPhase240', system: 'ac1', voltageV: 240, phaseVoltageV: 120 },
  { id: 'twoPhase220', system: 'ac1', voltageV: 220, phaseVoltageV: 127 },
  { id: 'twoPhase208', system: 'ac1', voltageV: 208, phaseVoltageV: 120 },
  { id: 'singlePhase127', system: 'ac1', voltageV: 127, phaseVoltageV: 127 },
  { id: 'singlePhase120', system: 'ac1', voltageV: 120, phaseVoltageV: 120 },
  { id: 'singlePhase277', system: 'ac1', voltageV: 277, phaseVoltageV: 277 },
  { id: 'threePhase400', system: 'ac3', voltageV: 400, phaseVoltageV: 230 },
  { id: 'threePhase380', system: 'ac3', voltageV: 380, phaseVoltageV: 220 },
  { id: 'threePhase208', system: 'ac3', voltageV: 208, phaseVoltageV: 120 },
  { id: 'threePhase480', system: 'ac3', voltageV: 480, phaseVoltageV: 277 },
  { id: 'threePhase220', system: 'ac3', voltageV: 220, phaseVoltageV: 127 },
  { id: 'threePhase230', system: 'ac3', voltageV: 230, phaseVoltageV: 133 },
];

/** Returns the SUPPLIES entry with this system and voltage, or null. */
export function findSupply({ system, voltageV }) {
  return (
    SUPPLIES.find((supply) => supply.system === system && supply.voltageV === voltageV) ?? null
  );
}

/** Returns the three-phase SUPPLIES entry with this line-to-neutral voltage, or null. */
export function findThreePhaseSupply(phaseVoltageV) {
  return (
    SUPPLIES.find((supply) => supply.system === 'ac3' && supply.phaseVoltageV === phaseVoltageV) ??
    null
  );
}

/** Returns the number of conductors that carry current in a balanced circuit. */
export function getLoadedConductorCount(system) {
  return system === 'ac3' ? 3 : 2;
}

/** Returns the nominal line-to-neutral voltage of an AC circuit. */
export function getPhaseVoltage({ system, voltageV }) {
  const supply = findSupply({ system, voltageV });
  if (supply) {
    return supply.phaseVoltageV;
  }
  return system === 'ac3' ? voltageV / Math.sqrt(3) : voltageV;
}

/**
 * Returns readingV on the basis of circuit.voltageV. A reading that is nearer to the
 * line-to-neutral voltage is scaled up: 253 V on a 230/400 V supply becomes 440 V.
 */
export function convertToCircuitBasis(readingV, circuit) {
  const phaseVoltageV = getPhaseVoltage(circuit);
  const isPhaseReading = readingV < (phaseVoltageV + circuit.voltageV) / 2;
  return isPhaseReading ? (readingV * circuit.voltageV) / phaseVoltageV : readingV;
}

/** Returns the inverter's first overvoltage stage for the nominal voltageV, on the same basis. */
export function getDefaultTripVoltage(voltageV, countryCode) {
  const country = getCountry(countryCode);
  const ratio = country
    ? country.tripVoltageV / country.singlePhaseV[0]
    : DEFAULT_TRIP_VOLTAGE_RATIO;
  return voltageV * ratio;
}
