import { getLocalCalendarDate } from './calendarDate';
import { EMPTY_MEASUREMENT } from './testRecordSchema';

/** Returns an empty record that is dated on the day of the instant now. */
export function createTestRecord(now) {
  return {
    testerName: '',
    instrument: '',
    testDate: getLocalCalendarDate(now),
    measurementsByStringId: {},
  };
}

/** @param {?object} testRecord */
export function getMeasurement(testRecord, stringId) {
  return testRecord?.measurementsByStringId[stringId] ?? EMPTY_MEASUREMENT;
}

export function updateMeasurement(testRecord, stringId, changes) {
  const measurement = { ...getMeasurement(testRecord, stringId), ...changes };
  return {
    ...testRecord,
    measurementsByStringId: { ...testRecord.measurementsByStringId, [stringId]: measurement },
  };
}
