import { createEntry } from '../../../src/services/catalog/entry';

/** Converts a record of data/optimizers/optimizers.json. Its first source is the main one. */
export function convertOptimizer(optimizer, sourcesById) {
  const { title, date = null } = sourcesById[optimizer.sourceIds[0]];
  return createEntry({
    kind: 'optimizer',
    manufacturer: optimizer.manufacturer,
    model: optimizer.model,
    aliases: optimizer.aliases,
    specs: {
      ...optimizer,
      maxInputW: optimizer.ratedInputPowerW,
      maxIscA: optimizer.maxShortCircuitCurrentA,
    },
    source: { type: 'document', date, title },
  });
}
