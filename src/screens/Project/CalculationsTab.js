import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCardItem } from '../../components/ListCard';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { ScreenList } from '../../components/Screen';
import { getProjectCalculations } from '../../services/projects/projectActions';
import { sortByUpdatedAt } from '../../services/storage/sortRecords';
import { SavedCalculationRow } from '../../components/calculator/SavedCalculationRow';
import { useCalculationActions } from '../../components/calculator/useCalculationActions';

export function CalculationsTab({ project }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const records = useRecords('calculations');
  const calculations = useMemo(
    () => sortByUpdatedAt(getProjectCalculations(records, project.id)),
    [records, project.id],
  );
  const { showActionMenu, confirmDeletion } = useCalculationActions();
  return (
    <ScreenList
      data={calculations}
      hasScreenFooter
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === calculations.length - 1}>
          <SavedCalculationRow
            calculation={item}
            onShowMenu={showActionMenu}
            onDelete={confirmDeletion}
          />
        </ListCardItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-outline"
          title={t('projects.calculations.emptyTitle')}
          message={t('projects.calculations.emptyMessage', { name: project.name })}
          action={{
            variant: 'secondary',
            label: t('common.saved.emptyAction'),
            onPress: () => navigation.popTo('Home'),
          }}
        />
      }
    />
  );
}
