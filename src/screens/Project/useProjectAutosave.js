import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { useI18n, useStores } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { getErrorMessage } from '../../services/errors/getErrorMessage';

const SAVE_DELAY_MS = 400;

/**
 * Returns the inputs to store: the current ones or, while they are invalid, the last valid ones
 * that were not being typed. Typing 2000 in a field with maximum 1000 thus does not leave 200.
 */
function useStorableInputs({ inputs, fields, isValid }) {
  const [committedInputs, setCommittedInputs] = useState(inputs);
  if (isValid && inputs !== committedInputs && !fields.some((field) => field.typedText)) {
    setCommittedInputs(inputs);
  }
  return isValid ? inputs : committedInputs;
}

/**
 * Saves a form to its project when input pauses, the screen loses focus or the app leaves the
 * foreground. Leaving with invalid input, or after a failed write, asks for confirmation.
 *
 * @param {(project: object, inputs: object) => object} getChanges Receives the stored project, so
 *   that the fields which other screens edit are never written from a stale copy.
 * @returns {Function} allowLeaving(), which skips that confirmation.
 */
export function useProjectAutosave(projectId, form, getChanges) {
  const i18n = useI18n();
  const showToast = useToast();
  const { updateRecord } = useStores().projects.getState();
  const inputs = useStorableInputs(form);
  const writtenInputsRef = useRef(inputs);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const saveInputs = useStableCallback(writeInputs);

  async function writeInputs() {
    if (inputs === writtenInputsRef.current) {
      return;
    }
    writtenInputsRef.current = inputs;
    try {
      await updateRecord(projectId, (project) => getChanges(project, inputs));
      setHasWriteFailed(false);
    } catch (error) {
      writtenInputsRef.current = null;
      setHasWriteFailed(true);
      showToast(getErrorMessage(error, i18n, 'common.errors.saveFailed'), {
        label: i18n.t('common.actions.retry'),
        onPress: saveInputs,
      });
    }
  }

  useEffect(() => {
    const timer = setTimeout(saveInputs, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputs, saveInputs]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', saveInputs);
      return () => {
        subscription.remove();
        saveInputs();
      };
    }, [saveInputs]),
  );

  return useDiscardConfirmation(hasWriteFailed || form.inputs !== inputs);
}
