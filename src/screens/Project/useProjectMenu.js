import { useNavigation } from '@react-navigation/native';
import { useProjectExport } from '../../components/backup/useProjectExport';
import { useAction } from '../../components/hooks/useAction';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useI18n, useStores } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { duplicateProject, getProjectCalculations } from '../../services/projects/projectActions';

/** Returns showProjectMenu(). */
export function useProjectMenu(project) {
  const { t } = useI18n();
  const stores = useStores();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const showToast = useToast();
  const { requestConfirmation, showMenu } = useDialogs();
  const { exportProject } = useProjectExport();

  const [runDuplication] = useAction(async () => {
    const copy = await duplicateProject(stores, project);
    showToast(t('projects.menu.duplicated', { name: copy.name }));
    if (navigation.isFocused()) {
      navigation.replace('Project', { projectId: copy.id });
    }
  }, 'common.errors.saveFailed');

  const [runDeletion] = useAction(async () => {
    // Retry can be pressed on a screen above this one, which still shows the project.
    if (navigation.isFocused()) {
      // Its calculations keep their projectId, so restoring a backup links them to it again.
      await stores.projects.getState().removeRecord(project.id);
      navigation.goBack();
    }
  }, 'common.errors.deleteFailed');

  async function confirmDeletion() {
    const count = getProjectCalculations(stores.calculations.getState().records, project.id).length;
    const message = t('projects.menu.deleteMessage', { name: project.name });
    const isConfirmed = await requestConfirmation({
      title: t('projects.menu.deleteTitle'),
      message:
        count === 0 ? message : `${message} ${t('projects.menu.keptCalculations', { count })}`,
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runDeletion();
    }
  }

  return () =>
    showMenu({
      title: project.name,
      items: [
        {
          icon: 'pencil-outline',
          label: t('projects.menu.edit'),
          onPress: () => openRoute('ProjectDetails', { projectId: project.id }),
        },
        {
          icon: 'content-copy',
          label: t('projects.menu.duplicate'),
          description: t('projects.menu.duplicateDescription'),
          onPress: runDuplication,
        },
        {
          icon: 'send-outline',
          label: t('backup.sendProject'),
          onPress: () => exportProject(project.id),
        },
        {
          icon: 'help-circle-outline',
          label: t('common.actions.help'),
          onPress: () => openRoute('Help', { topicId: 'projects' }),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.actions.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
}
