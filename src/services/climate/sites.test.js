import fc from 'fast-check';
import { MAX_SITE_DISTANCE_KM, calculateDistanceKm, findNearestSite, getSites } from './sites';

describe('calculateDistanceKm', () => {
  it('returns 111.2 km for one degree of latitude', () => {
    expect(
      calculateDistanceKm({ latitude: 50, longitude: 8 }, { latitude: 51, longitude: 8 }),
    ).toBeCloseTo(111.2, 1);
  });

  it('measures across the antimeridian', () => {
    expect(
      calculateDistanceKm({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 }),
    ).toBeCloseTo(111.2, 1);
  });
});

describe('findNearestSite', () => {
  it('returns the site in a city that has one', () => {
    expect(findNearestSite({ latitude: 40.42, longitude: -3.7 }).site.name).toBe('Madrid');
  });

  it('returns null in the Sahara', () => {
    expect(findNearestSite({ latitude: 22.79, longitude: 5.52 })).toBeNull();
  });

  it('agrees with an exhaustive search across western Europe', () => {
    const pointArbitrary = fc.record({
      latitude: fc.integer({ min: 3600, max: 5800 }).map((value) => value / 100),
      longitude: fc.integer({ min: -1000, max: 2000 }).map((value) => value / 100),
    });

    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const minKm = Math.min(...getSites().map((site) => calculateDistanceKm(point, site)));
        const expectedKm = minKm <= MAX_SITE_DISTANCE_KM ? minKm : undefined;

        expect(findNearestSite(point)?.distanceKm).toBe(expectedKm);
      }),
      { seed: 1 },
    );
  });
});
