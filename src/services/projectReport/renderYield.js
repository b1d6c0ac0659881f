import { getMonthlyChart } from '../calculators/roof/monthlyChart';
import { html } from '../reports/html';
import { renderPicture } from '../reports/renderPicture';
import { renderSection, renderValueTable } from '../reports/reportParts';

const CHART_WIDTH_PX = 400;
const PLOT_HEIGHT_PX = 84;

/** @param {?object} projectYield The result of estimateProjectYield. */
export function renderYield(projectYield, i18n) {
  const { t, formatQuantity } = i18n;
  const title = t('projectReport.yield.title');
  if (projectYield === null) {
    return renderSection(title, html`<p class="note">${t('projectReport.yield.missing')}</p>`);
  }
  const { annualKwh, specificYieldKwhPerKwp } = projectYield;
  const figures = renderValueTable([
    {
      label: t('projectReport.yield.annual'),
      text: formatQuantity(annualKwh, 'kWh', { decimals: 0 }),
    },
    {
      label: t('projectReport.yield.specific'),
      text: formatQuantity(specificYieldKwhPerKwp, 'kWh/kWp', { decimals: 0 }),
    },
  ]);
  return renderSection(
    title,
    html`<div class="yield unbroken">
      <div>${figures}<p class="note">${t('projectReport.yield.note')}</p></div>
      ${renderPicture(getMonthlyChart(projectYield, i18n, PLOT_HEIGHT_PX), CHART_WIDTH_PX)}
    </div>`,
  );
}
