import { getNecArea, getNecSize } from './conductorSizes';
import { NEC_GROUNDING_SIZES, NEC_SIZES } from './necTables';
import { lookUpByUpperBound } from './tableLookup';
import { isAtLeast } from './tolerance';

function getCircularMils(crossSectionMm2) {
  return getNecSize(crossSectionMm2).circularMils;
}

/**
 * Returns the area in mm² of the equipment grounding conductor, in the circuit conductors' metal.
 * NEC Table 250.122 gives the size for breakerA. 250.122(B) enlarges it by the ratio of
 * crossSectionMm2 to ampacitySizeMm2, and 250.122(A) caps it at crossSectionMm2.
 *
 * @param {object} circuit
 * @param {number} circuit.ampacitySizeMm2 The circuit conductor size if voltage drop is ignored.
 */
export function sizeGroundingConductor({ conductor, breakerA, crossSectionMm2, ampacitySizeMm2 }) {
  const { upperBoundsA, [conductor]: sizeNames } = NEC_GROUNDING_SIZES;
  const tableSizeMm2 = getNecArea(lookUpByUpperBound(upperBoundsA, sizeNames, breakerA));
  const minCircularMils =
    (getCircularMils(tableSizeMm2) * getCircularMils(crossSectionMm2)) /
    getCircularMils(ampacitySizeMm2);
  return NEC_SIZES.find(
    (size) => isAtLeast(size.circularMils, minCircularMils) || size.areaMm2 === crossSectionMm2,
  ).areaMm2;
}
