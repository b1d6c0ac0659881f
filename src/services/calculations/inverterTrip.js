import { calculateCableDrop } from './cableDrop';
import { convertPower } from './power';
import {
  convertToCircuitBasis,
  findNominalSupply,
  findThreePhaseSupply,
  getDefaultTripVoltage,
} from './supplies';
import { isAtLeast, isAtMost } from './tolerance';
import { listAdequateLargerSizes } from './voltageDrop';

/** Separates the cable's share from the grid's when the circuit has no limitPercent. */
const REFERENCE_RISE_PERCENT = 1;

/**
 * Returns the line-to-line voltage of the three-phase supply that a single-phase one belongs to.
 * 220 V belongs to 127/220 V or to 220/380 V; the former gives the higher rise and is assumed.
 */
function getThreePhaseVoltage(cable) {
  const supply = findNominalSupply(cable);
  if (supply === null) {
    return cable.voltageV * Math.sqrt(3);
  }
  const isLineToLine = supply.phaseVoltageV < supply.voltageV;
  return isLineToLine ? supply.voltageV : findThreePhaseSupply(supply.voltageV).voltageV;
}

/** Returns the cable with the same power, length and size on a three-phase supply. */
function convertToThreePhase(cable) {
  const { system, currentA, powerFactor } = cable;
  const { powerW } = convertPower({ system, voltageV: cable.voltageV, currentA, powerFactor });
  const supply = { system: 'ac3', voltageV: getThreePhaseVoltage(cable) };
  return {
    ...cable,
    ...supply,
    currentA: convertPower({ ...supply, powerW, powerFactor }).currentA,
  };
}

/**
 * Returns why a tripping inverter trips: 'grid' if the grid alone reaches the trip voltage or the
 * cable is within its limit, 'cable' if a cable at the limit would not trip, and otherwise 'both'.
 */
function getTripCause(cable, { gridVoltageV, tripVoltageV }) {
  const limitPercent = cable.limitPercent ?? REFERENCE_RISE_PERCENT;
  const isCableWithinLimit = isAtMost(calculateCableDrop(cable).dropPercent, limitPercent);
  if (isCableWithinLimit || isAtLeast(gridVoltageV, tripVoltageV)) {
    return 'grid';
  }
  const riseAtLimitV = (cable.voltageV * limitPercent) / 100;
  return isAtMost(gridVoltageV + riseAtLimitV, tripVoltageV) ? 'cable' : 'both';
}

/** Returns the entered or the default trip voltage, on the basis of cable.voltageV. */
export function getTripVoltage(cable) {
  const tripVoltageV = cable.tripVoltageV ?? getDefaultTripVoltage(cable);
  return convertToCircuitBasis(tripVoltageV, cable);
}

export function hasGridMeasurement({ system, gridVoltageV }) {
  return system !== 'dc' && Boolean(gridVoltageV);
}

/** Returns the voltage at the inverter for a rise of risePercent, and whether it trips there. */
export function evaluateTrip(cable, risePercent) {
  const gridVoltageV = convertToCircuitBasis(cable.gridVoltageV, cable);
  const inverterVoltageV = gridVoltageV + (cable.voltageV * risePercent) / 100;
  return { inverterVoltageV, isTripping: !isAtMost(inverterVoltageV, getTripVoltage(cable)) };
}

/**
 * Diagnoses an AC inverter circuit from cable.gridVoltageV, measured at the meter. Returned
 * voltages are on the basis of cable.voltageV.
 *
 * largerCable is the smallest adequate larger size that does not trip, or else the smallest
 * adequate larger size. threePhase is the same power on three phases. Either can be null.
 */
export function diagnoseTrip(cable) {
  const tripVoltageV = getTripVoltage(cable);
  const gridVoltageV = convertToCircuitBasis(cable.gridVoltageV, cable);

  function evaluateVariant(variant) {
    const { crossSectionMm2, voltageV } = variant;
    const risePercent = calculateCableDrop(variant).dropPercent;
    return { crossSectionMm2, voltageV, risePercent, ...evaluateTrip(cable, risePercent) };
  }

  const { inverterVoltageV, isTripping } = evaluateVariant(cable);
  const largerCables = listAdequateLargerSizes(cable).map((crossSectionMm2) =>
    evaluateVariant({ ...cable, crossSectionMm2 }),
  );
  return {
    gridVoltageV,
    inverterVoltageV,
    tripCause: isTripping ? getTripCause(cable, { gridVoltageV, tripVoltageV }) : null,
    largerCable: largerCables.find((variant) => !variant.isTripping) ?? largerCables[0] ?? null,
    threePhase: cable.system === 'ac1' ? evaluateVariant(convertToThreePhase(cable)) : null,
  };
}
