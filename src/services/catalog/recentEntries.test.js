import { createTestEntry, getBundledEntry } from '../../../test/catalog/entries';
import { getBundledIndex } from './bundledIndex';
import { addRecentEntry, getRecentEntries } from './recentEntries';

const moduleEntry = getBundledEntry('CS6K-300MS');
const inverterEntry = getBundledEntry('SG10RT');

function getRecentAfter(usedEntries, { userEntries = [], kind = null } = {}) {
  const draft = usedEntries.reduce(addRecentEntry, undefined);
  return getRecentEntries(draft, { indexes: [getBundledIndex()], userEntries, kind });
}

describe('recent entries', () => {
  it('lists each entry once, the last used first', () => {
    expect(getRecentAfter([moduleEntry, inverterEntry, moduleEntry])).toEqual([
      moduleEntry,
      inverterEntry,
    ]);
  });

  it('keeps an inverter after many modules were used', () => {
    const modules = Array.from({ length: 20 }, (_, index) =>
      createTestEntry({ id: `record-${index}` }),
    );

    expect(getRecentAfter([inverterEntry, ...modules], { kind: 'inverter' })).toEqual([
      inverterEntry,
    ]);
  });

  it('returns the current version of an edited entry', () => {
    const editedEntry = createTestEntry({ id: 'record-1', model: 'Renamed' });

    const recent = getRecentAfter([createTestEntry({ id: 'record-1' })], {
      userEntries: [editedEntry],
    });

    expect(recent).toEqual([editedEntry]);
  });

  it('omits a deleted entry', () => {
    expect(getRecentAfter([createTestEntry({ id: 'record-1' })])).toEqual([]);
  });

  it('ignores a malformed draft', () => {
    expect(getRecentEntries({ id: 5 }, { indexes: [], userEntries: [], kind: null })).toEqual([]);
  });
});
