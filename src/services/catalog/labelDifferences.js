import { readLabel } from '../equipment/label/readLabel';

/** Allows for a label that rounds to fewer digits than the catalog. */
const MAX_RELATIVE_DIFFERENCE = 0.01;
/** Labels and datasheets define an inverter's power and MPPT range in more than one way. */
const COMPARED_SPEC_KEYS = ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA', 'maxDcVoltageV'];
/** These are read only as standard ratings, so they need no review. */
const LIMIT_KEYS = ['maxSystemVoltageV', 'maxSeriesFuseA'];

function isRelevant({ key, labelValue, listedValue }) {
  if (listedValue === null) {
    return true;
  }
  // Some inverters are listed below their label, at the voltage above which they stop.
  if (key === 'maxDcVoltageV') {
    return labelValue < listedValue;
  }
  return Math.abs(labelValue / listedValue - 1) > MAX_RELATIVE_DIFFERENCE;
}

/**
 * Returns { key, labelValue, listedValue } for each main rating in labelText that entry lacks
 * (listedValue is null) or contradicts.
 */
export function findLabelDifferences(entry, labelText) {
  const labelSpecs = readLabel(labelText, entry.kind).specs;
  return COMPARED_SPEC_KEYS.filter((key) => typeof labelSpecs[key] === 'number')
    .map((key) => ({ key, labelValue: labelSpecs[key], listedValue: entry.specs[key] }))
    .filter(isRelevant);
}

export function isContradiction({ listedValue }) {
  return listedValue !== null;
}

function getLowerLimit(...limits) {
  const knownLimits = limits.filter(Boolean);
  return knownLimits.length === 0 ? null : Math.min(...knownLimits);
}

/** Returns a module with the system voltage and fuse rating of its label, which the CEC list lacks. */
export function addLabelLimits(entry, labelText) {
  if (entry.kind !== 'module') {
    return entry;
  }
  const labelSpecs = readLabel(labelText, entry.kind).specs;
  const limits = LIMIT_KEYS.map((key) => [key, getLowerLimit(entry.specs[key], labelSpecs[key])]);
  return { ...entry, specs: { ...entry.specs, ...Object.fromEntries(limits) } };
}
