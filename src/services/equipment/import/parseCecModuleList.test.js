import fc from 'fast-check';
import { readFixture } from '../../../../test/equipment/readFixture';
import { createModuleListCsv } from '../../../../test/equipment/createModuleListCsv';
import { getAllEntries, getEntryCount } from '../../catalog/catalogIndex';
import { AppError } from '../../errors/AppError';
import { parseCecModuleList } from './parseCecModuleList';

const CSV_TEXT = readFixture('modules.csv');
const [HEADER_LINE] = CSV_TEXT.split('\n');
const source = { type: 'cecImport', date: null };

async function parseEntries(text) {
  return getAllEntries((await parseCecModuleList(text, { source })).index);
}

describe('parseCecModuleList', () => {
  it('indexes each module row', async () => {
    expect(await parseEntries(CSV_TEXT)).toMatchObject([
      { manufacturer: 'Example Solar', model: 'EXL-450N', specs: { pmaxW: 450, vocV: 40.2 } },
      { manufacturer: 'Example Solar', model: 'EXL-455N' },
      { manufacturer: 'Sample Energy', model: 'SEB-610G' },
    ]);
  });

  it.each([
    ['a byte order mark', `\ufeff${CSV_TEXT}`],
    ['semicolons and decimal commas', CSV_TEXT.replace(/,/g, ';').replace(/\./g, ',')],
    ['a title above the header', `CEC modules\n\n${CSV_TEXT}`],
    ['mixed line ends', CSV_TEXT.replace(/,\n/g, ',\r\n')],
    ['an upper-case header', CSV_TEXT.replace(HEADER_LINE, HEADER_LINE.toUpperCase())],
  ])('gives the same entries with %s', async (description, text) => {
    expect(await parseEntries(text)).toEqual(await parseEntries(CSV_TEXT));
  });

  it.each([
    ['a missing rating', '40.2', 'n/a'],
    ['a rating that contradicts another', '450.029', '450029'],
  ])('skips and counts a row with %s', async (description, cell, replacement) => {
    const result = await parseCecModuleList(CSV_TEXT.replace(cell, replacement), { source });

    expect([getEntryCount(result.index), result.skippedRowCount]).toEqual([2, 1]);
  });

  it('loses no row at a chunk boundary', async () => {
    expect(await parseEntries(createModuleListCsv(1000))).toHaveLength(1000);
  });

  it('reports increasing progress up to 1', async () => {
    const fractions = [];

    await parseCecModuleList(createModuleListCsv(1000), {
      source,
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops at the next chunk when signal is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = parseCecModuleList(createModuleListCsv(1000), {
      source,
      onProgress,
      signal: controller.signal,
    });

    await expect(result).rejects.toThrow('aborted');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['equipment.errors.inverterList', 'Name,Vac,Pso,Paco,Pdco\nExample: EP-8K,240,20,8000,8200'],
    ['equipment.errors.missingColumns', CSV_TEXT.replace('beta_oc', 'beta')],
    ['equipment.errors.noModules', HEADER_LINE],
    ['equipment.errors.unsupportedFile', 'date,amount\n2025-03-14,12'],
  ])('rejects with %s', async (code, text) => {
    await expect(parseEntries(text)).rejects.toMatchObject({ code });
  });

  it('rejects arbitrary text with an AppError', async () => {
    const headerArbitrary = fc.constantFrom('', `${HEADER_LINE}\n`);
    const bodyArbitrary = fc.oneof(fc.string({ size: 'large' }), fc.string({ unit: 'binary' }));

    await fc.assert(
      fc.asyncProperty(headerArbitrary, bodyArbitrary, async (header, body) => {
        await expect(parseEntries(header + body)).rejects.toBeInstanceOf(AppError);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
