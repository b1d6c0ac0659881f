import { clampValue, sumValues } from '../calculations/arithmetic';

const MAX_BEAM_FRACTION = 0.95;

/** Daily correlation of Erbs, Klein and Duffie (1982). */
function calculateDiffuseFraction(clearness) {
  if (clearness >= 0.722) {
    return 0.175;
  }
  return 1 + clearness * (0.2832 + clearness * (-2.5557 + clearness * 0.8448));
}

/**
 * Splits a month's mean daily horizontal irradiation into an overcast, an average and a clear day,
 * which approximate the clearness distribution of Liu and Jordan (1960). All values are in Wh/m².
 *
 * @returns {{ global: number, diffuse: number }[]} indexed by DAY_TYPE.
 */
export function splitIntoDayTypes({ global, diffuse, extraterrestrial }) {
  const meanClearness = clampValue(global / extraterrestrial, 0.06, 0.77);
  const spread = 0.5 * Math.sqrt((meanClearness - 0.05) * (0.78 - meanClearness));
  const clearnessValues = [meanClearness - spread, meanClearness, meanClearness + spread];
  const beamWeights = clearnessValues.map(
    (clearness) => clearness * Math.max(0.001, 1 - calculateDiffuseFraction(clearness)),
  );
  const beamPerWeight = (clearnessValues.length * (global - diffuse)) / sumValues(beamWeights);

  return clearnessValues.map((clearness, dayType) => {
    const dayGlobal = (global * clearness) / meanClearness;
    const dayBeam = Math.min(MAX_BEAM_FRACTION * dayGlobal, beamPerWeight * beamWeights[dayType]);
    return { global: dayGlobal, diffuse: dayGlobal - dayBeam };
  });
}
