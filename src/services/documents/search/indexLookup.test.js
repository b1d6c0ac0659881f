import { addSamplePdf } from '../../../../dev/sampleData/documents';
import { startContext } from '../../../../test/storageContext';
import { findCandidatePageNumbers } from './indexLookup';

const PAGE_TEXTS = ['Installation', 'Clamp zones', 'Lithium-ion battery', 'Zones for a clamp'];

describe('findCandidatePageNumbers', () => {
  let files;
  let userDocument;

  beforeEach(async () => {
    const context = await startContext();
    files = context.services.files;
    userDocument = await addSamplePdf(context, 'Manual.pdf', PAGE_TEXTS);
  });

  it('returns the pages with the phrase or with all its words', async () => {
    expect(await findCandidatePageNumbers(files, userDocument, 'clamp zones')).toEqual([2, 4]);
  });

  it('excludes a page that has a short word only inside a longer one', async () => {
    expect(await findCandidatePageNumbers(files, userDocument, 'ion')).toEqual([3]);
  });

  it('returns null while the extraction is pending', async () => {
    const pendingDocument = { ...userDocument, ocrState: 'pending' };

    expect(await findCandidatePageNumbers(files, pendingDocument, 'clamp')).toBeNull();
  });
});
