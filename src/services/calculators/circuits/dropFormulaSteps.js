import {
  calculateCableDrop,
  CONDUCTOR_PROPERTIES,
  getConductorTemp,
  getReactiveFactor,
  getResistivity,
  hasReactiveDrop,
  REACTANCE_OHM_PER_M,
  REFERENCE_TEMP_C,
} from '../../calculations/cableDrop';
import { CIRCULAR_MILS_PER_MM2, getNecSize } from '../../calculations/conductorSizes';
import { getLoadedConductorCount } from '../../calculations/supplies';
import { getLengthUnit } from '../../i18n/units';
import { formatDropPercent } from './formatDropPercent';

const METRES_PER_FOOT = getLengthUnit('nec').convertToMetric(1);

/** Each standard's customary way to write the formula: ρ with m and mm², or K with ft and cmil. */
const NOTATIONS = {
  iec: { symbol: 'ρ', unit: 'Ω·mm²/m', metresPerLengthUnit: 1, areaUnitsPerMm2: 1, decimals: 5 },
  nec: {
    symbol: 'K',
    unit: 'Ω·cmil/ft',
    metresPerLengthUnit: METRES_PER_FOOT,
    areaUnitsPerMm2: CIRCULAR_MILS_PER_MM2,
    decimals: 2,
  },
};

/** Returns the formula's operands as text, in the notation of cable.standard. */
function formatOperands(cable, { formatNumber }) {
  const { metresPerLengthUnit, areaUnitsPerMm2, decimals } = NOTATIONS[cable.standard];
  const formatResistivity = (resistivity) =>
    formatNumber(resistivity * areaUnitsPerMm2 * metresPerLengthUnit, { decimals });
  const necSize = cable.standard === 'nec' ? getNecSize(cable.crossSectionMm2) : null;
  return {
    length: formatNumber(cable.lengthM / metresPerLengthUnit),
    current: formatNumber(cable.currentA),
    area: formatNumber(necSize?.circularMils ?? cable.crossSectionMm2 * areaUnitsPerMm2),
    resistivity: formatResistivity(getResistivity(cable)),
    referenceResistivity: formatResistivity(CONDUCTOR_PROPERTIES[cable.conductor].resistivity),
    reactance: formatNumber(REACTANCE_OHM_PER_M * metresPerLengthUnit, { decimals: 7 }),
    activeFactor: formatNumber(cable.powerFactor ?? 1, { decimals: 3 }),
    reactiveFactor: formatNumber(getReactiveFactor(cable), { decimals: 3 }),
  };
}

/** Writes the drop expression with operands that are either symbols or numbers. */
function writeDropExpression(cable, operands) {
  const { length, current, area, resistivity, reactance, activeFactor, reactiveFactor } = operands;
  const isThreePhase = cable.system === 'ac3';
  const resistiveTerm = isThreePhase
    ? `${resistivity} × ${activeFactor} / ${area}`
    : `${resistivity} / ${area}`;
  const impedance = hasReactiveDrop(cable)
    ? `(${resistiveTerm} + ${reactance} × ${reactiveFactor})`
    : resistiveTerm;
  return `ΔU = ${isThreePhase ? '√3' : '2'} × ${length} × ${current} × ${impedance}`;
}

function getResistivitySteps(cable, operands, { t, formatNumber }) {
  const tempC = getConductorTemp(cable);
  if (tempC === REFERENCE_TEMP_C) {
    return [];
  }
  const { symbol, unit } = NOTATIONS[cable.standard];
  const coefficient = formatNumber(CONDUCTOR_PROPERTIES[cable.conductor].coefficientPerC, {
    decimals: 5,
  });
  return [
    {
      label: t('circuits.formulas.resistivity'),
      formula: `${symbol} = ${symbol}₂₀ × (1 + α × (T − ${REFERENCE_TEMP_C} °C))`,
      substitution: `${symbol} = ${operands.referenceResistivity} × (1 + ${coefficient} × (${formatNumber(tempC)} − ${REFERENCE_TEMP_C})) = ${operands.resistivity} ${unit}`,
    },
  ];
}

/** Returns the step that gives ΔU in volts, under label. */
export function getDropStep(cable, label, i18n) {
  const symbols = {
    length: 'L',
    current: 'I',
    area: 'A',
    resistivity: NOTATIONS[cable.standard].symbol,
    reactance: 'X',
    activeFactor: 'cos φ',
    reactiveFactor: 'sin φ',
  };
  const drop = i18n.formatQuantity(calculateCableDrop(cable).dropV, 'V');
  return {
    label,
    formula: writeDropExpression(cable, symbols),
    substitution: `${writeDropExpression(cable, formatOperands(cable, i18n))} = ${drop}`,
  };
}

/** Returns the steps for ΔU in volts and percent, the loss and the temperature correction. */
export function getDropFormulaSteps(cable, label, i18n) {
  const { t, formatNumber, formatQuantity } = i18n;
  const { dropV, dropPercent, lossW } = calculateCableDrop(cable);
  const operands = formatOperands(cable, i18n);
  const conductorCount = getLoadedConductorCount(cable.system);
  return [
    getDropStep(cable, label, i18n),
    {
      label: t('circuits.formulas.percent'),
      formula: 'ΔU% = ΔU / U × 100',
      substitution: `ΔU% = ${formatNumber(dropV)} / ${formatNumber(cable.voltageV)} × 100 = ${formatDropPercent(dropPercent, cable.limitPercent, i18n)}`,
    },
    {
      label: t('circuits.results.loss'),
      formula: `P = I² × ${conductorCount} × L × ${NOTATIONS[cable.standard].symbol} / A`,
      substitution: `P = ${operands.current}² × ${conductorCount} × ${operands.length} × ${operands.resistivity} / ${operands.area} = ${formatQuantity(lossW, 'W', { decimals: 1 })}`,
    },
    ...getResistivitySteps(cable, operands, i18n),
  ];
}
