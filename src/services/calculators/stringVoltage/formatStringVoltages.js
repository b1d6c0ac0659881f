/** Returns the lower of the inverter's and the module's limit on cold Voc, or null. */
export function getColdVocLimit({ maxDcVoltageV, maxSystemVoltageV }) {
  const limitsV = [maxDcVoltageV, maxSystemVoltageV].filter((limitV) => limitV !== null);
  return limitsV.length > 0 ? Math.min(...limitsV) : null;
}

/** Returns `{ value, unit }` of the three checked voltages. None is rounded onto its limit. */
export function formatStringVoltages(inputs, result, { formatQuantityParts }, decimals = 1) {
  const formatVoltage = (voltageV, limitOption) =>
    formatQuantityParts(voltageV, 'V', { decimals, minDecimals: decimals, ...limitOption });
  return {
    coldVoc: formatVoltage(result.coldVocV, { upperLimit: getColdVocLimit(inputs) }),
    hotVmp: formatVoltage(result.hotVmpV, { lowerLimit: inputs.mpptMinV }),
    coldVmp: formatVoltage(result.coldVmpV, { upperLimit: inputs.mpptMaxV }),
  };
}
