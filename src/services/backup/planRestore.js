import { hasUpdatesMissingFrom } from '../storage/versionVector';
import { mapRecordKinds } from './backupFormat';

function planRecords(items, storedRecords) {
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const plan = { addedItems: [], updatedItems: [], keptCount: 0, conflicts: [] };
  for (const item of items) {
    const { record } = item;
    const storedRecord = storedRecordsById.get(record.id);
    if (storedRecord === undefined) {
      plan.addedItems.push(item);
    } else if (Date.parse(record.updatedAt) > Date.parse(storedRecord.updatedAt)) {
      plan.updatedItems.push(item);
      if (hasUpdatesMissingFrom(storedRecord, record)) {
        plan.conflicts.push({ record: storedRecord, newerSide: 'backup' });
      }
    } else {
      plan.keptCount += 1;
      if (hasUpdatesMissingFrom(record, storedRecord)) {
        plan.conflicts.push({ record: storedRecord, newerSide: 'phone' });
      }
    }
  }
  return plan;
}

/**
 * Returns what restoring backup would change. Records merge by id, and the later updatedAt is kept.
 * Settings have no timestamp, so the backup supplies only those that the user has not set here.
 *
 * @returns {{ plansByKind: object, conflicts: object[], addedSettings: object,
 *   hasAddedSettings: boolean, hasChanges: boolean }} The plan of a kind has addedItems,
 *   updatedItems and keptCount. A conflict is a record whose newer version lacks an edit of the
 *   older one.
 */
export function planRestore(stores, backup) {
  const plansByKind = mapRecordKinds(({ kind }) =>
    planRecords(backup.itemsByKind[kind], stores[kind].getState().records),
  );
  const plans = Object.values(plansByKind);
  const { storedSettings } = stores.settings.getState();
  const settingEntries = Object.entries(backup.settings).filter(
    ([key]) => !(key in storedSettings),
  );
  const hasAddedSettings = settingEntries.length > 0;
  const hasRecordChanges = plans.some(
    (plan) => plan.addedItems.length > 0 || plan.updatedItems.length > 0,
  );
  return {
    plansByKind,
    conflicts: plans.flatMap((plan) => plan.conflicts),
    addedSettings: Object.fromEntries(settingEntries),
    hasAddedSettings,
    hasChanges: hasRecordChanges || hasAddedSettings,
  };
}
