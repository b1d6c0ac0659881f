import { createEntry } from './entry';
import { getTradeName, removeManufacturerPrefix, splitManufacturerAndModel } from './manufacturers';

export const CEC_MODULE_COLUMNS = [
  'Name',
  'STC',
  'I_sc_ref',
  'V_oc_ref',
  'I_mp_ref',
  'V_mp_ref',
  'alpha_sc',
  'beta_oc',
  'gamma_r',
];

const NAMEPLATE_TOLERANCE = 0.03;
/** In %/K. The lists contain unit and sign errors, so a value outside its range is unknown. */
const PLAUSIBLE_COEFFICIENTS = {
  voc: { min: -0.5, max: -0.2 },
  isc: { min: 0, max: 0.15 },
  pmax: { min: -0.6, max: -0.2 },
};

function getCoefficient(percentPerK, { min, max }) {
  return percentPerK >= min && percentPerK <= max ? Math.round(percentPerK * 1e4) / 1e4 : null;
}

function convertToMillimeters(metersText) {
  const meters = parseFloat(metersText);
  return meters > 0 ? Math.round(meters * 1000) : null;
}

/** The STC column is Vmp × Imp. The nameplate power is the nearest number in the model name. */
function getNameplatePower(model, stcPowerW) {
  const getDeviation = (powerW) => Math.abs(powerW - stcPowerW) / stcPowerW;
  const [nearestPowerW] = (model.match(/\d+/g) ?? [])
    .map(Number)
    .filter((powerW) => getDeviation(powerW) <= NAMEPLATE_TOLERANCE)
    .sort((first, second) => getDeviation(first) - getDeviation(second));
  return nearestPowerW ?? Math.round(stcPowerW);
}

function splitName({ Name: name, Manufacturer: companyName }) {
  if (companyName && name.startsWith(companyName)) {
    return {
      manufacturer: getTradeName(companyName),
      model: name.slice(companyName.length).trim(),
    };
  }
  return splitManufacturerAndModel(name);
}

/**
 * Converts a row of the CEC module list, in the CSV layout of SAM and pvlib, to an entry.
 * Returns null for a row without a model or positive ratings, such as the unit header line.
 *
 * @param {Object<string, string>} row Cell text by column name.
 * @param {{ type: string, date: ?string }} source
 */
export function convertCecModuleRow(row, source) {
  const ratings = [row.STC, row.V_oc_ref, row.V_mp_ref, row.I_sc_ref, row.I_mp_ref].map(Number);
  if (!row.Name || !ratings.every((rating) => Number.isFinite(rating) && rating > 0)) {
    return null;
  }
  const [stcPowerW, vocV, vmpV, iscA, impA] = ratings;
  const { manufacturer, model } = splitName(row);
  if (model === '') {
    return null;
  }
  return createEntry({
    kind: 'module',
    manufacturer,
    // The list writes ', ' as '_ '. An underscore without a space is part of the model name.
    model: removeManufacturerPrefix(model.replace(/_ /g, ', '), manufacturer),
    specs: {
      pmaxW: getNameplatePower(model, stcPowerW),
      vocV,
      vmpV,
      iscA,
      impA,
      vocCoefficientPercentPerC: getCoefficient(
        (parseFloat(row.beta_oc) / vocV) * 100,
        PLAUSIBLE_COEFFICIENTS.voc,
      ),
      iscCoefficientPercentPerC: getCoefficient(
        (parseFloat(row.alpha_sc) / iscA) * 100,
        PLAUSIBLE_COEFFICIENTS.isc,
      ),
      pmaxCoefficientPercentPerC: getCoefficient(
        parseFloat(row.gamma_r),
        PLAUSIBLE_COEFFICIENTS.pmax,
      ),
      lengthMm: convertToMillimeters(row.Length),
      widthMm: convertToMillimeters(row.Width),
    },
    source,
  });
}
