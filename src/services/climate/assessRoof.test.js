import { findSiteByName } from '../../../test/findSiteByName';
import { assessRoof } from './assessRoof';

const SOUTH_FACE = { kwp: 6, tiltDeg: 40, azimuthDeg: 180 };
const NORTH_FACE = { kwp: 2, tiltDeg: 40, azimuthDeg: 0 };

function assessBerlinRoof(overrides) {
  return assessRoof({ site: findSiteByName('Berlin'), roofFaces: [SOUTH_FACE], ...overrides });
}

describe('assessRoof', () => {
  it.each([
    [2.5, ['inverterTooSmall']],
    [4.6, []],
    [8, []],
    [50, ['inverterTooLarge']],
  ])('gives inverterKw %d on 6 kWp the findings %j', (inverterKw, expectedCodes) => {
    expect(assessBerlinRoof({ inverterKw }).findings.map(({ code }) => code)).toEqual(
      expectedCodes,
    );
  });

  it('identifies a face with a poor orientation', () => {
    expect(assessBerlinRoof({ roofFaces: [SOUTH_FACE, NORTH_FACE] }).findings).toMatchObject([
      { code: 'poorOrientation', values: { faceIndex: 1 } },
    ]);
  });

  it('weights roofOrientationPercent by the kWp of each face', () => {
    const { orientationPercents, roofOrientationPercent } = assessBerlinRoof({
      roofFaces: [SOUTH_FACE, NORTH_FACE],
    });

    expect(roofOrientationPercent).toBeCloseTo(75 + orientationPercents[1] / 4, 6);
  });
});
