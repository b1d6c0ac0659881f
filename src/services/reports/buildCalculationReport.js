import { describeResult } from '../calculators/describeResult';
import { getTool } from '../calculators/tools';
import { evaluateForm } from '../forms/evaluateForm';
import { formatFieldValue } from '../forms/fieldValues';
import { html } from './html';
import { renderPicture } from './renderPicture';
import {
  renderBadge,
  renderColumns,
  renderFindings,
  renderHeadline,
  renderSection,
  renderValueTable,
} from './reportParts';

const PICTURE_WIDTH_PX = 350;
const INLINE_PICTURE_WIDTH_PX = 130;
const CHART_WIDTH_PX = 340;
const FULL_WIDTH_PX = 700;

export function getInputRows(calculator, inputs, i18n) {
  return evaluateForm(calculator, { inputs }, i18n)
    .fields.map((field) => ({
      label: field.reportLabel ?? field.label,
      text: formatFieldValue(field, i18n),
    }))
    .filter((row) => row.text !== null);
}

function renderCharts(charts) {
  const widthPx = charts.length === 1 ? FULL_WIDTH_PX : CHART_WIDTH_PX;
  return renderColumns(
    charts.map((chart) => renderSection(chart.title, renderPicture(chart, widthPx))),
  );
}

function renderFormulaSteps(steps, { t }) {
  if (steps.length === 0) {
    return null;
  }
  const rows = steps.map(
    ({ label, formula, substitution }) =>
      html`<tr><th>${label}</th><td>${formula}</td><td>${substitution}</td></tr>`,
  );
  return renderSection(t('common.report.formula'), html`<table class="formulas">${rows}</table>`);
}

/** Returns the one-page report of a calculation, for renderReportHtml. */
export function buildCalculationReport(calculator, { inputs, result, name, projectName }, i18n) {
  const { t } = i18n;
  const view = describeResult(calculator, inputs, result, i18n);
  const badge = view.statusLabel ? renderBadge(view.status, view.statusLabel) : null;
  const pictureWidthPx = view.picture?.isInline ? INLINE_PICTURE_WIDTH_PX : PICTURE_WIDTH_PX;
  const picture = view.picture ? renderPicture(view.picture, pictureWidthPx) : null;
  const resultRows = view.rows.map((row) => ({
    label: row.label,
    text: row.status
      ? renderBadge(row.status, i18n.joinQuantityParts(row))
      : i18n.joinQuantityParts(row),
  }));

  return {
    title: t(getTool(calculator.id).nameKey),
    subtitle: name,
    details: projectName ? [{ label: t('common.report.project'), text: projectName }] : [],
    body: [
      renderHeadline(view.primaryRow, badge, picture),
      renderFindings(view.findings),
      renderCharts(view.charts.filter((chart) => !chart.isScreenOnly)),
      renderColumns([
        renderSection(
          t('common.report.inputs'),
          renderValueTable(getInputRows(calculator, inputs, i18n)),
        ),
        renderSection(t('common.report.results'), renderValueTable(resultRows)),
      ]),
      renderFormulaSteps(view.formulaSteps, i18n),
    ],
  };
}
