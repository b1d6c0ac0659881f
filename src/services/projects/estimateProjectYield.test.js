import {
  buildInput,
  buildInverter,
  buildModule,
  buildSystem,
  buildSystemWithInverter,
} from '../../../dev/sampleData/systemBuilders';
import { calculateRoofYield } from '../climate/roofYield';
import { findNearestSite } from '../climate/sites';
import { estimateProjectYield } from './estimateProjectYield';

const UTRECHT = {
  name: 'Utrecht',
  region: null,
  countryCode: 'NL',
  latitude: 52.09,
  longitude: 5.12,
};

describe('estimateProjectYield', () => {
  it('adds the yield of each inverter with its own faces and AC power', () => {
    const system = buildSystem({ inverters: [buildInverter(), buildInverter()] });
    const inverterYield = calculateRoofYield({
      site: findNearestSite(UTRECHT).site,
      roofFaces: [90, 270].map((azimuthDeg) => ({ kwp: 3.01, tiltDeg: 30, azimuthDeg })),
      inverterKw: 5,
    });

    const result = estimateProjectYield({ location: UTRECHT, system });

    expect(result.annualKwh).toBeCloseTo(2 * inverterYield.annualKwh);
    expect(result.monthlyKwh[5]).toBeCloseTo(2 * inverterYield.monthlyKwh[5]);
  });

  it.each([
    ['no location', null, buildSystem()],
    ['no climate site nearby', { ...UTRECHT, latitude: 35, longitude: -40 }, buildSystem()],
    ['no system', UTRECHT, null],
    [
      'an unknown module power',
      UTRECHT,
      buildSystemWithInverter({ inputs: [buildInput({ module: buildModule({ pmaxW: null }) })] }),
    ],
  ])('returns null with %s', (_, location, system) => {
    expect(estimateProjectYield({ location, system })).toBeNull();
  });
});
