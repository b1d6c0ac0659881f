/** inputs.yieldMode is 'manual' for a typed specific yield, or 'roof' for a simulated one. */
import { formatLocationArea } from '../../climate/formatLocation';
import { findNearestSite } from '../../climate/sites';
import { describeClimateSite, getLocationField } from './locationField';

export function isRoofMode({ yieldMode }) {
  return yieldMode === 'roof';
}

/** Returns the climate site of inputs.location, or null if either is missing. */
export function findClimateSite({ location }) {
  return location ? (findNearestSite(location)?.site ?? null) : null;
}

export function getYieldModeField({ t }) {
  return {
    id: 'yieldMode',
    type: 'choice',
    label: t('climate.fields.yieldMode.label'),
    isLabelHidden: true,
    valueText: null,
    options: [
      { value: 'manual', label: t('climate.fields.yieldMode.manual') },
      { value: 'roof', label: t('climate.fields.yieldMode.roof') },
    ],
  };
}

/** Returns the location field of roof mode. Without a climate site it offers manual mode. */
export function getRoofLocationField(inputs, i18n) {
  const field = getLocationField(inputs, i18n);
  if (!inputs.location || findClimateSite(inputs)) {
    return field;
  }
  return {
    ...field,
    subtitle: formatLocationArea(inputs.location, i18n.language),
    errorAction: { label: i18n.t('climate.location.enterYield'), changes: { yieldMode: 'manual' } },
  };
}

export function validateClimateSite(inputs, i18n) {
  return isRoofMode(inputs) && !findClimateSite(inputs)
    ? { location: describeClimateSite(inputs, i18n) }
    : {};
}
