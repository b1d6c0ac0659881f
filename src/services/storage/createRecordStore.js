import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors/AppError';
import { createTaskQueue } from './createTaskQueue';
import { readStoredValues } from './readStoredValues';
import { createWriterId, incrementVersionVector } from './versionVector';

/**
 * Creates the store of one record kind, persisted as one key per record (`<kind>/<id>`).
 * The state changes only after the write succeeds. A record that violates schema is never written.
 */
export function createRecordStore({ keyValueStorage, clock }, kind, schema) {
  const keyPrefix = `${kind}/`;
  const enqueueTask = createTaskQueue();
  const writerId = createWriterId();

  return createStore((setState, getState) => {
    function getOtherRecords(id) {
      return getState().records.filter((record) => record.id !== id);
    }

    async function persistRecord(candidate) {
      // The JSON round trip validates the record as it will be read back.
      const record = v.parse(schema, JSON.parse(JSON.stringify(candidate)));
      await keyValueStorage.setItem(keyPrefix + record.id, JSON.stringify(record));
      return record;
    }

    async function writeRecord(candidate) {
      const record = await persistRecord(candidate);
      setState({ records: [...getOtherRecords(record.id), record] });
      return record;
    }

    return {
      /** In no defined order. */
      records: [],
      unreadableKeys: [],

      async loadKeys(storedKeys) {
        const keys = storedKeys.filter((key) => key.startsWith(keyPrefix));
        const stored = await readStoredValues(keyValueStorage, keys, schema);
        setState({
          records: [...stored.valuesByKey.values()],
          unreadableKeys: stored.unreadableKeys,
        });
      },

      /** Stores fields as a new record, with a generated id unless fields has one. */
      createRecord(fields) {
        const timestamp = clock.getNow().toISOString();
        const record = { id: createUuid(), ...fields, createdAt: timestamp, updatedAt: timestamp };
        return enqueueTask(() => writeRecord(record));
      },

      /** @param {object | (record: object) => object} changes Fields to replace. */
      updateRecord(id, changes) {
        return enqueueTask(() => {
          const record = getState().records.find((candidate) => candidate.id === id);
          if (!record) {
            throw new AppError('common.errors.recordMissing', `No record at ${keyPrefix}${id}`);
          }
          const fields = typeof changes === 'function' ? changes(record) : changes;
          return writeRecord({
            ...record,
            ...fields,
            updatedAt: clock.getNow().toISOString(),
            versionVector: incrementVersionVector(record, writerId),
          });
        });
      },

      /** Stores complete records with their own ids and timestamps, in one state change. */
      putRecords(candidates) {
        return enqueueTask(async () => {
          const recordsById = new Map(getState().records.map((record) => [record.id, record]));
          try {
            for (const candidate of candidates) {
              recordsById.set(candidate.id, await persistRecord(candidate));
            }
          } finally {
            const unreadableKeys = getState().unreadableKeys.filter(
              (key) => !recordsById.has(key.slice(keyPrefix.length)),
            );
            setState({ records: [...recordsById.values()], unreadableKeys });
          }
        });
      },

      removeRecord(id) {
        return enqueueTask(async () => {
          await keyValueStorage.removeItem(keyPrefix + id);
          setState({ records: getOtherRecords(id) });
        });
      },
    };
  });
}
