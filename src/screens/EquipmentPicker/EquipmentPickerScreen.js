import { useMemo } from 'react';
import { AddModelRow } from '../../components/catalog/AddModelRow';
import { CatalogSearchLayout } from '../../components/catalog/CatalogSearchLayout';
import { ManufacturerChips } from '../../components/catalog/ManufacturerChips';
import { useCatalog } from '../../components/catalog/useCatalog';
import { useCatalogSearch } from '../../components/catalog/useCatalogSearch';
import { useMarkAsRecent, useRecentEntries } from '../../components/catalog/useRecentEntries';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import {
  useSelectionRequest,
  useSelectionResponse,
} from '../../components/providers/SelectionProvider';
import { useI18n } from '../../components/providers/ServicesProvider';
import { PICKER_TITLE_KEYS } from '../../services/catalog/equipmentField';

/** Returns an entry of route.params.kind to its opener. route.params.scan opens the camera first. */
export function EquipmentPickerScreen({ route }) {
  const { kind, scan: shouldScanOnMount } = route.params;
  const { t } = useI18n();
  const catalog = useCatalog();
  const search = useCatalogSearch(catalog.indexes, { kind });
  const recentEntries = useRecentEntries(catalog, kind);
  const markAsRecent = useMarkAsRecent();
  const requestSelection = useSelectionRequest();
  const submitSelection = useSelectionResponse();

  const idleSections = useMemo(() => {
    const isListedOnlyHere = (entry) => entry.kind === kind && !recentEntries.includes(entry);
    return [
      { titleKey: 'catalog.search.recent', entries: recentEntries },
      {
        titleKey: 'common.home.myEquipment',
        entries: catalog.userEntries.filter(isListedOnlyHere),
      },
    ];
  }, [catalog, kind, recentEntries]);

  const chooseEntry = useStableCallback((entry) => {
    markAsRecent(entry);
    submitSelection(entry);
  });

  return (
    <CatalogSearchLayout
      title={t(PICKER_TITLE_KEYS[kind])}
      helpTopicId="search"
      search={search}
      shouldScanOnMount={shouldScanOnMount}
      fieldProps={{ label: t('catalog.search.modelPlaceholder') }}
      summaryProps={{
        getEntryAction: (entry) => ({
          label: t('catalog.picker.choose'),
          onPress: () => chooseEntry(entry),
        }),
      }}
      idleSections={idleSections}
      onPressEntry={chooseEntry}
      onEntryAdded={chooseEntry}
    >
      {search.result === null ? (
        <>
          <ManufacturerChips kind={kind} onSelect={search.setQuery} />
          <AddModelRow onPress={() => requestSelection('EquipmentEditor', { kind }, chooseEntry)} />
        </>
      ) : null}
    </CatalogSearchLayout>
  );
}
