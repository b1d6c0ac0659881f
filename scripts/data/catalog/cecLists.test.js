import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCecLists } from './cecLists';

const INVERTER_HEADER = 'Name,Vac,Paco,Vdcmax\nUnits,V,W,V\n[0],ac_voltage,paco,vdcmax\n';

let inputDirectory;

function writeInverterList(date, lines) {
  writeFileSync(
    path.join(inputDirectory, `cec-inverters-${date}.csv`),
    INVERTER_HEADER + lines.join('\n'),
  );
}

beforeEach(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'cec-lists-'));
});

afterEach(() => rmSync(inputDirectory, { recursive: true }));

describe('readCecLists', () => {
  it.each([
    ['brackets', ['Nova Inc : N6000 [208V],208,5000,480', 'Nova Inc : N6000 [240V],240,6000,480']],
    ['braces', ['Nova Inc: N6000 {240V},240,6000,480', 'Nova Inc: N6000 {208V},208,5000,480']],
  ])('merges voltage variants in %s at the highest AC power', (_, lines) => {
    writeInverterList('2024-01-15', lines);

    expect(readCecLists(inputDirectory, 'inverter')).toMatchObject([
      { manufacturer: 'Nova', model: 'N6000', specs: { acPowerW: 6000 } },
    ]);
  });

  it('takes a model from the newest list and keeps a delisted one', () => {
    writeInverterList('2019-03-05', ['Nova: N3000,240,3000,480', 'Nova: N6000,240,6000,480']);
    writeInverterList('2024-01-15', ['Nova: N6000,240,6050,480']);

    expect(readCecLists(inputDirectory, 'inverter')).toMatchObject([
      { model: 'N3000', source: { date: '2019-03-05' } },
      { model: 'N6000', source: { date: '2024-01-15' } },
    ]);
  });

  it('keeps the decimal point that a newer list drops from a model', () => {
    writeInverterList('2019-03-05', ['Nova: N-3.6,240,3600,480']);
    writeInverterList('2024-01-15', ['Nova: N-36,240,3680,480']);

    expect(readCecLists(inputDirectory, 'inverter')).toMatchObject([
      { model: 'N-3.6', specs: { acPowerW: 3680 } },
    ]);
  });

  it('throws for a file name without a date', () => {
    writeInverterList('new', ['Nova: N6000,240,6000,480']);

    expect(() => readCecLists(inputDirectory, 'inverter')).toThrow('YYYY-MM-DD');
  });

  it('throws for a list without usable rows', () => {
    writeInverterList('2024-01-15', []);

    expect(() => readCecLists(inputDirectory, 'inverter')).toThrow('has no inverter rows');
  });
});
