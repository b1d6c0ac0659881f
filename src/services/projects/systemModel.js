import { sumValues } from '../calculations/arithmetic';
import { convertPower } from '../calculations/power';
import { getPhaseVoltage } from '../calculations/supplies';
import { isSolarEdge } from '../optimizers/isSolarEdge';
import { hasRegulatedStringVoltage } from '../optimizers/stringCheck';

/** Up to this line-to-line voltage, a single-phase inverter connects between two phases. */
const MAX_TWO_PHASE_VOLTAGE_V = 240;

/** Returns value × factor, or null if value is unknown. */
export function scaleValue(value, factor) {
  return value === null ? null : value * factor;
}

/** Returns the sum of values, or null if one of them is unknown. */
export function sumKnownValues(values) {
  return values.includes(null) ? null : sumValues(values);
}

export function isSameEquipment(first, second) {
  return (
    first.manufacturer === second.manufacturer &&
    first.model === second.model &&
    Object.keys(first.specs).every((key) => first.specs[key] === second.specs[key])
  );
}

export function getModuleCount(inputs) {
  return sumValues(inputs.map((input) => input.moduleCount * input.stringCount));
}

export function getStringCount(inputs) {
  return sumValues(inputs.map((input) => input.stringCount));
}

/** Returns the STC power of inputs in W, or null if a module's power is unknown. */
export function getArrayPowerW(inputs) {
  return sumKnownValues(
    inputs.map((input) => scaleValue(input.module.specs.pmaxW, getModuleCount([input]))),
  );
}

/** Returns the number of microinverters in a branch; 1 for any other topology. */
export function getUnitCount({ topology, inputs, modulesPerUnit }) {
  return topology === 'micro' ? Math.ceil(getModuleCount(inputs) / modulesPerUnit) : 1;
}

/** Returns whether the inverter, not the sum of the module voltages, sets the string voltage. */
export function hasRegulatedStrings({ equipment, optimizer }) {
  if (optimizer === null) {
    return false;
  }
  // A SolarEdge pair regulates even if the optimizer table lacks the model.
  return hasRegulatedStringVoltage(optimizer) || [equipment, optimizer].every(isSolarEdge);
}

/** Returns the context that checks and layout functions take. Those of one input add `input`. */
export function createInverterContext(system, inverter) {
  return { system, inverter, isRegulated: hasRegulatedStrings(inverter) };
}

/** Returns the parts of groups that hold the modules from startIndex up to endIndex. */
export function sliceModuleGroups(groups, startIndex, endIndex) {
  let groupStartIndex = 0;
  return groups.flatMap((group) => {
    const groupEndIndex = groupStartIndex + group.moduleCount;
    const moduleCount = Math.min(groupEndIndex, endIndex) - Math.max(groupStartIndex, startIndex);
    groupStartIndex = groupEndIndex;
    return moduleCount > 0 ? [{ ...group, moduleCount }] : [];
  });
}

export function sumModuleCounts(roofFaces) {
  return sumValues(roofFaces.map((face) => face.moduleCount));
}

/**
 * Returns { moduleCount, tiltDeg, azimuthDeg } for each roof face that has modules of input.
 * The input's own face has the modules that otherFaces leave.
 */
export function getRoofFaces(input) {
  const { tiltDeg, azimuthDeg, otherFaces } = input;
  const totalCount = getModuleCount([input]);
  const moduleCount = Math.max(totalCount - sumModuleCounts(otherFaces), 0);
  return sliceModuleGroups([{ moduleCount, tiltDeg, azimuthDeg }, ...otherFaces], 0, totalCount);
}

export function getAcSystem(phaseCount) {
  return phaseCount === 3 ? 'ac3' : 'ac1';
}

/** Returns the circuit voltage and the loaded phases (1 to 3) of an inverter on supply. */
function getConnection(phaseCount, phaseNumber, supply) {
  if (supply.phaseCount === 1) {
    return { voltageV: supply.voltageV, phaseNumbers: [1] };
  }
  if (phaseCount === 3) {
    return { voltageV: supply.voltageV, phaseNumbers: [1, 2, 3] };
  }
  if (supply.voltageV <= MAX_TWO_PHASE_VOLTAGE_V) {
    return { voltageV: supply.voltageV, phaseNumbers: [phaseNumber, (phaseNumber % 3) + 1] };
  }
  const voltageV = getPhaseVoltage({ system: 'ac3', voltageV: supply.voltageV });
  return { voltageV, phaseNumbers: [phaseNumber] };
}

/** Returns the inverter's phase count. Only a single-phase supply implies an unknown one. */
export function getPhaseCount(inverter, supply) {
  return inverter.equipment.specs.phaseCount ?? (supply.phaseCount === 1 ? 1 : null);
}

/**
 * Returns the AC output of an inverter or a microinverter branch.
 *
 * @returns {object} currentA is the rated maximum or, if that is unknown,
 *   ratedPowerCurrentA. It is null if the phase count is unknown or exceeds the supply's.
 */
export function getAcOutput(inverter, supply) {
  const { acPowerW, maxAcCurrentA } = inverter.equipment.specs;
  const unitCount = getUnitCount(inverter);
  const phaseCount = getPhaseCount(inverter, supply);
  const system = getAcSystem(phaseCount);
  const { voltageV, phaseNumbers } = getConnection(phaseCount, inverter.phaseNumber, supply);
  const powerW = scaleValue(acPowerW, unitCount);
  const ratedPowerCurrentA =
    powerW === null ? null : convertPower({ system, voltageV, powerW }).currentA;
  const isConnectable = phaseCount !== null && phaseCount <= supply.phaseCount;
  return {
    system,
    voltageV,
    phaseNumbers,
    powerW,
    ratedPowerCurrentA,
    currentA: isConnectable ? (scaleValue(maxAcCurrentA, unitCount) ?? ratedPowerCurrentA) : null,
  };
}

function listInverterStrings(inverter, inverterNumber) {
  return inverter.inputs.flatMap((input, inputIndex) =>
    Array.from({ length: input.stringCount }, (_, stringIndex) => ({
      id: `${input.id}/${stringIndex + 1}`,
      label: `${inverterNumber}.${inputIndex + 1}.${stringIndex + 1}`,
      inverter,
      input,
      inverterNumber,
      mpptNumber: inputIndex + 1,
      stringNumber: stringIndex + 1,
      optimizerCount:
        inverter.optimizer === null ? null : Math.ceil(input.moduleCount / inverter.modulesPerUnit),
    })),
  );
}

/** Returns every physical string. Its id lasts as long as its input, whatever else is edited. */
export function listStrings(system) {
  return system.inverters.flatMap((inverter, index) =>
    inverter.topology === 'micro' ? [] : listInverterStrings(inverter, index + 1),
  );
}

/** Returns the inverter and the input that path names by id; each is null if there is none. */
export function findSystemPart(system, { inverterId, inputId }) {
  const inverter = system.inverters.find(({ id }) => id === inverterId) ?? null;
  return { inverter, input: inverter?.inputs.find(({ id }) => id === inputId) ?? null };
}

/** system is null in a project that has none yet. */
export function hasInverters(system) {
  return system !== null && system.inverters.length > 0;
}
