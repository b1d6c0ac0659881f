import { searchOptimizers } from '../../services/optimizers/optimizerSearch';
import { hasReplacement } from '../../services/optimizers/replacements';

function sortReplaceableFirst(optimizers) {
  return [...new Set([...optimizers.filter(hasReplacement), ...optimizers])];
}

/**
 * Returns what the screen shows for query and scannedLabel (which may be null): the matched
 * optimizer or null, whether the query is unknown, and a list of optimizers with its title.
 */
export function getLookup(query, scannedLabel) {
  const { match, completions, similar } = searchOptimizers(query);
  const lookup = { match, isUnknown: false, optimizers: completions };
  if (match !== null) {
    return { ...lookup, titleKey: 'optimizer.sections.variants' };
  }
  if (scannedLabel?.candidates.length > 0) {
    const optimizers = scannedLabel.candidates;
    return { ...lookup, optimizers, titleKey: 'optimizer.sections.candidates' };
  }
  if (completions.length === 0) {
    return {
      ...lookup,
      isUnknown: true,
      optimizers: similar,
      titleKey: 'optimizer.sections.variants',
    };
  }
  const optimizers = query === '' ? sortReplaceableFirst(completions) : completions;
  return { ...lookup, optimizers, titleKey: 'optimizer.sections.choose' };
}

/** Returns the result for a screen reader, or null while the user is still choosing a model. */
export function getAnnouncement({ isUnknown }, outputs, { t }) {
  if (outputs?.replacementModels.length > 0) {
    return `${t('optimizer.sections.suitable')}: ${outputs.replacementModels.join(', ')}`;
  }
  return isUnknown || outputs !== null ? t('optimizer.none.title') : null;
}
