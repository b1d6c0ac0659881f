import { createEntry } from '../../../src/services/catalog/entry';

/** Every other field has the name of its spec. */
const SPEC_KEYS_BY_FIELD = { ratedInputPowerW: 'maxInputW', maxShortCircuitCurrentA: 'maxIscA' };

function getSpecKey(field) {
  return SPEC_KEYS_BY_FIELD[field] ?? field;
}

/** Converts a record of data/optimizers/optimizers.json. Its first source is the main one. */
export function convertOptimizer(optimizer, sourcesById) {
  const { title, date } = sourcesById[optimizer.sourceIds[0]];
  return createEntry({
    kind: 'optimizer',
    manufacturer: optimizer.manufacturer,
    model: optimizer.model,
    aliases: optimizer.aliases,
    specs: Object.fromEntries(
      Object.entries(optimizer).map(([field, value]) => [getSpecKey(field), value]),
    ),
    source: {
      type: 'document',
      date,
      title,
      inferredSpecKeys: optimizer.inferredFields.map(getSpecKey),
    },
  });
}
