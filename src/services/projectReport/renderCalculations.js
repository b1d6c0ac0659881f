import { getCalculator } from '../calculators/getCalculator';
import { joinParts } from '../projects/text/describeParts';
import { buildCalculationReport } from '../reports/buildCalculationReport';
import { html } from '../reports/html';
import { sortByUpdatedAt } from '../storage/sortRecords';

function renderCalculation({ tool, name, inputs, outputs, updatedAt }, i18n) {
  const report = buildCalculationReport(getCalculator(tool), { inputs, result: outputs }, i18n);
  return html`<article class="unbroken">
    <p class="note">${i18n.t('projectReport.savedOn', { date: i18n.formatDate(updatedAt) })}</p>
    <h3>${joinParts([report.title, name])}</h3>
    ${report.body}
  </article>`;
}

/** Each saved calculation as in its own report, oldest first. */
export function renderCalculations(calculations, i18n) {
  return sortByUpdatedAt(calculations)
    .reverse()
    .map((calculation) => renderCalculation(calculation, i18n));
}
