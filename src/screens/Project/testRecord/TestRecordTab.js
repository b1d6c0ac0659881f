import { useMemo } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useOpenRoute } from '../../../components/hooks/useOpenRoute';
import { ListCard, ListCardItem } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useI18n } from '../../../components/providers/ServicesProvider';
import { ScreenList } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { joinParts } from '../../../services/i18n/joinParts';
import { hasInverters } from '../../../services/projects/systemModel';
import { evaluateTestRecord } from '../../../services/testRecords/evaluateTestRecord';
import { StringRow } from './StringRow';
import { TestRecordSummary } from './TestRecordSummary';

function describeDetails(testRecord, { t, formatCalendarDate }) {
  if (!testRecord?.testerName) {
    return t('testRecord.details.prompt');
  }
  const { testerName, instrument, testDate } = testRecord;
  return joinParts([testerName, instrument, formatCalendarDate(testDate)]);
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
    const emptyState = (
      <EmptyState
        icon="clipboard-check-outline"
        title={t('testRecord.empty.title')}
        message={t(
          hasInverters(system) ? 'testRecord.empty.microinverters' : 'testRecord.empty.noSystem',
        )}
        action={{ label: t('testRecord.help.title'), variant: 'secondary', onPress: openHelp }}
      />
    );
    return <ScreenList hasScreenFooter data={entries} ListEmptyComponent={emptyState} />;
  }

  return (
    <ScreenList
      hasScreenFooter
      data={entries}
      keyExtractor={(entry) => entry.string.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <StringRow projectId={projectId} entry={item} />
        </ListCardItem>
      )}
      header={
        <>
          <TestRecordSummary status={status} entries={entries} />
          <ListCard>
            <ListRow
              icon="account-hard-hat-outline"
              title={t('testRecord.details.title')}
              subtitle={describeDetails(testRecord, i18n)}
              onPress={() => openRoute('TestDetails', { projectId })}
            />
          </ListCard>
          <SectionTitle>{t('testRecord.chooseString')}</SectionTitle>
        </>
      }
      footer={
        <ListCard>
          <ListRow
            icon="help-circle-outline"
            title={t('testRecord.help.title')}
            subtitle={t('testRecord.help.subtitle')}
            onPress={openHelp}
          />
        </ListCard>
      }
    />
  );
}
