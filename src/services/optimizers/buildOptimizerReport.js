import { optimizerModuleForm } from '../calculators/optimizer/optimizerModuleForm';
import { getInputRows } from '../reports/buildCalculationReport';
import { html } from '../reports/html';
import {
  renderBadge,
  renderFindings,
  renderHeadline,
  renderSection,
  renderValueTable,
} from '../reports/reportParts';
import { describeCompatibility } from './describeCompatibility';

const STYLES = `
.rating-table td { font-weight: 700; text-align: right; }
.headline .rating-table { width: 220px; }
.replacement { display: flex; gap: 24px; padding: 7px 0; border-bottom: 1px solid #C9CDD4; font-size: 10px; break-inside: avoid; }
.replacement:last-child { padding-bottom: 0; border-bottom: 0; }
.replacement .ratings { flex: none; width: 200px; }
.replacement h3 { display: flex; justify-content: space-between; gap: 8px; margin: 0; font-size: 14px; }
.replacement h3 .badge { font-size: 10px; }
.replacement .module-heading { text-align: right; }
.replacement ul { margin: 2px 0; padding-left: 14px; }
`;

function renderRatingTable(ratingRows, checkRows, { t, joinQuantityParts }) {
  const rows = ratingRows.map((row, index) => {
    const check = checkRows?.[index];
    const checkCell = check
      ? html`<td>${renderBadge(check.status, joinQuantityParts(check))}</td>`
      : null;
    return html`<tr><th>${row.label}</th><td>${joinQuantityParts(row)}</td>${checkCell}</tr>`;
  });
  const heading = checkRows
    ? html`<tr><th colspan="3" class="module-heading">${t('catalog.kinds.module')}</th></tr>`
    : null;
  return html`<table class="rating-table">${heading}${rows}</table>`;
}

function renderReplacement(replacement, i18n) {
  const { model, badge, ratingRows, moduleCheck, conditions, incompatibilities } = replacement;
  const lines = [
    ...conditions.map(({ text, detail }) => (detail ? `${text} – ${detail}` : text)),
    ...incompatibilities.map((incompatibility) => incompatibility.title),
    ...replacement.notes,
  ];
  return html`<div class="replacement">
    <div class="ratings">
      <h3>${model}${renderBadge(badge.status, badge.label)}</h3>
      ${renderRatingTable(ratingRows, moduleCheck?.rows, i18n)}
      <p>${moduleCheck?.verdict}</p>
      <p class="secondary">${moduleCheck?.detail}</p>
    </div>
    <div>
      <b>${replacement.scopeLabel} · ${replacement.evidence}</b>
      <ul>${lines.map((line) => html`<li>${line}</li>`)}</ul>
      <p class="secondary">${replacement.source}</p>
    </div>
  </div>`;
}

function renderReplacementBadge({ model, badge }) {
  return renderBadge(badge.status, `${model}: ${badge.label}`);
}

function renderModuleSection(moduleInputs, i18n) {
  const { t } = i18n;
  const inputs = getInputRows(optimizerModuleForm, moduleInputs, i18n).map(
    ({ label, text }, index) => html`${index > 0 ? ' · ' : ''}${label}: <b>${text}</b>`,
  );
  return renderSection(
    t('optimizer.module.title'),
    html`<p>${inputs}</p><p class="secondary">${t('optimizer.module.formula')}</p>`,
  );
}

/** Returns the one-page report of a getCompatibility result, for renderReportHtml. */
export function buildOptimizerReport({ compatibility, moduleInputs, name, projectName }, i18n) {
  const { t } = i18n;
  const { optimizer, replacements, emptyNotice, incompatibilities, replacedOptimizers } =
    describeCompatibility(compatibility, i18n);
  const findings = [
    ...(emptyNotice
      ? [{ severity: 'info', title: `${emptyNotice.title}.`, message: emptyNotice.message }]
      : []),
    ...incompatibilities.map(({ title, source }) => ({
      severity: 'fail',
      title: `${title}.`,
      message: source,
    })),
    ...optimizer.notes.map((message) => ({ severity: 'info', message })),
  ];

  const body = [
    renderHeadline(
      { label: t('optimizer.replacing', { family: optimizer.family }), value: optimizer.model },
      replacements.length > 0 ? renderReplacementBadge(replacements[0]) : null,
      renderRatingTable(optimizer.ratingRows, null, i18n),
    ),
    renderFindings(findings),
  ];
  if (moduleInputs !== null && replacements.length > 0) {
    body.push(renderModuleSection(moduleInputs, i18n));
  }
  if (replacements.length > 0) {
    const blocks = replacements.map((replacement) => renderReplacement(replacement, i18n));
    body.push(renderSection(t('optimizer.sections.replacements'), blocks));
  }
  if (replacedOptimizers.length > 0) {
    const rows = replacedOptimizers.map(({ model, summary }) => ({ label: model, text: summary }));
    const title = t('optimizer.sections.replaces', { model: optimizer.model });
    body.push(renderSection(title, renderValueTable(rows)));
  }

  return {
    title: t('common.tools.optimizer'),
    subtitle: name || optimizer.model,
    details: projectName ? [{ label: t('common.report.project'), text: projectName }] : [],
    body,
    styles: STYLES,
  };
}
