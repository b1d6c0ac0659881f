import { CONTINUOUS_LOAD_FACTOR } from '../../calculations/breakers';
import { getRequiredAmpacityFactor } from '../../calculations/circuitCriteria';
import { SOLAR_INSULATION } from '../../calculations/iecRating';
import { getDropStep } from './dropFormulaSteps';

const AMPACITY_FORMAT = { decimals: 1, rounding: 'down' };

function getBreakerStep(
  { breakerRule, currentA },
  { minBreakerA, breakerA },
  { t, formatNumber, formatQuantity },
) {
  const writeRule = (current) =>
    ({
      eu80: `In ≥ ${current} / ${formatNumber(1 / CONTINUOUS_LOAD_FACTOR)}`,
      us125: `In ≥ ${formatNumber(CONTINUOUS_LOAD_FACTOR)} × ${current}`,
      none: `In ≥ ${current}`,
    })[breakerRule];
  const minimum = formatQuantity(minBreakerA, 'A', { rounding: 'up' });
  const inequality =
    breakerRule === 'none'
      ? writeRule(minimum)
      : `${writeRule(formatNumber(currentA, { decimals: 3 }))} = ${minimum}`;
  const selection = breakerA === null ? '' : ` → ${formatQuantity(breakerA, 'A')}`;
  return {
    label: t('circuits.sizing.breaker'),
    formula: writeRule('I'),
    substitution: `${inequality}${selection}`,
  };
}

function getAmpacitySource({ standard, insulation }) {
  if (standard === 'nec') {
    return 'NEC 310.16, 90 °C';
  }
  return insulation === SOLAR_INSULATION ? 'EN 50618' : 'IEC 60364-5-52';
}

/** Returns the step that derates a cable; rating is its rateCable result. */
export function getAmpacityStep(cable, rating, { t, formatNumber, formatQuantity }) {
  const factors = [rating.baseAmpacityA, rating.temperatureFactor, rating.groupingFactor];
  const product = factors.map((factor) => formatNumber(factor)).join(' × ');
  return {
    label: t('circuits.formulas.ampacity', { source: getAmpacitySource(cable) }),
    formula: t('circuits.formulas.ampacityRule'),
    substitution: `Iz = ${product} = ${formatQuantity(rating.deratedAmpacityA, 'A', AMPACITY_FORMAT)}`,
  };
}

/** Adds the comparison with the current that the derated cable must carry. */
function getAmpacityCheckStep(inputs, { rating }, i18n) {
  const step = getAmpacityStep(inputs, rating, i18n);
  const factor = getRequiredAmpacityFactor(inputs);
  const comparison = factor === 1 ? '≥' : `≥ ${i18n.formatNumber(factor)} ×`;
  return {
    ...step,
    formula: `${step.formula} ${comparison} I`,
    substitution: `${step.substitution} ${comparison} ${i18n.formatQuantity(inputs.currentA, 'A')}`,
  };
}

function getIecSteps({ currentA }, { breakerA, rating }, i18n) {
  const { t, formatQuantity } = i18n;
  const isCapped = rating.protectionRule === 'countryCap';
  return [
    {
      label: t('circuits.formulas.protection', { source: 'IEC 60364-4-43' }),
      formula: isCapped ? t('circuits.formulas.countryCapRule') : 'I ≤ In ≤ Iz',
      substitution: `${formatQuantity(currentA, 'A')} ≤ ${formatQuantity(breakerA, 'A')} ≤ ${formatQuantity(rating.protectionLimitA, 'A', AMPACITY_FORMAT)}`,
    },
  ];
}

function getNecSteps({ currentA }, { breakerA, rating }, i18n) {
  const { t, formatNumber, formatQuantity } = i18n;
  const factor = formatNumber(CONTINUOUS_LOAD_FACTOR);
  const isSmallConductor = rating.protectionRule === 'smallConductor';
  return [
    {
      label: t('circuits.formulas.terminals', { source: 'NEC 690.8(B)' }),
      formula: t('circuits.formulas.terminalRule', {
        factor,
        temperature: formatQuantity(rating.terminalTempC, '°C'),
      }),
      substitution: `${factor} × ${formatNumber(currentA, { decimals: 3 })} = ${formatQuantity(currentA * CONTINUOUS_LOAD_FACTOR, 'A', { rounding: 'up' })} ≤ ${formatQuantity(rating.terminalAmpacityA, 'A')}`,
    },
    {
      label: t('circuits.formulas.protection', {
        source: isSmallConductor ? 'NEC 240.4(D)' : 'NEC 240.4',
      }),
      formula: isSmallConductor
        ? t('circuits.formulas.smallConductorRule')
        : t('circuits.formulas.nextRatingRule'),
      substitution: `${formatQuantity(breakerA, 'A')} ≤ ${formatQuantity(rating.maxBreakerA, 'A')}`,
    },
  ];
}

/** Returns the formula steps of Cable & breaker. */
export function getSizingFormulaSteps(inputs, result, i18n) {
  const { crossSectionMm2 } = result;
  const breakerStep = getBreakerStep(inputs, result, i18n);
  if (crossSectionMm2 === null) {
    return [breakerStep];
  }
  const getStandardSteps = inputs.standard === 'nec' ? getNecSteps : getIecSteps;
  return [
    breakerStep,
    getAmpacityCheckStep(inputs, result, i18n),
    ...getStandardSteps(inputs, result, i18n),
    getDropStep({ ...inputs, crossSectionMm2 }, i18n.t('common.tools.voltageDrop'), i18n),
  ];
}
