import { validateField } from './validateField';

const UNKNOWN_CAPTION = { text: '–', status: null };

/** Returns field with the state of its options: a preset's isSelected, a card's caption. */
function evaluateOptions(field, inputs, isFormValid) {
  if (field.type === 'presets') {
    const isApplied = (changes) =>
      Object.keys(changes).every((key) => inputs[key] === changes[key]);
    const options = field.options.map((option) => ({
      isSelected: isApplied(option.changes),
      ...option,
    }));
    return { ...field, options };
  }
  if (field.getCaption) {
    const options = field.options.map((option) => ({
      ...option,
      caption: isFormValid ? field.getCaption(option.value) : UNKNOWN_CAPTION,
    }));
    return { ...field, options };
  }
  return field;
}

/**
 * Derives the fields of a form, each with its value, typedText and error.
 * definition.validateInputs checks relations between fields, and runs once each field is valid.
 *
 * @param {{ getFields: Function, validateInputs?: Function }} definition
 * @param {{ inputs: object, typedTexts?: object }} formState
 * @returns {{ fields: object[], isValid: boolean }}
 */
export function evaluateForm(definition, { inputs, typedTexts = {} }, i18n) {
  const fields = definition.getFields(inputs, i18n).map((descriptor) => ({
    value: inputs[descriptor.id] ?? null,
    ...descriptor,
    typedText: typedTexts[descriptor.id],
  }));
  const fieldErrors = Object.fromEntries(
    fields.map((field) => [field.id, validateField(field, i18n)]),
  );
  const errorsByFieldId = Object.values(fieldErrors).some(Boolean)
    ? fieldErrors
    : (definition.validateInputs?.(inputs, i18n) ?? {});
  const isValid = !Object.values(errorsByFieldId).some(Boolean);
  return {
    fields: fields.map((field) => ({
      ...evaluateOptions(field, inputs, isValid),
      error: errorsByFieldId[field.id] ?? null,
    })),
    isValid,
  };
}
