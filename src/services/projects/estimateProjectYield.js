import { sumValues } from '../calculations/arithmetic';
import { calculateRoofYield } from '../climate/roofYield';
import { findNearestSite } from '../climate/sites';
import { getSystemTotals } from './checkSystem';
import { getAcOutput, getRoofFaces, scaleValue } from './systemModel';

function calculateInverterYield(site, inverter, supply) {
  const roofFaces = inverter.inputs.flatMap((input) =>
    getRoofFaces(input).map(({ moduleCount, tiltDeg, azimuthDeg }) => ({
      kwp: (moduleCount * input.module.specs.pmaxW) / 1000,
      tiltDeg,
      azimuthDeg,
    })),
  );
  const inverterKw = scaleValue(getAcOutput(inverter, supply).powerW, 1 / 1000);
  return calculateRoofYield({ site, roofFaces, inverterKw });
}

/**
 * Returns the yield of all inverters, each clipped at its own AC power. Returns null without a
 * location near a climate site, or if the array power is zero or unknown.
 */
export function estimateProjectYield({ location, system }) {
  const arrayKwp = system === null ? null : getSystemTotals(system).arrayKwp;
  const nearest = location === null || !arrayKwp ? null : findNearestSite(location);
  if (nearest === null) {
    return null;
  }
  const yields = system.inverters.map((inverter) =>
    calculateInverterYield(nearest.site, inverter, system.supply),
  );
  const annualKwh = sumValues(yields.map((result) => result.annualKwh));
  return {
    annualKwh,
    monthlyKwh: yields[0].monthlyKwh.map((_, monthIndex) =>
      sumValues(yields.map((result) => result.monthlyKwh[monthIndex])),
    ),
    specificYieldKwhPerKwp: annualKwh / arrayKwp,
  };
}
