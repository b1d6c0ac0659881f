import * as v from 'valibot';
import { IEC_AMPACITIES_A } from '../calculations/iecTables';
import { SPEC_SCHEMAS_BY_KIND } from '../equipment/equipmentSchema';

export const MAX_INPUT_COUNT = 40;
export const MAX_STRING_COUNT = 40;
export const MAX_ARRAY_MODULE_COUNT = 1000;
export const MAX_MODULES_PER_UNIT = 8;

function createRangeSchema(min, max) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createCountSchema(max) {
  return v.pipe(createRangeSchema(1, max), v.integer());
}

function createEquipmentSchema(kind) {
  return v.object({
    manufacturer: v.string(),
    model: v.string(),
    specs: SPEC_SCHEMAS_BY_KIND[kind],
  });
}

const positiveSchema = v.pipe(v.number(), v.gtValue(0));
const temperatureSchema = createRangeSchema(-100, 100);
const moduleCountSchema = createCountSchema(MAX_ARRAY_MODULE_COUNT);

const ROOF_FACE_ENTRIES = {
  moduleCount: moduleCountSchema,
  tiltDeg: createRangeSchema(0, 90),
  azimuthDeg: createRangeSchema(0, 360),
};

const inputSchema = v.object({
  id: v.string(),
  module: createEquipmentSchema('module'),
  ...ROOF_FACE_ENTRIES,
  stringCount: createCountSchema(MAX_STRING_COUNT),
  otherFaces: v.array(v.object(ROOF_FACE_ENTRIES)),
  fuseA: v.nullable(positiveSchema),
});

const dcCableSchema = v.object({
  lengthM: v.nullable(positiveSchema),
  crossSectionMm2: positiveSchema,
  isShared: v.boolean(),
  circuitCount: v.nullable(positiveSchema),
  ambientTempC: v.nullable(temperatureSchema),
  isOnRoof: v.boolean(),
});

const acCableSchema = v.object({
  lengthM: v.nullable(positiveSchema),
  crossSectionMm2: v.nullable(positiveSchema),
  conductor: v.picklist(['Cu', 'Al']),
  ambientTempC: temperatureSchema,
  circuitCount: positiveSchema,
  installationMethod: v.picklist(Object.keys(IEC_AMPACITIES_A.Cu.PVC[2])),
  insulation: v.picklist(['PVC', 'XLPE']),
  groundTempC: temperatureSchema,
  grouping: v.picklist(['bunched', 'sideBySide']),
  terminalTempC: v.nullable(v.picklist([60, 75])),
  conductorCount: v.nullable(positiveSchema),
  isOnRoof: v.boolean(),
});

const inverterSchema = v.pipe(
  v.object({
    id: v.string(),
    topology: v.picklist(['string', 'optimizer', 'micro']),
    equipment: createEquipmentSchema('inverter'),
    optimizer: v.nullable(createEquipmentSchema('optimizer')),
    modulesPerUnit: createCountSchema(MAX_MODULES_PER_UNIT),
    maxUnitsPerBranch: v.nullable(moduleCountSchema),
    minStringModuleCount: v.nullable(moduleCountSchema),
    maxStringModuleCount: v.nullable(moduleCountSchema),
    maxStringPowerW: v.nullable(positiveSchema),
    stringVoltageV: v.nullable(positiveSchema),
    phaseNumber: v.picklist([1, 2, 3]),
    inputs: v.pipe(v.array(inputSchema), v.minLength(1)),
    dcCable: dcCableSchema,
    acCable: acCableSchema,
    breakerA: v.nullable(positiveSchema),
    maxBreakerA: v.nullable(positiveSchema),
  }),
  v.check(
    ({ topology, optimizer }) => (topology === 'optimizer') === (optimizer !== null),
    "optimizer must be set exactly if topology is 'optimizer'",
  ),
);

/** docs/projects.md describes each field. */
export const systemSchema = v.object({
  standard: v.picklist(['iec', 'nec']),
  breakerRule: v.picklist(['eu80', 'us125', 'none']),
  countryCode: v.nullable(v.string()),
  siteType: v.picklist(['dwelling', 'otherBuilding', 'ground']),
  minTempC: temperatureSchema,
  maxTempC: temperatureSchema,
  dcDropLimitPercent: positiveSchema,
  acRiseLimitPercent: positiveSchema,
  supply: v.object({
    phaseCount: v.picklist([1, 3]),
    voltageV: positiveSchema,
    mainFuseA: v.nullable(positiveSchema),
    busbarA: v.nullable(positiveSchema),
  }),
  inverters: v.array(inverterSchema),
});
