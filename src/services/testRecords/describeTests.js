import { getStatusName } from '../calculators/getStatusName';
import { describeTestFinding } from './describeTestFinding';
import { getInsulationRequirement } from './insulationTest';
import { ISC_TOLERANCE_PERCENT } from './iscTest';
import { OBSERVATION_KEYS } from './measurementForm';
import { SAFETY_VOLTAGE_TOLERANCE_PERCENT } from './safetyVoltageTest';
import { EMPTY_MEASUREMENT } from './testRecordSchema';
import { VOC_TOLERANCE_PERCENT } from './vocTest';

export const NO_VALUE = '–';

const TITLE_KEYS = {
  earthContinuity: 'testRecord.tests.earthContinuity',
  polarity: 'testRecord.tests.polarity',
  voc: 'testRecord.tests.voc',
  isc: 'testRecord.tests.isc',
  insulation: 'testRecord.tests.insulation',
};

/** Formats a reading with every digit that a meter shows, or NO_VALUE for null. */
export function formatReading(value, unit, i18n, options = { decimals: 3 }) {
  return value === null
    ? NO_VALUE
    : i18n.formatQuantity(value, unit, { hasGrouping: false, ...options });
}

function formatDeviation(deviationPercent, tolerancePercent, i18n) {
  const limits = { upperLimit: tolerancePercent, lowerLimit: -tolerancePercent };
  const text = i18n.formatQuantity(deviationPercent, '%', { decimals: 1, ...limits });
  return deviationPercent >= 0.05 ? `+${text}` : text;
}

function describeReading(test, { value, unit, decimals, tolerancePercent }, i18n) {
  const { expected, deviationPercent } = test;
  return {
    isMeasured: value !== null,
    measuredText: formatReading(value, unit, i18n),
    expectedText: formatReading(expected, unit, i18n, { decimals }),
    deviationText:
      deviationPercent === null ? null : formatDeviation(deviationPercent, tolerancePercent, i18n),
    limitText: `±${i18n.formatQuantity(tolerancePercent, '%')}`,
  };
}

function describeTestVoltage(testVoltageV, i18n) {
  const voltage = formatReading(testVoltageV, 'V', i18n);
  return testVoltageV === null ? null : i18n.t('testRecord.atVoltage', { voltage });
}

function describeInsulation({ string, measurement }, i18n) {
  const { minMegohm, testVoltageV } = getInsulationRequirement(string);
  const readings = [measurement.insulationPositiveMegohm, measurement.insulationNegativeMegohm];
  const [positive, negative] = readings.map((megohm) => formatReading(megohm, 'MΩ', i18n));
  const resistanceText = `(+)\u00a0${positive} (−)\u00a0${negative}`;
  const isMeasured = readings.some((megohm) => megohm !== null);
  const voltageText = describeTestVoltage(measurement.testVoltageV, i18n);
  return {
    isMeasured,
    measuredText: isMeasured ? `${resistanceText} ${voltageText ?? ''}`.trim() : NO_VALUE,
    expectedText: `≥\u00a0${formatReading(minMegohm, 'MΩ', i18n)}`,
    limitText: describeTestVoltage(testVoltageV, i18n),
  };
}

function describeValues(name, entry, i18n) {
  const { string, measurement, tests } = entry;
  if (name === 'voc') {
    const tolerancePercent =
      string.optimizerCount === null ? VOC_TOLERANCE_PERCENT : SAFETY_VOLTAGE_TOLERANCE_PERCENT;
    const reading = { value: measurement.vocV, unit: 'V', decimals: 1, tolerancePercent };
    return describeReading(tests.voc, reading, i18n);
  }
  if (name === 'isc') {
    const reading = {
      value: measurement.iscA,
      unit: 'A',
      decimals: 2,
      tolerancePercent: ISC_TOLERANCE_PERCENT,
    };
    return describeReading(tests.isc, reading, i18n);
  }
  if (name === 'insulation') {
    return describeInsulation(entry, i18n);
  }
  const observation = measurement[name];
  const isMeasured = observation !== null;
  return {
    isMeasured,
    measuredText: isMeasured ? i18n.t(OBSERVATION_KEYS[observation]) : NO_VALUE,
  };
}

/** Returns the texts of each test of an entry of evaluateTestRecord, for screen and report. */
export function describeTests(entry, i18n) {
  return Object.entries(entry.tests).map(([name, { status, findings }]) => {
    const values = describeValues(name, entry, i18n);
    return {
      name,
      title: i18n.t(TITLE_KEYS[name]),
      status,
      statusLabel: values.isMeasured
        ? getStatusName(status, i18n)
        : i18n.t('testRecord.status.notTested'),
      findings: values.isMeasured
        ? findings.map((finding) => describeTestFinding(finding, i18n))
        : [],
      ...values,
    };
  });
}

function isStarted({ measurement }) {
  return Object.keys(measurement).some((name) => measurement[name] !== EMPTY_MEASUREMENT[name]);
}

/** A voltage without a known expected value stays unchecked, but needs no further input. */
function isComplete({ measurement, tests }) {
  const isRecordedOnly = ({ findings }) =>
    measurement.vocV !== null && findings[0]?.code === 'unknownIdleVoltage';
  return Object.values(tests).every((test) => test.status !== null || isRecordedOnly(test));
}

/** Returns the badge text for the combined status of entries. */
export function describeTestStatus(status, entries, i18n) {
  if (status !== null) {
    return getStatusName(status, i18n);
  }
  if (!entries.some(isStarted)) {
    return i18n.t('testRecord.status.notTested');
  }
  return entries.every(isComplete)
    ? i18n.t('strings.status.partlyChecked')
    : i18n.t('testRecord.status.incomplete');
}
