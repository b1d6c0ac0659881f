import { DAYS_PER_YEAR, DEFAULT_BATTERY_ASSUMPTIONS, sizeBattery } from './battery';
import { calculateArrayKwp, recommendInverter } from './inverter';
import { roundUp } from './tolerance';

export const DEFAULT_RESERVE_PERCENT = 10;
export const ROOF_WP_PER_M2 = 215;

const MAX_TIP_COUNT = 3;
const LARGE_ROOF_AREA_M2 = 50;
const LOW_SPECIFIC_YIELD_KWH_PER_KWP = 750;

function getTipCodes({ hasBattery, specificYieldKwhPerKwp }, roofAreaM2) {
  const codes = [];
  if (roofAreaM2 > LARGE_ROOF_AREA_M2) {
    codes.push('largeRoofArea');
  }
  if (specificYieldKwhPerKwp < LOW_SPECIFIC_YIELD_KWH_PER_KWP) {
    codes.push('lowSpecificYield');
  }
  codes.push(hasBattery ? 'withBattery' : 'withoutBattery');
  return codes;
}

/**
 * Sizes a system that covers annualKwh plus reservePercent.
 * The inverter, the yield and the roof area follow the installed size, not the required one.
 */
export function calculatePvAdvice(inputs) {
  const {
    annualKwh,
    panelWp,
    specificYieldKwhPerKwp,
    hasBattery,
    singlePhaseLimitKva,
    reservePercent = DEFAULT_RESERVE_PERCENT,
  } = inputs;
  const requiredKwp = annualKwh / specificYieldKwhPerKwp;
  const panelCount = roundUp((requiredKwp * (1 + reservePercent / 100) * 1000) / panelWp);
  const installedKwp = calculateArrayKwp(panelCount, panelWp);
  const roofAreaM2 = (panelCount * panelWp) / ROOF_WP_PER_M2;
  const inverter = recommendInverter({ arrayKwp: installedKwp, singlePhaseLimitKva });
  const battery = sizeBattery({
    ...DEFAULT_BATTERY_ASSUMPTIONS,
    dailyKwh: annualKwh / DAYS_PER_YEAR,
  });
  const tips = [
    ...inverter.findings,
    ...getTipCodes(inputs, roofAreaM2).map((code) => ({ code, values: {} })),
  ];

  return {
    specificYieldKwhPerKwp,
    requiredKwp,
    panelCount,
    installedKwp,
    requiredInverterKw: inverter.requiredKw,
    inverterKw: inverter.inverterKw,
    batteryKwh: hasBattery ? battery.nominalKwh : null,
    usableBatteryKwh: hasBattery ? battery.usableKwh : 0,
    annualYieldKwh: installedKwp * specificYieldKwhPerKwp,
    roofAreaM2,
    status: null,
    findings: tips.slice(0, MAX_TIP_COUNT).map((tip) => ({ ...tip, severity: 'info', fix: null })),
  };
}
