import { getStatusFromFindings } from '../../calculations/status';
import { checkInverterLoss } from '../../climate/assessRoof';
import { simulateHousehold } from '../../climate/energyBalance';
import { assessInvestment } from '../../climate/investment';
import { simulateManualGeneration } from '../../climate/manualGeneration';
import { simulateGeneration } from '../../climate/roofYield';
import { findClimateSite, isRoofMode } from '../roof/yieldMode';
import {
  EXAMPLE_PRICES,
  getExamplePrices,
  hasBatteryPrice,
  listExamplePriceIds,
} from './examplePrices';

const FULL_CREDIT_FINDING = { code: 'fullCredit', severity: 'info', values: {}, fix: null };

/** Returns { site, generation, findings } of the panels in either yield mode. */
function simulateSystem(inputs) {
  if (isRoofMode(inputs)) {
    const system = { ...inputs, site: findClimateSite(inputs) };
    const generation = simulateGeneration(system);
    return {
      site: system.site,
      generation,
      findings: checkInverterLoss(system, generation.annualKwh),
    };
  }
  const { site, generation } = simulateManualGeneration(inputs);
  const values = { siteName: site.name };
  return {
    site,
    generation,
    findings: [{ code: 'referenceSeasons', severity: 'info', values, fix: null }],
  };
}

/** Returns the price options of assessInvestment, with an example for each empty input. */
function resolvePrices(inputs) {
  const { batteryKwh, batteryPrice, systemPrice, importPrice, exportPrice } = inputs;
  const examples = getExamplePrices(inputs);
  return {
    systemPrice: systemPrice ?? examples.systemPrice,
    batteryPricePerKwh: hasBatteryPrice(inputs)
      ? batteryPrice / batteryKwh
      : EXAMPLE_PRICES[inputs.currencyCode].perBatteryKwh,
    tariff: {
      importPrice: importPrice ?? examples.importPrice,
      exportPrice: exportPrice ?? examples.exportPrice,
      hasNetMetering: inputs.hasNetMetering,
    },
  };
}

function checkBattery(battery) {
  return battery === null || battery.verdict === 'pays'
    ? []
    : [{ code: battery.verdict, severity: 'warning', values: {}, fix: { batteryKwh: 0 } }];
}

export function calculatePaybackResult(inputs) {
  const { annualKwh, occupancy, batteryKwh, batteryLifeYears } = inputs;
  const { site, generation, findings } = simulateSystem(inputs);
  const household = simulateHousehold({ site, generation, consumptionKwh: annualKwh, occupancy });
  const prices = resolvePrices(inputs);
  const investment = assessInvestment(household, { ...prices, batteryKwh, batteryLifeYears });
  const batteryFindings = checkBattery(investment.battery);
  return {
    ...investment,
    tariff: prices.tariff,
    hasExamplePrices: listExamplePriceIds(inputs).length > 0,
    monthlyKwh: generation.monthlyKwh ?? null,
    monthlyConsumptionKwh: household.monthlyConsumptionKwh,
    // The battery's life is the only limit that the result is checked against.
    status: investment.battery === null ? null : getStatusFromFindings(batteryFindings),
    findings: [
      ...batteryFindings,
      ...findings,
      ...(inputs.hasNetMetering ? [FULL_CREDIT_FINDING] : []),
    ],
  };
}
