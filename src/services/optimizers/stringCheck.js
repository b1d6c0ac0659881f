import { getStatusFromFindings } from '../calculations/status';
import { isAtMost, roundDown } from '../calculations/tolerance';
import { checkModuleAgainstOptimizer } from './moduleCheck';
import { findOptimizer } from './optimizerSearch';
import { findStringRule } from './stringRules';

const FINDING_CODES_BY_QUANTITY = {
  power: 'optimizerPowerExceeded',
  coldVoc: 'optimizerVoltageExceeded',
  isc: 'optimizerCurrentExceeded',
};

function createFinding(code, severity, values = {}, fix = null) {
  return { code, severity, values, fix };
}

/**
 * Returns whether the inverter sets the string voltage when every module has this optimizer (an
 * equipment entry). If false, the sum of the module voltages still applies.
 */
export function hasRegulatedStringVoltage(optimizer) {
  return findOptimizer(optimizer.model)?.hasRegulatedStringVoltage ?? false;
}

/** A single string may use the higher connected power; several would have to be balanced. */
function getMaxStringPower(rule, stringCount) {
  const singleStringLimit = rule.connectedPowerLimits.find((limit) => limit.minStringCount === 1);
  return stringCount === 1 && singleStringLimit
    ? singleStringLimit.maxConnectedPowerW
    : rule.maxPowerPerStringW;
}

/**
 * Returns the string limits in modules and watts, or null if no rule is known. Each limit is null
 * if the rule lacks it. The parameters are those of checkOptimizerString.
 */
export function getOptimizerStringLimits({
  optimizer,
  inverter,
  region,
  gridVoltageV = null,
  stringCount = null,
  modulesPerOptimizer = optimizer.specs.modulesPerOptimizer ?? 1,
}) {
  const tableRow = findOptimizer(optimizer.model);
  if (tableRow === null) {
    return null;
  }
  const rule = findStringRule({
    optimizer: tableRow,
    inverterModel: inverter.model,
    phaseCount: inverter.specs.phaseCount,
    gridVoltageV,
    region,
  });
  if (rule === null) {
    return null;
  }
  const { minOptimizersPerString: minUnitCount, maxOptimizersPerString: maxUnitCount } = rule;
  return {
    // The last optimizer of a string may have a single module.
    minModuleCount:
      minUnitCount === null
        ? null
        : Math.max((minUnitCount - 1) * modulesPerOptimizer + 1, rule.minModulesPerString ?? 0),
    maxModuleCount:
      maxUnitCount === null
        ? null
        : Math.min(maxUnitCount * modulesPerOptimizer, rule.maxModulesPerString ?? Infinity),
    maxPowerW: getMaxStringPower(rule, stringCount),
    modulesPerOptimizer,
  };
}

/** Returns the change to the nearest moduleCount within all limits, or null if there is none. */
function findCountFix(moduleCount, pmaxW, { minModuleCount, maxModuleCount, maxPowerW }) {
  const countAtMaxPower =
    maxPowerW === null || pmaxW === null ? Infinity : roundDown(maxPowerW / pmaxW);
  const lowerBound = minModuleCount ?? 1;
  const upperBound = Math.min(maxModuleCount ?? Infinity, countAtMaxPower);
  return lowerBound <= upperBound
    ? { moduleCount: Math.min(Math.max(moduleCount, lowerBound), upperBound) }
    : null;
}

function getStringFindings(moduleCount, pmaxW, limits) {
  if (limits === null) {
    return [createFinding('optimizerStringRulesUnknown', 'warning')];
  }
  const { minModuleCount, maxModuleCount, maxPowerW } = limits;
  const fix = findCountFix(moduleCount, pmaxW, limits);
  const findings = [];
  const addFailure = (code, value, limit) =>
    findings.push(createFinding(code, 'fail', { value, limit }, fix));

  if (minModuleCount !== null && moduleCount < minModuleCount) {
    addFailure('optimizerStringTooShort', moduleCount, minModuleCount);
  }
  if (maxModuleCount !== null && moduleCount > maxModuleCount) {
    addFailure('optimizerStringTooLong', moduleCount, maxModuleCount);
  }
  if (maxPowerW !== null && pmaxW !== null && !isAtMost(moduleCount * pmaxW, maxPowerW)) {
    addFailure('optimizerStringPowerExceeded', moduleCount * pmaxW, maxPowerW);
  }
  if ([minModuleCount, maxModuleCount, maxPowerW].includes(null)) {
    findings.push(createFinding('optimizerStringRulesUnknown', 'warning'));
  }
  return findings;
}

function getModuleFindings({ checks }) {
  const findings = checks
    .filter((check) => check.status === 'fail')
    .map(({ quantity, value, limit }) =>
      createFinding(FINDING_CODES_BY_QUANTITY[quantity], 'fail', { value, limit }),
    );
  if (checks.some((check) => check.status === null)) {
    findings.push(createFinding('optimizerModuleNotChecked', 'warning'));
  }
  return findings;
}

function getInverterFindings({ manufacturer, series }, inverter) {
  const inverterManufacturer = inverter.manufacturer.toLowerCase().replace(/[\s-]/g, '');
  if (inverterManufacturer !== '' && !inverterManufacturer.includes(manufacturer.toLowerCase())) {
    return [createFinding('optimizerInverterMismatch', 'fail', { manufacturer })];
  }
  // Source: SolarEdge String Sizing, North America.
  if (series === 'P-commercial' && inverter.specs.phaseCount === 1) {
    return [createFinding('optimizerNeedsThreePhase', 'fail')];
  }
  return [];
}

/**
 * Checks a string in which every module has an optimizer: the module against the optimizer's
 * ratings and, if the string voltage is regulated, the inverter, string length and string power.
 *
 * @param {object} inputs optimizer, module and inverter are equipment entries.
 * @param {number} inputs.moduleCount Modules in the string.
 * @param {number} [inputs.modulesPerOptimizer] Defaults to the optimizer's capacity.
 * @param {number} [inputs.stringCount] Strings on the inverter.
 * @param {number} inputs.minTempC
 * @param {'EU'|'US'} inputs.region
 * @param {number} [inputs.gridVoltageV] Line-to-line.
 */
export function checkOptimizerString(inputs) {
  const { optimizer, module, inverter, moduleCount, minTempC } = inputs;
  const { pmaxW } = module.specs;
  const tableRow = findOptimizer(optimizer.model);
  const modulesPerOptimizer =
    inputs.modulesPerOptimizer ?? optimizer.specs.modulesPerOptimizer ?? 1;
  const limits = getOptimizerStringLimits({ ...inputs, modulesPerOptimizer });
  const moduleCheck = checkModuleAgainstOptimizer({
    // The entry's ratings apply, because the user may have completed them from the label.
    optimizer: {
      ratedInputPowerW: optimizer.specs.maxInputW,
      maxInputVoltageV: optimizer.specs.maxInputVoltageV,
      maxShortCircuitCurrentA: optimizer.specs.maxIscA,
      hasDualInput: tableRow?.hasDualInput ?? false,
    },
    module: module.specs,
    minTempC,
    moduleCount: Math.min(modulesPerOptimizer, moduleCount),
  });

  const findings = getModuleFindings(moduleCheck);
  if (tableRow?.hasRegulatedStringVoltage) {
    findings.push(...getInverterFindings(tableRow, inverter));
    findings.push(...getStringFindings(moduleCount, pmaxW, limits));
  }

  return {
    status: getStatusFromFindings(findings),
    findings,
    limits,
    optimizerCount: Math.ceil(moduleCount / modulesPerOptimizer),
    stringPowerW: pmaxW === null ? null : moduleCount * pmaxW,
    stringCurrentA: optimizer.specs.maxOutputCurrentA,
    moduleCheck,
  };
}
