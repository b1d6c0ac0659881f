import { memoizeLast } from '../../scheduling/memoizeLast';
import {
  calculateVoltageWindow,
  getColdVocLimit,
  getSeriesModuleCount,
  requiresSystemVoltage,
} from '../stringVoltageWindow';
import { createCheck, listMissingFields } from './createCheck';
import { createModuleCountFix, findLengthFix } from './stringFixes';

/** Where no length meets every limit, a length that is at least safe still fixes an overvoltage. */
function findSafeLengthFix({ maxSafeModuleCount }) {
  return maxSafeModuleCount >= 1 ? createModuleCountFix(maxSafeModuleCount) : null;
}

/** Checks cold Voc and both ends of the MPPT window for one input. */
export function checkVoltages(context) {
  const { system, inverter, input } = context;
  const inverterSpecs = inverter.equipment.specs;
  const voltageWindow = calculateVoltageWindow(context);
  const vocLimit = getColdVocLimit(context);
  const moduleCount = getSeriesModuleCount(context);
  const hasStrings = inverter.topology !== 'micro';
  const listMissing = (moduleFields, inverterField) => [
    ...listMissingFields('module', input.module.specs, moduleFields),
    ...listMissingFields('inverter', inverterSpecs, [inverterField]),
  ];
  const vocFields = ['vocV', 'vocCoefficientPercentPerC'];
  const vmpFields = [...vocFields, 'vmpV'];
  const ratingFields = requiresSystemVoltage(voltageWindow?.coldVocV, system.standard)
    ? ['maxSystemVoltageV']
    : [];
  const findWindowFix = memoizeLast(() => (hasStrings ? findLengthFix(context) : null));

  return [
    createCheck('coldVoc', context, {
      value: voltageWindow?.coldVocV,
      max: vocLimit?.limitV,
      missing: listMissing([...vocFields, ...ratingFields], 'maxDcVoltageV'),
      values: { moduleCount, limitSource: vocLimit?.source ?? null },
      findFix: () => (hasStrings ? (findWindowFix() ?? findSafeLengthFix(voltageWindow)) : null),
    }),
    createCheck('mpptMin', context, {
      value: voltageWindow?.hotVmpV,
      min: inverterSpecs.mpptMinV,
      severity: 'warning',
      missing: listMissing(vmpFields, 'mpptMinV'),
      values: { moduleCount },
      findFix: findWindowFix,
    }),
    createCheck('mpptMax', context, {
      value: voltageWindow?.coldVmpV,
      max: inverterSpecs.mpptMaxV,
      severity: 'warning',
      missing: listMissing(vmpFields, 'mpptMaxV'),
      values: { moduleCount },
      findFix: findWindowFix,
    }),
  ];
}
