import { useState } from 'react';
import { useForm } from '../../components/fields/useForm';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { useRecord } from '../../components/providers/ServicesProvider';
import { createDraft } from '../../services/equipment/entryDraft';
import { getFormSpecs, SPEC_FORM } from '../../services/equipment/specForm';

/** Holds the draft for the editor's route params and the user's edits of it. */
export function useEntryForm(params) {
  const record = useRecord('equipment', params.entryId);
  const [{ draft, labelValueCount }, setDraftState] = useState(() =>
    record ? { draft: record, labelValueCount: 0 } : createDraft(params),
  );
  const [manufacturer, setManufacturer] = useState(draft.manufacturer);
  const [model, setModel] = useState(draft.model);
  const specForm = useForm(SPEC_FORM, { kind: draft.kind, ...draft.specs });
  const specs = getFormSpecs(specForm.inputs);

  /** Reads the label again as kind. Values that are already in the form stay. */
  const changeKind = useStableCallback((kind) => {
    const draftState = createDraft({ ...params, kind });
    setDraftState(draftState);
    specForm.actions.applyChanges({ ...draftState.draft.specs, ...specForm.inputs, kind });
  });

  return {
    edits: { kind: draft.kind, manufacturer, model, specs },
    hasEdits:
      manufacturer !== draft.manufacturer ||
      model !== draft.model ||
      Object.keys(specs).some((key) => specs[key] !== draft.specs[key]),
    draft,
    labelValueCount,
    specForm,
    setManufacturer,
    setModel,
    changeKind,
  };
}
