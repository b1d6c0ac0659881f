import { combineStatuses } from '../calculations/status';
import { isAtMost } from '../calculations/tolerance';
import { listStrings } from '../projects/systemModel';
import { compareIdenticalStrings } from './compareIdenticalStrings';
import { evaluateInsulation } from './insulationTest';
import { evaluateIsc } from './iscTest';
import { evaluateSafetyVoltage } from './safetyVoltageTest';
import { getMeasurement } from './testRecordEdits';
import { createCheckedResult, createFinding, createUncheckedResult } from './testResult';
import { evaluateVoc } from './vocTest';

const FINDING_CODES_BY_OBSERVATION = { reversed: 'polarityReversed', open: 'earthOpen' };

function evaluateObservation(observation) {
  if (observation === null) {
    return createUncheckedResult();
  }
  const code = FINDING_CODES_BY_OBSERVATION[observation];
  return createCheckedResult(code ? [createFinding(code, 'fail')] : []);
}

/** IEC 62446-1 tests the earthing where it is fitted; NEC 690.43 requires it. */
function evaluateEarthContinuity(observation, standard) {
  return standard === 'nec' && observation === 'notFitted'
    ? createCheckedResult([createFinding('earthRequired', 'fail')])
    : evaluateObservation(observation);
}

/** Returns the results by test name. A string with optimizers has no Isc to measure. */
function evaluateTests(string, measurement, standard) {
  const readingTests =
    string.optimizerCount === null
      ? { voc: evaluateVoc(string.input, measurement), isc: evaluateIsc(string.input, measurement) }
      : { voc: evaluateSafetyVoltage(string, measurement) };
  return {
    earthContinuity: evaluateEarthContinuity(measurement.earthContinuity, standard),
    polarity: evaluateObservation(measurement.polarity),
    ...readingTests,
    insulation: evaluateInsulation(string, measurement),
  };
}

/** Returns the entry's Voc result, failed if the reading is above the inverter's maximum. */
function applyInverterLimit({ string, measurement: { vocV }, tests: { voc } }) {
  const { maxDcVoltageV } = string.inverter.equipment.specs;
  if (vocV === null || isAtMost(vocV, maxDcVoltageV ?? Infinity)) {
    return voc;
  }
  const finding = createFinding('aboveInverterMax', 'fail', { voltageV: maxDcVoltageV });
  return { ...voc, status: 'fail', findings: [finding, ...voc.findings] };
}

/**
 * Evaluates the measurements against the system as it is designed now.
 *
 * @param {?object} system
 * @param {?object} testRecord
 * @returns {{ status: ?string, entries: { string, measurement, tests, status }[] }} One entry per
 *   string.
 */
export function evaluateTestRecord(system, testRecord) {
  const separateEntries = (system ? listStrings(system) : []).map((string) => {
    const measurement = getMeasurement(testRecord, string.id);
    return { string, measurement, tests: evaluateTests(string, measurement, system.standard) };
  });
  const entries = compareIdenticalStrings(separateEntries).map((entry) => {
    const tests = { ...entry.tests, voc: applyInverterLimit(entry) };
    const status = combineStatuses(Object.values(tests).map((test) => test.status));
    return { ...entry, tests, status };
  });
  return { status: combineStatuses(entries.map((entry) => entry.status)), entries };
}
