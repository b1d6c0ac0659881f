import { html } from '../reports/html';
import { renderBadge } from '../reports/reportParts';

function renderRow({ title, messages, valueText, limitText, status, statusLabel }) {
  return html`<tr class="${status ?? 'unchecked'}">
    <td>${title}${messages.map((message) => html`<p class="message">${message}</p>`)}</td>
    <td><b>${valueText}</b></td>
    <td>${limitText}</td>
    <td>${renderBadge(status, statusLabel)}</td>
  </tr>`;
}

/** Returns a table of values with their limit and status. Rows that do not pass are shaded. */
export function renderResultTable({ title, subtitle, valueHeading, limitHeading, rows, note }) {
  return html`<table class="grid results">
    <thead>
      <tr><th><b>${title}</b> ${subtitle}</th><th>${valueHeading}</th><th>${limitHeading}</th><th></th></tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
      ${note ? html`<tr><td colspan="4" class="note">${note}</td></tr>` : null}
    </tbody>
  </table>`;
}
