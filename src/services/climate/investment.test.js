import { simulateHousehold } from './energyBalance';
import { assessInvestment } from './investment';
import { simulateManualGeneration } from './manualGeneration';

const TARIFF = { importPrice: 0.35, exportPrice: 0.08, hasNetMetering: false };
const HOUSEHOLD = simulateHousehold({
  ...simulateManualGeneration({ arrayKwp: 5, specificYieldKwhPerKwp: 1000 }),
  consumptionKwh: 4000,
});

function assessExample(overrides) {
  return assessInvestment(HOUSEHOLD, {
    tariff: TARIFF,
    systemPrice: 7000,
    batteryKwh: 5,
    batteryPricePerKwh: 600,
    batteryLifeYears: 15,
    ...overrides,
  });
}

describe('assessInvestment', () => {
  it('deducts the export income of the stored energy from the saving of the battery', () => {
    const { battery, energyBalance } = assessExample();

    expect(battery.annualSaving).toBeCloseTo(
      energyBalance.dischargeKwh * 0.35 - energyBalance.chargeKwh * 0.08,
      6,
    );
  });

  it('returns the figures of the panels alone when batteryKwh is 0', () => {
    const investment = assessExample({ batteryKwh: 0 });

    expect(investment).toMatchObject({
      battery: null,
      totalPrice: 7000,
      annualSaving: investment.solar.annualSaving,
      paybackYears: investment.solar.paybackYears,
    });
  });

  it('finds that a battery saves nothing under net metering', () => {
    expect(assessExample({ tariff: { ...TARIFF, hasNetMetering: true } }).battery.verdict).toBe(
      'savesNothing',
    );
  });

  it('sweeps ten round battery sizes from 0', () => {
    expect(assessExample().batterySweep.map((battery) => battery.usableKwh)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8, 9,
    ]);
  });

  it('extends the sweep to batteryKwh', () => {
    expect(assessExample({ batteryKwh: 40 }).batterySweep.at(-1).usableKwh).toBe(45);
  });
});
