export const ENTRY_KINDS = ['module', 'inverter', 'optimizer'];

/** The order is part of the stored index format: append new keys only. */
export const SPEC_KEYS_BY_KIND = {
  module: [
    'pmaxW',
    'vocV',
    'vmpV',
    'iscA',
    'impA',
    'vocCoefficientPercentPerC',
    'iscCoefficientPercentPerC',
    'pmaxCoefficientPercentPerC',
    'maxSeriesFuseA',
    'maxSystemVoltageV',
    'lengthMm',
    'widthMm',
  ],
  inverter: [
    'inverterType',
    'phaseCount',
    'acPowerW',
    'maxAcCurrentA',
    'maxDcVoltageV',
    'mpptMinV',
    'mpptMaxV',
    'startVoltageV',
    'mpptCount',
    'maxInputCurrentPerMpptA',
    'maxIscPerMpptA',
    'maxPvPowerW',
  ],
  optimizer: [
    'maxInputW',
    'maxInputVoltageV',
    'mpptMinV',
    'mpptMaxV',
    'maxIscA',
    'maxOutputCurrentA',
    'maxOutputVoltageV',
    'modulesPerOptimizer',
  ],
};

export const USER_SOURCE_TYPES = ['user', 'label', 'pvsyst'];

export function getDefaultEntryId({ kind, manufacturer, model }) {
  return `${kind}:${manufacturer}:${model}`;
}

/** Returns a complete entry: each spec of its kind that specs lacks is null. */
export function createEntry({ id, kind, manufacturer, model, aliases = [], specs, source }) {
  const completeSpecs = {};
  for (const key of SPEC_KEYS_BY_KIND[kind]) {
    completeSpecs[key] = specs[key] ?? null;
  }
  return {
    id: id ?? getDefaultEntryId({ kind, manufacturer, model }),
    kind,
    manufacturer,
    model,
    aliases,
    specs: completeSpecs,
    source,
    docRef: null,
  };
}

/** Returns whether entry is a single entry of My equipment, or a copy of one. */
export function isUserEntry({ source }) {
  return USER_SOURCE_TYPES.includes(source.type);
}

export function getEntryName({ manufacturer, model }) {
  return !manufacturer || model.startsWith(`${manufacturer} `) ? model : `${manufacturer} ${model}`;
}

export function getModelNames({ model, aliases }) {
  return [model, ...aliases];
}

/** Returns the first occurrence of each entry id, in order. */
export function getUniqueEntries(entries) {
  const entriesById = new Map();
  for (const entry of entries) {
    entriesById.set(entry.id, entriesById.get(entry.id) ?? entry);
  }
  return [...entriesById.values()];
}

/** Search keys drop '+', but 'G10+' and 'G10' are different products. */
export function hasPlusSign(entry) {
  return getModelNames(entry).some((name) => name.includes('+'));
}
