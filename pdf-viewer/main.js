/** Entry point of the page that the app loads in a WebView. Its peer is createPdfSession.js. */
import { createBridge } from '../src/services/documents/pdf/createBridge';
import { createViewer } from './createViewer';
import { getPageText, loadPdf } from './loadPdf';

let pdf;
let viewer;

const bridge = createBridge((message) => window.ReactNativeWebView.postMessage(message), {
  async openDocument({ sizeBytes }) {
    pdf = await loadPdf(sizeBytes, (range) => bridge.sendRequest('readRange', range));
    return { pageCount: pdf.numPages };
  },
  getPageText: ({ pageNumber }) => getPageText(pdf, pageNumber),
  showDocument({ pageNumber }) {
    const container = document.getElementById('viewer-container');
    viewer = createViewer(container, (view) => bridge.sendNotification('reportView', view));
    return viewer.showDocument(pdf, pageNumber);
  },
  setBackgroundColor({ color }) {
    document.body.style.backgroundColor = color;
  },
  showPage: ({ pageNumber }) => viewer.showPage(pageNumber),
  setZoom: ({ zoom }) => viewer.setZoom(zoom),
  highlightQuery: (search) => viewer.highlightQuery(search),
  showMatch: ({ direction }) => viewer.showMatch(direction),
});

// react-native-webview dispatches on window on iOS and on document on Android; neither bubbles.
for (const target of [window, document]) {
  target.addEventListener('message', (event) => bridge.receiveMessage(event.data));
}
window.addEventListener('load', () => bridge.sendNotification('reportReady'));
