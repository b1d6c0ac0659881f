import { createSamplePdf } from '../../dev/sampleData/createSamplePdf';
import { printReport } from './sharedFiles';

/** Returns the result of createSamplePdf as a payload for pickFile. */
export function createPdfPayload(name, pageTexts, options) {
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(createSamplePdf(pageTexts, options)),
  };
}

/** Returns a manual of 30 pages as Chromium prints it: compressed, with subset fonts and links. */
export async function printManual(browser) {
  const bodiesByPageNumber = {
    1: '<a href="#page-27">Mounting</a> <a href="https://example.invalid/">Website</a>',
    27: 'Zulässige Klemmbereiche für CS6K-<b>300MS</b> Module',
  };
  const sections = Array.from({ length: 30 }, (_, pageIndex) => {
    const pageNumber = pageIndex + 1;
    const body = bodiesByPageNumber[pageNumber] ?? 'Keep the connectors dry. '.repeat(80);
    return `<section id="page-${pageNumber}" style="break-before: page"><h1>Section ${pageNumber}</h1>${body}</section>`;
  });
  const a4Page = { html: sections.join(''), widthPt: 595, heightPt: 842 };
  const { pdf } = await printReport(browser, a4Page);
  return { name: 'Manual.pdf', mimeType: 'application/pdf', buffer: pdf };
}

/** Returns the page of the open PDF viewer; that of a text extraction precedes it. */
export function getPdfViewer(page) {
  return page.locator('iframe[title=WebView]').last().contentFrame();
}

/** Lets skipCount calls of a method of the files service pass, and holds the next until resumed. */
export function suspendFileOperation(page, methodName, skipCount) {
  return page.evaluate(
    ([name, initialCount]) => {
      const { files } = window.previewServices;
      const originalMethod = files[name];
      let remainingCount = initialCount;
      window.fileSuspension = Promise.withResolvers();
      files[name] = async (...callArguments) => {
        remainingCount -= 1;
        if (remainingCount < 0) {
          files[name] = originalMethod;
          await window.fileSuspension.promise;
        }
        return originalMethod(...callArguments);
      };
    },
    [methodName, skipCount],
  );
}

export function resumeFileOperation(page) {
  return page.evaluate(() => window.fileSuspension.resolve());
}
