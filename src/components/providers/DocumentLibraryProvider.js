import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { describeFailure } from '../../services/documents/describeDocument';
import {
  canRetryExtraction,
  findNextPendingDocument,
  requeueExtraction,
} from '../../services/documents/documentRecords';
import { removeOrphanedFiles } from '../../services/storage/storedFiles';
import { useAction } from '../hooks/useAction';
import { useI18n, useRecords, useServices, useStores } from './ServicesProvider';
import { useToast } from './ToastProvider';

const INTERRUPTED_STATE = { ocrState: 'failed', failureReason: 'interrupted' };

const DocumentLibraryContext = createContext(null);

/** The extraction modules are evaluated only when a document is pending. */
function renderExtractionJob(userDocument, handlers) {
  const { ExtractionJob } = require('../documents/ExtractionJob');
  return <ExtractionJob key={userDocument.id} userDocument={userDocument} {...handlers} />;
}

/** Removes orphaned files at startup, and extracts the text of pending documents one at a time. */
export function DocumentLibraryProvider({ children }) {
  const i18n = useI18n();
  const { files } = useServices();
  const stores = useStores();
  const showToast = useToast();
  const records = useRecords('documents');
  // Documents that are still stored as pending, because a full disk rejected their outcome.
  const [stalledIds, setStalledIds] = useState([]);

  useEffect(() => {
    removeOrphanedFiles(files, stores);
  }, [files, stores]);

  const [retryExtraction] = useAction(async (id) => {
    await requeueExtraction({ stores }, id);
    setStalledIds((ids) => ids.filter((stalledId) => stalledId !== id));
  }, 'common.errors.saveFailed');

  function reportFailure(userDocument) {
    const retryAction = {
      label: i18n.t('common.actions.retry'),
      onPress: () => retryExtraction(userDocument.id),
    };
    showToast(
      `${userDocument.title}: ${describeFailure(userDocument, i18n).message}`,
      canRetryExtraction(userDocument) ? retryAction : undefined,
    );
  }

  function reportStall(userDocument) {
    setStalledIds((ids) => [...ids, userDocument.id]);
    reportFailure({ ...userDocument, ...INTERRUPTED_STATE });
  }

  const library = useMemo(() => ({ stalledIds, retryExtraction }), [stalledIds, retryExtraction]);
  const pendingDocument = findNextPendingDocument(records, stalledIds);
  return (
    <DocumentLibraryContext value={library}>
      {pendingDocument
        ? renderExtractionJob(pendingDocument, { onFailure: reportFailure, onStall: reportStall })
        : null}
      {children}
    </DocumentLibraryContext>
  );
}

/**
 * Returns { isPending, failure, retryAction } of a document's text extraction. failure is the
 * result of describeFailure; retryAction is the props of a Button, or null.
 */
export function useExtractionStatus(storedDocument) {
  const i18n = useI18n();
  const { stalledIds, retryExtraction } = useContext(DocumentLibraryContext);
  const { id } = storedDocument;
  const userDocument = { ...storedDocument, ...(stalledIds.includes(id) ? INTERRUPTED_STATE : {}) };
  return {
    isPending: userDocument.ocrState === 'pending',
    failure: describeFailure(userDocument, i18n),
    retryAction: canRetryExtraction(userDocument)
      ? { label: i18n.t('common.actions.retry'), onPress: () => retryExtraction(id) }
      : null,
  };
}
