import { selectBreakerRating } from '../../calculations/breakers';
import { checkCircuit } from '../../calculations/circuitCheck';
import { getAcOutput, getPhaseCount } from '../systemModel';
import { createCheck, isViolated, listMissingFields } from './createCheck';

/** Returns the unknown values that the inverter's AC current depends on. */
export function listMissingOutputFields({ system, inverter }) {
  const { specs } = inverter.equipment;
  const phaseCount = getPhaseCount(inverter, system.supply);
  return [
    ...(specs.maxAcCurrentA === null ? listMissingFields('inverter', specs, ['acPowerW']) : []),
    ...listMissingFields('inverter', { phaseCount }, ['phaseCount']),
  ];
}

/** Returns the inverter's AC circuit as checkCircuit and sizeCircuit take it. */
export function getAcCircuit({ system, inverter }) {
  const output = getAcOutput(inverter, system.supply);
  return {
    ...inverter.acCable,
    standard: system.standard,
    breakerRule: system.breakerRule,
    countryCode: system.countryCode,
    limitPercent: system.acRiseLimitPercent,
    system: output.system,
    voltageV: output.voltageV,
    currentA: output.currentA,
    breakerA: inverter.breakerA,
  };
}

/** Returns the fix that applies changes, or null if they exceed the inverter's maxBreakerA. */
function createCircuitFix(inverter, changes) {
  const isPermitted =
    changes !== null && (changes.breakerA ?? 0) <= (inverter.maxBreakerA ?? Infinity);
  return isPermitted ? { code: 'setAcCircuit', values: changes } : null;
}

/** Returns the fix that installs the smallest sufficient breaker, or null if it exceeds limitA. */
export function findSmallerBreakerFix(context, limitA) {
  const circuit = getAcCircuit(context);
  const breakerA = circuit.currentA === null ? null : selectBreakerRating(circuit);
  const isWithinLimit = breakerA !== null && breakerA <= limitA;
  return isWithinLimit ? createCircuitFix(context.inverter, { breakerA }) : null;
}

/** Returns the checkCircuit results by code; empty if the current or the cable size is unknown. */
function getCriteriaByCode(circuit) {
  const isComplete = circuit.currentA !== null && circuit.crossSectionMm2 !== null;
  const criteria = isComplete ? checkCircuit(circuit).checks : [];
  return Object.fromEntries(criteria.map((criterion) => [criterion.code, criterion]));
}

/** Checks the AC cable and the breaker of an inverter. */
export function checkAcCircuit(context) {
  const { system, inverter } = context;
  const { breakerA, maxBreakerA } = inverter;
  const circuit = getAcCircuit(context);
  const criteria = getCriteriaByCode(circuit);
  const listMissing = (circuitFields) => [
    ...listMissingOutputFields(context),
    ...listMissingFields('acCircuit', circuit, ['crossSectionMm2', ...circuitFields]),
  ];
  const checkUpperLimit = (code, criterion, circuitFields = []) =>
    createCheck(code, context, {
      value: criterion?.value,
      max: criterion?.limit,
      status: criterion?.status ?? null,
      missing: listMissing(circuitFields),
      values: { cable: circuit },
      findFix: () => createCircuitFix(inverter, criterion.fix),
    });

  const minimumSizeCheck = createCheck('acMinimumSize', context, {
    value: circuit.crossSectionMm2,
    min: criteria.minimumSize?.limit,
    status: criteria.minimumSize?.status ?? null,
    findFix: () => createCircuitFix(inverter, criteria.minimumSize.fix),
  });
  const breakerCheck = createCheck('breakerRating', context, {
    value: criteria.breakerRating?.value,
    min: criteria.breakerRating?.limit,
    max: maxBreakerA,
    missing: listMissing(['breakerA']),
    values: { cable: circuit, isCurrentDerived: inverter.equipment.specs.maxAcCurrentA === null },
    findFix: () =>
      breakerA > (maxBreakerA ?? Infinity)
        ? findSmallerBreakerFix(context, maxBreakerA)
        : createCircuitFix(inverter, criteria.breakerRating.fix),
  });

  return [
    checkUpperLimit('acRise', criteria.voltageDrop, ['lengthM']),
    checkUpperLimit('acAmpacity', criteria.ampacity),
    ...(system.standard === 'nec' ? [checkUpperLimit('acTerminals', criteria.terminals)] : []),
    ...[minimumSizeCheck].filter(isViolated),
    breakerCheck,
    checkUpperLimit('cableProtection', criteria.protection, ['breakerA']),
  ];
}
