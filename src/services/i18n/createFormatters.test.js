import { createFormatters } from './createFormatters';
import { getLengthUnit, getTemperatureUnit } from './units';

const { formatNumber, formatQuantity, formatCalendarDate } = createFormatters('en');

describe('formatNumber', () => {
  it.each([
    ['en', '14,644.5'],
    ['nl', '14.644,5'],
    ['de', '14.644,5'],
    ['es', '14.644,5'],
    ['pt', '14.644,5'],
  ])('uses the separators of %s', (language, expected) => {
    expect(createFormatters(language).formatNumber(14644.5)).toBe(expected);
  });

  it('rounds a maximum down', () => {
    expect(formatNumber(44.94, { decimals: 0, rounding: 'down' })).toBe('44');
  });

  it('rounds a minimum up', () => {
    expect(formatNumber(1.171, { rounding: 'up' })).toBe('1.18');
  });

  it('does not round floating-point error up', () => {
    expect(formatNumber(0.1 + 0.2, { rounding: 'up' })).toBe('0.3');
  });

  it('keeps a value above upperLimit above it', () => {
    expect(formatNumber(1.001, { upperLimit: 1 })).toBe('1.01');
  });

  it('keeps a value below lowerLimit below it', () => {
    expect(formatNumber(119.99, { decimals: 1, lowerLimit: 120 })).toBe('119.9');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.001)).toBe('0');
  });
});

describe('formatQuantity', () => {
  it('converts metres to feet', () => {
    expect(formatQuantity(30.48, getLengthUnit('nec'))).toBe('100\u00a0ft');
  });

  it('converts °C to °F', () => {
    expect(formatQuantity(-30, getTemperatureUnit('nec'))).toBe('−22\u00a0°F');
  });

  it('puts a space before the percent sign in German', () => {
    expect(createFormatters('de').formatQuantity(0.67, '%')).toBe('0,67\u00a0%');
  });
});

describe('formatCalendarDate', () => {
  it.each([
    ['2020', '2020'],
    ['2020-03', 'Mar 2020'],
    ['2019-03-05', '5 Mar 2019'],
  ])('formats %s as %s', (isoDate, expected) => {
    expect(formatCalendarDate(isoDate)).toBe(expected);
  });
});
