import { getManufacturerKeys } from './manufacturers';
import { getSearchKey } from './searchKey';
import { getResultEntries } from './searchResult';

/** Splits query after its leading words if they name manufacturer. */
function splitQuery(query, manufacturer) {
  const words = query.trim().split(/\s+/);
  const manufacturerKeys = getManufacturerKeys(manufacturer);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    if (manufacturerKeys.includes(getSearchKey(words.slice(0, wordCount).join('')))) {
      return { manufacturer, model: words.slice(wordCount).join(' ') };
    }
  }
  return { manufacturer: null, model: words.join(' ') };
}

/**
 * Returns the route params of the equipment editor for adding what a search did not find.
 *
 * @param {object} [copyOf] The entry that a scanned label corrects.
 */
export function getEditorParams(result, copyOf) {
  const { text, imageUri, isScan, kind } = result.request;
  if (isScan) {
    return { kind, copyOf, labelText: text, imageUri, manufacturer: result.manufacturer };
  }
  const [nearestEntry] = getResultEntries(result);
  return {
    kind,
    suggestedKind: nearestEntry?.kind ?? null,
    ...splitQuery(text, nearestEntry?.manufacturer ?? ''),
  };
}
