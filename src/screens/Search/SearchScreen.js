import { useMemo } from 'react';
import { CatalogSearchLayout } from '../../components/catalog/CatalogSearchLayout';
import { useCatalog } from '../../components/catalog/useCatalog';
import { useCatalogSearch } from '../../components/catalog/useCatalogSearch';
import { useOpenEntryInTool } from '../../components/catalog/useOpenEntryInTool';
import { useMarkAsRecent, useRecentEntries } from '../../components/catalog/useRecentEntries';
import { DocumentResults } from '../../components/documents/DocumentResults';
import { useDocumentImport } from '../../components/documents/useDocumentImport';
import { useDocumentSearch } from '../../components/documents/useDocumentSearch';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { useI18n } from '../../components/providers/ServicesProvider';
import { getEntryName, getModelNames } from '../../services/catalog/entry';
import { getToolActionLabel, TOOL_IDS_BY_KIND } from '../../services/catalog/entryTools';
import { getFirstMatch } from '../../services/catalog/searchResult';
import { KindFilter } from './KindFilter';
import { SearchStart } from './SearchStart';

function getDocumentQuery(result) {
  if (!result?.request.isScan) {
    return { text: result?.request.text ?? '' };
  }
  const match = getFirstMatch(result);
  return { labelText: result.request.text, modelNames: match === null ? [] : getModelNames(match) };
}

/** route.params: query is the initial text; scan opens the camera first. */
export function SearchScreen({ route }) {
  const { query: initialQuery, scan: shouldScanOnMount } = route.params ?? {};
  const i18n = useI18n();
  const { t } = i18n;
  const catalog = useCatalog();
  const search = useCatalogSearch(catalog.indexes, { initialQuery });
  const documentSearch = useDocumentSearch(getDocumentQuery(search.result));
  const recentEntries = useRecentEntries(catalog, null);
  const markAsRecent = useMarkAsRecent();
  const openRoute = useOpenRoute();
  const { importDocument } = useDocumentImport(() => openRoute('Documents'));
  const openEntryInTool = useOpenEntryInTool();
  const idleSections = useMemo(
    () => [{ titleKey: 'catalog.search.recent', entries: recentEntries }],
    [recentEntries],
  );

  const openSpecSheet = useStableCallback((entry) => {
    if (openRoute('SpecSheet', { entry })) {
      markAsRecent(entry);
    }
  });

  function getEntryAction(entry) {
    const [toolId] = TOOL_IDS_BY_KIND[entry.kind];
    return {
      label: getToolActionLabel(toolId, i18n),
      onPress: () => openEntryInTool(entry, toolId),
    };
  }

  return (
    <CatalogSearchLayout
      title={t('catalog.search.title')}
      helpTopicId="search"
      actions={[
        { icon: 'file-plus-outline', label: t('documents.import'), onPress: importDocument },
      ]}
      search={search}
      shouldScanOnMount={shouldScanOnMount}
      fieldProps={{
        label: t('catalog.search.placeholder'),
        autoFocus: !shouldScanOnMount && search.result === null,
      }}
      summaryProps={{
        getEntryAction,
        hasDocuments: documentSearch.results.length > 0,
        onClearFilter: () => search.setKind(null),
      }}
      idleSections={idleSections}
      filter={<KindFilter selectedKind={search.request.kind} onChange={search.setKind} />}
      onPressEntry={openSpecSheet}
      onEntryAdded={(entry) => search.setQuery(getEntryName(entry))}
    >
      {search.result === null ? (
        <SearchStart
          indexes={catalog.indexes}
          isFirstUse={recentEntries.length === 0}
          onQuery={search.setQuery}
        />
      ) : (
        <DocumentResults results={documentSearch.results} />
      )}
    </CatalogSearchLayout>
  );
}
