import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import {
  addRecentEntry,
  getRecentEntries,
  RECENT_ENTRIES_DRAFT_KEY,
} from '../../services/catalog/recentEntries';
import { useStores } from '../providers/ServicesProvider';

/** Returns the recent entries of kind (null for any). catalog is the result of useCatalog. */
export function useRecentEntries(catalog, kind) {
  const draft = useStore(useStores().drafts, (state) => state.drafts[RECENT_ENTRIES_DRAFT_KEY]);
  return useMemo(() => getRecentEntries(draft, { ...catalog, kind }), [catalog, draft, kind]);
}

/** Returns markAsRecent(entry). */
export function useMarkAsRecent() {
  const draftStore = useStores().drafts;
  return useCallback(
    (entry) => {
      const { drafts, setDraft } = draftStore.getState();
      setDraft(RECENT_ENTRIES_DRAFT_KEY, addRecentEntry(drafts[RECENT_ENTRIES_DRAFT_KEY], entry));
    },
    [draftStore],
  );
}
