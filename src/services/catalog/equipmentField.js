import { getEntrySummary } from './describeEntry';
import { getEntryName } from './entry';
import { getKindLabel, KIND_ICONS } from './specFields';

export const PICKER_TITLE_KEYS = {
  module: 'catalog.picker.titles.module',
  inverter: 'catalog.picker.titles.inverter',
  optimizer: 'catalog.picker.titles.optimizer',
};
const SCAN_LABEL_KEYS = {
  module: 'catalog.picker.scan.module',
  inverter: 'catalog.picker.scan.inverter',
  optimizer: 'catalog.picker.scan.optimizer',
};

/** Says so when inputs still lack, or no longer have, the values that entry sets. */
function describeSelection(entry, entryInputs, inputs, i18n) {
  const inputIds = Object.keys(entryInputs);
  const hasMissingValue = inputIds.some((id) => entryInputs[id] === null && inputs[id] === null);
  const hasChangedValue = inputIds.some(
    (id) => typeof entryInputs[id] === 'number' && inputs[id] !== entryInputs[id],
  );
  const markChanged = (name) =>
    hasChangedValue ? i18n.t('catalog.picker.changed', { name }) : name;
  const summary = markChanged(getEntrySummary(entry, i18n));
  return {
    title: entry.model,
    subtitle: hasMissingValue ? `${summary}\n${i18n.t('catalog.picker.missingValues')}` : summary,
    valueText: markChanged(getEntryName(entry)),
  };
}

/**
 * Returns the form field that chooses or scans equipment. Its id is kind, and inputs[kind] holds a
 * copy of the chosen entry, or null.
 *
 * @param {(specs: object) => object} options.getEntryInputs Returns every input that equipment of
 *   this kind sets, with null for an unknown value, so that nothing remains of the previous entry.
 */
export function createEquipmentField({ kind, inputs, getEntryInputs }, i18n) {
  const entry = inputs[kind] ?? null;
  const texts =
    entry === null
      ? {
          title: i18n.t(PICKER_TITLE_KEYS[kind]),
          subtitle: i18n.t('catalog.picker.hint'),
          valueText: null,
        }
      : describeSelection(entry, getEntryInputs(entry.specs), inputs, i18n);
  return {
    id: kind,
    type: 'picker',
    label: getKindLabel(kind, i18n),
    icon: KIND_ICONS[kind],
    tone: 'electrical',
    isOptional: true,
    ...texts,
    route: { name: 'EquipmentPicker', params: { kind } },
    shortcut: {
      icon: 'line-scan',
      label: i18n.t(SCAN_LABEL_KEYS[kind]),
      route: { name: 'EquipmentPicker', params: { kind, scan: true } },
    },
    getChanges: (chosenEntry) => ({
      [kind]: chosenEntry,
      ...(chosenEntry === null ? {} : getEntryInputs(chosenEntry.specs)),
    }),
  };
}
