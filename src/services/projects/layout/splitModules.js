/**
 * Divides modules into strings. A split is an array of { moduleCount, stringCount }, one element
 * per inverter input, because the parallel strings of an input have equal length.
 */

/**
 * Returns the lengths that leave the other strings a permitted length too, nearest to the average
 * first and the longer on a tie.
 */
function listLengths({ moduleCount, stringCount }, { minModuleCount, maxModuleCount }) {
  const otherStringCount = stringCount - 1;
  const minLength = Math.max(minModuleCount, moduleCount - otherStringCount * maxModuleCount);
  const maxLength = Math.min(maxModuleCount, moduleCount - otherStringCount * minModuleCount);
  const getDeviation = (length) => Math.abs(length - moduleCount / stringCount);
  return Array.from({ length: maxLength - minLength + 1 }, (_, index) => minLength + index).sort(
    (first, second) => getDeviation(first) - getDeviation(second) || second - first,
  );
}

/** Depth-first search for a split into exactly stringCount strings. failedKeys is its memo. */
function searchSplit({ moduleCount, stringCount, inputCount }, limits, failedKeys) {
  const key = `${moduleCount}/${stringCount}/${inputCount}`;
  if (
    stringCount > inputCount * limits.maxStringCount ||
    moduleCount < stringCount * limits.minModuleCount ||
    moduleCount > stringCount * limits.maxModuleCount ||
    failedKeys.has(key)
  ) {
    return null;
  }
  if (stringCount === 0) {
    return [];
  }
  const lengths = listLengths({ moduleCount, stringCount }, limits);
  // The fullest input has at least the average number of strings, so the search starts there.
  const minParallelCount = Math.ceil(stringCount / inputCount);
  const maxParallelCount = Math.min(limits.maxStringCount, stringCount);
  for (let parallelCount = minParallelCount; parallelCount <= maxParallelCount; parallelCount++) {
    for (const length of lengths) {
      const remainder = {
        moduleCount: moduleCount - length * parallelCount,
        stringCount: stringCount - parallelCount,
        inputCount: inputCount - 1,
      };
      const remainderSplit = searchSplit(remainder, limits, failedKeys);
      if (remainderSplit !== null) {
        return [{ moduleCount: length, stringCount: parallelCount }, ...remainderSplit];
      }
    }
  }
  failedKeys.add(key);
  return null;
}

/** Returns the split with the fewest inputs, then the fewest strings; null if there is none. */
function findSmallestSplit(moduleCount, maxInputCount, limits) {
  const failedKeys = new Set();
  const minStringCount = Math.ceil(moduleCount / limits.maxModuleCount);
  for (let inputCount = 1; inputCount <= maxInputCount; inputCount++) {
    const maxStringCount = inputCount * limits.maxStringCount;
    for (let stringCount = minStringCount; stringCount <= maxStringCount; stringCount++) {
      const split = searchSplit({ moduleCount, stringCount, inputCount }, limits, failedKeys);
      if (split !== null) {
        return split;
      }
    }
  }
  return null;
}

/**
 * Splits groups of modules that cannot share an input, such as roof faces, over inputCount inputs.
 * It connects as few strings in parallel as possible and prefers strings of equal length.
 *
 * @param {number[]} moduleCounts Modules in each group.
 * @param {number} inputCount
 * @param {object} limits minModuleCount and maxModuleCount per string; maxStringCount per input.
 * @returns {?object[][]} One split per group, or null if no split uses every module.
 */
export function splitModules(moduleCounts, inputCount, limits) {
  if (limits.minModuleCount > limits.maxModuleCount) {
    return null;
  }
  for (let maxStringCount = 1; maxStringCount <= limits.maxStringCount; maxStringCount++) {
    const splits = moduleCounts.map((moduleCount) =>
      findSmallestSplit(moduleCount, inputCount, { ...limits, maxStringCount }),
    );
    if (!splits.includes(null) && splits.flat().length <= inputCount) {
      return splits;
    }
  }
  return null;
}
