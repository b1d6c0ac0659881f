import { clampValue } from '../calculations/arithmetic';
import { convertToRadians } from './angles';

const SOLAR_CONSTANT_W_PER_M2 = 1366;
const RADIANS_PER_HOUR = Math.PI / 12;
const SOLAR_NOON_HOUR = 12;
const MEAN_DECLINATION_DEG = [
  -20.8, -12.7, -1.6, 9.9, 18.9, 23.1, 21.1, 13.5, 2.7, -8.9, -18.4, -23,
];
// Klein (1977).
const MEAN_DAY_OF_YEAR = [17, 47, 75, 105, 135, 162, 198, 228, 258, 288, 318, 344];

/**
 * Returns the sun's path on the mean day of a month. Angles are in radians.
 *
 * positions has one element per solar hour between sunrise and sunset.
 * east, north and up are the components of the unit vector to the sun.
 */
export function calculateSunPath(latitudeDeg, monthIndex) {
  const latitude = convertToRadians(latitudeDeg);
  const declination = convertToRadians(MEAN_DECLINATION_DEG[monthIndex]);
  const sinLatitude = Math.sin(latitude);
  const cosLatitude = Math.cos(latitude);
  const sinDeclination = Math.sin(declination);
  const cosDeclination = Math.cos(declination);
  const sinProduct = sinLatitude * sinDeclination;
  const cosProduct = cosLatitude * cosDeclination;
  const sunsetAngle = Math.acos(clampValue(-sinProduct / cosProduct, -1, 1));
  const halfDayHourCount = Math.ceil(sunsetAngle / RADIANS_PER_HOUR);

  const positions = [];
  for (let offsetH = -halfDayHourCount; offsetH < halfDayHourCount; offsetH += 1) {
    const startAngle = Math.max(offsetH * RADIANS_PER_HOUR, -sunsetAngle);
    const endAngle = Math.min((offsetH + 1) * RADIANS_PER_HOUR, sunsetAngle);
    const hourAngle = (startAngle + endAngle) / 2;
    const cosHourAngle = Math.cos(hourAngle);
    positions.push({
      hour: SOLAR_NOON_HOUR + offsetH,
      durationH: (endAngle - startAngle) / RADIANS_PER_HOUR,
      hourAngle,
      cosHourAngle,
      east: -cosDeclination * Math.sin(hourAngle),
      north: cosLatitude * sinDeclination - sinLatitude * cosDeclination * cosHourAngle,
      up: sinProduct + cosProduct * cosHourAngle,
    });
  }

  const extraterrestrialWPerM2 =
    SOLAR_CONSTANT_W_PER_M2 *
    (1 + 0.033 * Math.cos((2 * Math.PI * MEAN_DAY_OF_YEAR[monthIndex]) / 365));
  const extraterrestrialWhPerM2 =
    (24 / Math.PI) *
    extraterrestrialWPerM2 *
    (cosProduct * Math.sin(sunsetAngle) + sinProduct * sunsetAngle);
  return { positions, sunsetAngle, extraterrestrialWPerM2, extraterrestrialWhPerM2 };
}
