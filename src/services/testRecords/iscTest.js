import { STC_TEMP_C } from '../calculations/moduleVoltage';
import { isAtMost } from '../calculations/tolerance';
import {
  createCheckedResult,
  createFinding,
  createUncheckedResult,
  getDeviationPercent,
} from './testResult';
import { STC_IRRADIANCE_W_PER_M2 } from './vocTest';

export const ISC_TOLERANCE_PERCENT = 10;
/** Up to this deviation, a passing cloud or the irradiance meter can be the cause. */
const MAX_WARNING_PERCENT = 20;
const MAX_OPEN_CIRCUIT_RATIO = 0.02;
const MIN_PARALLEL_RATIO = 1.7;

function calculateExpectedIsc(specs, { irradianceWPerM2, moduleTempC }) {
  // The temperature term is below 3%, so an unknown coefficient or temperature omits it.
  const tempRiseC = (moduleTempC ?? STC_TEMP_C) - STC_TEMP_C;
  const temperatureFactor = 1 + ((specs.iscCoefficientPercentPerC ?? 0) / 100) * tempRiseC;
  return specs.iscA * (irradianceWPerM2 / STC_IRRADIANCE_W_PER_M2) * temperatureFactor;
}

function findCauseCode(currentRatio, stringCount) {
  if (currentRatio < MAX_OPEN_CIRCUIT_RATIO) {
    return 'noCurrent';
  }
  if (currentRatio < 1) {
    return 'iscLow';
  }
  return stringCount > 1 && currentRatio > MIN_PARALLEL_RATIO ? 'parallelStrings' : 'iscHigh';
}

function diagnoseReading(iscA, expectedA, stringCount) {
  const absolutePercent = Math.abs(getDeviationPercent(iscA, expectedA));
  if (isAtMost(absolutePercent, ISC_TOLERANCE_PERCENT)) {
    return null;
  }
  const severity = isAtMost(absolutePercent, MAX_WARNING_PERCENT) ? 'warning' : 'fail';
  return createFinding(findCauseCode(iscA / expectedA, stringCount), severity);
}

/** Compares the Isc of one string with the module's Isc at the measured irradiance. */
export function evaluateIsc({ module, stringCount }, measurement) {
  const { iscA, irradianceWPerM2 } = measurement;
  if (module.specs.iscA === null) {
    return createUncheckedResult({ reasonCode: 'needsModuleIsc' });
  }
  if (irradianceWPerM2 === null) {
    return createUncheckedResult({ reasonCode: 'needsIrradiance' });
  }
  const expected = calculateExpectedIsc(module.specs, measurement);
  if (iscA === null) {
    return createUncheckedResult({ expected });
  }
  return createCheckedResult([diagnoseReading(iscA, expected, stringCount)], {
    expected,
    deviationPercent: getDeviationPercent(iscA, expected),
  });
}
