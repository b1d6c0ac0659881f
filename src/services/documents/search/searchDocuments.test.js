import fc from 'fast-check';
import { addSamplePdf } from '../../../../dev/sampleData/documents';
import { getRecords, startContext } from '../../../../test/storageContext';
import { getIndexFileName } from '../documentFiles';
import { searchDocuments } from './searchDocuments';

async function createLibrary(pageTextsByTitle) {
  const context = await startContext();
  for (const [title, pageTexts] of Object.entries(pageTextsByTitle)) {
    await addSamplePdf(context, `${title}.pdf`, pageTexts);
  }
  return { files: context.services.files, records: getRecords(context, 'documents') };
}

async function findResults(pageTextsByTitle, query, options) {
  const { files, records } = await createLibrary(pageTextsByTitle);
  return (await searchDocuments(files, records, query, options)).results;
}

async function findTitles(pageTextsByTitle, query, options) {
  const results = await findResults(pageTextsByTitle, query, options);
  return results.map((result) => result.userDocument.title);
}

async function findMatchedText(pageText, query) {
  const [result] = await findResults({ '#': [pageText] }, query);
  return result?.snippet.match ?? null;
}

describe('searchDocuments with typed text', () => {
  it.each([
    ['sun2000-5ktl', 'Inverter SUN2000-5KTL-L1', 'SUN2000-5KTL'],
    ['SUN2000 5KTL', 'Inverter SUN2000-5KTL-L1', 'SUN2000-5KTL'],
    ['sun20005ktl', 'Inverter SUN 2000 – 5KTL', 'SUN 2000 – 5KTL'],
    ['qpeak duo', 'The Q.PEAK DUO-G5 module', 'Q.PEAK DUO'],
    ['overvol', 'Grid overvoltage', 'overvol'],
    ['tensao maxima', 'TENSÃO MÁXIMA do sistema', 'TENSÃO MÁXIMA'],
    ['anschliessen', 'Kabel anschließen', 'anschließen'],
    ['anschließen', 'KABEL ANSCHLIESSEN', 'ANSCHLIESSEN'],
    ['spannung', 'Die Leerlaufspannung messen', 'spannung'],
    ['4 mm2', 'Use 4 mm² cable', '4 mm²'],
    ['39,7', 'Voc 39.7 V', '39.7'],
    ['error e1', 'E10 and E1 are error codes', 'error'],
    ['error 2062', 'Alarm ID 2062: low insulation resistance', '2062'],
    ['Störung E031', 'E-031 Grid overvoltage', 'E-031'],
    ['sun2000-5ktl-l1', 'SUN2000-(2KTL-6KTL)-L1 User Manual', 'SUN2000'],
    ['f1', 'F1 Grid overvoltage', 'F1'],
    ['35', 'Event 35: insulation fault', '35'],
  ])('finds "%s" in "%s"', async (text, pageText, expectedMatch) => {
    expect(await findMatchedText(pageText, { text })).toBe(expectedMatch);
  });

  it.each([
    ['p370', 'From the top 370 mm'],
    ['isc', 'The cable is connected; disconnect it'],
    ['105', 'Torque 10.5 Nm, part 2105'],
    ['error e1', 'Error E10'],
    ['.*', 'Any text'],
    ['', 'Any text'],
  ])('does not find "%s" in "%s"', async (text, pageText) => {
    expect(await findMatchedText(pageText, { text })).toBeNull();
  });

  it('returns the page and a snippet that is cut between words', async () => {
    const pageText = `Before mounting the modules, look up the clamp zones ${'in the table '.repeat(9)}`;

    const [result] = await findResults({ Manual: ['Cover', pageText] }, { text: 'clamp zones' });

    expect(result).toMatchObject({
      pageNumber: 2,
      snippet: {
        before: '…modules, look up the ',
        match: 'clamp zones',
        after: `${' in the table'.repeat(3)} in…`,
      },
    });
  });

  it('prefers the section to its entry in the table of contents', async () => {
    const pageTexts = ['4 Clamp zones .......... 2', '4 Clamp zones'];

    const [result] = await findResults({ Manual: pageTexts }, { text: 'clamp zones' });

    expect(result.pageNumber).toBe(2);
  });

  it('prefers the exact code to a longer one on an earlier page', async () => {
    const [result] = await findResults({ Manual: ['P401I', 'P401'] }, { text: 'p401' });

    expect(result.pageNumber).toBe(2);
  });

  it('requires all words on one page', async () => {
    const library = { Split: ['Torque', 'Clamp'], Together: ['Clamp with this torque'] };

    expect(await findTitles(library, { text: 'torque clamp' })).toEqual(['Together']);
  });

  it('lets the title supply a word that the page lacks', async () => {
    const library = { Sungrow: ['Alarm 105'], Growatt: ['Alarm 105'] };

    expect(await findTitles(library, { text: 'sungrow alarm 105' })).toEqual(['Sungrow']);
  });

  it('ranks title matches, then phrases by page count, then separate words', async () => {
    const library = {
      Words: ['Zones for each clamp'],
      'Clamp zones': ['Cover'],
      Once: ['Clamp zones'],
      Twice: ['Clamp zones', 'Clamp zones'],
    };

    expect(await findTitles(library, { text: 'clamp zones' })).toEqual([
      'Clamp zones',
      'Twice',
      'Once',
      'Words',
    ]);
  });

  it('finds a PDF without text by its title', async () => {
    expect(await findResults({ 'Wiring diagram': [''] }, { text: 'wiring' })).toMatchObject([
      { pageNumber: null, snippet: null },
    ]);
  });

  it('matches the start of a title from the first keystroke', async () => {
    const library = { Wiring: ['Cover'], Manual: ['With text'] };

    expect(await findTitles(library, { text: 'w' })).toEqual(['Wiring']);
  });

  it('finds any run of words of a page, typed without punctuation', async () => {
    const words = fc.array(fc.stringMatching(/^[A-Za-z0-9éüñß]{3,8}$/), { minLength: 3 });
    const separators = fc.constantFrom(' ', '-', '/', '. ', ' - ');
    const property = fc.asyncProperty(words, separators, async (pageWords, separator) => {
      const text = pageWords.slice(1, 4).join('');

      expect(await findMatchedText(pageWords.join(separator), { text })).not.toBeNull();
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('searchDocuments with model names', () => {
  it.each([
    ['P401', 'P401I'],
    ['S500', 'S500B'],
    ['CS6K-300M', 'CS6K-300MS'],
  ])('does not find %s in a page that names only %s', async (modelName, pageText) => {
    expect(await findMatchedText(pageText, { modelNames: [modelName] })).toBeNull();
  });

  it('finds an alias', async () => {
    const modelNames = ['Sunny Boy 5.0', 'SB5.0-1AV-41'];

    expect(await findMatchedText('Valid for SB 5.0-1AV-41.', { modelNames })).toBe('SB 5.0-1AV-41');
  });
});

describe('searchDocuments with label text', () => {
  const labelText = 'Canadian Solar\nModel:CS6K-3O0MS\nPmax 300W Voc 39.7V\nIEC61215,IP68';

  it('finds the model although OCR read a letter for a digit', async () => {
    expect(await findMatchedText('For CS6K-300MS only', { labelText })).toBe('CS6K-300MS');
  });

  it('ranks the model above its series', async () => {
    const library = { Series: ['CS6K modules', 'CS6K frames'], Model: ['CS6K-300MS'] };

    expect(await findTitles(library, { labelText })).toEqual(['Model', 'Series']);
  });

  it('ignores ratings and standards that any label prints', async () => {
    expect(await findMatchedText('Solar 300W 39.7V IEC 61215 IP68', { labelText })).toBeNull();
  });

  it('finds a photographed paragraph that names no model', async () => {
    const pageText = 'Measure the insulation resistance before commissioning the system.';

    const query = { labelText: 'asure the insulation resistance\nbefore commissioning tbe' };

    expect(await findMatchedText(pageText, query)).toBe('commissioning');
  });
});

describe('searchDocuments reading files', () => {
  it('reads only the text segment that can contain the query', async () => {
    const pageTexts = Array(100).fill('General safety').with(70, 'Clamp zones');
    const { files, records } = await createLibrary({ Manual: pageTexts, Other: ['Torque'] });
    jest.spyOn(files, 'readText');

    await searchDocuments(files, records, { text: 'clamp' });

    expect(files.readText.mock.calls).toEqual([[expect.stringContaining('.text-3.txt')]]);
  });

  it('stops at resultLimit', async () => {
    const library = { A: ['Torque'], B: ['Torque'], C: ['Torque'] };

    expect(await findTitles(library, { text: 'torque' }, { resultLimit: 2 })).toHaveLength(2);
  });

  it('counts a document with a missing index and still searches the others', async () => {
    const { files, records } = await createLibrary({ Broken: ['Torque'], Intact: ['Torque'] });
    await files.remove(files.getStoredUri(getIndexFileName(records[0])));

    expect(await searchDocuments(files, records, { text: 'torque' })).toMatchObject({
      results: [{ userDocument: { title: 'Intact' } }],
      unreadableCount: 1,
    });
  });

  it('reads no file once aborted', async () => {
    const { files, records } = await createLibrary({ Manual: ['Torque'] });
    jest.spyOn(files, 'readBytes');

    await searchDocuments(files, records, { text: 'torque' }, { signal: AbortSignal.abort() });

    expect(files.readBytes).not.toHaveBeenCalled();
  });
});
