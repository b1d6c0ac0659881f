import { hasKind } from '../catalogIndex';
import { foldHomoglyphs } from '../searchKey';
import { getPostings, getTrigrams, TRIGRAM_LENGTH } from '../trigrams';

/** Two adjacent misread characters destroy four trigrams, so the next hit is five positions on. */
const MAX_HIT_DISTANCE = 5;
const MIN_HIT_SHARE = 0.3;
const MISS_PENALTY = 0.6;
/** Keeps a complete short name, such as 'P370', ahead of the partial hits of longer names. */
const COMPLETE_NAME_BONUS = 100;
const MAX_OCCURRENCE_COUNT = 3;

/** Returns, per name, the longest run of nearby trigram hits in labelKey and where it ends. */
function countTrigramHits(index, labelKey) {
  const nameCount = index.keys.length;
  const lastHitEnds = new Int32Array(nameCount);
  const hitCounts = new Int32Array(nameCount);
  const bestHitCounts = new Int32Array(nameCount);
  const bestEnds = new Int32Array(nameCount);
  const hitNameIndexes = [];

  getTrigrams(labelKey).forEach((trigram, position) => {
    const end = position + TRIGRAM_LENGTH;
    const postings = getPostings(index, trigram);
    for (let postingIndex = 0; postingIndex < postings.length; postingIndex++) {
      const nameIndex = postings[postingIndex];
      const lastHitEnd = lastHitEnds[nameIndex];
      const hitCount = end - lastHitEnd <= MAX_HIT_DISTANCE ? hitCounts[nameIndex] + 1 : 1;
      hitCounts[nameIndex] = hitCount;
      lastHitEnds[nameIndex] = end;
      if (lastHitEnd === 0) {
        hitNameIndexes.push(nameIndex);
      }
      if (hitCount > bestHitCounts[nameIndex]) {
        bestHitCounts[nameIndex] = hitCount;
        bestEnds[nameIndex] = end;
      }
    }
  });
  return { hitNameIndexes, bestHitCounts, bestEnds };
}

/** Returns the end of each occurrence of key in label.key. Homoglyphs count as equal. */
function findOccurrenceEnds(label, key) {
  const foldedKey = foldHomoglyphs(key);
  const ends = [];
  let start = label.foldedKey.indexOf(foldedKey);
  while (start !== -1 && ends.length < MAX_OCCURRENCE_COUNT) {
    ends.push(start + key.length);
    start = label.foldedKey.indexOf(foldedKey, start + 1);
  }
  return ends;
}

/**
 * Returns the names that share the most trigrams with one part of label.key, as
 * { nameIndex, hitCount, end }. end is the position in label.key after the last shared trigram.
 */
export function findNameCandidates(index, label, { kind, limit }) {
  const { hitNameIndexes, bestHitCounts, bestEnds } = countTrigramHits(index, label.key);
  const candidates = [];
  hitNameIndexes.forEach((nameIndex) => {
    const key = index.keys[nameIndex];
    const trigramCount = key.length - TRIGRAM_LENGTH + 1;
    const hitCount = Math.min(bestHitCounts[nameIndex], trigramCount);
    if (hitCount < trigramCount * MIN_HIT_SHARE || !hasKind(index, nameIndex, kind)) {
      return;
    }
    const occurrenceEnds = hitCount === trigramCount ? findOccurrenceEnds(label, key) : [];
    occurrenceEnds.forEach((end) => {
      candidates.push({ nameIndex, hitCount, end, score: hitCount + COMPLETE_NAME_BONUS });
    });
    if (occurrenceEnds.length === 0) {
      const score = hitCount - (trigramCount - hitCount) * MISS_PENALTY;
      candidates.push({ nameIndex, hitCount, end: bestEnds[nameIndex], score });
    }
  });
  return candidates
    .sort((first, second) => second.score - first.score || first.nameIndex - second.nameIndex)
    .slice(0, limit);
}
