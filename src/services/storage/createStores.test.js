import { createHeadlessServices } from '../../../dev/standIns/createHeadlessServices';
import { createStores, loadStores, SCHEMA_VERSION } from './createStores';

const calculation = {
  tool: 'battery',
  name: 'Roof A',
  projectId: null,
  inputs: {},
  outputs: {},
  status: null,
};

let services;

async function openStores() {
  const stores = createStores(services);
  await loadStores(stores, services.keyValueStorage);
  return stores;
}

async function openCalculations() {
  return (await openStores()).calculations.getState();
}

beforeEach(() => {
  services = createHeadlessServices();
});

describe('record store', () => {
  it('stores each record under its own key', async () => {
    const record = await (await openCalculations()).createRecord(calculation);

    expect(JSON.parse(await services.keyValueStorage.getItem(`calculations/${record.id}`))).toEqual(
      record,
    );
  });

  it('leaves the state unchanged when a write fails', async () => {
    const { calculations } = await openStores();
    services.faults.enable('storageWriteFails');

    await expect(calculations.getState().createRecord(calculation)).rejects.toThrow();

    expect(calculations.getState().records).toEqual([]);
  });

  it('refuses a record that violates the schema', async () => {
    const { createRecord } = await openCalculations();

    await expect(createRecord({ ...calculation, tool: 'unknown' })).rejects.toThrow('Invalid type');
  });

  it('applies concurrent updates in order', async () => {
    const { createRecord, updateRecord } = await openCalculations();
    const { id } = await createRecord(calculation);

    await Promise.all([updateRecord(id, { name: 'Roof B' }), updateRecord(id, { status: 'ok' })]);

    expect((await openCalculations()).records).toMatchObject([{ name: 'Roof B', status: 'ok' }]);
  });

  it('does not recreate a removed record on update', async () => {
    const { createRecord, removeRecord, updateRecord } = await openCalculations();
    const { id } = await createRecord(calculation);
    await removeRecord(id);

    await expect(updateRecord(id, { name: 'Roof B' })).rejects.toMatchObject({
      code: 'common.errors.recordMissing',
    });
  });

  it.each([
    ['truncated JSON', '{"id":'],
    ['a missing field', '{"id":"damaged"}'],
    ['a value above the Android row limit', 'x'.repeat(3_000_000)],
  ])('loads the other records beside one with %s', async (_description, text) => {
    await (await openCalculations()).createRecord(calculation);
    services.keyValueStorage.valuesByKey.set('calculations/damaged', text);

    expect(await openCalculations()).toMatchObject({
      records: [{ name: 'Roof A' }],
      unreadableKeys: ['calculations/damaged'],
    });
  });
});

describe('loadStores', () => {
  it('refuses a newer schemaVersion without overwriting it', async () => {
    const newerVersion = String(SCHEMA_VERSION + 1);
    await services.keyValueStorage.setItem('schemaVersion', newerVersion);

    await expect(openStores()).rejects.toMatchObject({ code: 'common.errors.newerData' });

    expect(await services.keyValueStorage.getItem('schemaVersion')).toBe(newerVersion);
  });

  it('loads a fresh install on a full disk', async () => {
    services.faults.enable('diskFull');

    expect((await openCalculations()).records).toEqual([]);
  });

  it('uses the default settings when the stored ones are unreadable', async () => {
    await services.keyValueStorage.setItem('settings', '{');

    expect((await openStores()).settings.getState()).toMatchObject({
      settings: { region: 'EU' },
      unreadableKeys: ['settings'],
    });
  });
});
