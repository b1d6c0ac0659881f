import { addSamplePdf } from '../../../dev/sampleData/documents';
import { startContext } from '../../../test/storageContext';

describe('removeOrphanedFiles at startup', () => {
  let services;
  let recordKey;

  beforeEach(async () => {
    const context = await startContext();
    services = context.services;
    recordKey = `documents/${(await addSamplePdf(context, 'Manual.pdf', ['Torque'])).id}`;
  });

  it('keeps the files of a record', async () => {
    await startContext(services);

    expect(await services.files.listStoredNames()).toHaveLength(3);
  });

  it('removes the files whose record is absent', async () => {
    services.keyValueStorage.valuesByKey.delete(recordKey);

    await startContext(services);

    expect(await services.files.listStoredNames()).toEqual([]);
  });

  it('keeps the files of a corrupt record', async () => {
    services.keyValueStorage.valuesByKey.set(recordKey, '{"id":');

    await startContext(services);

    expect(await services.files.listStoredNames()).toHaveLength(3);
  });

  it('keeps a file that is not named after a record id', async () => {
    await services.files.writeText(services.files.getStoredUri('other.txt'), 'text');

    await startContext(services);

    expect(await services.files.listStoredNames()).toContain('other.txt');
  });
});
