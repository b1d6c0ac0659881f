import { createTestEntry } from '../../../test/catalog/entries';
import {
  buildCatalogIndex,
  createIndexBuilder,
  getAllEntries,
  getEntryCount,
} from './catalogIndex';

describe('buildCatalogIndex', () => {
  it('returns the same entries after a JSON round trip', () => {
    const entries = [
      createTestEntry({ id: 'record-1', model: 'NC "440"\t<b>', aliases: ['Nova 440'] }),
      createTestEntry({ kind: 'inverter', specs: { inverterType: 'hybrid', maxDcVoltageV: 600 } }),
    ];

    const index = JSON.parse(JSON.stringify(buildCatalogIndex(entries)));

    expect(getAllEntries(index)).toEqual(entries);
  });

  it('skips an entry with the id and specs of an earlier one', () => {
    expect(getEntryCount(buildCatalogIndex([createTestEntry(), createTestEntry()]))).toBe(1);
  });

  it('gives a revision with other specs its own id', () => {
    const entry = createTestEntry();

    const index = buildCatalogIndex([entry, createTestEntry({ specs: { vocV: 40.1 } })]);

    expect(getAllEntries(index).map(({ id }) => id)).toEqual([entry.id, `${entry.id}#2`]);
  });
});

describe('createIndexBuilder', () => {
  it('builds the same index from batches as from one array', () => {
    const entries = [createTestEntry(), createTestEntry({ model: 'NC-445-54N' })];
    const builder = createIndexBuilder();

    entries.forEach((entry) => builder.addEntries([entry]));

    expect(builder.getIndex()).toEqual(buildCatalogIndex(entries));
  });
});
