import fc from 'fast-check';
import { findSiteByName } from '../../../test/findSiteByName';
import reference from '../../../test/fixtures/self-consumption-reference.json';
import { calculateEnergyBalance, simulateHousehold } from './energyBalance';
import { simulateGeneration } from './roofYield';
import { getSites } from './sites';

const BERLIN = findSiteByName('Berlin');
const TOLERANCE_POINTS = 6;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function createHousehold({ site = BERLIN, kwp = 5, tiltDeg = 35, azimuthDeg = 180, ...load }) {
  const generation = simulateGeneration({ site, roofFaces: [{ kwp, tiltDeg, azimuthDeg }] });
  return simulateHousehold({ site, generation, consumptionKwh: 4000, ...load });
}

function calculateKwpForGeneration(site, generationKwh) {
  return generationKwh / createHousehold({ site, kwp: 1 }).generationKwh;
}

const householdArbitrary = fc
  .record({
    site: fc.constantFrom(...getSites()),
    kwp: fc.double({ min: 0.1, max: 1000, noNaN: true }),
    tiltDeg: fc.integer({ min: 0, max: 90 }),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    consumptionKwh: fc.double({ min: 1, max: 1000000, noNaN: true }),
    occupancy: fc.constantFrom('homeAllDay', 'typical', 'outAllDay'),
  })
  .map(createHousehold);
const batteryKwhArbitrary = fc.double({ min: 0.1, max: 1000, noNaN: true });

function assertForAnyHousehold(predicate) {
  fc.assert(fc.property(householdArbitrary, batteryKwhArbitrary, predicate), PROPERTY_OPTIONS);
}

describe('calculateEnergyBalance against published figures', () => {
  it.each(reference.htwBerlin.points)(
    'matches HTW Berlin at $kwpPerMwh kWp and $usableBatteryKwhPerMwh kWh per MWh',
    ({ kwpPerMwh, usableBatteryKwhPerMwh, selfSufficiencyPercent }) => {
      const generationKwh = kwpPerMwh * reference.htwBerlin.specificYieldKwhPerKwp;
      const household = createHousehold({
        kwp: calculateKwpForGeneration(BERLIN, generationKwh),
        consumptionKwh: 1000,
      });

      const balance = calculateEnergyBalance(household, usableBatteryKwhPerMwh);

      expect(Math.abs(balance.selfSufficiencyPercent - selfSufficiencyPercent)).toBeLessThanOrEqual(
        TOLERANCE_POINTS,
      );
    },
  );

  it.each(reference.mcsMgd003.points)(
    'matches MCS MGD 003 for $occupancy, $annualGenerationKwh kWh and a $usableBatteryKwh kWh battery',
    (point) => {
      const site = findSiteByName('Nottingham (Sutton Bonington)');
      const household = createHousehold({
        site,
        kwp: calculateKwpForGeneration(site, point.annualGenerationKwh),
        consumptionKwh: point.annualLoadKwh,
        occupancy: point.occupancy,
      });

      const { directKwh, dischargeKwh } = calculateEnergyBalance(household, point.usableBatteryKwh);

      const deliveredPercent = (100 * (directKwh + dischargeKwh)) / point.annualGenerationKwh;
      expect(
        Math.abs(deliveredPercent - point.deliveredShareOfGenerationPercent),
      ).toBeLessThanOrEqual(TOLERANCE_POINTS);
    },
  );
});

describe('calculateEnergyBalance', () => {
  it.each([
    [0, 21, 27.1],
    [5, 57.5, 67.2],
  ])(
    'returns the Berlin example in docs/energy.md with %d kWh',
    (batteryKwh, selfConsumptionPercent, selfSufficiencyPercent) => {
      expect(calculateEnergyBalance(createHousehold({}), batteryKwh)).toMatchObject({
        selfConsumptionPercent: expect.closeTo(selfConsumptionPercent, 1),
        selfSufficiencyPercent: expect.closeTo(selfSufficiencyPercent, 1),
      });
    },
  );

  it('splits generation into direct use, charge and export', () => {
    assertForAnyHousehold((household, batteryKwh) => {
      const { directKwh, chargeKwh, exportKwh } = calculateEnergyBalance(household, batteryKwh);

      expect(directKwh + chargeKwh + exportKwh).toBeCloseTo(household.generationKwh, 6);
    });
  });

  it('splits consumption into direct use, discharge and import', () => {
    assertForAnyHousehold((household, batteryKwh) => {
      const { directKwh, dischargeKwh, importKwh } = calculateEnergyBalance(household, batteryKwh);

      expect(directKwh + dischargeKwh + importKwh).toBeCloseTo(household.consumptionKwh, 6);
    });
  });

  it('returns no negative value', () => {
    assertForAnyHousehold((household, batteryKwh) => {
      expect(
        Math.min(...Object.values(calculateEnergyBalance(household, batteryKwh))),
      ).toBeGreaterThanOrEqual(0);
    });
  });

  it('never delivers less from a larger battery', () => {
    assertForAnyHousehold((household, batteryKwh) => {
      const { dischargeKwh } = calculateEnergyBalance(household, batteryKwh);

      expect(calculateEnergyBalance(household, 1.5 * batteryKwh).dischargeKwh).toBeGreaterThan(
        dischargeKwh - 1e-6,
      );
    });
  });

  it('returns finite values at every site', () => {
    const invalidSites = getSites().filter(
      (site) =>
        !Object.values(calculateEnergyBalance(createHousehold({ site }), 5)).every(Number.isFinite),
    );

    expect(invalidSites).toEqual([]);
  });
});

// https://github.com/nick81nrw/PVTools/issues/37
describe('a household without a battery', () => {
  it('has only direct use, export and import with a 0 kWh battery', () => {
    assertForAnyHousehold((household) => {
      const { directKwh } = household.directUse;

      expect(calculateEnergyBalance(household, 0)).toMatchObject({
        chargeKwh: 0,
        dischargeKwh: 0,
        exportKwh: expect.closeTo(household.generationKwh - directKwh, 6),
        importKwh: expect.closeTo(household.consumptionKwh - directKwh, 6),
      });
    });
  });

  it('accounts for a consumption of 876 kWh', () => {
    const { directKwh, importKwh } = calculateEnergyBalance(
      createHousehold({ consumptionKwh: 876 }),
      0,
    );

    expect(directKwh + importKwh).toBeCloseTo(876, 6);
  });

  it('covers no load at midnight, whatever the array size', () => {
    const getMidnightDeficits = (kwp) =>
      createHousehold({ kwp }).directUse.deficitKwh.filter((_, index) => index % 24 === 0);

    expect(getMidnightDeficits(1000)).toEqual(getMidnightDeficits(0.1));
  });
});
