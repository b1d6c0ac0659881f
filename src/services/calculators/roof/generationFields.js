/** The inputs that describe a system's generation, shared by Yield and Payback. */
import { sumValues } from '../../calculations/arithmetic';
import { getRegionalDefaults } from '../../calculations/countries';
import { adaptAzimuthToHemisphere } from '../../climate/compass';
import { getLastLocation } from '../../climate/recentLocations';
import { getArrayKwpField, getSpecificYieldField } from '../systemFields';
import { DEFAULT_ORIENTATION } from './orientationFields';
import { getRoofFaceFields } from './roofFaceFields';
import { getRoofOptionFields } from './roofOptionFields';
import { findClimateSite, getRoofLocationField, getYieldModeField, isRoofMode } from './yieldMode';

const DEFAULT_ARRAY_KWP = 5;

export function getDefaultGenerationInputs(settings) {
  return {
    standard: getRegionalDefaults(settings).standard,
    yieldMode: 'manual',
    arrayKwp: DEFAULT_ARRAY_KWP,
    specificYieldKwhPerKwp: settings.specificYieldDefault,
    lossPercent: 0,
    location: null,
    roofFaces: [{ kwp: DEFAULT_ARRAY_KWP, ...DEFAULT_ORIENTATION }],
    inverterKw: null,
    shadingLossPercent: 0,
    mounting: 'ventilated',
  };
}

export function getTotalKwp(inputs) {
  return isRoofMode(inputs) ? sumValues(inputs.roofFaces.map(({ kwp }) => kwp)) : inputs.arrayKwp;
}

/** Carries the array power over to the other mode, unless it is divided over several faces. */
function getModeChanges(inputs, yieldMode) {
  const { roofFaces, arrayKwp } = inputs;
  if (yieldMode === inputs.yieldMode) {
    return {};
  }
  if (yieldMode === 'manual') {
    return { yieldMode, arrayKwp: getTotalKwp(inputs) };
  }
  return roofFaces.length === 1
    ? { yieldMode, roofFaces: [{ ...roofFaces[0], kwp: arrayKwp }] }
    : { yieldMode };
}

function getLocationChanges(inputs, location) {
  const roofFaces = inputs.roofFaces.map((roofFace) => ({
    ...roofFace,
    azimuthDeg: adaptAzimuthToHemisphere(roofFace.azimuthDeg, inputs.location, location),
  }));
  return { location, roofFaces };
}

/** Fills in the town that was last chosen in any tool. */
export function completeGenerationInputs(inputs, drafts) {
  return getLocationChanges(inputs, inputs.location ?? getLastLocation(drafts));
}

function getManualFields(i18n) {
  const { t } = i18n;
  return [
    getArrayKwpField(i18n),
    getSpecificYieldField(i18n),
    {
      id: 'lossPercent',
      type: 'number',
      label: t('climate.fields.loss.label'),
      tooltip: t('climate.fields.loss.tooltip'),
      unit: '%',
      min: 0,
      max: 99,
      isOptional: true,
      placeholder: t('common.values.optional'),
    },
  ];
}

function getRoofFields(inputs, i18n) {
  const locationField = {
    ...getRoofLocationField(inputs, i18n),
    getChanges: (location) => getLocationChanges(inputs, location),
  };
  return findClimateSite(inputs)
    ? [
        locationField,
        ...getRoofFaceFields(inputs, i18n),
        ...getRoofOptionFields(inputs, getTotalKwp(inputs), i18n),
      ]
    : [locationField];
}

export function getGenerationFields(inputs, i18n) {
  return [
    { ...getYieldModeField(i18n), getChanges: (yieldMode) => getModeChanges(inputs, yieldMode) },
    ...(isRoofMode(inputs) ? getRoofFields(inputs, i18n) : getManualFields(i18n)),
  ];
}
