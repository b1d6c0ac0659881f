import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressCard';
import { useExtractionStatus } from '../../components/providers/DocumentLibraryProvider';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { describeDocument, getDocumentIcon } from '../../services/documents/describeDocument';
import { DocumentMenuButton } from './DocumentMenuButton';

function getProgress({ extractedPageCount, pageCount }, { t }) {
  if (!pageCount) {
    return { label: t('documents.status.reading'), progress: 0 };
  }
  const label = t('documents.status.progress', { extractedPageCount, pageCount });
  return { label, progress: extractedPageCount / pageCount };
}

export const DocumentRow = memo(function DocumentRow({ userDocument, onShowMenu, onDelete }) {
  const i18n = useI18n();
  const openRoute = useOpenRoute();
  const { isPending, failure, retryAction } = useExtractionStatus(userDocument);
  const progress = isPending ? getProgress(userDocument, i18n) : null;
  return (
    <SwipeToDelete onDelete={() => onDelete(userDocument)}>
      <ListRow
        icon={failure?.icon ?? getDocumentIcon(userDocument)}
        tone={failure?.tone}
        title={userDocument.title}
        subtitle={
          <>
            {progress?.label ?? describeDocument(userDocument, i18n)}
            {failure && !retryAction ? (
              <Text
                variant="caption"
                color={failure.tone ?? 'textSecondary'}
              >{`\n${failure.message}`}</Text>
            ) : null}
          </>
        }
        action={<DocumentMenuButton userDocument={userDocument} onShowMenu={onShowMenu} />}
        onPress={() => openRoute('DocumentViewer', { documentId: userDocument.id })}
      />
      {progress ? (
        <View style={styles.status}>
          <ProgressBar {...progress} />
        </View>
      ) : null}
      {retryAction ? (
        <View style={styles.status}>
          <Banner tone={failure.tone} message={failure.message} action={retryAction} />
        </View>
      ) : null}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg - 2, paddingBottom: SPACING.lg - 2 },
});
