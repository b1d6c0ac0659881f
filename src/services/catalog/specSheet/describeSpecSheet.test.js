import { createTestEntry, getBundledEntry } from '../../../../test/catalog/entries';
import { getI18n } from '../../i18n/getI18n';
import { ENTRY_KINDS } from '../entry';
import { getSpecFields } from '../specFields';
import { describeSpecSheet } from './describeSpecSheet';

const i18n = getI18n('en');
const getRows = (entry) => describeSpecSheet(entry, i18n).sections.flatMap(({ rows }) => rows);

describe('describeSpecSheet', () => {
  it.each(ENTRY_KINDS)('has a row for every spec of kind %s', (kind) => {
    const labels = getRows(createTestEntry({ kind, specs: {} })).map(({ label }) => label);

    expect(labels.sort()).toEqual(
      getSpecFields(kind)
        .map(({ labelKey }) => i18n.t(labelKey))
        .sort(),
    );
  });

  it.each(ENTRY_KINDS)('has no picture for kind %s without ratings', (kind) => {
    expect(describeSpecSheet(createTestEntry({ kind, specs: {} }), i18n).picture).toBeNull();
  });

  it('marks a value that its source does not state', () => {
    expect(getRows(getBundledEntry('P404'))).toContainEqual(
      expect.objectContaining({ label: 'Max. Isc', value: '11\u00a0A (inferred)' }),
    );
  });

  it('says so when the date of the source is unknown', () => {
    expect(describeSpecSheet(getBundledEntry('SB3.6-1AV-41'), i18n).sourceDetails).toBe(
      'Date unknown',
    );
  });
});
