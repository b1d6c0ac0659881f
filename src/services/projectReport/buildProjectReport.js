import { formatLocationName } from '../climate/formatLocation';
import { checkSystem } from '../projects/checkSystem';
import { estimateProjectYield } from '../projects/estimateProjectYield';
import { hasInverters } from '../projects/systemModel';
import { describeChain } from '../projects/text/describeChain';
import { html } from '../reports/html';
import { renderFindings, renderSection } from '../reports/reportParts';
import { evaluateTestRecord } from '../testRecords/evaluateTestRecord';
import { PROJECT_REPORT_STYLES } from './projectReportStyles';
import { renderAssumptions } from './renderAssumptions';
import { renderCalculations } from './renderCalculations';
import { renderChecks } from './renderChecks';
import { renderDiagram } from './renderDiagram';
import { renderEquipment } from './renderEquipment';
import { renderStatusSummary, renderSystemFigures } from './renderSummary';
import { renderTestRecord } from './renderTestRecord';
import { renderYield } from './renderYield';

function getDetails({ client, address, location }, { t }) {
  return [
    { label: t('projectReport.client'), text: client },
    { label: t('projectReport.address'), text: address },
    { label: t('projectReport.location'), text: location && formatLocationName(location) },
  ].filter((detail) => detail.text);
}

function renderNotes(notes, { t }) {
  return notes
    ? renderSection(t('projectReport.notes'), html`<p class="notes">${notes}</p>`)
    : null;
}

function renderProjectWithoutSystem(project, calculations, i18n) {
  return [
    renderFindings([{ severity: 'info', message: i18n.t('projectReport.noSystem') }]),
    renderStatusSummary({ checks: [], testEntries: [], calculations }, i18n),
    renderNotes(project.notes, i18n),
  ];
}

function renderProjectWithSystem(project, calculations, i18n) {
  const { system } = project;
  const systemCheck = checkSystem(system);
  const chain = describeChain(system, systemCheck.checks, i18n);
  const projectYield = estimateProjectYield(project);
  const testEntries = evaluateTestRecord(system, project.testRecord).entries;
  return [
    renderSystemFigures({ system, systemCheck, projectYield }, i18n),
    renderStatusSummary({ checks: systemCheck.checks, testEntries, calculations }, i18n),
    renderNotes(project.notes, i18n),
    renderDiagram(system, chain, i18n),
    renderEquipment(system, i18n),
    renderYield(projectYield, i18n),
    renderChecks(system, chain, i18n),
    renderAssumptions(project, i18n),
    renderTestRecord(project, testEntries, i18n),
  ];
}

/** Returns the paginated report of a project and its saved calculations, for renderReportHtml. */
export function buildProjectReport(project, calculations, i18n) {
  const renderProject = hasInverters(project.system)
    ? renderProjectWithSystem
    : renderProjectWithoutSystem;
  const appendix = renderCalculations(calculations, i18n);
  return {
    title: i18n.t('projectReport.title'),
    subtitle: project.name,
    details: getDetails(project, i18n),
    body: [renderProject(project, calculations, i18n), appendix.markup],
    styles: PROJECT_REPORT_STYLES + appendix.styles,
  };
}
