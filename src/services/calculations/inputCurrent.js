import { getStatusFromFindings } from './status';
import { roundDown } from './tolerance';

/** Ratio of maximum current to Isc at STC (IEC 60364-7-712, IEC 62548, NEC 690.8(A)). */
export const MAX_CURRENT_FACTOR = 1.25;

/** Converts a current limit to a maximum stringCount; null if a value is unknown. */
function createCurrentLimit(code, severity, stringCurrentA, limitA) {
  if (stringCurrentA === null || limitA === null) {
    return null;
  }
  return { code, severity, stringCurrentA, limitA, maxCount: roundDown(limitA / stringCurrentA) };
}

function createLimitFinding({ code, severity, stringCurrentA, limitA, maxCount }, stringCount) {
  return {
    code,
    severity,
    values: { currentA: stringCount * stringCurrentA, limitA },
    fix: maxCount >= 1 ? { stringCount: maxCount } : null,
  };
}

/**
 * Checks parallel strings against the current limits of one MPPT input. Isc above the input's
 * short-circuit rating fails. Isc above it only with MAX_CURRENT_FACTOR is a warning, because some
 * ratings include that factor. Imp above the operating limit is a warning: the inverter clips.
 *
 * @param {object} inputs An optional input may be null or omitted.
 * @param {number} inputs.stringCount Strings in parallel on the input.
 * @param {number} [inputs.iscA] Module Isc at STC.
 * @param {number} [inputs.impA] Module Imp at STC.
 * @param {number} [inputs.maxInverterIscA] Maximum short-circuit current of the input.
 * @param {number} [inputs.maxInputCurrentA] Maximum operating current of the input.
 */
export function checkInputCurrent({
  stringCount,
  iscA = null,
  impA = null,
  maxInverterIscA = null,
  maxInputCurrentA = null,
}) {
  const designIscA = iscA === null ? null : MAX_CURRENT_FACTOR * iscA;
  const iscLimits = [
    createCurrentLimit('arrayIscAboveInverterMax', 'fail', iscA, maxInverterIscA),
    createCurrentLimit('designIscAboveInverterMax', 'warning', designIscA, maxInverterIscA),
  ].filter((limit) => limit !== null);
  const impLimits = [
    createCurrentLimit('arrayImpAboveInverterMax', 'warning', impA, maxInputCurrentA),
  ].filter((limit) => limit !== null);

  // Each quantity reports only its most severe violated limit.
  const findings = [iscLimits, impLimits]
    .map((limits) => limits.find((limit) => stringCount > limit.maxCount))
    .filter((limit) => limit !== undefined)
    .map((limit) => createLimitFinding(limit, stringCount));
  const isChecked = iscLimits.length > 0 || impLimits.length > 0;

  return {
    arrayIscA: iscA === null ? null : stringCount * iscA,
    arrayImpA: impA === null ? null : stringCount * impA,
    status: isChecked ? getStatusFromFindings(findings) : null,
    findings,
  };
}
