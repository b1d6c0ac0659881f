import { getBreakerRatings } from './breakers';
import { getCountry } from './countries';
import {
  IEC_AMPACITIES_A,
  IEC_GROUPING_FACTORS,
  IEC_SIZES_MM2,
  IEC_TEMPERATURE_FACTORS,
  SOLAR_CABLE,
} from './iecTables';
import { getLoadedConductorCount } from './supplies';
import { findLargestAtMost, findSizeIndex, lookUpByUpperBound } from './tableLookup';

export const SOLAR_INSULATION = 'H1Z2Z2-K';
export const BURIED_METHOD = 'D1';

/** The solar cable table covers one touching pair of copper cables. */
export function isSolarCableTabulated({ system, conductor }) {
  return conductor === 'Cu' && getLoadedConductorCount(system) === 2;
}

function getBaseAmpacity(cable) {
  const { system, conductor, insulation, installationMethod, crossSectionMm2 } = cable;
  if (insulation === SOLAR_INSULATION) {
    const sizeIndex = findSizeIndex(SOLAR_CABLE.sizesMm2, crossSectionMm2);
    return isSolarCableTabulated(cable) ? (SOLAR_CABLE.ampacitiesA[sizeIndex] ?? null) : null;
  }
  const ampacitiesByMethod =
    IEC_AMPACITIES_A[conductor][insulation][getLoadedConductorCount(system)];
  const sizeIndex = findSizeIndex(IEC_SIZES_MM2, crossSectionMm2);
  return ampacitiesByMethod[installationMethod][sizeIndex] ?? null;
}

function getTemperatureFactor({ insulation, installationMethod, ambientTempC, groundTempC }) {
  if (insulation === SOLAR_INSULATION) {
    return lookUpByUpperBound(
      SOLAR_CABLE.upperBoundsC,
      SOLAR_CABLE.temperatureFactors,
      ambientTempC,
    );
  }
  const { upperBoundsC, air, ground } = IEC_TEMPERATURE_FACTORS;
  return installationMethod === BURIED_METHOD
    ? lookUpByUpperBound(upperBoundsC, ground[insulation], groundTempC)
    : lookUpByUpperBound(upperBoundsC, air[insulation], ambientTempC);
}

/** Returns whether the tables rate circuits laid side by side higher than bunched ones. */
export function hasSideBySideFactors({ insulation, installationMethod }) {
  return insulation !== SOLAR_INSULATION && installationMethod in IEC_GROUPING_FACTORS.sideBySide;
}

function getGroupingFactor(cable) {
  const { upperBounds, bunched, sideBySide } = IEC_GROUPING_FACTORS;
  const lookUpFactor = (factors) => lookUpByUpperBound(upperBounds, factors, cable.circuitCount);
  if (cable.grouping === 'sideBySide' && hasSideBySideFactors(cable)) {
    // The table for buried ducts ends at 6 circuits; the bunched factors are lower throughout.
    return lookUpFactor(sideBySide[cable.installationMethod]) ?? lookUpFactor(bunched);
  }
  return lookUpFactor(bunched);
}

/** IEC 60364-4-43 (In ≤ Iz), and the country's cap for the cross-section where that is lower. */
function getProtectionLimit({ countryCode, crossSectionMm2 }, ampacityA) {
  const sizeMm2 = IEC_SIZES_MM2[findSizeIndex(IEC_SIZES_MM2, crossSectionMm2)];
  const countryCapA = getCountry(countryCode)?.maxBreakerAByMm2?.[sizeMm2] ?? Infinity;
  const protectionLimitA = Math.min(ampacityA, countryCapA);
  return {
    protectionLimitA,
    maxBreakerA: findLargestAtMost(getBreakerRatings('iec'), protectionLimitA) ?? 0,
    protectionRule: countryCapA < ampacityA ? 'countryCap' : 'ampacity',
  };
}

/** Rates a cable by IEC 60364-5-52 or EN 50618. See rateCable for the result. */
export function rateIecCable(cable) {
  const baseAmpacityA = getBaseAmpacity(cable);
  const temperatureFactor = getTemperatureFactor(cable);
  const groupingFactor = getGroupingFactor(cable);
  const ampacityA = (baseAmpacityA ?? 0) * (temperatureFactor ?? 0) * (groupingFactor ?? 0);
  return {
    baseAmpacityA,
    temperatureFactor,
    groupingFactor,
    deratedAmpacityA: ampacityA,
    terminalTempC: null,
    terminalAmpacityA: null,
    ampacityA,
    ...getProtectionLimit(cable, ampacityA),
  };
}

/** Returns the highest ampacity in A of any insulation and method, for each of IEC_SIZES_MM2. */
export function listHighestIecAmpacities({ system, conductor }) {
  // XLPE is rated above PVC in every cell.
  const rows = Object.values(IEC_AMPACITIES_A[conductor].XLPE[getLoadedConductorCount(system)]);
  return IEC_SIZES_MM2.map((sizeMm2, sizeIndex) => ({
    sizeMm2,
    ampacityA: Math.max(...rows.map((ampacitiesA) => ampacitiesA[sizeIndex] ?? 0)),
  }));
}
