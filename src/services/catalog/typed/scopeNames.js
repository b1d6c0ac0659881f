import { getGroup } from '../catalogIndex';
import { getShortestPostings, getTrigrams } from '../trigrams';

function isInScope(group, { kind, manufacturer }) {
  return (
    (manufacturer === null || group.manufacturer === manufacturer) &&
    (kind === null || group.kind === kind)
  );
}

/** Returns the indexes of all names in scope. */
export function getScopeNames(scope) {
  const nameIndexes = [];
  for (const { start, end } of scope.index.groups.filter((group) => isInScope(group, scope))) {
    for (let nameIndex = start; nameIndex < end; nameIndex++) {
      nameIndexes.push(nameIndex);
    }
  }
  return nameIndexes;
}

/** Returns a superset of the names in scope that contain fragment (3 characters or more). */
export function findNamesWithFragment(scope, fragment) {
  const nameIndexes = getShortestPostings(scope.index, getTrigrams(fragment));
  return scope.manufacturer === null && scope.kind === null
    ? nameIndexes
    : nameIndexes.filter((nameIndex) => isInScope(getGroup(scope.index, nameIndex), scope));
}
