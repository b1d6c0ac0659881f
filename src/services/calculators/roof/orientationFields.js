import { getCompassPoint } from '../../climate/compass';

export const DEFAULT_TILT_DEG = 35;
/** Faces south until adaptAzimuthToHemisphere is applied for a southern location. */
export const DEFAULT_ORIENTATION = { tiltDeg: DEFAULT_TILT_DEG, azimuthDeg: 180 };

export function getTiltField({ t }) {
  return {
    id: 'tiltDeg',
    type: 'number',
    label: t('climate.fields.tilt.label'),
    tooltip: t('climate.fields.tilt.tooltip'),
    unit: '°',
    min: 0,
    max: 90,
  };
}

export function getAzimuthField({ t }) {
  return {
    id: 'azimuthDeg',
    type: 'compass',
    label: t('climate.fields.direction.label'),
    tooltip: t('climate.fields.direction.tooltip'),
    unit: '°',
    min: 0,
    max: 360,
  };
}

/** Returns 'South-west', or 'South-west (215°)' for an azimuth between two compass points. */
function formatDirection(azimuthDeg, { t, formatQuantity }) {
  const point = getCompassPoint(azimuthDeg);
  const name = t(point.nameKey);
  return azimuthDeg === point.azimuthDeg ? name : `${name} (${formatQuantity(azimuthDeg, '°')})`;
}

/** Returns, for example, 'South, 35° tilt'. A flat plane has no direction. */
export function formatOrientation({ tiltDeg, azimuthDeg }, i18n) {
  if (tiltDeg === 0) {
    return i18n.t('climate.orientation.flat');
  }
  return i18n.t('climate.orientation.tilted', {
    direction: formatDirection(azimuthDeg, i18n),
    tilt: i18n.formatQuantity(tiltDeg, '°'),
  });
}
