import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { createFileName } from './createFileName';
import { getPageFormat, renderReportHtml } from './renderReportHtml';

async function loadFontData(files) {
  const readFont = async (asset) => files.readBase64(await files.getAssetUri(asset));
  return { 400: await readFont(Inter_400Regular), 700: await readFont(Inter_700Bold) };
}

/** Prints a report (see renderReportHtml) to a PDF with a readable name and opens the share sheet. */
export async function shareReport({ files, printing, sharing }, report, context) {
  const reportHtml = renderReportHtml(report, context, await loadFontData(files));
  const printedFile = await printing.printToFile({
    html: reportHtml,
    ...getPageFormat(context.settings.region),
  });
  const fileName = createFileName([report.title, report.subtitle], context.date, 'pdf');
  const uri = files.getTemporaryUri(fileName);
  await files.move(printedFile.uri, uri);
  await sharing.shareFile(uri, { mimeType: 'application/pdf', title: report.title });
}
