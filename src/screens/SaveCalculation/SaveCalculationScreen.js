import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/fields/TextField';
import { useAction } from '../../components/hooks/useAction';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSelectionResponse } from '../../components/providers/SelectionProvider';
import {
  useI18n,
  useRecord,
  useServices,
  useStores,
} from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { Screen } from '../../components/Screen';
import { MAX_NAME_LENGTH } from '../../services/calculators/calculationSchema';
import { getTool } from '../../services/calculators/tools';
import { describeCalculation } from '../../services/savedCalculations/describeCalculation';
import { saveCalculation } from '../../services/savedCalculations/saveCalculation';
import { ProjectSuggestions } from './ProjectSuggestions';

/**
 * Names a calculation and returns the id of its record. With the param calculation it saves a new
 * result, with calculationId it renames a record, and with both it offers an update or a copy.
 */
export function SaveCalculationScreen({ navigation, route }) {
  const i18n = useI18n();
  const { t } = i18n;
  const stores = useStores();
  const { haptics } = useServices();
  const showToast = useToast();
  const submitSelection = useSelectionResponse();
  const record = useRecord('calculations', route.params.calculationId);
  const project = useRecord('projects', record?.projectId);
  const isRenaming = !route.params.calculation;
  const calculation = useMemo(
    () => ({ ...record, ...route.params.calculation }),
    [record, route.params.calculation],
  );
  const summary = useMemo(
    () => describeCalculation({ ...calculation, name: '' }, i18n),
    [calculation, i18n],
  );
  const { icon, tone } = getTool(calculation.tool);

  const storedName = record?.name ?? '';
  const storedProjectName = project?.name ?? '';
  const [name, setName] = useState(storedName);
  const [projectName, setProjectName] = useState(storedProjectName);
  const allowLeaving = useDiscardConfirmation(
    name !== storedName || projectName !== storedProjectName,
  );

  const [saveRecord, isSaving] = useAction(async (recordId) => {
    // The second press of a double tap arrives while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    const savedRecord = await saveCalculation(
      stores,
      { ...calculation, id: recordId },
      { name, projectName },
    );
    haptics.playLightImpact();
    showToast(t('common.save.saved'));
    allowLeaving();
    submitSelection(savedRecord.id);
  }, 'common.errors.saveFailed');

  const isUpdating = record !== null && !isRenaming;
  return (
    <Screen
      title={isRenaming ? t('common.actions.rename') : t('common.save.title')}
      footer={
        <ButtonRow>
          {isUpdating ? (
            <Button
              variant="secondary"
              label={t('common.save.saveCopy')}
              onPress={() => saveRecord(null)}
            />
          ) : null}
          <Button
            icon="check"
            label={isUpdating ? t('common.save.update') : t('common.actions.save')}
            isBusy={isSaving}
            onPress={() => saveRecord(record?.id)}
          />
        </ButtonRow>
      }
    >
      <ListCard>
        <ListRow icon={icon} tone={tone} {...summary} />
      </ListCard>
      <TextField
        label={t('common.save.name')}
        placeholder={t('common.values.optional')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        returnKeyType="done"
      />
      <TextField
        label={t('common.save.project')}
        placeholder={t('common.values.optional')}
        maxLength={MAX_NAME_LENGTH}
        value={projectName}
        onChangeText={setProjectName}
        returnKeyType="done"
      />
      <ProjectSuggestions projectName={projectName} onSelect={setProjectName} />
    </Screen>
  );
}
