import { fromByteArray } from 'base64-js';
import { AppError } from '../../errors/AppError';
import { getContentFileName } from '../documentFiles';
import { findCandidatePageNumbers } from '../search/indexLookup';
import { createBridge } from './createBridge';

export const IDLE_TIMEOUT_SECONDS = 60;
const ERROR_CODES_BY_PDFJS_NAME = {
  PasswordException: 'documents.errors.encrypted',
  InvalidPDFException: 'documents.errors.damaged',
  UnknownErrorException: 'documents.errors.damaged',
};

function convertPdfError(error) {
  const code = ERROR_CODES_BY_PDFJS_NAME[error.name];
  return code ? new AppError(code, `pdf.js threw ${error.name}`, { cause: error }) : error;
}

/**
 * Returns the app's end of the PDF page (pdf-viewer/) for one document. The page cannot read files,
 * so it requests the byte ranges that it needs. A request waits until the page has loaded, and
 * rejects if the session fails or closes, or if the page is silent for IDLE_TIMEOUT_SECONDS.
 *
 * @param {(viewState: object) => void} [listeners.onViewChange] Receives changes of pageNumber,
 *   zoom and matches.
 * @param {(error: Error) => void} [listeners.onFailure]
 */
export function createPdfSession(files, userDocument, { onViewChange, onFailure } = {}) {
  const uri = files.getStoredUri(getContentFileName(userDocument));
  const pendingRejections = new Set();
  let webView = null;
  let endError = null;
  let idleSeconds = 0;
  let reportReady;
  const pageReady = new Promise((resolve) => {
    reportReady = resolve;
  });

  function endSession(error) {
    endError ??= error;
    pendingRejections.forEach((reject) => reject(endError));
  }

  function failSession(error) {
    if (endError === null) {
      endSession(error);
      onFailure?.(error);
    }
  }

  const bridge = createBridge((message) => webView?.postMessage(message), {
    reportReady,
    reportView: (viewState) => onViewChange?.(viewState),
    async readRange({ offset, length }) {
      try {
        return fromByteArray(await files.readBytes(uri, offset, length));
      } catch (error) {
        // pdf.js has no way to fail a range request and would wait for it indefinitely.
        failSession(error);
        throw error;
      }
    },
  });

  async function sendRequest(method, params) {
    if (endError !== null) {
      throw endError;
    }
    idleSeconds = 0;
    // Counting ticks excludes the time during which the system suspends the app.
    const idleTimer = setInterval(() => {
      idleSeconds += 1;
      if (idleSeconds >= IDLE_TIMEOUT_SECONDS) {
        failSession(new Error(`No response to ${method} within ${IDLE_TIMEOUT_SECONDS} s`));
      }
    }, 1000);
    let rejectRequest;
    try {
      return await new Promise((resolve, reject) => {
        rejectRequest = reject;
        pendingRejections.add(reject);
        pageReady.then(() => bridge.sendRequest(method, params)).then(resolve, reject);
      });
    } catch (error) {
      throw convertPdfError(error);
    } finally {
      pendingRejections.delete(rejectRequest);
      clearInterval(idleTimer);
    }
  }

  return {
    /** @param {{ postMessage(message: string): void } | null} handle */
    attachWebView(handle) {
      webView = handle;
    },
    receiveMessage(message) {
      idleSeconds = 0;
      bridge.receiveMessage(message);
    },
    failSession,
    closeSession: () => endSession(new Error('The PDF session is closed')),

    /** Resolves to { pageCount }. Rejects with an AppError for an encrypted or damaged file. */
    openDocument: () => sendRequest('openDocument', { sizeBytes: userDocument.sizeBytes }),
    getPageText: (pageNumber) => sendRequest('getPageText', { pageNumber }),
    /** Resolves when the pages are laid out. The commands below require it. */
    showDocument: (pageNumber) => sendRequest('showDocument', { pageNumber }),

    setBackgroundColor: (color) => bridge.sendNotification('setBackgroundColor', { color }),
    showPage: (pageNumber) => bridge.sendNotification('showPage', { pageNumber }),
    /** @param {number} zoom 1 fits the page width. */
    setZoom: (zoom) => bridge.sendNotification('setZoom', { zoom }),
    async highlightQuery(query) {
      const candidatePageNumbers = await findCandidatePageNumbers(files, userDocument, query);
      bridge.sendNotification('highlightQuery', { query, candidatePageNumbers });
    },
    /** @param {'next' | 'previous'} direction */
    showMatch: (direction) => bridge.sendNotification('showMatch', { direction }),
  };
}
