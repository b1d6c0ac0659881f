import { roundBatteryKwh } from '../calculations/battery';
import { calculatePvAdvice } from '../calculations/pvAdvice';
import { calculateEnergyBalance, simulateHousehold } from './energyBalance';
import { simulateGeneration } from './roofYield';

/**
 * Returns the result of calculatePvAdvice for the simulated specific yield of one roof face at site,
 * with the monthly figures and the self-sufficiency of the advised system.
 */
export function calculateRoofAdvice({ site, tiltDeg, azimuthDeg, ...adviceInputs }) {
  const simulateArray = (kwp) =>
    simulateGeneration({ site, roofFaces: [{ kwp, tiltDeg, azimuthDeg }] });
  const { specificYieldKwhPerKwp } = simulateArray(1);
  const advice = calculatePvAdvice({ ...adviceInputs, specificYieldKwhPerKwp });
  const generation = simulateArray(advice.installedKwp);
  const household = simulateHousehold({ site, generation, consumptionKwh: adviceInputs.annualKwh });
  const batteryKwh = roundBatteryKwh(advice.usableBatteryKwh);
  const { selfSufficiencyPercent } = calculateEnergyBalance(household, batteryKwh);
  return {
    ...advice,
    monthlyKwh: generation.monthlyKwh,
    monthlyConsumptionKwh: household.monthlyConsumptionKwh,
    selfSufficiencyPercent,
  };
}
