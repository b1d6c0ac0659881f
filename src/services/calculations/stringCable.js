import { DEFAULT_CONDITIONS, rateCable } from './cableRating';
import { listPermittedSizes } from './circuitCriteria';
import { SOLAR_INSULATION } from './iecRating';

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

export function getDefaultStringCableAmbientTemp(standard) {
  return STRING_CABLES_BY_STANDARD[standard].ambientTempC;
}

/** Returns the rateCable result of a PV string cable. baseAmpacityA is null below the table. */
export function rateStringCable({
  standard,
  crossSectionMm2,
  ambientTempC,
  circuitCount,
  isOnRoof,
}) {
  const cable = STRING_CABLES_BY_STANDARD[standard];
  return rateCable({
    ...cable,
    crossSectionMm2,
    ambientTempC: ambientTempC ?? cable.ambientTempC,
    circuitCount: circuitCount ?? cable.circuitCount,
    isOnRoof: isOnRoof ?? cable.isOnRoof,
  });
}
