import { screen } from '@testing-library/react-native';
import { createSamplePdf } from '../../dev/sampleData/createSamplePdf';
import { addSamplePdf } from '../../dev/sampleData/documents';
import { createPdfPage } from '../../dev/standIns/createPdfPage';
import { doubleTapButton, enterText, pressButton, renderApp, restartApp } from '../renderApp';

const PAGE_TEXTS = Array(45).fill('Safety').with(41, 'The clamp zones of the CS6K-300MS');
const PDF_FILE = {
  name: 'Manual.pdf',
  mimeType: 'application/pdf',
  content: createSamplePdf(PAGE_TEXTS),
};
const IMAGE_FILE = { name: 'Label.jpg', mimeType: 'image/jpeg', content: 'pixels' };
const SEARCH_LABEL = 'Search titles and text';

async function openDocuments(options) {
  const services = await renderApp(options);
  await pressButton('Documents');
  return services;
}

function openWithManual() {
  return openDocuments({
    seedStores: (stores, services) => addSamplePdf({ stores, services }, 'Manual.pdf', PAGE_TEXTS),
  });
}

async function importFile(file, options) {
  const services = await openDocuments({ pickedFiles: [file], ...options });
  await pressButton('Import document');
  return services;
}

/** Returns a page factory whose first page stops responding at page 30. */
function createStallingPageFactory() {
  return jest.fn(createPdfPage).mockImplementationOnce((options) => {
    const page = createPdfPage(options);
    return {
      receiveMessage: (message) =>
        message.includes('"pageNumber":30') || page.receiveMessage(message),
    };
  });
}

async function chooseMenuItem(name) {
  await pressButton('Actions for Manual');
  await pressButton(name);
}

describe('importing a document', () => {
  it('makes the pages of a PDF searchable', async () => {
    await importFile(PDF_FILE);

    await enterText(SEARCH_LABEL, 'cs6k300ms');

    expect(screen.getByText('Page 42 · The clamp zones of the CS6K-300MS')).toBeOnTheScreen();
  });

  it('makes the recognized text of a photo searchable', async () => {
    await openDocuments({ pickedFiles: [IMAGE_FILE], recognizedText: 'Type SG5.0RS' });
    await pressButton('Import photo');

    await enterText(SEARCH_LABEL, 'sg50rs');

    expect(screen.getByText('Type SG5.0RS')).toBeOnTheScreen();
  });

  it('imports once on a double tap', async () => {
    await openDocuments({ pickedFiles: [PDF_FILE, PDF_FILE] });

    await doubleTapButton('Import document');

    expect(screen.getAllByText(/^PDF · 45 pages/)).toHaveLength(1);
  });

  it('adds nothing when the picker is cancelled', async () => {
    await openDocuments();

    await pressButton('Import document');

    expect(screen.getByText('Your manuals, on the roof')).toBeOnTheScreen();
  });

  it.each([
    ['“Manual.pdf” is empty. Download it again.', ''],
    ['“Manual.pdf” is incomplete. Download it again.', PDF_FILE.content.slice(0, 900)],
    [
      'This PDF needs a password. Import a copy without one.',
      createSamplePdf(['Cover'], { isEncrypted: true }),
    ],
  ])('says: %s', async (expectedMessage, content) => {
    await importFile({ ...PDF_FILE, content });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('finds a PDF without text by its title, and says so', async () => {
    await importFile({ ...PDF_FILE, content: createSamplePdf(['']) });

    await enterText(SEARCH_LABEL, 'manual');

    expect(
      screen.getByText('This PDF has no text. Search finds it by its title.'),
    ).toBeOnTheScreen();
  });

  it('offers Retry when the disk is full', async () => {
    const services = await importFile(PDF_FILE, { enabledFaults: ['diskFull'] });
    services.faults.disable('diskFull');
    services.pickers.queueFile(PDF_FILE);

    await pressButton('Retry');

    expect(screen.getAllByText(/^PDF · 45 pages/)).toHaveLength(1);
  });
});

describe('text extraction', () => {
  it('shows its progress', async () => {
    await importFile(PDF_FILE, { createWebViewPage: createStallingPageFactory() });

    expect(screen.getByRole('progressbar', { name: '20 of 45 pages read' })).toBeOnTheScreen();
  });

  it('resumes after a restart', async () => {
    const services = await importFile(PDF_FILE, { createWebViewPage: createStallingPageFactory() });

    await restartApp(services);
    await pressButton('Documents');
    await enterText(SEARCH_LABEL, 'clamp');

    expect(screen.getByText(/^Page 42/)).toBeOnTheScreen();
  });

  it.each([
    ['webViewFails', PDF_FILE],
    ['ocrThrows', IMAGE_FILE],
  ])('can be retried after %s, also after a restart', async (faultName, file) => {
    const services = await importFile(file, {
      enabledFaults: [faultName],
      recognizedText: 'clamp',
    });
    services.faults.disable(faultName);
    await restartApp(services);
    await pressButton('Documents');

    await doubleTapButton('Retry');
    await enterText(SEARCH_LABEL, 'clamp');

    expect(screen.getByRole('button', { name: /clamp/ })).toBeOnTheScreen();
  });

  it('shows a failure that a full disk cannot store', async () => {
    const services = await importFile(PDF_FILE, { createWebViewPage: createStallingPageFactory() });
    services.faults.enable('diskFull');

    await restartApp(services);
    await pressButton('Documents');

    expect(screen.getByText('Reading the text stopped. Check the free storage.')).toBeOnTheScreen();
  });

  it('completes on Retry once the disk has space again', async () => {
    const services = await importFile(PDF_FILE, { createWebViewPage: createStallingPageFactory() });
    services.faults.enable('diskFull');
    await restartApp(services);
    services.faults.disable('diskFull');

    await pressButton('Retry');
    await pressButton('Documents');
    await enterText(SEARCH_LABEL, 'clamp');

    expect(screen.getByText(/^Page 42/)).toBeOnTheScreen();
  });

  it('loads no WebView and reads no file at startup when nothing is pending', async () => {
    const { faults } = await openWithManual();
    const importReadCount = 2;

    expect(faults.getOperationCount('webViewFails')).toBe(0);
    expect(faults.getOperationCount('fileReadFails')).toBe(importReadCount);
  });
});

describe('searching the library', () => {
  it('says when nothing matches', async () => {
    await openWithManual();

    await enterText(SEARCH_LABEL, 'firmware');

    expect(screen.getByText('No title or page contains these words.')).toBeOnTheScreen();
  });

  it('says when a query is too short to search the pages', async () => {
    await openWithManual();

    await enterText(SEARCH_LABEL, 'cl');

    expect(screen.getByText(/^Type at least three characters/)).toBeOnTheScreen();
  });

  it('says when the text of a document cannot be read', async () => {
    const { faults } = await openWithManual();
    faults.enable('fileReadFails');

    await enterText(SEARCH_LABEL, 'clamp');

    expect(screen.getByText(/^1 document could be searched by title only/)).toBeOnTheScreen();
  });
});

describe('renaming a document', () => {
  it('keeps the title as typed after a restart', async () => {
    const services = await openWithManual();
    await chooseMenuItem('Rename');
    await enterText('Title', '<b>Roof & "A"/1');
    await pressButton('Save');

    await restartApp(services);
    await pressButton('Documents');

    expect(screen.getByText('<b>Roof & "A"/1')).toBeOnTheScreen();
  });

  it('returns to the list after a double tap on Save', async () => {
    await openWithManual();
    await chooseMenuItem('Rename');
    await enterText('Title', 'Clamps');

    await doubleTapButton('Save');

    expect(screen.getByRole('button', { name: 'Actions for Clamps' })).toBeOnTheScreen();
  });

  it('refuses a blank title', async () => {
    await openWithManual();
    await chooseMenuItem('Rename');

    await enterText('Title', '  ');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the typed title for Retry when the write fails', async () => {
    const { faults } = await openWithManual();
    await chooseMenuItem('Rename');
    await enterText('Title', 'Clamps');
    faults.enable('storageWriteFails', { failureCount: 1 });
    await pressButton('Save');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Actions for Clamps' })).toBeOnTheScreen();
  });
});

describe('deleting a document', () => {
  it('removes its files after confirmation', async () => {
    const { files } = await openWithManual();
    await chooseMenuItem('Delete');

    await doubleTapButton('Delete');

    expect(await files.listStoredNames()).toEqual([]);
  });

  it('keeps it when the confirmation is cancelled', async () => {
    await openWithManual();
    await chooseMenuItem('Delete');

    await pressButton('Cancel');

    expect(screen.getByText('Manual')).toBeOnTheScreen();
  });

  it('keeps it searchable and says so when the write fails', async () => {
    const { faults } = await openWithManual();
    await chooseMenuItem('Delete');
    faults.enable('storageWriteFails');

    await pressButton('Delete');
    await enterText(SEARCH_LABEL, 'clamp');

    expect(screen.getByText('Could not delete.')).toBeOnTheScreen();
    expect(screen.getByText(/^Page 42/)).toBeOnTheScreen();
  });
});
