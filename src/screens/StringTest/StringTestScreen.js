import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { useForm } from '../../components/fields/useForm';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useI18n, useRecord } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { describeTestedString } from '../../services/testRecords/describeTestedString';
import { describeTests } from '../../services/testRecords/describeTests';
import { evaluateTestRecord } from '../../services/testRecords/evaluateTestRecord';
import { createMeasurementForm } from '../../services/testRecords/measurementForm';
import { getMeasurement, updateMeasurement } from '../../services/testRecords/testRecordEdits';
import { EMPTY_MEASUREMENT } from '../../services/testRecords/testRecordSchema';
import { useTestRecordAutosave } from '../Project/testRecord/useTestRecordAutosave';
import { ConditionsSection } from './ConditionsSection';
import { StringSummary } from './StringSummary';
import { TestSection } from './TestSection';

/** Evaluates the project's strings with the form's unsaved values; an invalid one counts as empty. */
function evaluateWithForm({ system, testRecord }, stringId, fields) {
  const measurement = Object.fromEntries(
    fields.map(({ id, value, error }) => [id, error ? null : value]),
  );
  const measurementsByStringId = { ...testRecord?.measurementsByStringId, [stringId]: measurement };
  return evaluateTestRecord(system, { measurementsByStringId }).entries;
}

export function StringTestScreen({ navigation, route }) {
  const { projectId, stringId } = route.params;
  const i18n = useI18n();
  const { t } = i18n;
  const { requestConfirmation } = useDialogs();
  const project = useRecord('projects', projectId);
  const { standard } = project.system;
  const definition = useMemo(() => createMeasurementForm(standard), [standard]);
  const form = useForm(definition, getMeasurement(project.testRecord, stringId));
  useTestRecordAutosave(projectId, form, (testRecord, inputs) =>
    updateMeasurement(testRecord, stringId, inputs),
  );

  const entries = evaluateWithForm(project, stringId, form.fields);
  const index = entries.findIndex(({ string }) => string.id === stringId);
  const entry = entries[index];
  const previousEntry = entries[index - 1];
  const nextString = entries[index + 1]?.string;
  const tests = describeTests(entry, i18n);
  const getSectionFields = (section) => form.fields.filter((field) => field.section === section);

  function leaveString() {
    if (!navigation.isFocused()) {
      return;
    }
    if (nextString) {
      navigation.replace('StringTest', { projectId, stringId: nextString.id });
    } else {
      navigation.goBack();
    }
  }

  async function clearMeasurement() {
    const isConfirmed = await requestConfirmation({
      title: t('testRecord.clear.title'),
      message: t('testRecord.clear.message'),
      confirmLabel: t('common.actions.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.actions.resetInputs(EMPTY_MEASUREMENT);
    }
  }

  return (
    <Screen
      title={describeTestedString(entry.string, i18n).title}
      actions={[{ icon: 'eraser', label: t('testRecord.clear.action'), onPress: clearMeasurement }]}
      helpTopicId="testRecord"
      footer={
        <Button
          label={nextString ? t('testRecord.nextString') : t('common.actions.done')}
          trailingIcon={nextString ? 'arrow-right' : undefined}
          onPress={leaveString}
        />
      }
    >
      <StringSummary entry={entry} />
      <ConditionsSection
        hasOptimizers={entry.string.optimizerCount !== null}
        previousLabel={previousEntry?.string.label}
        previousMeasurement={previousEntry?.measurement}
        fields={getSectionFields('conditions')}
        actions={form.actions}
      />
      {tests.map((test) => (
        <TestSection
          key={test.name}
          test={test}
          fields={getSectionFields(test.name)}
          actions={form.actions}
        />
      ))}
      <FieldGroup fields={getSectionFields('note')} actions={form.actions} />
    </Screen>
  );
}
