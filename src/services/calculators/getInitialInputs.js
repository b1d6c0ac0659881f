/**
 * Returns the inputs with which a calculator opens. The defaults are overridden by the first of:
 * a saved calculation, values handed over by another screen, the draft of the last visit.
 * A draft made under other defaults (another region, country or conductor) is ignored.
 */
export function getInitialInputs(defaultInputs, { savedInputs, handedInputs, draft }) {
  const isDraftCurrent = JSON.stringify(draft?.defaultInputs) === JSON.stringify(defaultInputs);
  const draftInputs = isDraftCurrent ? draft.inputs : null;
  return { ...defaultInputs, ...(savedInputs ?? handedInputs ?? draftInputs) };
}
