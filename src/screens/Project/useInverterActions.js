import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../components/hooks/useAction';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useI18n, useStores } from '../../components/providers/ServicesProvider';
import { createInput } from '../../services/projects/createSystem';
import { replaceInput, replaceInverter, updateInverter } from '../../services/projects/systemEdits';

/** Returns addInput(template), removeInput(inputId, name) and removeInverter(name, onRemoved). */
export function useInverterActions(projectId, inverterId) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const { requestConfirmation } = useDialogs();
  const { updateRecord } = useStores().projects.getState();

  const [saveEdit] = useAction(async (editSystem, onSaved) => {
    if (navigation.isFocused()) {
      await updateRecord(projectId, ({ system }) => ({ system: editSystem(system) }));
      onSaved?.();
    }
  }, 'common.errors.saveFailed');

  function confirmRemoval(name, messageKey) {
    return requestConfirmation({
      title: t('projects.inputs.removeTitle', { name }),
      message: t(messageKey),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
  }

  return {
    addInput(template) {
      const input = createInput(template);
      saveEdit(
        (system) =>
          updateInverter(system, inverterId, ({ inputs }) => ({ inputs: [...inputs, input] })),
        () =>
          openRoute('SystemEditor', {
            projectId,
            editorId: 'input',
            inverterId,
            inputId: input.id,
          }),
      );
    },
    async removeInput(inputId, name) {
      if (await confirmRemoval(name, 'projects.inputs.removeInputMessage')) {
        saveEdit((system) => replaceInput(system, { inverterId, inputId }, () => []));
      }
    },
    async removeInverter(name, onRemoved) {
      if (await confirmRemoval(name, 'projects.inputs.removeInverterMessage')) {
        saveEdit((system) => replaceInverter(system, inverterId, () => []), onRemoved);
      }
    },
  };
}
