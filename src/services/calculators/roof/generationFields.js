/** The inputs that describe a system's generation, shared by Yield and Payback. */
import { getRegionalDefaults } from '../../calculations/countries';
import { DEFAULT_DC_AC_RATIO } from '../../calculations/inverter';
import { adaptAzimuthToHemisphere, getEquatorAzimuthDeg } from '../../climate/compass';
import { getLastLocation } from '../../climate/recentLocations';
import { sumValues } from '../../climate/sumValues';
import { getArrayKwpField, getSpecificYieldField } from '../systemFields';
import { DEFAULT_TILT_DEG } from './orientationFields';
import { getRoofFaceFields } from './roofFaceFields';
import { findClimateSite, getRoofLocationField, getYieldModeField, isRoofMode } from './yieldMode';

const DEFAULT_ARRAY_KWP = 5;

export function getDefaultGenerationInputs(settings, drafts) {
  const location = getLastLocation(drafts);
  const azimuthDeg = getEquatorAzimuthDeg(location?.latitude ?? 0);
  return {
    standard: getRegionalDefaults(settings).standard,
    yieldMode: 'manual',
    arrayKwp: DEFAULT_ARRAY_KWP,
    specificYieldKwhPerKwp: settings.specificYieldDefault,
    lossPercent: 0,
    location,
    roofFaces: [{ kwp: DEFAULT_ARRAY_KWP, tiltDeg: DEFAULT_TILT_DEG, azimuthDeg }],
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

function getRoofOptionFields(inputs, { t, formatNumber, formatQuantity }) {
  const defaultInverterKw = getTotalKwp(inputs) / DEFAULT_DC_AC_RATIO;
  return [
    {
      id: 'inverterKw',
      type: 'number',
      label: t('advice.result.inverter'),
      tooltip: t('climate.fields.inverter.tooltip'),
      unit: 'kW',
      min: 0.1,
      max: 4000,
      isOptional: true,
      placeholder: formatNumber(defaultInverterKw),
      valueText: formatQuantity(inputs.inverterKw ?? defaultInverterKw, 'kW'),
    },
    {
      id: 'shadingLossPercent',
      type: 'number',
      label: t('climate.fields.shading.label'),
      tooltip: t('climate.fields.shading.tooltip'),
      unit: '%',
      min: 0,
      max: 90,
    },
    {
      id: 'mounting',
      type: 'choice',
      label: t('climate.fields.mounting.label'),
      tooltip: t('climate.fields.mounting.tooltip'),
      options: [
        { value: 'ventilated', label: t('climate.fields.mounting.ventilated') },
        { value: 'unventilated', label: t('climate.fields.mounting.unventilated') },
      ],
    },
  ].map((field) => ({ ...field, isAdvanced: true }));
}

function getRoofFields(inputs, i18n) {
  const locationField = {
    ...getRoofLocationField(inputs, i18n),
    getChanges: (location) => ({
      location,
      roofFaces: inputs.roofFaces.map((roofFace) => ({
        ...roofFace,
        azimuthDeg: adaptAzimuthToHemisphere(roofFace.azimuthDeg, inputs.location, location),
      })),
    }),
  };
  return findClimateSite(inputs)
    ? [locationField, ...getRoofFaceFields(inputs, i18n), ...getRoofOptionFields(inputs, i18n)]
    : [locationField];
}

export function getGenerationFields(inputs, i18n) {
  return [
    { ...getYieldModeField(i18n), getChanges: (yieldMode) => getModeChanges(inputs, yieldMode) },
    ...(isRoofMode(inputs) ? getRoofFields(inputs, i18n) : getManualFields(i18n)),
  ];
}
