import { DAYS_PER_YEAR, roundBatteryKwh } from '../../calculations/battery';
import { getPaybackLink } from '../payback/getPaybackLink';

/** Returns the advised panels as the generation inputs of Payback. */
function getGenerationInputs(inputs, installedKwp) {
  const { standard, yieldMode, specificYieldKwhPerKwp, location, tiltDeg, azimuthDeg } = inputs;
  return {
    standard,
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
  const { region, countryCode, billingPeriod, annualKwh, panelWp, hasBattery } = inputs;
  const generationInputs = getGenerationInputs(inputs, result.installedKwp);
  const batteryKwh = roundBatteryKwh(result.usableBatteryKwh);
  const batteryLink = {
    toolId: 'battery',
    description: i18n.t('advice.result.tuneBattery', {
      capacity: i18n.formatQuantity(batteryKwh, 'kWh'),
    }),
    inputs: { billingPeriod, dailyKwh: annualKwh / DAYS_PER_YEAR, generationInputs },
  };
  return [
    {
      toolId: 'inverterAdvice',
      description: i18n.t('advice.result.tuneInverter'),
      inputs: { region, countryCode, arrayInput: 'panels', panelCount: result.panelCount, panelWp },
    },
    ...(hasBattery ? [batteryLink] : []),
    getPaybackLink({ ...generationInputs, billingPeriod, annualKwh, batteryKwh }, i18n),
  ];
}
