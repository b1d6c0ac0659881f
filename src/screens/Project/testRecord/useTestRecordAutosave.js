import { useServices } from '../../../components/providers/ServicesProvider';
import { createTestRecord } from '../../../services/testRecords/testRecordEdits';
import { useProjectAutosave } from '../useProjectAutosave';

/** Saves applyInputs(testRecord, inputs) as the form changes. The first edit creates the record. */
export function useTestRecordAutosave(projectId, form, applyInputs) {
  const { clock } = useServices();
  return useProjectAutosave(projectId, form, (project, inputs) => ({
    testRecord: applyInputs(project.testRecord ?? createTestRecord(clock.getNow()), inputs),
  }));
}
