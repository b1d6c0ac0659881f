import { sumValues } from '../calculations/arithmetic';
import { DEFAULT_DC_AC_RATIO } from '../calculations/inverter';
import { simulateAcEnergy } from './acEnergy';
import { simulateDcPower } from './dcPower';

/** Covers the difference between weather datasets, which exceeds the error of the model. */
export const YIELD_UNCERTAINTY_PERCENT = 10;

/** Returns the result of calculateRoofYield with hourlyKwh, the hourly series of AC energy. */
export function simulateGeneration({
  site,
  roofFaces,
  inverterKw = null,
  shadingLossPercent = 0,
  mounting = 'ventilated',
}) {
  const totalKwp = sumValues(roofFaces.map((roofFace) => roofFace.kwp));
  const ratedKw = inverterKw ?? totalKwp / DEFAULT_DC_AC_RATIO;
  const dcPowerKw = simulateDcPower({ site, roofFaces, shadingLossPercent, mounting });
  const { hourlyKwh, monthlyKwh, clippedKwh } = simulateAcEnergy({
    site,
    dcPowerKw,
    inverterKw: ratedKw,
  });
  const annualKwh = sumValues(monthlyKwh);
  return {
    totalKwp,
    inverterKw: ratedKw,
    annualKwh,
    monthlyKwh,
    specificYieldKwhPerKwp: annualKwh / totalKwp,
    clippedKwh,
    hourlyKwh,
  };
}

/**
 * Returns the AC yield of roof faces that share one inverter, in a typical year.
 *
 * @param {object} system
 * @param {object} system.site A climate site.
 * @param {{ kwp: number, tiltDeg: number, azimuthDeg: number }[]} system.roofFaces azimuthDeg runs
 *   clockwise from north in both hemispheres.
 * @param {number | null} [system.inverterKw] Limits the sum of the faces. Default: total kWp / 1.2.
 * @param {number} [system.shadingLossPercent] In addition to the 3% in the system loss.
 * @param {'ventilated' | 'unventilated'} [system.mounting]
 */
export function calculateRoofYield(system) {
  const { hourlyKwh, ...roofYield } = simulateGeneration(system);
  return roofYield;
}
