/** Returns the element of getNextTools that continues in Payback with inputs. */
export function getPaybackLink(inputs, { t }) {
  return {
    toolId: 'payback',
    title: t('climate.payback.linkTitle'),
    description: t('climate.payback.linkDescription'),
    inputs,
  };
}

/** Rounds a calculated capacity as it is displayed, so that Payback opens with the same figure. */
export function roundBatteryKwh(batteryKwh) {
  return Math.round(batteryKwh * 10) / 10;
}
