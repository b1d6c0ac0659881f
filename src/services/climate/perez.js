/** All-sites coefficients of Perez et al. (1990), by the upper bound of the sky clearness ε. */
const COEFFICIENT_BINS = [
  { limit: 1.065, f11: -0.008, f12: 0.588, f13: -0.062, f21: -0.06, f22: 0.072, f23: -0.022 },
  { limit: 1.23, f11: 0.13, f12: 0.683, f13: -0.151, f21: -0.019, f22: 0.066, f23: -0.029 },
  { limit: 1.5, f11: 0.33, f12: 0.487, f13: -0.221, f21: 0.055, f22: -0.064, f23: -0.026 },
  { limit: 1.95, f11: 0.568, f12: 0.187, f13: -0.295, f21: 0.109, f22: -0.152, f23: -0.014 },
  { limit: 2.8, f11: 0.873, f12: -0.392, f13: -0.362, f21: 0.226, f22: -0.462, f23: 0.001 },
  { limit: 4.5, f11: 1.132, f12: -1.237, f13: -0.412, f21: 0.288, f22: -0.823, f23: 0.056 },
  { limit: 6.2, f11: 1.06, f12: -1.6, f13: -0.359, f21: 0.264, f22: -1.127, f23: 0.131 },
  { limit: Infinity, f11: 0.678, f12: -0.327, f13: -0.25, f21: 0.156, f22: -1.377, f23: 0.251 },
];

/**
 * Splits horizontal irradiance into the components of the Perez sky model, which do not depend on
 * the module plane. All irradiances are in W/m².
 *
 * @param {number} global Global horizontal irradiance.
 * @param {number} diffuse Diffuse horizontal irradiance; at most global.
 * @param {object} sunTerms Result of calculateSunTerms.
 */
export function splitIntoSkyComponents(global, diffuse, sunTerms) {
  const { zenith } = sunTerms;
  const beamNormal = (global - diffuse) * sunTerms.beamFactor;
  const epsilon = 1 + (beamNormal / diffuse) * sunTerms.epsilonFactor;
  let bin = COEFFICIENT_BINS[0];
  for (let binIndex = 1; epsilon > bin.limit; binIndex += 1) {
    bin = COEFFICIENT_BINS[binIndex];
  }
  const brightness = diffuse * sunTerms.brightnessFactor;
  const circumsolarShare = bin.f11 + bin.f12 * brightness + bin.f13 * zenith;
  const circumsolar = circumsolarShare > 0 ? diffuse * circumsolarShare : 0;
  return {
    global,
    beamNormal,
    isotropic: diffuse - circumsolar,
    circumsolarNormal: circumsolar * sunTerms.circumsolarFactor,
    horizon: diffuse * (bin.f21 + bin.f22 * brightness + bin.f23 * zenith),
  };
}

/**
 * Returns the terms of the Perez model that depend only on the sun. The lower limits on cosZenith
 * keep them finite at sunrise and sunset.
 */
export function calculateSunTerms(cosZenith, extraterrestrialWPerM2) {
  const zenith = Math.acos(cosZenith);
  return {
    zenith,
    beamFactor: 1 / Math.max(cosZenith, 0.02),
    epsilonFactor: 1 / (1 + 1.041 * zenith * zenith * zenith),
    brightnessFactor: 1 / (extraterrestrialWPerM2 * Math.max(cosZenith, 0.05)),
    circumsolarFactor: 1 / Math.max(cosZenith, 0.087),
  };
}
