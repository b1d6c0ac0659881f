import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';
import { hasUpdatesMissingFrom } from '../storage/versionVector';
import { mapRecordKinds } from './backupFormat';

/** A version that includes the other is the newer one. Otherwise updatedAt decides. */
function compareVersions(backupRecord, storedRecord) {
  const hasBackupUpdates = hasUpdatesMissingFrom(backupRecord, storedRecord);
  const hasStoredUpdates = hasUpdatesMissingFrom(storedRecord, backupRecord);
  const isBackupLater = Date.parse(backupRecord.updatedAt) > Date.parse(storedRecord.updatedAt);
  return {
    isBackupNewer: hasBackupUpdates === hasStoredUpdates ? isBackupLater : hasBackupUpdates,
    isConflict: hasBackupUpdates && hasStoredUpdates,
  };
}

/** The id derives from the version, so a second restore finds the copy and adds no other. */
function getCopyId({ id, versionVector }) {
  return deriveUuid(JSON.stringify([id, versionVector]), NIL_UUID);
}

function planRecords(items, storedRecords, getCopyName) {
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const knownIds = new Set([...storedRecordsById.keys(), ...items.map(({ record }) => record.id)]);
  const plan = { addedItems: [], updatedItems: [], keptCount: 0, conflictCount: 0 };

  function addConflictCopy(olderRecord) {
    const id = getCopyId(olderRecord);
    if (!knownIds.has(id)) {
      const name = getCopyName(olderRecord.name, storedRecords);
      plan.addedItems.push({ record: { ...olderRecord, id, name }, fileEntries: [] });
      plan.conflictCount += 1;
    }
  }

  for (const item of items) {
    const storedRecord = storedRecordsById.get(item.record.id);
    if (storedRecord === undefined) {
      plan.addedItems.push(item);
      continue;
    }
    const { isBackupNewer, isConflict } = compareVersions(item.record, storedRecord);
    if (isBackupNewer) {
      plan.updatedItems.push(item);
    } else {
      plan.keptCount += 1;
    }
    if (isConflict && getCopyName) {
      addConflictCopy(isBackupNewer ? storedRecord : item.record);
    }
  }
  return plan;
}

/**
 * Returns what restoring backup would change. Records merge by id, and the newer one is kept; if
 * both were edited, the older one is added as a copy. Settings have no version, so the backup
 * supplies only those that the user has not set here.
 *
 * @returns {{ plansByKind: object, conflictCount: number, addedSettings: object,
 *   hasAddedSettings: boolean, hasChanges: boolean }} The plan of a kind is
 *   { addedItems, updatedItems, keptCount, conflictCount }.
 */
export function planRestore(stores, backup) {
  const plansByKind = mapRecordKinds(({ kind, getCopyName }) =>
    planRecords(backup.itemsByKind[kind], stores[kind].getState().records, getCopyName),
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
    conflictCount: plans.reduce((sum, plan) => sum + plan.conflictCount, 0),
    addedSettings: Object.fromEntries(settingEntries),
    hasAddedSettings,
    hasChanges: hasRecordChanges || hasAddedSettings,
  };
}
