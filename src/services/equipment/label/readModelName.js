const MODEL_LINE_PATTERN =
  /(?:^|[^a-z])(?:model(?:o|l)?(?: ?(?:no|nr|name|number|type))?|(?:module? ?)?type?|tipo(?: ?de ?m.dulo)?|p\/?n)\b[ .]*:? *([a-z0-9].*)/i;
const OTHER_TYPE_PATTERN = /(conn?ector|stecker|cell|fire|cable|enclosure|nema).*typ/i;
// On a skewed photo, the label's heading continues the model line.
const HEADING_PATTERN = /\s+(photovolt|grid.?tied|pv.?(module|inverter|wechsel)|inversor).*/i;
const MODEL_PATTERN = /^[a-z0-9][a-z0-9 ./()+_-]{1,38}[a-z0-9)+]/i;

/** Returns the model that follows a "Model" or "Type" caption in OCR text, or null. */
export function readModelName(text) {
  const lines = text.split(/[\r\n]+/).filter((line) => !OTHER_TYPE_PATTERN.test(line));
  const models = lines.map((line) => {
    const textAfterCaption = MODEL_LINE_PATTERN.exec(line)?.[1] ?? '';
    return MODEL_PATTERN.exec(textAfterCaption.replace(HEADING_PATTERN, ''))?.[0] ?? '';
  });
  return models.find((model) => /\d/.test(model) && /[a-z]/i.test(model)) ?? null;
}
