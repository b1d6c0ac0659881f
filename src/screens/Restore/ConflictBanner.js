import { Banner } from '../../components/Banner';
import { useI18n } from '../../components/providers/ServicesProvider';
import { getTool } from '../../services/calculators/tools';

/** A document has a title, an equipment entry a model, and an unnamed calculation only its tool. */
function getRecordName({ name, title, model, tool }, t) {
  return name || title || model || t(getTool(tool).nameKey);
}

/** Names the stored records whose edits a restore would overwrite. */
export function ConflictBanner({ records }) {
  const { t } = useI18n();
  const names = records.map((record) => getRecordName(record, t)).join(', ');
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={t('backup.restore.conflictTitle', { names })}
      message={t('backup.restore.conflictMessage')}
    />
  );
}
