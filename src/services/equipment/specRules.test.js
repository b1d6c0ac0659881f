import { getBundledIndex } from '../catalog/bundledIndex';
import { getAllEntries } from '../catalog/catalogIndex';
import { findSpecConflicts, SPEC_LIMITS } from './specRules';

describe('findSpecConflicts', () => {
  it.each([
    ['notBelow', { vmpV: 40.2, vocV: 33.5 }],
    ['notBelow', { impA: 14, iscA: 14 }],
    ['notBelow', { mpptMinV: 560, mpptMaxV: 90 }],
    ['tooFarBelow', { vmpV: 3.35, vocV: 40.2 }],
    ['exceeds', { mpptMaxV: 650, maxDcVoltageV: 600 }],
    ['powerMismatch', { pmaxW: 545, vmpV: 33.51, impA: 13.28 }],
  ])('reports %s for %j', (code, specs) => {
    expect(findSpecConflicts(specs)).toMatchObject([{ code }]);
  });

  it('accepts mpptMaxV equal to maxDcVoltageV', () => {
    expect(findSpecConflicts({ mpptMaxV: 600, maxDcVoltageV: 600 })).toEqual([]);
  });

  it('ignores a relation with an unknown value', () => {
    expect(findSpecConflicts({ pmaxW: 445, vmpV: 33.51, vocV: null, impA: null })).toEqual([]);
  });
});

describe('the bundled entries, of which users save copies', () => {
  const entries = getAllEntries(getBundledIndex());

  it('have no conflict', () => {
    expect(entries.filter(({ specs }) => findSpecConflicts(specs).length > 0)).toEqual([]);
  });

  it('are within SPEC_LIMITS', () => {
    const limits = Object.entries(SPEC_LIMITS);
    const isOutside = ({ specs }) =>
      limits.some(([key, { min, max }]) => specs[key] && (specs[key] < min || specs[key] > max));

    expect(entries.filter(isOutside)).toEqual([]);
  });
});
