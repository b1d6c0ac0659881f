import { useMemo } from 'react';
import { ListCardItem } from '../../components/ListCard';
import { useI18n, useRecord } from '../../components/providers/ServicesProvider';
import { ScreenFrame, ScreenList } from '../../components/Screen';
import { evaluateTestRecord } from '../../services/testRecords/evaluateTestRecord';
import { StringRow } from '../Project/testRecord/StringRow';

export function TestStringsScreen({ route }) {
  const { t } = useI18n();
  const { id: projectId, system, testRecord } = useRecord('projects', route.params.projectId);
  const { entries } = useMemo(() => evaluateTestRecord(system, testRecord), [system, testRecord]);
  return (
    <ScreenFrame title={t('testRecord.allStrings', { total: entries.length })}>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.string.id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <StringRow projectId={projectId} entry={item} />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}
