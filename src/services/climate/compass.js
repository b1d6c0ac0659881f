import { normalizeAngleDeg } from './angles';

/** Azimuths run clockwise from north in both hemispheres. */
export const COMPASS_POINTS = [
  {
    azimuthDeg: 0,
    nameKey: 'climate.compass.north',
    abbreviationKey: 'climate.compass.northShort',
  },
  {
    azimuthDeg: 45,
    nameKey: 'climate.compass.northEast',
    abbreviationKey: 'climate.compass.northEastShort',
  },
  { azimuthDeg: 90, nameKey: 'climate.compass.east', abbreviationKey: 'climate.compass.eastShort' },
  {
    azimuthDeg: 135,
    nameKey: 'climate.compass.southEast',
    abbreviationKey: 'climate.compass.southEastShort',
  },
  {
    azimuthDeg: 180,
    nameKey: 'climate.compass.south',
    abbreviationKey: 'climate.compass.southShort',
  },
  {
    azimuthDeg: 225,
    nameKey: 'climate.compass.southWest',
    abbreviationKey: 'climate.compass.southWestShort',
  },
  {
    azimuthDeg: 270,
    nameKey: 'climate.compass.west',
    abbreviationKey: 'climate.compass.westShort',
  },
  {
    azimuthDeg: 315,
    nameKey: 'climate.compass.northWest',
    abbreviationKey: 'climate.compass.northWestShort',
  },
];

const SECTOR_WIDTH_DEG = 360 / COMPASS_POINTS.length;

/** Returns the element of COMPASS_POINTS that is nearest to azimuthDeg. */
export function getCompassPoint(azimuthDeg) {
  const sectorIndex = Math.round(normalizeAngleDeg(azimuthDeg) / SECTOR_WIDTH_DEG);
  return COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length];
}

export function getEquatorAzimuthDeg(latitude) {
  return latitude >= 0 ? 180 : 0;
}

/**
 * Returns azimuthDeg with north and south exchanged if the two locations are in different
 * hemispheres, so that a roof keeps facing the sun. A null location counts as northern.
 */
export function adaptAzimuthToHemisphere(azimuthDeg, previousLocation, nextLocation) {
  const isSouthern = (location) => location !== null && location.latitude < 0;
  return isSouthern(previousLocation) === isSouthern(nextLocation)
    ? azimuthDeg
    : normalizeAngleDeg(180 - azimuthDeg);
}
