import { getBundledIndex } from '../../src/services/catalog/bundledIndex';
import { createEntry } from '../../src/services/catalog/entry';
import { searchCatalog } from '../../src/services/catalog/typedSearch';

/** Returns a fictitious module of the user's own, with changes applied. */
export function createTestEntry(changes) {
  return createEntry({
    kind: 'module',
    manufacturer: 'Nova Cell',
    model: 'NC-440-54N',
    specs: { pmaxW: 440, vocV: 39.4, vmpV: 32.8, iscA: 14.2, impA: 13.42 },
    source: { type: 'user', date: '2026-05-04T10:00:00.000Z' },
    ...changes,
  });
}

export function getBundledEntry(model) {
  return searchCatalog([getBundledIndex()], model).bestMatch;
}
