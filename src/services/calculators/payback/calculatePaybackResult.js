import { getStatusFromFindings } from '../../calculations/status';
import { simulateHousehold } from '../../climate/energyBalance';
import { assessInvestment } from '../../climate/investment';
import { simulateManualGeneration } from '../../climate/manualGeneration';
import { simulateGeneration } from '../../climate/roofYield';
import { findClimateSite, isRoofMode } from '../roof/yieldMode';
import { EXAMPLE_PRICES, getExamplePrices } from './examplePrices';

function simulateSystem(inputs) {
  if (!isRoofMode(inputs)) {
    return simulateManualGeneration(inputs);
  }
  const site = findClimateSite(inputs);
  return { site, generation: simulateGeneration({ ...inputs, site }) };
}

/** Returns the price options of assessInvestment, with an example for each empty input. */
function resolvePrices(inputs) {
  const { batteryKwh, batteryPrice, systemPrice, importPrice, exportPrice } = inputs;
  const examples = getExamplePrices(inputs);
  const hasBatteryPrice = batteryKwh > 0 && batteryPrice !== null;
  const usedPrices = [
    systemPrice,
    importPrice,
    exportPrice,
    ...(batteryKwh > 0 ? [batteryPrice] : []),
  ];
  return {
    systemPrice: systemPrice ?? examples.systemPrice,
    batteryPricePerKwh: hasBatteryPrice
      ? batteryPrice / batteryKwh
      : EXAMPLE_PRICES[inputs.currencyCode].perBatteryKwh,
    tariff: {
      importPrice: importPrice ?? examples.importPrice,
      exportPrice: exportPrice ?? examples.exportPrice,
      hasNetMetering: inputs.hasNetMetering,
    },
    hasExamplePrices: usedPrices.includes(null),
  };
}

function getFindings(inputs, site, battery) {
  const findings = [];
  if (battery !== null && battery.verdict !== 'pays') {
    findings.push({
      code: battery.verdict,
      severity: 'warning',
      values: {},
      fix: { batteryKwh: 0 },
    });
  }
  if (!isRoofMode(inputs)) {
    findings.push({
      code: 'referenceSeasons',
      severity: 'info',
      values: { siteName: site.name },
      fix: null,
    });
  }
  return findings;
}

export function calculatePaybackResult(inputs) {
  const { annualKwh, occupancy, batteryKwh, batteryLifeYears } = inputs;
  const { site, generation } = simulateSystem(inputs);
  const household = simulateHousehold({ site, generation, consumptionKwh: annualKwh, occupancy });
  const prices = resolvePrices(inputs);
  const investment = assessInvestment(household, { ...prices, batteryKwh, batteryLifeYears });
  const findings = getFindings(inputs, site, investment.battery);
  return {
    ...investment,
    tariff: prices.tariff,
    hasExamplePrices: prices.hasExamplePrices,
    monthlyKwh: generation.monthlyKwh ?? null,
    monthlyConsumptionKwh: household.monthlyConsumptionKwh,
    // The battery's life is the only limit that the result is checked against.
    status: investment.battery === null ? null : getStatusFromFindings(findings),
    findings,
  };
}
