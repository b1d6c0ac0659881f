import { getBreakerRatings } from './breakers';
import { getNecArea, NEC_SIZES_MM2 } from './conductorSizes';
import {
  NEC_AMPACITIES_A,
  NEC_CONDUCTOR_COUNT_FACTORS,
  NEC_SIZES,
  NEC_SMALL_CONDUCTOR_LIMITS_A,
  NEC_TEMPERATURE_FACTORS,
} from './necTables';
import { getLoadedConductorCount } from './supplies';
import { findSizeIndex, lookUpByUpperBound } from './tableLookup';
import { findSmallestAtLeast, isAtMost } from './tolerance';

const INSULATION_TEMP_C = 90;
const MAX_60C_CIRCUIT_A = 100;
const MIN_75C_SIZE_INDEX = findSizeIndex(NEC_SIZES_MM2, getNecArea('1'));
// 240.6(A) lists 10 A too, so 240.4(B) does not raise an ampacity of 10 A or less to 15 A.
const MAX_AMPACITY_BELOW_SERIES_A = 10;

/** 310.15(B)(2): added to the ambient temperature of a raceway in sunlight close to a roof. */
const ROOFTOP_ADDER_C = 33;

/**
 * 110.14(C)(1): 60 °C for circuits up to 100 A and 75 °C above. Conductors smaller than 1 AWG stay
 * at 60 °C, as in (a); otherwise 81 A would get a smaller conductor (2 AWG) than 80 A (1 AWG).
 */
function getDefaultTerminalTemp(circuitRatingA, sizeIndex) {
  return isAtMost(circuitRatingA, MAX_60C_CIRCUIT_A) || sizeIndex < MIN_75C_SIZE_INDEX ? 60 : 75;
}

/** Returns the current-carrying conductors in the raceway; by default those of circuitCount. */
export function getConductorCount({ system, circuitCount, conductorCount }) {
  return conductorCount ?? circuitCount * getLoadedConductorCount(system);
}

/** 240.4(B) permits the next standard rating above the ampacity; 240.4(D) caps small conductors. */
function getProtectionLimit(conductor, sizeName, ampacityA) {
  const nextRatingA = isAtMost(ampacityA, MAX_AMPACITY_BELOW_SERIES_A)
    ? 0
    : findSmallestAtLeast(getBreakerRatings('nec'), ampacityA);
  const smallConductorLimitA = NEC_SMALL_CONDUCTOR_LIMITS_A[conductor][sizeName] ?? Infinity;
  const maxBreakerA = Math.min(nextRatingA, smallConductorLimitA);
  return {
    protectionLimitA: maxBreakerA,
    maxBreakerA,
    protectionRule: smallConductorLimitA < nextRatingA ? 'smallConductor' : 'ampacity',
  };
}

/** Rates a conductor with 90 °C insulation by NEC Article 310. See rateCable for the result. */
export function rateNecCable(cable) {
  const { conductor, crossSectionMm2, ambientTempC, isOnRoof } = cable;
  const sizeIndex = findSizeIndex(NEC_SIZES_MM2, crossSectionMm2);
  const baseAmpacityA = NEC_AMPACITIES_A[conductor][INSULATION_TEMP_C][sizeIndex] ?? null;
  const temperatureFactor = lookUpByUpperBound(
    NEC_TEMPERATURE_FACTORS.upperBoundsC,
    NEC_TEMPERATURE_FACTORS.factors,
    ambientTempC + (isOnRoof ? ROOFTOP_ADDER_C : 0),
  );
  const groupingFactor = lookUpByUpperBound(
    NEC_CONDUCTOR_COUNT_FACTORS.upperBounds,
    NEC_CONDUCTOR_COUNT_FACTORS.factors,
    getConductorCount(cable),
  );
  const deratedAmpacityA = (baseAmpacityA ?? 0) * (temperatureFactor ?? 0) * groupingFactor;
  const terminalTempC =
    cable.terminalTempC ?? getDefaultTerminalTemp(cable.breakerA ?? cable.currentA, sizeIndex);
  const terminalAmpacityA = NEC_AMPACITIES_A[conductor][terminalTempC][sizeIndex] ?? 0;
  const ampacityA = Math.min(deratedAmpacityA, terminalAmpacityA);
  return {
    baseAmpacityA,
    temperatureFactor,
    groupingFactor,
    deratedAmpacityA,
    terminalTempC,
    terminalAmpacityA,
    ampacityA,
    ...getProtectionLimit(conductor, NEC_SIZES[sizeIndex]?.name, ampacityA),
  };
}

/** Returns the 90 °C ampacity in A for each of NEC_SIZES_MM2. */
export function listHighestNecAmpacities({ conductor }) {
  return NEC_SIZES_MM2.map((sizeMm2, sizeIndex) => ({
    sizeMm2,
    ampacityA: NEC_AMPACITIES_A[conductor][INSULATION_TEMP_C][sizeIndex] ?? 0,
  }));
}
