import { clampValue } from './arithmetic';
import { calculateVoltageAtTemperature } from './moduleVoltage';
import { getStatusFromFindings } from './status';
import { isAtMost, roundDown, roundUp } from './tolerance';

export const DEFAULT_MAX_TEMP_C = 70;
export const DEFAULT_VMP_COEFFICIENT_PERCENT_PER_C = -0.35;
export const MAX_MODULE_COUNT = 100;

/** NEC 690.7: maximum PV system voltage on one- and two-family dwellings. */
export const NEC_DWELLING_MAX_VOLTAGE_V = 600;

export function getDefaultMinTempC(standard) {
  return standard === 'nec' ? -30 : -20;
}

/** Converts an upper string voltage limit to a moduleCount range; null if a value is unknown. */
function createUpperLimit(code, severity, moduleVoltageV, limitV) {
  if (moduleVoltageV === null || limitV === null) {
    return null;
  }
  const maxCount = roundDown(limitV / moduleVoltageV);
  return { code, severity, moduleVoltageV, limitV, minCount: null, maxCount };
}

/** Converts a lower string voltage limit to a moduleCount range; null if a value is unknown. */
function createLowerLimit(code, severity, moduleVoltageV, limitV) {
  if (moduleVoltageV === null || limitV === null) {
    return null;
  }
  const minCount = roundUp(limitV / moduleVoltageV);
  return { code, severity, moduleVoltageV, limitV, minCount, maxCount: null };
}

/** Returns the moduleCount range that satisfies all limits. A null bound is unbounded. */
function intersectCountRanges(limits) {
  const minCounts = limits.map((limit) => limit.minCount).filter((count) => count !== null);
  const maxCounts = limits.map((limit) => limit.maxCount).filter((count) => count !== null);
  return {
    minCount: minCounts.length > 0 ? Math.max(...minCounts) : null,
    maxCount: maxCounts.length > 0 ? Math.min(...maxCounts) : null,
  };
}

function isCountInRange(moduleCount, { minCount, maxCount }) {
  return moduleCount >= (minCount ?? 1) && moduleCount <= (maxCount ?? Infinity);
}

/** Returns the valid count in the range that is nearest to moduleCount; null if there is none. */
function findNearestCount(moduleCount, { minCount, maxCount }) {
  const lowerBound = minCount ?? 1;
  const upperBound = Math.min(maxCount ?? Infinity, MAX_MODULE_COUNT);
  return lowerBound <= upperBound ? clampValue(moduleCount, lowerBound, upperBound) : null;
}

/**
 * Returns the finding for a violated limit. If no count satisfies all limits, only an overvoltage
 * has a fix: a fix for an MPPT warning would cause another finding.
 */
function createLimitFinding(limit, { moduleCount, fittingCount, safeCount }) {
  const fixCount = limit.severity === 'fail' ? (fittingCount ?? safeCount) : fittingCount;
  return {
    code: limit.code,
    severity: limit.severity,
    values: { voltageV: moduleCount * limit.moduleVoltageV, limitV: limit.limitV },
    fix: fixCount === null ? null : { moduleCount: fixCount },
  };
}

function calculateModuleVoltages(inputs) {
  const { standard, vocV, vmpV = null, vocCoefficientPercentPerC } = inputs;
  const minTempC = inputs.minTempC ?? getDefaultMinTempC(standard);
  const maxTempC = inputs.maxTempC ?? DEFAULT_MAX_TEMP_C;
  const vmpCoefficientPercentPerC =
    inputs.vmpCoefficientPercentPerC ?? DEFAULT_VMP_COEFFICIENT_PERCENT_PER_C;
  const calculateVmp = (cellTempC) =>
    vmpV === null
      ? null
      : calculateVoltageAtTemperature(vmpV, vmpCoefficientPercentPerC, cellTempC);

  return {
    moduleColdVocV: calculateVoltageAtTemperature(vocV, vocCoefficientPercentPerC, minTempC),
    moduleHotVmpV: calculateVmp(maxTempC),
    moduleColdVmpV: calculateVmp(minTempC),
  };
}

/**
 * Returns the voltage window of a series string and checks it against each limit that is given
 * (IEC 62548; NEC 690.7(A), coefficient method). An optional input may be null or omitted.
 *
 * @param {object} inputs
 * @param {'iec'|'nec'} [inputs.standard]
 * @param {number} inputs.moduleCount
 * @param {number} inputs.vocV Module Voc at STC.
 * @param {number} [inputs.vmpV] Module Vmp at STC. Without it, the MPPT range is not checked.
 * @param {number} inputs.vocCoefficientPercentPerC Negative, in %/°C.
 * @param {number} [inputs.vmpCoefficientPercentPerC] Negative, in %/°C.
 * @param {number} [inputs.minTempC] Lowest cell temperature.
 * @param {number} [inputs.maxTempC] Highest cell temperature.
 * @param {number} [inputs.maxDcVoltageV] Maximum DC input voltage of the inverter.
 * @param {number} [inputs.mpptMinV]
 * @param {number} [inputs.mpptMaxV]
 * @param {number} [inputs.maxSystemVoltageV] Maximum system voltage of the module.
 * @returns minModuleCount and maxModuleCount satisfy all limits; maxSafeModuleCount satisfies
 *   the two limits on coldVocV. Each is null if no limit bounds it.
 */
export function calculateStringVoltage(inputs) {
  const {
    standard,
    moduleCount,
    vocV,
    vmpV = null,
    maxDcVoltageV = null,
    maxSystemVoltageV = null,
    mpptMinV = null,
    mpptMaxV = null,
  } = inputs;
  const moduleVoltages = calculateModuleVoltages(inputs);
  const { moduleColdVocV, moduleHotVmpV, moduleColdVmpV } = moduleVoltages;
  const scaleToString = (voltageV) => (voltageV === null ? null : moduleCount * voltageV);
  const coldVocV = scaleToString(moduleColdVocV);

  const limits = [
    createUpperLimit('coldVocAboveInverterMax', 'fail', moduleColdVocV, maxDcVoltageV),
    createUpperLimit('coldVocAboveModuleMax', 'fail', moduleColdVocV, maxSystemVoltageV),
    createLowerLimit('hotVmpBelowMpptMin', 'warning', moduleHotVmpV, mpptMinV),
    createUpperLimit('coldVmpAboveMpptMax', 'warning', moduleColdVmpV, mpptMaxV),
  ].filter((limit) => limit !== null);
  const fittingRange = intersectCountRanges(limits);
  const safeRange = intersectCountRanges(limits.filter((limit) => limit.severity === 'fail'));
  const fittingCount = findNearestCount(moduleCount, fittingRange);
  const safeCount = findNearestCount(moduleCount, safeRange);

  const findings = limits
    .filter((limit) => !isCountInRange(moduleCount, limit))
    .map((limit) => createLimitFinding(limit, { moduleCount, fittingCount, safeCount }));
  if (standard === 'nec' && !isAtMost(coldVocV, NEC_DWELLING_MAX_VOLTAGE_V)) {
    findings.push({
      code: 'necDwellingLimitExceeded',
      severity: 'info',
      values: {
        voltageV: coldVocV,
        limitV: NEC_DWELLING_MAX_VOLTAGE_V,
        maxModuleCount: roundDown(NEC_DWELLING_MAX_VOLTAGE_V / moduleColdVocV),
      },
      fix: null,
    });
  }

  return {
    coldVocV,
    hotVmpV: scaleToString(moduleHotVmpV),
    coldVmpV: scaleToString(moduleColdVmpV),
    stcVocV: scaleToString(vocV),
    stcVmpV: scaleToString(vmpV),
    ...moduleVoltages,
    minModuleCount: fittingRange.minCount,
    maxModuleCount: fittingRange.maxCount,
    maxSafeModuleCount: safeRange.maxCount,
    hasFittingModuleCount: fittingCount !== null,
    status: limits.length > 0 ? getStatusFromFindings(findings) : null,
    findings,
  };
}
