import { memo } from 'react';
import { getRecordKindRows } from '../../components/backup/recordKindRows';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { sumValues } from '../../services/calculations/arithmetic';
import { formatFileSize } from '../../services/documents/describeDocument';

function RecordCountRow({ kind, ...rowProps }) {
  const i18n = useI18n();
  const records = useRecords(kind);
  const sizeBytes = sumValues(records.map((record) => record.sizeBytes ?? 0));
  return (
    <ListRow
      {...rowProps}
      subtitle={sizeBytes > 0 ? formatFileSize(sizeBytes, i18n) : null}
      trailing={<Text variant="figure">{i18n.formatNumber(records.length)}</Text>}
    />
  );
}

export const BackupContents = memo(function BackupContents() {
  const { t } = useI18n();
  return (
    <ListCard>
      {getRecordKindRows(t).map((row) => (
        <RecordCountRow key={row.kind} {...row} />
      ))}
    </ListCard>
  );
});
