/** Returns YYYY-MM-DD, or null if the date does not exist. month is 1 to 12. */
export function joinCalendarDate({ year, month, day }) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

export function splitCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return { year, month, day };
}

/** Returns the calendar date of an instant in the device's time zone. */
export function getLocalCalendarDate(instant) {
  return joinCalendarDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}
