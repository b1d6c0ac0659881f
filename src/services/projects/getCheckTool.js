import {
  getFuseInputsOfInverter,
  getFuseInputsOfModule,
  getVoltageInputsOfInverter,
  getVoltageInputsOfModule,
} from '../calculators/strings/equipmentInputs';
import { findSystemPart, getAcSystem, hasRegulatedStrings } from './systemModel';

const TOOL_IDS_BY_CHECK_CODE = {
  coldVoc: 'stringVoltage',
  mpptMin: 'stringVoltage',
  mpptMax: 'stringVoltage',
  stringFuse: 'stringFuse',
  dcDrop: 'voltageDrop',
  acRise: 'voltageRise',
  acAmpacity: 'cableBreaker',
  acTerminals: 'cableBreaker',
  breakerRating: 'cableBreaker',
  cableProtection: 'cableBreaker',
  busbar: 'busbar',
};

function getToolInputs(toolId, check, system) {
  const { standard, countryCode, minTempC, maxTempC, supply } = system;
  const { inverter, input } = findSystemPart(system, check);
  switch (toolId) {
    case 'stringVoltage':
      return {
        standard,
        minTempC,
        maxTempC,
        moduleCount: check.values.moduleCount,
        ...getVoltageInputsOfModule(input.module.specs),
        ...getVoltageInputsOfInverter(inverter.equipment.specs),
      };
    case 'stringFuse':
      return {
        standard,
        stringCount: input.stringCount,
        ...getFuseInputsOfModule(input.module.specs),
        ...getFuseInputsOfInverter(inverter.equipment.specs),
      };
    case 'busbar':
      return {
        system: getAcSystem(supply.phaseCount),
        voltageV: supply.voltageV,
        loadInput: 'current',
        currentA: check.values.currentA,
        busbarA: supply.busbarA,
        mainBreakerA: supply.mainFuseA,
      };
    default:
      return { ...check.values.cable, countryCode, loadInput: 'current' };
  }
}

/** Returns the calculator behind a check as { toolId, inputs }, or null if there is none. */
export function getCheckTool(check, system) {
  const toolId = TOOL_IDS_BY_CHECK_CODE[check.code];
  const isOutsideFuseRules =
    toolId === 'stringFuse' && hasRegulatedStrings(findSystemPart(system, check).inverter);
  if (toolId === undefined || check.status === null || isOutsideFuseRules) {
    return null;
  }
  return { toolId, inputs: getToolInputs(toolId, check, system) };
}
