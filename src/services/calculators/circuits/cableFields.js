/** Fields that describe a cable. */
import { getDefaultConductorTemp } from '../../calculations/cableDrop';
import { getNecSize } from '../../calculations/conductorSizes';
import { isSameSize } from '../../calculations/tableLookup';
import { getLengthUnit, getTemperatureUnit, resolveUnit } from '../../i18n/units';
import { formatConductorSize } from './formatConductorSize';
import { getDefaultsForInputs } from './supplyFields';

export function getStandardField({ t }) {
  return {
    id: 'standard',
    type: 'choice',
    label: t('circuits.fields.standard.label'),
    tooltip: t('circuits.fields.standard.tooltip'),
    isAdvanced: true,
    options: [
      { value: 'iec', label: t('circuits.fields.standard.iec') },
      { value: 'nec', label: t('circuits.fields.standard.nec') },
    ],
  };
}

export function getLengthField({ standard }, { t }) {
  return {
    id: 'lengthM',
    type: 'number',
    label: t('circuits.fields.length.label'),
    tooltip: t('circuits.fields.length.tooltip'),
    unit: getLengthUnit(standard),
    max: 1000,
    allowsGrouping: true,
  };
}

/** Returns a default length in metres that is a round number in the standard's unit. */
export function getTypicalLength(standard, { metres, feet }) {
  return resolveUnit(getLengthUnit(standard)).convertToMetric(standard === 'nec' ? feet : metres);
}

/** Returns the default limit of a PV circuit: the DC drop limit, or the AC rise limit. */
export function getDefaultPvLimit(system, inputs) {
  const { limits } = getDefaultsForInputs(inputs);
  return system === 'dc' ? limits.dcDropPercent : limits.risePercent;
}

/** Returns the change of limitPercent for a new system. A default limit follows; another stays. */
export function getLimitChanges(system, inputs, getDefaultLimit) {
  const isDefaultLimit = inputs.limitPercent === getDefaultLimit(inputs.system, inputs);
  return isDefaultLimit ? { limitPercent: getDefaultLimit(system, inputs) } : {};
}

export function getLimitField({ t }) {
  return {
    id: 'limitPercent',
    type: 'number',
    label: t('circuits.fields.limit.label'),
    tooltip: t('circuits.fields.limit.tooltip'),
    unit: '%',
    max: 25,
  };
}

export function getConductorField({ t }) {
  return {
    id: 'conductor',
    type: 'choice',
    label: t('circuits.fields.conductor.label'),
    tooltip: t('circuits.fields.conductor.tooltip'),
    isLabelHidden: true,
    options: [
      { value: 'Cu', label: t('common.values.copper') },
      { value: 'Al', label: t('common.values.aluminium') },
    ],
  };
}

/** Returns a size without the unit that its standard implies. */
export function getShortSizeLabel(sizeMm2, standard, { formatNumber }) {
  if (standard === 'iec') {
    return formatNumber(sizeMm2);
  }
  return getNecSize(sizeMm2)?.name ?? `${formatNumber(sizeMm2)} mm²`;
}

/**
 * Returns sizesMm2 as cards. A cross-section that is not among them, such as 4 mm² after a switch
 * to NEC, keeps its value and gets a card of its own.
 */
export function getSizeField({ standard, crossSectionMm2 }, sizesMm2, i18n) {
  const { t } = i18n;
  const hasSize = crossSectionMm2 > 0;
  const otherSizesMm2 = sizesMm2.filter((sizeMm2) => !isSameSize(sizeMm2, crossSectionMm2));
  const optionSizesMm2 = hasSize
    ? [...otherSizesMm2, crossSectionMm2].sort((first, second) => first - second)
    : sizesMm2;
  const isNec = standard === 'nec';
  return {
    id: 'crossSectionMm2',
    type: 'cards',
    label: isNec ? t('circuits.fields.size.necLabel') : t('circuits.fields.size.iecLabel'),
    reportLabel: t('circuits.fields.size.label'),
    tooltip: t('circuits.fields.size.tooltip'),
    valueText: hasSize ? formatConductorSize(crossSectionMm2, i18n) : null,
    options: optionSizesMm2.map((value) => ({
      value,
      label: getShortSizeLabel(value, standard, i18n),
    })),
  };
}

/** Returns the properties that every temperature field under "More options" has. */
export function getTemperatureFieldBase(standard) {
  return {
    type: 'number',
    unit: getTemperatureUnit(standard),
    min: -40,
    max: 90,
    sign: 'toggle',
    isAdvanced: true,
  };
}

/** An empty field means the default of the standard, which it shows as its placeholder. */
export function getConductorTempField(
  { standard, conductorTempC },
  { t, formatQuantity, formatQuantityParts },
) {
  const base = getTemperatureFieldBase(standard);
  const defaultTempC = getDefaultConductorTemp(standard);
  const temperature = formatQuantity(conductorTempC ?? defaultTempC, base.unit);
  return {
    ...base,
    id: 'conductorTempC',
    label: t('circuits.fields.conductorTemp.label'),
    tooltip: t('circuits.fields.conductorTemp.tooltip'),
    isOptional: true,
    placeholder: t('circuits.fields.defaultValue', formatQuantityParts(defaultTempC, base.unit)),
    valueText: temperature,
    summary: t('circuits.fields.conductorTemp.summary', { temperature }),
  };
}
