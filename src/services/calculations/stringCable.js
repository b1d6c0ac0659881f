import { DEFAULT_CONDITIONS, rateCable } from './cableRating';
import { listPermittedSizes } from './circuitCriteria';
import { SOLAR_INSULATION } from './iecRating';
import { isAtLeast } from './tolerance';

const STRING_CABLE = { ...DEFAULT_CONDITIONS, system: 'dc', conductor: 'Cu' };

const STRING_CABLES_BY_STANDARD = {
  // The air behind modules reaches 70 °C.
  iec: { ...STRING_CABLE, standard: 'iec', insulation: SOLAR_INSULATION, ambientTempC: 70 },
  nec: { ...STRING_CABLE, standard: 'nec', terminalTempC: 60 },
};

/** Returns the PV string cable sizes in mm²: H1Z2Z2-K for 'iec', 90 °C copper wire for 'nec'. */
export function getStringCableSizes(standard) {
  return listPermittedSizes(STRING_CABLES_BY_STANDARD[standard]);
}

/** Returns the derated ampacity in A of a PV string cable, or null if its size is not tabulated. */
export function getStringCableAmpacity({ standard, crossSectionMm2, ambientTempC, circuitCount }) {
  const cable = STRING_CABLES_BY_STANDARD[standard];
  const { baseAmpacityA, ampacityA } = rateCable({
    ...cable,
    crossSectionMm2,
    ambientTempC: ambientTempC ?? cable.ambientTempC,
    circuitCount: circuitCount ?? cable.circuitCount,
  });
  return baseAmpacityA === null ? null : ampacityA;
}

/** Returns the smallest PV string cable in mm² that is rated for minAmpacityA, or null. */
export function findStringCableSize({ minAmpacityA, ...conditions }) {
  const isSufficient = (crossSectionMm2) =>
    isAtLeast(getStringCableAmpacity({ ...conditions, crossSectionMm2 }), minAmpacityA);
  return getStringCableSizes(conditions.standard).find(isSufficient) ?? null;
}
