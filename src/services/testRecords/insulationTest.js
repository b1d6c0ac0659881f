import { isAtLeast, isAtMost } from '../calculations/tolerance';
import { createCheckedResult, createFinding, createUncheckedResult } from './testResult';

const SYSTEM_VOLTAGE_FACTOR = 1.25;

/** Returns the row of IEC 62446-1 Table 2 for systemVoltageV. */
function getTableRow(systemVoltageV) {
  if (!isAtLeast(systemVoltageV, 120)) {
    return { testVoltageV: 250, minMegohm: 0.5 };
  }
  const testVoltageV = [500, 1000].find((limitV) => isAtMost(systemVoltageV, limitV)) ?? 1500;
  return { testVoltageV, minMegohm: 1 };
}

/**
 * Returns { testVoltageV, minMegohm } for a string. testVoltageV is null if the module's Voc is
 * unknown, and for optimizers, whose manufacturer sets it.
 */
export function getInsulationRequirement({ input, optimizerCount }) {
  const { vocV, maxSystemVoltageV } = input.module.specs;
  if (optimizerCount !== null || vocV === null) {
    return { testVoltageV: null, minMegohm: 1 };
  }
  const systemVoltageV = SYSTEM_VOLTAGE_FACTOR * input.moduleCount * vocV;
  // Without the cap, the factor would put a string of 1000 V modules in the 1500 V row.
  return getTableRow(Math.min(systemVoltageV, maxSystemVoltageV ?? Infinity));
}

/** Checks the resistance of both poles to earth. One low pole fails; a pass needs both. */
export function evaluateInsulation(string, measurement) {
  const { testVoltageV, minMegohm } = getInsulationRequirement(string);
  const readings = [measurement.insulationPositiveMegohm, measurement.insulationNegativeMegohm];
  const details = { expected: minMegohm };
  if (readings.some((megohm) => megohm !== null && !isAtLeast(megohm, minMegohm))) {
    return createCheckedResult([createFinding('insulationLow', 'fail')], details);
  }
  if (readings.includes(null)) {
    return createUncheckedResult(details);
  }
  if (measurement.testVoltageV === null) {
    return createUncheckedResult({ ...details, reasonCode: 'needsTestVoltage' });
  }
  const isVoltageLow = testVoltageV !== null && measurement.testVoltageV < testVoltageV;
  const findings = isVoltageLow
    ? [createFinding('testVoltageLow', 'warning', { voltageV: testVoltageV })]
    : [];
  return createCheckedResult(findings, details);
}
