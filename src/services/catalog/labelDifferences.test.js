import { createTestEntry, getBundledEntry } from '../../../test/catalog/entries';
import { addLabelLimits, findLabelDifferences } from './labelDifferences';

const getModuleLabel = (vocText) =>
  `Pmax 300 W\nVmp 32.6 V\nImp 9.20 A\nVoc ${vocText} V\nIsc 9.70 A`;
const getInverterLabel = (voltageV) =>
  `PV Inverter\nMax. DC input voltage ${voltageV} V\nMPPT voltage range 200-${voltageV - 30} V`;

describe('findLabelDifferences', () => {
  it('reports a rating that differs from the listed one', () => {
    expect(findLabelDifferences(getBundledEntry('CS6K-300MS'), getModuleLabel('40.9'))).toEqual([
      { key: 'vocV', labelValue: 40.9, listedValue: 39.7 },
    ]);
  });

  it('ignores a rounding difference', () => {
    expect(findLabelDifferences(getBundledEntry('CS6K-300MS'), getModuleLabel('39.74'))).toEqual(
      [],
    );
  });

  it('reports a maximum DC voltage that the entry lacks', () => {
    expect(findLabelDifferences(getBundledEntry('SE6000H-US'), getInverterLabel(480))).toEqual([
      { key: 'maxDcVoltageV', labelValue: 480, listedValue: null },
    ]);
  });

  it('reports a maximum DC voltage below the listed one', () => {
    expect(findLabelDifferences(getBundledEntry('SG10RT'), getInverterLabel(600))).toHaveLength(1);
  });

  it('keeps a listed maximum DC voltage that is stricter than the label', () => {
    expect(findLabelDifferences(getBundledEntry('SG10RT'), getInverterLabel(1100))).toEqual([]);
  });
});

describe('addLabelLimits', () => {
  const labelText = `${getModuleLabel('39.7')}\nMax. system voltage 1500 V\nMax. series fuse 15 A`;

  it('adds the limits that a module lacks', () => {
    expect(addLabelLimits(getBundledEntry('CS6K-300MS'), labelText).specs).toMatchObject({
      maxSystemVoltageV: 1500,
      maxSeriesFuseA: 15,
    });
  });

  it.each([
    [1000, 1500],
    [1500, 1000],
  ])('takes the lower of a listed %d V and a printed %d V', (listedV, printedV) => {
    const entry = createTestEntry({ specs: { maxSystemVoltageV: listedV } });

    const { specs } = addLabelLimits(entry, `Max. system voltage ${printedV} V`);

    expect(specs.maxSystemVoltageV).toBe(1000);
  });
});
