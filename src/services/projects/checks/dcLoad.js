import { MAX_CURRENT_FACTOR } from '../../calculations/inputCurrent';
import { CONTINUOUS_LOAD_FACTOR } from '../../calculations/breakers';
import { listMissingFields } from './createCheck';

function getStringsPerCable({ inverter, input }) {
  return inverter.dcCable.isShared ? input.stringCount : 1;
}

/** Returns the unknown values that getOperatingPoint needs. */
export function listMissingOperatingFields({ inverter, input, isRegulated }) {
  if (!isRegulated) {
    return listMissingFields('module', input.module.specs, ['vmpV', 'impA']);
  }
  return [
    ...listMissingFields('module', input.module.specs, ['pmaxW']),
    ...listMissingFields('setup', inverter, ['stringVoltageV']),
  ];
}

/** Returns the voltage and the current of the DC cable of one input at STC. */
export function getOperatingPoint(context) {
  const { inverter, input, isRegulated } = context;
  const { pmaxW, vmpV, impA } = input.module.specs;
  const voltageV = isRegulated ? inverter.stringVoltageV : input.moduleCount * vmpV;
  const stringCurrentA = isRegulated ? (input.moduleCount * pmaxW) / voltageV : impA;
  return { voltageV, currentA: stringCurrentA * getStringsPerCable(context) };
}

/** Returns the unknown values that getRequiredAmpacities needs. */
export function listMissingAmpacityFields({ inverter, input, isRegulated }) {
  return isRegulated
    ? listMissingFields('optimizer', inverter.optimizer.specs, ['maxOutputCurrentA'])
    : listMissingFields('module', input.module.specs, ['iscA']);
}

/**
 * Returns the ampacities that the DC cable of one input needs: deratedA as installed, and
 * terminalA before derating (NEC 690.8(B)). Both cover the current that the other strings feed
 * into a fault, which a string fuse limits to its rating.
 */
export function getRequiredAmpacities(context) {
  const { inverter, input, isRegulated } = context;
  const maxStringCurrentA = isRegulated
    ? inverter.optimizer.specs.maxOutputCurrentA
    : MAX_CURRENT_FACTOR * input.module.specs.iscA;
  const maxCurrentA = maxStringCurrentA * getStringsPerCable(context);
  const faultCurrentA = input.fuseA ?? maxStringCurrentA * (input.stringCount - 1);
  return {
    deratedA: Math.max(maxCurrentA, faultCurrentA),
    terminalA: Math.max(CONTINUOUS_LOAD_FACTOR * maxCurrentA, faultCurrentA),
  };
}
