import { normalizeSearchText } from '../i18n/normalizeSearchText';
import { sortByUpdatedAt } from '../storage/sortRecords';

/** Returns { project, searchText } for each project, most recently updated first. */
export function indexProjects(projects) {
  return sortByUpdatedAt(projects).map((project) => {
    const { name, client, address, location } = project;
    return {
      project,
      searchText: normalizeSearchText([name, client, address, location?.name].join(' ')),
    };
  });
}

/** Returns the projects whose name, client, address or town contain every word of query. */
export function searchProjects(index, query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ project }) => project);
}
