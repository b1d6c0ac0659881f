import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { FieldList } from '../../components/fields/FieldList';
import { useAction } from '../../components/hooks/useAction';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { useSelectionResponse } from '../../components/providers/SelectionProvider';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { Screen } from '../../components/Screen';
import { applyEdits } from '../../services/equipment/entryDraft';
import { saveEntry } from '../../services/equipment/equipmentRecords';
import { IdentityFields } from './IdentityFields';
import { OriginNotice } from './OriginNotice';
import { useEntryForm } from './useEntryForm';

function getTitleKey({ entryId, copyOf, imported, labelText }) {
  if (entryId) {
    return 'equipment.editor.editTitle';
  }
  if (imported || labelText) {
    return 'equipment.editor.checkTitle';
  }
  return copyOf ? 'equipment.editor.copyTitle' : 'equipment.add';
}

/**
 * Edits the record entryId, or a new entry from the params of createDraft. With the param
 * requesterKey it returns the saved entry.
 */
export function EquipmentEditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useI18n();
  const stores = useStores();
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const submitSelection = useSelectionResponse();
  const scrollRef = useRef(null);
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const form = useEntryForm(params);
  const allowLeaving = useDiscardConfirmation(form.hasEdits);

  const isModelMissing = form.edits.model.trim() === '';
  const invalidField = form.specForm.fields.find((field) => field.error);
  const specError = invalidField ? `${invalidField.label}: ${invalidField.error}` : null;
  useAnnouncement(specError);

  function closeEditor(entry) {
    allowLeaving();
    if (params.requesterKey) {
      submitSelection(entry);
    } else if (params.entryId) {
      navigation.goBack();
    } else {
      navigation.replace('SpecSheet', { entry });
    }
  }

  const [saveForm, isSaving] = useAction(async () => {
    setHasPressedSave(true);
    if (isModelMissing) {
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    if (specError) {
      showToast(specError);
      return;
    }
    const entry = applyEdits(form.draft, form.edits, clock.getNow());
    await saveEntry(stores, entry);
    // The second press of a double tap arrives while the screen is closing.
    if (navigation.isFocused()) {
      haptics.playLightImpact();
      showToast(t('equipment.editor.saved'));
      closeEditor(entry);
    }
  }, 'common.errors.saveFailed');

  return (
    <Screen
      title={t(getTitleKey(params))}
      helpTopicId="myEquipment"
      scrollRef={scrollRef}
      footer={
        <Button
          icon="check"
          label={t('common.actions.save')}
          isBusy={isSaving}
          onPress={saveForm}
        />
      }
    >
      <OriginNotice params={params} labelValueCount={form.labelValueCount} />
      <IdentityFields
        entryId={form.draft.id}
        kind={form.edits.kind}
        manufacturer={form.edits.manufacturer}
        model={form.edits.model}
        onChangeKind={form.changeKind}
        onChangeManufacturer={form.setManufacturer}
        onChangeModel={form.setModel}
        isKindEditable={!(params.kind || params.entryId || params.copyOf || params.imported)}
        modelError={hasPressedSave && isModelMissing ? t('equipment.editor.modelRequired') : null}
      />
      <FieldList form={form.specForm} />
    </Screen>
  );
}
