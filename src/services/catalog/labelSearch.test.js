import fc from 'fast-check';
import { createTestEntry, getBundledEntry } from '../../../test/catalog/entries';
import { generateLabels, sampleEntries } from '../../../test/catalog/generateLabels';
import { scoreLabelSearch } from '../../../test/catalog/scoreLabelSearch';
import recordedLabels from '../../../test/fixtures/labels.json';
import { getBundledIndex } from './bundledIndex';
import { buildCatalogIndex, getAllEntries } from './catalogIndex';
import { getModelNames } from './entry';
import { searchLabel } from './labelSearch';
import { getSearchKey } from './searchKey';
import { getResultEntries } from './searchResult';

const CS6K_300MS_RATINGS = 'Pmax 300 W\nVoc 39,7 V\nVmp 32,6 V\nIsc 9.70 A\nImp 9.20 A';

const searchBundled = (text, options) => searchLabel([getBundledIndex()], text, options);

describe('searchLabel', () => {
  it.each([
    ['homoglyphs', 'Canadian Solar\nModel: C56K-3O0MS', 'CS6K-300MS'],
    ['dropped spaces', 'CanadianSolarModelCS6K-300MSPHOTOVOLTAICMODULE', 'CS6K-300MS'],
    ['inserted spaces', 'Can adian Solar\nCS6K - 300 MS', 'CS6K-300MS'],
    ['ratings on the model line', 'CS6K-300MS Pmax 300 W Voc 39.7 V', 'CS6K-300MS'],
    ['a next line that would extend the model', 'CS6K-300M\nSerial 1234', 'CS6K-300M'],
    ['a part number', 'SolarEdge\nPN: P370-SRM4MRM', 'P370'],
    ['a misread variant letter', 'SolarEdge\nP4011-5RM4MRM', 'P401I'],
    ['a bar for the letter I', 'solaredge\nPN: P401|-5RM4MRM', 'P401I'],
    ['a dollar sign for the letter S', '$440-1GM4MRM', 'S440'],
    ['a part number and no manufacturer', 'S5008-1GM4MRM', 'S500B'],
  ])('matches a label with %s', (_, text, expectedModel) => {
    expect(searchBundled(text).bestMatch.model).toBe(expectedModel);
  });

  it.each([
    ['another power class', 'Jinko Solar\nModel: JKM430N-54HL4R-V', 'JKM450N-54HL4R-V'],
    ['an extra letter', 'Canadian Solar\nModel: CS6K-300MSX', 'CS6K-300MS'],
    ['an extra segment', 'Canadian Solar\nModel: CS6K-300MS-XZ', 'CS6K-300MS'],
    ['a misread extra segment', 'Canadian Solar\nModel: CS6K-300MS-}Z', 'CS6K-300MS'],
    ['an extra word', 'LG Electronics\nModel: LG335N1C-A5 BLK', 'LG335N1C-A5'],
    ['an extra prefix', 'Canadian Solar\nModel: X-CS6K-300MS', 'CS6K-300MS'],
    ['a plus sign', 'Q CELLS\nQ.PEAK DUO-G5+ 320', 'Q.PEAK DUO-G5 320'],
    ['an extra letter in the part number', 'SolarEdge P300I-5RM4MRM', 'P300'],
  ])('lists a model only as similar when the label has %s', (_, text, expectedModel) => {
    const result = searchBundled(text);

    expect(result).toMatchObject({ bestMatch: null, matches: [] });
    expect(result.similar.map((entry) => entry.model)).toContain(expectedModel);
  });

  it('ranks a model first when its last character is lost', () => {
    const { similar } = searchBundled('Trina Solar\nType: TSM-290DD05A.18(I)\nMaximum Power 290 W');

    expect(similar[0].model).toBe('TSM-290DD05A.18(II)');
  });

  it('does not read a rating as a model', () => {
    expect(searchBundled('SolarEdge inverter\n5500 W\n5440')).toMatchObject({
      bestMatch: null,
      matches: [],
    });
  });

  it("does not match a model on another manufacturer's label", () => {
    expect(searchBundled('Fronius\nModel: SG10RT').bestMatch).toBeNull();
  });

  it('does not match a misread model when the ratings are those of its sibling', () => {
    const result = searchBundled(`Canadian Solar\nModel: CS6K-305MS\n${CS6K_300MS_RATINGS}`);

    expect(result.bestMatch).toBeNull();
    expect(result.similar[0].model).toBe('CS6K-300MS');
  });

  it('suggests modules by their ratings when the model is unreadable', () => {
    const result = searchBundled(`Canadian Solar\n${CS6K_300MS_RATINGS}`);

    expect(result.bestMatch).toBeNull();
    expect(result.similar[0].model).toBe('CS6K-300MS');
  });

  it('returns every model of a datasheet as a match', () => {
    const { matches } = searchBundled('CanadianSolar CS6K-295MS CS6K-300MS CS6K-305MS');

    expect(matches.map((entry) => entry.model)).toEqual(['CS6K-295MS', 'CS6K-300MS', 'CS6K-305MS']);
  });

  it('leaves the choice between two revisions of one name open', () => {
    const result = searchBundled('SolaX\nModel: X1-Hybrid-3.0-D');

    expect(result.bestMatch).toBeNull();
    expect(result.matches).toHaveLength(2);
  });

  it('chooses the named manufacturer among those that list one model', () => {
    const { bestMatch } = searchBundled('Hanwha SolarOne\nModel: HSL60P6-PB-4-250');

    expect(bestMatch.manufacturer).toBe('Hanwha SolarOne');
  });

  it('does not ask to choose between two spellings with the same specs', () => {
    expect(searchBundled('Sungrow\nModel: SG60KU-M').bestMatch.specs.acPowerW).toBe(60000);
  });

  it('returns the position of the model in text with diacritics', () => {
    const text = 'Módulo fotovoltaico ½ Größe\nModelo: CS6K-3O0MS\nPotência 300 W';

    const { start, end } = searchBundled(text).modelRange;

    expect(text.slice(start, end)).toBe('CS6K-3O0MS');
  });

  it('returns the manufacturer of an unlisted model', () => {
    expect(searchBundled('Solar power module\nLONGi\nLR7-54HTH-455M').manufacturer).toBe('LONGi');
  });

  it('returns only entries of the given kind', () => {
    const result = searchBundled(`Canadian Solar CS6K-300MS\n${CS6K_300MS_RATINGS}`, {
      kind: 'inverter',
    });

    expect(getResultEntries(result)).toEqual([]);
  });

  it("prefers the user's copy of an entry, also without a manufacturer", () => {
    const copy = createTestEntry({
      ...getBundledEntry('SE6000H-US'),
      id: 'record-1',
      manufacturer: '',
    });

    const result = searchLabel(
      [buildCatalogIndex([copy]), getBundledIndex()],
      'SolarEdge\nSE6000H-US',
    );

    expect(result.bestMatch.id).toBe('record-1');
  });

  it('returns distinct entries for arbitrary text', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary', size: 'medium' }),
      fc.stringMatching(/^[SEP0-5 \n-]{1,60}$/),
    );

    fc.assert(
      fc.property(texts, (text) => {
        const ids = getResultEntries(searchBundled(text)).map((entry) => entry.id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('searchLabel accuracy', () => {
  const recordedScore = scoreLabelSearch([getBundledIndex()], recordedLabels);

  it('ranks the expected entry first for 88% of the recorded labels', () => {
    expect(recordedScore.top1Count / recordedLabels.length).toBeGreaterThanOrEqual(0.88);
  });

  it('returns no wrong best match for the recorded labels', () => {
    expect(recordedScore.wrongMatches).toEqual([]);
  });

  it('takes under 1% of unlisted models for a listed sibling', () => {
    const entries = getAllEntries(getBundledIndex());
    const labels = generateLabels(sampleEntries(entries, 200, 8), 8);
    const removedKeys = new Set(labels.map(({ model }) => getSearchKey(model)));
    const index = buildCatalogIndex(
      entries.filter(
        (entry) => !getModelNames(entry).some((name) => removedKeys.has(getSearchKey(name))),
      ),
    );

    const { wrongMatches } = scoreLabelSearch([index], labels);

    expect(wrongMatches.length / labels.length).toBeLessThan(0.01);
  });

  it('ranks the expected entry first for 90% of generated labels', () => {
    const labels = generateLabels(sampleEntries(getAllEntries(getBundledIndex()), 200, 7), 7);

    const { top1Count } = scoreLabelSearch([getBundledIndex()], labels);

    expect(top1Count / labels.length).toBeGreaterThanOrEqual(0.9);
  });
});
