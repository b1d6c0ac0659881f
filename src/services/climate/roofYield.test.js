import { scoreYieldCases } from '../../../bench/scoreYieldCases';
import { findSiteByName } from '../../../test/findSiteByName';
import referenceCases from '../../../test/fixtures/yield-reference.json';
import { calculateRoofYield, simulateGeneration } from './roofYield';
import { getSites } from './sites';

const BERLIN = findSiteByName('Berlin');
const SOUTH_FACE = { kwp: 1, tiltDeg: 35, azimuthDeg: 180 };
const EAST_FACE = { kwp: 3, tiltDeg: 45, azimuthDeg: 90 };
const WEST_FACE = { kwp: 3, tiltDeg: 45, azimuthDeg: 270 };

function calculateYield(overrides) {
  return calculateRoofYield({ site: BERLIN, roofFaces: [SOUTH_FACE], ...overrides });
}

describe('calculateRoofYield against hourly pvlib 0.16.1 results on the same weather', () => {
  const score = scoreYieldCases(referenceCases);

  it('scores every reference case', () => {
    expect(score.scoredCases).toHaveLength(referenceCases.length);
  });

  it('has a mean absolute annual error of at most 1%', () => {
    expect(score.meanErrorPercent).toBeLessThanOrEqual(1);
  });

  it('has no annual error above 5%', () => {
    expect(score.maxErrorPercent).toBeLessThanOrEqual(5);
  });
});

describe('scoreYieldCases', () => {
  it.each(['Maine', 'Oregon'])('identifies Portland, %s by its monthly shares', (region) => {
    const site = getSites().find((row) => row.name === 'Portland' && row.region === region);
    const referenceCase = {
      siteName: 'Portland',
      countryCode: 'US',
      ...SOUTH_FACE,
      annualKwhPerKwp: 1200,
      monthlyKwhPerKwp: calculateYield({ site }).monthlyKwh,
    };

    expect(scoreYieldCases([referenceCase]).scoredCases[0].site).toBe(site);
  });
});

describe('calculateRoofYield', () => {
  it('returns the monthly values of the Berlin example in docs/energy.md', () => {
    const expectedKwh = [32.6, 49.8, 95.7, 122.3, 132.2, 132.3, 127.6, 119.6, 92.1, 74.6, 34.7, 21];

    expect(calculateYield().monthlyKwh).toEqual(expectedKwh.map((kwh) => expect.closeTo(kwh, 1)));
  });

  // https://github.com/renewables-ninja/ninja_automator/issues/2
  it('yields more facing north than facing south in the southern hemisphere', () => {
    const site = findSiteByName('São Paulo');
    const [northKwh, southKwh] = [0, 180].map(
      (azimuthDeg) =>
        calculateYield({ site, roofFaces: [{ kwp: 1, tiltDeg: 23.5, azimuthDeg }] }).annualKwh,
    );

    expect(northKwh).toBeGreaterThan(1.2 * southKwh);
  });

  it('ignores azimuthDeg on a flat roof', () => {
    const [northKwh, southKwh] = [0, 180].map(
      (azimuthDeg) => calculateYield({ roofFaces: [{ kwp: 1, tiltDeg: 0, azimuthDeg }] }).annualKwh,
    );

    expect(northKwh).toBe(southKwh);
  });

  it('returns the same yield for a face that is split in two', () => {
    const roofFaces = [0.25, 0.75].map((kwp) => ({ ...SOUTH_FACE, kwp }));

    expect(calculateYield({ roofFaces }).annualKwh).toBeCloseTo(calculateYield().annualKwh, 6);
  });

  it('defaults inverterKw to the total kWp divided by 1.2', () => {
    expect(calculateYield({ roofFaces: [EAST_FACE, WEST_FACE] }).inverterKw).toBe(5);
  });

  it('limits the hourly output to inverterKw', () => {
    const { hourlyKwh } = simulateGeneration({
      site: BERLIN,
      roofFaces: [EAST_FACE, WEST_FACE],
      inverterKw: 2,
    });

    expect(Math.max(...hourlyKwh)).toBeCloseTo(2, 9);
  });

  it('clips the sum of the faces instead of each face', () => {
    const sharedInverter = calculateYield({ roofFaces: [EAST_FACE, WEST_FACE], inverterKw: 3 });
    const halfInverter = calculateYield({ roofFaces: [EAST_FACE], inverterKw: 1.5 });

    expect(sharedInverter.clippedKwh).toBeLessThan(halfInverter.clippedKwh);
  });

  it('reduces the yield by shadingLossPercent', () => {
    const shadedKwh = calculateYield({ shadingLossPercent: 10 }).annualKwh;

    expect(shadedKwh / calculateYield().annualKwh).toBeCloseTo(0.9, 2);
  });

  it('yields less with unventilated mounting', () => {
    expect(calculateYield({ mounting: 'unventilated' }).annualKwh).toBeLessThan(
      calculateYield().annualKwh,
    );
  });

  it('returns the same result after a calculation at another site', () => {
    const expectedYield = calculateYield();

    calculateYield({ site: findSiteByName('Madrid') });

    expect(calculateYield()).toEqual(expectedYield);
  });
});
