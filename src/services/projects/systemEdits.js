/** Immutable updates of a system. Each function returns the new system. */

function replaceById(items, id, getReplacements) {
  return items.flatMap((item) => (item.id === id ? getReplacements(item) : [item]));
}

export function updateSupply(system, changes) {
  return { ...system, supply: { ...system.supply, ...changes } };
}

export function addInverters(system, inverters) {
  return { ...system, inverters: [...system.inverters, ...inverters] };
}

/** Replaces one inverter with the array that getReplacements(inverter) returns. */
export function replaceInverter(system, inverterId, getReplacements) {
  return { ...system, inverters: replaceById(system.inverters, inverterId, getReplacements) };
}

/** Merges the object that getChanges(inverter) returns into one inverter. */
export function updateInverter(system, inverterId, getChanges) {
  return replaceInverter(system, inverterId, (inverter) => [
    { ...inverter, ...getChanges(inverter) },
  ]);
}

/** Replaces one input with the array that getReplacements(input, inverter) returns. */
export function replaceInput(system, { inverterId, inputId }, getReplacements) {
  return updateInverter(system, inverterId, (inverter) => ({
    inputs: replaceById(inverter.inputs, inputId, (input) => getReplacements(input, inverter)),
  }));
}

export function updateInput(system, inputPath, changes) {
  return replaceInput(system, inputPath, (input) => [{ ...input, ...changes }]);
}
