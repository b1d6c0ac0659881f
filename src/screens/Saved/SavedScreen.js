import { memo, useDeferredValue, useMemo, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCardItem } from '../../components/ListCard';
import { NoMatchState } from '../../components/NoMatchState';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { Screen, ScreenFrame, ScreenList } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import {
  filterGroups,
  groupCalculations,
} from '../../services/savedCalculations/groupCalculations';
import { GroupHeader } from './GroupHeader';
import { SavedCalculationRow } from '../../components/calculator/SavedCalculationRow';
import { useCalculationActions } from '../../components/calculator/useCalculationActions';

function flattenGroups(groups) {
  return groups.flatMap(({ project, entries }) =>
    entries.map(({ calculation }, index) => ({
      key: calculation.id,
      project,
      calculation,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  );
}

const SavedList = memo(function SavedList({ calculations, query, onQueryChange }) {
  const i18n = useI18n();
  const { t } = i18n;
  const projects = useRecords('projects');
  const { showActionMenu, confirmDeletion } = useCalculationActions();
  const groups = useMemo(
    () => groupCalculations(calculations, projects, i18n),
    [calculations, projects, i18n],
  );

  function renderItem({ item }) {
    return (
      <>
        {item.isFirst ? <GroupHeader project={item.project} /> : null}
        <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
          <SavedCalculationRow
            calculation={item.calculation}
            onShowMenu={showActionMenu}
            onDelete={confirmDeletion}
          />
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenList
      data={flattenGroups(filterGroups(groups, query))}
      renderItem={renderItem}
      windowSize={5}
      ListEmptyComponent={
        <NoMatchState
          message={t('common.saved.noMatchMessage')}
          action={{ label: t('common.saved.showAll'), onPress: () => onQueryChange('') }}
        />
      }
    />
  );
});

export function SavedScreen({ navigation }) {
  const { t } = useI18n();
  const calculations = useRecords('calculations');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  if (calculations.length === 0) {
    return (
      <Screen title={t('common.saved.title')}>
        <EmptyState
          icon="bookmark-outline"
          title={t('common.saved.emptyTitle')}
          message={t('common.saved.emptyMessage')}
          action={{ label: t('common.saved.emptyAction'), onPress: () => navigation.popTo('Home') }}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={t('common.saved.title')}
      pinned={
        <SearchField label={t('common.saved.search')} value={query} onChangeText={setQuery} />
      }
    >
      <SavedList calculations={calculations} query={deferredQuery} onQueryChange={setQuery} />
    </ScreenFrame>
  );
}
