import { useMemo, useState } from 'react';
import { LiveResultScreen } from '../../components/calculator/LiveResultScreen';
import { Deferred } from '../../components/Deferred';
import { useForm } from '../../components/fields/useForm';
import { useAction } from '../../components/hooks/useAction';
import { useI18n, useStores } from '../../components/providers/ServicesProvider';
import { applyFix } from '../../services/projects/applyFix';
import {
  createEditorContext,
  createEditorForm,
  SYSTEM_EDITORS,
} from '../../services/projects/editors/systemEditors';
import { describeCheckResult } from '../../services/projects/text/describeCheckResult';
import { summarizeChecks } from '../../services/projects/text/describeFindings';
import { DoneButton } from '../Project/DoneButton';
import { FindingBanners } from '../Project/FindingBanners';
import { useProjectAutosave } from '../Project/useProjectAutosave';
import { EditorChecks } from './EditorChecks';
import { RemoveInverterButton } from './RemoveInverterButton';

const MAX_BANNER_COUNT = 2;

/** The figure is that of one check; the badge covers all of them. */
function describeHeadline({ headlineCodes }, checks, system, i18n) {
  const check = headlineCodes
    .map((code) => checks.find((candidate) => candidate.code === code))
    .find(Boolean);
  return { ...describeCheckResult(check, system, i18n), ...summarizeChecks(checks, i18n) };
}

/** Edits one part of a system beside its live checks. The params name an editor and a path. */
export function SystemEditorScreen({ navigation, route }) {
  const { projectId, editorId, requestedFieldIds, inverterId, inputId } = route.params;
  const path = useMemo(() => ({ inverterId, inputId }), [inverterId, inputId]);
  const editor = SYSTEM_EDITORS[editorId];
  const i18n = useI18n();
  const { records, updateRecord } = useStores().projects.getState();
  // While this screen is open, the other parts of the project change only through saveFix.
  const [project, setProject] = useState(() => records.find(({ id }) => id === projectId));
  const context = useMemo(() => createEditorContext(project, path), [project, path]);
  const definition = useMemo(
    () => createEditorForm(editor, context, requestedFieldIds),
    [editor, context, requestedFieldIds],
  );
  const [initialInputs] = useState(() => editor.getInputs(context));
  const form = useForm(definition, initialInputs);
  const allowLeaving = useProjectAutosave(projectId, form, (stored, inputs) => ({
    system: editor.applyInputs(stored.system, path, inputs),
  }));

  const system = form.isValid ? editor.applyInputs(project.system, path, form.inputs) : null;
  const checks = system && editor.listChecks(createEditorContext({ ...project, system }, path));

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const [saveFix] = useAction(async (fix) => {
    const isStillOffered = checks?.some(
      (check) => JSON.stringify(check.fix) === JSON.stringify(fix),
    );
    if (navigation.isFocused() && isStillOffered) {
      const fixedProject = await updateRecord(projectId, { system: applyFix(system, fix) });
      setProject(fixedProject);
      form.actions.resetInputs(editor.getInputs(createEditorContext(fixedProject, path)));
    }
  }, 'common.errors.saveFailed');

  return (
    <LiveResultScreen
      title={editor.getTitle(context, i18n)}
      helpTopicId="projects"
      footer={<DoneButton />}
      form={form}
      view={system ? describeHeadline(editor, checks, system, i18n) : null}
      resultDetails={
        system ? (
          <FindingBanners
            checks={checks}
            system={system}
            maxCount={MAX_BANNER_COUNT}
            onApplyFix={saveFix}
          />
        ) : null
      }
    >
      <Deferred>
        {system ? <EditorChecks checks={checks} system={system} /> : null}
        {editorId === 'inverter' ? (
          <RemoveInverterButton projectId={projectId} context={context} onRemoved={closeEditor} />
        ) : null}
      </Deferred>
    </LiveResultScreen>
  );
}
