import { IEC_SIZES_MM2 } from './iecTables';
import { NEC_SIZES } from './necTables';
import { isSameSize } from './tableLookup';

const IEC_MIN_ALUMINIUM_MM2 = 16;

export const CIRCULAR_MILS_PER_MM2 = 1973.525;
export const NEC_SIZES_MM2 = NEC_SIZES.map((size) => size.areaMm2);

const STANDARD_SIZES_MM2 = {
  iec: {
    Cu: IEC_SIZES_MM2,
    Al: IEC_SIZES_MM2.filter((sizeMm2) => sizeMm2 >= IEC_MIN_ALUMINIUM_MM2),
  },
  // Table 310.16 has no 14 AWG aluminium.
  nec: { Cu: NEC_SIZES_MM2, Al: NEC_SIZES_MM2.slice(1) },
};

/** Returns the cross-sections in mm² that a standard permits for fixed wiring, ascending. */
export function getStandardSizes(standard, conductor = 'Cu') {
  return STANDARD_SIZES_MM2[standard][conductor];
}

/** Returns the NEC_SIZES entry with this area, or null if the area is not an AWG or kcmil size. */
export function getNecSize(crossSectionMm2) {
  return NEC_SIZES.find((size) => isSameSize(size.areaMm2, crossSectionMm2)) ?? null;
}

/** Returns the area in mm² of an NEC size name such as '10', '1/0' or '250'. */
export function getNecArea(sizeName) {
  const necSize = NEC_SIZES.find((size) => size.name === sizeName);
  if (!necSize) {
    throw new RangeError(`sizeName must be a name in NEC_SIZES, received ${sizeName}`);
  }
  return necSize.areaMm2;
}
