import { calculateCableDrop, calculateHotDrop, getConductorTemp } from './cableDrop';
import { getStandardSizes } from './conductorSizes';
import { findOverload } from './overload';
import { getWorstStatus } from './status';
import { findSizeIndex } from './tableLookup';

/** Returns the drop of one cable, with its overload finding and the status over both. */
export function assessCable(cable) {
  const drop = calculateCableDrop(cable);
  const overload = findOverload(cable);
  return { ...drop, overload, status: getWorstStatus([drop.limitStatus, overload?.severity]) };
}

/** Returns the standard sizes in mm² above the cable's that raise no warning or failure. */
export function listAdequateLargerSizes(cable) {
  const sizesMm2 = getStandardSizes(cable.standard, cable.conductor);
  const largerSizesMm2 = sizesMm2.slice(findSizeIndex(sizesMm2, cable.crossSectionMm2) + 1);
  const firstIndex = largerSizesMm2.findIndex((crossSectionMm2) => {
    const { status } = assessCable({ ...cable, crossSectionMm2 });
    return status === 'ok' || status === null;
  });
  return firstIndex === -1 ? [] : largerSizesMm2.slice(firstIndex);
}

function getFindings(cable, { dropPercent, limitStatus, overload }) {
  const findings = overload ? [overload] : [];
  if (limitStatus === 'warning' || limitStatus === 'fail') {
    const values = { percent: dropPercent, limitPercent: cable.limitPercent };
    findings.push({ code: 'overLimit', severity: limitStatus, values });
  }
  const sizesMm2 = getStandardSizes(cable.standard, cable.conductor);
  if (findSizeIndex(sizesMm2, cable.crossSectionMm2) === -1) {
    const values = { minCrossSectionMm2: sizesMm2[0] };
    findings.push({ code: 'belowMinimumSize', severity: 'info', values });
  }
  const [adequateSizeMm2] = listAdequateLargerSizes(cable);
  const fix = adequateSizeMm2 ? { crossSectionMm2: adequateSizeMm2 } : null;
  return findings.map((finding) => ({ ...finding, fix }));
}

/**
 * Returns the voltage drop of a cable, checked against limitPercent and the cable's ampacity.
 * See cableDrop.js for the inputs; standard defaults to 'iec'.
 *
 * limitStatus covers the limit alone and status also covers overload.
 */
export function calculateVoltageDrop(inputs) {
  const cable = { ...inputs, standard: inputs.standard ?? 'iec' };
  const assessment = assessCable(cable);
  const { dropV, dropPercent, lossW, limitStatus, status } = assessment;
  return {
    dropV,
    dropPercent,
    lossW,
    maxLengthM: limitStatus === null ? null : (cable.lengthM * cable.limitPercent) / dropPercent,
    conductorTempC: getConductorTemp(cable),
    ...calculateHotDrop(cable),
    limitStatus,
    status,
    findings: getFindings(cable, assessment),
  };
}
