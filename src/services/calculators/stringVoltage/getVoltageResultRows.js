import { STC_TEMP_C } from '../../calculations/moduleVoltage';
import { isAtLeast, isAtMost } from '../../calculations/tolerance';
import { formatTemperature } from '../strings/temperatureFields';
import { describeModuleCountRange } from './describeVoltageFinding';
import { formatStringVoltages } from './formatStringVoltages';

function getMpptStatus(voltageV, limitV, isWithinLimit) {
  if (limitV === null) {
    return null;
  }
  return isWithinLimit(voltageV, limitV) ? 'ok' : 'warning';
}

/** Returns the text below the main figure, or null if a finding already gives the module count. */
function getNote(inputs, result, i18n) {
  const dwellingFinding = result.findings.find(({ code }) => code === 'necDwellingLimitExceeded');
  const dwellingCount = dwellingFinding?.values.maxModuleCount ?? Infinity;
  if (dwellingCount < (result.maxModuleCount ?? Infinity)) {
    return i18n.t('strings.voltage.range.dwelling', { count: dwellingCount });
  }
  const isViolated = result.status === 'fail' || result.status === 'warning';
  return isViolated ? null : describeModuleCountRange(inputs, result, i18n);
}

export function getVoltageResultRows(inputs, result, i18n) {
  const { t, formatQuantityParts } = i18n;
  const { coldVoc, hotVmp, coldVmp } = formatStringVoltages(inputs, result, i18n);
  // Without maxDcVoltageV, the count that the other limits allow could destroy the inverter.
  const maxModuleCount = inputs.maxDcVoltageV === null ? null : result.maxModuleCount;

  function getLabel(key, tempC) {
    return t(key, { temperature: formatTemperature(tempC, inputs.standard, i18n) });
  }

  function formatCount(moduleCount) {
    return moduleCount === null
      ? { value: t('common.status.notChecked'), isMuted: true }
      : formatQuantityParts(moduleCount);
  }

  return [
    {
      role: 'primary',
      label: getLabel('strings.voltage.vocAt', inputs.minTempC),
      ...coldVoc,
      note: getNote(inputs, result, i18n),
    },
    {
      label: getLabel('strings.voltage.vmpAt', inputs.maxTempC),
      ...hotVmp,
      status: getMpptStatus(result.hotVmpV, inputs.mpptMinV, isAtLeast),
    },
    {
      label: getLabel('strings.voltage.vmpAt', inputs.minTempC),
      ...coldVmp,
      status: getMpptStatus(result.coldVmpV, inputs.mpptMaxV, isAtMost),
    },
    {
      label: `${getLabel('strings.voltage.vocAt', STC_TEMP_C)} (STC)`,
      ...formatQuantityParts(result.stcVocV, 'V', { decimals: 1, minDecimals: 1 }),
    },
    {
      label: `${getLabel('strings.voltage.vmpAt', STC_TEMP_C)} (STC)`,
      ...formatQuantityParts(result.stcVmpV, 'V', { decimals: 1, minDecimals: 1 }),
    },
    {
      label: t('strings.voltage.moduleColdVoc'),
      ...formatQuantityParts(result.moduleColdVocV, 'V'),
    },
    { label: t('strings.voltage.minModuleCount'), ...formatCount(result.minModuleCount) },
    { label: t('strings.voltage.maxModuleCount'), ...formatCount(maxModuleCount) },
  ];
}
