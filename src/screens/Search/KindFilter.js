import { memo } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { useI18n } from '../../components/providers/ServicesProvider';

const OPTIONS = [
  { kind: null, labelKey: 'catalog.search.filters.all' },
  { kind: 'module', labelKey: 'catalog.search.filters.module' },
  { kind: 'inverter', labelKey: 'catalog.search.filters.inverter' },
  { kind: 'optimizer', labelKey: 'catalog.search.filters.optimizer' },
];

export const KindFilter = memo(function KindFilter({ selectedKind, onChange }) {
  const { t } = useI18n();
  return (
    <ChipRow role="radiogroup" aria-label={t('catalog.kindOfEquipment')}>
      {OPTIONS.map(({ kind, labelKey }) => (
        <Chip
          key={labelKey}
          label={t(labelKey)}
          isSelected={kind === selectedKind}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
});
