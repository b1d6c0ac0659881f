import { getBundledIndex } from '../catalog/bundledIndex';
import { searchLabel } from '../catalog/labelSearch';
import { readModelName } from '../equipment/label/readModelName';
import { getOptimizer } from './optimizerTables';

/**
 * Finds the optimizer in the OCR text of a label or datasheet.
 *
 * @returns query is the model if text names exactly one, else the unlisted model as printed, else
 *   ''. If query is '', candidates holds the optimizers that text names or resembles.
 */
export function readOptimizerLabel(text) {
  const { bestMatch, matches, similar } = searchLabel([getBundledIndex()], text, {
    kind: 'optimizer',
  });
  const query = matches.length > 0 ? null : (bestMatch?.model ?? readModelName(text));
  if (query !== null) {
    return { query, candidates: [] };
  }
  const entries = matches.length > 0 ? matches : similar;
  return { query: '', candidates: entries.map((entry) => getOptimizer(entry.model)) };
}
