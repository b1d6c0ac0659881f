import { useMemo } from 'react';
import { CalculationRow } from '../../components/calculator/CalculationRow';
import { ListCard } from '../../components/ListCard';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { SectionTitle } from '../../components/SectionTitle';
import { sortByUpdatedAt } from '../../services/storage/sortRecords';

const RECENT_COUNT = 3;

export function RecentCalculations() {
  const { t } = useI18n();
  const calculations = useRecords('calculations');
  const recentCalculations = useMemo(
    () => sortByUpdatedAt(calculations).slice(0, RECENT_COUNT),
    [calculations],
  );
  if (recentCalculations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('common.home.recent')}</SectionTitle>
      <ListCard>
        {recentCalculations.map((calculation) => (
          <CalculationRow key={calculation.id} calculation={calculation} />
        ))}
      </ListCard>
    </>
  );
}
