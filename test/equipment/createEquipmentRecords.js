import { createEntry } from '../../src/services/catalog/entry';

const TIMESTAMP = '2026-05-04T10:00:00.000Z';

/** Returns the records of the fictional modules EX-0N, EX-1N and so on. */
export function createEquipmentRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) => ({
    ...createEntry({
      id: `entry-${index}`,
      kind: 'module',
      manufacturer: 'Example Solar',
      model: `EX-${index}N`,
      specs: { pmaxW: 445 },
      source: { type: 'user', date: TIMESTAMP },
    }),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }));
}
