import * as v from 'valibot';

export const MAX_TEXT_LENGTHS = { testerName: 80, instrument: 120, note: 200 };
export const TEST_VOLTAGES_V = [250, 500, 1000, 1500];

/** Inclusive ranges of the readings. Zero is valid: it is what a broken string measures. */
export const READING_RANGES = {
  irradianceWPerM2: { min: 50, max: 1500 },
  moduleTempC: { min: -40, max: 90 },
  vocV: { min: 0, max: 2000 },
  iscA: { min: 0, max: 100 },
  insulationPositiveMegohm: { min: 0, max: 100000 },
  insulationNegativeMegohm: { min: 0, max: 100000 },
};

function createTextSchema(name) {
  return v.optional(v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTHS[name])), '');
}

const readingEntries = Object.entries(READING_RANGES).map(([name, { min, max }]) => [
  name,
  v.nullish(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), null),
]);

const measurementSchema = v.object({
  polarity: v.nullish(v.picklist(['correct', 'reversed']), null),
  earthContinuity: v.nullish(v.picklist(['continuous', 'open', 'notFitted']), null),
  testVoltageV: v.nullish(v.picklist(TEST_VOLTAGES_V), null),
  ...Object.fromEntries(readingEntries),
  note: createTextSchema('note'),
});

export const EMPTY_MEASUREMENT = v.getDefaults(measurementSchema);

export const testRecordSchema = v.object({
  testerName: createTextSchema('testerName'),
  instrument: createTextSchema('instrument'),
  /** A calendar date, YYYY-MM-DD, which must not shift with the time zone. */
  testDate: v.pipe(v.string(), v.isoDate()),
  measurementsByStringId: v.optional(v.record(v.string(), measurementSchema), {}),
});
