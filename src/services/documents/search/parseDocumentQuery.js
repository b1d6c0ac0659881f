import { getSearchKey } from '../../catalog/searchKey';
import { MIN_GRAM_LENGTH } from './pageIndex';

const MAX_KEY_LENGTH = 60;
const MAX_WORD_COUNT = 8;
const MAX_LABEL_MODEL_COUNT = 4;
const MIN_MODEL_KEY_LENGTH = 4;
const PROSE_WORD_COUNT = 3;
/** "error E1" is complete, and not the start of "error E10". */
const SHORT_FINAL_CODE_PATTERN = /\S\s+\w?\d\s*$/;
/** Users type "error 2062" or "fout 2062" for a code that the manual lists as "Alarm ID 2062". */
const ERROR_WORD_PATTERN =
  /^((error?|fault|alarm[ae]?|evento?|fout|storings?|fehler|storung|fall[ao]|falha)(code)?|code|codigo)$/;
/** Standards, protection classes, connectors and ratings, which labels of every brand print. */
const GENERIC_CODE_PATTERN =
  /^(iec|en|ul|vde|iso|din|ieee|csa|nbr|ip|am|mc|dc|ac|rs|cat|nema|[uvi](oc|sc|mpp?)|pmax)\d/;

function createTerm(text, isWholeWord) {
  // The number 105 must not match 10.5.
  return { key: getSearchKey(text), isWholeWord, isContiguous: /^\d+$/.test(text.trim()) };
}

function isValidTerm({ key }) {
  return key.length > 0 && key.length <= MAX_KEY_LENGTH;
}

/** A word matches as a prefix, unless it is so short that most pages would match. */
function getWordTerms(text) {
  return text
    .split(/\s+/)
    .map((word) => createTerm(word, getSearchKey(word).length < MIN_GRAM_LENGTH))
    .filter(isValidTerm);
}

function isModelName(word) {
  const key = getSearchKey(word);
  return (
    /^[A-Z].*\d/.test(word) &&
    !/[a-z]{3}/.test(word) &&
    key.length >= MIN_MODEL_KEY_LENGTH &&
    !GENERIC_CODE_PATTERN.test(key)
  );
}

/** A manual often names only the series: CS6K for CS6K-300MS. */
function getSeriesNames(modelNames) {
  return modelNames.map((name) => name.split(/[-/\s]/)[0]).filter(isModelName);
}

function getNameAlternatives(names) {
  return names.map((name) => [createTerm(name, true)]);
}

function getTypedAlternatives(text) {
  const phraseTerms = [createTerm(text, SHORT_FINAL_CODE_PATTERN.test(text))];
  const wordTerms = getWordTerms(text).slice(0, MAX_WORD_COUNT);
  if (!/\d/.test(text)) {
    return [phraseTerms, wordTerms];
  }
  // The exact code comes before longer ones that start with it: P401 before P401I.
  const exactTerms = [createTerm(text, true)];
  const errorCodeTerms = wordTerms
    .filter(({ key }) => !ERROR_WORD_PATTERN.test(key))
    .map((term) => ({ ...term, isWholeWord: true }));
  return [
    exactTerms,
    phraseTerms,
    wordTerms,
    errorCodeTerms.length < wordTerms.length ? errorCodeTerms : [],
    ...(wordTerms.length === 1 ? getNameAlternatives(getSeriesNames([text.toUpperCase()])) : []),
  ];
}

/** Returns word with the letters that OCR reads for digits replaced: 3O0MS gives 300MS. */
function correctOcrDigits(word) {
  return word
    .replace(/\dO+/gi, (digits) => digits.replace(/O/gi, '0'))
    .replace(/(\d)[Il](?=\d)/g, (_, digit) => `${digit}1`)
    .replace(/(\d)S(?=\d)/g, (_, digit) => `${digit}5`);
}

function getLabelAlternatives(labelText, modelNames) {
  const printedNames = labelText
    .split(/[\s:;,()[\]]+/)
    .filter(isModelName)
    .slice(0, MAX_LABEL_MODEL_COUNT);
  const fullNames = [...modelNames, ...printedNames, ...printedNames.map(correctOcrDigits)];
  if (fullNames.length === 0) {
    // Without a model name the photo shows prose, which its longest words identify.
    const terms = getWordTerms(labelText).sort(
      (first, second) => second.key.length - first.key.length,
    );
    return [terms.slice(0, PROSE_WORD_COUNT)];
  }
  return getNameAlternatives([...fullNames, ...getSeriesNames(fullNames)]);
}

function getAlternatives({ text = '', labelText = '', modelNames = [] }) {
  if (labelText) {
    return getLabelAlternatives(labelText, modelNames);
  }
  if (text) {
    return getTypedAlternatives(text);
  }
  return getNameAlternatives(modelNames);
}

/**
 * Returns the alternatives of query, most specific first. An alternative is a list of terms that
 * must all occur in one page or in the title.
 *
 * @param {string} [query.text] Typed text: matches as a phrase, or else word by word.
 * @param {string} [query.labelText] Recognized text: matches by its model names or their series.
 * @param {string[]} [query.modelNames] Matches where one of them is named in full.
 */
export function parseDocumentQuery(query) {
  const alternatives = getAlternatives(query).filter(
    (terms) => terms.length > 0 && terms.every(isValidTerm),
  );
  return [...new Map(alternatives.map((terms) => [JSON.stringify(terms), terms])).values()];
}
