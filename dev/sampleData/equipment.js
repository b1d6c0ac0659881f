import { createEntry } from '../../src/services/catalog/entry';
import { saveEntry } from '../../src/services/equipment/equipmentRecords';

/** Fictional products. */
const SAMPLE_ENTRIES = [
  {
    id: 'sample-module',
    kind: 'module',
    manufacturer: 'Example Solar',
    model: 'EX-460N-48',
    specs: {
      pmaxW: 460,
      vocV: 36.1,
      vmpV: 30.2,
      iscA: 16.1,
      impA: 15.23,
      vocCoefficientPercentPerC: -0.25,
      pmaxCoefficientPercentPerC: -0.29,
      maxSeriesFuseA: 30,
      maxSystemVoltageV: 1500,
    },
  },
  {
    id: 'sample-inverter',
    kind: 'inverter',
    manufacturer: 'Example Power',
    model: 'EP-5K-H1',
    specs: {
      inverterType: 'hybrid',
      phaseCount: 1,
      acPowerW: 5000,
      maxAcCurrentA: 22.7,
      maxDcVoltageV: 600,
      mpptMinV: 90,
      mpptMaxV: 560,
      mpptCount: 2,
      maxInputCurrentPerMpptA: 16,
      maxIscPerMpptA: 22,
    },
  },
];

export async function addSampleEquipment({ stores, services }) {
  const source = { type: 'user', date: services.clock.getNow().toISOString() };
  for (const fields of SAMPLE_ENTRIES) {
    await saveEntry(stores, createEntry({ ...fields, source }));
  }
}
