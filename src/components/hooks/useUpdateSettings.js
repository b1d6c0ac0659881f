import { useI18n, useStores } from '../providers/ServicesProvider';
import { useToast } from '../providers/ToastProvider';
import { useStableCallback } from './useStableCallback';

/** Returns updateSettings(changes). Calls queue; a failed write shows a Retry toast. */
export function useUpdateSettings() {
  const { t } = useI18n();
  const stores = useStores();
  const showToast = useToast();

  async function updateSettings(changes) {
    try {
      await stores.settings.getState().updateSettings(changes);
    } catch {
      showToast(t('common.errors.saveFailed'), {
        label: t('common.actions.retry'),
        onPress: () => updateSettings(changes),
      });
    }
  }

  return useStableCallback(updateSettings);
}
