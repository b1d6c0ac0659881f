import { normalizeSearchText } from '../../i18n/normalizeSearchText';

/** The number must be a word of its own: the W of 'HSL60P6-PB-4-250W' is part of the model. */
const POWER_UNIT_PATTERN = /((?:^|\s)[\d.,]+) ?(k?)(wp?|watts?)\b/g;
const KIND_WORD_PATTERN =
  /\b(pane+l|painel|modul[eo]?|inverter|omvormer|wechselrichter|inversor|optimi[sz]er|optimierer|op?timizador)\b/g;

/** Removes what describes a model but is not in its name: 'huawei inverter 5 kW' gives 'huawei 5k'. */
export function removeDescriptiveWords(query) {
  return normalizeSearchText(query)
    .replace(POWER_UNIT_PATTERN, '$1$2')
    .replace(KIND_WORD_PATTERN, '');
}

/** Keeps the first word and those with a digit. The CEC list lacks series names: 'lg neon 335'. */
export function removeSeriesWords(query) {
  const [firstWord, ...otherWords] = query.trim().split(/\s+/);
  const numberWords = otherWords.filter((word) => /\d/.test(word));
  return numberWords.length === 0 ? query : [firstWord, ...numberWords].join(' ');
}
