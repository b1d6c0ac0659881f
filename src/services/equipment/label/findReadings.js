import { normalizeSearchText } from '../../i18n/normalizeSearchText';
import { findCaption } from './captions';

/** A rating label has under 2,000 characters; the limit bounds the work on a full page of text. */
const MAX_TEXT_LENGTH = 6000;
const MAX_CAPTION_LENGTH = 70;

// One number, or several joined as a range ("100-480"), a list ("13/13") or a product ("2x13").
const READING_PATTERN =
  /(\d+(?:[.,]\d+)*(?: ?(?:v|a|vdc)? ?(?:[-–—~/x×*]|\.\.\.?|to|bis) ?\+?\d+(?:[.,]\d+)*)*) ?([a-z¥°%]*)/g;
// Standards, air mass and ingress protection: "IEC 61215", "AM 1.5", "IP65"; not "UL 1000 V".
const DESIGNATION_PATTERN = /(ec|ul|\ben|\biso|\bam|\bip) ?(?!\d+ ?v(dc)?\b)\d[\d.,-]*/g;
// A tolerance can separate a number from its unit: "39.13±3% V".
const TOLERANCE_PATTERN = / ?± ?[\d.,]+ ?%/g;
const CAPTION_UNIT_PATTERN = /[[(](v|a|wp?)[\])][ :|]*$/;
const NUMBER_PATTERN = /\d+(?:[.,]\d+)*/g;
// OCR reads table rules and dust as these characters, and none of them as a digit.
const NUMBER_START_PATTERN = /(^|[\s:=|()[\]{}_‘“"—])$/;
const NUMBER_END_PATTERN = /^($|[\s|\]}_])/;
const UNIT_END_PATTERN = /^(?!\/?[a-z0-9])/;
const UNITS = [
  // OCR also reads V as Y or ¥.
  { pattern: /^(([ad]c)?vv?(d|dc|ac|cc|ca)?|[y¥])$/, unit: 'V', scale: 1 },
  { pattern: /^([ad]c)?a(d|dc|ac|cc|ca)?$/, unit: 'A', scale: 1 },
  { pattern: /^(ww?p?|watts?)$/, unit: 'W', scale: 1 },
  { pattern: /^kwp?$/, unit: 'W', scale: 1000 },
  { pattern: /^hz$/, unit: 'Hz', scale: 1 },
  { pattern: /^([°%]|c$|k?va$|kg|[cm]m|k?pa$|lb)/, unit: 'other', scale: 1 },
];

function getShape(numbersText) {
  if (/[x×*]/.test(numbersText)) {
    return 'product';
  }
  if (numbersText.includes('/')) {
    return 'list';
  }
  return /^\d+([.,]\d+)*$/.test(numbersText) ? 'single' : 'range';
}

function findLineReadings(line, lineIndex, captions) {
  let captionStart = 0;
  return Array.from(line.matchAll(READING_PATTERN), (match) => {
    const [matchedText, numbersText, suffix] = match;
    const { unit = null, scale = 1 } = UNITS.find(({ pattern }) => pattern.test(suffix)) ?? {};
    const end = match.index + (unit ? matchedText : numbersText).length;
    const textBefore = line.slice(captionStart, match.index);
    const caption =
      textBefore.length > MAX_CAPTION_LENGTH ? null : findCaption(textBefore, captions);
    captionStart = end;

    const followsCaption = caption !== null && unit !== null && /[a-z]$/.test(textBefore);
    const hasIntactStart = NUMBER_START_PATTERN.test(textBefore) || followsCaption;
    const hasIntactEnd = (unit ? UNIT_END_PATTERN : NUMBER_END_PATTERN).test(line.slice(end));
    return {
      numbers: numbersText.match(NUMBER_PATTERN),
      shape: getShape(numbersText),
      unit,
      scale,
      caption,
      isIntact: hasIntactStart && hasIntactEnd,
      hasUnitInCaption: CAPTION_UNIT_PATTERN.test(textBefore),
      lineIndex,
    };
  });
}

function splitNormalizedLines(text) {
  return normalizeSearchText(text.slice(0, MAX_TEXT_LENGTH))
    .replace(TOLERANCE_PATTERN, '')
    .replace(/([ad])\.c\./g, '$1c')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').replace(DESIGNATION_PATTERN, ''));
}

/** Returns false for a label that prints its units in the captions, as in "Isc [A] 9.31". */
function hasUnitSuffixes(readings) {
  return readings.some(
    ({ unit, numbers: [number], isIntact }) =>
      isIntact && (unit === 'V' ? number.length > 2 : unit === 'A' && /[.,]/.test(number)),
  );
}

/**
 * Returns the numbers in OCR text, in reading order.
 *
 * @returns {{ numbers: string[], shape: 'single'|'range'|'list'|'product', unit: string|null,
 *   scale: number, caption: object|null, isIntact: boolean, isUnitMissing: boolean,
 *   lineIndex: number }[]}
 *   caption is the one to the left on the same line; on a skewed photo it belongs to another row.
 *   isIntact is false if a stray character, which may be a misread digit, touches the number.
 *   isUnitMissing is true if the number has no unit although the label prints units after values.
 */
export function findReadings(text, captions) {
  const readings = splitNormalizedLines(text).flatMap((line, lineIndex) =>
    findLineReadings(line, lineIndex, captions),
  );
  const isUnitExpected = hasUnitSuffixes(readings);
  return readings.map(({ hasUnitInCaption, ...reading }) => ({
    ...reading,
    isUnitMissing: isUnitExpected && !reading.unit && !hasUnitInCaption,
  }));
}

/** Returns the captions in OCR text, with or without a value, in reading order. */
export function findCaptions(text, captions) {
  return splitNormalizedLines(text)
    .flatMap((line) => line.split(/\d[\d.,]* ?[a-z]*/))
    .filter((segment) => segment.length <= MAX_CAPTION_LENGTH)
    .flatMap((segment) => findCaption(segment, captions) ?? []);
}

/** Returns true if a unit contradicts its caption, which shows that the rows are shifted. */
export function hasRowSkew(readings) {
  return readings.some(
    ({ unit, caption, isIntact }) =>
      isIntact && unit !== null && unit !== 'other' && caption?.unit && caption.unit !== unit,
  );
}
