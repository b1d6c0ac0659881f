import { adaptAzimuthToHemisphere } from '../../climate/compass';
import { getLastLocation } from '../../climate/recentLocations';
import { formatOrientation, getAzimuthField, getTiltField } from '../roof/orientationFields';
import { findClimateSite, getRoofLocationField } from '../roof/yieldMode';

function getLocationChanges(inputs, location) {
  const azimuthDeg = adaptAzimuthToHemisphere(inputs.azimuthDeg, inputs.location, location);
  return { location, azimuthDeg };
}

/** Fills in the town that was last chosen in any tool. */
export function completeAdviceInputs(inputs, drafts) {
  return getLocationChanges(inputs, inputs.location ?? getLastLocation(drafts));
}

/** Returns the fields that replace the specific yield in roof mode. */
export function getAdviceRoofFields(inputs, i18n) {
  const locationField = {
    ...getRoofLocationField(inputs, i18n),
    getChanges: (location) => getLocationChanges(inputs, location),
  };
  if (!findClimateSite(inputs)) {
    return [locationField];
  }
  const orientationText = formatOrientation(inputs, i18n);
  return [
    { ...locationField, summary: inputs.location.name },
    { ...getAzimuthField(i18n), valueText: orientationText, summary: orientationText },
    { ...getTiltField(i18n), valueText: null },
  ];
}
