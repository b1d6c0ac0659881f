import { searchLabel } from '../../src/services/catalog/labelSearch';
import {
  getManufacturerKeys,
  getTradeName,
  removeManufacturerPrefix,
} from '../../src/services/catalog/manufacturers';
import { getSearchKey } from '../../src/services/catalog/searchKey';
import { getResultEntries } from '../../src/services/catalog/searchResult';

/** Returns whether entry has the kind, manufacturer and model of a record of labels.json. */
function isExpectedEntry(entry, record) {
  const manufacturer = getTradeName(record.manufacturer);
  const expectedManufacturerKeys = getManufacturerKeys(manufacturer);
  const expectedModelKey = getSearchKey(removeManufacturerPrefix(record.model, manufacturer));
  return (
    entry.kind === (record.kind === 'panel' ? 'module' : record.kind) &&
    getManufacturerKeys(entry.manufacturer).some((key) => expectedManufacturerKeys.includes(key)) &&
    [expectedModelKey, getSearchKey(manufacturer) + expectedModelKey].includes(
      getSearchKey(entry.model),
    )
  );
}

/** Searches the OCR text of each record and counts the outcomes. */
export function scoreLabelSearch(indexes, records) {
  const score = { top1Count: 0, bestMatchCount: 0, misses: [], wrongMatches: [] };
  for (const record of records) {
    const result = searchLabel(indexes, record.ocrText);
    const [firstEntry] = getResultEntries(result);
    if (firstEntry !== undefined && isExpectedEntry(firstEntry, record)) {
      score.top1Count += 1;
      score.bestMatchCount += result.bestMatch === null ? 0 : 1;
    } else {
      const failures = result.bestMatch === null ? score.misses : score.wrongMatches;
      failures.push({ record, firstEntry });
    }
  }
  return score;
}
