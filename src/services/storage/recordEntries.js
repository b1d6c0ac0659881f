import * as v from 'valibot';

/** Schema entries that every stored record has. The id is safe as part of a key or file name. */
export const RECORD_ENTRIES = {
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** Absent until the first update. See versionVector.js. */
  versionVector: v.optional(v.record(v.string(), v.number())),
};
