import { shareProject } from '../../services/backup/shareBackup';
import { useAction } from '../hooks/useAction';
import { useI18n, useServices, useStores } from '../providers/ServicesProvider';
import { useToast } from '../providers/ToastProvider';

/** Returns exportProject(projectId), which shares a stored project in the backup format. */
export function useProjectExport() {
  const { t } = useI18n();
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const [exportProject, isExporting] = useAction(async (projectId) => {
    const project = stores.projects.getState().records.find(({ id }) => id === projectId);
    await shareProject({ services, stores }, t('backup.projectFileTitle'), project);
    showToast(t('backup.sendProjectHint', { screenName: t('common.settings.backup') }));
  }, 'backup.errors.createFailed');
  return { exportProject, isExporting };
}
