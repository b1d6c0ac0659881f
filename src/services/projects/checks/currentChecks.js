import { checkInputCurrent } from '../../calculations/inputCurrent';
import { createCheck, listMissingFields } from './createCheck';
import { findParallelFix } from './stringFixes';

/** Checks the operating current and the short-circuit current of one input. */
export function checkCurrents(context) {
  const { inverter, input } = context;
  const stringCount = inverter.topology === 'micro' ? 1 : input.stringCount;
  const moduleSpecs = input.module.specs;
  const inverterSpecs = inverter.equipment.specs;
  const listMissing = (moduleField, inverterField) => [
    ...listMissingFields('module', moduleSpecs, [moduleField]),
    ...listMissingFields('inverter', inverterSpecs, [inverterField]),
  ];
  const operating = checkInputCurrent({
    stringCount,
    impA: moduleSpecs.impA,
    maxInputCurrentA: inverterSpecs.maxInputCurrentPerMpptA,
  });
  const shortCircuit = checkInputCurrent({
    stringCount,
    iscA: moduleSpecs.iscA,
    maxInverterIscA: inverterSpecs.maxIscPerMpptA,
  });

  return [
    createCheck('inputCurrent', context, {
      value: operating.arrayImpA,
      max: inverterSpecs.maxInputCurrentPerMpptA,
      status: operating.status,
      missing: listMissing('impA', 'maxInputCurrentPerMpptA'),
      findFix: () => findParallelFix(context, operating.findings[0]),
    }),
    createCheck('inputIsc', context, {
      value: shortCircuit.arrayIscA,
      max: inverterSpecs.maxIscPerMpptA,
      status: shortCircuit.status,
      missing: listMissing('iscA', 'maxIscPerMpptA'),
      findFix: () => findParallelFix(context, shortCircuit.findings[0]),
    }),
  ];
}
