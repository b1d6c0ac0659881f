import { formatConductorSize } from './formatConductorSize';
import { describeSplitPart } from './sizingPicture';

function describeSplit(finding, inputs, i18n) {
  const { t } = i18n;
  const title = t('circuits.findings.splitCircuit.title');
  if (!finding.fix) {
    return { title, message: t('circuits.findings.splitCircuit.noSplit') };
  }
  const part = describeSplitPart(finding, inputs, i18n);
  return {
    title,
    message: t('circuits.findings.splitCircuit.message', part),
    fixLabel: t('circuits.findings.splitCircuit.fix', part),
  };
}

function describeSolarCable(finding, inputs, { t }) {
  return {
    title: t('circuits.findings.solarCable.title'),
    message: t('circuits.findings.solarCable.message'),
    fixLabel: t('circuits.findings.use', { value: 'XLPE' }),
  };
}

function describeTemperature(finding, { standard }, { t }) {
  return {
    title: t('circuits.findings.temperature.title'),
    message: t('circuits.findings.temperature.message'),
    fixLabel:
      standard === 'nec'
        ? t('circuits.findings.temperature.raiseRaceway')
        : t('circuits.findings.use', { value: 'XLPE' }),
  };
}

function describeContinuousFactor({ values }, inputs, { t, formatQuantity }) {
  return {
    title: t('circuits.findings.continuousFactor.title'),
    message: t('circuits.findings.continuousFactor.message', {
      minimum: formatQuantity(values.minBreakerA, 'A', { rounding: 'up' }),
    }),
    fixLabel: t('circuits.findings.use', { value: formatQuantity(125, '%') }),
  };
}

function describeTerminalOption({ values, fix }, inputs, i18n) {
  const { t, formatQuantity } = i18n;
  return {
    message: t('circuits.findings.terminalOption', {
      size: formatConductorSize(values.crossSectionMm2, i18n),
    }),
    fixLabel: t('circuits.findings.use', { value: formatQuantity(fix.terminalTempC, '°C') }),
  };
}

function describeNextRating({ values }, inputs, { t, formatQuantity }) {
  return {
    message: t('circuits.findings.nextRatingUp', {
      breaker: formatQuantity(values.breakerA, 'A'),
      ampacity: formatQuantity(values.ampacityA, 'A', { decimals: 1, rounding: 'down' }),
    }),
  };
}

function describeHotTerminals(finding, inputs, { t }) {
  return { message: t('circuits.findings.hotTerminals') };
}

function describeCountryCaps(finding, inputs, { t }) {
  return { message: t('circuits.findings.countryCaps') };
}

function describeDcDevice(finding, { standard }, { t }) {
  const tool = t('common.tools.stringFuse');
  return {
    title: t('circuits.findings.dcDevice.title'),
    message: t('circuits.findings.dcDevice.message', { tool }),
    link: { label: tool, toolId: 'stringFuse', inputs: { standard } },
  };
}

const DESCRIBERS_BY_CODE = {
  splitCircuit: describeSplit,
  solarCableNotTabulated: describeSolarCable,
  temperatureTooHigh: describeTemperature,
  continuousFactorMissing: describeContinuousFactor,
  smallerWith75CTerminals: describeTerminalOption,
  nextRatingUp: describeNextRating,
  terminalsMayOverheat: describeHotTerminals,
  countryCapsUnconfirmed: describeCountryCaps,
  dcRatedDevice: describeDcDevice,
};

/** Returns the texts of a finding of sizeCircuit. */
export function describeSizingFinding(finding, inputs, result, i18n) {
  return DESCRIBERS_BY_CODE[finding.code](finding, inputs, i18n);
}
