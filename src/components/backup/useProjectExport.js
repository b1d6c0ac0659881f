import { shareProject } from '../../services/backup/shareBackup';
import { useAction } from '../hooks/useAction';
import { useI18n, useServices, useStores } from '../providers/ServicesProvider';

/** Returns exportProject(projectId), which shares a stored project in the backup format. */
export function useProjectExport() {
  const { t } = useI18n();
  const services = useServices();
  const stores = useStores();
  const [exportProject, isExporting] = useAction((projectId) => {
    const project = stores.projects.getState().records.find(({ id }) => id === projectId);
    return shareProject({ services, stores }, t('backup.projectFileTitle'), project);
  }, 'backup.errors.createFailed');
  return { exportProject, isExporting };
}
