const STATUSES_BY_SEVERITY = ['fail', 'warning', 'ok'];

/** Returns the most severe of statuses. Ignores null and 'info'; returns null if none remains. */
export function getWorstStatus(statuses) {
  return STATUSES_BY_SEVERITY.find((status) => statuses.includes(status)) ?? null;
}

/** Returns the status of a checked result: its most severe finding, or 'ok'. */
export function getStatusFromFindings(findings) {
  return getWorstStatus(['ok', ...findings.map((finding) => finding.severity)]);
}

/** Returns the most severe of statuses, but null instead of 'ok' while one of them is null. */
export function combineStatuses(statuses) {
  const worstStatus = getWorstStatus(statuses);
  return worstStatus === 'ok' && statuses.includes(null) ? null : worstStatus;
}
