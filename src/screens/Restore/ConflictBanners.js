import { Banner } from '../../components/Banner';
import { useI18n } from '../../components/providers/ServicesProvider';
import { getTool } from '../../services/calculators/tools';

const MESSAGE_KEYS_BY_NEWER_SIDE = {
  backup: 'backup.restore.conflict.backupNewer',
  phone: 'backup.restore.conflict.phoneNewer',
};

/** A document has a title, an equipment entry a model, and an unnamed calculation only its tool. */
function getRecordName({ name, title, model, tool }, t) {
  return name || title || model || t(getTool(tool).nameKey);
}

/** Names the records that were edited on both phones, and says whose edits are left out. */
export function ConflictBanners({ conflicts }) {
  const { t } = useI18n();
  return Object.entries(MESSAGE_KEYS_BY_NEWER_SIDE).map(([newerSide, messageKey]) => {
    const names = conflicts
      .filter((conflict) => conflict.newerSide === newerSide)
      .map(({ record }) => getRecordName(record, t));
    return names.length > 0 ? (
      <Banner
        key={newerSide}
        tone="warning"
        icon="alert"
        title={t('backup.restore.conflict.title', { names: names.join(', ') })}
        message={t(messageKey)}
      />
    ) : null;
  });
}
