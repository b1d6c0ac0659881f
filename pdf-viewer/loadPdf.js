import { toByteArray } from 'base64-js';
import { getDocument, PDFDataRangeTransport, PDFWorker } from './pdfJs';

/** The app encodes a range of this size as base64 within one frame. */
const RANGE_SIZE_BYTES = 64 * 1024;

function getEmbeddedText(elementId) {
  return document.getElementById(elementId).textContent;
}

/** Supplies the standard fonts for which phones have no substitute: Symbol and ZapfDingbats. */
class EmbeddedFontFactory {
  async fetch({ filename }) {
    return toByteArray(getEmbeddedText(filename));
  }
}

/** Without its character map, pdf.js omits all text in a CJK font, even digits and units. */
class EmbeddedCMapFactory {
  async fetch({ name }) {
    return { cMapData: toByteArray(getEmbeddedText(`${name}.bcmap`)), isCompressed: true };
  }
}

class BridgeTransport extends PDFDataRangeTransport {
  constructor(sizeBytes, readRange) {
    super(sizeBytes, null);
    this.readRange = readRange;
  }

  // pdf.js merges adjacent ranges, up to the whole file, and expects one response per request.
  async requestDataRange(begin, end) {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += RANGE_SIZE_BYTES) {
      const length = Math.min(RANGE_SIZE_BYTES, end - offset);
      bytes.set(toByteArray(await this.readRange({ offset, length })), offset - begin);
    }
    this.onDataRange(begin, bytes);
  }
}

/** A file:// page cannot start a module worker, so the worker is a classic script in a Blob. */
function createWorker() {
  const blob = new Blob([getEmbeddedText('worker-source')], { type: 'text/javascript' });
  return new Worker(URL.createObjectURL(blob));
}

/** @param {({ offset, length }) => Promise<string>} readRange Resolves to base64. */
export function loadPdf(sizeBytes, readRange) {
  const worker = createWorker();
  const { promise } = getDocument({
    range: new BridgeTransport(sizeBytes, readRange),
    rangeChunkSize: RANGE_SIZE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    CMapReaderFactory: EmbeddedCMapFactory,
    StandardFontDataFactory: EmbeddedFontFactory,
    worker: new PDFWorker({ port: worker }),
  });
  return new Promise((resolve, reject) => {
    worker.addEventListener('error', ({ message }) =>
      reject(new Error(`Worker error: ${message}`)),
    );
    promise.then(resolve, reject);
  });
}

/** Returns the text of a page, or '' for a damaged page, so that the others remain searchable. */
export async function getPageText(pdf, pageNumber) {
  try {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    page.cleanup();
    return items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join('');
  } catch (error) {
    if (error.name === 'UnknownErrorException') {
      return '';
    }
    throw error;
  }
}
