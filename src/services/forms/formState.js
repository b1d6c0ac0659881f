/**
 * A form's state is `{ inputs, typedTexts }`. inputs holds metric numbers and codes. typedTexts
 * holds the raw text of each numeric field that is being edited or cannot be parsed; any other
 * field shows its formatted input, so switching units and back changes nothing.
 */
import { parseDecimal } from '../i18n/parseDecimal';
import { resolveUnit } from '../i18n/units';
import { getFieldChanges } from './fieldValues';

function parseFieldText(field, text) {
  const number = parseDecimal(text, { allowsGrouping: field.allowsGrouping });
  if (number === null) {
    return null;
  }
  const signedNumber = field.sign === 'negative' && number > 0 ? -number : number;
  return resolveUnit(field.unit).convertToMetric(signedNumber);
}

function hasUnparsedText(field) {
  return field.value === null && Boolean(field.typedText?.trim());
}

export function createFormState(inputs) {
  return { inputs, typedTexts: {} };
}

export function applyTypedText(state, field, text) {
  return {
    inputs: { ...state.inputs, ...getFieldChanges(field, parseFieldText(field, text)) },
    typedTexts: { ...state.typedTexts, [field.id]: text },
  };
}

/** Ends the editing of field, which then shows the value as it was understood. */
export function commitTypedText(state, field) {
  const { [field.id]: text, ...otherTexts } = state.typedTexts;
  const isParsed = text !== undefined && parseFieldText(field, text) !== null;
  return isParsed ? { ...state, typedTexts: otherTexts } : state;
}

/** Merges changes into the inputs. Only unparsed text of the unchanged fields is kept. */
export function applyInputChanges(state, fields, changes) {
  const keptFields = fields.filter((field) => hasUnparsedText(field) && !(field.id in changes));
  return {
    inputs: { ...state.inputs, ...changes },
    typedTexts: Object.fromEntries(keptFields.map((field) => [field.id, field.typedText])),
  };
}
