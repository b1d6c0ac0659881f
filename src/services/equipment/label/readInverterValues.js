import { parseDecimal } from '../../i18n/parseDecimal';
import { INVERTER_CAPTIONS } from './captions';
import { findCaptions, findReadings } from './findReadings';
import { getOnlyValue } from './getOnlyValue';
import { isInWindow } from './isInWindow';
import { pairCaptions } from './pairCaptions';

const MPPT_MAX_TO_DC_MAX_WINDOW = [0.78, 1];
const MPPT_MIN_TO_MAX_WINDOW = [0.07, 0.85];
const ISC_TO_INPUT_CURRENT_WINDOW = [1, 1.8];
const PV_TO_AC_POWER_WINDOW = [1, 2.1];
const START_TO_MPPT_MIN_WINDOW = [0.5, 1.6];
/** Maximum AC current relative to the current at rated power. */
const AC_CURRENT_HEADROOM_WINDOW = [0.98, 1.25];
/** Watts per ampere of the single-phase and three-phase supplies. */
const SUPPLY_FACTORS_V = [208, 230, 240, 208 * Math.sqrt(3), 690, 480 * Math.sqrt(3)];
const MAX_DC_VOLTAGE_WINDOW_V = [30, 1500];
const AC_POWER_WINDOW_W = [150, 400000];
const MPPT_CURRENT_WINDOW_A = [8, 80];

function getValues({ numbers, scale }) {
  return numbers.map((number) => {
    const value = parseDecimal(number, { allowsGrouping: scale === 1 });
    return scale === 1 ? value : Math.round(value * scale);
  });
}

/** Voltage limits of 100 V and more are multiples of 5, so another last digit is a misread one. */
function isRoundVoltage(voltageV) {
  return voltageV < 100 || voltageV % 5 === 0;
}

function getOnlySingleValue(readings) {
  const singleReadings = readings.filter(({ shape }) => shape === 'single');
  return getOnlyValue(singleReadings.flatMap(getValues));
}

function getCaptionedReadings({ readings }, key) {
  return readings.filter(
    ({ caption, unit, isUnitMissing }) =>
      caption?.key === key && (unit === caption.unit || (!unit && !isUnitMissing)),
  );
}

function readCaptionedValue(label, key) {
  return getOnlySingleValue(getCaptionedReadings(label, key));
}

function isInputRange(reading) {
  const [minV, maxV] = getValues(reading);
  return (
    reading.shape === 'range' &&
    reading.numbers.length === 2 &&
    [minV, maxV].every(isRoundVoltage) &&
    isInWindow(maxV, MAX_DC_VOLTAGE_WINDOW_V) &&
    isInWindow(minV / maxV, MPPT_MIN_TO_MAX_WINDOW)
  );
}

function findMpptRange(label) {
  const { readings, captionKeys } = label;
  const hasOneRangeCaption =
    captionKeys.includes('mpptRange') && !captionKeys.includes('otherRange');
  const ranges = [
    ...getCaptionedReadings(label, 'mpptRange'),
    ...(hasOneRangeCaption ? readings.filter(({ unit }) => unit === 'V') : []),
  ];
  return getOnlyValue(ranges.filter(isInputRange));
}

/** Without an MPPT range, the PV operating range confirms the maximum DC voltage. */
function readMaxDcVoltage(label, mpptRange) {
  const ranges = mpptRange ? [mpptRange] : getCaptionedReadings(label, 'otherRange');
  const voltageV = readCaptionedValue(label, 'maxDcVoltageV');
  const isConfirmed =
    isRoundVoltage(voltageV) &&
    isInWindow(voltageV, MAX_DC_VOLTAGE_WINDOW_V) &&
    ranges
      .filter(isInputRange)
      .some((range) => isInWindow(getValues(range)[1] / voltageV, MPPT_MAX_TO_DC_MAX_WINDOW));
  return isConfirmed ? voltageV : null;
}

function readDcVoltages(label) {
  const mpptRange = findMpptRange(label);
  const maxDcVoltageV = readMaxDcVoltage(label, mpptRange);
  if (!mpptRange) {
    return { maxDcVoltageV };
  }
  const [mpptMinV, mpptMaxV] = getValues(mpptRange);
  const startVoltageV = readCaptionedValue(label, 'startVoltageV');
  const isStartConfirmed = isInWindow(startVoltageV / mpptMinV, START_TO_MPPT_MIN_WINDOW);
  return {
    mpptMinV,
    mpptMaxV,
    maxDcVoltageV,
    startVoltageV: isStartConfirmed ? startVoltageV : null,
  };
}

function isAcCurrentConsistent(maxAcCurrentA, acPowerW) {
  return SUPPLY_FACTORS_V.some((factorV) =>
    isInWindow((maxAcCurrentA * factorV) / acPowerW, AC_CURRENT_HEADROOM_WINDOW),
  );
}

function readPowers(label) {
  const { readings, captionKeys } = label;
  const hasOnePowerCaption =
    captionKeys.includes('acPowerW') &&
    !captionKeys.some((key) => ['maxPvPowerW', 'otherPower', 'storage'].includes(key));
  const acPowerW = getOnlySingleValue([
    ...getCaptionedReadings(label, 'acPowerW'),
    ...(hasOnePowerCaption ? readings.filter(({ unit }) => unit === 'W') : []),
  ]);
  if (!isInWindow(acPowerW, AC_POWER_WINDOW_W)) {
    return {};
  }

  const maxAcCurrentA = readCaptionedValue(label, 'maxAcCurrentA');
  if (maxAcCurrentA !== null && !isAcCurrentConsistent(maxAcCurrentA, acPowerW)) {
    return {};
  }
  const maxPvPowerW = readCaptionedValue(label, 'maxPvPowerW');
  const isPvPowerConfirmed = isInWindow(maxPvPowerW / acPowerW, PV_TO_AC_POWER_WINDOW);
  return { acPowerW, maxAcCurrentA, maxPvPowerW: isPvPowerConfirmed ? maxPvPowerW : null };
}

/**
 * Returns the current of each MPPT from "2 × 13 A" or "13/13 A". A single figure is not used, as it
 * can be the total of all inputs.
 */
function readCurrentPerMppt(label, key) {
  const reading = getOnlyValue(getCaptionedReadings(label, key));
  if (!['product', 'list'].includes(reading?.shape)) {
    return null;
  }
  const values = getValues(reading);
  const currents = values.filter((value) => isInWindow(value, MPPT_CURRENT_WINDOW_A));
  const expectedCount = reading.shape === 'product' ? 1 : values.length;
  return currents.length === expectedCount ? getOnlyValue(currents) : null;
}

function readDcCurrents(label) {
  const maxInputCurrentPerMpptA = readCurrentPerMppt(label, 'maxInputCurrentPerMpptA');
  const maxIscPerMpptA = readCurrentPerMppt(label, 'maxIscPerMpptA');
  return isInWindow(maxIscPerMpptA / maxInputCurrentPerMpptA, ISC_TO_INPUT_CURRENT_WINDOW)
    ? { maxInputCurrentPerMpptA, maxIscPerMpptA }
    : {};
}

/**
 * Returns the limits in the OCR text of an inverter label. A value that is missing, ambiguous or
 * inconsistent with a related value is null.
 */
export function readInverterValues(text) {
  const readings = findReadings(text, INVERTER_CAPTIONS).filter(({ isIntact }) => isIntact);
  const captions = findCaptions(text, INVERTER_CAPTIONS);
  const label = {
    readings: pairCaptions(readings, captions),
    captionKeys: captions.map(({ key }) => key),
  };
  return {
    acPowerW: null,
    maxAcCurrentA: null,
    maxDcVoltageV: null,
    mpptMinV: null,
    mpptMaxV: null,
    startVoltageV: null,
    maxInputCurrentPerMpptA: null,
    maxIscPerMpptA: null,
    maxPvPowerW: null,
    ...readDcVoltages(label),
    ...readPowers(label),
    ...readDcCurrents(label),
  };
}
