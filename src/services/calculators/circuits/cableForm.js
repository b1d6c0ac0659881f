/** The parts of the form that Voltage drop and Voltage rise share. */
import { getNecArea, getStandardSizes } from '../../calculations/conductorSizes';
import { getRegionalDefaults } from '../../calculations/countries';
import { evaluateTrip, hasGridMeasurement } from '../../calculations/inverterTrip';
import { isSameSize } from '../../calculations/tableLookup';
import { assessCable } from '../../calculations/voltageDrop';
import {
  getConductorField,
  getConductorTempField,
  getSizeField,
  getStandardField,
} from './cableFields';
import { formatDropPercent } from './formatDropPercent';
import { getLoadCurrent } from './loadFields';

const TYPICAL_SIZES_MM2 = {
  iec: { Cu: 4, Al: 16 },
  nec: { Cu: getNecArea('8'), Al: getNecArea('6') },
};

export function getDefaultCableInputs(settings) {
  const { standard, countryCode, conductor } = getRegionalDefaults(settings);
  return {
    standard,
    countryCode,
    conductor,
    crossSectionMm2: TYPICAL_SIZES_MM2[standard][conductor],
    powerFactor: 1,
    conductorTempC: null,
  };
}

/** Returns the inputs of the calculation functions, with currentA derived from the entered load. */
export function getCable(inputs) {
  return { ...inputs, currentA: getLoadCurrent(inputs) };
}

/** Returns the inputs with which Cable & breaker sizes the same circuit. */
export function getSizingInputs(inputs) {
  return {
    standard: inputs.standard,
    countryCode: inputs.countryCode,
    system: inputs.system,
    voltageV: inputs.voltageV,
    currentA: getLoadCurrent(inputs),
    lengthM: inputs.lengthM,
    limitPercent: inputs.limitPercent,
    conductor: inputs.conductor,
    powerFactor: inputs.powerFactor,
    conductorTempC: inputs.conductorTempC,
  };
}

/** The cards are a shortcut to the exact cross-section field, which reports an invalid value. */
function getSizeCardsField(inputs, i18n) {
  const { standard, conductor, crossSectionMm2 } = inputs;
  const sizesMm2 = getStandardSizes(standard, conductor);
  const isOtherSize =
    crossSectionMm2 > 0 && !sizesMm2.some((sizeMm2) => isSameSize(sizeMm2, crossSectionMm2));
  const cable = getCable(inputs);
  return {
    ...getSizeField(inputs, sizesMm2, i18n),
    id: 'sizeCards',
    value: crossSectionMm2,
    isOptional: true,
    hint: isOtherSize ? i18n.t('circuits.fields.size.notStandard') : null,
    getChanges: (sizeMm2) => ({ crossSectionMm2: sizeMm2 }),
    getCaption(sizeMm2) {
      const { dropPercent, status } = assessCable({ ...cable, crossSectionMm2: sizeMm2 });
      const isTripping = hasGridMeasurement(cable) && evaluateTrip(cable, dropPercent).isTripping;
      return {
        text: formatDropPercent(dropPercent, inputs.limitPercent, i18n),
        status: isTripping ? 'fail' : status,
      };
    },
  };
}

/** Returns the fields for size and metal, and the shared ones under "More options". */
export function getConductorFields(inputs, i18n) {
  return [
    getSizeCardsField(inputs, i18n),
    getConductorField(i18n),
    getStandardField(i18n),
    getConductorTempField(inputs, i18n),
    {
      id: 'crossSectionMm2',
      type: 'number',
      label: i18n.t('circuits.fields.exactSize.label'),
      tooltip: i18n.t('circuits.fields.exactSize.tooltip'),
      unit: 'mm²',
      min: 0.1,
      max: 1000,
      isAdvanced: true,
      valueText: null,
    },
  ];
}
