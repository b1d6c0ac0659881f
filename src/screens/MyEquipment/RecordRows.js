import { memo } from 'react';
import { EquipmentRow } from '../../components/catalog/EquipmentRow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SwipeToDelete } from '../../components/SwipeToDelete';

export const UserEntryRow = memo(function UserEntryRow({ entry, onPress, onShowMenu, onDelete }) {
  const { t } = useI18n();
  return (
    <SwipeToDelete onDelete={() => onDelete(entry)}>
      <EquipmentRow
        entry={entry}
        onPress={onPress}
        action={
          <IconButton
            icon="dots-vertical"
            size={22}
            color="textSecondary"
            label={t('common.actions.actionsFor', { name: entry.model })}
            onPress={() => onShowMenu(entry)}
          />
        }
      />
    </SwipeToDelete>
  );
});

export const BulkListRow = memo(function BulkListRow({ list, onDelete }) {
  const { t, formatNumber, formatDate } = useI18n();
  const formatCount = (key, count) => t(key, { count, number: formatNumber(count) });
  const detailLines = [
    `${formatCount('equipment.moduleCount', list.entryCount)} · ${formatDate(list.createdAt)}`,
    list.skippedRowCount > 0
      ? formatCount('equipment.skippedRowCount', list.skippedRowCount)
      : null,
  ];
  return (
    <ListRow
      icon="file-table-outline"
      tone="solar"
      title={list.name}
      subtitle={detailLines.filter(Boolean).join('\n')}
      action={
        <IconButton
          icon="trash-can-outline"
          size={22}
          color="textSecondary"
          label={t('equipment.deleteList', { name: list.name })}
          onPress={() => onDelete(list)}
        />
      }
    />
  );
});
