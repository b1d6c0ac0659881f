import { drawVoltageWindow } from '../../drawings/drawVoltageWindow';
import { formatStringVoltages, getColdVocLimit } from './formatStringVoltages';

function hasFinding(result, code) {
  return result.findings.some((finding) => finding.code === code);
}

function formatMpptRange({ mpptMinV, mpptMaxV }, { formatNumber, formatQuantity }) {
  if (mpptMaxV === null) {
    return mpptMinV === null ? null : `MPPT ≥ ${formatQuantity(mpptMinV, 'V')}`;
  }
  const maxText = formatQuantity(mpptMaxV, 'V');
  return mpptMinV === null ? `MPPT ≤ ${maxText}` : `MPPT ${formatNumber(mpptMinV)}–${maxText}`;
}

export function getVoltagePicture(inputs, result, i18n) {
  const { t, formatQuantity, joinQuantityParts } = i18n;
  const { hotVmp, coldVoc } = formatStringVoltages(inputs, result, i18n, 0);
  const limitV = getColdVocLimit(inputs);
  const labels = {
    hotVmp: `${t('strings.voltage.hotVmp')} ${joinQuantityParts(hotVmp)}`,
    coldVoc: t('strings.voltage.coldVoc'),
    mpptRange: formatMpptRange(inputs, i18n),
    limit: limitV === null ? null : t('strings.maximum', { value: formatQuantity(limitV, 'V') }),
  };
  const voltageWindow = {
    hotVmpV: result.hotVmpV,
    coldVmpV: result.coldVmpV,
    coldVocV: result.coldVocV,
    mpptMinV: inputs.mpptMinV,
    mpptMaxV: inputs.mpptMaxV,
    limitV,
    isHotVmpTooLow: hasFinding(result, 'hotVmpBelowMpptMin'),
    isColdVmpTooHigh: hasFinding(result, 'coldVmpAboveMpptMax'),
    isColdVocTooHigh: result.status === 'fail',
    labels,
  };
  const rangeText = t('strings.voltage.picture', {
    hotVmp: joinQuantityParts(hotVmp),
    coldVoc: joinQuantityParts(coldVoc),
  });
  return {
    description: [rangeText, labels.mpptRange, labels.limit].filter(Boolean).join(', '),
    draw: (frame) => drawVoltageWindow(voltageWindow, frame),
  };
}
