import { useI18n } from '../../../components/providers/ServicesProvider';
import { ResultCard } from '../../../components/results/ResultCard';
import { countStatuses } from '../../../services/projects/checkSystem';
import { describeTestStatus } from '../../../services/testRecords/describeTests';

/** The number of strings in each state, from the result of evaluateTestRecord. */
export function TestRecordSummary({ status, entries }) {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const counts = countStatuses(entries);
  return (
    <ResultCard
      primaryRow={{
        label: t('testRecord.summary.passed'),
        value: formatNumber(counts.ok),
        unit: t('testRecord.summary.ofTotal', { total: formatNumber(entries.length) }),
      }}
      status={status}
      statusLabel={describeTestStatus(status, entries, i18n)}
      statRows={[
        { label: t('testRecord.summary.failed'), value: formatNumber(counts.fail) },
        { label: t('testRecord.summary.warnings'), value: formatNumber(counts.warning) },
        { label: t('testRecord.summary.remaining'), value: formatNumber(counts.unchecked) },
      ]}
    />
  );
}
