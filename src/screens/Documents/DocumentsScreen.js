import { useDeferredValue, useState } from 'react';
import { Button } from '../../components/Button';
import { useDocumentImport } from '../../components/documents/useDocumentImport';
import { EmptyState } from '../../components/EmptyState';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { Screen, ScreenFrame } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { DocumentList } from './DocumentList';
import { DocumentResultList } from './DocumentResultList';

export function DocumentsScreen() {
  const { t } = useI18n();
  const records = useRecords('documents');
  const [query, setQuery] = useState('');
  const { importDocument, importPhoto, isImporting } = useDocumentImport(() => setQuery(''));
  const deferredQuery = useDeferredValue(query.trim());
  const headerProps = {
    title: t('common.home.documents'),
    // The document picker of iOS cannot reach the photo library.
    actions: [
      { icon: 'image-plus-outline', label: t('documents.importPhoto'), onPress: importPhoto },
    ],
  };
  const importAction = {
    icon: 'file-plus-outline',
    label: t('documents.import'),
    isBusy: isImporting,
    onPress: importDocument,
  };

  if (records.length === 0) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="file-document-multiple-outline"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
          action={importAction}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      {...headerProps}
      pinned={<SearchField label={t('documents.search')} value={query} onChangeText={setQuery} />}
      footer={<Button {...importAction} />}
    >
      {deferredQuery ? (
        <DocumentResultList query={deferredQuery} onQueryChange={setQuery} />
      ) : (
        <DocumentList records={records} />
      )}
    </ScreenFrame>
  );
}
