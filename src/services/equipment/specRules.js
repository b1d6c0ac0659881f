/** The valid range of each numeric spec and the relations between specs. */

// A coefficient above -0.1 is a fraction or V/K typed as a percentage, and understates cold Voc.
const NEGATIVE_COEFFICIENT = { min: -1, max: -0.1, sign: 'negative' };
const DC_VOLTAGE = { min: 1, max: 1500, allowsGrouping: true };
const MODULE_VOLTAGE = { min: 1, max: 300 };
const MODULE_CURRENT = { min: 0.1, max: 40 };
const DIMENSION = { min: 100, max: 6000, allowsGrouping: true };

export const SPEC_LIMITS = {
  pmaxW: { min: 5, max: 1000, allowsGrouping: true },
  vocV: MODULE_VOLTAGE,
  vmpV: MODULE_VOLTAGE,
  iscA: MODULE_CURRENT,
  impA: MODULE_CURRENT,
  vocCoefficientPercentPerC: NEGATIVE_COEFFICIENT,
  iscCoefficientPercentPerC: { min: 0, max: 0.2 },
  pmaxCoefficientPercentPerC: NEGATIVE_COEFFICIENT,
  maxSeriesFuseA: { min: 1, max: 60 },
  maxSystemVoltageV: DC_VOLTAGE,
  lengthMm: DIMENSION,
  widthMm: DIMENSION,

  // The minimum rejects kilowatts typed as watts.
  acPowerW: { min: 100, max: 10000000, allowsGrouping: true },
  maxPvPowerW: { min: 100, max: 20000000, allowsGrouping: true },
  maxAcCurrentA: { min: 0.1, max: 10000 },
  maxDcVoltageV: DC_VOLTAGE,
  mpptMinV: DC_VOLTAGE,
  mpptMaxV: DC_VOLTAGE,
  startVoltageV: DC_VOLTAGE,
  mpptCount: { min: 1, max: 32, isInteger: true },
  maxInputCurrentPerMpptA: { min: 1, max: 10000 },
  maxIscPerMpptA: { min: 1, max: 10000 },

  maxInputW: { min: 50, max: 3000, allowsGrouping: true },
  maxInputVoltageV: MODULE_VOLTAGE,
  maxIscA: MODULE_CURRENT,
  maxOutputCurrentA: MODULE_CURRENT,
  maxOutputVoltageV: MODULE_VOLTAGE,
  modulesPerOptimizer: { min: 1, max: 4, isInteger: true },
};

const MAX_POWER_DEVIATION = 0.04;

/** minRatio is below that of every module in the CEC list, and detects a misplaced decimal point. */
const ORDERED_PAIRS = [
  { key: 'vmpV', upperKey: 'vocV', minRatio: 0.6 },
  { key: 'impA', upperKey: 'iscA', minRatio: 0.7 },
  { key: 'vocV', upperKey: 'maxSystemVoltageV' },
  { key: 'iscA', upperKey: 'maxSeriesFuseA' },
  { key: 'mpptMinV', upperKey: 'mpptMaxV' },
  { key: 'mpptMinV', upperKey: 'maxDcVoltageV' },
  { key: 'startVoltageV', upperKey: 'maxDcVoltageV' },
  { key: 'mpptMaxV', upperKey: 'maxDcVoltageV', allowsEqual: true },
  { key: 'mpptMaxV', upperKey: 'maxInputVoltageV', allowsEqual: true },
  { key: 'maxInputCurrentPerMpptA', upperKey: 'maxIscPerMpptA', allowsEqual: true },
];

function findPairConflict(specs, { key, upperKey, minRatio = 0, allowsEqual = false }) {
  if (!specs[key] || !specs[upperKey]) {
    return null;
  }
  const ratio = specs[key] / specs[upperKey];
  if (ratio > 1 || (ratio === 1 && !allowsEqual)) {
    return { code: allowsEqual ? 'exceeds' : 'notBelow', key, upperKey };
  }
  return ratio < minRatio ? { code: 'tooFarBelow', key, upperKey } : null;
}

function findPowerConflict({ pmaxW, vmpV, impA }) {
  if (!pmaxW || !vmpV || !impA) {
    return null;
  }
  const productW = vmpV * impA;
  const isConsistent = Math.abs(productW / pmaxW - 1) <= MAX_POWER_DEVIATION;
  return isConsistent ? null : { code: 'powerMismatch', key: 'pmaxW', productW };
}

/**
 * Returns the relations that the known values of specs violate.
 *
 * @returns {{ code: string, key: string, upperKey?: string, productW?: number }[]}
 */
export function findSpecConflicts(specs) {
  return [
    ...ORDERED_PAIRS.map((pair) => findPairConflict(specs, pair)),
    findPowerConflict(specs),
  ].filter(Boolean);
}
