import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../../components/providers/ServicesProvider';

/**
 * Returns the project records, updated only while the screen has focus. An editor's autosave thus
 * neither checks nor renders the system again in the screens that it covers.
 */
export function useProjectsWhileFocused() {
  const store = useStores().projects;
  const [records, setRecords] = useState(store.getState().records);
  useFocusEffect(
    useCallback(() => {
      setRecords(store.getState().records);
      return store.subscribe((state) => setRecords(state.records));
    }, [store]),
  );
  return records;
}

/** Returns one project as useProjectsWhileFocused does, or null if there is none. */
export function useProjectWhileFocused(projectId) {
  return useProjectsWhileFocused().find(({ id }) => id === projectId) ?? null;
}
