import { adaptAzimuthToHemisphere, getCompassPoint, getEquatorAzimuthDeg } from './compass';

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

describe('adaptAzimuthToHemisphere', () => {
  const northernLocation = { latitude: 52 };
  const southernLocation = { latitude: -23.5 };

  it.each([
    [180, 0],
    [225, 315],
    [90, 90],
  ])('maps %d to %d across the equator', (azimuthDeg, expectedAzimuthDeg) => {
    expect(adaptAzimuthToHemisphere(azimuthDeg, northernLocation, southernLocation)).toBe(
      expectedAzimuthDeg,
    );
  });

  it('keeps azimuthDeg within a hemisphere', () => {
    expect(adaptAzimuthToHemisphere(180, southernLocation, { latitude: -30 })).toBe(180);
  });
});
