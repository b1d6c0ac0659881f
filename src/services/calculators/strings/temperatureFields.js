import { isAtMost } from '../../calculations/tolerance';
import { getDesignMinTempC } from '../../climate/designTemperature';
import { findNearestSite } from '../../climate/sites';
import { getTemperatureUnit, resolveUnit } from '../../i18n/units';
import { getLocationField } from '../roof/locationField';

const MIN_TEMP_C = -40;
const MAX_TEMP_C = 90;

export function formatTemperature(tempC, standard, { formatQuantity }) {
  return formatQuantity(tempC, getTemperatureUnit(standard), { decimals: 1 });
}

/** Returns the design minimum in °C at location; null without a location or nearby climate data. */
export function findSiteMinTempC(location) {
  const nearest = location ? findNearestSite(location) : null;
  return nearest ? getDesignMinTempC(nearest.site) : null;
}

function getTemperatureProperties(standard) {
  return { type: 'number', unit: getTemperatureUnit(standard), min: MIN_TEMP_C, max: MAX_TEMP_C };
}

/** The decimal pad has no minus key, so a positive value that no site confirms may lack its sign. */
function isSignDoubtful(minTempC, siteMinTempC, standard) {
  const { convertFromMetric } = resolveUnit(getTemperatureUnit(standard));
  const isPositive = minTempC !== null && !isAtMost(convertFromMetric(minTempC), 0);
  return isPositive && !isAtMost(minTempC, siteMinTempC ?? -Infinity);
}

/** A location that is colder than MIN_TEMP_C extends the range to its design minimum. */
export function getMinTempField({ standard, location, minTempC = null }, { t }) {
  const siteMinTempC = findSiteMinTempC(location);
  return {
    ...getTemperatureProperties(standard),
    id: 'minTempC',
    label: t('strings.fields.minTemp.label'),
    tooltip: t('strings.fields.minTemp.tooltip'),
    sign: 'toggle',
    min: Math.min(MIN_TEMP_C, siteMinTempC ?? MIN_TEMP_C),
    hint: isSignDoubtful(minTempC, siteMinTempC, standard)
      ? t('strings.validation.aboveZero')
      : null,
  };
}

export function getMaxTempField({ standard }, { t }) {
  return {
    ...getTemperatureProperties(standard),
    id: 'maxTempC',
    label: t('strings.fields.maxTemp.label'),
    tooltip: t('strings.fields.maxTemp.tooltip'),
  };
}

function getLocationChanges(location, minTempC) {
  const siteMinTempC = findSiteMinTempC(location);
  const isSiteColder = siteMinTempC !== null && (minTempC === null || siteMinTempC < minTempC);
  return isSiteColder ? { location, minTempC: siteMinTempC } : { location };
}

/**
 * Returns the location picker, which applies the site's design minimum only if it is colder than
 * inputs.minTempC, and a button that offers the design minimum if it is warmer.
 */
export function getSiteTemperatureFields(inputs, i18n) {
  const { standard, location, minTempC } = inputs;
  const pickerField = {
    ...getLocationField(inputs, i18n),
    isOptional: true,
    getChanges: (chosenLocation) => getLocationChanges(chosenLocation, minTempC),
  };
  if (location === null) {
    return [{ ...pickerField, subtitle: i18n.t('strings.site.purpose') }];
  }
  const siteMinTempC = findSiteMinTempC(location);
  if (siteMinTempC === null) {
    return [pickerField];
  }

  const temperature = formatTemperature(siteMinTempC, standard, i18n);
  const minimumText = i18n.t('strings.site.designMinimum', { temperature });
  const siteField = { ...pickerField, subtitle: `${minimumText}\n${pickerField.subtitle}` };
  const offerField = {
    id: 'useSiteMinTemp',
    type: 'button',
    icon: 'snowflake-thermometer',
    label: i18n.t('strings.site.useDesignMinimum', { temperature }),
    changes: { minTempC: siteMinTempC },
  };
  return minTempC === null || siteMinTempC > minTempC ? [siteField, offerField] : [siteField];
}
