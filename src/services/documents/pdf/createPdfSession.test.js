import { createSamplePdf } from '../../../../dev/sampleData/createSamplePdf';
import { createPdfPage } from '../../../../dev/standIns/createPdfPage';
import { pickFile, startContext } from '../../../../test/storageContext';
import { importDocument } from '../importDocument';
import { createPdfSession, IDLE_TIMEOUT_SECONDS } from './createPdfSession';

async function startSession(content = createSamplePdf(['Cover', 'Clamp (zones)'])) {
  const context = await startContext();
  const pickedFile = await pickFile(context, { name: 'Manual.pdf', content });
  const { files, faults } = context.services;
  return { faults, session: createPdfSession(files, await importDocument(context, pickedFile)) };
}

function loadPage(session) {
  const page = createPdfPage({ postMessage: session.receiveMessage });
  session.attachWebView({ postMessage: page.receiveMessage });
}

describe('createPdfSession', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('holds a request until the page has loaded', async () => {
    const { session } = await startSession();

    const opening = session.openDocument();
    await jest.advanceTimersByTimeAsync(3000);
    loadPage(session);

    expect(await opening).toEqual({ pageCount: 2 });
  });

  it('returns the text that the page reads from the stored file', async () => {
    const { session } = await startSession();
    loadPage(session);
    await session.openDocument();

    expect(await session.getPageText(2)).toBe('Clamp (zones)');
  });

  it.each([
    ['encrypted', createSamplePdf(['Cover'], { isEncrypted: true })],
    ['damaged', '%PDF-1.4 garbage %%EOF'],
  ])('names the cause when the file is %s', async (cause, content) => {
    const { session } = await startSession(content);
    loadPage(session);

    await expect(session.openDocument()).rejects.toMatchObject({
      code: `documents.errors.${cause}`,
    });
  });

  it('rejects when a byte range cannot be read', async () => {
    const { session, faults } = await startSession();
    loadPage(session);
    faults.enable('fileReadFails');

    await expect(session.openDocument()).rejects.toThrow('fileReadFails');
  });

  it('rejects when the page stays silent until the timeout', async () => {
    const { session } = await startSession();

    const opening = session.openDocument();
    jest.advanceTimersByTime(IDLE_TIMEOUT_SECONDS * 1000);

    await expect(opening).rejects.toThrow('No response to openDocument');
  });

  it('rejects a pending request when the session closes', async () => {
    const { session } = await startSession();

    const opening = session.openDocument();
    session.closeSession();

    await expect(opening).rejects.toThrow('closed');
  });

  it('rejects a request that follows a failure of the WebView', async () => {
    const { session } = await startSession();

    session.failSession(new Error('Process exit'));

    await expect(session.openDocument()).rejects.toThrow('Process exit');
  });
});
