import { useAction } from '../../components/hooks/useAction';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useSelectionRequest } from '../../components/providers/SelectionProvider';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { getEntryName } from '../../services/catalog/entry';
import { removeEquipment } from '../../services/equipment/equipmentRecords';
import { LIST_KIND } from '../../services/equipment/equipmentSchema';

/** Returns the actions on the records of My equipment, each with a constant identity. */
export function useEquipmentActions() {
  const { t } = useI18n();
  const services = useServices();
  const stores = useStores();
  const { requestConfirmation, showMenu } = useDialogs();
  const openRoute = useOpenRoute();
  const requestSelection = useSelectionRequest();
  const [deleteRecord] = useAction(
    (recordId) => removeEquipment({ services, stores }, recordId),
    'common.errors.deleteFailed',
  );

  const confirmDeletion = useStableCallback(async (record) => {
    const isList = record.kind === LIST_KIND;
    const isConfirmed = await requestConfirmation({
      title: isList ? t('equipment.deleteListTitle') : t('equipment.deleteEntryTitle'),
      message: t('equipment.deleteMessage', { name: isList ? record.name : getEntryName(record) }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(record.id);
    }
  });

  const showEntryMenu = useStableCallback((entry) =>
    showMenu({
      title: getEntryName(entry),
      items: [
        {
          icon: 'pencil-outline',
          label: t('equipment.edit'),
          onPress: () => openRoute('EquipmentEditor', { entryId: entry.id }),
        },
        {
          icon: 'content-copy',
          label: t('equipment.duplicate'),
          onPress: () => requestSelection('EquipmentEditor', { copyOf: entry }, () => {}),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.actions.delete'),
          isDestructive: true,
          onPress: () => confirmDeletion(entry),
        },
      ],
    }),
  );

  const openEntry = useStableCallback((entry) => openRoute('SpecSheet', { entry }));

  return { openEntry, showEntryMenu, confirmDeletion };
}
