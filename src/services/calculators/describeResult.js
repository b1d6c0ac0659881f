import { getStatusName } from './getStatusName';

const SEVERITY_ORDER = ['fail', 'warning', 'info'];

/** Returns the localized presentation of a result, shared by the screen and the report. */
export function describeResult(calculator, inputs, result, i18n) {
  const rows = calculator.getResultRows(inputs, result, i18n);
  const status = result.status ?? null;
  const defaultStatusLabel = status ? getStatusName(status, i18n) : null;
  const findings = SEVERITY_ORDER.flatMap((severity) =>
    result.findings.filter((finding) => finding.severity === severity),
  );
  return {
    rows,
    primaryRow: rows.find((row) => row.role === 'primary'),
    statRows: rows.filter((row) => row.role === 'stat'),
    detailRows: rows.filter((row) => !row.role),
    status,
    statusLabel: calculator.getStatusLabel?.(inputs, result, i18n) ?? defaultStatusLabel,
    picture: calculator.getPicture?.(inputs, result, i18n) ?? null,
    charts: calculator.getCharts?.(inputs, result, i18n) ?? [],
    findings: findings.map((finding) => ({
      ...finding,
      ...calculator.describeFinding(finding, inputs, result, i18n),
    })),
    formulaSteps: calculator.getFormulaSteps?.(inputs, result, i18n) ?? [],
    nextTools: calculator.getNextTools?.(inputs, result, i18n) ?? [],
  };
}
