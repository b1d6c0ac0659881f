import { createInverterContext, findSystemPart } from '../systemModel';
import { acCircuitEditor } from './acCircuitEditor';
import { dcCableEditor } from './dcCableEditor';
import { inputEditor } from './inputEditor';
import { inverterEditor } from './inverterEditor';
import { supplyEditor } from './supplyEditor';

/**
 * One editor per part of a system. An editor has:
 * - getTitle(context, i18n), getInputs(context), getFields(inputs, context, i18n) and, optionally,
 *   validateInputs(inputs, i18n), for its form;
 * - applyInputs(system, path, inputs), which returns the edited system;
 * - listChecks(context), and headlineCodes: the first of these checks is shown as its result.
 */
export const SYSTEM_EDITORS = {
  input: inputEditor,
  dcCable: dcCableEditor,
  inverter: inverterEditor,
  acCircuit: acCircuitEditor,
  supply: supplyEditor,
};

/** Returns an editor's context for path, which has inverterId and inputId as far as they apply. */
export function createEditorContext({ system, location }, path) {
  const { inverter, input } = findSystemPart(system, path);
  return { system, location, input, ...(inverter && createInverterContext(system, inverter)) };
}

/** Moves the fields that a check asks for to the top, below the pickers that could fill them. */
function promoteFields(fields, requestedFieldIds, { t }) {
  const requestedFields = fields.filter(({ id }) => requestedFieldIds.includes(id));
  const pickers = fields.filter(({ type }) => type === 'picker');
  // A form without equipment is short enough to show the requested fields as it is.
  if (requestedFields.length === 0 || pickers.length === 0) {
    return fields;
  }
  return [
    ...pickers,
    ...requestedFields.map((field) => ({
      ...field,
      hint: field.hint ?? t('projects.fields.requested'),
    })),
    ...fields.filter((field) => !requestedFields.includes(field) && !pickers.includes(field)),
  ];
}

/** Returns the definition of an editor's form, as useForm and evaluateForm take it. */
export function createEditorForm(editor, context, requestedFieldIds = []) {
  return {
    getFields: (inputs, i18n) =>
      promoteFields(editor.getFields(inputs, context, i18n), requestedFieldIds, i18n),
    validateInputs: editor.validateInputs,
  };
}
