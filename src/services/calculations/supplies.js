import { getCountry, getDefaultCountry } from './countries';
import { isAtLeast, isAtMost } from './tolerance';

const DEFAULT_TRIP_VOLTAGE_RATIO = 1.1;

// The range of voltages that stand for a nominal voltage, relative to it.
const MIN_READING_RATIO = 0.95;
const MAX_READING_RATIO = 1.15;

function createSupply(id, system, voltageV, phaseVoltageV, standards) {
  return { id, system, voltageV, phaseVoltageV, standards };
}

/**
 * Nominal AC supplies. voltageV is measured between the circuit's conductors, which is
 * line-to-line for a three-phase or two-pole circuit; phaseVoltageV is line-to-neutral.
 */
export const SUPPLIES = [
  createSupply('singlePhase230', 'ac1', 230, 230, ['iec']),
  createSupply('splitPhase240', 'ac1', 240, 120, ['nec']),
  createSupply('twoPhase208', 'ac1', 208, 120, ['nec']),
  createSupply('singlePhase120', 'ac1', 120, 120, ['nec']),
  createSupply('singlePhase277', 'ac1', 277, 277, ['nec']),
  createSupply('twoPhase220', 'ac1', 220, 127, ['iec', 'nec']),
  createSupply('singlePhase127', 'ac1', 127, 127, ['iec', 'nec']),
  createSupply('threePhase400', 'ac3', 400, 230, ['iec']),
  createSupply('threePhase380', 'ac3', 380, 220, ['iec']),
  createSupply('threePhase208', 'ac3', 208, 120, ['nec']),
  createSupply('threePhase480', 'ac3', 480, 277, ['nec']),
  createSupply('threePhase220', 'ac3', 220, 127, ['iec', 'nec']),
  createSupply('threePhase230', 'ac3', 230, 133, ['iec']),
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

/** Returns the country's supply with voltageV, or else the first of which it can be a reading. */
function findCountrySupply(country, { system, voltageV }) {
  const nominalVoltagesV = system === 'ac3' ? country.threePhaseV : country.singlePhaseV;
  const isPlausibleReading = (nominalV) =>
    isAtLeast(voltageV, nominalV * MIN_READING_RATIO) &&
    isAtMost(voltageV, nominalV * MAX_READING_RATIO);
  const nominalVoltageV = nominalVoltagesV.includes(voltageV)
    ? voltageV
    : nominalVoltagesV.find(isPlausibleReading);
  return findSupply({ system, voltageV: nominalVoltageV });
}

/**
 * Returns the SUPPLIES entry that circuit.voltageV stands for, or null. In a 230 V country, a
 * reading such as 228 V or 247 V and the customary 220 V or 240 V all stand for 230 V.
 */
export function findNominalSupply(circuit) {
  const country = getCountry(circuit.countryCode);
  return country
    ? (findCountrySupply(country, circuit) ?? findSupply(circuit))
    : (findSupply(circuit) ?? findCountrySupply(getDefaultCountry(circuit.standard), circuit));
}

/** Returns the line-to-neutral voltage that goes with the voltageV of an AC circuit. */
export function getPhaseVoltage(circuit) {
  const { system, voltageV } = circuit;
  const supply = findNominalSupply(circuit);
  if (supply) {
    return (voltageV * supply.phaseVoltageV) / supply.voltageV;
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

/** Returns the inverter's first overvoltage stage, on the basis of circuit.voltageV. */
export function getDefaultTripVoltage(circuit) {
  const country = getCountry(circuit.countryCode);
  const ratio = country
    ? country.tripVoltageV / country.singlePhaseV[0]
    : DEFAULT_TRIP_VOLTAGE_RATIO;
  const nominalVoltageV = findNominalSupply(circuit)?.voltageV ?? circuit.voltageV;
  return nominalVoltageV * ratio;
}
