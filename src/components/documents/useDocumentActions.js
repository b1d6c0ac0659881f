import { deleteDocument } from '../../services/documents/documentRecords';
import { useAction } from '../hooks/useAction';
import { useOpenRoute } from '../hooks/useOpenRoute';
import { useStableCallback } from '../hooks/useStableCallback';
import { useDialogs } from '../providers/DialogProvider';
import { useI18n, useServices, useStores } from '../providers/ServicesProvider';

/** Returns showActionMenu and confirmDeletion, which both take a document record. */
export function useDocumentActions() {
  const { t } = useI18n();
  const services = useServices();
  const stores = useStores();
  const openRoute = useOpenRoute();
  const { requestConfirmation, showMenu } = useDialogs();
  const [removeDocument] = useAction(
    (id) => deleteDocument({ services, stores }, id),
    'common.errors.deleteFailed',
  );

  const confirmDeletion = useStableCallback(async ({ id, title }) => {
    const isConfirmed = await requestConfirmation({
      title: t('documents.deleteTitle'),
      message: t('common.saved.deleteMessage', { name: title }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeDocument(id);
    }
  });

  const showActionMenu = useStableCallback((userDocument) =>
    showMenu({
      title: userDocument.title,
      items: [
        {
          icon: 'pencil-outline',
          label: t('common.actions.rename'),
          onPress: () => openRoute('RenameDocument', { documentId: userDocument.id }),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.actions.delete'),
          isDestructive: true,
          onPress: () => confirmDeletion(userDocument),
        },
      ],
    }),
  );

  return { showActionMenu, confirmDeletion };
}
