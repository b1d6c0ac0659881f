const MODEL_LINE_PATTERN =
  /(?:^|[^a-z])(?:model(?:o|l)?(?: ?(?:no|nr|name|number|type))?|(?:module? ?)?type?|tipo(?: ?de ?m.dulo)?|p\/?n)\b[ .]*:? *([a-z0-9].*)/i;
const OTHER_TYPE_PATTERN = /(conn?ector|stecker|cell|fire|cable|enclosure|nema).*typ/i;
// On a skewed photo, the label's heading continues the model line.
const HEADING_PATTERN = /\s+(photovolt|grid.?tied|pv.?(module|inverter|wechsel)|inversor).*/i;
const MODEL_PATTERN = /^[a-z0-9][a-z0-9 ./()+_-]{1,38}[a-z0-9)+]/i;
const SINGLE_CODE_PATTERN = /^[A-Z]{2}[A-Za-z0-9./()+_-]{4,38}$/;
const RATING_PATTERN = /^[a-z()]*\d+wp?$/i;

/** Returns the three-digit numbers in model. Most module names contain their power class. */
export function getModelNumbers(model) {
  return (model.match(/\d+/g) ?? []).filter(({ length }) => length === 3).map(Number);
}

/** Returns the line that is one code containing pmaxW, for a model printed without a caption. */
export function findModelByPower(text, pmaxW) {
  const codes = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => SINGLE_CODE_PATTERN.test(line) && !RATING_PATTERN.test(line));
  return codes.find((code) => getModelNumbers(code).includes(pmaxW)) ?? null;
}

/** Returns the model that follows a "Model" or "Type" caption in OCR text, or null. */
export function readModelName(text) {
  const lines = text.split(/[\r\n]+/).filter((line) => !OTHER_TYPE_PATTERN.test(line));
  const models = lines.map((line) => {
    const textAfterCaption = MODEL_LINE_PATTERN.exec(line)?.[1] ?? '';
    return MODEL_PATTERN.exec(textAfterCaption.replace(HEADING_PATTERN, ''))?.[0] ?? '';
  });
  return models.find((model) => /\d/.test(model) && /[a-z]/i.test(model)) ?? null;
}
