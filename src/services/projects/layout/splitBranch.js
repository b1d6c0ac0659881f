import { createInput, createInverter } from '../createSystem';
import { getRoofFaces, getUnitCount, sliceModuleGroups } from '../systemModel';

/**
 * Returns branchCount new branches that share the microinverters of branch evenly. On a
 * three-phase supply, each takes the phase after that of the previous one.
 */
export function splitBranch(system, branch, branchCount) {
  const unitCount = getUnitCount(branch);
  const faceGroups = branch.inputs.flatMap((input) =>
    getRoofFaces(input).map((face) => ({ module: input.module, ...face })),
  );
  const getFirstModuleIndex = (branchIndex) =>
    Math.ceil((unitCount * branchIndex) / branchCount) * branch.modulesPerUnit;
  const phaseStep = system.supply.phaseCount === 3 ? 1 : 0;

  return Array.from({ length: branchCount }, (_, branchIndex) => {
    const inputs = sliceModuleGroups(
      faceGroups,
      getFirstModuleIndex(branchIndex),
      getFirstModuleIndex(branchIndex + 1),
    );
    return createInverter(system.standard, {
      ...branch,
      inputs: inputs.map(createInput),
      phaseNumber: ((branch.phaseNumber - 1 + branchIndex * phaseStep) % 3) + 1,
    });
  });
}
