import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../calculators/calculationSchema';
import { locationSchema } from '../climate/locationSchema';
import { RECORD_ENTRIES } from '../storage/recordEntries';
import { testRecordSchema } from '../testRecords/testRecordSchema';
import { systemSchema } from './systemSchema';

export const MAX_TEXT_LENGTHS = { name: MAX_NAME_LENGTH, client: 80, address: 160, notes: 2000 };

function createOptionalTextSchema(maxLength) {
  return v.optional(v.pipe(v.string(), v.maxLength(maxLength)), '');
}

/** Only name is required, because saving a calculation creates a project from its name alone. */
export const projectSchema = v.object({
  ...RECORD_ENTRIES,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTHS.name)),
  client: createOptionalTextSchema(MAX_TEXT_LENGTHS.client),
  address: createOptionalTextSchema(MAX_TEXT_LENGTHS.address),
  notes: createOptionalTextSchema(MAX_TEXT_LENGTHS.notes),
  location: v.nullish(locationSchema, null),
  system: v.nullish(systemSchema, null),
  testRecord: v.nullish(testRecordSchema, null),
});
