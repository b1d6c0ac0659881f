import { checkInputCurrent } from '../../calculations/inputCurrent';
import { sizeStringFuse } from '../../calculations/stringFuse';
import { MAX_MODULE_COUNT } from '../../calculations/stringVoltage';
import { roundDown } from '../../calculations/tolerance';
import { getOptimizerStringLimits } from '../../optimizers/stringCheck';
import { calculateVoltageWindow } from '../stringVoltageWindow';
import { getPhaseCount } from '../systemModel';
import { MAX_STRING_COUNT } from '../systemSchema';

/** Returns the parameters that the optimizer rules need to identify the inverter and its grid. */
export function getOptimizerRuleInputs({ system, inverter }) {
  const { equipment, optimizer, modulesPerUnit } = inverter;
  const phaseCount = getPhaseCount(inverter, system.supply);
  return {
    optimizer,
    inverter: { ...equipment, specs: { ...equipment.specs, phaseCount } },
    modulesPerOptimizer: modulesPerUnit,
    region: system.standard === 'nec' ? 'US' : 'EU',
    gridVoltageV: system.supply.voltageV,
  };
}

/**
 * Returns the limits of a regulated optimizer string: the user's own where entered, otherwise the
 * manufacturer's for stringCount strings on the inverter. Each is null if neither is known.
 */
export function getRegulatedStringLimits(context, stringCount) {
  const { minStringModuleCount, maxStringModuleCount, maxStringPowerW } = context.inverter;
  const rule = getOptimizerStringLimits({ ...getOptimizerRuleInputs(context), stringCount });
  return {
    minStringModuleCount: minStringModuleCount ?? rule?.minModuleCount ?? null,
    maxStringModuleCount: maxStringModuleCount ?? rule?.maxModuleCount ?? null,
    maxStringPowerW: maxStringPowerW ?? rule?.maxPowerW ?? null,
  };
}

function getRegulatedLengthLimits(context) {
  const { moduleCount, module } = context.input;
  // A null stringCount selects the power limit that holds for any number of strings.
  const limits = getRegulatedStringLimits(context, null);
  const isPowerKnown = limits.maxStringPowerW !== null && module.specs.pmaxW !== null;
  const maxModuleCount = Math.min(
    limits.maxStringModuleCount ?? moduleCount,
    isPowerKnown ? roundDown(limits.maxStringPowerW / module.specs.pmaxW) : moduleCount,
  );
  return { minModuleCount: limits.minStringModuleCount ?? 1, maxModuleCount };
}

function getSeriesLengthLimits(context) {
  const { inverter, input } = context;
  const voltageWindow = calculateVoltageWindow(context);
  const isMaxVoltageKnown =
    voltageWindow !== null && inverter.equipment.specs.maxDcVoltageV !== null;
  return {
    minModuleCount: Math.max(voltageWindow?.minModuleCount ?? 1, 1),
    maxModuleCount: Math.min(
      voltageWindow?.maxModuleCount ?? Infinity,
      isMaxVoltageKnown ? Infinity : input.moduleCount,
    ),
  };
}

/**
 * Returns the range of string lengths that meets every limit; minModuleCount exceeds
 * maxModuleCount if none does. An unknown upper limit permits no longer string than the input has.
 */
export function getLengthLimits(context) {
  const limits = context.isRegulated
    ? getRegulatedLengthLimits(context)
    : getSeriesLengthLimits(context);
  return { ...limits, maxModuleCount: Math.min(limits.maxModuleCount, MAX_MODULE_COUNT) };
}

/** Returns the sizeStringFuse result for stringCount strings, or null if Isc is unknown. */
export function sizeInputFuse({ system, input }, stringCount) {
  const { iscA, maxSeriesFuseA } = input.module.specs;
  return iscA === null
    ? null
    : sizeStringFuse({ standard: system.standard, iscA, stringCount, maxSeriesFuseA });
}

/**
 * Returns the largest number of parallel strings whose current and fuse statuses are not in
 * rejectedStatuses; at least 1. An unknown Isc limit permits no more strings than the input has.
 */
export function getMaxStringCount(context, rejectedStatuses) {
  const { inverter, input, isRegulated } = context;
  const { iscA, impA } = input.module.specs;
  const { maxIscPerMpptA, maxInputCurrentPerMpptA } = inverter.equipment.specs;
  if (isRegulated) {
    return input.stringCount;
  }
  const isPermitted = (stringCount) => {
    const current = checkInputCurrent({
      stringCount,
      iscA,
      impA,
      maxInverterIscA: maxIscPerMpptA,
      maxInputCurrentA: maxInputCurrentPerMpptA,
    });
    return (
      !rejectedStatuses.includes(current.status) &&
      !rejectedStatuses.includes(sizeInputFuse(context, stringCount)?.status)
    );
  };
  const upperBound =
    iscA === null || maxIscPerMpptA === null ? input.stringCount : MAX_STRING_COUNT;
  let maxStringCount = 1;
  while (maxStringCount < upperBound && isPermitted(maxStringCount + 1)) {
    maxStringCount += 1;
  }
  return maxStringCount;
}
