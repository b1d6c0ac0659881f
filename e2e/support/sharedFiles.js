const PT_PER_INCH = 72;

/** Waits for the share sheet, closes it and returns { name, mimeType, buffer, printJob }. */
export async function receiveSharedFile(page) {
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await shareSheet.waitFor();
  const { bytes, ...sharedFile } = await page.evaluate(() => {
    const { printing, sharing } = window.previewServices;
    const file = sharing.sharedFiles.at(-1);
    const printJob = printing.findPrintJob(file.bytes);
    return { name: file.name, mimeType: file.mimeType, bytes: file.bytes, printJob };
  });
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  return { ...sharedFile, buffer: Buffer.from(bytes) };
}

async function countPdfPages(pdf) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdfDocument = await getDocument({ data: new Uint8Array(pdf) }).promise;
  return pdfDocument.numPages;
}

/** Prints a print job with Chromium, as Android does. Returns { pdf, pageCount }. */
export async function printReport(browser, { html, widthPt, heightPt }) {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    const pdf = await page.pdf({
      width: `${widthPt / PT_PER_INCH}in`,
      height: `${heightPt / PT_PER_INCH}in`,
      printBackground: true,
    });
    return { pdf, pageCount: await countPdfPages(pdf) };
  } finally {
    await page.close();
  }
}

/** Waits for a report in the share sheet and returns { name, html, pdf, pageCount }. */
export async function receiveSharedReport(page) {
  const { name, printJob } = await receiveSharedFile(page);
  return { name, html: printJob.html, ...(await printReport(page.context().browser(), printJob)) };
}
