import { ManufacturerChips } from '../../components/catalog/ManufacturerChips';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { getEntryCount } from '../../services/catalog/catalogIndex';

/** What Search offers while nothing is typed. */
export function SearchStart({ indexes, isFirstUse, onQuery }) {
  const { t, formatNumber } = useI18n();
  const openRoute = useOpenRoute();
  const entryCount = indexes.reduce((count, index) => count + getEntryCount(index), 0);
  return (
    <>
      {isFirstUse ? (
        <Text variant="note" color="textSecondary">
          {t('catalog.search.intro', { entryCount: formatNumber(entryCount) })}
        </Text>
      ) : null}
      <ManufacturerChips kind={null} onSelect={onQuery} />
      <SectionTitle>{t('catalog.search.library')}</SectionTitle>
      <ListCard>
        <ListRow
          icon="toolbox-outline"
          title={t('common.home.myEquipment')}
          subtitle={t('catalog.search.myEquipmentHint')}
          onPress={() => openRoute('MyEquipment')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('common.home.documents')}
          subtitle={t('catalog.search.documentsHint')}
          onPress={() => openRoute('Documents')}
        />
      </ListCard>
    </>
  );
}
