function compareDescending(firstText, secondText) {
  if (firstText === secondText) {
    return 0;
  }
  return firstText < secondText ? 1 : -1;
}

/** Returns a copy of records with the most recently updated first. */
export function sortByUpdatedAt(records) {
  return [...records].sort((first, second) => compareDescending(first.updatedAt, second.updatedAt));
}

/** Returns a copy of records with the most recently created first. An update keeps the order. */
export function sortByCreatedAt(records) {
  return [...records].sort(
    (first, second) =>
      compareDescending(first.createdAt, second.createdAt) ||
      compareDescending(second.id, first.id),
  );
}
