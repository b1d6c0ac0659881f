import { calculateEnergyBalance, simulateHousehold } from './energyBalance';
import { simulateManualGeneration } from './manualGeneration';

describe('simulateManualGeneration', () => {
  it.each([
    [400, 'Berlin'],
    [1300, 'Lyon'],
    [2000, 'Madrid'],
  ])('takes the seasons for %d kWh/kWp from %s', (specificYieldKwhPerKwp, expectedSiteName) => {
    expect(simulateManualGeneration({ arrayKwp: 5, specificYieldKwhPerKwp }).site.name).toBe(
      expectedSiteName,
    );
  });

  it('scales the hourly series to arrayKwp × specificYieldKwhPerKwp', () => {
    const { site, generation } = simulateManualGeneration({
      arrayKwp: 5,
      specificYieldKwhPerKwp: 900,
    });

    // A load this large uses all of the hourly generation directly.
    const household = simulateHousehold({ site, generation, consumptionKwh: 1e10 });

    expect(calculateEnergyBalance(household, 0).directKwh).toBeCloseTo(4500, 2);
  });
});
