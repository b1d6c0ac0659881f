import * as v from 'valibot';

/**
 * A stored town. It holds coordinates instead of a table index, so it stays valid when the town
 * and site tables are regenerated.
 */
export const locationSchema = v.object({
  name: v.string(),
  region: v.nullable(v.string()),
  countryCode: v.string(),
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
