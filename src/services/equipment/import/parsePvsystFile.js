import { STC_TEMP_C } from '../../calculations/moduleVoltage';
import { getTradeName } from '../../catalog/manufacturers';
import { AppError } from '../../errors/AppError';
import { parseDecimal } from '../../i18n/parseDecimal';

const HEADER_PATTERN = /^\s*PVObject_\s*=/i;
const PHASE_COUNTS = new Map([
  ['mono', 1],
  ['tri', 3],
]);
const STC_IRRADIANCE_W_PER_M2 = 1000;

export function isPvsystText(text) {
  return HEADER_PATTERN.test(text);
}

/** Returns the first value of each `Key=Value` line by lower-case key. PVsyst varies their case. */
function parseProperties(text) {
  const properties = new Map();
  for (const line of text.split(/[\r\n]+/)) {
    const [name, ...valueParts] = line.split('=');
    const key = name.trim().toLowerCase();
    if (!properties.has(key)) {
      properties.set(key, valueParts.join('=').trim());
    }
  }
  return properties;
}

/** Returns a number times scale, or null for an absent one. PVsyst writes 0 for an unknown value. */
function readNumber(properties, key, scale = 1) {
  const text = properties.get(key.toLowerCase());
  if (!text) {
    return null;
  }
  const value = parseDecimal(text);
  if (value === null) {
    throw new AppError('equipment.errors.invalidValue', `${key} is not a number: ${text}`, {
      values: { line: `${key}=${text.slice(0, 20)}` },
    });
  }
  return Number((value * scale).toFixed(4)) || null;
}

/** Converts a coefficient in mV/°C or mA/°C to %/°C of stcValue. */
function readCoefficient(properties, key, stcValue) {
  return stcValue === null ? null : readNumber(properties, key, 0.1 / stcValue);
}

function readModuleSpecs(properties) {
  const irradiance = readNumber(properties, 'GRef') ?? STC_IRRADIANCE_W_PER_M2;
  const tempC = readNumber(properties, 'TRef') ?? STC_TEMP_C;
  if (irradiance !== STC_IRRADIANCE_W_PER_M2 || tempC !== STC_TEMP_C) {
    throw new AppError(
      'equipment.errors.notStc',
      `GRef ${irradiance} and TRef ${tempC} are not STC`,
    );
  }

  const vocV = readNumber(properties, 'Voc');
  const iscA = readNumber(properties, 'Isc');
  const systemVoltagesV = ['VMaxIEC', 'VMaxUL']
    .map((key) => readNumber(properties, key))
    .filter(Boolean);
  return {
    pmaxW: readNumber(properties, 'PNom'),
    vocV,
    vmpV: readNumber(properties, 'Vmp'),
    iscA,
    impA: readNumber(properties, 'Imp'),
    vocCoefficientPercentPerC: readCoefficient(properties, 'muVocSpec', vocV),
    iscCoefficientPercentPerC: readCoefficient(properties, 'muISC', iscA),
    pmaxCoefficientPercentPerC: readNumber(properties, 'muPmpReq'),
    // The lower rating holds under both IEC and UL.
    maxSystemVoltageV: systemVoltagesV.length > 0 ? Math.min(...systemVoltagesV) : null,
    lengthMm: readNumber(properties, 'Height', 1000),
    widthMm: readNumber(properties, 'Width', 1000),
  };
}

/**
 * IMaxDC is not read: it is the total of all inputs, and authors enter either the operating or the
 * short-circuit limit there.
 */
function readInverterSpecs(properties) {
  return {
    phaseCount: PHASE_COUNTS.get(properties.get('monotri')?.toLowerCase()) ?? null,
    acPowerW: readNumber(properties, 'PNomConv', 1000),
    maxAcCurrentA: readNumber(properties, 'IMaxAC'),
    maxDcVoltageV: readNumber(properties, 'VAbsMax'),
    mpptMinV: readNumber(properties, 'VMppMin'),
    mpptMaxV: readNumber(properties, 'VMPPMax'),
    mpptCount: readNumber(properties, 'NbMPPT'),
    maxPvPowerW: readNumber(properties, 'PMaxDC', 1000),
  };
}

const FORMATS_BY_OBJECT_TYPE = new Map([
  ['pvmodule', { kind: 'module', readSpecs: readModuleSpecs }],
  ['pvginverter', { kind: 'inverter', readSpecs: readInverterSpecs }],
]);

/** Returns `{ kind, manufacturer, model, specs }` from the text of a PVsyst PAN or OND file. */
export function parsePvsystFile(text) {
  const properties = parseProperties(text);
  const objectType = properties.get('pvobject_')?.toLowerCase();
  const format = FORMATS_BY_OBJECT_TYPE.get(objectType);
  if (!format) {
    throw new AppError('equipment.errors.unsupportedFile', `Unsupported PVObject_ ${objectType}`);
  }
  // Without this check, a file that ends within "Voc=49.9" would yield 4 V.
  if (!properties.has(`end of pvobject ${objectType}`)) {
    throw new AppError('equipment.errors.truncatedFile', `No end line for PVObject_ ${objectType}`);
  }
  return {
    kind: format.kind,
    manufacturer: getTradeName(properties.get('manufacturer') ?? ''),
    model: properties.get('model') ?? '',
    specs: format.readSpecs(properties),
  };
}
