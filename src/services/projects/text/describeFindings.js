import { formatConductorSize } from '../../calculators/circuits/formatConductorSize';
import { applyFix } from '../applyFix';
import { isViolated } from '../checks/createCheck';
import { checkSystem, countStatuses, getOverallStatus } from '../checkSystem';
import { CHECK_TEXT_KEYS } from './checkTextKeys';
import { describeCheck } from './describeCheck';

const CAVEAT_KEYS_BY_FIX_CODE = {
  setMainFuse: 'projects.fixes.loadCalculation',
  setModuleCount: 'projects.fixes.changesArraySize',
  setStringCount: 'projects.fixes.changesArraySize',
};

/** Returns the violated checks, failures first, grouped so that checks with one fix are together. */
function groupByFix(checks) {
  const groupsByKey = new Map();
  const sortedChecks = ['fail', 'warning'].flatMap((status) =>
    checks.filter((check) => check.status === status),
  );
  for (const check of sortedChecks) {
    const key = check.fix === null ? check.id : JSON.stringify(check.fix);
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), check]);
  }
  return [...groupsByKey.values()];
}

/** Returns what the fix does to a drop or rise; null for any other check. */
function describeFixEffect(check, system, i18n) {
  if (check.unit !== '%') {
    return null;
  }
  const inverters = system.inverters.filter(({ id }) => id === check.inverterId);
  const fixedCheck = checkSystem(applyFix({ ...system, inverters }, check.fix)).checks.find(
    ({ id }) => id === check.id,
  );
  return i18n.t('projects.fixes.effect', {
    size: formatConductorSize(check.fix.values.crossSectionMm2, i18n),
    value: describeCheck(fixedCheck, system, i18n).valueText,
  });
}

/** Returns one finding, as FindingBanner takes it, for each of the first maxCount changes. */
export function describeFindings({ checks, system, maxCount }, i18n) {
  const groups = groupByFix(checks).slice(0, maxCount);
  return groups.map(([check, ...relatedChecks]) => {
    const { subject, message, fixLabel } = describeCheck(check, system, i18n);
    const caveatKey = CAVEAT_KEYS_BY_FIX_CODE[check.fix?.code];
    const sentences = [
      check.fix === null
        ? i18n.t(CHECK_TEXT_KEYS[check.code].advice)
        : describeFixEffect(check, system, i18n),
      ...relatedChecks.map((relatedCheck) => describeCheck(relatedCheck, system, i18n).message),
      caveatKey && i18n.t(caveatKey),
    ];
    return {
      checkId: check.id,
      fix: check.fix,
      severity: check.status,
      title: check.stage === 'array' ? `${subject}: ${message}` : message,
      message: sentences.filter(Boolean).join(' '),
      fixLabel,
    };
  });
}

/** Returns { status, statusLabel } for a set of checks: how many have the worst status. */
export function summarizeChecks(checks, { t }) {
  const status = getOverallStatus(checks);
  const counts = countStatuses(checks);
  if (isViolated({ status })) {
    const key = status === 'fail' ? 'projects.summary.failures' : 'projects.summary.warnings';
    return { status, statusLabel: t(key, { count: counts[status] }) };
  }
  return {
    status,
    statusLabel:
      status === 'ok'
        ? t('projects.summary.allOk')
        : t('projects.summary.unchecked', { count: counts.unchecked }),
  };
}
