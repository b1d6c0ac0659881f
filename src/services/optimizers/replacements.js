import { checkModuleAgainstOptimizer } from './moduleCheck';
import { getOptimizer, getOptimizerTables, getSources } from './optimizerTables';

const STATUSES_BY_PREFERENCE = ['ok', 'warning', 'fail'];

function hasCondition(pair, code) {
  return pair.conditions.some((condition) => condition.code === code);
}

/** Returns the scope and evidence of a row of the replacement table. */
function describePair(pair) {
  const isStatedByManufacturer = pair.evidence === 'manufacturer';
  return {
    scope: hasCondition(pair, 'wholeStringOnly') ? 'wholeString' : 'sameString',
    isStatedByManufacturer,
    needsConfirmation: !isStatedByManufacturer || hasCondition(pair, 'confirmWithManufacturer'),
  };
}

/**
 * Returns the models that must not be combined with model. The table is symmetric, and it is not
 * exhaustive: the absence of a model does not show that it is compatible.
 *
 * @returns scope is 'string', 'mppt' or 'system'.
 */
export function findIncompatibilities(model) {
  return getOptimizerTables()
    .incompatibilities.filter((row) => [...row.models, ...row.incompatibleModels].includes(model))
    .map((row) => ({
      model,
      models: row.models.includes(model) ? row.incompatibleModels : row.models,
      scope: row.scope,
      isStatedByManufacturer: row.evidence === 'manufacturer',
      sources: getSources(row.sourceIds),
    }));
}

export function hasReplacement({ model }) {
  return getOptimizerTables().replacements.some((pair) => pair.oldModel === model);
}

/** Returns the optimizers that model can replace. */
export function findReplacedOptimizers(model) {
  return getOptimizerTables()
    .replacements.filter((pair) => pair.newModel === model)
    .map((pair) => ({ optimizer: getOptimizer(pair.oldModel), ...describePair(pair) }));
}

/** Returns the modules on one new unit. If the old count is unknown, assumes a fully loaded unit. */
function getModulesPerReplacement(oldOptimizer, newOptimizer) {
  const capacity = newOptimizer.modulesPerOptimizer ?? 1;
  return Math.min(oldOptimizer.modulesPerOptimizer ?? capacity, capacity);
}

function getReplacementStatus({ needsConfirmation }, moduleCheck) {
  if (moduleCheck?.status === 'fail') {
    return 'fail';
  }
  const isModuleCheckIncomplete = moduleCheck !== null && moduleCheck.status === null;
  return needsConfirmation || isModuleCheckIncomplete ? 'warning' : 'ok';
}

function createReplacement(pair, moduleInputs) {
  const optimizer = getOptimizer(pair.newModel);
  const description = describePair(pair);
  const moduleCheck =
    moduleInputs === null
      ? null
      : checkModuleAgainstOptimizer({
          optimizer,
          module: moduleInputs,
          minTempC: moduleInputs.minTempC,
          moduleCount: getModulesPerReplacement(getOptimizer(pair.oldModel), optimizer),
        });
  return {
    optimizer,
    ...description,
    conditions: pair.conditions,
    incompatibilities: findIncompatibilities(pair.newModel),
    sources: getSources(pair.sourceIds),
    moduleCheck,
    status: getReplacementStatus(description, moduleCheck),
  };
}

/**
 * Returns the known replacements of model, best status first. status is 'fail' if the module
 * exceeds a rating, 'warning' if the pair needs confirmation or a rating is unknown, else 'ok'.
 *
 * @param {string} model
 * @param {object|null} [moduleInputs] pmaxW, vocV, iscA, vocCoefficientPercentPerC and minTempC.
 */
export function findReplacements(model, moduleInputs = null) {
  const replacements = getOptimizerTables()
    .replacements.filter((pair) => pair.oldModel === model)
    .map((pair) => createReplacement(pair, moduleInputs));
  return STATUSES_BY_PREFERENCE.flatMap((status) =>
    replacements.filter((replacement) => replacement.status === status),
  );
}

/** Returns all that is known about exchanging optimizer. status is that of its best replacement. */
export function getCompatibility(optimizer, moduleInputs = null) {
  const replacements = findReplacements(optimizer.model, moduleInputs);
  return {
    optimizer,
    replacements,
    incompatibilities: findIncompatibilities(optimizer.model),
    replacedOptimizers: findReplacedOptimizers(optimizer.model),
    status: replacements[0]?.status ?? null,
  };
}
