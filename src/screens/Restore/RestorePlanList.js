import { memo } from 'react';
import { getRecordKindRows } from '../../components/backup/recordKindRows';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';

const MAX_NAME_COUNT = 3;

/** Returns a line such as "2 new · 5 already here", or '' if the backup has no such record. */
function describeCounts({ addedItems, updatedItems, keptCount }, t) {
  const countsByKey = {
    'backup.restore.added': addedItems.length,
    'backup.restore.updated': updatedItems.length,
    'backup.restore.kept': keptCount,
  };
  return Object.entries(countsByKey)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(' · ');
}

function listProjectNames({ addedItems, updatedItems }) {
  const names = [...updatedItems, ...addedItems].map(({ record }) => record.name);
  return names.slice(0, MAX_NAME_COUNT).join(', ') + (names.length > MAX_NAME_COUNT ? ', …' : '');
}

/** One row for each kind of record in the backup, with what a restore does to it. */
export const RestorePlanList = memo(function RestorePlanList({ plan }) {
  const { t } = useI18n();

  function renderKindRow({ kind, ...rowProps }) {
    const kindPlan = plan.plansByKind[kind];
    const lines = [describeCounts(kindPlan, t), kind === 'projects' && listProjectNames(kindPlan)];
    const subtitle = lines.filter(Boolean).join('\n');
    return subtitle ? <ListRow key={kind} {...rowProps} subtitle={subtitle} /> : null;
  }

  return (
    <ListCard>
      {getRecordKindRows(t).map(renderKindRow)}
      {plan.hasAddedSettings ? (
        <ListRow
          icon="cog-outline"
          title={t('common.settings.title')}
          subtitle={t('backup.restore.settings')}
        />
      ) : null}
    </ListCard>
  );
});
