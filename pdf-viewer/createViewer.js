import { clampZoom, FIT_ZOOM, MIN_PDF_ZOOM } from '../src/services/documents/zoom';
import { addZoomGestures } from './addZoomGestures';
import {
  AnnotationEditorType,
  AnnotationMode,
  EventBus,
  FindState,
  PDFLinkService,
  PDFViewer,
} from './pdfJs';
import { QueryFindController } from './QueryFindController';

/** The limit of pdf.js's own viewer on phones; iOS draws nothing on a much larger canvas. */
const MAX_CANVAS_PIXELS = 5242880;

/** Returns the center of the selected match if it is visible, and otherwise of the viewport. */
function getDefaultFocus() {
  const rect = document.querySelector('.highlight.selected')?.getBoundingClientRect();
  const isVisible =
    rect &&
    rect.left >= 0 &&
    rect.top >= 0 &&
    rect.right <= innerWidth &&
    rect.bottom <= innerHeight;
  return isVisible
    ? { x: rect.left + rect.width / 2, y: rect.top + rect.height / 2 }
    : { x: innerWidth / 2, y: innerHeight / 2 };
}

/**
 * Returns the commands of a scrolling, zoomable PDF viewer in container.
 *
 * @param {(view: object) => void} reportView Receives changes of pageNumber, zoom and matches.
 */
export function createViewer(container, reportView) {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  const findController = new QueryFindController({ eventBus, linkService });
  const pdfViewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    findController,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  linkService.externalLinkEnabled = false;
  linkService.setViewer(pdfViewer);
  let zoom = FIT_ZOOM;
  let currentQuery = '';

  eventBus.on('pagechanging', ({ pageNumber }) => reportView({ pageNumber }));
  eventBus.on('updatefindmatchescount', ({ matchesCount }) =>
    reportView({ matches: matchesCount }),
  );
  eventBus.on('updatefindcontrolstate', ({ state, matchesCount }) => {
    reportView({ matches: state === FindState.PENDING ? null : matchesCount });
  });

  function showPage(pageNumber) {
    pdfViewer.currentPageNumber = Math.min(pageNumber, pdfViewer.pagesCount);
  }

  /** Keeps the content under focus, a viewport position, stationary. */
  function setZoom(requestedZoom, focus = getDefaultFocus()) {
    const targetZoom = clampZoom(requestedZoom, MIN_PDF_ZOOM);
    const scaleFactor = targetZoom / zoom;
    // The gaps between pages do not scale, so the position is measured within one page.
    const pageElement =
      document.elementFromPoint(focus.x, focus.y)?.closest('.page') ??
      pdfViewer.getPageView(pdfViewer.currentPageNumber - 1).div;
    const before = pageElement.getBoundingClientRect();
    zoom = targetZoom;
    pdfViewer.currentScale *= scaleFactor;
    const after = pageElement.getBoundingClientRect();
    container.scrollBy(
      after.left + (focus.x - before.left) * scaleFactor - focus.x,
      after.top + (focus.y - before.top) * scaleFactor - focus.y,
    );
    reportView({ zoom });
  }

  function fitPageWidth() {
    pdfViewer.currentScaleValue = 'page-width';
    zoom = FIT_ZOOM;
    reportView({ zoom });
  }

  function fitOnWidthChange() {
    let width = container.offsetWidth;
    window.addEventListener('resize', () => {
      if (container.offsetWidth > 0 && container.offsetWidth !== width) {
        width = container.offsetWidth;
        fitPageWidth();
      }
    });
  }

  function dispatchFind(options) {
    eventBus.dispatch('find', { query: currentQuery, highlightAll: true, ...options });
  }

  return {
    showPage,
    setZoom,

    async showDocument(pdf, pageNumber) {
      const pagesInitialized = new Promise((resolve) => eventBus.on('pagesinit', resolve));
      pdfViewer.setDocument(pdf);
      linkService.setDocument(pdf);
      // pagesPromise rejects if the first page is damaged, in which case pagesinit never fires.
      await Promise.race([pagesInitialized, pdfViewer.pagesPromise]);
      fitPageWidth();
      showPage(pageNumber);
      fitOnWidthChange();
      addZoomGestures(container, { getZoom: () => zoom, setZoom });
    },

    highlightQuery({ query, candidatePageNumbers }) {
      currentQuery = query;
      findController.prepareSearch(pdfViewer.pdfDocument, query, candidatePageNumbers);
      dispatchFind({ type: '' });
    },

    showMatch(direction) {
      dispatchFind({ type: 'again', findPrevious: direction === 'previous' });
    },
  };
}
