import { useAction } from '../hooks/useAction';
import { useStableCallback } from '../hooks/useStableCallback';
import { useDialogs } from '../providers/DialogProvider';
import { useSelectionRequest } from '../providers/SelectionProvider';
import { useI18n, useStores } from '../providers/ServicesProvider';

/** Returns showActionMenu and confirmDeletion, which both take (calculationId, name). */
export function useCalculationActions() {
  const { t } = useI18n();
  const stores = useStores();
  const { requestConfirmation, showMenu } = useDialogs();
  const requestSelection = useSelectionRequest();
  const [deleteCalculation] = useAction(
    stores.calculations.getState().removeRecord,
    'common.errors.deleteFailed',
  );

  const confirmDeletion = useStableCallback(async (calculationId, name) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.saved.deleteTitle'),
      message: t('common.saved.deleteMessage', { name }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCalculation(calculationId);
    }
  });

  const showActionMenu = useStableCallback((calculationId, name) =>
    showMenu({
      title: name,
      items: [
        {
          icon: 'pencil-outline',
          label: t('common.actions.rename'),
          onPress: () => requestSelection('SaveCalculation', { calculationId }, () => {}),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.actions.delete'),
          isDestructive: true,
          onPress: () => confirmDeletion(calculationId, name),
        },
      ],
    }),
  );

  return { showActionMenu, confirmDeletion };
}
