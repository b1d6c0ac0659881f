import { useEffect, useState } from 'react';
import { useForm } from '../../components/fields/useForm';
import { useSettings, useStores } from '../../components/providers/ServicesProvider';
import { createLayoutForm, getLayoutInputs } from '../../services/projects/editors/layoutForm';
import { createBlankInverter, getProjectSystem } from '../../services/projects/projectEdits';
import { findSystemPart } from '../../services/projects/systemModel';

const DRAFT_KEY = 'projectLayout';

/**
 * Returns the layout form and the system that it adds to. Its inputs are kept as a draft, which
 * applies until the project changes, so that leaving the screen or a process kill loses nothing.
 */
export function useLayoutForm(project, inverterId) {
  const settings = useSettings();
  const draftStore = useStores().drafts;
  const [{ system, definition, initialInputs, draftId }] = useState(() => {
    const baseSystem = getProjectSystem(project, settings);
    const inverter =
      findSystemPart(baseSystem, { inverterId }).inverter ?? createBlankInverter(project, settings);
    const id = [
      project.id,
      project.updatedAt,
      inverterId,
      baseSystem.standard,
      baseSystem.countryCode,
    ].join('/');
    const draft = draftStore.getState().drafts[DRAFT_KEY];
    return {
      system: baseSystem,
      definition: createLayoutForm({ system: baseSystem, location: project.location }),
      initialInputs: {
        ...getLayoutInputs(baseSystem, inverter),
        ...(draft?.id === id ? draft.inputs : null),
      },
      draftId: id,
    };
  });
  const form = useForm(definition, initialInputs);

  useEffect(() => {
    draftStore.getState().setDraft(DRAFT_KEY, { id: draftId, inputs: form.inputs });
  }, [draftStore, draftId, form.inputs]);

  return { form, system };
}
