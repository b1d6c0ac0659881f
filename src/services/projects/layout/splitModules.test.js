import fc from 'fast-check';
import { splitModules } from './splitModules';

const LIMITS = { minModuleCount: 5, maxModuleCount: 13, maxStringCount: 2 };

function formatSplits(splits) {
  return splits.map((split) =>
    split.map(({ stringCount, moduleCount }) => `${stringCount}×${moduleCount}`).join('+'),
  );
}

/** Returns every module count that inputCount inputs can hold, by exhaustive enumeration. */
function listReachableCounts(inputCount, { minModuleCount, maxModuleCount, maxStringCount }) {
  const counts = new Set([0]);
  for (let inputIndex = 0; inputIndex < inputCount; inputIndex++) {
    for (const count of [...counts]) {
      for (let length = minModuleCount; length <= maxModuleCount; length++) {
        for (let stringCount = 1; stringCount <= maxStringCount; stringCount++) {
          counts.add(count + length * stringCount);
        }
      }
    }
  }
  return counts;
}

describe('splitModules', () => {
  it.each([
    ['one string where it fits', [13], 2, ['1×13']],
    ['strings of nearly equal length', [15], 2, ['1×8+1×7']],
    ['free inputs before parallel strings', [30], 3, ['1×10+1×10+1×10']],
    ['parallel strings when the inputs run out', [31], 2, ['2×10+1×11']],
    ['separate inputs for separate groups', [20, 6], 2, ['2×10', '1×6']],
  ])('uses %s', (_, moduleCounts, inputCount, expectedSplits) => {
    expect(formatSplits(splitModules(moduleCounts, inputCount, LIMITS))).toEqual(expectedSplits);
  });

  it('returns null for an odd count that would need unequal parallel strings', () => {
    expect(splitModules([15], 1, LIMITS)).toBeNull();
  });

  it('finds a split exactly when exhaustive enumeration does', () => {
    const createInteger = (min, max) => fc.integer({ min, max });
    const cases = fc.record({
      moduleCount: createInteger(1, 90),
      inputCount: createInteger(1, 4),
      minModuleCount: createInteger(1, 12),
      maxModuleCount: createInteger(6, 16),
      maxStringCount: createInteger(1, 4),
    });

    fc.assert(
      fc.property(cases, ({ moduleCount, inputCount, ...limits }) => {
        const hasSplit = splitModules([moduleCount], inputCount, limits) !== null;

        expect(hasSplit).toBe(listReachableCounts(inputCount, limits).has(moduleCount));
      }),
      { seed: 62548, numRuns: 2000 },
    );
  });
});
