import { createEntry } from '../../../src/services/catalog/entry';
import {
  getTradeName,
  removeManufacturerPrefix,
} from '../../../src/services/catalog/manufacturers';

/** Matches 'Company: Model [240V]'. Newer lists put the variant in braces. */
const NAME_PATTERN = /^(.+?): ([^[{]+)/;

/**
 * Converts the rows of the CEC inverter list to one entry per model, with the highest AC power of
 * its grid voltage variants. The DC columns are test points, not ratings, so they are left out.
 */
export function convertCecInverterRows(rows, source) {
  const entriesById = new Map();
  for (const row of rows) {
    const nameMatch = NAME_PATTERN.exec(row.Name);
    if (nameMatch === null) {
      continue;
    }
    const manufacturer = getTradeName(nameMatch[1]);
    const entry = createEntry({
      kind: 'inverter',
      manufacturer,
      model: removeManufacturerPrefix(nameMatch[2].trim(), manufacturer),
      specs: { acPowerW: Math.round(Number(row.Paco)) },
      source,
    });
    if (entry.specs.acPowerW > (entriesById.get(entry.id)?.specs.acPowerW ?? 0)) {
      entriesById.set(entry.id, entry);
    }
  }
  return [...entriesById.values()];
}
