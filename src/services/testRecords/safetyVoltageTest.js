import { isAtMost } from '../calculations/tolerance';
import { isSolarEdge } from '../optimizers/isSolarEdge';
import { findOptimizer } from '../optimizers/optimizerSearch';
import {
  createCheckedResult,
  createFinding,
  createUncheckedResult,
  getDeviationPercent,
} from './testResult';

// SolarEdge's installation guides: an idle optimizer outputs 1 V ± 0.1 V.
const SAFETY_VOLTAGE_V = 1;
export const SAFETY_VOLTAGE_TOLERANCE_PERCENT = 10;
const MIN_OPTIMIZER_DEVIATION_V = 0.75;
/** An excess of this size is a module's own voltage rather than miscounted optimizers. */
const MIN_MODULE_VOLTAGE_V = 20;

/** The P401I runs without a SolarEdge inverter, and no source gives it a safety voltage. */
function hasSafetyVoltage(optimizer) {
  const tableRow = findOptimizer(optimizer.model);
  return tableRow === null
    ? isSolarEdge(optimizer)
    : isSolarEdge(tableRow) && tableRow.hasRegulatedStringVoltage;
}

function diagnoseReading(measuredV, expectedV) {
  const deviationV = measuredV - expectedV;
  if (measuredV < SAFETY_VOLTAGE_V / 2) {
    return createFinding('openCircuit', 'fail');
  }
  if (deviationV >= MIN_MODULE_VOLTAGE_V) {
    return createFinding('unsafeVoltage', 'fail');
  }
  const absolutePercent = Math.abs(getDeviationPercent(measuredV, expectedV));
  const isInTolerance = isAtMost(absolutePercent, SAFETY_VOLTAGE_TOLERANCE_PERCENT);
  if (isInTolerance && Math.abs(deviationV) < MIN_OPTIMIZER_DEVIATION_V) {
    return null;
  }
  const code = deviationV < 0 ? 'missingOptimizers' : 'extraOptimizers';
  const count = Math.max(1, Math.round(Math.abs(deviationV) / SAFETY_VOLTAGE_V));
  return createFinding(code, isInTolerance ? 'warning' : 'fail', { count });
}

/** Checks the idle voltage of a string with optimizers. Only SolarEdge's value is known. */
export function evaluateSafetyVoltage({ inverter, optimizerCount }, { vocV }) {
  if (!hasSafetyVoltage(inverter.optimizer)) {
    return createUncheckedResult({ reasonCode: 'unknownIdleVoltage' });
  }
  const expected = optimizerCount * SAFETY_VOLTAGE_V;
  if (vocV === null) {
    return createUncheckedResult({ expected });
  }
  return createCheckedResult([diagnoseReading(vocV, expected)], {
    expected,
    deviationPercent: getDeviationPercent(vocV, expected),
  });
}
