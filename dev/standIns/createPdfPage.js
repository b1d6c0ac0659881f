import { toByteArray } from 'base64-js';
import { createBridge } from '../../src/services/documents/pdf/createBridge';
import { createQueryHighlighter } from '../../src/services/documents/search/createQueryHighlighter';
import { parseSamplePdf } from '../sampleData/createSamplePdf';

function createPdfJsError(name) {
  return Object.assign(new Error(`Stand-in for the ${name} of pdf.js`), { name });
}

/** Returns a stand-in for the page in pdf-viewer/ that reads the files of createSamplePdf. */
export function createPdfPage({ postMessage }) {
  let pageTexts;
  let currentPageNumber;
  let matchPageNumbers;
  let matchIndex;

  function showPage({ pageNumber }) {
    currentPageNumber = pageNumber;
    bridge.sendNotification('reportView', { pageNumber });
  }

  function selectMatch(index) {
    const total = matchPageNumbers.length;
    matchIndex = total === 0 ? -1 : (index + total) % total;
    bridge.sendNotification('reportView', { matches: { current: matchIndex + 1, total } });
    showPage({ pageNumber: matchPageNumbers[matchIndex] ?? currentPageNumber });
  }

  const bridge = createBridge(postMessage, {
    async openDocument({ sizeBytes }) {
      const base64 = await bridge.sendRequest('readRange', { offset: 0, length: sizeBytes });
      const pdf = parseSamplePdf(toByteArray(base64));
      if (pdf.isEncrypted) {
        throw createPdfJsError('PasswordException');
      }
      if (pdf.pageTexts.length === 0) {
        throw createPdfJsError('InvalidPDFException');
      }
      pageTexts = pdf.pageTexts;
      return { pageCount: pageTexts.length };
    },
    getPageText: ({ pageNumber }) => pageTexts[pageNumber - 1],
    showDocument: showPage,
    showPage,
    setBackgroundColor() {},
    setZoom: ({ zoom }) => bridge.sendNotification('reportView', { zoom }),
    highlightQuery({ query }) {
      const getHighlights = createQueryHighlighter(query);
      matchPageNumbers = pageTexts.flatMap((text, index) => getHighlights(text).fill(index + 1));
      selectMatch(matchPageNumbers.filter((pageNumber) => pageNumber < currentPageNumber).length);
    },
    showMatch: ({ direction }) => selectMatch(matchIndex + (direction === 'next' ? 1 : -1)),
  });

  bridge.sendNotification('reportReady');
  return bridge;
}
