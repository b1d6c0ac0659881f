import { DEFAULT_CONDITIONS, listHighestAmpacities, rateCable } from './cableRating';
import { findSizeIndex, isSameSize } from './tableLookup';
import { isAtMost } from './tolerance';

/**
 * Returns the highest tabulated ampacity of the cable's size. For a size outside the table,
 * ampacityA is an upper bound instead: ampacity grows with area, but less than in proportion.
 */
function getHighestAmpacity(cable) {
  const rows = listHighestAmpacities(cable);
  const rowIndex = findSizeIndex(
    rows.map((row) => row.sizeMm2),
    cable.crossSectionMm2,
  );
  if (rowIndex === -1) {
    return { ampacityA: rows[0].ampacityA, isTabulated: false };
  }
  const { sizeMm2, ampacityA } = rows[rowIndex];
  if (rowIndex === rows.length - 1 && !isSameSize(sizeMm2, cable.crossSectionMm2)) {
    return { ampacityA: (ampacityA * cable.crossSectionMm2) / sizeMm2, isTabulated: false };
  }
  return { ampacityA, isTabulated: true };
}

/**
 * Checks a cable whose installation conditions are unknown. Returns null if it carries currentA
 * under DEFAULT_CONDITIONS, and otherwise a finding without a fix.
 */
export function findOverload({ standard, system, conductor, crossSectionMm2, currentA }) {
  const cable = { standard, system, conductor, crossSectionMm2, currentA, ...DEFAULT_CONDITIONS };
  const { ampacityA } = rateCable(cable);
  if (isAtMost(currentA, ampacityA)) {
    return null;
  }
  const highest = getHighestAmpacity(cable);
  if (!isAtMost(currentA, highest.ampacityA)) {
    const values = { currentA, ampacityA: highest.isTabulated ? highest.ampacityA : null };
    return { code: 'overloaded', severity: 'fail', values };
  }
  if (!highest.isTabulated) {
    return { code: 'ampacityNotTabulated', severity: 'warning', values: { currentA } };
  }
  return { code: 'aboveDefaultAmpacity', severity: 'warning', values: { currentA, ampacityA } };
}
