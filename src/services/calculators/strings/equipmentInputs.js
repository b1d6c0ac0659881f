/** The inputs that choosing equipment sets in each string tool. An unknown spec clears its input. */
import { DEFAULT_VMP_COEFFICIENT_PERCENT_PER_C } from '../../calculations/stringVoltage';

export function getVoltageInputsOfModule(specs) {
  return {
    vocV: specs.vocV,
    vmpV: specs.vmpV,
    vocCoefficientPercentPerC: specs.vocCoefficientPercentPerC,
    vmpCoefficientPercentPerC:
      specs.pmaxCoefficientPercentPerC ?? DEFAULT_VMP_COEFFICIENT_PERCENT_PER_C,
    maxSystemVoltageV: specs.maxSystemVoltageV,
  };
}

export function getVoltageInputsOfInverter({ maxDcVoltageV, mpptMinV, mpptMaxV }) {
  return { maxDcVoltageV, mpptMinV, mpptMaxV };
}

export function getFuseInputsOfModule({ iscA = null, maxSeriesFuseA = null } = {}) {
  return { iscA, maxSeriesFuseA };
}

export function getFuseInputsOfInverter({ maxIscPerMpptA = null } = {}) {
  return { maxInverterIscA: maxIscPerMpptA };
}
