import { readFixture } from '../../../../test/equipment/readFixture';
import { failEachWrite, getRecords, pickFile, startContext } from '../../../../test/storageContext';
import { searchCatalog } from '../../catalog/typedSearch';
import { removeEquipment } from '../equipmentRecords';
import { getEquipmentFileNames, getListFileName } from '../equipmentSchema';
import { loadListIndex } from '../loadListIndex';
import { importEquipmentFile, MAX_FILE_SIZE_MB } from './importEquipmentFile';

const PAN_FILE = { name: 'module.PAN', content: readFixture('module.PAN') };
const CSV_FILE = { name: 'CEC Modules.csv', content: readFixture('modules.csv') };

async function importFile(context, file) {
  return importEquipmentFile(context, await pickFile(context, file));
}

async function startContextWithList() {
  const context = await startContext();
  await importFile(context, CSV_FILE);
  return context;
}

function removeList(context) {
  return removeEquipment(context, getRecords(context, 'equipment')[0].id);
}

describe('importEquipmentFile', () => {
  let context;

  beforeEach(async () => {
    context = await startContext();
  });

  it('returns a PVsyst file as a draft without storing it', async () => {
    const { draft } = await importFile(context, PAN_FILE);

    expect(draft).toMatchObject({ model: 'EX-445N-54', source: { type: 'pvsyst' } });
    expect(getRecords(context, 'equipment')).toEqual([]);
  });

  it('reads a PVsyst file that is not valid UTF-8', async () => {
    const text = PAN_FILE.content.replace('Version=7.4', 'Currency=\x80');
    const content = new Uint8Array(Buffer.from(text, 'latin1'));

    const { draft } = await importFile(context, { ...PAN_FILE, content });

    expect(draft.specs.vocV).toBe(40);
  });

  it.each([
    ['equipment.errors.emptyFile', { name: 'module.PAN', content: '' }],
    ['equipment.errors.binaryPvsyst', { name: 'old.PAN', content: new Uint8Array([9, 0, 200]) }],
    ['equipment.errors.spreadsheet', { name: 'modules.xlsx', content: 'PK' }],
    ['equipment.errors.unsupportedFile', { name: 'manual.pdf', content: '%PDF-1.7' }],
  ])('rejects with %s', async (code, file) => {
    await expect(importFile(context, file)).rejects.toMatchObject({ code });
  });

  it('rejects a file above MAX_FILE_SIZE_MB', async () => {
    context.services.files.getSize = async () => MAX_FILE_SIZE_MB * 1e6 + 1;

    await expect(importFile(context, CSV_FILE)).rejects.toMatchObject({
      code: 'equipment.errors.fileTooLarge',
    });
  });

  it('rejects a file that cannot be read', async () => {
    context.services.faults.enable('fileReadFails');

    await expect(importFile(context, CSV_FILE)).rejects.toMatchObject({
      code: 'equipment.errors.unreadableFile',
    });
  });

  it('rejects a list that is already imported', async () => {
    await importFile(context, CSV_FILE);

    await expect(importFile(context, CSV_FILE)).rejects.toMatchObject({
      code: 'equipment.errors.alreadyImported',
    });
  });
});

describe('a bulk list', () => {
  it('is searchable after a restart', async () => {
    const { services } = await startContextWithList();
    const [list] = getRecords(await startContext(services), 'equipment');

    const index = await loadListIndex(services.files, list);

    expect(searchCatalog([index], 'exl 450n').bestMatch.model).toBe('EXL-450N');
  });

  it('fails to load when its file holds other JSON', async () => {
    const context = await startContextWithList();
    const { files } = context.services;
    const [list] = getRecords(context, 'equipment');
    await files.writeText(files.getStoredUri(getListFileName(list.id)), '{"rows":[]}');

    await expect(loadListIndex(files, list)).rejects.toThrow();
  });

  it('is removed with its file', async () => {
    const context = await startContextWithList();

    await removeList(context);

    expect(getRecords(context, 'equipment')).toEqual([]);
    expect(await context.services.files.listStoredNames()).toEqual([]);
  });

  it.each([
    ['import', startContext, (context) => importFile(context, CSV_FILE)],
    ['removal', startContextWithList, removeList],
  ])(
    'keeps record and file together when the process dies during its %s',
    async (name, arrange, operation) => {
      const outcomes = await failEachWrite({ arrange, operation, failureCount: Infinity });

      for (const { context } of outcomes) {
        const records = getRecords(await startContext(context.services), 'equipment');
        expect(await context.services.files.listStoredNames()).toEqual(
          records.flatMap(getEquipmentFileNames),
        );
      }
    },
  );

  it('leaves no file when the record cannot be written', async () => {
    const context = await startContext();
    context.services.faults.enable('storageWriteFails');

    await expect(importFile(context, CSV_FILE)).rejects.toThrow();

    expect(await context.services.files.listStoredNames()).toEqual([]);
  });
});
