import { removeManufacturerPrefix } from './manufacturers';
import { getResultEntries } from './searchResult';

/**
 * Returns the route params of the equipment editor for adding what a search did not find.
 *
 * @param {object} [copyOf] The entry that a scanned label corrects.
 */
export function getEditorParams(result, copyOf) {
  const { text, imageUri, isScan, kind } = result.request;
  if (isScan) {
    return {
      kind: copyOf?.kind ?? kind,
      copyOf,
      labelText: text,
      imageUri,
      manufacturer: copyOf?.manufacturer ?? result.manufacturer,
    };
  }
  const [nearestEntry] = getResultEntries(result);
  const name = text.trim();
  const model = nearestEntry ? removeManufacturerPrefix(name, nearestEntry.manufacturer) : name;
  return {
    kind: kind ?? nearestEntry?.kind ?? null,
    manufacturer: model === name ? null : nearestEntry.manufacturer,
    model,
  };
}
