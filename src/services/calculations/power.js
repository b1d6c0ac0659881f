import { findThreePhaseSupply } from './supplies';

/** Flags a three-phase voltageV that equals a nominal line-to-neutral voltage. */
function getVoltageBasisFindings(system, voltageV) {
  const supply = system === 'ac3' ? findThreePhaseSupply(voltageV) : null;
  if (!supply) {
    return [];
  }
  return [
    {
      code: 'possiblePhaseVoltage',
      severity: 'info',
      values: { voltageV, lineVoltageV: supply.voltageV },
      fix: { voltageV: supply.voltageV },
    },
  ];
}

/**
 * Derives the missing one of powerW, voltageV and currentA from P = k × U × I × cos φ, where k is
 * √3 for 'ac3' and otherwise 1. Three-phase voltageV is line-to-line. DC ignores powerFactor.
 */
export function convertPower(inputs) {
  const { system } = inputs;
  const givenCount = [inputs.powerW, inputs.voltageV, inputs.currentA].filter(
    Number.isFinite,
  ).length;
  if (givenCount !== 2) {
    throw new RangeError(
      `Two of powerW, voltageV and currentA are required, received ${givenCount}`,
    );
  }
  const powerFactor = system === 'dc' ? 1 : (inputs.powerFactor ?? 1);
  const factor = (system === 'ac3' ? Math.sqrt(3) : 1) * powerFactor;
  const powerW = inputs.powerW ?? factor * inputs.voltageV * inputs.currentA;
  return {
    powerW,
    voltageV: inputs.voltageV ?? powerW / (factor * inputs.currentA),
    currentA: inputs.currentA ?? powerW / (factor * inputs.voltageV),
    apparentPowerVa: powerW / powerFactor,
    status: null,
    findings: getVoltageBasisFindings(system, inputs.voltageV),
  };
}
