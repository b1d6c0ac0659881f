import { shareReport } from '../../services/reports/shareReport';
import { useI18n, useServices, useSettings } from '../providers/ServicesProvider';
import { useAction } from './useAction';

/**
 * Returns [share, isSharing]. share() prints the report and opens the share sheet.
 *
 * @param {(context: { i18n, settings, date }) => object} buildReport See renderReportHtml.
 */
export function useShareReport(buildReport) {
  const services = useServices();
  const settings = useSettings();
  const i18n = useI18n();

  return useAction(async () => {
    const context = { i18n, settings, date: services.clock.getNow() };
    await shareReport(services, buildReport(context), context);
  }, 'common.errors.reportFailed');
}
