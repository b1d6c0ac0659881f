import { useAction } from '../../components/hooks/useAction';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useI18n, useSettings, useStores } from '../../components/providers/ServicesProvider';
import { addBlankInverter } from '../../services/projects/projectEdits';

/** Returns the two ways to add an inverter, each as { icon, label, description, onPress }. */
export function useInverterChoices(projectId) {
  const { t } = useI18n();
  const settings = useSettings();
  const openRoute = useOpenRoute();
  const { updateRecord } = useStores().projects.getState();

  const [enterManually] = useAction(async () => {
    const { system } = await updateRecord(projectId, (project) => ({
      system: addBlankInverter(project, settings),
    }));
    openRoute('SystemEditor', {
      projectId,
      editorId: 'inverter',
      inverterId: system.inverters[system.inverters.length - 1].id,
    });
  }, 'common.errors.saveFailed');

  return {
    suggestion: {
      icon: 'auto-fix',
      label: t('projects.layout.title'),
      description: t('projects.layout.description'),
      onPress: () => openRoute('SuggestLayout', { projectId }),
    },
    manualEntry: {
      icon: 'pencil-outline',
      label: t('projects.system.enterManually'),
      description: t('projects.system.enterManuallyDescription'),
      onPress: enterManually,
    },
  };
}
