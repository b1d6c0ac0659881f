import { drawLogo } from '../drawings/drawLogo';
import { createTrustedMarkup, html } from './html';
import { renderPicture } from './renderPicture';
import { REPORT_STYLES } from './reportStyles';

const A4_PAGE = { widthPt: 595, heightPt: 842, marginPt: 36 };
const LETTER_PAGE = { widthPt: 612, heightPt: 792, marginPt: 36 };

export function getPageFormat(region) {
  return region === 'US' ? LETTER_PAGE : A4_PAGE;
}

/** Returns @font-face rules with inlined data; the print engine cannot load app assets. */
function getFontStyles(fontDataByWeight) {
  const rules = Object.entries(fontDataByWeight).map(
    ([weight, data]) =>
      `@font-face { font-family: Inter; font-display: swap; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}); }`,
  );
  return rules.join('\n');
}

/**
 * Returns the complete HTML document of a report.
 *
 * @param {object} report
 * @param {string} report.title
 * @param {string} [report.subtitle]
 * @param {{ label: string, text: string }[]} [report.details] Shown beside the title, with the date.
 * @param {*} report.body Markup from the html tag.
 * @param {string} [report.styles] Additional CSS.
 * @param {Record<number, string>} [fontDataByWeight] Base64 TrueType files of Inter.
 */
export function renderReportHtml(report, { i18n, settings, date }, fontDataByWeight = {}) {
  const { title, subtitle, details = [], body, styles = '' } = report;
  const { widthPt, heightPt, marginPt } = getPageFormat(settings.region);
  const pageStyles = `@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }`;
  const allDetails = [
    ...details,
    { label: i18n.t('common.report.date'), text: i18n.formatDate(date) },
  ];

  return html`<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title}</title>
  <style>${createTrustedMarkup(getFontStyles(fontDataByWeight) + pageStyles + REPORT_STYLES + styles)}</style>
</head>
<body>
  <header>
    ${settings.companyLogo ? html`<img alt="" src="${settings.companyLogo}" />` : null}
    <div class="company">${settings.companyName}</div>
    <div class="brand">${renderPicture({ draw: drawLogo }, 20)}Kilopeak</div>
  </header>
  <div class="title">
    <div><h1>${title}</h1><p class="subtitle">${subtitle}</p></div>
    <dl>${allDetails.map(({ label, text }) => html`<dt>${label}</dt><dd>${text}</dd>`)}</dl>
  </div>
  ${body}
  <footer>${i18n.t('common.report.disclaimer')}</footer>
</body>
</html>`.toString();
}
