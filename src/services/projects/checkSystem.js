import { combineStatuses } from '../calculations/status';
import { checkAcCircuit } from './checks/acCircuitChecks';
import { checkCurrents } from './checks/currentChecks';
import { checkDcCable } from './checks/dcCableChecks';
import { checkStringFuse } from './checks/fuseCheck';
import { checkInverter } from './checks/inverterChecks';
import {
  checkOptimizerRatings,
  checkRegulatedString,
  checkRoofFaces,
} from './checks/optimizerChecks';
import { checkSelectivity } from './checks/selectivityCheck';
import { checkSupply } from './checks/supplyChecks';
import { checkVoltages } from './checks/voltageChecks';
import {
  createInverterContext,
  getAcOutput,
  getArrayPowerW,
  scaleValue,
  sumKnownValues,
} from './systemModel';

/** Checks the modules of one input against the device that they connect to. */
export function checkInput(context) {
  const { topology } = context.inverter;
  return [
    ...(topology === 'optimizer' ? checkOptimizerRatings(context) : []),
    ...(context.isRegulated
      ? checkRegulatedString(context)
      : [...checkVoltages(context), ...checkCurrents(context)]),
    ...(topology === 'micro' ? [] : [checkStringFuse(context)]),
    ...(topology === 'string' ? checkRoofFaces(context) : []),
  ];
}

/** Checks one inverter from its DC cable to its breaker. */
export function checkInverterCircuits(context) {
  return [
    ...(context.inverter.topology === 'micro' ? [] : checkDcCable(context)),
    ...checkInverter(context),
    ...checkAcCircuit(context),
    ...checkSelectivity(context),
  ];
}

/** Checks one inverter from its modules to its breaker. */
export function checkInverterChain(system, inverter) {
  const context = createInverterContext(system, inverter);
  return [
    ...inverter.inputs.flatMap((input) => checkInput({ ...context, input })),
    ...checkInverterCircuits(context),
  ];
}

export function countStatuses(checks) {
  const counts = { ok: 0, warning: 0, fail: 0, unchecked: 0 };
  for (const { status } of checks) {
    counts[status ?? 'unchecked'] += 1;
  }
  return counts;
}

/** Returns the worst status of checks. It is 'ok' only if every check ran; otherwise null. */
export function getOverallStatus(checks) {
  return combineStatuses(checks.map((check) => check.status));
}

/** Returns arrayKwp, acPowerKw and dcAcRatio of a system; each is null if it is unknown. */
export function getSystemTotals({ inverters, supply }) {
  const arrayPowerW = getArrayPowerW(inverters.flatMap((inverter) => inverter.inputs));
  const acPowerW = sumKnownValues(
    inverters.map((inverter) => getAcOutput(inverter, supply).powerW),
  );
  return {
    arrayKwp: scaleValue(arrayPowerW, 1 / 1000),
    acPowerKw: scaleValue(acPowerW, 1 / 1000),
    dcAcRatio: arrayPowerW && acPowerW ? arrayPowerW / acPowerW : null,
  };
}

/** Checks a system from modules to grid. createCheck describes the elements of checks. */
export function checkSystem(system) {
  const checks = [
    ...system.inverters.flatMap((inverter) => checkInverterChain(system, inverter)),
    ...(system.inverters.length > 0 ? checkSupply(system) : []),
  ];
  return {
    checks,
    status: getOverallStatus(checks),
    counts: countStatuses(checks),
    ...getSystemTotals(system),
  };
}
