import { memo, useMemo } from 'react';
import { TextField } from '../../components/fields/TextField';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ENTRY_KINDS } from '../../services/catalog/entry';
import { getKindLabel } from '../../services/catalog/specFields';
import { getNameKey, MAX_NAME_LENGTH } from '../../services/equipment/entryDraft';
import { getUserEntries } from '../../services/equipment/equipmentRecords';

export const IdentityFields = memo(function IdentityFields({
  entryId,
  kind,
  manufacturer,
  model,
  isKindEditable,
  modelError,
  onChangeKind,
  onChangeManufacturer,
  onChangeModel,
}) {
  const i18n = useI18n();
  const { t } = i18n;
  const records = useRecords('equipment');
  const otherNameKeys = useMemo(
    () =>
      new Set(
        getUserEntries(records)
          .filter(({ id }) => id !== entryId)
          .map(getNameKey),
      ),
    [records, entryId],
  );
  useAnnouncement(modelError);

  return (
    <>
      {isKindEditable ? (
        <SegmentedControl
          label={t('catalog.kindOfEquipment')}
          options={ENTRY_KINDS.map((kind) => ({ value: kind, label: getKindLabel(kind, i18n) }))}
          value={kind}
          onChange={onChangeKind}
        />
      ) : null}
      <TextField
        label={t('equipment.editor.manufacturer')}
        placeholder={t('common.values.optional')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        value={manufacturer}
        onChangeText={onChangeManufacturer}
      />
      <TextField
        label={t('equipment.editor.model')}
        placeholder={t('equipment.editor.modelPlaceholder')}
        error={modelError}
        hint={
          otherNameKeys.has(getNameKey({ manufacturer, model }))
            ? t('equipment.editor.duplicate')
            : undefined
        }
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        value={model}
        onChangeText={onChangeModel}
      />
    </>
  );
});
