import * as v from 'valibot';
import { MAX_TEXT_LENGTHS } from './projectSchema';
import { systemSchema } from './systemSchema';

export function getProjectCalculations(calculations, projectId) {
  return calculations.filter((calculation) => calculation.projectId === projectId);
}

/** Returns "name (2)", or the next number that no project has, within the maximum name length. */
export function getCopyName(name, projects) {
  const existingNames = new Set(projects.map((project) => project.name));
  // Code points, so that shortening does not cut a surrogate pair.
  const baseCharacters = [...name.replace(/ \(\d{1,3}\)$/, '')];
  for (let copyNumber = 2; ; copyNumber++) {
    const getName = () => `${baseCharacters.join('')} (${copyNumber})`;
    while (getName().length > MAX_TEXT_LENGTHS.name) {
      baseCharacters.pop();
    }
    if (!existingNames.has(getName())) {
      return getName();
    }
  }
}

/**
 * Stores a copy of the project's details and system in one write, and returns it. Measurements and
 * calculations belong to the original installation and are not copied.
 */
export function duplicateProject(stores, { name, client, address, notes, location, system }) {
  const { records, createRecord } = stores.projects.getState();
  return createRecord({
    name: getCopyName(name, records),
    client,
    address,
    notes,
    location,
    system,
  });
}

/** Parsing orders the keys as the schema does, so equal systems give equal text. */
function serializeSystem(system) {
  return JSON.stringify(v.parse(systemSchema, system));
}

/**
 * Stores the system `to` if the stored one equals `from`, and returns whether it did. A late Retry
 * or Undo thus cannot overwrite the edits made since.
 */
export async function replaceSystem(stores, projectId, { from, to }) {
  const { records, updateRecord } = stores.projects.getState();
  const project = records.find(({ id }) => id === projectId);
  const isUnchanged =
    project !== undefined && serializeSystem(project.system) === serializeSystem(from);
  if (isUnchanged) {
    await updateRecord(projectId, { system: to });
  }
  return isUnchanged;
}
