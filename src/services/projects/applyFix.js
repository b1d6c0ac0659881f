import { createSplitInputs } from './layout/createSplitInputs';
import { splitBranch } from './layout/splitBranch';
import {
  replaceInput,
  replaceInverter,
  updateInput,
  updateInverter,
  updateSupply,
} from './systemEdits';
import { createInverterContext } from './systemModel';

/** The first replacement keeps the id, so open screens and the test record still refer to it. */
function inheritId([first, ...others], { id }) {
  return [{ ...first, id }, ...others];
}

function applySplit(system, fix, getSplit) {
  return replaceInput(system, fix, (input, inverter) => {
    const context = { ...createInverterContext(system, inverter), input };
    return inheritId(createSplitInputs(context, getSplit(input)), input);
  });
}

/** Returns system with the change that a check offers as its fix. */
export function applyFix(system, fix) {
  const { code, values, inverterId } = fix;
  switch (code) {
    case 'setModuleCount':
    case 'setFuse':
      return updateInput(system, fix, values);
    case 'setStringCount':
      return applySplit(system, fix, ({ moduleCount }) => [{ moduleCount, ...values }]);
    case 'splitStrings':
      return applySplit(system, fix, () => values.split);
    case 'splitBranch':
      return replaceInverter(system, inverterId, (branch) =>
        inheritId(splitBranch(system, branch, values.branchCount), branch),
      );
    case 'setDcCable':
      return updateInverter(system, inverterId, ({ dcCable }) => ({
        dcCable: { ...dcCable, ...values },
      }));
    case 'setAcCircuit':
      return updateInverter(system, inverterId, ({ acCable, breakerA }) => ({
        acCable: { ...acCable, crossSectionMm2: values.crossSectionMm2 ?? acCable.crossSectionMm2 },
        breakerA: values.breakerA ?? breakerA,
      }));
    case 'setMainFuse':
      return updateSupply(system, values);
    default:
      throw new RangeError(`fix.code must be a known fix code, received ${code}`);
  }
}
