import { memo, useState } from 'react';
import { Banner } from '../../components/Banner';
import { DocumentResultRow } from '../../components/documents/DocumentResultRow';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { useDocumentSearch } from '../../components/documents/useDocumentSearch';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ListCardItem } from '../../components/ListCard';
import { ProgressCard } from '../../components/ProgressCard';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenList } from '../../components/Screen';
import { canSearchPages } from '../../services/documents/search/indexLookup';
import { DEFAULT_RESULT_LIMIT } from '../../services/documents/search/searchDocuments';
import { DocumentMenuButton } from './DocumentMenuButton';

const ResultRow = memo(function ResultRow({ result, onShowMenu }) {
  const action = <DocumentMenuButton userDocument={result.userDocument} onShowMenu={onShowMenu} />;
  return <DocumentResultRow result={result} action={action} />;
});

export const DocumentResultList = memo(function DocumentResultList({ query, onQueryChange }) {
  const { t } = useI18n();
  const { showActionMenu } = useDocumentActions();
  const [resultLimit, setResultLimit] = useState(DEFAULT_RESULT_LIMIT);
  const { results, unreadableCount, isSearching } = useDocumentSearch({ text: query }, resultLimit);
  const summary =
    results.length > 0
      ? t('documents.count', { count: results.length })
      : t('common.saved.noMatchTitle');
  useAnnouncement(isSearching ? null : summary);

  function loadMoreResults() {
    if (results.length === resultLimit) {
      setResultLimit(2 * resultLimit);
    }
  }

  const noMatchState = (
    <EmptyState
      icon="magnify"
      title={summary}
      message={t(canSearchPages(query) ? 'documents.noMatchMessage' : 'documents.queryTooShort')}
      action={{
        variant: 'secondary',
        label: t('common.saved.showAll'),
        onPress: () => onQueryChange(''),
      }}
    />
  );
  return (
    <ScreenList
      hasScreenFooter
      data={results}
      keyExtractor={(result) => result.userDocument.id}
      windowSize={5}
      onEndReached={loadMoreResults}
      header={
        unreadableCount > 0 ? (
          <Banner
            tone="warning"
            message={t('documents.unsearchable', { count: unreadableCount })}
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
          <ResultRow result={item} onShowMenu={showActionMenu} />
        </ListCardItem>
      )}
      ListEmptyComponent={
        isSearching ? <ProgressCard title={t('documents.searching')} /> : noMatchState
      }
    />
  );
});
