import { useShareReport } from '../../components/hooks/useShareReport';
import { useStores } from '../../components/providers/ServicesProvider';
import { buildProjectReport } from '../../services/projectReport/buildProjectReport';
import { getProjectCalculations } from '../../services/projects/projectActions';

export function useProjectReport(project) {
  const stores = useStores();
  const [shareReport, isSharing] = useShareReport(({ i18n }) => {
    const { records } = stores.calculations.getState();
    return buildProjectReport(project, getProjectCalculations(records, project.id), i18n);
  });
  return { shareReport, isSharing };
}
