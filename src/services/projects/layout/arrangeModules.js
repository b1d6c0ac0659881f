/**
 * The first step of a layout. Each function takes the context of a draft inverter whose single
 * input holds every module, and returns { inverters } or { problem }.
 */
import { getMinBreakerRating } from '../../calculations/breakers';
import { roundDown } from '../../calculations/tolerance';
import { checkInput } from '../checkSystem';
import { createInput } from '../createSystem';
import { getAcOutput, getRoofFaces, getUnitCount } from '../systemModel';
import { MAX_INPUT_COUNT } from '../systemSchema';
import { createSplitInputs } from './createSplitInputs';
import { splitBranch } from './splitBranch';
import { splitModules } from './splitModules';
import { getLengthLimits, getMaxStringCount } from './stringLimits';

/** Parallel strings that raise a warning are used only if the modules fit in no other way. */
const REJECTED_STATUSES_BY_ATTEMPT = [['warning', 'fail'], ['fail']];

/** The module ratings that only parallel strings and only high string voltages need. */
const SPLIT_DEPENDENT_FIELDS = ['maxSeriesFuseA', 'maxSystemVoltageV'];

function createFaceInputs(input) {
  return getRoofFaces(input).map((face) => createInput({ module: input.module, ...face }));
}

function findSplits(context, groups, { inputCount, ...lengthLimits }) {
  const moduleCounts = groups.map((group) => group.moduleCount);
  for (const rejectedStatuses of REJECTED_STATUSES_BY_ATTEMPT) {
    const maxStringCount = getMaxStringCount(context, rejectedStatuses);
    const splits = splitModules(moduleCounts, inputCount, { ...lengthLimits, maxStringCount });
    if (splits !== null) {
      return splits;
    }
  }
  return null;
}

function getSplitProblemCode(groups, { inputCount, minModuleCount, maxModuleCount }) {
  if (minModuleCount > maxModuleCount) {
    return 'noLengthFits';
  }
  if (groups.length > inputCount) {
    return 'tooManyFaces';
  }
  return groups.some((group) => group.moduleCount < minModuleCount) ? 'tooFewModules' : 'noSplit';
}

/** Divides the modules into strings. Only a regulated string may span roof faces. */
export function arrangeStrings(context) {
  const { inverter, input, isRegulated } = context;
  const groups = isRegulated ? [input] : createFaceInputs(input);
  const inputCount = Math.min(inverter.equipment.specs.mpptCount, MAX_INPUT_COUNT);
  const limits = { ...getLengthLimits(context), inputCount };
  const splits = findSplits(context, groups, limits);
  if (splits === null) {
    return { problem: { code: getSplitProblemCode(groups, limits), values: limits } };
  }
  const inputs = groups.flatMap((group, index) =>
    createSplitInputs({ ...context, input: group }, splits[index]),
  );
  const arranged = { ...inverter, inputs };
  const missingField = inputs
    .flatMap((splitInput) => checkInput({ ...context, inverter: arranged, input: splitInput }))
    .flatMap((check) => check.missing)
    .find(({ field }) => SPLIT_DEPENDENT_FIELDS.includes(field));
  return missingField
    ? { problem: { code: 'missingValues', values: { missing: [missingField] } } }
    : { inverters: [arranged] };
}

/** Divides microinverters over the fewest branches that the branch and breaker limits permit. */
export function arrangeBranches({ system, inverter }) {
  const unitCount = getUnitCount(inverter);
  const unitCurrentA = getAcOutput(inverter, system.supply).currentA / unitCount;
  const unitBreakerA = getMinBreakerRating(unitCurrentA, system.breakerRule);
  const maxUnitCount = Math.min(
    inverter.maxUnitsPerBranch,
    Math.max(roundDown((inverter.maxBreakerA ?? Infinity) / unitBreakerA), 1),
  );
  return { inverters: splitBranch(system, inverter, Math.ceil(unitCount / maxUnitCount)) };
}
