import { getStatusFromFindings } from '../calculations/status';

export function createFinding(code, severity, values = {}) {
  return { code, severity, values, fix: null };
}

export function getDeviationPercent(measured, expected) {
  return (measured / expected - 1) * 100;
}

/** Returns the result of a test that was compared with its limit. Ignores null findings. */
export function createCheckedResult(candidateFindings, details = {}) {
  const findings = candidateFindings.filter(Boolean);
  const status = getStatusFromFindings(findings);
  return { status, findings, expected: null, deviationPercent: null, ...details };
}

/** Returns the result of a test that lacks its reading or, for reasonCode, its expected value. */
export function createUncheckedResult({ expected = null, reasonCode = null } = {}) {
  const findings = reasonCode ? [createFinding(reasonCode, 'info')] : [];
  return { status: null, findings, expected, deviationPercent: null };
}
