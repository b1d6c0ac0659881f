import { getTool } from '../calculators/tools';
import { normalizeSearchText } from '../i18n/normalizeSearchText';
import { sortByUpdatedAt } from '../storage/sortRecords';

/**
 * Groups calculations by project, most recently updated first, with the text that search matches.
 * Calculations without an existing project form the group whose project is null.
 *
 * @returns {{ project: ?object, entries: { calculation: object, searchText: string }[] }[]}
 */
export function groupCalculations(calculations, projects, { t }) {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  const entriesByProject = new Map();
  for (const calculation of sortByUpdatedAt(calculations)) {
    const project = projectsById.get(calculation.projectId) ?? null;
    const toolName = t(getTool(calculation.tool).nameKey);
    const searchText = normalizeSearchText(
      `${calculation.name} ${toolName} ${project?.name ?? ''}`,
    );
    if (!entriesByProject.has(project)) {
      entriesByProject.set(project, []);
    }
    entriesByProject.get(project).push({ calculation, searchText });
  }
  return [...entriesByProject].map(([project, entries]) => ({ project, entries }));
}

/** Returns the groups reduced to the entries that contain every word of query. */
export function filterGroups(groups, query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const isMatch = ({ searchText }) => words.every((word) => searchText.includes(word));
  return groups
    .map(({ project, entries }) => ({ project, entries: entries.filter(isMatch) }))
    .filter(({ entries }) => entries.length > 0);
}
