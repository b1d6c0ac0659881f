/** Returns the outputs that a saved lookup stores, from the result of getCompatibility. */
export function getOptimizerOutputs({ optimizer, replacements, status }) {
  const suitableReplacements = replacements.filter((replacement) => replacement.status !== 'fail');
  return {
    model: optimizer.model,
    replacementModels: suitableReplacements.map((replacement) => replacement.optimizer.model),
    status,
  };
}

function getResultRows(inputs, { model, replacementModels }, { t }) {
  const value = replacementModels.length > 0 ? `${model} → ${replacementModels.join(', ')}` : model;
  return [{ role: 'primary', label: t('optimizer.sections.suitable'), value }];
}

/** Optimizer has its own screen. This definition only describes a saved lookup in lists. */
export const optimizerCalculator = { id: 'optimizer', getResultRows };
