import { describeUnitMismatch } from '../strings/coefficientField';
import { formatTemperature } from '../strings/temperatureFields';

const TITLE_KEYS_BY_CODE = {
  coldVocAboveInverterMax: 'strings.voltage.findings.aboveInverterMax',
  coldVocAboveModuleMax: 'strings.voltage.findings.aboveModuleMax',
  hotVmpBelowMpptMin: 'strings.voltage.findings.belowMpptMin',
  coldVmpAboveMpptMax: 'strings.voltage.findings.aboveMpptMax',
};

/** Returns the sentence on how many modules fit. It names no count without the inverter's limit. */
export function describeModuleCountRange(inputs, result, { t }) {
  const { minModuleCount, maxModuleCount, hasFittingModuleCount } = result;
  if (!hasFittingModuleCount) {
    return t('strings.voltage.range.none');
  }
  if (inputs.maxDcVoltageV === null) {
    return t('strings.voltage.range.unknown');
  }
  if (minModuleCount === maxModuleCount || maxModuleCount === 1) {
    return t('strings.voltage.range.exactly', { count: maxModuleCount });
  }
  return minModuleCount === null
    ? t('strings.voltage.range.upTo', { max: maxModuleCount })
    : t('strings.voltage.range.between', { min: minModuleCount, max: maxModuleCount });
}

function describeLimitFinding({ code, values, fix }, inputs, result, i18n) {
  const { t, formatQuantity } = i18n;
  // upperLimit keeps a difference below 0.05 V from being shown as 0 V.
  const differenceV = Math.abs(values.voltageV - values.limitV);
  const difference = formatQuantity(differenceV, 'V', { decimals: 1, upperLimit: 0 });
  const title = t(TITLE_KEYS_BY_CODE[code], { difference });
  // The limit findings share one range and one fix, which only the most severe one shows.
  if (code !== result.findings[0].code) {
    return { title };
  }
  return {
    title,
    message: describeModuleCountRange(inputs, result, i18n),
    fixLabel: fix ? t('strings.useValue', { value: fix.moduleCount }) : null,
  };
}

export function describeVoltageFinding(finding, inputs, result, i18n) {
  const { t, formatNumber } = i18n;
  switch (finding.code) {
    case 'necDwellingLimitExceeded':
      return {
        title: t('strings.voltage.findings.necDwelling.title'),
        message: t('strings.voltage.findings.necDwelling.message'),
      };
    case 'inverterNeedsOptimizers':
      return {
        title: t('strings.voltage.findings.needsOptimizers.title'),
        message: t('strings.voltage.findings.needsOptimizers.message'),
      };
    case 'coefficientUnit': {
      const value = formatNumber(finding.fix.vocCoefficientPercentPerC, { decimals: 3 });
      return {
        title: t('strings.voltage.findings.checkCoefficient'),
        message: describeUnitMismatch(inputs.vocCoefficientPercentPerC, inputs.vocV, i18n),
        fixLabel: t('strings.useValue', { value }),
      };
    }
    case 'minTempAboveSiteMinimum': {
      const temperature = formatTemperature(finding.values.siteMinTempC, inputs.standard, i18n);
      return {
        title: t('strings.voltage.findings.siteColder'),
        message: t('strings.site.designMinimum', { temperature }),
        fixLabel: t('strings.useValue', { value: temperature }),
      };
    }
    default:
      return describeLimitFinding(finding, inputs, result, i18n);
  }
}
