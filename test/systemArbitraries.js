/** fast-check arbitraries of PV systems: sound, faulty and incomplete, under both standards. */
import fc from 'fast-check';
import { getBreakerRatings } from '../src/services/calculations/breakers';
import { getStandardSizes } from '../src/services/calculations/conductorSizes';
import { getStringCableSizes } from '../src/services/calculations/stringCable';
import { SUPPLIES } from '../src/services/calculations/supplies';
import {
  buildInput,
  buildInverter,
  buildInverterEquipment,
  buildMicroBranch,
  buildModule,
  buildOptimizerInverter,
  buildSystem,
} from '../dev/sampleData/systemBuilders';

const createInteger = (min, max) => fc.integer({ min, max });
const createDecimal = (min, max) => createInteger(min * 100, max * 100).map((value) => value / 100);
const allowUnknown = (arbitrary) => fc.option(arbitrary, { freq: 25 });

export const moduleArbitrary = fc
  .record({
    vocV: createDecimal(30, 55),
    iscA: createDecimal(8, 16),
    vocCoefficientPercentPerC: createDecimal(-0.4, -0.2),
    maxSeriesFuseA: fc.constantFrom(20, 25, 30),
    unknownKey: fc.oneof(
      { weight: 8, arbitrary: fc.constant('lengthMm') },
      fc.constantFrom(...Object.keys(buildModule().specs)),
    ),
  })
  .map(({ unknownKey, ...specs }) => {
    const [vmpV, impA] = [specs.vocV * 0.84, specs.iscA * 0.94];
    return buildModule({
      ...specs,
      vmpV,
      impA,
      pmaxW: Math.round(vmpV * impA),
      [unknownKey]: null,
    });
  });

const inverterEquipmentArbitrary = fc
  .record({
    phaseCount: allowUnknown(fc.constantFrom(1, 1, 3)),
    acPowerW: allowUnknown(createInteger(2000, 25000)),
    maxDcVoltageV: allowUnknown(fc.constantFrom(500, 600, 1000, 1100)),
    mpptMinV: allowUnknown(createInteger(60, 300)),
    mpptMaxV: allowUnknown(createInteger(400, 950)),
    mpptCount: allowUnknown(createInteger(1, 4)),
    maxInputCurrentPerMpptA: allowUnknown(createInteger(11, 50)),
    maxIscPerMpptA: allowUnknown(createInteger(15, 70)),
  })
  .map((specs) => buildInverterEquipment(specs));

const { optimizer: solarEdgeOptimizer, equipment: solarEdgeInverter } = buildOptimizerInverter();

const topologyFieldsArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ equipment: inverterEquipmentArbitrary }) },
  fc.record({
    topology: fc.constant('optimizer'),
    equipment: inverterEquipmentArbitrary.map(({ specs }) => ({ ...solarEdgeInverter, specs })),
    optimizer: fc
      .constantFrom('S440', 'P505', 'TS4-A-O')
      .map((model) => ({ ...solarEdgeOptimizer, model })),
    stringVoltageV: allowUnknown(fc.constantFrom(380, 750)),
  }),
  fc.record({
    topology: fc.constant('micro'),
    equipment: createInteger(300, 900).map((acPowerW) =>
      buildInverterEquipment({ ...buildMicroBranch().equipment.specs, acPowerW }),
    ),
    modulesPerUnit: createInteger(1, 2),
    maxUnitsPerBranch: allowUnknown(createInteger(3, 16)),
  }),
);

export const roofFaceArbitrary = fc.record({
  moduleCount: createInteger(1, 28),
  tiltDeg: createInteger(0, 90),
  azimuthDeg: createInteger(0, 359),
});

function createInverterArbitrary(standard) {
  const breakerArbitrary = fc.constantFrom(...getBreakerRatings(standard).slice(0, 13));
  const inputArbitrary = fc.record({
    face: roofFaceArbitrary,
    module: moduleArbitrary,
    stringFields: fc.record({
      stringCount: createInteger(1, 4),
      fuseA: fc.constantFrom(null, null, 15, 20, 25),
    }),
  });
  return fc
    .record({
      topologyFields: topologyFieldsArbitrary,
      inputs: fc.array(inputArbitrary, { minLength: 1, maxLength: 3 }),
      phaseNumber: createInteger(1, 3),
      dcCable: fc.record({
        lengthM: createInteger(1, 80),
        crossSectionMm2: fc.constantFrom(...getStringCableSizes(standard).slice(0, 4)),
        isShared: fc.boolean(),
      }),
      acCable: fc.record({
        lengthM: createInteger(1, 60),
        crossSectionMm2: allowUnknown(fc.constantFrom(...getStandardSizes(standard).slice(0, 8))),
        conductor: fc.constantFrom('Cu', 'Cu', 'Al'),
        ambientTempC: createInteger(10, 55),
      }),
      breakerA: allowUnknown(breakerArbitrary),
      maxBreakerA: fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, breakerArbitrary),
    })
    .map(({ topologyFields, inputs, ...fields }) => {
      const hasStrings = topologyFields.topology !== 'micro';
      const builtInputs = inputs.map(({ face, module, stringFields }) =>
        buildInput({ ...face, module, ...(hasStrings ? stringFields : {}) }),
      );
      return buildInverter({ ...topologyFields, ...fields, inputs: builtInputs }, standard);
    });
}

function createSystemArbitrary(region, standard, countryCodes) {
  return fc
    .record({
      countryCode: fc.constantFrom(...countryCodes),
      minTempC: createInteger(-40, 10),
      nominalSupply: fc.constantFrom(...SUPPLIES),
      mainFuseA: allowUnknown(fc.constantFrom(25, 40, 63, 100, 150, 200, 225)),
      busbarA: allowUnknown(fc.constantFrom(100, 125, 200, 225)),
      inverters: fc.array(createInverterArbitrary(standard), { minLength: 1, maxLength: 2 }),
    })
    .map(({ nominalSupply: { system, voltageV }, mainFuseA, busbarA, ...fields }) =>
      buildSystem({
        region,
        supply: { phaseCount: system === 'ac3' ? 3 : 1, voltageV, mainFuseA, busbarA },
        ...fields,
      }),
    );
}

export const systemArbitrary = fc.oneof(
  createSystemArbitrary('EU', 'iec', [null, 'NL', 'BE', 'DE', 'ES', 'BR']),
  createSystemArbitrary('US', 'nec', [null, 'US', 'MX']),
);
