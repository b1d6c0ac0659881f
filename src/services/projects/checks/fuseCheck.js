import { isFuseRatingPermitted } from '../../calculations/stringFuse';
import { isSolarEdge } from '../../optimizers/isSolarEdge';
import { sizeInputFuse } from '../layout/stringLimits';
import { getStringCount } from '../systemModel';
import { createCheck, listMissingFields } from './createCheck';
import { findParallelFix } from './stringFixes';

/** One regulated string cannot feed more than its own rated current into a second one. */
const MAX_UNFUSED_REGULATED_STRING_COUNT = 2;

/** The fuse rules rest on module Isc, which does not flow in a regulated string. */
function checkRegulatedStringFuse(context) {
  const { inverter, input } = context;
  const { fuseA } = input;
  // The string inputs of a SolarEdge inverter are in parallel.
  const stringCount = getStringCount(isSolarEdge(inverter.optimizer) ? inverter.inputs : [input]);
  const isUnfusedPermitted = stringCount <= MAX_UNFUSED_REGULATED_STRING_COUNT && fuseA === null;
  return createCheck('stringFuse', context, {
    value: fuseA,
    status: isUnfusedPermitted ? 'ok' : null,
    values: { isFuseRequired: isUnfusedPermitted ? false : null },
  });
}

/** Checks that the strings of one input are fused if they must be, and with a permitted rating. */
export function checkStringFuse(context) {
  const { system, input, isRegulated } = context;
  if (isRegulated) {
    return checkRegulatedStringFuse(context);
  }
  const { stringCount, fuseA, module } = input;
  const sizing = sizeInputFuse(context, stringCount);
  if (fuseA === null && (stringCount === 1 || sizing?.isFuseRequired === false)) {
    return createCheck('stringFuse', context, { status: 'ok', values: { isFuseRequired: false } });
  }
  const missing = listMissingFields('module', module.specs, ['iscA', 'maxSeriesFuseA']);
  if (missing.length > 0) {
    return createCheck('stringFuse', context, { value: fuseA, status: null, missing });
  }

  const { iscA, maxSeriesFuseA } = module.specs;
  const isPermitted =
    fuseA !== null &&
    isFuseRatingPermitted(fuseA, { standard: system.standard, iscA, maxSeriesFuseA });
  const noRatingFinding = sizing.findings.find(({ code }) => code === 'noFuseRatingFits');
  return createCheck('stringFuse', context, {
    value: fuseA,
    min: sizing.minFuseA,
    max: sizing.maxFuseA,
    status: isPermitted ? 'ok' : 'fail',
    values: { isFuseRequired: sizing.isFuseRequired, hasFittingRating: !noRatingFinding },
    findFix: () =>
      noRatingFinding
        ? findParallelFix(context, noRatingFinding)
        : { code: 'setFuse', values: { fuseA: sizing.fuseA } },
  });
}
