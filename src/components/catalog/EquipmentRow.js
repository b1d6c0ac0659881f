import { memo } from 'react';
import { getEntrySummary } from '../../services/catalog/describeEntry';
import { isUserEntry } from '../../services/catalog/entry';
import { getKindLabel, KIND_ICONS } from '../../services/catalog/specFields';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';

/** A ListRow for an entry. onPress receives the entry. */
export const EquipmentRow = memo(function EquipmentRow({ entry, onPress, ...rowProps }) {
  const i18n = useI18n();
  return (
    <ListRow
      icon={KIND_ICONS[entry.kind]}
      tone={isUserEntry(entry) ? 'solar' : 'electrical'}
      title={entry.model}
      subtitle={getEntrySummary(entry, i18n)}
      accessibilityHint={getKindLabel(entry.kind, i18n)}
      onPress={() => onPress(entry)}
      {...rowProps}
    />
  );
});
