import { readLabel } from '../equipment/label/readLabel';

/** Allows for a label that rounds to fewer digits than the catalog. */
const MAX_RELATIVE_DIFFERENCE = 0.01;
/** Labels and datasheets define an inverter's power and MPPT range in more than one way. */
const COMPARED_SPEC_KEYS = ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA', 'maxDcVoltageV'];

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
