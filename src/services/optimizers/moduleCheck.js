import { calculateVoltageAtTemperature } from '../calculations/moduleVoltage';
import { combineStatuses } from '../calculations/status';
import { isAtMost } from '../calculations/tolerance';

function createCheck(quantity, value, limit) {
  if (value === null || limit === null) {
    return { quantity, value, limit, status: null };
  }
  return { quantity, value, limit, status: isAtMost(value, limit) ? 'ok' : 'fail' };
}

/**
 * Checks module power, Voc at minTempC and Isc at STC against the ratings of one optimizer input.
 * Modules on a single input are in series; a dual-input optimizer has one module on each input.
 *
 * @param {object} inputs
 * @param {object} inputs.optimizer Row of the optimizer table.
 * @param {object} inputs.module pmaxW, vocV, iscA and vocCoefficientPercentPerC; each may be null.
 * @param {number} inputs.minTempC
 * @param {number} [inputs.moduleCount] Modules connected to the optimizer.
 * @returns status is 'ok' only if all three quantities were checked.
 */
export function checkModuleAgainstOptimizer({ optimizer, module, minTempC, moduleCount = 1 }) {
  const { pmaxW, vocV, iscA, vocCoefficientPercentPerC } = module;
  const { ratedInputPowerW, maxInputVoltageV, maxShortCircuitCurrentA } = optimizer;
  const inputCount = optimizer.hasDualInput ? 2 : 1;
  const seriesModuleCount = Math.ceil(moduleCount / inputCount);

  const powerW = pmaxW === null ? null : seriesModuleCount * pmaxW;
  const maxPowerW = ratedInputPowerW === null ? null : ratedInputPowerW / inputCount;
  const coldVocV =
    vocV === null || vocCoefficientPercentPerC === null
      ? null
      : calculateVoltageAtTemperature(
          seriesModuleCount * vocV,
          vocCoefficientPercentPerC,
          minTempC,
        );

  const checks = [
    createCheck('power', powerW, maxPowerW),
    createCheck('coldVoc', coldVocV, maxInputVoltageV),
    createCheck('isc', iscA, maxShortCircuitCurrentA),
  ];
  return {
    status: combineStatuses(checks.map((check) => check.status)),
    seriesModuleCount,
    checks,
  };
}
