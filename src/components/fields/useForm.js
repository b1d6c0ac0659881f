import { useMemo, useState } from 'react';
import { evaluateForm } from '../../services/forms/evaluateForm';
import { getFieldChanges } from '../../services/forms/fieldValues';
import {
  applyInputChanges,
  applyTypedText,
  commitTypedText,
  createFormState,
} from '../../services/forms/formState';
import { useStableCallback } from '../hooks/useStableCallback';
import { useI18n } from '../providers/ServicesProvider';

/**
 * Holds the state of a form. Pass the returned object to FieldList.
 *
 * @param {{ getFields: Function, validateInputs?: Function }} definition
 * @param {object} initialInputs Read on the first render only.
 * @returns {{ inputs: object, fields: object[], isValid: boolean, actions: object }}
 */
export function useForm(definition, initialInputs) {
  const i18n = useI18n();
  const [state, setState] = useState(() => createFormState(initialInputs));
  const { fields, isValid } = useMemo(
    () => evaluateForm(definition, state, i18n),
    [definition, state, i18n],
  );
  const getFields = useStableCallback(() => fields);

  const actions = useMemo(() => {
    function findField(fieldId) {
      return getFields().find((field) => field.id === fieldId);
    }

    function applyChanges(changes) {
      const currentFields = getFields();
      setState((current) => applyInputChanges(current, currentFields, changes));
    }

    return {
      applyChanges,
      changeValue: (fieldId, value) => applyChanges(getFieldChanges(findField(fieldId), value)),
      changeText(fieldId, text) {
        const field = findField(fieldId);
        setState((current) => applyTypedText(current, field, text));
      },
      commitText(fieldId) {
        const field = findField(fieldId);
        // A focused field that a change removed from the form still reports its blur.
        if (field) {
          setState((current) => commitTypedText(current, field));
        }
      },
      resetInputs: (inputs) => setState(createFormState(inputs)),
    };
  }, [getFields]);

  return { inputs: state.inputs, fields, isValid, actions };
}
