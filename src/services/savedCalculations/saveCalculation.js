function getComparableName(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the id of the project with this name, which is created if there is none. */
async function resolveProjectId(projectStore, projectName, currentProjectId) {
  if (projectName.trim() === '') {
    return null;
  }
  const { records, createRecord } = projectStore.getState();
  const matchingIds = records
    .filter((project) => getComparableName(project.name) === getComparableName(projectName))
    .map((project) => project.id);
  if (matchingIds.includes(currentProjectId)) {
    return currentProjectId;
  }
  return matchingIds[0] ?? (await createRecord({ name: projectName.trim() })).id;
}

/**
 * Stores a calculation under a name and a project name, and returns its record.
 *
 * @param {{ id?: string, projectId?: ?string, tool, inputs, outputs }} calculation With an id,
 *   that record is updated.
 */
export async function saveCalculation(stores, calculation, { name, projectName }) {
  const { id, tool, inputs, outputs } = calculation;
  const projectId = await resolveProjectId(stores.projects, projectName, calculation.projectId);
  const fields = {
    tool,
    name: name.trim(),
    projectId,
    inputs,
    outputs,
    status: outputs.status ?? null,
  };
  const { createRecord, updateRecord } = stores.calculations.getState();
  return id ? updateRecord(id, fields) : createRecord(fields);
}
