/** Returns a clock that is fixed at now (a Date or an ISO string), or the system clock for null. */
export function createClock(now = null) {
  let fixedTime = now;
  return {
    getNow: () => (fixedTime === null ? new Date() : new Date(fixedTime)),
    setNow(time) {
      fixedTime = time;
    },
  };
}
