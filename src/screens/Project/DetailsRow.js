import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { joinParts } from '../../services/i18n/joinParts';

export function DetailsRow({ project }) {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  return (
    <ListRow
      icon="map-marker-outline"
      title={t('projects.details.title')}
      subtitle={joinParts([
        project.client,
        project.address,
        project.location?.name ?? t('projects.details.locationPrompt'),
      ])}
      onPress={() => openRoute('ProjectDetails', { projectId: project.id })}
    />
  );
}
