import {
  assessBattery,
  calculateAnnualSaving,
  calculateCumulativeBalances,
  calculateSystemPaybackYears,
} from './payback';

describe('calculateAnnualSaving', () => {
  const energyBalance = { directKwh: 1000, dischargeKwh: 0, exportKwh: 4000, importKwh: 3000 };
  const tariff = { importPrice: 0.3, exportPrice: 0.05, hasNetMetering: false };

  it('values own use at importPrice and exports at exportPrice', () => {
    expect(calculateAnnualSaving(energyBalance, tariff)).toBeCloseTo(300 + 200, 6);
  });

  it('credits exports at importPrice only up to the imports under net metering', () => {
    expect(calculateAnnualSaving(energyBalance, { ...tariff, hasNetMetering: true })).toBeCloseTo(
      300 + 900 + 50,
      6,
    );
  });
});

describe('assessBattery', () => {
  const battery = { price: 6000, lifeYears: 15 };

  it('ranges from the full saving to 80% of it', () => {
    expect(assessBattery({ ...battery, annualSaving: 600 })).toMatchObject({
      minPaybackYears: 10,
      maxPaybackYears: 12.5,
    });
  });

  it.each([
    [500, 'pays'],
    [499, 'marginal'],
    [400, 'marginal'],
    [399, 'doesNotPay'],
    [0, 'savesNothing'],
    [-50, 'savesNothing'],
  ])('gives an annualSaving of %d the verdict %s', (annualSaving, expectedVerdict) => {
    expect(assessBattery({ ...battery, annualSaving }).verdict).toBe(expectedVerdict);
  });

  it('pays at breakEvenPrice', () => {
    const { breakEvenPrice } = assessBattery({ ...battery, annualSaving: 211 });

    expect(assessBattery({ ...battery, annualSaving: 211, price: breakEvenPrice }).verdict).toBe(
      'pays',
    );
  });
});

// https://www.wochenblatt.com/frage-und-antwort/technik-und-bauen/erneuerbare-energien/rechnet-sich-der-stromspeicher-12593799.html
describe('a 25 kWh battery with 250 lossless cycles on a German feed-in tariff of 2011', () => {
  const storedKwh = 25 * 250;
  const withoutBattery = {
    directKwh: 0,
    dischargeKwh: 0,
    exportKwh: storedKwh,
    importKwh: storedKwh,
  };
  const withBattery = { directKwh: 0, dischargeKwh: storedKwh, exportKwh: 0, importKwh: 0 };

  it.each([
    { selfConsumptionPayment: 0, annualSaving: 391, paybackYears: 51.1, verdict: 'doesNotPay' },
    {
      selfConsumptionPayment: 0.1236,
      annualSaving: 1164,
      paybackYears: 17.2,
      verdict: 'doesNotPay',
    },
    {
      selfConsumptionPayment: 0.1674,
      annualSaving: 1437.5,
      paybackYears: 13.9,
      verdict: 'marginal',
    },
  ])(
    'pays back in $paybackYears years with a self-consumption payment of $selfConsumptionPayment',
    ({ selfConsumptionPayment, annualSaving, paybackYears, verdict }) => {
      const tariff = {
        importPrice: 0.35 + selfConsumptionPayment,
        exportPrice: 0.2874,
        hasNetMetering: false,
      };

      const assessment = assessBattery({
        annualSaving:
          calculateAnnualSaving(withBattery, tariff) -
          calculateAnnualSaving(withoutBattery, tariff),
        price: 20000,
        lifeYears: 15,
      });

      expect(assessment).toMatchObject({
        annualSaving: expect.closeTo(annualSaving, 0),
        minPaybackYears: expect.closeTo(paybackYears, 1),
        verdict,
      });
    },
  );
});

describe('calculateSystemPaybackYears', () => {
  const solar = { price: 6000, annualSaving: 600 };

  it('divides the total price by the total saving within the life of the battery', () => {
    expect(
      calculateSystemPaybackYears(solar, { price: 3000, annualSaving: 150, lifeYears: 15 }),
    ).toBe(12);
  });

  it('counts no battery saving after lifeYears', () => {
    expect(
      calculateSystemPaybackYears(solar, { price: 9000, annualSaving: 200, lifeYears: 15 }),
    ).toBe(20);
  });

  it('returns null without a saving', () => {
    expect(
      calculateSystemPaybackYears(
        { ...solar, annualSaving: 0 },
        { price: 0, annualSaving: 0, lifeYears: 15 },
      ),
    ).toBeNull();
  });
});

describe('calculateCumulativeBalances', () => {
  it('starts at minus the total price and drops the battery saving after lifeYears', () => {
    const solar = { price: 100, annualSaving: 50 };
    const battery = { price: 40, annualSaving: 10, lifeYears: 2 };

    expect(calculateCumulativeBalances(solar, battery, 3)).toEqual([-140, -80, -20, 30]);
  });
});
