import { calculateVoltageAtTemperature } from '../calculations/moduleVoltage';
import { isAtMost } from '../calculations/tolerance';
import { findVocCause } from './findVocCause';
import {
  createCheckedResult,
  createFinding,
  createUncheckedResult,
  getDeviationPercent,
} from './testResult';

export const STC_IRRADIANCE_W_PER_M2 = 1000;
export const VOC_TOLERANCE_PERCENT = 5;
/** A module temperature that is 7 °C off moves the expected Voc by about this much. */
const UNCERTAINTY_PERCENT = 2;
/** Voc change per unit of ln(irradiance): the median a_ref / V_oc_ref of the CEC module list. */
const IRRADIANCE_COEFFICIENT = 0.042;
const OVERCAST_IRRADIANCE_W_PER_M2 = 100;

function getIrradianceFactor(irradianceWPerM2) {
  return 1 + IRRADIANCE_COEFFICIENT * Math.log(irradianceWPerM2 / STC_IRRADIANCE_W_PER_M2);
}

function calculateExpectedVoc({ module, moduleCount }, { moduleTempC, irradianceWPerM2 }) {
  const { vocV, vocCoefficientPercentPerC } = module.specs;
  const moduleVocV = calculateVoltageAtTemperature(vocV, vocCoefficientPercentPerC, moduleTempC);
  return (
    moduleCount * moduleVocV * getIrradianceFactor(irradianceWPerM2 ?? STC_IRRADIANCE_W_PER_M2)
  );
}

function findMissingInput({ specs }, { moduleTempC }) {
  if (specs.vocV === null || specs.vocCoefficientPercentPerC === null) {
    return 'needsModuleVoc';
  }
  return moduleTempC === null ? 'needsModuleTemp' : null;
}

/**
 * One module of a long string is less than the tolerance, so a deviation of the size of a known
 * fault is reported inside the tolerance too.
 */
function diagnoseDeviation(vocV, expectedV, moduleCount) {
  const cause = findVocCause(vocV, expectedV, moduleCount);
  const absolutePercent = Math.abs(getDeviationPercent(vocV, expectedV));
  if (!isAtMost(absolutePercent, VOC_TOLERANCE_PERCENT)) {
    const genericCode = vocV < expectedV ? 'vocLow' : 'vocHigh';
    return createFinding(cause?.code ?? genericCode, 'fail', cause?.values);
  }
  if (cause === null) {
    return null;
  }
  return absolutePercent > UNCERTAINTY_PERCENT
    ? createFinding(cause.code, 'warning', cause.values)
    : createFinding('vocSlightlyOff', 'info');
}

/** Without an irradiance reading, an overcast sky can explain a low Voc as well as a fault can. */
function diagnoseReading({ vocV, irradianceWPerM2 }, expectedV, moduleCount) {
  const finding = diagnoseDeviation(vocV, expectedV, moduleCount);
  const overcastV = expectedV * getIrradianceFactor(OVERCAST_IRRADIANCE_W_PER_M2);
  const isAmbiguous = irradianceWPerM2 === null && vocV >= overcastV && vocV < expectedV;
  if (finding === null || finding.severity === 'info' || !isAmbiguous) {
    return [finding];
  }
  return [{ ...finding, severity: 'warning' }, createFinding('fullSunAssumed', 'info')];
}

/** Compares the Voc of a string without optimizers with the value that its modules should give. */
export function evaluateVoc(input, measurement) {
  const { vocV } = measurement;
  const reasonCode = findMissingInput(input.module, measurement);
  if (reasonCode) {
    return vocV === 0
      ? createCheckedResult([createFinding('openCircuit', 'fail')])
      : createUncheckedResult({ reasonCode });
  }
  const expected = calculateExpectedVoc(input, measurement);
  if (vocV === null) {
    return createUncheckedResult({ expected });
  }
  return createCheckedResult(diagnoseReading(measurement, expected, input.moduleCount), {
    expected,
    deviationPercent: getDeviationPercent(vocV, expected),
  });
}
