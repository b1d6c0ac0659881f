import { memo, useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCardItem } from '../../components/ListCard';
import { NoMatchState } from '../../components/NoMatchState';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Screen, ScreenFrame, ScreenList } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { indexProjects, searchProjects } from '../../services/projects/searchProjects';
import { useProjectsWhileFocused } from '../Project/useProjectsWhileFocused';
import { ProjectRow } from './ProjectRow';

const ProjectList = memo(function ProjectList({ projects, query, onQueryChange }) {
  const { t } = useI18n();
  const index = useMemo(() => indexProjects(projects), [projects]);
  const matches = searchProjects(index, query);
  return (
    <ScreenList
      data={matches}
      hasScreenFooter
      windowSize={5}
      renderItem={({ item, index: rowIndex }) => (
        <ListCardItem isFirst={rowIndex === 0} isLast={rowIndex === matches.length - 1}>
          <ProjectRow project={item} />
        </ListCardItem>
      )}
      ListEmptyComponent={
        <NoMatchState
          message={t('projects.list.noMatch')}
          action={{
            label: t('common.saved.showAll'),
            onPress: () => onQueryChange(''),
          }}
        />
      }
    />
  );
});

export function ProjectsScreen() {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const projects = useProjectsWhileFocused();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const frameProps = { title: t('common.home.projects'), helpTopicId: 'projects' };
  const createAction = {
    icon: 'plus',
    label: t('projects.list.create'),
    onPress: () => openRoute('NewProject'),
  };

  if (projects.length === 0) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="home-lightning-bolt-outline"
          title={t('projects.list.emptyTitle')}
          message={t('projects.list.emptyMessage')}
          action={createAction}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      {...frameProps}
      pinned={
        <SearchField label={t('projects.list.search')} value={query} onChangeText={setQuery} />
      }
      footer={<Button {...createAction} />}
    >
      <ProjectList projects={projects} query={deferredQuery} onQueryChange={setQuery} />
    </ScreenFrame>
  );
}
