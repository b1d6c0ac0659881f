import { getSearchKey } from '../../catalog/searchKey';

const LETTER_RANGES = 'a-zA-Z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u017f';
const LETTER_PATTERN = new RegExp(`[${LETTER_RANGES}]`);
const DIGIT_PATTERN = /\d/;
const SEPARATOR_SOURCE = `[^0-9${LETTER_RANGES}]`;
const SEPARATOR_PATTERN = new RegExp(SEPARATOR_SOURCE);
const FIRST_ACCENTED_CODE = 0xb2;
const LAST_ACCENTED_CODE = 0x17f;
const OCR_CONFUSION_GROUPS = ['0o', '1il', '5s'];
/** "spannung" is found in "Leerlaufspannung", but "isc" not in "disconnect". */
const MIN_INFIX_LENGTH = 5;

let variantsByCharacter = null;

/** Returns the characters whose search key is character: "eEÈÉÊËèéêë…" for "e". */
function getCharacterVariants(character) {
  if (variantsByCharacter === null) {
    variantsByCharacter = new Map([['s', 'ß']]);
    for (let code = FIRST_ACCENTED_CODE; code <= LAST_ACCENTED_CODE; code += 1) {
      const variant = String.fromCharCode(code);
      const key = getSearchKey(variant);
      variantsByCharacter.set(key, (variantsByCharacter.get(key) ?? '') + variant);
    }
  }
  return character + character.toUpperCase() + (variantsByCharacter.get(character) ?? '');
}

function createTermPattern({ key, isContiguous }, isOcrText) {
  const gapSource = isContiguous ? '' : `${SEPARATOR_SOURCE}{0,3}`;
  const confusionGroups = isOcrText && DIGIT_PATTERN.test(key) ? OCR_CONFUSION_GROUPS : [];
  const sources = [...key].map((character, index) => {
    const characters = confusionGroups.find((group) => group.includes(character)) ?? character;
    const variants = [...characters].map(getCharacterVariants).join('');
    const source = `${index > 0 ? gapSource : ''}[${variants}]`;
    // One ß in the text stands for both letters of "ss" in the key.
    return character === 's' && key[index - 1] === 's' ? `(?:${source}|(?<=ß))` : source;
  });
  return new RegExp(sources.join(''), 'g');
}

function isAlphanumeric(character) {
  return character !== '' && !SEPARATOR_PATTERN.test(character);
}

/** Returns whether index lies between two letters or between two digits. */
function isInsideRun(text, index) {
  return [LETTER_PATTERN, DIGIT_PATTERN].some(
    (pattern) => pattern.test(text.charAt(index - 1)) && pattern.test(text.charAt(index)),
  );
}

export function canStartInsideWord({ key, isWholeWord }) {
  return !isWholeWord && key.length >= MIN_INFIX_LENGTH && LETTER_PATTERN.test(key[0]);
}

function hasValidBoundaries(term, text, { start, end }) {
  const isAtWordStart = !isInsideRun(text, start);
  const isAtWordEnd = !isAlphanumeric(text.charAt(end));
  if (term.isWholeWord) {
    return isAtWordStart && isAtWordEnd;
  }
  if (!SEPARATOR_PATTERN.test(text.slice(start, end))) {
    return isAtWordStart || canStartInsideWord(term);
  }
  // Across separators "p370" must not match "top 370", nor "isc" "is connected".
  return isAtWordStart && (isAtWordEnd || DIGIT_PATTERN.test(term.key));
}

/**
 * Returns findMatch(text, fromIndex), which returns the { start, end } of the next occurrence of
 * term in text, whatever its case, accents and punctuation, or null.
 *
 * @param {{ key: string, isWholeWord: boolean, isContiguous: boolean }} term
 * @param {boolean} [isOcrText] Lets a model name match with O for 0, I or l for 1, and S for 5.
 */
export function createTermMatcher(term, isOcrText = false) {
  const pattern = createTermPattern(term, isOcrText);

  return function findMatch(text, fromIndex = 0) {
    pattern.lastIndex = fromIndex;
    for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
      const range = { start: match.index, end: match.index + match[0].length };
      if (hasValidBoundaries(term, text, range)) {
        return range;
      }
      pattern.lastIndex = range.start + 1;
    }
    return null;
  };
}
