import { diagnoseTrip, getTripVoltage, hasGridMeasurement } from './inverterTrip';
import { getWorstStatus } from './status';
import { findNominalSupply } from './supplies';
import { calculateVoltageDrop } from './voltageDrop';

const NO_DIAGNOSIS = {
  gridVoltageV: null,
  inverterVoltageV: null,
  tripCause: null,
  largerCable: null,
  threePhase: null,
};

/** The fix is a larger cable, and only if the cable is a cause. It is never the trip setting. */
function getTripFindings({ tripCause, inverterVoltageV, largerCable }, tripVoltageV) {
  if (tripCause === null) {
    return [];
  }
  const isResolvedByCable = tripCause !== 'grid' && largerCable !== null && !largerCable.isTripping;
  return [
    {
      code: 'inverterTrips',
      severity: 'fail',
      values: { tripCause, inverterVoltageV, tripVoltageV },
      fix: isResolvedByCable ? { crossSectionMm2: largerCable.crossSectionMm2 } : null,
    },
  ];
}

function hasNominalVoltage(cable) {
  const supply = findNominalSupply(cable);
  return supply?.voltageV === cable.voltageV && supply.standards.includes(cable.standard);
}

/** Flags a default trip voltage that rests on a voltageV other than a nominal one. */
function getNominalVoltageFindings(cable, tripVoltageV) {
  if (cable.system === 'dc' || cable.tripVoltageV || hasNominalVoltage(cable)) {
    return [];
  }
  const supply = findNominalSupply(cable);
  return [
    {
      code: 'voltageNotNominal',
      severity: 'info',
      values: { voltageV: cable.voltageV, tripVoltageV },
      fix: supply?.standards.includes(cable.standard) ? { voltageV: supply.voltageV } : null,
    },
  ];
}

/**
 * Returns the voltage rise over an inverter's cable and, for AC, the highest grid voltage at which
 * the inverter stays connected.
 *
 * @param {object} inputs Those of calculateVoltageDrop, with voltageV the nominal supply voltage,
 *   and optionally countryCode, tripVoltageV and gridVoltageV. The last two may be line-to-line or
 *   line-to-neutral. gridVoltageV adds the outputs of diagnoseTrip.
 */
export function calculateVoltageRise(inputs) {
  const cable = { ...inputs, standard: inputs.standard ?? 'iec' };
  const drop = calculateVoltageDrop(cable);
  const isAc = cable.system !== 'dc';
  const tripVoltageV = isAc ? getTripVoltage(cable) : null;
  const diagnosis = hasGridMeasurement(cable) ? diagnoseTrip(cable) : NO_DIAGNOSIS;

  // An overload is a fire risk, so it precedes a trip.
  const findings = [
    ...drop.findings.filter(({ code }) => code === 'overloaded'),
    ...getTripFindings(diagnosis, tripVoltageV),
    ...drop.findings.filter(({ code }) => code !== 'overloaded'),
    ...getNominalVoltageFindings(cable, tripVoltageV),
  ];

  return {
    riseV: drop.dropV,
    risePercent: drop.dropPercent,
    lossW: drop.lossW,
    maxLengthM: drop.maxLengthM,
    conductorTempC: drop.conductorTempC,
    hotRiseV: drop.hotDropV,
    hotRisePercent: drop.hotDropPercent,
    tripVoltageV,
    maxGridVoltageV: isAc ? Math.max(tripVoltageV - drop.dropV, 0) : null,
    ...diagnosis,
    limitStatus: drop.limitStatus,
    status: getWorstStatus([drop.status, ...findings.map((finding) => finding.severity)]),
    findings,
  };
}
