let tables = null;

/** Returns the tables that scripts/data/build-optimizers.js generates; loads them on first use. */
export function getOptimizerTables() {
  tables ??= require('./generated/optimizerTables.json');
  return tables;
}

export function listOptimizers() {
  return getOptimizerTables().optimizers;
}

/** Returns the optimizer whose model is exactly model, or null. */
export function getOptimizer(model) {
  return listOptimizers().find((optimizer) => optimizer.model === model) ?? null;
}

/** Returns { id, title, date, authorType } for each of sourceIds. date is 'YYYY-MM' or null. */
export function getSources(sourceIds) {
  return sourceIds.map((id) => ({ id, ...getOptimizerTables().sources[id] }));
}
