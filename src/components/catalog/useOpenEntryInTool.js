import { getToolParams } from '../../services/catalog/entryTools';
import { useOpenTool } from '../hooks/useOpenTool';
import { useI18n, useSettings, useStores } from '../providers/ServicesProvider';
import { useMarkAsRecent } from './useRecentEntries';

/** Returns openEntryInTool(entry, toolId). */
export function useOpenEntryInTool() {
  const i18n = useI18n();
  const settings = useSettings();
  const stores = useStores();
  const openTool = useOpenTool();
  const markAsRecent = useMarkAsRecent();
  return (entry, toolId) => {
    const { drafts } = stores.drafts.getState();
    markAsRecent(entry);
    openTool(toolId, getToolParams(toolId, entry, { settings, drafts, i18n }));
  };
}
