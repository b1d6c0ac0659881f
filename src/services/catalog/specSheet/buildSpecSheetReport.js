import { html } from '../../reports/html';
import { renderPicture } from '../../reports/renderPicture';
import {
  renderFindings,
  renderHeadline,
  renderSection,
  renderValueTable,
} from '../../reports/reportParts';
import { getPowerRow } from '../describeEntry';
import { getEntryName } from '../entry';
import { getKindLabel } from '../specFields';
import { describeSpecSheet } from './describeSpecSheet';

const PICTURE_WIDTH_PX = 350;
// A spec sheet has few rows, so it can afford more space than a calculation report.
const STYLES =
  'section { margin-top: 22px; } th, td { padding: 6px 0; } .finding, .source { margin-top: 10px; }';

function renderSpecSection({ title, rows }) {
  return renderSection(
    title,
    renderValueTable(rows.map(({ label, value }) => ({ label, text: value }))),
  );
}

/** Returns the one-page spec sheet of entry, for renderReportHtml. */
export function buildSpecSheetReport(entry, i18n) {
  const { t } = i18n;
  const { picture, note, sections, sourceName, sourceDetails } = describeSpecSheet(entry, i18n);
  return {
    title: t('catalog.sheet.title'),
    subtitle: getEntryName(entry),
    details: [{ label: t('catalog.kind'), text: getKindLabel(entry.kind, i18n) }],
    styles: STYLES,
    body: [
      renderHeadline(
        getPowerRow(entry, i18n),
        null,
        picture ? renderPicture(picture, PICTURE_WIDTH_PX) : null,
      ),
      note ? renderFindings([{ severity: 'info', message: note }]) : null,
      sections.map(renderSpecSection),
      renderSection(
        t('catalog.sheet.source'),
        html`<p class="source"><b>${sourceName}</b><br />${sourceDetails}</p>`,
      ),
    ],
  };
}
