import { getCompassPoint, getEquatorAzimuthDeg } from './compass';

describe('getCompassPoint', () => {
  it.each([
    [22, 0],
    [23, 45],
    [200, 180],
    [350, 0],
    [360, 0],
    [-90, 270],
  ])('rounds azimuthDeg %d to %d', (azimuthDeg, expectedAzimuthDeg) => {
    expect(getCompassPoint(azimuthDeg).azimuthDeg).toBe(expectedAzimuthDeg);
  });
});

describe('getEquatorAzimuthDeg', () => {
  it.each([
    [52, 180],
    [-23.5, 0],
  ])('maps latitude %d to %d', (latitude, expectedAzimuthDeg) => {
    expect(getEquatorAzimuthDeg(latitude)).toBe(expectedAzimuthDeg);
  });
});
