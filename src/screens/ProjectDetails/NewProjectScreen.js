import { useState } from 'react';
import { Button } from '../../components/Button';
import { FieldList } from '../../components/fields/FieldList';
import { useForm } from '../../components/fields/useForm';
import { useAction } from '../../components/hooks/useAction';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import {
  useI18n,
  useServices,
  useSettings,
  useStores,
} from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { getRegionalDefaults } from '../../services/calculations/countries';
import {
  DETAILS_FORM,
  getDetailsFields,
  getDetailsInputs,
} from '../../services/projects/editors/detailsForm';

export function NewProjectScreen({ navigation }) {
  const { t } = useI18n();
  const stores = useStores();
  const { haptics } = useServices();
  const { standard } = getRegionalDefaults(useSettings());
  const [initialInputs] = useState(() => getDetailsInputs({ name: '' }, standard));
  const form = useForm(DETAILS_FORM, initialInputs);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardConfirmation(form.inputs !== initialInputs);

  const [createProject, isCreating] = useAction(async () => {
    setIsSubmitted(true);
    // The second press of a double tap arrives while the screen is closing.
    if (!form.isValid || !navigation.isFocused()) {
      return;
    }
    const project = await stores.projects.getState().createRecord(getDetailsFields(form.inputs));
    haptics.playLightImpact();
    allowLeaving();
    navigation.replace('Project', { projectId: project.id });
  }, 'common.errors.saveFailed');

  // The empty name of a fresh form is not an error until the user tries to create the project.
  const fields = isSubmitted
    ? form.fields
    : form.fields.map((field) => ({ ...field, error: null }));
  return (
    <Screen
      title={t('projects.list.create')}
      footer={
        <Button
          icon="check"
          label={t('projects.details.create')}
          isBusy={isCreating}
          onPress={createProject}
        />
      }
    >
      <FieldList form={{ ...form, fields }} />
    </Screen>
  );
}
