import { getLocalCalendarDate, joinCalendarDate } from './calendarDate';

describe('calendar dates', () => {
  it('joins a leap day', () => {
    expect(joinCalendarDate({ year: 2028, month: 2, day: 29 })).toBe('2028-02-29');
  });

  it('returns null for a day that the month lacks', () => {
    expect(joinCalendarDate({ year: 2027, month: 2, day: 29 })).toBeNull();
  });

  it('takes the local day of an instant', () => {
    expect(getLocalCalendarDate(new Date(2026, 11, 31, 23, 59))).toBe('2026-12-31');
  });
});
