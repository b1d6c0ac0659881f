import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { createFileName } from './createFileName';
import { getPageFormat, renderReportHtml } from './renderReportHtml';

const FONT_ASSETS_BY_WEIGHT = { 400: Inter_400Regular, 700: Inter_700Bold };

/** Returns @font-face rules with inlined data; the print engine cannot load app assets. */
async function loadFontStyles(files) {
  const rules = await Promise.all(
    Object.entries(FONT_ASSETS_BY_WEIGHT).map(async ([weight, asset]) => {
      const base64 = await files.readBase64(await files.getAssetUri(asset));
      return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
    }),
  );
  return rules.join('\n');
}

/** Prints a report (see renderReportHtml) to a PDF with a readable name and opens the share sheet. */
export async function shareReport({ files, printing, sharing }, report, context) {
  const reportHtml = renderReportHtml(report, context, await loadFontStyles(files));
  const printedFile = await printing.printToFile({
    html: reportHtml,
    ...getPageFormat(context.settings.region),
  });
  const fileName = createFileName([report.title, report.subtitle], context.date, 'pdf');
  const uri = files.getTemporaryUri(fileName);
  await files.move(printedFile.uri, uri);
  await sharing.shareFile(uri, { mimeType: 'application/pdf', title: report.title });
}
