import { useShareReport } from '../../../components/hooks/useShareReport';
import { useStores } from '../../../components/providers/ServicesProvider';
import { buildProjectReport } from '../../../services/projectReport/buildProjectReport';

export function useProjectReport(project) {
  const stores = useStores();
  const [shareReport, isSharing] = useShareReport(({ i18n }) => {
    const { records } = stores.calculations.getState();
    const calculations = records.filter((calculation) => calculation.projectId === project.id);
    return buildProjectReport(project, calculations, i18n);
  });
  return { shareReport, isSharing };
}
