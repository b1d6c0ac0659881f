import { countStatuses } from '../projects/checkSystem';
import { getModuleCount } from '../projects/systemModel';
import { getStatusName } from '../calculators/getStatusName';
import { html } from '../reports/html';
import { renderBadge, renderHeadline, renderValueTable } from '../reports/reportParts';
import { NO_VALUE } from '../testRecords/describeTests';

const STATUSES_BY_URGENCY = ['fail', 'warning', null, 'ok'];

/** Returns a line with one counted badge per status that occurs among results. */
function renderStatusCounts(label, results, i18n) {
  const counts = countStatuses(results);
  const badges = STATUSES_BY_URGENCY.map((status) => {
    const count = counts[status ?? 'unchecked'];
    return count === 0 ? null : renderBadge(status, `${getStatusName(status, i18n)}: ${count}`);
  });
  return results.length === 0 ? null : html`<p class="counts"><span>${label}</span>${badges}</p>`;
}

function getFigureRows({ system, systemCheck, projectYield }, { t, formatNumber, formatQuantity }) {
  const { acPowerKw, dcAcRatio } = systemCheck;
  const moduleCount = getModuleCount(system.inverters.flatMap((inverter) => inverter.inputs));
  return [
    { label: t('projectReport.summary.modules'), text: formatNumber(moduleCount) },
    acPowerKw && {
      label: t('projectReport.summary.acPower'),
      text: formatQuantity(acPowerKw, 'kW'),
    },
    dcAcRatio && {
      label: t('projectReport.summary.dcAcRatio'),
      text: formatNumber(dcAcRatio, { minDecimals: 2 }),
    },
    projectYield && {
      label: t('projectReport.yield.annual'),
      text: formatQuantity(projectYield.annualKwh, 'kWh', { decimals: 0 }),
    },
  ].filter(Boolean);
}

/** The system's main figures. */
export function renderSystemFigures(results, i18n) {
  const { arrayKwp } = results.systemCheck;
  const figure = {
    label: i18n.t('projectReport.summary.arrayPower'),
    value: arrayKwp === null ? NO_VALUE : i18n.formatNumber(arrayKwp),
    unit: 'kWp',
  };
  return renderHeadline(
    figure,
    null,
    html`<div>${renderValueTable(getFigureRows(results, i18n))}</div>`,
  );
}

/** How many items of each part of the report fail, warn, are unchecked and pass. */
export function renderStatusSummary({ checks, testEntries, calculations }, i18n) {
  const { t } = i18n;
  // A calculation without a status has no limit to check, such as a conversion.
  const checkedCalculations = calculations.filter((calculation) => calculation.status !== null);
  return [
    renderStatusCounts(t('projectReport.checks.title'), checks, i18n),
    renderStatusCounts(t('projectReport.summary.strings'), testEntries, i18n),
    renderStatusCounts(t('projectReport.calculations'), checkedCalculations, i18n),
  ];
}
