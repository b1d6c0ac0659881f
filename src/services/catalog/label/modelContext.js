import { getSearchKey } from '../searchKey';

const CONTEXT_LENGTH = 24;
const MODEL_CAPTION_PATTERN =
  /(m[o0]de[li1]l?o?|typ[eo]?|tipo|m.dul[eo]?|\bp\/?n|m[o0]de[li1]\W?(no|name|number))[\s.:;]*$/i;
const ATTACHED_PREFIX_PATTERN = /[a-z0-9]+[-/_.]?$/i;
/** After a hyphen, a symbol is a misread character: '-}4' for '-J4'. */
const ATTACHED_SUFFIX_PATTERN = /^\)?(?:[/_.(]| ?-[^\w\n]?)?[a-z0-9]+/i;
/** Matches a following word that names a variant, as in 'REC295TP2 BLK' or 'SW 235 mono black'. */
const VARIANT_WORD_PATTERN =
  /^\)? {1,2}\(?([a-z0-9]{1,3}|blk\w+|black|white|silver|clear|mono|poly|plus|perc|bifacial|advanced|hybrid|lite|premium)\b/i;
const QUANTITY_PATTERN = /^ +\d+([.,]\d|\s?(k?wp?|v|vdc|a)\b)/i;
const TITLE_PATTERN = /^\W*(ph[o0]t[o0]v|fotov|grid|power ?opt)/i;
const CAPTION_PATTERN = /^(\W*(pm[ap]|serial)| +([uv]oc|[il]sc|[iluv]mp|max|s\/?n)\b)/i;
const STOP_WORD_PATTERN = /^ +(ce|pv|ul|iec|stc|and|or|by|is|for)\b/i;
/** Match text after a model that starts the label's next item instead of continuing the model. */
const NEXT_ITEM_PATTERNS = [QUANTITY_PATTERN, TITLE_PATTERN, CAPTION_PATTERN, STOP_WORD_PATTERN];
/** Matches the options that follow an optimizer's model in its part number: 'P370-5RM4MRM'. */
const PART_NUMBER_OPTIONS_PATTERN = /^[- ]*[0-9sil][a-z] ?[a-z0-9]{3} ?[a-z0-9]{2}/i;

function getPrefix(textBefore, manufacturerKeys) {
  const prefix = getSearchKey(ATTACHED_PREFIX_PATTERN.exec(textBefore)?.[0] ?? '');
  const followsManufacturer = () =>
    manufacturerKeys.some((key) => getSearchKey(textBefore).endsWith(key));
  return prefix === '' || followsManufacturer() ? '' : prefix;
}

function getSuffix(textAfter, { entry, key, manufacturerKeys }) {
  if (NEXT_ITEM_PATTERNS.some((pattern) => pattern.test(textAfter))) {
    return '';
  }
  const attachedSuffix = ATTACHED_SUFFIX_PATTERN.exec(textAfter)?.[0];
  if (attachedSuffix !== undefined) {
    return getSearchKey(attachedSuffix);
  }
  const word = VARIANT_WORD_PATTERN.exec(textAfter)?.[1].toLowerCase() ?? '';
  const startsNextModel = word.length > 1 && key.startsWith(word);
  const repeatsEntry = manufacturerKeys.includes(word) || word === String(entry.specs.pmaxW);
  return startsNextModel || repeatsEntry ? '' : word;
}

/**
 * Describes what surrounds a name that was found at range in text.
 *
 * @returns {{ extraLength: number, isPartNumber: boolean, isMarkedAsModel: boolean }} extraLength
 *   is the number of characters by which the printed model continues beyond the name: 1 for
 *   'CS6K-300M' in 'CS6K-300MS'. isMarkedAsModel is true after a caption and in a part number.
 */
export function getModelContext(text, range, { entry, key, manufacturerKeys }) {
  const textBefore = text.slice(Math.max(0, range.start - CONTEXT_LENGTH), range.start);
  const textAfter = text.slice(range.end, range.end + CONTEXT_LENGTH);
  const hasCaption = MODEL_CAPTION_PATTERN.test(textBefore);
  const isPartNumber = entry.kind === 'optimizer' && PART_NUMBER_OPTIONS_PATTERN.test(textAfter);
  const prefix = hasCaption ? '' : getPrefix(textBefore, manufacturerKeys);
  const suffix = isPartNumber ? '' : getSuffix(textAfter, { entry, key, manufacturerKeys });
  return {
    extraLength: prefix.length + suffix.length,
    isPartNumber,
    isMarkedAsModel: hasCaption || isPartNumber,
  };
}
