import { createInput } from '../createSystem';
import { getRoofFaces, sliceModuleGroups } from '../systemModel';
import { sizeInputFuse } from './stringLimits';

/** Returns new inputs that hold the modules of context.input as split says, fused as required. */
export function createSplitInputs(context, split) {
  const { input, isRegulated } = context;
  const roofFaces = getRoofFaces(input);
  let startIndex = 0;
  return split.map(({ moduleCount, stringCount }) => {
    const endIndex = startIndex + moduleCount * stringCount;
    const [{ tiltDeg, azimuthDeg }, ...otherFaces] = sliceModuleGroups(
      roofFaces,
      startIndex,
      endIndex,
    );
    startIndex = endIndex;
    return createInput({
      module: input.module,
      moduleCount,
      stringCount,
      tiltDeg,
      azimuthDeg,
      otherFaces,
      fuseA: isRegulated ? null : (sizeInputFuse(context, stringCount)?.fuseA ?? null),
    });
  });
}
