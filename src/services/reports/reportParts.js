import { html } from './html';

const STATUS_SYMBOLS = { ok: '✓', warning: '!', fail: '×' };

/** Returns a status as symbol, word and color. A null status is an unchecked one. */
export function renderBadge(status, label) {
  return html`<span class="badge ${status ?? 'unchecked'}"><i>${STATUS_SYMBOLS[status] ?? '?'}</i>${label}</span>`;
}

export function renderSection(title, content) {
  return html`<section><h2>${title}</h2>${content}</section>`;
}

export function renderColumns(columns) {
  return html`<div class="columns">${columns}</div>`;
}

/** @param {{ label: string, text: string }[]} rows */
export function renderValueTable(rows) {
  const rowMarkup = rows.map(({ label, text }) => html`<tr><th>${label}</th><td>${text}</td></tr>`);
  return html`<table class="values">${rowMarkup}</table>`;
}

/** Returns a table whose header repeats on each page. Cells are text or markup. */
export function renderTable(headings, rows) {
  const headingMarkup = headings.map((heading) => html`<th>${heading}</th>`);
  const rowMarkup = rows.map(
    (cells) => html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`,
  );
  return html`<table class="grid"><thead><tr>${headingMarkup}</tr></thead><tbody>${rowMarkup}</tbody></table>`;
}

/** Returns the large figure with an optional badge, beside an optional picture (both markup). */
export function renderHeadline({ label, value, unit, note }, badge, picture) {
  return html`<div class="headline">
    <div>
      <div class="secondary">${label}</div>
      <div class="figure">${value} <small>${unit}</small></div>
      <div class="secondary">${note}</div>
      ${badge}
    </div>
    ${picture}
  </div>`;
}

/** @param {{ severity: string, title?: string, message?: string }[]} findings */
export function renderFindings(findings) {
  return findings.map(
    ({ severity, title, message }) =>
      html`<p class="finding ${severity}"><b>${title}</b> ${message}</p>`,
  );
}
