import { calculateStringVoltage, NEC_DWELLING_MAX_VOLTAGE_V } from '../calculations/stringVoltage';

/** NEC 690.7: maximum PV system voltage by the type of site. */
export const NEC_MAX_VOLTAGES_V = {
  dwelling: NEC_DWELLING_MAX_VOLTAGE_V,
  otherBuilding: 1000,
  ground: 1500,
};

/** The lowest maximum system voltage that is common among modules sold under each standard. */
const COMMON_SYSTEM_VOLTAGES_V = { iec: 1000, nec: 600 };

/** Returns whether voltageV is too high to pass without the module's maxSystemVoltageV. */
export function requiresSystemVoltage(voltageV, standard) {
  return voltageV > COMMON_SYSTEM_VOLTAGES_V[standard];
}

/** Returns the lowest known limit on cold Voc as { source, limitV }, or null if none is known. */
export function getColdVocLimit({ system, inverter, input }) {
  const siteLimitV = system.standard === 'nec' ? NEC_MAX_VOLTAGES_V[system.siteType] : null;
  const [lowestLimit = null] = [
    { source: 'inverter', limitV: inverter.equipment.specs.maxDcVoltageV },
    { source: 'module', limitV: input.module.specs.maxSystemVoltageV },
    { source: 'site', limitV: siteLimitV },
  ]
    .filter(({ limitV }) => limitV !== null)
    .sort((first, second) => first.limitV - second.limitV);
  return lowestLimit;
}

/** Returns the modules in series on one inverter input. A microinverter has one per input. */
export function getSeriesModuleCount({ inverter, input }) {
  return inverter.topology === 'micro' ? 1 : input.moduleCount;
}

/** Returns the calculateStringVoltage result for an input, or null if its cold Voc is unknown. */
export function calculateVoltageWindow(context) {
  const { system, inverter, input } = context;
  const { vocV, vmpV, vocCoefficientPercentPerC, pmaxCoefficientPercentPerC } = input.module.specs;
  if (vocV === null || vocCoefficientPercentPerC === null) {
    return null;
  }
  return calculateStringVoltage({
    standard: system.standard,
    moduleCount: getSeriesModuleCount(context),
    vocV,
    vmpV,
    vocCoefficientPercentPerC,
    vmpCoefficientPercentPerC: pmaxCoefficientPercentPerC,
    minTempC: system.minTempC,
    maxTempC: system.maxTempC,
    maxDcVoltageV: getColdVocLimit(context)?.limitV,
    mpptMinV: inverter.equipment.specs.mpptMinV,
    mpptMaxV: inverter.equipment.specs.mpptMaxV,
  });
}
