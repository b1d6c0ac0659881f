import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { EmptyState } from '../../components/EmptyState';
import { useExtractionStatus } from '../../components/providers/DocumentLibraryProvider';
import { useI18n, useRecord } from '../../components/providers/ServicesProvider';
import { Screen, ScreenFrame } from '../../components/Screen';
import { isPdfDocument } from '../../services/documents/documentSchema';
import { AppError } from '../../services/errors/AppError';
import { getErrorMessage } from '../../services/errors/getErrorMessage';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';

function DocumentViewer({ userDocument, pageNumber, query }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { showActionMenu, confirmDeletion } = useDocumentActions();
  const { failure, retryAction } = useExtractionStatus(userDocument);
  const [error, setError] = useState(null);
  const menuAction = {
    icon: 'dots-vertical',
    label: t('common.actions.actionsFor', { name: userDocument.title }),
    onPress: () => showActionMenu(userDocument),
  };

  if (error !== null) {
    // An AppError names a fault of the file itself, which a second attempt cannot resolve.
    const action =
      error instanceof AppError
        ? {
            variant: 'destructive',
            label: t('common.actions.delete'),
            onPress: () => confirmDeletion(userDocument),
          }
        : { label: t('common.actions.retry'), onPress: () => setError(null) };
    return (
      <Screen title={userDocument.title} actions={[menuAction]}>
        <EmptyState
          icon="file-alert-outline"
          title={t('documents.viewer.failedTitle')}
          message={getErrorMessage(error, i18n, 'documents.viewer.failedMessage')}
          action={action}
        />
      </Screen>
    );
  }

  const viewerProps = {
    userDocument,
    menuAction,
    notice: failure ? (
      <Banner tone={failure.tone} message={failure.message} action={retryAction} />
    ) : null,
    onError: setError,
  };
  return isPdfDocument(userDocument) ? (
    <PdfViewer {...viewerProps} initialPageNumber={pageNumber ?? 1} initialQuery={query ?? ''} />
  ) : (
    <ImageViewer {...viewerProps} />
  );
}

/** Shows the document documentId, from pageNumber and with query highlighted where given. */
export function DocumentViewerScreen({ navigation, route }) {
  const { documentId, pageNumber, query } = route.params;
  const userDocument = useRecord('documents', documentId);
  const isDeleted = userDocument === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return isDeleted ? (
    <ScreenFrame />
  ) : (
    <DocumentViewer userDocument={userDocument} pageNumber={pageNumber} query={query} />
  );
}
