import { sumValues } from '../calculations/arithmetic';
import { calculateOrientationPercent, findBestOrientation } from './orientation';
import { YIELD_UNCERTAINTY_PERCENT, calculateRoofYield } from './roofYield';

const MAX_INVERTER_LOSS_PERCENT = 3;
const POOR_ORIENTATION_PERCENT = 70;

/** Compares annualKwh with the yield of the default inverter, which clips little and idles little. */
export function checkInverterLoss(system, annualKwh) {
  const { inverterKw = null } = system;
  if (inverterKw === null) {
    return [];
  }
  const defaultYield = calculateRoofYield({ ...system, inverterKw: null });
  const lossPercent = 100 * (1 - annualKwh / defaultYield.annualKwh);
  if (lossPercent <= MAX_INVERTER_LOSS_PERCENT) {
    return [];
  }
  return [
    {
      code: inverterKw < defaultYield.inverterKw ? 'inverterTooSmall' : 'inverterTooLarge',
      severity: 'warning',
      values: { lossPercent, inverterKw: defaultYield.inverterKw },
      fix: { inverterKw: null },
    },
  ];
}

function checkOrientations(orientationPercents) {
  const lowestPercent = Math.min(...orientationPercents);
  if (lowestPercent >= POOR_ORIENTATION_PERCENT) {
    return [];
  }
  const values = { faceIndex: orientationPercents.indexOf(lowestPercent), percent: lowestPercent };
  return [{ code: 'poorOrientation', severity: 'info', values, fix: null }];
}

/**
 * Returns the result of calculateRoofYield with its likely range, the comparison of each face and
 * of the whole roof with the best orientation, and findings.
 */
export function assessRoof(system) {
  const { site, roofFaces } = system;
  const roofYield = calculateRoofYield(system);
  const uncertaintyKwh = (roofYield.annualKwh * YIELD_UNCERTAINTY_PERCENT) / 100;
  const orientationPercents = roofFaces.map((face) => calculateOrientationPercent(site, face));
  const weightedPercents = roofFaces.map((face, index) => face.kwp * orientationPercents[index]);
  return {
    ...roofYield,
    minAnnualKwh: roofYield.annualKwh - uncertaintyKwh,
    maxAnnualKwh: roofYield.annualKwh + uncertaintyKwh,
    bestOrientation: findBestOrientation(site),
    orientationPercents,
    roofOrientationPercent: sumValues(weightedPercents) / roofYield.totalKwp,
    status: null,
    findings: [
      ...checkInverterLoss(system, roofYield.annualKwh),
      ...checkOrientations(orientationPercents),
    ],
  };
}
