import { useMemo } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useOpenRoute } from '../../../components/hooks/useOpenRoute';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useI18n } from '../../../components/providers/ServicesProvider';
import { SectionTitle } from '../../../components/SectionTitle';
import { evaluateTestRecord } from '../../../services/testRecords/evaluateTestRecord';
import { StringRow } from './StringRow';
import { TestRecordSummary } from './TestRecordSummary';

/** The tab is not virtualized, so a longer list continues on a screen of its own. */
const MAX_ROW_COUNT = 12;

function describeDetails(testRecord, { t, formatCalendarDate }) {
  if (!testRecord?.testerName) {
    return t('testRecord.details.prompt');
  }
  const { testerName, instrument, testDate } = testRecord;
  return [testerName, instrument, formatCalendarDate(testDate)].filter(Boolean).join(' · ');
}

export function TestRecordTab({ project: { id: projectId, system, testRecord } }) {
  const i18n = useI18n();
  const { t } = i18n;
  const openRoute = useOpenRoute();
  const { status, entries } = useMemo(
    () => evaluateTestRecord(system, testRecord),
    [system, testRecord],
  );
  const openHelp = () => openRoute('Help', { topicId: 'testRecord' });

  if (entries.length === 0) {
    const hasMicroinverters = system?.inverters.length > 0;
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={t('testRecord.empty.title')}
        message={
          hasMicroinverters ? t('testRecord.empty.microinverters') : t('testRecord.empty.noSystem')
        }
        action={{ label: t('testRecord.help.title'), variant: 'secondary', onPress: openHelp }}
      />
    );
  }

  return (
    <>
      <TestRecordSummary status={status} entries={entries} />
      <SectionTitle>{t('testRecord.chooseString')}</SectionTitle>
      <ListCard>
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <StringRow key={entry.string.id} projectId={projectId} entry={entry} />
        ))}
        {entries.length > MAX_ROW_COUNT ? (
          <ListRow
            title={t('testRecord.allStrings', { total: entries.length })}
            onPress={() => openRoute('TestStrings', { projectId })}
          />
        ) : null}
      </ListCard>
      <ListCard>
        <ListRow
          icon="account-hard-hat-outline"
          title={t('testRecord.details.title')}
          subtitle={describeDetails(testRecord, i18n)}
          onPress={() => openRoute('TestDetails', { projectId })}
        />
        <ListRow
          icon="help-circle-outline"
          title={t('testRecord.help.title')}
          subtitle={t('testRecord.help.subtitle')}
          onPress={openHelp}
        />
      </ListCard>
    </>
  );
}
