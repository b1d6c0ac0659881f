import { enterText, pressButton } from './renderApp';

export const OPTIMIZER_FIELD_LABEL = 'Model or part number';

/** Opens Optimizer from Home and types query. */
export async function lookUpOptimizer(query) {
  await pressButton('Optimizer');
  await enterText(OPTIMIZER_FIELD_LABEL, query);
}
