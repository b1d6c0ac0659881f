import { getMinBreakerRating } from './breakers';
import { calculateHotDrop, calculateMinCrossSection, getConductorTemp } from './cableDrop';
import { applyDefaultConditions } from './cableRating';
import { selectCable } from './cableSelection';
import { sizeGroundingConductor } from './groundingConductor';
import { getSizingFindings } from './sizingFindings';
import { getStatusFromFindings } from './status';

const NO_CABLE_OUTPUTS = {
  crossSectionMm2: null,
  governingCheck: null,
  rating: null,
  ampacityA: null,
  dropV: null,
  dropPercent: null,
  hotDropV: null,
  hotDropPercent: null,
  lossW: null,
  groundingMm2: null,
  otherSeries: null,
};

function getGroundingSize({ conductor }, { breakerA, selected, rejected }) {
  const ampacitySize = [...rejected, selected].find(({ unmetChecks }) =>
    unmetChecks.every((check) => check.code === 'voltageDrop'),
  );
  return sizeGroundingConductor({
    conductor,
    breakerA,
    crossSectionMm2: selected.crossSectionMm2,
    ampacitySizeMm2: ampacitySize.crossSectionMm2,
  });
}

/** Returns the breaker and cable by the other standard's ratings, or null if they add nothing. */
function getOtherSeries(circuit, breakerA) {
  const standard = circuit.standard === 'nec' ? 'iec' : 'nec';
  // The IEC tables have no rooftop adder, so they would undersize this circuit.
  if (standard === 'iec' && circuit.isOnRoof) {
    return null;
  }
  const other = selectCable({ ...circuit, standard });
  if (other.selected === null || other.breakerA === breakerA) {
    return null;
  }
  return { standard, breakerA: other.breakerA, crossSectionMm2: other.selected.crossSectionMm2 };
}

function getCableOutputs(circuit, selection) {
  const { breakerA, selected, rejected } = selection;
  const { crossSectionMm2, rating, drop } = selected;
  const nextSmaller = rejected[rejected.length - 1];
  return {
    crossSectionMm2,
    governingCheck: nextSmaller ? nextSmaller.unmetChecks[0].code : 'minimumSize',
    rating,
    ampacityA: rating.ampacityA,
    dropV: drop.dropV,
    dropPercent: drop.dropPercent,
    ...calculateHotDrop({ ...circuit, crossSectionMm2 }),
    lossW: drop.lossW,
    groundingMm2: circuit.standard === 'nec' ? getGroundingSize(circuit, selection) : null,
    otherSeries: circuit.breakerRule === 'us125' ? getOtherSeries(circuit, breakerA) : null,
  };
}

/**
 * Returns the breaker for a continuous current, and the smallest standard cable that carries the
 * current as installed, is protected by that breaker and keeps the drop within limitPercent.
 *
 * @param {object} inputs standard, breakerRule, system, voltageV, currentA, lengthM and conductor;
 *   optionally limitPercent, powerFactor, conductorTempC, countryCode and DEFAULT_CONDITIONS keys.
 * @returns {object} crossSectionMm2 is null if no size is suitable, and a finding says why.
 *   minCrossSectionMm2 considers the drop alone. governingCheck is the code of the first check
 *   that the next smaller size does not meet. rating is the rateCable result.
 */
export function sizeCircuit(inputs) {
  const circuit = applyDefaultConditions(inputs);
  const selection = selectCable(circuit);
  const findings = getSizingFindings(circuit, selection);
  return {
    minBreakerA: getMinBreakerRating(circuit.currentA, circuit.breakerRule),
    breakerA: selection.breakerA,
    minCrossSectionMm2: circuit.limitPercent ? calculateMinCrossSection(circuit) : null,
    conductorTempC: getConductorTemp(circuit),
    ...(selection.selected ? getCableOutputs(circuit, selection) : NO_CABLE_OUTPUTS),
    status: getStatusFromFindings(findings),
    findings,
  };
}
