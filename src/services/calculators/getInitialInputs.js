/** Identifies the settings that a calculator's default values depend on. */
export function getDefaultsKey({ region, countryCode, defaultConductor, specificYieldDefault }) {
  return [region, countryCode, defaultConductor, specificYieldDefault].join('/');
}

/**
 * Returns the inputs with which a calculator opens. Its defaults are overridden by the first of:
 * a saved calculation, values handed over by another screen, the draft of the last visit.
 * A draft made under other settings is ignored.
 */
export function getInitialInputs(calculator, { settings, drafts, savedInputs, handedInputs }) {
  const draft = drafts[calculator.id];
  const draftInputs = draft?.defaultsKey === getDefaultsKey(settings) ? draft.inputs : null;
  const keptInputs = handedInputs && draftInputs ? calculator.getKeptInputs?.(draftInputs) : null;
  const inputs = {
    ...calculator.getDefaultValues(settings),
    ...keptInputs,
    ...(savedInputs ?? handedInputs ?? draftInputs),
  };
  return savedInputs ? inputs : { ...inputs, ...calculator.completeInputs?.(inputs, drafts) };
}
