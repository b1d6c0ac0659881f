import { useMemo } from 'react';
import { getBundledIndex } from '../../services/catalog/bundledIndex';
import { buildCatalogIndex } from '../../services/catalog/catalogIndex';
import { getUserEntries } from '../../services/equipment/equipmentRecords';
import { useImportedIndexes } from '../equipment/useImportedIndexes';
import { useRecords } from '../providers/ServicesProvider';

/** Returns the user's entries and all search indexes, the user's own first. */
export function useCatalog() {
  const records = useRecords('equipment');
  const importedIndexes = useImportedIndexes();
  const userEntries = useMemo(() => getUserEntries(records), [records]);
  const userIndex = useMemo(() => buildCatalogIndex(userEntries), [userEntries]);
  return useMemo(
    () => ({ userEntries, indexes: [userIndex, ...importedIndexes, getBundledIndex()] }),
    [importedIndexes, userEntries, userIndex],
  );
}
