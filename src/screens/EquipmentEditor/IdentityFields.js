import { useMemo } from 'react';
import { TextField } from '../../components/fields/TextField';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ENTRY_KINDS } from '../../services/catalog/entry';
import { getKindLabel } from '../../services/catalog/specFields';
import { getNameKey, MAX_NAME_LENGTH } from '../../services/equipment/entryDraft';
import { getUserEntries } from '../../services/equipment/equipmentRecords';

/** The kind, manufacturer and model of a useEntryForm. */
export function IdentityFields({ form, isKindEditable, modelError }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { draft, edits } = form;
  const records = useRecords('equipment');
  const otherNameKeys = useMemo(
    () =>
      new Set(
        getUserEntries(records)
          .filter(({ id }) => id !== draft.id)
          .map(getNameKey),
      ),
    [records, draft.id],
  );
  useAnnouncement(modelError);

  return (
    <>
      {isKindEditable ? (
        <SegmentedControl
          label={t('equipment.editor.kind')}
          options={ENTRY_KINDS.map((kind) => ({ value: kind, label: getKindLabel(kind, i18n) }))}
          value={edits.kind}
          onChange={form.changeKind}
        />
      ) : null}
      <TextField
        label={t('equipment.editor.manufacturer')}
        placeholder={t('common.values.optional')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        value={edits.manufacturer}
        onChangeText={form.setManufacturer}
      />
      <TextField
        label={t('equipment.editor.model')}
        placeholder={t('equipment.editor.modelPlaceholder')}
        error={modelError}
        hint={otherNameKeys.has(getNameKey(edits)) ? t('equipment.editor.duplicate') : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        value={edits.model}
        onChangeText={form.setModel}
      />
    </>
  );
}
