import { CIRCULAR_MILS_PER_MM2 } from '../../calculations/conductorSizes';
import { getHotConductorRows, getLossRow } from './cableRows';
import { formatConductorSize, formatConductorSizeParts } from './formatConductorSize';
import { formatDropPercentParts } from './formatDropPercent';

const CRITERION_KEYS = {
  minimumSize: 'circuits.criteria.minimumSize',
  ampacity: 'circuits.criteria.ampacity',
  terminals: 'circuits.criteria.terminals',
  protection: 'circuits.criteria.protection',
  voltageDrop: 'circuits.criteria.voltageDrop',
};

function getMinBreakerRow({ minBreakerA }, { t, formatQuantityParts }) {
  return {
    role: 'stat',
    label: t('circuits.sizing.minBreaker'),
    ...formatQuantityParts(minBreakerA, 'A', { rounding: 'up' }),
  };
}

function getMinCrossSectionRow({ standard }, { minCrossSectionMm2 }, { t, formatQuantityParts }) {
  const label = t('circuits.sizing.minCrossSection');
  if (minCrossSectionMm2 === null) {
    return { label, value: t('circuits.sizing.noSize') };
  }
  const [size, unit] =
    standard === 'nec'
      ? [(minCrossSectionMm2 * CIRCULAR_MILS_PER_MM2) / 1000, 'kcmil']
      : [minCrossSectionMm2, 'mm²'];
  return { label, ...formatQuantityParts(size, unit, { rounding: 'up' }) };
}

function getNoCableRows(inputs, result, i18n) {
  const isSplit = result.findings[0].code === 'splitCircuit';
  return [
    {
      role: 'primary',
      label: i18n.t('circuits.sizing.cable'),
      value: isSplit ? i18n.t('circuits.sizing.splitCircuit') : i18n.t('circuits.sizing.noSize'),
    },
    getMinBreakerRow(result, i18n),
    { role: 'stat', ...getMinCrossSectionRow(inputs, result, i18n) },
  ];
}

function getOtherSeriesRows({ otherSeries }, i18n) {
  if (otherSeries === null) {
    return [];
  }
  return [
    {
      label: i18n.t('circuits.sizing.otherSeries', {
        standard: otherSeries.standard.toUpperCase(),
      }),
      value: i18n.t('circuits.sizing.breakerWithCable', {
        breaker: i18n.formatQuantity(otherSeries.breakerA, 'A'),
        size: formatConductorSize(otherSeries.crossSectionMm2, i18n),
      }),
    },
  ];
}

function getGroundingRows({ conductor }, { groundingMm2 }, i18n) {
  if (groundingMm2 === null) {
    return [];
  }
  return [
    {
      label: i18n.t('circuits.sizing.grounding'),
      value: `${formatConductorSize(groundingMm2, i18n)} ${conductor}`,
    },
  ];
}

/** Returns the result rows of Cable & breaker. */
export function getSizingRows(inputs, result, i18n) {
  if (result.crossSectionMm2 === null) {
    return getNoCableRows(inputs, result, i18n);
  }
  const { t, formatQuantityParts } = i18n;
  const dropLabel = t('circuits.results.drop');
  const size = formatConductorSizeParts(result.crossSectionMm2, i18n);
  const noteRows = [
    { label: t('circuits.sizing.governedBy'), value: t(CRITERION_KEYS[result.governingCheck]) },
    ...getOtherSeriesRows(result, i18n),
  ];
  return [
    {
      role: 'primary',
      label: t('circuits.sizing.cable'),
      value: size.value,
      unit: `${size.unit} · ${i18n.formatQuantity(result.breakerA, 'A')}`,
      note: noteRows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    },
    {
      role: 'stat',
      label: inputs.system === 'dc' ? t('circuits.sizing.dcBreaker') : t('circuits.sizing.breaker'),
      ...formatQuantityParts(result.breakerA, 'A'),
    },
    getMinBreakerRow(result, i18n),
    {
      role: 'stat',
      label: dropLabel,
      ...formatDropPercentParts(result.dropPercent, inputs.limitPercent, i18n),
    },
    ...getGroundingRows(inputs, result, i18n),
    {
      label: t('circuits.sizing.ampacity'),
      ...formatQuantityParts(result.ampacityA, 'A', { decimals: 1, rounding: 'down' }),
    },
    getMinCrossSectionRow(inputs, result, i18n),
    { label: t('common.tools.voltageDrop'), ...formatQuantityParts(result.dropV, 'V') },
    ...getHotConductorRows(
      { label: dropLabel, hotV: result.hotDropV, hotPercent: result.hotDropPercent },
      inputs,
      i18n,
    ),
    getLossRow(result, i18n),
  ];
}
