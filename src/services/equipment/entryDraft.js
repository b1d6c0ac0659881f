/** A draft is the entry that the editor opens with. Its model may still be empty. */
import { v4 as createUuid } from 'uuid';
import { createEntry, getEntryName } from '../catalog/entry';
import { findLabelDifferences, isContradiction } from '../catalog/labelDifferences';
import { getSearchKey } from '../catalog/searchKey';
import { readLabel } from './label/readLabel';

export const MAX_NAME_LENGTH = 80;

function getKnownSpecs(specs) {
  return Object.fromEntries(Object.entries(specs).filter(([, value]) => value !== null));
}

/** A label that contradicts entry is of another revision, so its unread ratings become unknown. */
function isOtherRevision(entry, labelText) {
  return findLabelDifferences(entry, labelText).some(isContradiction);
}

/**
 * Returns `{ draft, labelValueCount }` for a new entry.
 *
 * @param {object} origin kind, manufacturer and model, each optional, and:
 * @param {string} [origin.suggestedKind] The initial kind where the user may choose another.
 * @param {object} [origin.copyOf] A catalog entry to complete.
 * @param {object} [origin.imported] The content of a PVsyst file, with its source.
 * @param {string} [origin.labelText] OCR text, whose values replace those of copyOf.
 */
export function createDraft({ copyOf, imported, labelText = '', suggestedKind, ...names }) {
  const template = copyOf ?? imported ?? names;
  const label = readLabel(labelText, template.kind ?? suggestedKind);
  const knownSpecs = getKnownSpecs(label.specs);
  const labelSpecs = copyOf && isOtherRevision(copyOf, labelText) ? label.specs : knownSpecs;
  const draft = createEntry({
    id: createUuid(),
    kind: label.kind,
    manufacturer: template.manufacturer ?? '',
    model: template.model ?? label.model ?? '',
    aliases: template.aliases,
    specs: { ...template.specs, ...labelSpecs },
    source: imported?.source ?? { type: labelText && !copyOf ? 'label' : 'user' },
  });
  return { draft, labelValueCount: Object.keys(knownSpecs).length };
}

function normalizeName(name) {
  return name.trim().replace(/\s+/g, ' ');
}

/** Returns the entry to store for draft with the user's edits. */
export function applyEdits(draft, { kind, manufacturer, model, specs }, date) {
  const hasChangedValue = Object.entries(getKnownSpecs(draft.specs)).some(
    ([key, value]) => specs[key] !== value,
  );
  // A file is no longer the source of an entry whose values differ from it.
  const source =
    draft.source.type === 'pvsyst' && hasChangedValue ? { type: 'user' } : draft.source;
  return createEntry({
    id: draft.id,
    kind,
    manufacturer: normalizeName(manufacturer),
    model: normalizeName(model),
    // The aliases of a copy would make a renamed entry match the original model.
    aliases: normalizeName(model) === draft.model ? draft.aliases : [],
    specs,
    source: { ...source, date: date.toISOString() },
  });
}

/** Returns the name of entry in the form that ignores case, spaces and punctuation. */
export function getNameKey(entry) {
  return getSearchKey(getEntryName(entry));
}
