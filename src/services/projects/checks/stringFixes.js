import { splitModules } from '../layout/splitModules';
import { getLengthLimits, getMaxStringCount } from '../layout/stringLimits';
import { getModuleCount } from '../systemModel';

/** Returns the fix that keeps every module by also using the inverter's free inputs, or null. */
function findSplitFix(context, lengthLimits) {
  const { inverter, input } = context;
  const freeInputCount = (inverter.equipment.specs.mpptCount ?? 0) - inverter.inputs.length;
  const splits = splitModules([getModuleCount([input])], 1 + Math.max(freeInputCount, 0), {
    ...lengthLimits,
    maxStringCount: getMaxStringCount(context, ['warning', 'fail']),
  });
  return splits === null ? null : { code: 'splitStrings', values: { split: splits[0] } };
}

export function createModuleCountFix(moduleCount) {
  return { code: 'setModuleCount', values: { moduleCount } };
}

/** Returns the fix for a string that is too long or too short, or null if no length fits. */
export function findLengthFix(context) {
  const lengthLimits = getLengthLimits(context);
  const { minModuleCount, maxModuleCount } = lengthLimits;
  if (minModuleCount > maxModuleCount) {
    return null;
  }
  const nearestCount = Math.min(
    Math.max(context.input.moduleCount, minModuleCount),
    maxModuleCount,
  );
  return findSplitFix(context, lengthLimits) ?? createModuleCountFix(nearestCount);
}

/**
 * Returns the fix for too many parallel strings.
 *
 * @param {object} context
 * @param {object} finding Its fix is { stringCount }, or null if one string exceeds the limit too.
 */
export function findParallelFix(context, finding) {
  if (finding.fix === null) {
    return null;
  }
  return (
    findSplitFix(context, getLengthLimits(context)) ?? {
      code: 'setStringCount',
      values: finding.fix,
    }
  );
}
