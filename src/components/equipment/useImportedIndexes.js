import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getEquipmentLists } from '../../services/equipment/equipmentRecords';
import { loadListIndex } from '../../services/equipment/loadListIndex';
import { useStableCallback } from '../hooks/useStableCallback';
import { useI18n, useServices, useStores } from '../providers/ServicesProvider';
import { useToast } from '../providers/ToastProvider';

const NO_INDEXES = [];

/** Returns the catalog indexes of the imported lists, newest first; none while they load. */
export function useImportedIndexes() {
  const { t } = useI18n();
  const { files } = useServices();
  const showToast = useToast();
  const lists = useStore(
    useStores().equipment,
    useShallow(({ records }) => getEquipmentLists(records)),
  );
  const [indexes, setIndexes] = useState(NO_INDEXES);

  const loadIndex = useStableCallback((list) =>
    loadListIndex(files, list).catch(() => {
      showToast(t('equipment.errors.listUnreadable', { name: list.name }));
      return null;
    }),
  );

  useEffect(() => {
    let isCurrent = true;
    Promise.all(lists.map(loadIndex)).then((loadedIndexes) => {
      if (isCurrent) {
        setIndexes(lists.length === 0 ? NO_INDEXES : loadedIndexes.filter(Boolean));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [lists, loadIndex]);

  return indexes;
}
