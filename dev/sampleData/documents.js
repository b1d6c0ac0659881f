import { extractDocumentText } from '../../src/services/documents/extractDocumentText';
import { importDocument } from '../../src/services/documents/importDocument';
import { createSamplePdf } from './createSamplePdf';

const SAMPLE_NOTICE = 'Sample text for development. It is not advice from a manufacturer.';
const FILLER_LINES = [
  'Read these instructions before you start, and keep them with the system.',
  'Only qualified people may install, connect and service the equipment.',
  'Check the delivery for transport damage, and do not use damaged parts.',
  'Keep connectors dry and clean, and never separate them under load.',
];

function createManualPages(pageCount, textsByPageNumber) {
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const lines = textsByPageNumber[pageIndex + 1] ?? [`Section ${pageIndex + 1}`];
    return [...lines, ...FILLER_LINES, SAMPLE_NOTICE].join('\n');
  });
}

const PAGE_TEXTS_BY_FILE_NAME = {
  'Wiring diagram, Garage roof.pdf': ['', ''],
  'SUN2000 user manual.pdf': createManualPages(64, {
    1: ['User manual', 'For the SUN2000-5KTL-L1 inverter.'],
    41: ['Alarms', 'Grid overvoltage: measure the voltage at the inverter and at the meter.'],
  }),
  'Installation manual.pdf': createManualPages(28, {
    1: ['Installation manual', 'For framed photovoltaic modules.'],
    14: ['Mounting with clamps', 'The table lists the clamp zones for CS6K-300MS modules.'],
    15: ['Clamp positions', 'Keep every clamp inside the clamp zones of its frame.'],
    22: ['Wiring', 'Compare the string voltage with the limit of the inverter.'],
  }),
};

/** Imports a PDF and indexes pageTexts as its text, without a WebView. Returns its record. */
export async function addSamplePdf(context, name, pageTexts) {
  const { files } = context.services;
  const uri = files.getTemporaryUri('sample.pdf');
  const writer = await files.openWriter(uri);
  await writer.write(createSamplePdf(pageTexts));
  await writer.close();
  const userDocument = await importDocument(context, { uri, name, mimeType: 'application/pdf' });
  return extractDocumentText(context, { userDocument, pageSource: createPageSource(pageTexts) });
}

export function createPageSource(pageTexts) {
  return {
    openDocument: async () => ({ pageCount: pageTexts.length }),
    getPageText: async (pageNumber) => pageTexts[pageNumber - 1],
  };
}

export async function addSampleDocuments(context) {
  for (const [name, pageTexts] of Object.entries(PAGE_TEXTS_BY_FILE_NAME)) {
    await addSamplePdf(context, name, pageTexts);
  }
}
