import { calculateAnnualYield } from '../calculations/annualYield';
import { simulateGeneration } from './roofYield';
import { getSites } from './sites';

const REFERENCE_ROOF = { tiltDeg: 35, azimuthDeg: 180 };
// A sunnier climate has a smaller difference between summer and winter.
const REFERENCE_SITES = [
  { maxSpecificYieldKwhPerKwp: 1150, name: 'Berlin', countryCode: 'DE' },
  { maxSpecificYieldKwhPerKwp: 1400, name: 'Lyon', countryCode: 'FR' },
  { maxSpecificYieldKwhPerKwp: Infinity, name: 'Madrid', countryCode: 'ES' },
];

function findReferenceSite(specificYieldKwhPerKwp) {
  const { name, countryCode } = REFERENCE_SITES.find(
    (reference) => specificYieldKwhPerKwp <= reference.maxSpecificYieldKwhPerKwp,
  );
  return getSites().find((site) => site.name === name && site.countryCode === countryCode);
}

/**
 * Returns { site, generation } for a system whose specific yield is known but whose location is
 * not: the hourly generation of a reference site, scaled to that yield.
 *
 * @param {object} inputs See calculateAnnualYield.
 */
export function simulateManualGeneration(inputs) {
  const site = findReferenceSite(inputs.specificYieldKwhPerKwp);
  const reference = simulateGeneration({ site, roofFaces: [{ kwp: 1, ...REFERENCE_ROOF }] });
  const { annualKwh } = calculateAnnualYield(inputs);
  const scaleEnergy = (energyKwh) => (energyKwh * annualKwh) / reference.annualKwh;
  return { site, generation: { annualKwh, hourlyKwh: reference.hourlyKwh.map(scaleEnergy) } };
}
