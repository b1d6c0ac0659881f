/**
 * The version vector of a record counts its updates per writer. Unlike updatedAt, it shows whether
 * one version includes the edits of another, so a restore can warn before it drops an edit.
 */
import { v4 as createUuid } from 'uuid';

const WRITER_ID_LENGTH = 8;

/** A writer is one run of the app: a stored id would be cloned by a transfer to a new phone. */
export function createWriterId() {
  return createUuid().slice(0, WRITER_ID_LENGTH);
}

export function incrementVersionVector({ versionVector = {} }, writerId) {
  return { ...versionVector, [writerId]: (versionVector[writerId] ?? 0) + 1 };
}

/** Returns whether record has an update that otherRecord, a version of the same record, lacks. */
export function hasUpdatesMissingFrom(record, otherRecord) {
  return Object.entries(record.versionVector ?? {}).some(
    ([writerId, updateCount]) => updateCount > (otherRecord.versionVector?.[writerId] ?? 0),
  );
}
