import {
  buildInverter,
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
} from '../../../dev/sampleData/systemBuilders';
import { listEquipment } from './renderEquipment';

describe('listEquipment', () => {
  it('sums equal equipment over all inverters', () => {
    const inverters = [
      buildInverter(),
      buildInverter(),
      buildOptimizerInverter(),
      buildMicroBranch({ modulesPerUnit: 2 }),
    ];

    const items = listEquipment(buildSystem({ inverters }));

    expect(items.map(({ equipment, quantity }) => [equipment.model, quantity])).toEqual([
      ['HM-430', 14 + 14 + 12 + 10],
      ['S440', 12],
      ['V5000', 2],
      ['SE5000H', 1],
      ['M360', 5],
    ]);
  });
});
