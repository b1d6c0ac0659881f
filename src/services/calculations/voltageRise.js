import { diagnoseTrip, getTripVoltage, hasGridMeasurement } from './inverterTrip';
import { getWorstStatus } from './status';
import { findSupply } from './supplies';
import { calculateVoltageDrop } from './voltageDrop';

const NO_DIAGNOSIS = {
  gridVoltageV: null,
  inverterVoltageV: null,
  tripCause: null,
  largerCable: null,
  threePhase: null,
};

/** The fix is a larger cable, and only if the cable is a cause. It is never the trip setting. */
function createTripFinding({ tripCause, inverterVoltageV, largerCable }, tripVoltageV) {
  const isResolvedByCable = tripCause !== 'grid' && largerCable !== null && !largerCable.isTripping;
  return {
    code: 'inverterTrips',
    severity: 'fail',
    values: { tripCause, inverterVoltageV, tripVoltageV },
    fix: isResolvedByCable ? { crossSectionMm2: largerCable.crossSectionMm2 } : null,
  };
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

  const findings = [...drop.findings];
  if (diagnosis.tripCause) {
    findings.unshift(createTripFinding(diagnosis, tripVoltageV));
  }
  if (isAc && !cable.tripVoltageV && !findSupply(cable)) {
    const values = { voltageV: cable.voltageV, tripVoltageV };
    findings.push({ code: 'voltageNotNominal', severity: 'info', values, fix: null });
  }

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
