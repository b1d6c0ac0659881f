import { findSiteByName } from '../../../test/findSiteByName';
import { calculateOrientationPercent, findBestOrientation } from './orientation';
import { calculateRoofYield } from './roofYield';

function findMaxYieldOnGrid(site) {
  let maxKwh = 0;
  for (let tiltDeg = 0; tiltDeg <= 70; tiltDeg += 5) {
    for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 15) {
      const { annualKwh } = calculateRoofYield({
        site,
        roofFaces: [{ kwp: 1, tiltDeg, azimuthDeg }],
      });
      maxKwh = Math.max(maxKwh, annualKwh);
    }
  }
  return maxKwh;
}

describe('findBestOrientation', () => {
  it.each([
    ['Berlin', 180],
    ['Buenos Aires', 0],
  ])('faces the equator in %s', (siteName, expectedAzimuthDeg) => {
    expect(findBestOrientation(findSiteByName(siteName)).azimuthDeg).toBe(expectedAzimuthDeg);
  });

  it.each(['Berlin', 'Fortaleza', 'Nairobi', 'Singapore', 'Fairbanks'])(
    'is within 0.5%% of an exhaustive search in %s',
    (siteName) => {
      const site = findSiteByName(siteName);

      expect(findBestOrientation(site).specificYieldKwhPerKwp).toBeGreaterThan(
        0.995 * findMaxYieldOnGrid(site),
      );
    },
  );
});

describe('calculateOrientationPercent', () => {
  const site = findSiteByName('Berlin');

  it('returns 100 for the best orientation', () => {
    expect(calculateOrientationPercent(site, findBestOrientation(site))).toBeCloseTo(100, 9);
  });

  it('ranks south above east and east above north in Berlin', () => {
    const [south, east, north] = [180, 90, 0].map((azimuthDeg) =>
      calculateOrientationPercent(site, { tiltDeg: 35, azimuthDeg }),
    );

    expect(south).toBeGreaterThan(east);
    expect(east).toBeGreaterThan(north);
  });
});
