/** Returns a copy of records with the most recently updated first. */
export function sortByUpdatedAt(records) {
  return [...records].sort((first, second) => {
    if (first.updatedAt === second.updatedAt) {
      return 0;
    }
    return first.updatedAt < second.updatedAt ? 1 : -1;
  });
}
