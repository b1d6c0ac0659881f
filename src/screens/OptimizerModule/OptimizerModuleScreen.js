import { useState } from 'react';
import { Button } from '../../components/Button';
import { FieldList } from '../../components/fields/FieldList';
import { useForm } from '../../components/fields/useForm';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { useSelectionResponse } from '../../components/providers/SelectionProvider';
import { useI18n, useSettings } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { optimizerModuleForm } from '../../services/calculators/optimizer/optimizerModuleForm';

function hideErrorIfEmpty(field) {
  return field.value === null && !field.typedText ? { ...field, error: null } : field;
}

/** Returns the inputs of optimizerModuleForm to its opener. The route param inputs may be null. */
export function OptimizerModuleScreen({ route }) {
  const { t } = useI18n();
  const settings = useSettings();
  const submitSelection = useSelectionResponse();
  const [initialInputs] = useState(
    route.params.inputs ?? optimizerModuleForm.getDefaultValues(settings),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const form = useForm(optimizerModuleForm, initialInputs);
  const allowLeaving = useDiscardConfirmation(form.inputs !== initialInputs);
  const shouldMarkEmptyFields = hasSubmitted || form.inputs.module !== null;

  function submitForm() {
    setHasSubmitted(true);
    if (form.isValid) {
      allowLeaving();
      submitSelection(form.inputs);
    }
  }

  return (
    <Screen
      title={t('optimizer.module.title')}
      helpTopicId="optimizer"
      footer={<Button icon="check" label={t('optimizer.module.submit')} onPress={submitForm} />}
    >
      <Text color="textSecondary">{t('optimizer.module.introduction')}</Text>
      <FieldList
        form={shouldMarkEmptyFields ? form : { ...form, fields: form.fields.map(hideErrorIfEmpty) }}
      />
    </Screen>
  );
}
