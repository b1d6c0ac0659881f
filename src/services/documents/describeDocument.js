import { joinParts } from '../i18n/joinParts';
import { isPdfDocument } from './documentSchema';

const FAILURES_BY_REASON = {
  encrypted: { tone: 'fail', icon: 'lock-outline', messageKey: 'documents.errors.encrypted' },
  damaged: { tone: 'fail', icon: 'file-alert-outline', messageKey: 'documents.errors.damaged' },
  interrupted: {
    tone: 'warning',
    icon: 'alert-outline',
    messageKey: 'documents.status.interrupted',
  },
};

export function formatFileSize(sizeBytes, { formatQuantity }) {
  return sizeBytes < 1e6
    ? formatQuantity(sizeBytes / 1e3, 'kB', { decimals: 0, rounding: 'up' })
    : formatQuantity(sizeBytes / 1e6, 'MB', { decimals: 1 });
}

export function getDocumentIcon(userDocument) {
  return isPdfDocument(userDocument) ? 'file-document-outline' : 'image-outline';
}

/** Returns a line such as "PDF · 28 pages · 1.2 MB". */
export function describeDocument(userDocument, i18n) {
  const { pageCount, sizeBytes } = userDocument;
  const parts = isPdfDocument(userDocument)
    ? ['PDF', pageCount && i18n.t('documents.pageCount', { count: pageCount })]
    : [i18n.t('documents.image')];
  return joinParts([...parts, formatFileSize(sizeBytes, i18n)]);
}

/** Returns { tone, icon, message } for a document whose extraction failed, and otherwise null. */
export function describeFailure(userDocument, { t }) {
  if (userDocument.ocrState !== 'failed') {
    return null;
  }
  const { tone, icon, messageKey } = FAILURES_BY_REASON[userDocument.failureReason] ?? {
    tone: null,
    icon: getDocumentIcon(userDocument),
    messageKey: isPdfDocument(userDocument)
      ? 'documents.status.noPdfText'
      : 'documents.status.noImageText',
  };
  return { tone, icon, message: t(messageKey) };
}
