/** The field of a voltage coefficient. One typed in another unit can understate cold Voc. */
import { isAtLeast, isAtMost, roundDown } from '../../calculations/tolerance';
import { SPEC_LIMITS } from '../../equipment/specRules';
import { getRatingField } from './ratingFields';

const VALID_RANGE = SPEC_LIMITS.vocCoefficientPercentPerC;
/** The voltage coefficients of commercial modules, in %/°C. */
const TYPICAL_RANGE = { min: -0.6, max: -0.2 };
const VOLTS_BY_UNIT = { 'V/°C': 1, 'mV/°C': 0.001 };

function isInRange(value, { min, max }) {
  return isAtLeast(value, min) && isAtMost(value, max);
}

/**
 * Returns { unit, percentPerC } if coefficient is atypical in %/°C but typical in V/°C or mV/°C,
 * else null. percentPerC is rounded to three decimals, toward the higher cold voltage.
 *
 * @param {?number} coefficient
 * @param {?number} stcVoltageV The Voc or Vmp that coefficient applies to.
 */
export function findUnitMismatch(coefficient, stcVoltageV) {
  if (coefficient === null || stcVoltageV === null || isInRange(coefficient, TYPICAL_RANGE)) {
    return null;
  }
  const conversions = Object.entries(VOLTS_BY_UNIT).map(([unit, voltsPerUnit]) => {
    const percentPerC = (100 * coefficient * voltsPerUnit) / stcVoltageV;
    return { unit, percentPerC: roundDown(percentPerC * 1000) / 1000 };
  });
  return conversions.find(({ percentPerC }) => isInRange(percentPerC, TYPICAL_RANGE)) ?? null;
}

/** Returns the message for the result of findUnitMismatch, or null if there is no mismatch. */
export function describeUnitMismatch(coefficient, stcVoltageV, { t, formatNumber }) {
  const mismatch = findUnitMismatch(coefficient, stcVoltageV);
  if (mismatch === null) {
    return null;
  }
  const value = formatNumber(mismatch.percentPerC, { decimals: 3 });
  return t('strings.validation.coefficientUnit', { unit: mismatch.unit, value });
}

/** The field's range admits the mistakes that validateCoefficient refuses with their cause. */
export function getCoefficientField(specKey, coefficient, stcVoltageV, i18n) {
  const hint = describeUnitMismatch(coefficient, stcVoltageV, i18n);
  const min = hint === null ? VALID_RANGE.min : -Infinity;
  return { ...getRatingField(specKey, i18n), min, max: 0, hint };
}

/** Returns the error message for a coefficient outside VALID_RANGE, else null. */
export function validateCoefficient(coefficient, stcVoltageV, i18n) {
  if (isInRange(coefficient, VALID_RANGE)) {
    return null;
  }
  return (
    describeUnitMismatch(coefficient, stcVoltageV, i18n) ??
    i18n.t('strings.validation.coefficientAsFraction')
  );
}
