import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

/**
 * WebKit lays a page out at 1.25 px per point instead of 4/3, which enlarges a report by 7%, but
 * scales a wider root element down to the page. Where it supports the margin of an @page rule, it
 * would subtract that from an area that the margins option has already reduced.
 */
function addWebKitPageStyles(html, contentWidthPt) {
  const styles = `@page { margin: auto; } html { width: ${contentWidthPt}pt; }`;
  return html.replace('</head>', `<style>${styles}</style></head>`);
}

export const printing = {
  /** Writes a PDF to the cache. marginPt applies on iOS only; Android follows the CSS @page rule. */
  async printToFile({ html, widthPt, heightPt, marginPt }) {
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'ios' ? addWebKitPageStyles(html, widthPt - 2 * marginPt) : html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android would otherwise scale the report by the system font size.
      textZoom: 100,
    });
    return { uri };
  },
};
