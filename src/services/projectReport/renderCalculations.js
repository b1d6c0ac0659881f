import { getCalculator } from '../calculators/getCalculator';
import { joinParts } from '../i18n/joinParts';
import { buildOptimizerReport } from '../optimizers/buildOptimizerReport';
import { findOptimizer } from '../optimizers/optimizerSearch';
import { getCompatibility } from '../optimizers/replacements';
import { buildCalculationReport } from '../reports/buildCalculationReport';
import { html } from '../reports/html';
import { sortByUpdatedAt } from '../storage/sortRecords';

function buildOwnReport({ tool, inputs, outputs }, i18n) {
  if (tool !== 'optimizer') {
    return buildCalculationReport(getCalculator(tool), { inputs, result: outputs }, i18n);
  }
  const { moduleInputs } = inputs;
  const compatibility = getCompatibility(findOptimizer(outputs.model), moduleInputs);
  return buildOptimizerReport({ compatibility, moduleInputs }, i18n);
}

/** Returns { markup, styles } with each saved calculation as in its own report, oldest first. */
export function renderCalculations(calculations, i18n) {
  const reports = sortByUpdatedAt(calculations)
    .reverse()
    .map((calculation) => ({ ...buildOwnReport(calculation, i18n), calculation }));
  const markup = reports.map(
    ({ title, body, calculation: { name, updatedAt } }) => html`<article class="unbroken">
      <p class="note">${i18n.t('projectReport.savedOn', { date: i18n.formatDate(updatedAt) })}</p>
      <h1>${joinParts([title, name])}</h1>
      ${body}
    </article>`,
  );
  return { markup, styles: [...new Set(reports.map((report) => report.styles))].join('') };
}
