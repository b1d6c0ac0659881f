import { memoizeLast } from '../scheduling/memoizeLast';
import { convertToRadians } from './angles';

export const MAX_SITE_DISTANCE_KM = 200;

const EARTH_RADIUS_KM = 6371;
const KM_PER_LATITUDE_DEG = EARTH_RADIUS_KM * convertToRadians(1);
const MAX_LATITUDE_DIFFERENCE_DEG = MAX_SITE_DISTANCE_KM / KM_PER_LATITUDE_DEG;

/** Returns every climate site. docs/energy.md describes the properties. */
export function getSites() {
  return require('./generated/sites.json');
}

/** Returns the great-circle distance between two points (haversine formula). */
export function calculateDistanceKm(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.latitude - from.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.longitude - from.longitude) / 2) ** 2;
  const cosineProduct =
    Math.cos(convertToRadians(from.latitude)) * Math.cos(convertToRadians(to.latitude));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm));
}

/** Returns { site, distanceKm }, or null if no site is within MAX_SITE_DISTANCE_KM of location. */
export const findNearestSite = memoizeLast((location) => {
  const minLatitude = location.latitude - MAX_LATITUDE_DIFFERENCE_DEG;
  const maxLatitude = location.latitude + MAX_LATITUDE_DIFFERENCE_DEG;
  const [nearest] = getSites()
    .filter((site) => site.latitude >= minLatitude && site.latitude <= maxLatitude)
    .map((site) => ({ site, distanceKm: calculateDistanceKm(location, site) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_SITE_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest ?? null;
});
