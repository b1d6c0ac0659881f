import { joinParts } from '../i18n/joinParts';
import { describeCheck, describeCheckNote } from '../projects/text/describeCheck';
import { renderSection } from '../reports/reportParts';
import { NO_VALUE } from '../testRecords/describeTests';
import { renderResultTable } from './renderResultTable';

function getCheckRow(check, system, i18n) {
  const { title, subject, message, fixLabel, limitText, ...texts } = describeCheck(
    check,
    system,
    i18n,
  );
  const remedy = fixLabel && i18n.t('projectReport.checks.remedy', { fix: fixLabel });
  return {
    ...texts,
    title: joinParts([subject, title]),
    messages: [message, remedy, describeCheckNote(check, i18n)].filter(Boolean),
    limitText: limitText ?? NO_VALUE,
    status: check.status,
  };
}

/** Every check, in one table per inverter and one for the supply. */
export function renderChecks(system, { branches, supplyNode }, i18n) {
  const groups = [
    ...branches.map(({ title, nodes }) => ({
      title,
      checks: nodes.flatMap((node) => node.checks),
    })),
    supplyNode,
  ];
  const tables = groups.map(({ title, checks }) =>
    renderResultTable({
      title,
      valueHeading: i18n.t('projectReport.checks.value'),
      limitHeading: i18n.t('projectReport.checks.limit'),
      rows: checks.map((check) => getCheckRow(check, system, i18n)),
    }),
  );
  return renderSection(i18n.t('projectReport.checks.title'), tables);
}
