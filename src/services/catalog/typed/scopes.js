const INITIALS_LENGTH = 2;

const manufacturerTablesByIndex = new WeakMap();

/** Returns the manufacturers of index by the first two characters of each of their keys. */
function getManufacturersByInitials(index) {
  if (!manufacturerTablesByIndex.has(index)) {
    const table = new Map();
    index.manufacturers.forEach((manufacturer) => {
      manufacturer.keys.forEach((key) => {
        const initials = key.slice(0, INITIALS_LENGTH);
        table.set(initials, (table.get(initials) ?? []).concat(manufacturer));
      });
    });
    manufacturerTablesByIndex.set(index, table);
  }
  return manufacturerTablesByIndex.get(index);
}

function findManufacturerCandidates(index, queryKey) {
  const manufacturersByInitials = getManufacturersByInitials(index);
  const candidates = new Set();
  for (let end = INITIALS_LENGTH; end <= queryKey.length; end++) {
    const initials = queryKey.slice(end - INITIALS_LENGTH, end);
    manufacturersByInitials.get(initials)?.forEach((manufacturer) => candidates.add(manufacturer));
  }
  return Array.from(candidates);
}

/** Returns queryKey without the manufacturer at its start or end, or null if it has none. */
function getModelKey(queryKey, manufacturerKeys) {
  for (const key of manufacturerKeys) {
    if (key.startsWith(queryKey) || queryKey.startsWith(key)) {
      return queryKey.slice(key.length);
    }
    if (queryKey.endsWith(key)) {
      return queryKey.slice(0, -key.length);
    }
  }
  return null;
}

/**
 * Returns each way to read queryKey as a manufacturer and a model, as
 * { index, kind, manufacturer, isPartialManufacturer, modelKey }. The last scope has manufacturer
 * null and takes the whole query as the model.
 */
export function getScopes(index, queryKey, kind) {
  const scopes = [];
  for (const { name, keys } of findManufacturerCandidates(index, queryKey)) {
    const modelKey = getModelKey(queryKey, keys);
    if (modelKey !== null) {
      const isPartialManufacturer = modelKey === '' && !keys.includes(queryKey);
      scopes.push({ index, kind, manufacturer: name, isPartialManufacturer, modelKey });
    }
  }
  return [
    ...scopes,
    { index, kind, manufacturer: null, isPartialManufacturer: false, modelKey: queryKey },
  ];
}
