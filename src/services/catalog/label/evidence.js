import { getEntry } from '../catalogIndex';
import { ENTRY_KINDS, hasPlusSign } from '../entry';
import { locateManufacturer } from '../labelManufacturer';
import { foldHomoglyphs } from '../searchKey';
import { TRIGRAM_LENGTH } from '../trigrams';
import { alignKey } from './alignment';
import { countRatingsOnLabel, findLabelNumbers } from './labelRatings';
import { findLineEnd, getTextRange } from './labelText';
import { getModelContext } from './modelContext';

/** Leaves room for characters that OCR inserted. */
const WINDOW_MARGIN = 2;
/** Match the search key of a label of that kind, in the app's languages. */
const KIND_WORD_PATTERNS = {
  module: /voltaicmodul|solarmodul|pvmodul|opencircuit|leerlauf|circuitoabi?erto|openklem/,
  inverter: /verter|wechselrichter|inversor|omvormer|[56]0hz/,
  optimizer: /ptimi[sz]|optimierer|otimizador/,
};

/** Aligns key with the part of label.key that surrounds the candidate's trigram hits. */
function alignNearHits(label, key, { hitCount, end }) {
  const missCount = Math.max(0, key.length - TRIGRAM_LENGTH + 1 - hitCount);
  const windowStart = Math.max(0, end - key.length - 2 * WINDOW_MARGIN - 1);
  // Without the line end, a lost last character would be aligned with the start of the next line.
  const lineEnd = hitCount === 0 ? label.key.length : findLineEnd(label, end);
  const windowEnd = Math.min(end + missCount + WINDOW_MARGIN, lineEnd);
  const alignment = alignKey(key, label.key.slice(windowStart, windowEnd));
  return {
    cost: alignment.cost,
    start: windowStart + alignment.start,
    end: windowStart + alignment.end,
  };
}

function hasUnlistedPlusSign(text, range, entry) {
  return text.slice(range.start, range.end + 1).includes('+') && !hasPlusSign(entry);
}

/** Returns a function that collects what label says for and against a candidate name of index. */
export function createEvidenceCollector(index, label) {
  const labelNumbers = findLabelNumbers(label.text);
  const labelKinds = ENTRY_KINDS.filter((kind) => KIND_WORD_PATTERNS[kind].test(label.key));
  const manufacturersByName = new Map();

  function getManufacturer(name) {
    if (!manufacturersByName.has(name)) {
      const { keys } = index.manufacturers.find((manufacturer) => manufacturer.name === name);
      manufacturersByName.set(name, {
        keys,
        keysOnLabel: keys.filter((key) => locateManufacturer(label, key) !== -1),
      });
    }
    return manufacturersByName.get(name);
  }

  return function collectEvidence(candidate) {
    const entry = getEntry(index, candidate.nameIndex);
    const key = index.keys[candidate.nameIndex];
    const manufacturer = getManufacturer(entry.manufacturer);
    const alignment = alignNearHits(label, key, candidate);
    const printedKey = label.key.slice(alignment.start, alignment.end);
    const range = getTextRange(label, alignment.start, alignment.end);
    return {
      entry,
      index,
      key,
      printedKey,
      range,
      keyEnd: alignment.end,
      editCost: alignment.cost,
      isSameName:
        alignment.cost < 1 &&
        foldHomoglyphs(printedKey) === foldHomoglyphs(key) &&
        !hasUnlistedPlusSign(label.text, range, entry),
      hasLineBreak: label.text.slice(range.start, range.end).includes('\n'),
      hasKindWord: labelKinds.includes(entry.kind),
      isAlias: index.rowIndexes[candidate.nameIndex] === index.rowIndexes[candidate.nameIndex - 1],
      hasManufacturer: manufacturer.keysOnLabel.length > 0,
      hasFullManufacturerName: manufacturer.keysOnLabel.includes(manufacturer.keys[0]),
      ratingCount: countRatingsOnLabel(entry, labelNumbers),
      ...getModelContext(label.text, range, { entry, key, manufacturerKeys: manufacturer.keys }),
    };
  };
}
