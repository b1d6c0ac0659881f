import { DEFAULT_CONDITIONS } from '../../calculations/cableRating';
import { sizeCircuit } from '../../calculations/circuitSizing';
import { getRegionalDefaults } from '../../calculations/countries';
import { getCountryOptions } from '../../settings/settingsForm';
import {
  getConductorField,
  getConductorTempField,
  getDefaultPvLimit,
  getLengthField,
  getLimitChanges,
  getLimitField,
  getStandardField,
  getTypicalLength,
} from './cableFields';
import { describeSizingFinding } from './describeSizingFinding';
import { getBreakerRuleField, getInstallationFields, getTerminalField } from './installationFields';
import { getCurrentField } from './loadFields';
import { getSizingFormulaSteps } from './sizingFormulaSteps';
import { getSizingPicture } from './sizingPicture';
import { getSizingRows } from './sizingRows';
import { getPowerFactorFields, getSystemFields, getVoltageField } from './supplyFields';

function getDefaultValues(settings) {
  const { standard, breakerRule, countryCode, conductor, singlePhaseV, limits } =
    getRegionalDefaults(settings);
  return {
    ...DEFAULT_CONDITIONS,
    standard,
    breakerRule,
    countryCode,
    conductor,
    system: 'ac1',
    voltageV: singlePhaseV,
    currentA: standard === 'nec' ? 32 : 16,
    lengthM: getTypicalLength(standard, { metres: 10, feet: 30 }),
    limitPercent: limits.risePercent,
    powerFactor: 1,
    conductorTempC: null,
  };
}

/** The NEC insulation rating is fixed and has no field, so the standard's field states it. */
function getStandardFieldWithWire({ standard }, i18n) {
  const field = getStandardField(i18n);
  if (standard === 'iec') {
    return field;
  }
  const wire = i18n.t('circuits.insulations.necWire');
  return { ...field, hint: wire, valueText: `NEC · ${wire}` };
}

function getCountryField({ countryCode }, { t }) {
  return {
    id: 'countryCode',
    type: 'select',
    label: t('common.settings.country'),
    tooltip: t('circuits.fields.country.tooltip'),
    isAdvanced: true,
    valueText: countryCode === null ? null : undefined,
    options: getCountryOptions(t),
  };
}

function getFields(inputs, i18n) {
  const { t } = i18n;
  return [
    ...getSystemFields(inputs, i18n, (system) =>
      getLimitChanges(system, inputs, getDefaultPvLimit),
    ),
    getVoltageField(inputs, i18n),
    {
      ...getCurrentField(i18n),
      label: t('circuits.fields.continuousCurrent.label'),
      tooltip: t('circuits.fields.continuousCurrent.tooltip'),
    },
    getLengthField(inputs, i18n),
    { ...getLimitField(i18n), label: t('circuits.fields.limit.maxDropLabel') },
    getConductorField(i18n),
    getBreakerRuleField(i18n),
    ...(inputs.standard === 'nec' ? [getTerminalField(i18n)] : []),
    getStandardFieldWithWire(inputs, i18n),
    ...(inputs.standard === 'iec' ? [getCountryField(inputs, i18n)] : []),
    ...getInstallationFields(inputs, i18n),
    getConductorTempField(inputs, i18n),
    ...getPowerFactorFields(inputs, i18n).map((field) => ({
      ...field,
      isAdvanced: true,
      summary: inputs.powerFactor === 1 ? null : undefined,
    })),
  ];
}

function getNextTools({ standard, system, voltageV, currentA }, { crossSectionMm2 }, { t }) {
  if (standard !== 'nec' || system === 'dc' || crossSectionMm2 === null) {
    return [];
  }
  return [
    {
      toolId: 'busbar',
      description: t('circuits.next.busbar'),
      inputs: { system, voltageV, loadInput: 'current', currentA },
    },
  ];
}

export const cableBreakerCalculator = {
  id: 'cableBreaker',
  getDefaultValues,
  getKeptInputs: ({ breakerRule }) => ({ breakerRule }),
  getFields,
  calculateResult: sizeCircuit,
  getResultRows: getSizingRows,
  getPicture: getSizingPicture,
  describeFinding: describeSizingFinding,
  getFormulaSteps: getSizingFormulaSteps,
  getNextTools,
};
