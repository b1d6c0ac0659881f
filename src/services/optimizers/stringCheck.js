import { memoizeLast } from '../scheduling/memoizeLast';
import { checkModuleAgainstOptimizer } from './moduleCheck';
import { findOptimizer } from './optimizerSearch';
import { findStringRule } from './stringRules';

// A system check looks up the same model several times for each string.
const findTableRow = memoizeLast(findOptimizer);

/**
 * Returns whether the inverter sets the string voltage when every module has this optimizer (an
 * equipment entry). If false, the sum of the module voltages still applies.
 */
export function hasRegulatedStringVoltage(optimizer) {
  return findTableRow(optimizer.model)?.hasRegulatedStringVoltage ?? false;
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
 * if the rule lacks it.
 *
 * @param {object} inputs optimizer and inverter are equipment entries.
 * @param {'EU'|'US'} inputs.region
 * @param {number} [inputs.gridVoltageV] Line-to-line.
 * @param {number} [inputs.stringCount] Strings on the inverter.
 * @param {number} inputs.modulesPerOptimizer
 */
export function getOptimizerStringLimits({
  optimizer,
  inverter,
  region,
  gridVoltageV = null,
  stringCount = null,
  modulesPerOptimizer,
}) {
  const tableRow = findTableRow(optimizer.model);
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

function getInverterFindings({ manufacturer, series }, inverter) {
  const inverterManufacturer = inverter.manufacturer.toLowerCase().replace(/[\s-]/g, '');
  if (inverterManufacturer !== '' && !inverterManufacturer.includes(manufacturer.toLowerCase())) {
    return [
      { code: 'optimizerInverterMismatch', severity: 'fail', values: { manufacturer }, fix: null },
    ];
  }
  // Source: SolarEdge String Sizing, North America.
  if (series === 'P-commercial' && inverter.specs.phaseCount === 1) {
    return [{ code: 'optimizerNeedsThreePhase', severity: 'fail', values: {}, fix: null }];
  }
  return [];
}

/**
 * Checks the equipment of a string in which every module has an optimizer. The limits on its length
 * and power are those of getOptimizerStringLimits.
 *
 * @param {object} inputs optimizer, module and inverter are equipment entries.
 * @param {number} inputs.moduleCount Modules in the string.
 * @param {number} inputs.modulesPerOptimizer
 * @param {number} inputs.minTempC
 * @returns moduleCheck as from checkModuleAgainstOptimizer, and findings on the inverter.
 */
export function checkOptimizerString({
  optimizer,
  module,
  inverter,
  moduleCount,
  modulesPerOptimizer,
  minTempC,
}) {
  const tableRow = findTableRow(optimizer.model);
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
  return {
    moduleCheck,
    findings: tableRow?.hasRegulatedStringVoltage ? getInverterFindings(tableRow, inverter) : [],
  };
}
