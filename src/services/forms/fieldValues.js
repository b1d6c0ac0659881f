import { resolveUnit } from '../i18n/units';

const NUMERIC_TYPES = ['number', 'stepper', 'compass'];
const OPTION_TYPES = ['choice', 'select', 'cards'];

export function isNumericField(field) {
  return NUMERIC_TYPES.includes(field.type);
}

export function isOptionField(field) {
  return OPTION_TYPES.includes(field.type);
}

export function findSelectedOption(field) {
  return field.options.find((option) => option.value === field.value) ?? null;
}

/** Returns the input changes that setting field to value causes. */
export function getFieldChanges(field, value) {
  return field.getChanges ? field.getChanges(value) : { [field.id]: value };
}

/**
 * Returns a numeric field's value as editable text. It has no grouping separator, so that
 * deleting the last digit of 4,000 cannot give 4.00.
 */
export function formatInputText(field, i18n) {
  if (field.value === null) {
    return '';
  }
  const { convertFromMetric, inputDecimals } = resolveUnit(field.unit);
  const value = convertFromMetric(field.value);
  return i18n.formatNumber(field.sign === 'negative' ? Math.abs(value) : value, {
    decimals: field.decimals ?? inputDecimals,
    hasGrouping: false,
  });
}

/** Returns an evaluated field's value as read-only text, or null for a field that has none. */
export function formatFieldValue(field, i18n) {
  if (field.valueText !== undefined) {
    return field.valueText;
  }
  if (isNumericField(field)) {
    const decimals = field.decimals ?? resolveUnit(field.unit).inputDecimals;
    return field.value === null
      ? (field.placeholder ?? null)
      : i18n.formatQuantity(field.value, field.unit, { decimals });
  }
  if (isOptionField(field)) {
    return findSelectedOption(field)?.label ?? null;
  }
  if (field.type === 'switch') {
    return field.value ? i18n.t('common.values.yes') : i18n.t('common.values.no');
  }
  return field.type === 'text' && field.value ? field.value : null;
}
