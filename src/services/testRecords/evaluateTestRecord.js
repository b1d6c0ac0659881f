import { getWorstStatus } from '../calculations/status';
import { isAtMost } from '../calculations/tolerance';
import { listStrings } from '../projects/systemModel';
import { evaluateInsulation } from './insulationTest';
import { evaluateIsc } from './iscTest';
import { evaluateSafetyVoltage } from './safetyVoltageTest';
import { getMeasurement } from './testRecordEdits';
import { createCheckedResult, createFinding, createUncheckedResult } from './testResult';
import { compareWithIdenticalString, evaluateVoc } from './vocTest';

const FINDING_CODES_BY_OBSERVATION = { reversed: 'polarityReversed', open: 'earthOpen' };

function evaluateObservation(observation) {
  if (observation === null) {
    return createUncheckedResult();
  }
  const code = FINDING_CODES_BY_OBSERVATION[observation];
  return createCheckedResult(code ? [createFinding(code, 'fail')] : []);
}

function evaluateVoltage(string, measurement) {
  const result =
    string.optimizerCount === null
      ? evaluateVoc(string.input, measurement)
      : evaluateSafetyVoltage(string, measurement);
  const { maxDcVoltageV } = string.inverter.equipment.specs;
  if (measurement.vocV === null || isAtMost(measurement.vocV, maxDcVoltageV ?? Infinity)) {
    return result;
  }
  const finding = createFinding('aboveInverterMax', 'fail', { voltageV: maxDcVoltageV });
  return { ...result, status: 'fail', findings: [finding, ...result.findings] };
}

/** Returns the results by test name. A string with optimizers has no Isc to measure. */
function evaluateTests(string, measurement) {
  return {
    earthContinuity: evaluateObservation(measurement.earthContinuity),
    polarity: evaluateObservation(measurement.polarity),
    voc: evaluateVoltage(string, measurement),
    ...(string.optimizerCount === null && { isc: evaluateIsc(string.input, measurement) }),
    insulation: evaluateInsulation(string, measurement),
  };
}

function getIdenticalStringKey({ input }) {
  return `${input.moduleCount}/${input.module.specs.vocV}/${input.module.model}`;
}

function isComparable({ string, tests }) {
  return string.optimizerCount === null && tests.voc.status === 'ok';
}

/** Returns the highest passing Voc reading among each set of identical strings. */
function findVocReferences(entries) {
  const referencesByKey = new Map();
  for (const { string, tests } of entries.filter(isComparable)) {
    const key = getIdenticalStringKey(string);
    const { deviationPercent } = tests.voc;
    if (deviationPercent > (referencesByKey.get(key)?.deviationPercent ?? -Infinity)) {
      referencesByKey.set(key, { label: string.label, deviationPercent });
    }
  }
  return referencesByKey;
}

function compareIdenticalStrings(entries) {
  const referencesByKey = findVocReferences(entries);
  return entries.map((entry) => {
    if (!isComparable(entry)) {
      return entry;
    }
    const { string, tests } = entry;
    const reference = referencesByKey.get(getIdenticalStringKey(string));
    const voc = compareWithIdenticalString(tests.voc, string.input.moduleCount, reference);
    return { ...entry, tests: { ...tests, voc } };
  });
}

/** Returns the worst of statuses, but null instead of 'ok' while one of them is unchecked. */
function combineStatuses(statuses) {
  const worstStatus = getWorstStatus(statuses);
  return worstStatus === 'ok' && statuses.includes(null) ? null : worstStatus;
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
    return { string, measurement, tests: evaluateTests(string, measurement) };
  });
  const entries = compareIdenticalStrings(separateEntries).map((entry) => ({
    ...entry,
    status: combineStatuses(Object.values(entry.tests).map((test) => test.status)),
  }));
  return { status: combineStatuses(entries.map((entry) => entry.status)), entries };
}
