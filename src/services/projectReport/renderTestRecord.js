import { joinParts } from '../i18n/joinParts';
import { getTemperatureUnit } from '../i18n/units';
import { html } from '../reports/html';
import { renderColumns, renderSection } from '../reports/reportParts';
import { describeTestedString } from '../testRecords/describeTestedString';
import { describeTests, formatReading, NO_VALUE } from '../testRecords/describeTests';
import { renderResultTable } from './renderResultTable';

function getTestRow(test) {
  const { measuredText, deviationText, expectedText = null, limitText } = test;
  const hasExpectedValue = expectedText !== null && expectedText !== NO_VALUE;
  return {
    ...test,
    messages: test.findings.map((finding) => finding.message),
    valueText: deviationText ? `${measuredText} (${deviationText})` : measuredText,
    limitText: hasExpectedValue && limitText ? `${expectedText} ${limitText}` : expectedText,
  };
}

function describeConditions({ irradianceWPerM2, moduleTempC, note }, standard, i18n) {
  const describeReading = (labelKey, value, unit) =>
    value === null ? null : `${i18n.t(labelKey)}: ${formatReading(value, unit, i18n)}`;
  return joinParts([
    describeReading('testRecord.fields.irradiance', irradianceWPerM2, 'W/m²'),
    describeReading('testRecord.fields.moduleTemp', moduleTempC, getTemperatureUnit(standard)),
    note,
  ]);
}

function renderString(entry, standard, i18n) {
  const table = renderResultTable({
    ...describeTestedString(entry.string, i18n),
    valueHeading: i18n.t('projectReport.tests.measured'),
    limitHeading: i18n.t('testRecord.expected'),
    rows: describeTests(entry, i18n).map(getTestRow),
    note: describeConditions(entry.measurement, standard, i18n),
  });
  return html`<div class="unbroken">${table}</div>`;
}

function renderDetails({ name, testRecord }, { t, formatCalendarDate }) {
  const details = [
    [t('common.report.project'), name],
    [t('testRecord.details.tester'), testRecord?.testerName],
    [t('testRecord.details.instrument'), testRecord?.instrument],
    [t('testRecord.details.date'), testRecord && formatCalendarDate(testRecord.testDate)],
  ];
  return renderColumns(
    details.map(
      ([label, text]) => html`<div><p class="note">${label}</p><b>${text || NO_VALUE}</b></div>`,
    ),
  );
}

function renderSignatures({ client, testRecord }, note, { t }) {
  const renderLine = (label, name) => html`<p class="signature">${label}<br /><b>${name}</b></p>`;
  return html`<div class="unbroken">
    <p class="note">${note}</p>
    ${renderColumns([
      renderLine(t('projectReport.tests.testerSignature'), testRecord?.testerName),
      renderLine(t('projectReport.tests.clientSignature'), client),
    ])}
  </div>`;
}

/** Every string's tests, measured or not, and the signature lines. */
export function renderTestRecord(project, entries, i18n) {
  const { t } = i18n;
  const title = t('projectReport.tests.title');
  if (entries.length === 0) {
    return renderSection(
      title,
      renderSignatures(project, t('projectReport.tests.noStrings'), i18n),
    );
  }
  const section = renderSection(title, [
    renderDetails(project, i18n),
    entries.map((entry) => renderString(entry, project.system.standard, i18n)),
    renderSignatures(
      project,
      `${t('projectReport.tests.note')} ${t('projectReport.tests.numbering')}`,
      i18n,
    ),
  ]);
  return html`<div class="tests">${section}</div>`;
}
