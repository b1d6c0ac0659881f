import { sizeCircuit } from '../../calculations/circuitSizing';
import { getMaxArrayPowerW } from '../../calculations/inverterFit';
import { roundDown } from '../../calculations/tolerance';
import { getAcCircuit, listMissingOutputFields } from '../checks/acCircuitChecks';
import { listMissingFields } from '../checks/createCheck';
import { checkDcCable, findDcCableSize, getDcCircuit } from '../checks/dcCableChecks';
import { checkInverter } from '../checks/inverterChecks';
import { checkInput } from '../checkSystem';
import { createInput, createInverter, getUsualDcCableSize } from '../createSystem';
import { createInverterContext, sumModuleCounts } from '../systemModel';
import { arrangeBranches, arrangeStrings } from './arrangeModules';

/** A layout can do without these values; the checks that need them then read "Not checked". */
const OPTIONAL_FIELDS = [
  'mpptMaxV',
  'maxInputCurrentPerMpptA',
  'maxIscPerMpptA',
  'minStringModuleCount',
];

/** Returns the checks of a single module on the inverter: what they find, no split can change. */
function checkPairing(context) {
  const { inverter } = context;
  const input = { ...context.input, moduleCount: inverter.modulesPerUnit, otherFaces: [] };
  const pairing = { ...context, inverter: { ...inverter, inputs: [input] }, input };
  return [
    ...checkInverter(pairing),
    ...checkInput(pairing),
    ...(inverter.topology === 'micro' ? [] : checkDcCable(pairing)),
  ];
}

function listMissingLayoutFields(context, pairingChecks) {
  const { topology, equipment, acCable } = context.inverter;
  // Microinverters form branches whatever their input ratings are.
  const isRequired = (check) => topology !== 'micro' || check.stage !== 'array';
  const missing = [
    ...pairingChecks.filter(isRequired).flatMap((check) => check.missing),
    ...listMissingFields('acCircuit', acCable, ['lengthM']),
    ...listMissingOutputFields(context),
    ...listMissingFields('inverter', equipment.specs, topology === 'micro' ? [] : ['mpptCount']),
  ].filter(({ field }) => !OPTIONAL_FIELDS.includes(field));
  return [...new Map(missing.map((item) => [`${item.target}/${item.field}`, item])).values()];
}

/** Returns the reason why no arrangement of the draft's modules can be valid, or null. */
function findEquipmentProblem(context) {
  const { inverter, input } = context;
  const pairingChecks = checkPairing(context);
  const failedCheck = pairingChecks.find(
    ({ status, code, stage }) =>
      status === 'fail' && code !== 'stringLength' && stage !== 'dcCable',
  );
  if (failedCheck) {
    return { code: 'equipmentMismatch', values: { check: failedCheck } };
  }
  const missing = listMissingLayoutFields(context, pairingChecks);
  if (missing.length > 0) {
    return { code: 'missingValues', values: { missing } };
  }
  const maxModuleCount = roundDown(
    getMaxArrayPowerW(inverter.equipment.specs) / input.module.specs.pmaxW,
  );
  if (inverter.topology !== 'micro' && input.moduleCount > maxModuleCount) {
    const code = inverter.equipment.specs.maxPvPowerW === null ? 'ratioTooHigh' : 'tooManyModules';
    return { code, values: { maxModuleCount } };
  }
  return null;
}

/** Returns inverter with the smallest suitable cables and breaker; a size is null if none is. */
function sizeCables(system, inverter) {
  const context = createInverterContext(system, inverter);
  const usualSizeMm2 = getUsualDcCableSize(system.standard);
  const dcSizeMm2 =
    inverter.topology === 'micro'
      ? usualSizeMm2
      : findDcCableSize(getDcCircuit(context), (sizeMm2) => sizeMm2 >= usualSizeMm2);
  const { crossSectionMm2, breakerA } = sizeCircuit(getAcCircuit(context));
  return {
    ...inverter,
    dcCable: { ...inverter.dcCable, crossSectionMm2: dcSizeMm2 },
    acCable: { ...inverter.acCable, crossSectionMm2 },
    breakerA,
  };
}

function findCableProblem({ dcCable, acCable, breakerA, maxBreakerA }) {
  if (dcCable.crossSectionMm2 === null) {
    return { code: 'noDcCable', values: {} };
  }
  if (acCable.crossSectionMm2 === null) {
    return { code: 'noAcCable', values: {} };
  }
  if (breakerA > (maxBreakerA ?? Infinity)) {
    return { code: 'breakerAboveMax', values: { breakerA, maxBreakerA } };
  }
  return null;
}

function createFailure(problem) {
  return { inverters: [], problem };
}

/**
 * Suggests the string split, the cable sizes and the breaker for one inverter model.
 *
 * @param {object} system Provides the supply, the standard and the limits.
 * @param {object} request
 * @param {object} request.module Equipment.
 * @param {object[]} request.roofFaces Each has moduleCount, tiltDeg and azimuthDeg.
 * @param {object} request.inverter Fields for createInverter, with both cable lengths.
 * @returns {object} inverters has one element, or one per microinverter branch. If no layout is
 *   valid, it is empty and problem is { code, values }.
 */
export function suggestLayout(system, { module, roofFaces, inverter: inverterFields }) {
  const [firstFace, ...otherFaces] = roofFaces;
  const moduleCount = sumModuleCounts(roofFaces);
  const input = createInput({ ...firstFace, module, moduleCount, otherFaces });
  const draft = createInverter(system.standard, { ...inverterFields, inputs: [input] });
  const context = { ...createInverterContext(system, draft), input };

  const equipmentProblem = findEquipmentProblem(context);
  if (equipmentProblem) {
    return createFailure(equipmentProblem);
  }
  const arrangement =
    draft.topology === 'micro' ? arrangeBranches(context) : arrangeStrings(context);
  if (arrangement.problem) {
    return createFailure(arrangement.problem);
  }
  const inverters = arrangement.inverters.map((inverter) => sizeCables(system, inverter));
  const cableProblem = inverters.map(findCableProblem).find((problem) => problem !== null);
  return cableProblem ? createFailure(cableProblem) : { inverters, problem: null };
}
