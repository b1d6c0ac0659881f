import { memo } from 'react';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { ListCardItem } from '../../components/ListCard';
import { ScreenList } from '../../components/Screen';
import { sortByCreatedAt } from '../../services/storage/sortRecords';
import { DocumentRow } from './DocumentRow';

export const DocumentList = memo(function DocumentList({ records }) {
  const { showActionMenu, confirmDeletion } = useDocumentActions();
  return (
    <ScreenList
      hasScreenFooter
      data={sortByCreatedAt(records)}
      windowSize={5}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === records.length - 1}>
          <DocumentRow userDocument={item} onShowMenu={showActionMenu} onDelete={confirmDeletion} />
        </ListCardItem>
      )}
    />
  );
});
