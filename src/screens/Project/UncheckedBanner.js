import { Banner } from '../../components/Banner';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useI18n } from '../../components/providers/ServicesProvider';
import { describeCheck } from '../../services/projects/text/describeCheck';
import { getCheckEditorParams } from './editorRoutes';

/** Says why check did not run, and opens the fields of the values that it lacks. */
export function UncheckedBanner({ project, check }) {
  const i18n = useI18n();
  const openRoute = useOpenRoute();
  const { title, statusLabel, message } = describeCheck(check, project.system, i18n);
  const action = {
    label: i18n.t('projects.unchecked.enter'),
    onPress: () => openRoute('SystemEditor', getCheckEditorParams(project.id, check)),
  };
  return (
    <Banner
      title={`${statusLabel}: ${title}`}
      message={message}
      action={check.missing.length > 0 ? action : null}
    />
  );
}
