/** Texts, rows and the picture for the trip outputs of calculateVoltageRise. */
import { getPhaseVoltage } from '../../calculations/supplies';
import { isAtMost } from '../../calculations/tolerance';
import { drawVoltageProfile } from '../../drawings/drawVoltageProfile';
import { getLimitLabel } from './cableRows';
import { getSizeFixLabel } from './describeCableFinding';
import { formatConductorSize } from './formatConductorSize';

const TRIP_TEXT_KEYS = {
  cable: ['circuits.trip.cable.title', 'circuits.trip.cable.message'],
  both: ['circuits.trip.both.title', 'circuits.trip.both.message'],
  grid: ['circuits.trip.grid.title', 'circuits.trip.grid.message'],
};

function isPhaseReading(inputs, { gridVoltageV }) {
  return gridVoltageV !== null && !isAtMost(gridVoltageV, inputs.gridVoltageV);
}

function getPhaseRatio(inputs) {
  return getPhaseVoltage(inputs) / inputs.voltageV;
}

/** Returns a formatter for the result's voltages, on the basis of the user's own measurement. */
function createVoltageFormatter(inputs, result, { formatQuantity }) {
  const ratio = isPhaseReading(inputs, result) ? getPhaseRatio(inputs) : 1;
  const upperLimit = result.tripVoltageV * ratio;
  return (voltageV, rounding) =>
    formatQuantity(voltageV * ratio, 'V', { decimals: 1, rounding, upperLimit });
}

export function getMaxGridVoltageRow(inputs, result, i18n) {
  const formatVoltage = createVoltageFormatter(inputs, result, i18n);
  return {
    label: isPhaseReading(inputs, result)
      ? i18n.t('circuits.trip.maxGridPhaseVoltage')
      : i18n.t('circuits.trip.maxGridVoltage'),
    value: formatVoltage(result.maxGridVoltageV, 'down'),
  };
}

/** Returns the voltage at the inverter as it is, with a larger cable and on three phases. */
function getComparisonRows(inputs, result, i18n) {
  const { t, formatQuantity } = i18n;
  const { inverterVoltageV, tripCause, largerCable, threePhase } = result;
  const formatVoltage = createVoltageFormatter(inputs, result, i18n);
  const variants = [
    { label: t('circuits.trip.inverterVoltage'), inverterVoltageV, isTripping: tripCause !== null },
  ];
  if (largerCable) {
    const size = formatConductorSize(largerCable.crossSectionMm2, i18n);
    variants.push({ ...largerCable, label: t('circuits.trip.withLargerCable', { size }) });
  }
  if (threePhase) {
    const voltage = formatQuantity(threePhase.voltageV, 'V', { decimals: 0 });
    variants.push({ ...threePhase, label: t('circuits.trip.withThreePhases', { voltage }) });
  }
  return variants.map((variant) => ({
    label: variant.label,
    value: formatVoltage(variant.inverterVoltageV),
    status: variant.isTripping ? 'fail' : 'ok',
  }));
}

/** Returns the detail rows of an AC circuit. */
export function getTripRows(inputs, result, i18n) {
  const rows = result.gridVoltageV === null ? [] : getComparisonRows(inputs, result, i18n);
  if (inputs.system === 'ac3' && !isPhaseReading(inputs, result)) {
    rows.push({
      label: i18n.t('circuits.trip.maxGridPhaseVoltage'),
      ...i18n.formatQuantityParts(result.maxGridVoltageV * getPhaseRatio(inputs), 'V', {
        decimals: 1,
        rounding: 'down',
      }),
    });
  }
  return rows;
}

export function describeTripFinding({ values, fix }, inputs, result, i18n) {
  const formatVoltage = createVoltageFormatter(inputs, result, i18n);
  const [titleKey, messageKey] = TRIP_TEXT_KEYS[values.tripCause];
  return {
    title: i18n.t(titleKey),
    message: i18n.t(messageKey, {
      gridVoltage: formatVoltage(result.gridVoltageV),
      inverterVoltage: formatVoltage(values.inverterVoltageV),
    }),
    fixLabel: getSizeFixLabel(fix, i18n),
  };
}

export function describeVoltageFinding({ values, fix }, { t, formatQuantity }) {
  return {
    title: t('circuits.findings.voltageNotNominal.title', {
      voltage: formatQuantity(values.voltageV, 'V'),
    }),
    message: t('circuits.findings.voltageNotNominal.message', {
      tripVoltage: formatQuantity(values.tripVoltageV, 'V'),
      field: t('circuits.fields.gridVoltage.label'),
    }),
    fixLabel: fix ? t('circuits.findings.use', { value: formatQuantity(fix.voltageV, 'V') }) : null,
  };
}

function getLimitProfile(inputs, { riseV, risePercent, limitStatus }, i18n) {
  const { t, formatQuantity } = i18n;
  return {
    meter: { value: 0, label: t('circuits.pictures.meter') },
    inverter: {
      value: risePercent,
      label: `${t('circuits.pictures.inverter')} +${formatQuantity(riseV, 'V')}`,
    },
    threshold: { value: inputs.limitPercent, label: getLimitLabel(inputs, i18n) },
    status: limitStatus,
  };
}

function getTripProfile(inputs, result, i18n) {
  const { t } = i18n;
  const { gridVoltageV, inverterVoltageV, tripVoltageV } = result;
  const formatVoltage = createVoltageFormatter(inputs, result, i18n);
  return {
    meter: {
      value: gridVoltageV,
      label: `${t('circuits.pictures.meter')} ${formatVoltage(gridVoltageV)}`,
    },
    inverter: {
      value: inverterVoltageV,
      label: `${t('circuits.pictures.inverter')} ${formatVoltage(inverterVoltageV)}`,
    },
    threshold: {
      value: tripVoltageV,
      label: t('circuits.pictures.tripsAt', { voltage: formatVoltage(tripVoltageV) }),
    },
    status: result.tripCause ? 'fail' : 'ok',
  };
}

/** Shows the rise against the trip voltage if the grid was measured, otherwise against the limit. */
export function getRisePicture(inputs, result, i18n) {
  const getProfile = result.gridVoltageV === null ? getLimitProfile : getTripProfile;
  const profile = getProfile(inputs, result, i18n);
  return {
    description: i18n.t('circuits.pictures.profile', {
      meter: profile.meter.label,
      inverter: profile.inverter.label,
      threshold: profile.threshold.label,
    }),
    draw: (frame) => drawVoltageProfile(profile, frame),
  };
}
