import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { useForm } from '../../components/fields/useForm';
import { Grid } from '../../components/Grid';
import { useLayout } from '../../components/hooks/useLayout';
import { useI18n, useRecord, useServices } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import {
  applyTestDetails,
  getTestDetailsInputs,
  testDetailsForm,
} from '../../services/testRecords/testDetailsForm';
import { createTestRecord } from '../../services/testRecords/testRecordEdits';
import { useTestRecordAutosave } from '../Project/testRecord/useTestRecordAutosave';

const MIN_DATE_FIELD_WIDTH = 88;

export function TestDetailsScreen({ navigation, route }) {
  const { t } = useI18n();
  const { clock } = useServices();
  const { fontScale } = useLayout();
  const project = useRecord('projects', route.params.projectId);
  const testRecord = project.testRecord ?? createTestRecord(clock.getNow());
  const form = useForm(testDetailsForm, getTestDetailsInputs(testRecord));
  useTestRecordAutosave(project.id, form, applyTestDetails);
  const textFields = form.fields.filter((field) => field.type === 'text');
  const dateFields = form.fields.filter((field) => field.type === 'number');

  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('testRecord.details.title')}
      footer={<Button label={t('common.actions.done')} onPress={closeScreen} />}
    >
      <FieldGroup fields={textFields} actions={form.actions} />
      <SectionTitle>{t('testRecord.details.date')}</SectionTitle>
      <Grid maxColumnCount={3} minColumnWidth={MIN_DATE_FIELD_WIDTH * fontScale}>
        {dateFields.map((field) => (
          <FieldGroup key={field.id} fields={[field]} actions={form.actions} />
        ))}
      </Grid>
    </Screen>
  );
}
