import { foldHomoglyphs, getSearchKey } from '../searchKey';

/** Matches a run of ASCII letters and digits, or one character that may normalize to some. */
const KEY_PART_PATTERN = /[a-z0-9]+|[\u00c0-\uffff]/gi;

/** Restores the letters that OCR read as symbols inside a word, without moving any character. */
function restoreLetters(text) {
  return text.replace(/(\b|\()[|!](?=[\w)-])/g, '$1I').replace(/[$§](?=\w)|\b[$§]/g, 'S');
}

/**
 * Returns { text, key, foldedKey, offsets }. key is the search key of the whole text, because OCR
 * adds and drops spaces. offsets holds the position in text of each character of key.
 */
export function parseLabelText(ocrText) {
  const text = restoreLetters(ocrText);
  const keyParts = [];
  const offsets = [];
  for (const match of text.matchAll(KEY_PART_PATTERN)) {
    const keyPart = getSearchKey(match[0]);
    keyParts.push(keyPart);
    for (let position = 0; position < keyPart.length; position++) {
      offsets.push(match.index + Math.min(position, match[0].length - 1));
    }
  }
  const key = keyParts.join('');
  return { text, key, foldedKey: foldHomoglyphs(key), offsets };
}

/** Returns the position in label.key where the line of the character before keyEnd ends. */
export function findLineEnd({ text, offsets }, keyEnd) {
  const lineBreakOffset = text.indexOf('\n', offsets[keyEnd - 1]);
  if (lineBreakOffset === -1) {
    return offsets.length;
  }
  let lineEnd = keyEnd;
  while (offsets[lineEnd] < lineBreakOffset) {
    lineEnd++;
  }
  return lineEnd;
}

/** Converts a non-empty range of label.key to the range of label.text that it came from. */
export function getTextRange(label, keyStart, keyEnd) {
  return { start: label.offsets[keyStart], end: label.offsets[keyEnd - 1] + 1 };
}
