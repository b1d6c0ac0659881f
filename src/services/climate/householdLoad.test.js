import { sumValues } from '../calculations/arithmetic';
import { getLoadShape } from './householdLoad';

const JANUARY = 0;
const JULY = 6;

function createSite(overrides) {
  return { latitude: 52, longitude: 15, utcOffsetH: 1, usesDaylightSaving: false, ...overrides };
}

function findPeakSolarHour(site, monthIndex) {
  const { hourlyShares } = getLoadShape(site, 'typical')[monthIndex];
  return hourlyShares.indexOf(Math.max(...hourlyShares));
}

describe('getLoadShape', () => {
  it('distributes the whole consumption over the months and hours', () => {
    const shares = getLoadShape(createSite({ longitude: -3.7 }), 'outAllDay').map(
      ({ annualShare, hourlyShares }) => annualShare * sumValues(hourlyShares),
    );

    expect(sumValues(shares)).toBeCloseTo(1, 9);
  });

  it.each([
    ['higher in January in the north', 52, 1],
    ['higher in July in the south', -45, -1],
    ['equal in January and July in the tropics', -10, 0],
  ])('is %s', (_description, latitude, expectedSign) => {
    const shape = getLoadShape(createSite({ latitude }), 'typical');

    expect(Math.sign(shape[JANUARY].annualShare - shape[JULY].annualShare)).toBe(expectedSign);
  });

  it('moves the evening peak one solar hour earlier during daylight saving time', () => {
    expect(findPeakSolarHour(createSite({ usesDaylightSaving: true }), JULY)).toBe(
      findPeakSolarHour(createSite(), JULY) - 1,
    );
  });
});
