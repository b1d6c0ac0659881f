import { selectBreakerRating } from './breakers';
import { evaluateCircuit, listPermittedSizes } from './circuitCriteria';

/**
 * Selects the breaker for a circuit, and then the smallest cable that meets every criterion.
 *
 * @returns {object} breakerA, or null beyond the series; `selected`, the evaluateCircuit result of
 *   that cable, or null; and `rejected`, the results of the smaller sizes, ascending.
 */
export function selectCable(circuit) {
  const breakerA = selectBreakerRating(circuit);
  const sizesMm2 = breakerA === null ? [] : listPermittedSizes(circuit);
  const rejected = [];
  for (const crossSectionMm2 of sizesMm2) {
    const evaluation = evaluateCircuit({ ...circuit, breakerA, crossSectionMm2 });
    if (evaluation.isAcceptable) {
      return { breakerA, selected: evaluation, rejected };
    }
    rejected.push(evaluation);
  }
  return { breakerA, selected: null, rejected };
}

/** Returns whether selectCable finds a cable. Every criterion eases as the size grows. */
export function hasSuitableCable(circuit) {
  const breakerA = selectBreakerRating(circuit);
  const crossSectionMm2 = Math.max(...listPermittedSizes(circuit));
  return (
    breakerA !== null && evaluateCircuit({ ...circuit, breakerA, crossSectionMm2 }).isAcceptable
  );
}
