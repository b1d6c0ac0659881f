import { getPaybackLink, roundBatteryKwh } from '../payback/getPaybackLink';

function getPaybackInputs(inputs, { installedKwp, usableBatteryKwh }) {
  const { standard, annualKwh, yieldMode, specificYieldKwhPerKwp, location, tiltDeg, azimuthDeg } =
    inputs;
  return {
    standard,
    annualKwh,
    batteryKwh: roundBatteryKwh(usableBatteryKwh),
    yieldMode,
    arrayKwp: installedKwp,
    specificYieldKwhPerKwp,
    lossPercent: 0,
    location,
    roofFaces: [{ kwp: installedKwp, tiltDeg, azimuthDeg }],
    inverterKw: null,
    shadingLossPercent: 0,
    mounting: 'ventilated',
  };
}

export function getAdviceNextTools(inputs, result, i18n) {
  const { region, countryCode, panelWp } = inputs;
  return [
    {
      toolId: 'inverterAdvice',
      description: i18n.t('advice.result.tuneInverter'),
      inputs: { region, countryCode, arrayInput: 'panels', panelCount: result.panelCount, panelWp },
    },
    getPaybackLink(getPaybackInputs(inputs, result), i18n),
  ];
}
