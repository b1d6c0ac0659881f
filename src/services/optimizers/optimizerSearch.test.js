import fc from 'fast-check';
import { findOptimizer, searchOptimizers } from './optimizerSearch';
import { listOptimizers } from './optimizerTables';

const getModels = (optimizers) => optimizers.map((optimizer) => optimizer.model);

describe('findOptimizer', () => {
  it('finds every optimizer by its model and by each alias', () => {
    const unresolvedNames = listOptimizers().flatMap((optimizer) =>
      [optimizer.model, ...optimizer.aliases].filter((name) => findOptimizer(name) !== optimizer),
    );

    expect(unresolvedNames).toEqual([]);
  });

  it.each([
    [' p370 ', 'P370'],
    ['P 370', 'P370'],
    ['P–370', 'P370'],
    ['P37O', 'P370'],
    ['SolarEdge P370', 'P370'],
    ['p370 solar edge', 'P370'],
    ['SE-P370', 'P370'],
    ['SolarEdge Leistungsoptimierer P370', 'P370'],
    ['otimizador P370', 'P370'],
    ['ts4ao', 'TS4-A-O'],
    ['Tigo TS4-A-0', 'TS4-A-O'],
    ['sun2000 450w p', 'SUN2000-450W-P'],
  ])('resolves the spelling %j to %s', (query, expectedModel) => {
    expect(findOptimizer(query).model).toBe(expectedModel);
  });

  it.each([
    ['P370-5RM4MRM', 'P370'],
    ['PN: P370-5R M4M RM', 'P370'],
    ['p3705rm4mrm', 'P370'],
    ['P370-5', 'P370'],
    ['P405-4RM4MRM-NA25', 'P405'],
    ['P401I-5RM4MRM', 'P401I'],
    ['S500-1GM4MRM', 'S500'],
    ['S500B-1GM4MRM', 'S500B'],
    ['OP250-LV-MC4SM-2NA', 'OP250LV'],
    ['TS4-A-O 700W', 'TS4-A-O'],
  ])('resolves the part number %j to %s', (query, expectedModel) => {
    expect(findOptimizer(query).model).toBe(expectedModel);
  });

  it.each([
    ['P401 I', 'P401I'],
    ['s500 b', 'S500B'],
    ['TS4-R-O Duo', 'TS4-R-O-Duo'],
    ['SUN2000-450W-P 2', 'SUN2000-450W-P2'],
  ])('resolves %j to the variant %s', (query, expectedModel) => {
    expect(findOptimizer(query).model).toBe(expectedModel);
  });

  it.each(['P300I', 'P404I-5RM4MRM', 'P4011', 'P3700', 'S440B', 'TS4-A-S-Duo', 'SUN2000-600W-P2'])(
    'does not resolve the unlisted variant %s to its base model',
    (query) => {
      expect(findOptimizer(query)).toBeNull();
    },
  );

  it.each(['', '---', 'P800', 'SolarEdge', 'Tigo P370'])('returns null for %j', (query) => {
    expect(findOptimizer(query)).toBeNull();
  });
});

describe('searchOptimizers', () => {
  it('completes a prefix', () => {
    expect(getModels(searchOptimizers('p37').completions)).toEqual(['P370', 'P370T', 'P375']);
  });

  it('completes a number without its series letter', () => {
    expect(getModels(searchOptimizers('505').completions)).toEqual(['P505']);
  });

  it('completes a manufacturer to all its models', () => {
    const expected = listOptimizers().filter(({ manufacturer }) => manufacturer === 'Huawei');

    expect(searchOptimizers('huawei').completions).toEqual(expected);
  });

  it('lists longer variants apart from the match', () => {
    expect(searchOptimizers('P401')).toMatchObject({
      match: { model: 'P401' },
      completions: [{ model: 'P401I' }],
    });
  });

  it('lists the base model of an unlisted variant as similar', () => {
    expect(searchOptimizers('P404I')).toMatchObject({
      match: null,
      completions: [],
      similar: [{ model: 'P404' }],
    });
  });

  it.each(['XYZ-999', '???'])('returns nothing for the unknown name %s', (query) => {
    expect(searchOptimizers(query)).toEqual({ match: null, completions: [], similar: [] });
  });

  it('never lists an optimizer twice for arbitrary text', () => {
    const prefixes = fc.constantFrom('', 'P', 'P370', 'TS4-', 'SolarEdge ');
    const property = fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, text) => {
      const { match, completions, similar } = searchOptimizers(prefix + text);
      const results = [match, ...completions, ...similar];

      expect(new Set(results).size).toBe(results.length);
    });

    fc.assert(property, { seed: 370, numRuns: 500 });
  });
});
