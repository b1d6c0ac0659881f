import { FieldList } from '../../components/fields/FieldList';
import { useForm } from '../../components/fields/useForm';
import { useI18n, useRecord, useSettings } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { getRegionalDefaults } from '../../services/calculations/countries';
import {
  DETAILS_FORM,
  getDetailsChanges,
  getDetailsInputs,
} from '../../services/projects/editors/detailsForm';
import { DoneButton } from '../Project/DoneButton';
import { useProjectAutosave } from '../Project/useProjectAutosave';

export function ProjectDetailsScreen({ route }) {
  const { t } = useI18n();
  const settings = useSettings();
  const project = useRecord('projects', route.params.projectId);
  const { standard } = project.system ?? getRegionalDefaults(settings);
  const form = useForm(DETAILS_FORM, getDetailsInputs(project, standard));
  useProjectAutosave(project.id, form, getDetailsChanges);
  return (
    <Screen title={t('projects.details.title')} footer={<DoneButton />}>
      <FieldList form={form} />
    </Screen>
  );
}
