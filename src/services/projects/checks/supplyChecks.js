import { sumValues } from '../../calculations/arithmetic';
import { checkBusbar } from '../../calculations/busbar';
import { getCountry } from '../../calculations/countries';
import { getAcOutput } from '../systemModel';
import { listMissingOutputFields } from './acCircuitChecks';
import { createCheck, isViolated, listMissingFields } from './createCheck';
import { hasSelectivityRatio } from './selectivityCheck';

const PHASE_NUMBERS = [1, 2, 3];

/** Returns, for each phase, the sum of getValue over the outputs that load it. */
function sumByPhase(outputs, getValue) {
  return PHASE_NUMBERS.map((phaseNumber) =>
    sumValues(outputs.filter((output) => output.phaseNumbers.includes(phaseNumber)).map(getValue)),
  );
}

function checkBusbarRule({ supply }, { scope, currentA, missing: missingOutputFields }) {
  const missing = [
    ...missingOutputFields,
    ...listMissingFields('supply', supply, ['mainFuseA', 'busbarA']),
  ];
  if (currentA === null || missing.length > 0) {
    return [createCheck('busbar', scope, { missing })];
  }
  const { sourceSumA, limitA, findings } = checkBusbar({
    busbarA: supply.busbarA,
    mainBreakerA: supply.mainFuseA,
    inverterCurrentA: currentA,
  });
  const findFinding = (code) => findings.find((finding) => finding.code === code);
  const findMainBreakerFix = (code) => {
    const mainFuseA = findFinding(code).fix?.mainBreakerA;
    return mainFuseA ? { code: 'setMainFuse', values: { mainFuseA } } : null;
  };
  const mainCheck = createCheck('busbarMain', scope, {
    value: supply.mainFuseA,
    max: supply.busbarA,
    findFix: () => findMainBreakerFix('mainExceedsBusbar'),
  });
  return [
    createCheck('busbar', scope, {
      value: sourceSumA,
      max: limitA,
      values: { currentA, isOppositeEndRequired: Boolean(findFinding('oppositeEndRequired')) },
      findFix: () => findMainBreakerFix('busbarExceeded'),
    }),
    ...[mainCheck].filter(isViolated),
  ];
}

/** Compares the unbalanced power with the country's usual limit for single-phase generation. */
function checkSinglePhaseLimit(system, outputs) {
  const limitKva = getCountry(system.countryCode)?.singlePhaseLimitKva ?? null;
  const singlePhaseOutputs = outputs.filter(
    (output) => output.system === 'ac1' && output.currentA !== null,
  );
  // The Dutch limit follows from the main fuse, which the selectivity check covers.
  const isCoveredBySelectivity = hasSelectivityRatio(system) && system.supply.mainFuseA !== null;
  if (limitKva === null || singlePhaseOutputs.length === 0 || isCoveredBySelectivity) {
    return [];
  }
  const powersW = sumByPhase(
    singlePhaseOutputs,
    (output) => output.powerW ?? output.currentA * output.voltageV,
  );
  const value = (Math.max(...powersW) - Math.min(...powersW)) / 1000;
  return [createCheck('singlePhaseLimit', {}, { value, max: limitKva, severity: 'warning' })];
}

/** Checks the sum of all inverters against the grid connection. */
export function checkSupply(system) {
  const { supply, inverters } = system;
  const outputs = inverters.map((inverter) => getAcOutput(inverter, supply));
  // A check that lacks an inverter's current names that inverter, so that its editor can open.
  const incompleteInverter = inverters.find((_, index) => outputs[index].currentA === null);
  const scope = { inverter: incompleteInverter };
  const missing = incompleteInverter ? listMissingOutputFields({ system, ...scope }) : [];
  const currentA = incompleteInverter
    ? null
    : Math.max(...sumByPhase(outputs, (output) => output.currentA));

  return [
    createCheck('mainFuse', scope, {
      value: currentA,
      max: supply.mainFuseA,
      missing: [...missing, ...listMissingFields('supply', supply, ['mainFuseA'])],
    }),
    ...(system.standard === 'nec' ? checkBusbarRule(system, { scope, currentA, missing }) : []),
    ...checkSinglePhaseLimit(system, outputs),
  ];
}
