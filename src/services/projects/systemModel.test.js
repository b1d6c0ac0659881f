import {
  buildInput,
  buildInverter,
  buildInverterEquipment,
  buildMicroBranch,
  buildSystem,
  buildSystemWithInverter,
} from '../../../dev/sampleData/systemBuilders';
import { getAcOutput, getRoofFaces, listStrings } from './systemModel';

describe('getAcOutput', () => {
  it.each([
    [400, 230, [3]],
    [380, 220, [3]],
    [208, 208, [3, 1]],
    [220, 220, [3, 1]],
  ])(
    'connects a single-phase inverter to a %d V three-phase supply at %d V',
    (supplyV, voltageV, phaseNumbers) => {
      const output = getAcOutput(buildInverter({ phaseNumber: 3 }), {
        phaseCount: 3,
        voltageV: supplyV,
      });

      expect(output).toMatchObject({ system: 'ac1', voltageV, phaseNumbers });
    },
  );

  it('returns no current for an unknown phaseCount on a three-phase supply', () => {
    const inverter = buildInverter({ equipment: buildInverterEquipment({ phaseCount: null }) });

    expect(getAcOutput(inverter, { phaseCount: 3, voltageV: 400 }).currentA).toBeNull();
  });

  it('counts a partly used microinverter as a whole one', () => {
    const branch = buildMicroBranch({ modulesPerUnit: 4 });

    expect(getAcOutput(branch, { phaseCount: 1, voltageV: 230 }).powerW).toBe(3 * 360);
  });
});

describe('getRoofFaces', () => {
  const westFace = { moduleCount: 5, tiltDeg: 20, azimuthDeg: 270 };

  it('puts the remaining modules on the face of the input', () => {
    const input = buildInput({ moduleCount: 12, azimuthDeg: 90, otherFaces: [westFace] });

    expect(getRoofFaces(input)).toEqual([
      { moduleCount: 7, tiltDeg: 30, azimuthDeg: 90 },
      westFace,
    ]);
  });

  it('returns no more modules than the input has', () => {
    const input = buildInput({ moduleCount: 3, otherFaces: [westFace] });

    expect(getRoofFaces(input)).toEqual([{ ...westFace, moduleCount: 3 }]);
  });
});

describe('listStrings', () => {
  it('labels each parallel string by inverter, input and string number', () => {
    const system = buildSystemWithInverter({
      inputs: [buildInput(), buildInput({ stringCount: 2 })],
    });

    expect(listStrings(system).map(({ label }) => label)).toEqual(['1.1.1', '1.2.1', '1.2.2']);
  });

  it('keeps the id of a string when an earlier input is removed', () => {
    const inputs = [buildInput(), buildInput()];

    const [, stringBefore] = listStrings(buildSystemWithInverter({ inputs }));
    const [stringAfter] = listStrings(buildSystemWithInverter({ inputs: inputs.slice(1) }));

    expect(stringAfter.id).toBe(stringBefore.id);
  });

  it('returns no strings for a microinverter branch', () => {
    expect(listStrings(buildSystem({ inverters: [buildMicroBranch()] }))).toEqual([]);
  });
});
