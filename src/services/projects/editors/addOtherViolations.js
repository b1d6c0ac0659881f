import { isViolated } from '../checks/createCheck';

/**
 * Returns ownChecks and the violated ones among affectedChecks. An editor whose values are limits
 * of other parts thus never reads "All OK" while one of those limits is exceeded.
 */
export function addOtherViolations(ownChecks, affectedChecks) {
  const ownIds = new Set(ownChecks.map(({ id }) => id));
  return [
    ...ownChecks,
    ...affectedChecks.filter((check) => isViolated(check) && !ownIds.has(check.id)),
  ];
}
