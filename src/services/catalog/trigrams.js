import { foldHomoglyphs } from './searchKey';

export const TRIGRAM_LENGTH = 3;
/** Precedes each indexed key, so that its first character and first two form trigrams too. */
export const KEY_START = '^^';

/** Returns the trigram at each position of a search key, with homoglyphs folded. */
export function getTrigrams(key) {
  const foldedKey = foldHomoglyphs(key);
  const trigrams = [];
  for (let end = TRIGRAM_LENGTH; end <= foldedKey.length; end++) {
    trigrams.push(foldedKey.slice(end - TRIGRAM_LENGTH, end));
  }
  return trigrams;
}

/** Serializes ascending name indexes as their differences, which are mostly one digit long. */
export function encodePostings(nameIndexes) {
  return JSON.stringify(
    nameIndexes.map((value, position) => value - (nameIndexes[position - 1] ?? 0)),
  );
}

/** Returns the indexes of the names that contain trigram, in ascending order. */
export function getPostings(index, trigram) {
  const nameIndexes = JSON.parse(index.postings[trigram] ?? '[]');
  for (let position = 1; position < nameIndexes.length; position++) {
    nameIndexes[position] += nameIndexes[position - 1];
  }
  return nameIndexes;
}

/** Returns a superset of the names that contain all trigrams: the shortest posting list. */
export function getShortestPostings(index, trigrams) {
  const getEncodedLength = (trigram) => index.postings[trigram]?.length ?? 0;
  const rarestTrigram = trigrams.reduce(
    (rarest, trigram) => (getEncodedLength(trigram) < getEncodedLength(rarest) ? trigram : rarest),
    trigrams[0],
  );
  return getPostings(index, rarestTrigram);
}
