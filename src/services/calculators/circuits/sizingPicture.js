import { clampValue } from '../../calculations/arithmetic';
import { applyDefaultConditions } from '../../calculations/cableRating';
import { evaluateCircuit, listPermittedSizes } from '../../calculations/circuitCriteria';
import { sizeCircuit } from '../../calculations/circuitSizing';
import { drawCableSizes } from '../../drawings/drawCableSizes';
import { getShortSizeLabel } from './cableFields';
import { formatConductorSize } from './formatConductorSize';
import { formatDropPercent } from './formatDropPercent';

const VISIBLE_CABLE_COUNT = 5;

function listNeighboringSizes(circuit, selectedMm2) {
  const sizesMm2 = listPermittedSizes(circuit);
  const centeredIndex = sizesMm2.indexOf(selectedMm2) - Math.floor(VISIBLE_CABLE_COUNT / 2);
  const startIndex = clampValue(centeredIndex, 0, sizesMm2.length - VISIBLE_CABLE_COUNT);
  return sizesMm2.slice(startIndex, startIndex + VISIBLE_CABLE_COUNT);
}

/** Formats the quantity that governs: a size's drop, its largest breaker or its ampacity. */
function formatCaption({ drop, rating }, governingCheck, { limitPercent }, i18n) {
  if (governingCheck === 'voltageDrop') {
    return formatDropPercent(drop.dropPercent, limitPercent, i18n);
  }
  if (governingCheck === 'protection') {
    return `≤ ${i18n.formatQuantity(rating.maxBreakerA, 'A')}`;
  }
  return i18n.formatQuantity(rating.ampacityA, 'A', { decimals: 0, rounding: 'down' });
}

function getComparisonPicture(inputs, { crossSectionMm2, breakerA, governingCheck }, i18n) {
  const circuit = applyDefaultConditions({ ...inputs, breakerA });
  const cables = listNeighboringSizes(circuit, crossSectionMm2).map((sizeMm2) => {
    const evaluation = evaluateCircuit({ ...circuit, crossSectionMm2: sizeMm2 });
    return {
      sizeMm2,
      label: getShortSizeLabel(sizeMm2, inputs.standard, i18n),
      caption: formatCaption(evaluation, governingCheck, inputs, i18n),
      isSelected: sizeMm2 === crossSectionMm2,
      isAcceptable: evaluation.isAcceptable,
    };
  });
  return {
    description: i18n.t('circuits.pictures.cableSizes', {
      size: formatConductorSize(crossSectionMm2, i18n),
    }),
    draw: (frame) => drawCableSizes(cables, frame),
  };
}

/** Returns the placeholder values that describe one part of a splitCircuit finding with a fix. */
export function describeSplitPart({ values, fix }, inputs, i18n) {
  const { crossSectionMm2, breakerA } = sizeCircuit({ ...inputs, ...fix });
  return {
    partCount: values.partCount,
    crossSectionMm2,
    size: formatConductorSize(crossSectionMm2, i18n),
    breaker: i18n.formatQuantity(breakerA, 'A'),
    current: i18n.formatQuantity(fix.currentA, 'A'),
  };
}

function getSplitPicture(inputs, finding, i18n) {
  const part = describeSplitPart(finding, inputs, i18n);
  const cables = Array.from({ length: part.partCount }, () => ({
    sizeMm2: part.crossSectionMm2,
    label: getShortSizeLabel(part.crossSectionMm2, inputs.standard, i18n),
    caption: part.current,
    isSelected: true,
    isAcceptable: true,
  }));
  return {
    description: i18n.t('circuits.findings.splitCircuit.message', part),
    draw: (frame) => drawCableSizes(cables, frame),
  };
}

/** Returns the picture of Cable & breaker, or null if there is no cable to draw. */
export function getSizingPicture(inputs, result, i18n) {
  if (result.crossSectionMm2 !== null) {
    return getComparisonPicture(inputs, result, i18n);
  }
  const [finding] = result.findings;
  const hasDrawableSplit =
    finding.code === 'splitCircuit' &&
    finding.fix !== null &&
    finding.values.partCount <= VISIBLE_CABLE_COUNT;
  return hasDrawableSplit ? getSplitPicture(inputs, finding, i18n) : null;
}
