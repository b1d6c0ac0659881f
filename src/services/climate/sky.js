import { memoizeLast } from '../scheduling/memoizeLast';
import { splitIntoDayTypes } from './clearness';
import { calculateSunTerms, splitIntoSkyComponents } from './perez';
import { calculateSunPath } from './sunPath';
import { DAYS_IN_MONTH } from './typicalYear';

const WH_PER_KWH = 1000;
const POLAR_NIGHT_LIMIT_WH_PER_M2 = 1;
const WARMEST_HOUR_ANGLE = Math.PI / 4;

/**
 * Returns the relative global irradiance at each position of sunPath: Collares-Pereira and Rabl
 * (1979), with a fitted exponent and a term for sites that have sunnier mornings or afternoons.
 */
function calculateGlobalWeights({ positions, sunsetAngle }, ghiCentroidOffsetH) {
  const dayLengthTerm = Math.sin(sunsetAngle - Math.PI / 3);
  const offset = 0.409 + 0.5016 * dayLengthTerm;
  const amplitude = 0.6609 - 0.4767 * dayLengthTerm;
  return positions.map((sun) => {
    const asymmetry = 1 + 0.5 * ghiCentroidOffsetH * sun.hourAngle;
    return sun.up * Math.pow(offset + amplitude * sun.cosHourAngle, 1.3) * asymmetry;
  });
}

function calculateDaylightHours(site, monthIndex) {
  const sunPath = calculateSunPath(site.latitude, monthIndex);
  if (sunPath.extraterrestrialWhPerM2 < POLAR_NIGHT_LIMIT_WH_PER_M2) {
    return [];
  }
  const days = splitIntoDayTypes({
    global: site.dailyGlobalKwhPerM2[monthIndex] * WH_PER_KWH,
    diffuse: site.dailyDiffuseKwhPerM2[monthIndex] * WH_PER_KWH,
    extraterrestrial: sunPath.extraterrestrialWhPerM2,
  });
  const globalWeights = calculateGlobalWeights(sunPath, site.ghiCentroidOffsetH);
  let globalWeightSum = 0;
  let diffuseWeightSum = 0;
  sunPath.positions.forEach((sun, index) => {
    globalWeightSum += globalWeights[index] * sun.durationH;
    // Diffuse irradiance is proportional to the cosine of the zenith angle (Liu and Jordan 1960).
    diffuseWeightSum += sun.up * sun.durationH;
  });

  return sunPath.positions.map((sun, index) => {
    const globalShare = globalWeights[index] / globalWeightSum;
    const diffuseShare = sun.up / diffuseWeightSum;
    const sunTerms = calculateSunTerms(sun.up, sunPath.extraterrestrialWPerM2);
    const tempOffsetK = (site.dailyTempRangeK / 2) * Math.cos(sun.hourAngle - WARMEST_HOUR_ANGLE);
    return {
      sun,
      airTempC: site.meanTempC[monthIndex] + tempOffsetK,
      componentsByDayType: days.map((day) => {
        const global = day.global * globalShare;
        const diffuse = Math.min(global, day.diffuse * diffuseShare);
        return splitIntoSkyComponents(global, diffuse, sunTerms);
      }),
    };
  });
}

/**
 * Returns, for each month, the sun position, air temperature and sky components of each daylight
 * hour. Nothing in it depends on the roof, so all roof faces and all edits at a site share it.
 */
export const getSky = memoizeLast((site) =>
  DAYS_IN_MONTH.map((_, monthIndex) => calculateDaylightHours(site, monthIndex)),
);
