import { printToFileAsync } from 'expo-print';

export const printing = {
  /** Writes a PDF to the cache. marginPt applies on iOS only; Android follows the CSS @page rule. */
  async printToFile({ html, widthPt, heightPt, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android would otherwise scale the report by the system font size.
      textZoom: 100,
    });
    return { uri };
  },
};
