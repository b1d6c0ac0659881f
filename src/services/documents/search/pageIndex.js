/**
 * The page index of a document has one fixed-size entry per page: the position of the page's text
 * in its segment, and a Bloom filter of the 3-grams and 4-grams of its search key. A page can
 * contain a term only if all of the term's bits are set, so a query reads the text of few pages.
 *
 * This layout and hash are stored and backed up. A change needs a new schema version.
 */
import { normalizeSearchText } from '../../i18n/normalizeSearchText';

const HEADER_BYTES = 8;
const FILTER_BYTES = 1024;
const ENTRY_BYTES = HEADER_BYTES + FILTER_BYTES;
/** The largest prime that fits in FILTER_BYTES. */
const FILTER_BIT_COUNT = 8191;
const GRAM_LENGTHS = [3, 4];
const HASH_MULTIPLIER = 131;
const WORD_START_SEED = ' '.charCodeAt(0);
const SHORT_CODE_LENGTH = 2;
const SHORT_CODE_PATTERN = /\d.|.\d/;
const SHORT_CODE_SEEDS = [1, 2];

export const MIN_GRAM_LENGTH = GRAM_LENGTHS[0];

function getGramBit(key, start, gramLength, seed = 0) {
  let hash = seed;
  for (let index = start; index < start + gramLength; index += 1) {
    hash = hash * HASH_MULTIPLIER + key.charCodeAt(index);
  }
  return hash % FILTER_BIT_COUNT;
}

/**
 * The start of a word sets its own bits, so that "ion" does not make every page with "installation"
 * a candidate, and so that an error code such as F1, which has no 3-gram, can be looked up.
 */
function addWordStartBits(bits, key, offset) {
  if (offset + MIN_GRAM_LENGTH <= key.length) {
    bits.push(getGramBit(key, offset, MIN_GRAM_LENGTH, WORD_START_SEED));
  }
  if (SHORT_CODE_PATTERN.test(key.slice(offset, offset + SHORT_CODE_LENGTH))) {
    bits.push(...SHORT_CODE_SEEDS.map((seed) => getGramBit(key, offset, SHORT_CODE_LENGTH, seed)));
  }
}

/** Returns the filter bits of the grams of key, and of the words that start at wordOffsets. */
export function getFilterBits(key, wordOffsets) {
  const bits = [];
  wordOffsets.forEach((offset) => addWordStartBits(bits, key, offset));
  for (const gramLength of GRAM_LENGTHS) {
    for (let start = 0; start + gramLength <= key.length; start += 1) {
      bits.push(getGramBit(key, start, gramLength));
    }
  }
  return bits;
}

function getPageBits(pageText) {
  const words = normalizeSearchText(pageText).match(/[a-z]+|\d+/g) ?? [];
  const wordOffsets = [];
  let keyLength = 0;
  for (const word of words) {
    wordOffsets.push(keyLength);
    keyLength += word.length;
  }
  return getFilterBits(words.join(''), wordOffsets);
}

/** @param {number} textOffset The start of pageText in its segment, in UTF-16 code units. */
export function createIndexEntry(pageText, textOffset) {
  const entry = new Uint8Array(ENTRY_BYTES);
  const header = new DataView(entry.buffer);
  header.setUint32(0, textOffset);
  header.setUint32(4, textOffset + pageText.length);
  for (const bit of getPageBits(pageText)) {
    entry[HEADER_BYTES + (bit >> 3)] |= 1 << (bit & 7);
  }
  return entry;
}

export function getIndexSizeBytes(pageCount) {
  return pageCount * ENTRY_BYTES;
}

function hasAllBits(indexBytes, filterOffset, bits) {
  for (let index = 0; index < bits.length; index += 1) {
    const bit = bits[index];
    if ((indexBytes[filterOffset + (bit >> 3)] & (1 << (bit & 7))) === 0) {
      return false;
    }
  }
  return true;
}

/** Returns { pageIndex, textStart, textEnd } for each page whose filter has all of bits. */
export function findCandidatePages(indexBytes, bits) {
  const view = new DataView(indexBytes.buffer, indexBytes.byteOffset, indexBytes.length);
  const pageCount = Math.floor(indexBytes.length / ENTRY_BYTES);
  const pages = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const offset = pageIndex * ENTRY_BYTES;
    if (hasAllBits(indexBytes, offset + HEADER_BYTES, bits)) {
      const textStart = view.getUint32(offset);
      pages.push({ pageIndex, textStart, textEnd: view.getUint32(offset + 4) });
    }
  }
  return pages;
}
