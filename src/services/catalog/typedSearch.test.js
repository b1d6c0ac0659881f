import fc from 'fast-check';
import { createTestEntry, getBundledEntry } from '../../../test/catalog/entries';
import { sampleEntries } from '../../../test/catalog/generateLabels';
import { getBundledIndex } from './bundledIndex';
import { buildCatalogIndex, getAllEntries } from './catalogIndex';
import { getEntryName } from './entry';
import { getResultEntries } from './searchResult';
import { searchCatalog } from './typedSearch';

const searchBundled = (query, options) => searchCatalog([getBundledIndex()], query, options);
const getModels = (entries) => entries.map((entry) => entry.model);

describe('searchCatalog', () => {
  it.each(['sun2000-5ktl', 'SUN2000 5KTL', 'sun20005ktl', ' Sun2000–5ktl '])(
    'ignores case, spaces and punctuation in %j',
    (query) => {
      expect(getModels(searchBundled(query).matches).sort()).toEqual([
        'SUN2000-5KTL-M1',
        'SUN2000-5KTL-M1 (High Current)',
        'SUN2000-5KTL-USL0',
      ]);
    },
  );

  it.each([
    ['model', 'cs6k300ms', 'CS6K-300MS'],
    ['alias', 'sunny boy 5.0', 'SB5.0-1AV-41'],
    ['manufacturer and model', 'Canadian Solar CS6K-300MS', 'CS6K-300MS'],
    ['model and short manufacturer', 'CS6K-300MS canadian', 'CS6K-300MS'],
    ['model among other words', 'CS6K-300MS datasheet', 'CS6K-300MS'],
    ['part number', 'P370-5RM4MRM', 'P370'],
    ['part number one typo from an alias', 'S440-1GM4MBM', 'S440'],
    ['power class inside the series name', 'TSM-690NEG21C.20', 'TSM-NEG21C.20 690'],
    ['model that extends another', 'P401I', 'P401I'],
  ])('returns the best match for a %s', (_, query, expectedModel) => {
    expect(searchBundled(query).bestMatch.model).toBe(expectedModel);
  });

  it.each([
    ['sma', 'SMA'],
    ['huaw', 'Huawei'],
    ['qcells', 'Hanwha Q CELLS'],
    ['schuco', 'Schüco'],
  ])('lists the models of the manufacturer for %s', (query, expectedManufacturer) => {
    expect(searchBundled(query).matches[0].manufacturer).toBe(expectedManufacturer);
  });

  it('finds words that are not adjacent in the model', () => {
    expect(getModels(searchBundled('q.peak 320').matches)).toContain('Q.PEAK DUO-G5 320');
  });

  it.each([
    ['a power in W', 'canadian 545w', 'CS6W-545MS'],
    ['a power in Wp', 'jinko 450 Wp', 'JKM450N-54HL4R-V'],
    ['a power in kW', 'huawei 5 kW', 'SUN2000-5KTL-M1'],
    ['a word for the kind', 'omvormer growatt', 'MID 11KTL3-XH'],
  ])('lists the model for a query with %s', (_, query, expectedModel) => {
    expect(getModels(searchBundled(query).matches)).toContain(expectedModel);
  });

  it('does not take a W at the end of a model for a unit', () => {
    expect(searchBundled('SPR-X21-345W').bestMatch).toBeNull();
  });

  it('lists the models of the power class as similar for an unlisted series name', () => {
    expect(getModels(searchBundled('lg neon 335').similar)).toContain('LG335N1C-A5');
  });

  it('returns no best match for a part of a model', () => {
    expect(searchBundled('CS6K-30').bestMatch).toBeNull();
  });

  it('returns no best match when the name covers two revisions', () => {
    const result = searchBundled('X1-Hybrid-3.0-D');

    expect(result.bestMatch).toBeNull();
    expect(getModels(result.matches)).toEqual(['X1-Hybrid-3.0-D (E/I/C)', 'X1-Hybrid-3.0-D (G4)']);
  });

  it('does not take a model without a plus sign for the one with it', () => {
    expect(searchBundled('Q.PEAK DUO-G5+ 320').bestMatch).toBeNull();
  });

  it.each([
    ['substitution', 'CS6J-300MS'],
    ['deletion', 'C6K-300MS'],
    ['insertion', 'CS6KK-300MS'],
    ['transposition', 'SC6K-300MS'],
    ['typo in the manufacturer', 'Canadain CS6K-300MS'],
  ])('lists the model only as similar after a %s', (_, query) => {
    const result = searchBundled(query);

    expect(result).toMatchObject({ bestMatch: null, matches: [] });
    expect(getModels(result.similar)).toContain('CS6K-300MS');
  });

  it.each([
    'SUN2000-5KTL-L1',
    'JKM430N-54HL4R-V',
    'CS6K-300MS-XZ',
    'JKM400M-72-V',
    'Fronius Symo Advanced 17.5-3-M',
  ])('lists only similar models for the unlisted %s', (query) => {
    const result = searchBundled(query);

    expect(result).toMatchObject({ bestMatch: null, matches: [] });
    expect(result.similar).not.toEqual([]);
  });

  it('returns only entries of the given kind', () => {
    const entries = getResultEntries(searchBundled('huawei', { kind: 'optimizer' }));

    expect([...new Set(entries.map((entry) => entry.kind))]).toEqual(['optimizer']);
  });

  it('reports that limit cut off further matches', () => {
    const result = searchBundled('trina', { limit: 10 });

    expect(result.matches).toHaveLength(10);
    expect(result.hasMore).toBe(true);
  });

  it.each(['', ' - ', 'xyzzy', 'constructor', '.*'])('returns no entry for %j', (query) => {
    expect(getResultEntries(searchBundled(query))).toEqual([]);
  });

  it('prefers the entry of an earlier index', () => {
    const copy = createTestEntry({ ...getBundledEntry('CS6K-300MS'), id: 'record-1' });

    const result = searchCatalog([buildCatalogIndex([copy]), getBundledIndex()], 'CS6K-300MS');

    expect(result.bestMatch.id).toBe('record-1');
  });

  it('lists an entry once when two indexes contain it', () => {
    const importedIndex = buildCatalogIndex([getBundledEntry('CS6K-300MS')]);

    const models = getModels(
      getResultEntries(searchCatalog([importedIndex, getBundledIndex()], 'CS6K-300')),
    );

    expect(models.filter((model) => model === 'CS6K-300MS')).toHaveLength(1);
  });

  it('finds each entry of a random sample by its full name', () => {
    const isFound = (entry) => {
      const { bestMatch, matches } = searchBundled(getEntryName(entry));
      return [bestMatch, ...matches].some((match) => match?.id === entry.id);
    };

    const entries = sampleEntries(getAllEntries(getBundledIndex()), 1000, 1);

    expect(entries.filter((entry) => !isFound(entry))).toEqual([]);
  });

  it('returns distinct entries for arbitrary text', () => {
    const queries = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[sep0-5 -]{1,12}$/),
    );

    fc.assert(
      fc.property(queries, (query) => {
        const ids = getResultEntries(searchBundled(query)).map((entry) => entry.id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
