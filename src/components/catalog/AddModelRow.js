import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';

export function AddModelRow({ onPress }) {
  const { t } = useI18n();
  return (
    <ListCard>
      <ListRow
        icon="plus"
        title={t('catalog.picker.addMissing')}
        subtitle={t('catalog.picker.addMissingHint')}
        onPress={onPress}
      />
    </ListCard>
  );
}
