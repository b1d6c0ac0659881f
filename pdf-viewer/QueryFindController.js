import { createQueryHighlighter } from '../src/services/documents/search/createQueryHighlighter';
import { PDFFindController } from './pdfJs';

const EMPTY_TEXT_CONTENT = { items: [] };

/** Finds text by the rules of the library search, so that every result is highlighted. */
export class QueryFindController extends PDFFindController {
  #search = null;

  /** Ignores the call of PDFViewer after its first render, which would reset a running search. */
  setDocument() {}

  /**
   * Resets the controller for query. pdf.js would load the text of all pages in order, and with it
   * their images, so it gets a view of pdf in which only candidatePageNumbers have text.
   *
   * @param {number[] | null} candidatePageNumbers null for all pages.
   */
  prepareSearch(pdf, query, candidatePageNumbers) {
    const search = { getHighlights: createQueryHighlighter(query) };
    this.#search = search;

    const getTextContent = async (pageNumber, options) => {
      if (query === '' || candidatePageNumbers?.includes(pageNumber) === false) {
        return EMPTY_TEXT_CONTENT;
      }
      const textContent = await (await pdf.getPage(pageNumber)).getTextContent(options);
      // pdf.js cannot cancel a search and would add its matches to those of the next one.
      return this.#search === search ? textContent : new Promise(() => {});
    };
    super.setDocument({
      getPage: async (pageNumber) => ({
        getTextContent: (options) => getTextContent(pageNumber, options),
      }),
    });
  }

  match(query, pageText) {
    const ranges = this.#search.getHighlights(pageText);
    return ranges.map(({ start, end }) => ({ index: start, length: end - start }));
  }
}
