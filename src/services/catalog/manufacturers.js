import { getSearchKey, getSearchWords } from './searchKey';

const LEGAL_FORM_PATTERN =
  /([\s,._&-]+(ag|bv|co|coltd|company|corp|corporation|gmbh|inc|incorporated|limited|llc|ltd|private|pte|pty|pvt|sas|s\. ?[al]))+[\s.]*$/i;
const LOCATION_PATTERN = /\s*\([^)]*\)/g;
const GENERIC_WORDS = new Set([
  'electric',
  'electronics',
  'energy',
  'engineering',
  'green',
  'industries',
  'international',
  'new',
  'photovoltaic',
  'power',
  'pv',
  'solar',
  'sun',
  'systems',
  'tech',
  'technologies',
  'technology',
]);
const OTHER_BRAND_KEYS = new Map([
  ['APsystems', ['altenergy']],
  ['Astronergy', ['chint']],
  ['Hanwha Q CELLS', ['hanwha', 'qcells']],
  ['Hanwha SolarOne', ['hanwha']],
  ['Panasonic', ['sanyo']],
  ['Solis', ['ginlong']],
  ['Yaskawa Solectria', ['solectria', 'yaskawa']],
  ['ZCS Azzurro', ['azzurro', 'zcs']],
]);
/** A shorter remainder, such as '15 TL' of 'Delta 15 TL', does not identify a model. */
const MIN_MODEL_KEY_LENGTH = 5;

let tradeNamesByKey = null;

function removeLegalForm(name) {
  return name.replace(LOCATION_PATTERN, '').replace(LEGAL_FORM_PATTERN, '').trim();
}

function findTradeName(key) {
  if (tradeNamesByKey === null) {
    const listedNamesByTradeName = require('./manufacturerNames.json');
    tradeNamesByKey = new Map();
    for (const [tradeName, listedNames] of Object.entries(listedNamesByTradeName)) {
      for (const name of [tradeName, ...listedNames, ...listedNames.map(removeLegalForm)]) {
        tradeNamesByKey.set(getSearchKey(name), tradeName);
      }
    }
  }
  return tradeNamesByKey.get(key) ?? null;
}

/** Returns the name that a company trades under: 'Canadian Solar Inc.' gives 'Canadian Solar'. */
export function getTradeName(companyName) {
  const shortName = removeLegalForm(companyName);
  return findTradeName(getSearchKey(shortName)) ?? shortName;
}

/**
 * Splits a name that joins manufacturer and model at the longest known manufacturer prefix.
 * An unknown manufacturer ends before the first later word that contains a digit.
 */
export function splitManufacturerAndModel(name) {
  const words = name.trim().split(/\s+/);
  let wordCount = Math.max(
    1,
    words.findIndex((word, index) => index > 0 && /\d/.test(word)),
  );
  let prefixKey = '';
  words.slice(0, -1).forEach((word, index) => {
    prefixKey += getSearchKey(word);
    if (findTradeName(prefixKey) !== null) {
      wordCount = index + 1;
    }
  });
  return {
    manufacturer: getTradeName(words.slice(0, wordCount).join(' ')),
    model: words.slice(wordCount).join(' '),
  };
}

/** Returns model without a leading manufacturer: 'Fronius Primo 5.0-1' gives 'Primo 5.0-1'. */
export function removeManufacturerPrefix(model, manufacturer) {
  if (!model.toLowerCase().startsWith(`${manufacturer.toLowerCase()} `)) {
    return model;
  }
  const remainder = model.slice(manufacturer.length).trim();
  return getSearchKey(remainder).length >= MIN_MODEL_KEY_LENGTH ? remainder : model;
}

/**
 * Returns the search keys that refer to a manufacturer, the full name first:
 * 'Trina Solar' gives 'trinasolar' and 'trina'.
 */
export function getManufacturerKeys(manufacturer) {
  const words = getSearchWords(manufacturer);
  const brandKey = words.filter((word) => !GENERIC_WORDS.has(word)).join('');
  const keys = [words.join(''), brandKey, ...(OTHER_BRAND_KEYS.get(manufacturer) ?? [])];
  return [...new Set(keys)].filter((key) => key.length > 1);
}

/** Returns whether a name, such as 'Solar Power', consists of words that any label may carry. */
export function isGenericName(manufacturer) {
  return getSearchWords(manufacturer).every((word) => GENERIC_WORDS.has(word));
}
