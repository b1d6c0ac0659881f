import {
  createBackupBytes,
  restoreBackupBytes,
  startFilledContext,
} from '../../../test/backupBuilders';
import { failEachWrite, getRecords, startContext } from '../../../test/storageContext';

const EARLIER_TIME = '2027-02-01T10:00:00Z';
const LATER_TIME = '2027-02-01T11:00:00Z';

/** Restores a backup of source on target, and returns the applied plan. */
async function transferBackup(source, target) {
  return restoreBackupBytes(target, await createBackupBytes(source));
}

/** Returns two contexts with the same records. */
async function startPhones() {
  const local = await startFilledContext();
  const remote = await startContext();
  await transferBackup(local, remote);
  return { local, remote };
}

function updateFirstRecord(context, kind, changes, time) {
  context.services.clock.setNow(time);
  const [{ id }] = getRecords(context, kind);
  return context.stores[kind].getState().updateRecord(id, changes);
}

async function startConflictingPhones({ localTime, remoteTime }) {
  const { local, remote } = await startPhones();
  await updateFirstRecord(local, 'projects', { notes: 'Local' }, localTime);
  await updateFirstRecord(remote, 'projects', { notes: 'Remote' }, remoteTime);
  return { local, remote };
}

function getProjectNotes(context) {
  return getRecords(context, 'projects')
    .map(({ name, notes }) => `${name}: ${notes}`)
    .sort();
}

describe('a record that was edited on one phone', () => {
  let local;
  let remote;

  beforeEach(async () => {
    ({ local, remote } = await startPhones());
  });

  it('is kept when the backup has the unedited version', async () => {
    await updateFirstRecord(local, 'projects', { notes: 'Local' }, LATER_TIME);

    await transferBackup(remote, local);

    expect(getProjectNotes(local)).toEqual(['Garage roof: Local']);
  });

  it('replaces the unedited version', async () => {
    await updateFirstRecord(remote, 'projects', { notes: 'Remote' }, LATER_TIME);

    await transferBackup(remote, local);

    expect(getProjectNotes(local)).toEqual(['Garage roof: Remote']);
  });

  it('replaces the unedited version although the clock of its phone is behind', async () => {
    await updateFirstRecord(remote, 'projects', { notes: 'Remote' }, '2020-01-01T00:00:00Z');

    await transferBackup(remote, local);

    expect(getProjectNotes(local)).toEqual(['Garage roof: Remote']);
  });

  it('gets no copy when the phones edit it in turn', async () => {
    await updateFirstRecord(local, 'projects', { notes: 'Local' }, EARLIER_TIME);
    await transferBackup(local, remote);
    await updateFirstRecord(remote, 'projects', { notes: 'Remote' }, LATER_TIME);

    await transferBackup(remote, local);

    expect(getProjectNotes(local)).toEqual(['Garage roof: Remote']);
  });

  it('gets no copy from a backup that the same phone made before a restart', async () => {
    await updateFirstRecord(local, 'projects', { notes: 'Before' }, EARLIER_TIME);
    const backupBytes = await createBackupBytes(local);
    const restarted = await startContext(local.services);
    await updateFirstRecord(restarted, 'projects', { notes: 'After' }, LATER_TIME);

    await restoreBackupBytes(restarted, backupBytes);

    expect(getProjectNotes(restarted)).toEqual(['Garage roof: After']);
  });

  it('is listed apart from the added and the kept records', async () => {
    await updateFirstRecord(remote, 'projects', { notes: 'Remote' }, LATER_TIME);
    await remote.stores.projects.getState().createRecord({ name: 'Barn' });

    const { plansByKind } = await transferBackup(remote, local);

    expect(plansByKind).toMatchObject({
      projects: {
        addedItems: [{ record: { name: 'Barn' } }],
        updatedItems: [{ record: { name: 'Garage roof' } }],
      },
      calculations: { addedItems: [], updatedItems: [], keptCount: 1 },
    });
  });
});

describe.each([
  {
    newerPhone: 'local',
    times: { localTime: LATER_TIME, remoteTime: EARLIER_TIME },
    expectedNotes: ['Garage roof (2): Remote', 'Garage roof: Local'],
  },
  {
    newerPhone: 'remote',
    times: { localTime: EARLIER_TIME, remoteTime: LATER_TIME },
    expectedNotes: ['Garage roof (2): Local', 'Garage roof: Remote'],
  },
])('a project edited on both phones, last on the $newerPhone one', ({ times, expectedNotes }) => {
  it('keeps the older version as a copy', async () => {
    const { local, remote } = await startConflictingPhones(times);

    await transferBackup(remote, local);

    expect(getProjectNotes(local)).toEqual(expectedNotes);
  });

  it('changes nothing on a second restore', async () => {
    const { local, remote } = await startConflictingPhones(times);
    await transferBackup(remote, local);

    expect(await transferBackup(remote, local)).toMatchObject({ hasChanges: false });
  });

  it('gives the other phone the same two versions when it is sent back', async () => {
    const { local, remote } = await startConflictingPhones(times);
    await transferBackup(remote, local);

    await transferBackup(local, remote);

    expect(getProjectNotes(remote)).toEqual(expectedNotes);
  });

  it('keeps both versions when a restore is killed at any write and repeated', async () => {
    const outcomes = await failEachWrite({
      async arrange() {
        const { local, remote } = await startConflictingPhones(times);
        return { ...local, remote };
      },
      operation: (context) => transferBackup(context.remote, context),
      failureCount: Infinity,
    });

    for (const { context } of outcomes) {
      const restarted = await startContext(context.services);
      await transferBackup(context.remote, restarted);
      expect(getProjectNotes(restarted)).toEqual(expectedNotes);
    }
  });
});

describe('a record of another kind that was renamed on both phones', () => {
  it.each([
    ['both versions of a calculation', 'calculations', 'name', ['Local', 'Remote']],
    ['only the newer version of a document', 'documents', 'title', ['Remote']],
  ])('keeps %s', async (_, kind, key, expectedValues) => {
    const { local, remote } = await startPhones();
    await updateFirstRecord(local, kind, { [key]: 'Local' }, EARLIER_TIME);
    await updateFirstRecord(remote, kind, { [key]: 'Remote' }, LATER_TIME);

    await transferBackup(remote, local);

    const values = getRecords(local, kind).map((record) => record[key]);
    expect(values.sort()).toEqual(expectedValues);
  });
});
