import { normalizeSearchText } from '../i18n/normalizeSearchText';
import { listOptimizers } from './optimizerTables';

const MIN_SIMILAR_PREFIX_LENGTH = 3;

/** Words that accompany a model name and do not identify it, in the five app languages. */
const GENERIC_WORD_PATTERN =
  /\b(power|smart|energy|se|p\/?n|model+o?|type?|tipo|\w*op?timi(z|s|er)\w*)\b/g;

/** SolarEdge option code after the model, complete or not: 5RM4MRM in P370-5RM4MRM. */
const OPTION_CODE_PATTERN = /^[1-9][a-z][a-z0-9]*$/;

/** Returns the lowercase alphanumeric tokens of text. No two models differ only in O and 0. */
function tokenizeName(text) {
  const nameText = normalizeSearchText(text).replace(GENERIC_WORD_PATTERN, ' ');
  return nameText.replace(/o/g, '0').match(/[a-z0-9]+/g) ?? [];
}

function getNameKey(text) {
  return tokenizeName(text).join('');
}

let searchEntries = null;

/** Returns { key, optimizer } for each model and alias, with and without the manufacturer. */
function getSearchEntries() {
  searchEntries ??= listOptimizers().flatMap((optimizer) =>
    [optimizer.model, ...optimizer.aliases].flatMap((name) => [
      { key: getNameKey(name), optimizer },
      { key: getNameKey(`${optimizer.manufacturer} ${name}`), optimizer },
      { key: getNameKey(`${name} ${optimizer.manufacturer}`), optimizer },
    ]),
  );
  return searchEntries;
}

/**
 * Returns whether queryTokens spell key, alone or followed by a part number suffix. A suffix of
 * letters only names another model: P401I is not P401, and TS4-A-S-Duo is not TS4-A-S.
 */
function isPartNumberOf(queryTokens, key) {
  const queryKey = queryTokens.join('');
  if (!queryKey.startsWith(key)) {
    return false;
  }
  if (queryKey === key) {
    return true;
  }
  let offset = key.length;
  let tokenIndex = 0;
  while (offset >= queryTokens[tokenIndex].length) {
    offset -= queryTokens[tokenIndex].length;
    tokenIndex += 1;
  }
  const suffixToken = queryTokens[tokenIndex].slice(offset);
  const isSeparateToken = offset === 0;
  return isSeparateToken ? /[1-9]/.test(suffixToken) : OPTION_CODE_PATTERN.test(suffixToken);
}

/** Returns the optimizer that query names by model, alias or full part number, or null. */
export function findOptimizer(query) {
  const queryTokens = tokenizeName(query);
  const [longestMatch] = getSearchEntries()
    .filter(({ key }) => isPartNumberOf(queryTokens, key))
    .sort((first, second) => second.key.length - first.key.length);
  return longestMatch?.optimizer ?? null;
}

function filterOptimizersByKey(predicate) {
  const entries = getSearchEntries().filter(({ key }) => predicate(key));
  return [...new Set(entries.map(({ optimizer }) => optimizer))];
}

/** Returns the optimizers whose name starts with queryKey or, if there are none, contains it. */
function findCompletions(queryKey) {
  const prefixMatches = filterOptimizersByKey((key) => key.startsWith(queryKey));
  return prefixMatches.length > 0
    ? prefixMatches
    : filterOptimizersByKey((key) => key.includes(queryKey));
}

/** Returns the optimizers whose name shares the longest prefix with queryKey. */
function findSimilarOptimizers(queryKey) {
  const maxKeyLength = Math.max(...getSearchEntries().map(({ key }) => key.length));
  const maxPrefixLength = Math.min(queryKey.length - 1, maxKeyLength);
  for (let length = maxPrefixLength; length >= MIN_SIMILAR_PREFIX_LENGTH; length -= 1) {
    const prefix = queryKey.slice(0, length);
    const optimizers = filterOptimizersByKey((key) => key.startsWith(prefix));
    if (optimizers.length > 0) {
      return optimizers;
    }
  }
  return [];
}

/**
 * Searches the optimizer table as the user types, ignoring case, spaces and punctuation.
 *
 * @returns match is the optimizer that query names, or null. completions are the other models
 *   that complete query; for an empty query, all models. similar is filled only if both are empty.
 */
export function searchOptimizers(query) {
  if (query.trim() !== '' && !/[a-z0-9]/.test(normalizeSearchText(query))) {
    return { match: null, completions: [], similar: [] };
  }
  const queryKey = getNameKey(query);
  const match = findOptimizer(query);
  const completions = findCompletions(queryKey).filter((optimizer) => optimizer !== match);
  const hasResult = match !== null || completions.length > 0;
  return { match, completions, similar: hasResult ? [] : findSimilarOptimizers(queryKey) };
}
