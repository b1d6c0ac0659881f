import { adaptAzimuthToHemisphere } from '../../climate/compass';
import { formatDirection, getAzimuthField, getTiltField } from '../roof/orientationFields';
import { findClimateSite, getRoofLocationField } from '../roof/yieldMode';

/** Returns the fields that replace the specific yield in roof mode. */
export function getAdviceRoofFields(inputs, i18n) {
  const locationField = {
    ...getRoofLocationField(inputs, i18n),
    getChanges: (location) => ({
      location,
      azimuthDeg: adaptAzimuthToHemisphere(inputs.azimuthDeg, inputs.location, location),
    }),
  };
  if (!findClimateSite(inputs)) {
    return [locationField];
  }
  return [
    { ...locationField, summary: inputs.location.name },
    { ...getAzimuthField(i18n), valueText: formatDirection(inputs.azimuthDeg, i18n) },
    getTiltField(i18n),
  ];
}
