const EDITOR_IDS_BY_STAGE = {
  array: 'input',
  dcCable: 'dcCable',
  inverter: 'inverter',
  acCable: 'acCircuit',
  breaker: 'acCircuit',
  supply: 'supply',
};

const EDITOR_IDS_BY_MISSING_TARGET = {
  module: 'input',
  inverter: 'inverter',
  optimizer: 'inverter',
  setup: 'inverter',
  dcCable: 'dcCable',
  acCircuit: 'acCircuit',
  supply: 'supply',
};

export function getStageEditorId(stage) {
  return EDITOR_IDS_BY_STAGE[stage];
}

/** Returns the SystemEditor params for the values that check lacks, or else for its stage. */
export function getCheckEditorParams(projectId, { stage, inverterId, inputId, status, missing }) {
  const isIncomplete = status === null && missing.length > 0;
  return {
    projectId,
    inverterId,
    inputId,
    editorId: isIncomplete
      ? EDITOR_IDS_BY_MISSING_TARGET[missing[0].target]
      : getStageEditorId(stage),
    requestedFieldIds: isIncomplete ? missing.map(({ field }) => field) : [],
  };
}
