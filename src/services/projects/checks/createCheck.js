import { isAtLeast, isAtMost } from '../../calculations/tolerance';

/** The link of the chain, from modules to grid, that each check belongs to, and its unit. */
const CHECK_TYPES = {
  coldVoc: { stage: 'array', unit: 'V' },
  mpptMin: { stage: 'array', unit: 'V' },
  mpptMax: { stage: 'array', unit: 'V' },
  inputCurrent: { stage: 'array', unit: 'A' },
  inputIsc: { stage: 'array', unit: 'A' },
  stringFuse: { stage: 'array', unit: 'A' },
  roofFaces: { stage: 'array', unit: '' },
  optimizerPower: { stage: 'array', unit: 'W' },
  optimizerVoltage: { stage: 'array', unit: 'V' },
  optimizerIsc: { stage: 'array', unit: 'A' },
  stringLength: { stage: 'array', unit: '' },
  stringPower: { stage: 'array', unit: 'W' },
  dcDrop: { stage: 'dcCable', unit: '%' },
  dcAmpacity: { stage: 'dcCable', unit: 'A' },
  dcTerminals: { stage: 'dcCable', unit: 'A' },
  dcAcRatio: { stage: 'inverter', unit: '' },
  inputCount: { stage: 'inverter', unit: '' },
  branchSize: { stage: 'inverter', unit: '' },
  optimizerInverter: { stage: 'inverter', unit: '' },
  optimizersRequired: { stage: 'inverter', unit: '' },
  supplyPhases: { stage: 'inverter', unit: '' },
  supplyVoltage: { stage: 'inverter', unit: 'A' },
  acRise: { stage: 'acCable', unit: '%' },
  acAmpacity: { stage: 'acCable', unit: 'A' },
  acTerminals: { stage: 'acCable', unit: 'A' },
  acMinimumSize: { stage: 'acCable', unit: 'mm²' },
  breakerRating: { stage: 'breaker', unit: 'A' },
  cableProtection: { stage: 'breaker', unit: 'A' },
  selectivity: { stage: 'breaker', unit: 'A' },
  mainFuse: { stage: 'supply', unit: 'A' },
  busbar: { stage: 'supply', unit: 'A' },
  busbarMain: { stage: 'supply', unit: 'A' },
  singlePhaseLimit: { stage: 'supply', unit: 'kW' },
};

export function isViolated({ status }) {
  return status === 'warning' || status === 'fail';
}

/** Returns { target, field } for each of fields that is null in values. */
export function listMissingFields(target, values, fields) {
  return fields.filter((field) => values[field] === null).map((field) => ({ target, field }));
}

/** A violated limit outranks a missing value: the other limits cannot make the check pass. */
function getLimitStatus({ value, min, max, severity, missing }) {
  if (value === null) {
    return null;
  }
  if (!isAtLeast(value, min ?? -Infinity) || !isAtMost(value, max ?? Infinity)) {
    return severity;
  }
  return missing.length > 0 ? null : 'ok';
}

/** Later stages name the input or inverter that governs them, which an edit can change. */
function getCheckId(code, inverterId, inputId) {
  const { stage } = CHECK_TYPES[code];
  return stage === 'supply' ? code : `${stage === 'array' ? inputId : inverterId}/${code}`;
}

/**
 * Returns a check result.
 *
 * @param {string} code Key of CHECK_TYPES.
 * @param {object} scope The inverter and the input that the check concerns, if any.
 * @param {object} fields
 * @param {'warning'|'fail'} [fields.severity] The status of a value outside min and max.
 * @param {?string} [fields.status] Given where a calculation has its own rule. null: not checked.
 * @param {object[]} [fields.missing] The unknown values, from listMissingFields.
 * @param {object} [fields.values] Further numbers and codes that explain the result.
 * @param {() => ?object} [fields.findFix] Returns a fix for applyFix. Runs only on a violation.
 */
export function createCheck(code, { inverter, input }, fields) {
  const { value = null, min = null, max = null, severity = 'fail', missing = [] } = fields;
  const { status = getLimitStatus({ value, min, max, severity, missing }) } = fields;
  const inverterId = inverter?.id ?? null;
  const inputId = input?.id ?? null;
  const fix = isViolated({ status }) ? fields.findFix?.() : null;
  return {
    id: getCheckId(code, inverterId, inputId),
    code,
    stage: CHECK_TYPES[code].stage,
    unit: CHECK_TYPES[code].unit,
    inverterId,
    inputId,
    status,
    value,
    min,
    max,
    missing,
    values: fields.values ?? {},
    fix: fix ? { ...fix, inverterId, inputId } : null,
  };
}
