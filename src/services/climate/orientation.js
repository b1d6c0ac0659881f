import { clampValue } from '../calculations/arithmetic';
import { memoizeLast } from '../scheduling/memoizeLast';
import { normalizeAngleDeg } from './angles';
import { getEquatorAzimuthDeg } from './compass';
import { simulateGeneration } from './roofYield';

const STEP_DEG = 5;
const SEARCH_STEPS = [
  { tiltStepDeg: STEP_DEG, azimuthStepDeg: 0 },
  { tiltStepDeg: -STEP_DEG, azimuthStepDeg: 0 },
  { tiltStepDeg: 0, azimuthStepDeg: 3 * STEP_DEG },
  { tiltStepDeg: 0, azimuthStepDeg: -3 * STEP_DEG },
];
const START_TILT_PER_LATITUDE = 0.8;

function evaluateOrientation(site, tiltDeg, azimuthDeg) {
  const { annualKwh } = simulateGeneration({ site, roofFaces: [{ kwp: 1, tiltDeg, azimuthDeg }] });
  return { tiltDeg, azimuthDeg, specificYieldKwhPerKwp: annualKwh };
}

/** Returns the first adjacent orientation with a higher yield, or null. */
function findBetterOrientation(site, orientation) {
  for (const { tiltStepDeg, azimuthStepDeg } of SEARCH_STEPS) {
    const candidate = evaluateOrientation(
      site,
      // A flat plane has no azimuth, so the search could not leave it.
      clampValue(orientation.tiltDeg + tiltStepDeg, STEP_DEG, 90),
      normalizeAngleDeg(orientation.azimuthDeg + azimuthStepDeg),
    );
    if (candidate.specificYieldKwhPerKwp > orientation.specificYieldKwhPerKwp) {
      return candidate;
    }
  }
  return null;
}

/**
 * Returns { tiltDeg, azimuthDeg, specificYieldKwhPerKwp } of the highest annual yield at a site.
 * The yield has a single maximum, so hill climbing finds it.
 */
export const findBestOrientation = memoizeLast((site) => {
  const startTiltDeg =
    STEP_DEG * Math.ceil((START_TILT_PER_LATITUDE * Math.abs(site.latitude)) / STEP_DEG);
  let best = null;
  let candidate = evaluateOrientation(site, startTiltDeg, getEquatorAzimuthDeg(site.latitude));
  while (candidate !== null) {
    best = candidate;
    candidate = findBetterOrientation(site, best);
  }
  return best;
});

/** Returns the yield of an orientation as a percentage of the best orientation's, at most 100. */
export function calculateOrientationPercent(site, { tiltDeg, azimuthDeg }) {
  const { specificYieldKwhPerKwp } = evaluateOrientation(site, tiltDeg, azimuthDeg);
  return Math.min(
    100,
    (100 * specificYieldKwhPerKwp) / findBestOrientation(site).specificYieldKwhPerKwp,
  );
}
