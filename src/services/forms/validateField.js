import { isAtLeast, isAtMost } from '../calculations/tolerance';
import { findSelectedOption, isNumericField, isOptionField } from './fieldValues';

function validateNumber(field, { t, formatQuantity }) {
  const { value, min, max, unit, isInteger, type } = field;
  if (min === undefined && isAtMost(value, 0)) {
    return t('common.validation.positive');
  }
  if (min !== undefined && !isAtLeast(value, min)) {
    return t('common.validation.min', { limit: formatQuantity(min, unit, { rounding: 'up' }) });
  }
  if (!isAtMost(value, max)) {
    const limit = formatQuantity(max, unit, { rounding: 'down' });
    return field.maxMessage ?? t('common.validation.max', { limit });
  }
  if ((isInteger || type === 'stepper') && !Number.isInteger(value)) {
    return t('common.validation.integer');
  }
  return null;
}

/** Returns the error message for a field with its value and typedText, or null if it is valid. */
export function validateField(field, i18n) {
  const emptyError = field.isOptional ? null : i18n.t('common.validation.required');
  if (isNumericField(field)) {
    if (field.value !== null) {
      return validateNumber(field, i18n);
    }
    return field.typedText?.trim() ? i18n.t('common.validation.notNumber') : emptyError;
  }
  if (isOptionField(field) && !field.isOptional && !findSelectedOption(field)) {
    return i18n.t('common.validation.choose');
  }
  if (field.type === 'picker' && !field.isOptional && field.value === null) {
    return field.requiredMessage;
  }
  return field.type === 'text' && !field.value?.trim() ? emptyError : null;
}
