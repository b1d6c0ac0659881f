import { v4 as createUuid } from 'uuid';
import { DEFAULT_CONDITIONS } from '../calculations/cableRating';
import { getNecArea } from '../calculations/conductorSizes';
import { getRegionalDefaults } from '../calculations/countries';
import { DEFAULT_MAX_TEMP_C, getDefaultMinTempC } from '../calculations/stringVoltage';
import { DEFAULT_TILT_DEG } from '../calculators/roof/orientationFields';
import { SPEC_KEYS_BY_KIND } from '../catalog/entry';
import { getEquatorAzimuthDeg } from '../climate/compass';

/** Returns the usual size of PV string cable in mm²: 4 mm², or 10 AWG. */
export function getUsualDcCableSize(standard) {
  return standard === 'nec' ? getNecArea('10') : 4;
}

/** Returns a system without inverters, with the defaults of the region and country in settings. */
export function createSystem(settings) {
  const { standard, breakerRule, countryCode, singlePhaseV, limits } =
    getRegionalDefaults(settings);
  return {
    standard,
    breakerRule,
    countryCode,
    siteType: 'dwelling',
    minTempC: getDefaultMinTempC(standard),
    maxTempC: DEFAULT_MAX_TEMP_C,
    dcDropLimitPercent: limits.dcDropPercent,
    acRiseLimitPercent: limits.risePercent,
    supply: { phaseCount: 1, voltageV: singlePhaseV, mainFuseA: null, busbarA: null },
    inverters: [],
  };
}

/** Returns the project's own copy of an equipment entry; without an entry, all values unknown. */
export function createEquipment(kind, { manufacturer = '', model = '', specs = {} } = {}) {
  const specEntries = SPEC_KEYS_BY_KIND[kind].map((key) => [key, specs[key] ?? null]);
  return { manufacturer, model, specs: Object.fromEntries(specEntries) };
}

/** Returns a pitched roof face that points to the equator. location may be null. */
export function getDefaultRoofFace(location) {
  return { tiltDeg: DEFAULT_TILT_DEG, azimuthDeg: getEquatorAzimuthDeg(location?.latitude ?? 0) };
}

/** Returns an input with a new id. fields has at least moduleCount. */
export function createInput(fields) {
  return {
    module: createEquipment('module'),
    stringCount: 1,
    ...getDefaultRoofFace(null),
    otherFaces: [],
    fuseA: null,
    ...fields,
    id: createUuid(),
  };
}

/** Returns an inverter with a new id. fields has at least inputs; its cables may be partial. */
export function createInverter(standard, { dcCable, acCable, ...fields }) {
  return {
    topology: 'string',
    equipment: createEquipment('inverter'),
    optimizer: null,
    modulesPerUnit: 1,
    maxUnitsPerBranch: null,
    minStringModuleCount: null,
    maxStringModuleCount: null,
    maxStringPowerW: null,
    stringVoltageV: null,
    phaseNumber: 1,
    breakerA: null,
    maxBreakerA: null,
    ...fields,
    dcCable: {
      lengthM: null,
      crossSectionMm2: getUsualDcCableSize(standard),
      isShared: true,
      circuitCount: null,
      ambientTempC: null,
      isOnRoof: true,
      ...dcCable,
    },
    acCable: {
      lengthM: null,
      crossSectionMm2: null,
      conductor: 'Cu',
      ...DEFAULT_CONDITIONS,
      ...acCable,
    },
    id: createUuid(),
  };
}
