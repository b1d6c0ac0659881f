import { calculateCableDrop } from '../../calculations/cableDrop';
import { MAX_CIRCUIT_COUNT } from '../../calculations/sizingFindings';
import { getStringCableSizes, rateStringCable } from '../../calculations/stringCable';
import { memoizeLast } from '../../scheduling/memoizeLast';
import { getStringCount } from '../systemModel';
import { createCheck, isViolated, listMissingFields } from './createCheck';
import {
  getOperatingPoint,
  getRequiredAmpacities,
  listMissingAmpacityFields,
  listMissingOperatingFields,
} from './dcLoad';

/** Returns the number of cable pairs on the route if all those of the inverter run together. */
export function getDefaultDcCircuitCount({ dcCable, inputs }) {
  return Math.min(dcCable.isShared ? inputs.length : getStringCount(inputs), MAX_CIRCUIT_COUNT);
}

function findContextWithMax(inputContexts, getValue) {
  const values = inputContexts.map(getValue);
  return inputContexts[values.indexOf(Math.max(...values))];
}

/** Returns the first input that lacks a value, or else the input with the highest load. */
function findGoverningContext(context, listMissing, getLoad) {
  const inputContexts = context.inverter.inputs.map((input) => ({ ...context, input }));
  return (
    inputContexts.find((inputContext) => listMissing(inputContext).length > 0) ??
    findContextWithMax(inputContexts, getLoad)
  );
}

/** Returns the drop of the input where it is largest as { scope, missing, cable }, without a size. */
function getDropLoad(context) {
  const { system, inverter } = context;
  // At equal length and size, the relative drop is proportional to current over voltage.
  const scope = findGoverningContext(context, listMissingOperatingFields, (candidate) => {
    const { voltageV, currentA } = getOperatingPoint(candidate);
    return currentA / voltageV;
  });
  const missing = [
    ...listMissingOperatingFields(scope),
    ...listMissingFields('dcCable', inverter.dcCable, ['lengthM']),
  ];
  const cable = {
    ...getOperatingPoint(scope),
    standard: system.standard,
    system: 'dc',
    conductor: 'Cu',
    lengthM: inverter.dcCable.lengthM,
    limitPercent: system.dcDropLimitPercent,
  };
  return { scope, missing, cable };
}

/** Returns the highest required ampacity among the inputs as { scope, missing, value }. */
function getAmpacityLoad(context, requirementKey) {
  const getRequiredA = (inputContext) => getRequiredAmpacities(inputContext)[requirementKey];
  const scope = findGoverningContext(context, listMissingAmpacityFields, getRequiredA);
  const missing = listMissingAmpacityFields(scope);
  return { scope, missing, value: missing.length > 0 ? null : getRequiredA(scope) };
}

/** Returns everything about an inverter's DC cable that is the same for each size. */
export function getDcCircuit(context) {
  const { system, inverter } = context;
  const { ambientTempC, isOnRoof, circuitCount } = inverter.dcCable;
  return {
    conditions: {
      standard: system.standard,
      ambientTempC,
      isOnRoof,
      circuitCount: circuitCount ?? getDefaultDcCircuitCount(inverter),
    },
    dropLoad: getDropLoad(context),
    deratedLoad: getAmpacityLoad(context, 'deratedA'),
    terminalLoad: system.standard === 'nec' ? getAmpacityLoad(context, 'terminalA') : null,
  };
}

function checkDrop({ scope, missing, cable: unsizedCable }, crossSectionMm2, findFix) {
  const max = unsizedCable.limitPercent;
  if (missing.length > 0) {
    return createCheck('dcDrop', scope, { max, missing });
  }
  const cable = { ...unsizedCable, crossSectionMm2 };
  const { dropPercent: value, limitStatus: status } = calculateCableDrop(cable);
  return createCheck('dcDrop', scope, { value, max, status, values: { cable }, findFix });
}

function checkAmpacities({ conditions, deratedLoad, terminalLoad }, crossSectionMm2, findFix) {
  const rating = rateStringCable({ ...conditions, crossSectionMm2 });
  const checkLoad = (code, { scope, value, missing }, max) =>
    createCheck(code, scope, { value, max, missing, values: { rating }, findFix });
  return [
    checkLoad('dcAmpacity', deratedLoad, rating.deratedAmpacityA),
    ...(terminalLoad ? [checkLoad('dcTerminals', terminalLoad, rating.terminalAmpacityA)] : []),
  ];
}

/** Checks the result of getDcCircuit as if it had crossSectionMm2. findFix is optional. */
export function checkDcCableSize(circuit, crossSectionMm2, findFix) {
  return [
    checkDrop(circuit.dropLoad, crossSectionMm2, findFix),
    ...checkAmpacities(circuit, crossSectionMm2, findFix),
  ];
}

/** Returns the smallest DC cable size that passes isCandidate and violates no check, or null. */
export function findDcCableSize(circuit, isCandidate) {
  const isSuitable = (sizeMm2) =>
    !isViolated(checkDrop(circuit.dropLoad, sizeMm2)) &&
    !checkAmpacities(circuit, sizeMm2).some(isViolated);
  return (
    getStringCableSizes(circuit.conditions.standard).filter(isCandidate).find(isSuitable) ?? null
  );
}

/** Checks drop and ampacity of an inverter's DC cable, each on the input that loads it most. */
export function checkDcCable(context) {
  const circuit = getDcCircuit(context);
  const installedSizeMm2 = context.inverter.dcCable.crossSectionMm2;
  const findFix = memoizeLast(() => {
    const crossSectionMm2 = findDcCableSize(circuit, (sizeMm2) => sizeMm2 > installedSizeMm2);
    return crossSectionMm2 === null ? null : { code: 'setDcCable', values: { crossSectionMm2 } };
  });
  return checkDcCableSize(circuit, installedSizeMm2, findFix);
}
