import { useEffect, useState } from 'react';
import { getDefaultsKey, getInitialInputs } from '../../services/calculators/getInitialInputs';
import { useForm } from '../fields/useForm';
import { useStableCallback } from '../hooks/useStableCallback';
import { useRecord, useSettings, useStores } from '../providers/ServicesProvider';

/**
 * Returns the useForm of a calculator. It opens a saved calculation, handed-over inputs or the
 * last inputs, and remembers valid inputs for the next visit.
 *
 * @param {{ inputs?: object, calculationId?: string }} routeParams
 */
export function useCalculatorForm(calculator, { inputs: handedInputs, calculationId }) {
  const draftStore = useStores().drafts;
  const settings = useSettings();
  const record = useRecord('calculations', calculationId);

  function readInputs(sources) {
    return getInitialInputs(calculator, {
      settings,
      drafts: draftStore.getState().drafts,
      ...sources,
    });
  }

  const [isReopened] = useState(record !== null);
  const [initialInputs] = useState(() => readInputs({ savedInputs: record?.inputs, handedInputs }));
  const form = useForm(calculator, initialInputs);
  const { inputs, isValid, actions } = form;
  const defaultsKey = getDefaultsKey(settings);

  // A reopened calculation may use other units than Settings, so it does not become the draft.
  useEffect(() => {
    if (isValid && !isReopened) {
      draftStore.getState().setDraft(calculator.id, { defaultsKey, inputs });
    }
  }, [calculator, defaultsKey, draftStore, inputs, isReopened, isValid]);

  function resetToDefaults() {
    const drafts = { ...draftStore.getState().drafts, [calculator.id]: null };
    actions.resetInputs(readInputs({ drafts }));
  }

  return {
    ...form,
    reloadDraft: useStableCallback(() => actions.resetInputs(readInputs())),
    resetToDefaults,
  };
}
