import { act, screen } from '@testing-library/react-native';
import { readFixture } from '../equipment/readFixture';
import {
  advanceTime,
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

const IMPORT_BUTTON_NAME = /^Import a file/;
const PAN_FILE = { name: 'module.PAN', content: readFixture('module.PAN') };
const CSV_FILE = { name: 'CEC Modules.csv', content: readFixture('modules.csv') };

async function openWithQueuedFile(file) {
  const services = await renderApp({ pickedFiles: [file] });
  await pressButton('My equipment');
  return services;
}

async function importFile(file) {
  const services = await openWithQueuedFile(file);
  await pressButton(IMPORT_BUTTON_NAME);
  return services;
}

/** Starts an import whose file read ends only with finishRead(). */
async function startPendingImport() {
  const { files } = await openWithQueuedFile(CSV_FILE);
  let resolveText;
  files.readText = () => new Promise((resolve) => (resolveText = resolve));
  await pressButton(IMPORT_BUTTON_NAME);
  return { files, finishRead: () => act(async () => resolveText(CSV_FILE.content)) };
}

async function searchAfterRestart(services, query) {
  await restartApp(services);
  await pressButton('Search models and manuals');
  await enterText('Model, manufacturer or manual', query);
}

describe('a PVsyst file', () => {
  it('opens for review', async () => {
    await importFile(PAN_FILE);

    expect(screen.getByLabelText('Voc coefficient')).toHaveDisplayValue('0.25');
  });

  it('is listed after Save', async () => {
    await importFile(PAN_FILE);

    await pressButton('Save');

    expect(screen.getByText('EX-445N-54')).toBeOnTheScreen();
  });

  it('is rejected with the cause when it is truncated', async () => {
    await importFile({ ...PAN_FILE, content: PAN_FILE.content.slice(0, 200) });

    expect(screen.getByRole('alert')).toHaveTextContent(/The end of the file is missing/);
  });
});

describe('a CEC module list', () => {
  it('is searchable after a restart', async () => {
    const services = await importFile(CSV_FILE);

    await searchAfterRestart(services, 'seb610g');

    expect(screen.getByText('SEB-610G')).toBeOnTheScreen();
  });

  it('leaves no file after its deletion', async () => {
    const { disk } = await importFile(CSV_FILE);
    await pressButton('Delete CEC Modules.csv');

    await pressButton('Delete');

    expect(disk.listUris()).toEqual([]);
  });

  it('is imported once after a double tap', async () => {
    const { pickers, files } = await openWithQueuedFile(CSV_FILE);
    pickers.queueFile({ ...CSV_FILE, name: 'Second.csv' });

    await doubleTapButton(IMPORT_BUTTON_NAME);

    expect(await files.listStoredNames()).toHaveLength(1);
  });

  it('is imported on Retry after a full disk', async () => {
    const { faults } = await openWithQueuedFile(CSV_FILE);
    faults.enable('diskFull');
    await pressButton(IMPORT_BUTTON_NAME);
    faults.disable('diskFull');

    await pressButton('Retry');

    expect(screen.getByText('3 modules added to Search')).toBeOnTheScreen();
  });

  it('states the count of skipped rows', async () => {
    await importFile({ ...CSV_FILE, content: CSV_FILE.content.replace('40.2', '') });

    expect(screen.getByText(/1 invalid row skipped/)).toBeOnTheScreen();
  });

  it('shows a progress bar during its import', async () => {
    await startPendingImport();

    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('is not stored after %s during its import', async (buttonName) => {
    const { files, finishRead } = await startPendingImport();

    await pressButton(buttonName);
    await finishRead();
    await advanceTime();

    expect(await files.listStoredNames()).toEqual([]);
  });

  it('is reported in Search when its file cannot be read', async () => {
    const services = await importFile(CSV_FILE);
    services.faults.enable('fileReadFails');

    await searchAfterRestart(services, 'seb610g');

    expect(screen.getByText(/“CEC Modules.csv” could not be read/)).toBeOnTheScreen();
  });
});
