import { screen } from '@testing-library/react-native';
import { addInitialData, SAMPLE_AREAS } from '../../dev/sampleData/addInitialData';
import { createBackupBytes, packBackup, startFilledContext } from '../backupBuilders';
import { readStoredProjects, renderProject } from '../projectSteps';
import { advanceTime, doubleTapButton, pressButton, renderApp } from '../renderApp';
import { getRecords, getStoredData } from '../storageContext';
import { buildSystem } from '../../dev/sampleData/systemBuilders';

let smallBackup;

beforeAll(async () => {
  const source = await startFilledContext();
  smallBackup = {
    bytes: await createBackupBytes(source),
    data: await getStoredData(source.services),
  };
});

async function openBackup(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Backup and restore/);
  return services;
}

async function chooseBackup(services, content) {
  services.pickers.queueFile({ name: 'Backup.zip', mimeType: 'application/zip', content });
  await pressButton(/^Restore from a file/);
}

async function openPreview() {
  const services = await openBackup();
  await chooseBackup(services, smallBackup.bytes);
  return services;
}

/** Holds the next read of a file until the returned function is called. */
function suspendNextRead({ files }) {
  const { readBytes } = files;
  let resumeRead;
  jest.spyOn(files, 'readBytes').mockImplementationOnce(async (...callArguments) => {
    await new Promise((resolve) => {
      resumeRead = resolve;
    });
    return readBytes(...callArguments);
  });
  return () => {
    resumeRead();
    return advanceTime();
  };
}

describe('backup, fresh install, restore', () => {
  it('reproduces every record and file', async () => {
    const oldPhone = await openBackup({
      settings: { companyName: 'Zonnewerk', region: 'US', appearance: 'dark' },
      seedStores: (stores, services) => addInitialData(services, { samples: SAMPLE_AREAS }),
    });
    await pressButton('Create backup');
    screen.unmount();

    const newPhone = await openBackup();
    await chooseBackup(newPhone, oldPhone.sharing.sharedFiles[0].bytes);
    await pressButton('Restore now');
    await pressButton('Done');

    expect(await getStoredData(newPhone)).toEqual(await getStoredData(oldPhone));
  });

  it('adds nothing the second time', async () => {
    const services = await openPreview();
    await pressButton('Restore now');
    await pressButton('Back');

    await chooseBackup(services, smallBackup.bytes);

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(await getStoredData(services)).toEqual(smallBackup.data);
  });
});

describe('sending a project', () => {
  it('gives a colleague the identical project', async () => {
    const sender = await renderProject({ system: buildSystem() });
    await pressButton('Actions for Garage roof');
    await pressButton('Send to a colleague');
    screen.unmount();

    const colleague = await openBackup();
    await chooseBackup(colleague, sender.sharing.sharedFiles[0].bytes);
    await pressButton('Restore now');

    expect(readStoredProjects(colleague)).toEqual(readStoredProjects(sender));
  });

  it.each([
    ['the colleague', '2027-01-09T10:30:00Z'],
    ['the sender', '2027-01-09T11:30:00Z'],
  ])('warns when both edited it, %s last', async (_, senderEditTime) => {
    const colleague = await startFilledContext();
    const [project] = getRecords(colleague, 'projects');
    colleague.services.clock.setNow('2027-01-09T11:00:00Z');
    await colleague.stores.projects.getState().updateRecord(project.id, { notes: 'Tested' });
    const services = await openBackup({
      now: senderEditTime,
      async seedStores({ projects }) {
        await projects.getState().putRecords([project]);
        await projects.getState().updateRecord(project.id, { client: 'De Vries' });
      },
    });

    await chooseBackup(services, await createBackupBytes(colleague));

    expect(screen.getByText('Edited on both phones: Garage roof')).toBeOnTheScreen();
  });
});

describe('creating a backup', () => {
  it('shares one file on a double tap', async () => {
    const { sharing } = await openBackup();

    await doubleTapButton('Create backup');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  it('shows the date of the last backup', async () => {
    await openBackup({ now: '2027-01-09T12:00:00Z' });

    await pressButton('Create backup');

    expect(screen.getByLabelText('Last backup file: 9 Jan 2027')).toBeOnTheScreen();
  });

  it('shares nothing when cancelled', async () => {
    const services = await openBackup();
    const resumeRead = suspendNextRead(services);
    await pressButton('Create backup');
    expect(screen.getByRole('progressbar', { name: 'Creating the backup…' })).toBeOnTheScreen();

    await pressButton('Cancel');
    await resumeRead();

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it.each(['diskFull', 'shareFails'])('offers Retry after %s', async (faultName) => {
    const { faults, sharing } = await openBackup({ enabledFaults: [faultName] });
    await pressButton('Create backup');
    faults.disable(faultName);

    await pressButton('Retry');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  it('says that a corrupt record is not in the file', async () => {
    await openBackup({ valuesByKey: new Map([['documents/corrupt', '{"id":']]) });

    await pressButton('Create backup');

    expect(
      screen.getByText('1 item could not be read and is not in the backup.'),
    ).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  it('shows what it will add before it writes', async () => {
    const { keyValueStorage } = await openPreview();

    expect(screen.getByText('1 new\nGarage roof')).toBeOnTheScreen();
    expect(await keyValueStorage.getAllKeys()).toEqual(['schemaVersion']);
  });

  it('restores once on a double tap', async () => {
    const services = await openPreview();

    await doubleTapButton('Restore now');

    expect(screen.getByText('Restore complete')).toBeOnTheScreen();
    expect(await getStoredData(services)).toEqual(smallBackup.data);
  });

  it.each([
    ['is not a Kilopeak backup', () => 'text'],
    ['is damaged or incomplete', () => smallBackup.bytes.slice(0, -1)],
    [
      'was made by a newer version',
      () => packBackup({ manifest: { formatVersion: 2, schemaVersion: 1 } }),
    ],
  ])('refuses by name a file that %s, and changes nothing', async (cause, createContent) => {
    const services = await openBackup();
    const expectedData = await getStoredData(services);

    await chooseBackup(services, await createContent());

    expect(screen.getByText(new RegExp(`^“Backup.zip” ${cause}`))).toBeOnTheScreen();
    expect(await getStoredData(services)).toEqual(expectedData);
  });

  it('completes on Retry after the disk filled midway', async () => {
    const services = await openPreview();
    services.faults.enable('diskFull', { skipCount: 6 });
    await pressButton('Restore now');
    expect(screen.getByText(/^Not everything was restored/)).toBeOnTheScreen();
    services.faults.disable('diskFull');

    await pressButton('Retry');

    expect(await getStoredData(services)).toEqual(smallBackup.data);
  });

  it('says that it stopped when the user leaves midway', async () => {
    const resumeRead = suspendNextRead(await openPreview());
    await pressButton('Restore now');

    await pressButton('Back');
    await resumeRead();

    expect(screen.getByText(/^The restore was stopped/)).toBeOnTheScreen();
  });

  it('removes its copy of the file when the user leaves', async () => {
    const { disk } = await openPreview();

    await pressButton('Back');

    expect(disk.listUris()).toEqual([]);
  });
});
