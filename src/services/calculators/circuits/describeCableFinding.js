import { calculateCableDrop } from '../../calculations/cableDrop';
import { getCable, getSizingInputs } from './cableForm';
import { formatConductorSize } from './formatConductorSize';
import { formatDropPercent } from './formatDropPercent';

const STATUS_LABEL_KEYS_BY_CODE = {
  inverterTrips: 'circuits.status.trips',
  overloaded: 'circuits.status.overloaded',
  aboveDefaultAmpacity: 'circuits.status.checkAmpacity',
  ampacityNotTabulated: 'circuits.status.checkAmpacity',
  overLimit: 'circuits.status.overLimit',
};

/** Returns the badge text of Voltage drop or Voltage rise, which names the most severe finding. */
export function getCableStatusLabel(inputs, { status, limitStatus, findings }, { t }) {
  if (status === 'ok') {
    return t('circuits.status.withinLimit');
  }
  if (status === 'warning' && limitStatus === 'warning') {
    return t('circuits.status.justOverLimit');
  }
  return t(STATUS_LABEL_KEYS_BY_CODE[findings.find((finding) => finding.severity === status).code]);
}

export function getSizeFixLabel(fix, i18n) {
  return fix
    ? i18n.t('circuits.findings.use', { value: formatConductorSize(fix.crossSectionMm2, i18n) })
    : null;
}

function getSizingLink(inputs, { t }) {
  return {
    label: t('circuits.findings.aboveDefaultAmpacity.link'),
    toolId: 'cableBreaker',
    inputs: getSizingInputs(inputs),
  };
}

function describeOverLimit({ values, fix }, inputs, i18n) {
  const { t, formatQuantity } = i18n;
  const title = t('circuits.findings.overLimit.title', {
    limit: formatQuantity(values.limitPercent, '%'),
  });
  if (!fix) {
    return { title, message: t('circuits.findings.overLimit.noSize') };
  }
  const { dropPercent } = calculateCableDrop({ ...getCable(inputs), ...fix });
  return {
    title,
    message: t('circuits.findings.overLimit.message', {
      size: formatConductorSize(fix.crossSectionMm2, i18n),
      percent: formatDropPercent(dropPercent, values.limitPercent, i18n),
    }),
    fixLabel: getSizeFixLabel(fix, i18n),
  };
}

function describeOverload({ values: { ampacityA }, fix }, inputs, i18n) {
  const { t, formatQuantity } = i18n;
  return {
    title: t('circuits.findings.overloaded.title'),
    message:
      ampacityA === null
        ? t('circuits.findings.overloaded.notTabulated')
        : t('circuits.findings.overloaded.message', { ampacity: formatQuantity(ampacityA, 'A') }),
    fixLabel: getSizeFixLabel(fix, i18n),
    link: fix ? null : getSizingLink(inputs, i18n),
  };
}

function describeDefaultAmpacity({ values }, inputs, i18n) {
  const { t, formatQuantity } = i18n;
  return {
    title: t('circuits.findings.aboveDefaultAmpacity.title'),
    message: t('circuits.findings.aboveDefaultAmpacity.message', {
      ampacity: formatQuantity(values.ampacityA, 'A'),
    }),
    link: getSizingLink(inputs, i18n),
  };
}

function describeMissingAmpacity(finding, inputs, { t }) {
  return {
    title: t('circuits.findings.ampacityNotTabulated.title'),
    message: t('circuits.findings.ampacityNotTabulated.message'),
  };
}

function describeMinimumSize({ values, fix }, inputs, i18n) {
  const size = formatConductorSize(values.minCrossSectionMm2, i18n);
  return {
    message: i18n.t('circuits.findings.belowMinimumSize', { size }),
    fixLabel: getSizeFixLabel(fix, i18n),
  };
}

const DESCRIBERS_BY_CODE = {
  overLimit: describeOverLimit,
  overloaded: describeOverload,
  aboveDefaultAmpacity: describeDefaultAmpacity,
  ampacityNotTabulated: describeMissingAmpacity,
  belowMinimumSize: describeMinimumSize,
};

/** Returns the texts of a finding of calculateVoltageDrop. */
export function describeCableFinding(finding, inputs, result, i18n) {
  return DESCRIBERS_BY_CODE[finding.code](finding, inputs, i18n);
}
