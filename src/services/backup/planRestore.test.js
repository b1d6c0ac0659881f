import {
  createBackupBytes,
  restoreBackupBytes,
  startFilledContext,
} from '../../../test/backupBuilders';
import { getRecords, startContext } from '../../../test/storageContext';

const EARLIER_TIME = '2027-02-01T10:00:00Z';
const LATER_TIME = '2027-02-01T11:00:00Z';

let local;
let remote;

/** Restores a backup of source on target, and returns the applied plan. */
async function transferBackup(source, target) {
  return restoreBackupBytes(target, await createBackupBytes(source));
}

function updateProjectNotes(context, notes, time) {
  context.services.clock.setNow(time);
  const [{ id }] = getRecords(context, 'projects');
  return context.stores.projects.getState().updateRecord(id, { notes });
}

beforeEach(async () => {
  local = await startFilledContext();
  remote = await startContext();
  await transferBackup(local, remote);
});

describe('merging records', () => {
  it('keeps a record that is newer on the phone', async () => {
    await updateProjectNotes(local, 'Local', LATER_TIME);

    await transferBackup(remote, local);

    expect(getRecords(local, 'projects')).toMatchObject([{ notes: 'Local' }]);
  });

  it('replaces a record that is newer in the backup', async () => {
    await updateProjectNotes(remote, 'Remote', LATER_TIME);

    await transferBackup(remote, local);

    expect(getRecords(local, 'projects')).toMatchObject([{ notes: 'Remote' }]);
  });

  it('separates added, updated and kept records', async () => {
    await updateProjectNotes(remote, 'Remote', LATER_TIME);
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

describe('conflicts', () => {
  it.each([
    ['backup', EARLIER_TIME, LATER_TIME],
    ['phone', LATER_TIME, EARLIER_TIME],
  ])(
    'has a record edited on both sides, newer on the %s',
    async (newerSide, localTime, remoteTime) => {
      await updateProjectNotes(local, 'Local', localTime);
      await updateProjectNotes(remote, 'Remote', remoteTime);

      const { conflicts } = await transferBackup(remote, local);

      expect(conflicts).toMatchObject([{ record: { name: 'Garage roof' }, newerSide }]);
    },
  );

  it('is empty for a backup that the same phone made before a restart and an edit', async () => {
    await updateProjectNotes(local, 'Before', EARLIER_TIME);
    const backupBytes = await createBackupBytes(local);
    const restarted = await startContext(local.services);
    await updateProjectNotes(restarted, 'After', LATER_TIME);

    const { conflicts } = await restoreBackupBytes(restarted, backupBytes);

    expect(conflicts).toEqual([]);
  });

  it('is empty when the phones edit a record in turn', async () => {
    await updateProjectNotes(local, 'Local', EARLIER_TIME);
    await transferBackup(local, remote);
    await updateProjectNotes(remote, 'Remote', LATER_TIME);

    const { conflicts } = await transferBackup(remote, local);

    expect(conflicts).toEqual([]);
  });
});
