import { selectBreakerRating } from './breakers';
import { calculateMinCrossSection } from './cableDrop';
import { applyDefaultConditions } from './cableRating';
import { evaluateCircuit, listPermittedSizes } from './circuitCriteria';
import { getWorstStatus } from './status';
import { isAtLeast } from './tolerance';

/** Returns the installed size and the larger ones, without those whose drop exceeds the limit. */
function listCandidateSizes(circuit) {
  const { crossSectionMm2, lengthM, limitPercent } = circuit;
  const minSizeMm2 = lengthM && limitPercent ? (calculateMinCrossSection(circuit) ?? Infinity) : 0;
  const largerSizesMm2 = listPermittedSizes(circuit).filter((sizeMm2) => sizeMm2 > crossSectionMm2);
  return [crossSectionMm2, ...largerSizesMm2].filter((sizeMm2) => isAtLeast(sizeMm2, minSizeMm2));
}

/**
 * Returns the change of crossSectionMm2, breakerA or both that meets every criterion, or null.
 * It prefers the smallest cable, and then the existing breaker.
 */
function findFix(circuit) {
  const breakerA = selectBreakerRating(circuit);
  const hasOtherBreaker = circuit.breakerA && breakerA && breakerA !== circuit.breakerA;
  const breakerChanges = hasOtherBreaker ? [{}, { breakerA }] : [{}];
  const cableChanges = listCandidateSizes(circuit).map((crossSectionMm2) =>
    crossSectionMm2 === circuit.crossSectionMm2 ? {} : { crossSectionMm2 },
  );
  const fixes = cableChanges.flatMap((cableChange) =>
    breakerChanges.map((breakerChange) => ({ ...cableChange, ...breakerChange })),
  );
  return fixes.find((fix) => evaluateCircuit({ ...circuit, ...fix }).isAcceptable) ?? null;
}

/**
 * Checks an existing cable and breaker by the criteria that sizeCircuit applies.
 *
 * @param {object} inputs Those of sizeCircuit, with crossSectionMm2 and breakerA. A null breakerA
 *   or lengthM leaves the checks that need it at status null.
 */
export function checkCircuit(inputs) {
  const circuit = applyDefaultConditions(inputs);
  const { rating, checks, unmetChecks, isAcceptable } = evaluateCircuit(circuit);
  const fix = isAcceptable ? null : findFix(circuit);
  return {
    ampacityA: rating.ampacityA,
    maxBreakerA: rating.maxBreakerA,
    checks: checks.map((check) => ({ ...check, fix: unmetChecks.includes(check) ? fix : null })),
    status: getWorstStatus(checks.map((check) => check.status)),
    findings: unmetChecks.map(({ code, status, value, limit }) => ({
      code,
      severity: status,
      values: { value, limit },
      fix,
    })),
  };
}
