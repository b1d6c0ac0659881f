import { calculateCableDrop } from '../../calculations/cableDrop';
import { MAX_CIRCUIT_COUNT } from '../../calculations/sizingFindings';
import { getStringCableSizes, rateStringCable } from '../../calculations/stringCable';
import { memoizeLast } from '../../climate/memoizeLast';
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

function checkDrop(context, crossSectionMm2, findFix) {
  const { system, inverter } = context;
  // At equal length and size, the relative drop is proportional to current over voltage.
  const inputContext = findGoverningContext(context, listMissingOperatingFields, (candidate) => {
    const { voltageV, currentA } = getOperatingPoint(candidate);
    return currentA / voltageV;
  });
  const max = system.dcDropLimitPercent;
  const missing = [
    ...listMissingOperatingFields(inputContext),
    ...listMissingFields('dcCable', inverter.dcCable, ['lengthM']),
  ];
  if (missing.length > 0) {
    return createCheck('dcDrop', inputContext, { max, missing });
  }
  const cable = {
    ...getOperatingPoint(inputContext),
    standard: system.standard,
    system: 'dc',
    conductor: 'Cu',
    lengthM: inverter.dcCable.lengthM,
    crossSectionMm2,
    limitPercent: max,
  };
  const { dropPercent: value, limitStatus: status } = calculateCableDrop(cable);
  return createCheck('dcDrop', inputContext, { value, max, status, values: { cable }, findFix });
}

function checkAmpacity(context, { code, requirementKey, ampacityA, rating, findFix }) {
  const getRequiredA = (inputContext) => getRequiredAmpacities(inputContext)[requirementKey];
  const inputContext = findGoverningContext(context, listMissingAmpacityFields, getRequiredA);
  const missing = listMissingAmpacityFields(inputContext);
  const value = missing.length > 0 ? null : getRequiredA(inputContext);
  return createCheck(code, inputContext, {
    value,
    max: ampacityA,
    missing,
    values: { rating },
    findFix,
  });
}

/** Checks the DC cable as if it had crossSectionMm2. findFix is optional. */
export function checkDcCableSize(context, crossSectionMm2, findFix) {
  const { system, inverter } = context;
  const rating = rateStringCable({
    ...inverter.dcCable,
    standard: system.standard,
    crossSectionMm2,
    circuitCount: inverter.dcCable.circuitCount ?? getDefaultDcCircuitCount(inverter),
  });
  const ampacityCriteria = [
    { code: 'dcAmpacity', requirementKey: 'deratedA', ampacityA: rating.deratedAmpacityA },
    { code: 'dcTerminals', requirementKey: 'terminalA', ampacityA: rating.terminalAmpacityA },
  ].filter(({ ampacityA }) => ampacityA !== null);
  return [
    checkDrop(context, crossSectionMm2, findFix),
    ...ampacityCriteria.map((criterion) =>
      checkAmpacity(context, { ...criterion, rating, findFix }),
    ),
  ];
}

/** Returns the smallest DC cable size that passes isCandidate and violates no check, or null. */
export function findDcCableSize(context, isCandidate) {
  const isSuitable = (sizeMm2) => !checkDcCableSize(context, sizeMm2).some(isViolated);
  return getStringCableSizes(context.system.standard).filter(isCandidate).find(isSuitable) ?? null;
}

/** Checks drop and ampacity of an inverter's DC cable, each on the input that loads it most. */
export function checkDcCable(context) {
  const installedSizeMm2 = context.inverter.dcCable.crossSectionMm2;
  const findFix = memoizeLast(() => {
    const crossSectionMm2 = findDcCableSize(context, (sizeMm2) => sizeMm2 > installedSizeMm2);
    return crossSectionMm2 === null ? null : { code: 'setDcCable', values: { crossSectionMm2 } };
  });
  return checkDcCableSize(context, installedSizeMm2, findFix);
}
