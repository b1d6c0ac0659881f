import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenList } from '../../components/Screen';
import { DetailsRow } from './DetailsRow';
import { useInverterChoices } from './useInverterChoices';

export function EmptySystem({ project }) {
  const { t } = useI18n();
  const { suggestion, manualEntry } = useInverterChoices(project.id);
  return (
    <ScreenList
      data={[]}
      hasScreenFooter
      ListEmptyComponent={
        <EmptyState
          icon="solar-panel"
          title={t('projects.system.emptyTitle')}
          message={t('projects.system.emptyMessage')}
          action={{ icon: suggestion.icon, label: suggestion.label, onPress: suggestion.onPress }}
        />
      }
      footer={
        <ListCard>
          <ListRow
            icon={manualEntry.icon}
            title={manualEntry.label}
            subtitle={manualEntry.description}
            onPress={manualEntry.onPress}
          />
          <DetailsRow project={project} />
        </ListCard>
      }
    />
  );
}
