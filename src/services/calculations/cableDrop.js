/**
 * The voltage drop formula. Each function takes a cable:
 * { standard, system, voltageV, currentA, lengthM, crossSectionMm2, conductor } and optionally
 * powerFactor, conductorTempC and limitPercent. lengthM is one way.
 */
import { getLoadedConductorCount } from './supplies';
import { isAtLeast, isAtMost } from './tolerance';

export const REFERENCE_TEMP_C = 20;

/** The rated operating temperature of a PVC-insulated conductor. */
export const HOT_CONDUCTOR_TEMP_C = 70;

/** Resistivity in Ω·mm²/m at REFERENCE_TEMP_C, and its temperature coefficient (IEC 60228). */
export const CONDUCTOR_PROPERTIES = {
  Cu: { resistivity: 0.0178, coefficientPerC: 0.00393 },
  Al: { resistivity: 0.0287, coefficientPerC: 0.00403 },
};

/** IEC 60364-5-52 Annex G. Negligible, and left out, up to MAX_RESISTIVE_SIZE_MM2. */
export const REACTANCE_OHM_PER_M = 0.00008;
const MAX_RESISTIVE_SIZE_MM2 = 16;

/** A drop up to this multiple of the limit is a warning; a larger one fails. */
export const WARNING_LIMIT_RATIO = 1.2;

/** Returns 75 °C for 'nec', the basis of Chapter 9 Table 8, and otherwise 20 °C. */
export function getDefaultConductorTemp(standard) {
  return standard === 'nec' ? 75 : REFERENCE_TEMP_C;
}

export function getConductorTemp({ standard, conductorTempC }) {
  return conductorTempC ?? getDefaultConductorTemp(standard);
}

/** Returns the resistivity in Ω·mm²/m at the cable's conductor temperature. */
export function getResistivity(cable) {
  const { resistivity, coefficientPerC } = CONDUCTOR_PROPERTIES[cable.conductor];
  return resistivity * (1 + coefficientPerC * (getConductorTemp(cable) - REFERENCE_TEMP_C));
}

/** Returns sin φ; 0 for DC. */
export function getReactiveFactor({ system, powerFactor }) {
  return system === 'dc' ? 0 : Math.sqrt(1 - (powerFactor ?? 1) ** 2);
}

export function hasReactiveDrop(cable) {
  return !isAtMost(cable.crossSectionMm2, MAX_RESISTIVE_SIZE_MM2) && getReactiveFactor(cable) > 0;
}

/** Returns the two terms of dropV = resistiveVMm2 / crossSectionMm2 + reactiveV. */
function getDropTerms(cable) {
  const isThreePhase = cable.system === 'ac3';
  const ampereMetres = (isThreePhase ? Math.sqrt(3) : 2) * cable.lengthM * cable.currentA;
  // The single-phase resistive term omits cos φ, which can only overstate the drop.
  const activeFactor = isThreePhase ? (cable.powerFactor ?? 1) : 1;
  return {
    resistiveVMm2: ampereMetres * getResistivity(cable) * activeFactor,
    reactiveV: ampereMetres * REACTANCE_OHM_PER_M * getReactiveFactor(cable),
  };
}

export function getLimitStatus(percent, limitPercent) {
  if (limitPercent === null) {
    return null;
  }
  if (isAtMost(percent, limitPercent)) {
    return 'ok';
  }
  return isAtMost(percent, limitPercent * WARNING_LIMIT_RATIO) ? 'warning' : 'fail';
}

/** Returns the drop and the loss. limitStatus is null without a limitPercent. */
export function calculateCableDrop(cable) {
  const { system, voltageV, currentA, lengthM, crossSectionMm2, limitPercent = null } = cable;
  const { resistiveVMm2, reactiveV } = getDropTerms(cable);
  const dropV = resistiveVMm2 / crossSectionMm2 + (hasReactiveDrop(cable) ? reactiveV : 0);
  const dropPercent = (dropV / voltageV) * 100;
  const conductorOhm = (lengthM * getResistivity(cable)) / crossSectionMm2;
  return {
    dropV,
    dropPercent,
    lossW: getLoadedConductorCount(system) * currentA ** 2 * conductorOhm,
    limitStatus: getLimitStatus(dropPercent, limitPercent),
  };
}

/** Returns the drop at HOT_CONDUCTOR_TEMP_C; null values if the conductor is already that warm. */
export function calculateHotDrop(cable) {
  if (isAtLeast(getConductorTemp(cable), HOT_CONDUCTOR_TEMP_C)) {
    return { hotDropV: null, hotDropPercent: null };
  }
  const hotDrop = calculateCableDrop({ ...cable, conductorTempC: HOT_CONDUCTOR_TEMP_C });
  return { hotDropV: hotDrop.dropV, hotDropPercent: hotDrop.dropPercent };
}

/**
 * Returns the cross-section in mm² at which the drop equals limitPercent, or null if the
 * reactive drop alone reaches the limit.
 */
export function calculateMinCrossSection(cable) {
  const { resistiveVMm2, reactiveV } = getDropTerms(cable);
  const maxDropV = (cable.voltageV * cable.limitPercent) / 100;
  if (isAtMost(resistiveVMm2 / maxDropV, MAX_RESISTIVE_SIZE_MM2)) {
    return resistiveVMm2 / maxDropV;
  }
  return isAtMost(maxDropV, reactiveV) ? null : resistiveVMm2 / (maxDropV - reactiveV);
}
