import { useEffect, useState } from 'react';
import { getInitialInputs } from '../../services/calculators/getInitialInputs';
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
  const { drafts } = useStores();
  const settings = useSettings();
  const record = useRecord('calculations', calculationId);
  const [{ defaultInputs, initialInputs, isReopened }] = useState(() => {
    const defaults = calculator.getDefaultValues(settings);
    const draft = drafts.getState().drafts[calculator.id];
    return {
      defaultInputs: defaults,
      initialInputs: getInitialInputs(defaults, {
        savedInputs: record?.inputs,
        handedInputs,
        draft,
      }),
      isReopened: record !== null,
    };
  });
  const form = useForm(calculator, initialInputs);
  const { inputs, isValid } = form;

  // A reopened calculation may use other units than Settings, so it does not become the draft.
  useEffect(() => {
    if (isValid && !isReopened) {
      drafts.getState().setDraft(calculator.id, { defaultInputs, inputs });
    }
  }, [calculator, defaultInputs, drafts, inputs, isReopened, isValid]);

  const reloadDraft = useStableCallback(() => {
    const draft = drafts.getState().drafts[calculator.id];
    form.actions.resetInputs(getInitialInputs(defaultInputs, { draft }));
  });

  return { ...form, reloadDraft, resetToDefaults: () => form.actions.resetInputs(defaultInputs) };
}
