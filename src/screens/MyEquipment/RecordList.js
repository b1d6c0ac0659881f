import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCardItem } from '../../components/ListCard';
import { NoMatchState } from '../../components/NoMatchState';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenList } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../components/theme/metrics';
import { getSearchKey } from '../../services/catalog/searchKey';
import { getNameKey } from '../../services/equipment/entryDraft';
import { getEquipmentLists, getUserEntries } from '../../services/equipment/equipmentRecords';
import { LIST_KIND } from '../../services/equipment/equipmentSchema';
import { BulkListRow, UserEntryRow } from './RecordRows';
import { useEquipmentActions } from './useEquipmentActions';

function createItems(records) {
  return [
    ...getEquipmentLists(records).map((record) => ({
      record,
      sectionKey: 'equipment.lists',
      nameKey: getSearchKey(record.name),
    })),
    ...getUserEntries(records).map((record) => ({
      record,
      sectionKey: 'equipment.entries',
      nameKey: getNameKey(record),
    })),
  ];
}

/** The bulk lists and the entries whose names contain every word of query. */
export const RecordList = memo(function RecordList({ records, query, ...listProps }) {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const { openEntry, showEntryMenu, confirmDeletion } = useEquipmentActions();
  const allItems = useMemo(() => createItems(records), [records]);
  const wordKeys = query.split(/\s+/).map(getSearchKey);
  const items = allItems.filter(({ nameKey }) => wordKeys.every((key) => nameKey.includes(key)));

  function renderItem({ item: { record, sectionKey }, index }) {
    const isFirst = items[index - 1]?.sectionKey !== sectionKey;
    return (
      <>
        {isFirst ? (
          <SectionTitle style={[styles.title, index > 0 && styles.laterTitle]}>
            {t(sectionKey)}
          </SectionTitle>
        ) : null}
        <ListCardItem isFirst={isFirst} isLast={items[index + 1]?.sectionKey !== sectionKey}>
          {record.kind === LIST_KIND ? (
            <BulkListRow list={record} onDelete={confirmDeletion} />
          ) : (
            <UserEntryRow
              entry={record}
              onPress={openEntry}
              onShowMenu={showEntryMenu}
              onDelete={confirmDeletion}
            />
          )}
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenList
      {...listProps}
      hasScreenFooter
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={renderItem}
      windowSize={5}
      ListEmptyComponent={
        <NoMatchState
          message={t('equipment.noMatchMessage')}
          action={{
            label: t('equipment.searchCatalog'),
            onPress: () => openRoute('Search', { query }),
          }}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
  laterTitle: { marginTop: SPACING.lg },
});
