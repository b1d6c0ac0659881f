/** Builders of PV systems for sample data, tests and benchmarks. The equipment is fictional. */
import { getNecArea } from '../../src/services/calculations/conductorSizes';
import {
  createEquipment,
  createInput,
  createInverter,
  createSystem,
} from '../../src/services/projects/createSystem';

export function buildModule(specs) {
  return createEquipment('module', {
    manufacturer: 'Helios',
    model: 'HM-430',
    specs: {
      pmaxW: 430,
      vocV: 38.7,
      vmpV: 32.8,
      iscA: 13.9,
      impA: 13.1,
      vocCoefficientPercentPerC: -0.25,
      iscCoefficientPercentPerC: 0.045,
      pmaxCoefficientPercentPerC: -0.3,
      maxSeriesFuseA: 25,
      maxSystemVoltageV: 1000,
      ...specs,
    },
  });
}

export function buildInverterEquipment(specs, names = { manufacturer: 'Volta', model: 'V5000' }) {
  return createEquipment('inverter', {
    ...names,
    specs: {
      inverterType: 'string',
      phaseCount: 1,
      acPowerW: 5000,
      maxDcVoltageV: 600,
      mpptMinV: 120,
      mpptMaxV: 530,
      mpptCount: 2,
      maxInputCurrentPerMpptA: 16,
      maxIscPerMpptA: 20,
      ...specs,
    },
  });
}

export function buildInput(fields) {
  return createInput({ module: buildModule(), moduleCount: 7, tiltDeg: 30, ...fields });
}

/** Returns 14 modules, east and west, on a 5 kW single-phase inverter that passes every check. */
export function buildInverter({ dcCable, acCable, ...fields } = {}, standard = 'iec') {
  return createInverter(standard, {
    equipment: buildInverterEquipment(),
    inputs: [buildInput({ azimuthDeg: 90 }), buildInput({ azimuthDeg: 270 })],
    dcCable: { lengthM: 10, ...dcCable },
    acCable: { lengthM: 22, crossSectionMm2: 10, ...acCable },
    breakerA: 32,
    ...fields,
  });
}

/** Returns a SolarEdge inverter with one string of 12 modules on S440 optimizers. */
export function buildOptimizerInverter(fields) {
  return buildInverter({
    topology: 'optimizer',
    equipment: buildInverterEquipment(
      { maxDcVoltageV: 480, mpptMinV: null, mpptMaxV: null },
      { manufacturer: 'SolarEdge', model: 'SE5000H' },
    ),
    optimizer: createEquipment('optimizer', {
      manufacturer: 'SolarEdge',
      model: 'S440',
      specs: { maxInputW: 440, maxInputVoltageV: 60, maxIscA: 14.5, maxOutputCurrentA: 15 },
    }),
    stringVoltageV: 380,
    inputs: [buildInput({ moduleCount: 12 })],
    ...fields,
  });
}

/** Returns a branch of ten 360 W microinverters. */
export function buildMicroBranch(fields) {
  return buildInverter({
    topology: 'micro',
    equipment: buildInverterEquipment(
      { inverterType: 'micro', acPowerW: 360, maxDcVoltageV: 60, mpptMinV: 25, mpptMaxV: 45 },
      { manufacturer: 'Volta', model: 'M360' },
    ),
    maxUnitsPerBranch: 10,
    inputs: [buildInput({ moduleCount: 10 })],
    acCable: { lengthM: 15, crossSectionMm2: 4 },
    breakerA: 20,
    ...fields,
  });
}

export function buildSystem({ region = 'EU', countryCode = null, supply, ...fields } = {}) {
  const system = createSystem({ region, countryCode });
  return {
    ...system,
    supply: { ...system.supply, mainFuseA: 40, ...supply },
    inverters: [buildInverter()],
    ...fields,
  };
}

/** Returns a system whose only inverter is buildInverter(inverterFields). */
export function buildSystemWithInverter(inverterFields) {
  return buildSystem({ inverters: [buildInverter(inverterFields)] });
}

/** Returns a 7.6 kW, 240 V system with 8 AWG on 40 A, behind a 200 A main on a 200 A busbar. */
export function buildUsSystem({ supply, acCable, ...inverterFields } = {}) {
  const inverter = buildInverter(
    {
      equipment: buildInverterEquipment(
        { acPowerW: 7600 },
        { manufacturer: 'Volta', model: 'V7600' },
      ),
      inputs: [buildInput({ moduleCount: 10 }), buildInput({ moduleCount: 10 })],
      acCable: { lengthM: 9, crossSectionMm2: getNecArea('8'), ...acCable },
      breakerA: 40,
      ...inverterFields,
    },
    'nec',
  );
  return buildSystem({
    region: 'US',
    supply: { mainFuseA: 200, busbarA: 200, ...supply },
    inverters: [inverter],
  });
}
