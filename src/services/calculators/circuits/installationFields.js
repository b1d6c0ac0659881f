/** Fields for the breaker rule and for the keys of DEFAULT_CONDITIONS. */
import {
  BURIED_METHOD,
  hasSideBySideFactors,
  SOLAR_INSULATION,
} from '../../calculations/iecRating';
import { getConductorCount } from '../../calculations/necRating';
import { MAX_CIRCUIT_COUNT } from '../../calculations/sizingFindings';
import { getLoadedConductorCount } from '../../calculations/supplies';
import { getTemperatureFieldBase } from './cableFields';

// NEC Table 310.15(C)(1) starts above this count.
const MAX_UNADJUSTED_CONDUCTOR_COUNT = 3;

const METHOD_TEXT_KEYS = {
  B2: ['circuits.methods.B2.label', 'circuits.methods.B2.description'],
  B1: ['circuits.methods.B1.label', 'circuits.methods.B1.description'],
  C: ['circuits.methods.C.label', 'circuits.methods.C.description'],
  E: ['circuits.methods.E.label', 'circuits.methods.E.description'],
  D1: ['circuits.methods.D1.label', 'circuits.methods.D1.description'],
  A2: ['circuits.methods.A2.label', 'circuits.methods.A2.description'],
  A1: ['circuits.methods.A1.label', 'circuits.methods.A1.description'],
};

export function getBreakerRuleField({ t }) {
  return {
    id: 'breakerRule',
    type: 'choice',
    label: t('circuits.fields.breakerRule.label'),
    tooltip: t('circuits.fields.breakerRule.tooltip'),
    options: [
      { value: 'eu80', label: t('circuits.fields.breakerRule.eu80') },
      { value: 'us125', label: t('circuits.fields.breakerRule.us125') },
      { value: 'none', label: t('circuits.fields.breakerRule.none') },
    ],
  };
}

/** Terminals are marked in °C in the US too. */
export function getTerminalField({ t, formatQuantity }) {
  return {
    id: 'terminalTempC',
    type: 'choice',
    label: t('circuits.fields.terminals.label'),
    tooltip: t('circuits.fields.terminals.tooltip'),
    options: [
      { value: null, label: t('common.values.unknown') },
      ...[60, 75].map((value) => ({ value, label: formatQuantity(value, '°C') })),
    ],
  };
}

export function getAmbientTempField({ standard, ambientTempC }, { t, formatQuantity }) {
  const base = getTemperatureFieldBase(standard);
  const temperature = Number.isFinite(ambientTempC)
    ? formatQuantity(ambientTempC, base.unit)
    : null;
  return {
    ...base,
    id: 'ambientTempC',
    label: t('circuits.fields.ambientTemp.label'),
    tooltip: t('circuits.fields.ambientTemp.tooltip'),
    summary: temperature ? t('circuits.fields.ambientTemp.summary', { temperature }) : undefined,
  };
}

function getGroundTempField({ standard }, { t }) {
  return {
    ...getTemperatureFieldBase(standard),
    id: 'groundTempC',
    label: t('circuits.fields.groundTemp.label'),
    tooltip: t('circuits.fields.groundTemp.tooltip'),
  };
}

export function getCircuitCountField({ t }) {
  return {
    id: 'circuitCount',
    type: 'stepper',
    label: t('circuits.fields.circuitCount.label'),
    tooltip: t('circuits.fields.circuitCount.tooltip'),
    max: MAX_CIRCUIT_COUNT,
    isAdvanced: true,
    getChanges: (circuitCount) => ({ circuitCount, conductorCount: null }),
  };
}

export function getRooftopField({ t }) {
  return {
    id: 'isOnRoof',
    type: 'switch',
    label: t('circuits.fields.rooftop.label'),
    tooltip: t('circuits.fields.rooftop.tooltip'),
    isAdvanced: true,
  };
}

function convertToCircuitCount(conductorCount, system) {
  if (conductorCount === null) {
    return null;
  }
  const circuitCount = Math.ceil(conductorCount / getLoadedConductorCount(system));
  return conductorCount <= MAX_UNADJUSTED_CONDUCTOR_COUNT
    ? 1
    : Math.min(circuitCount, MAX_CIRCUIT_COUNT);
}

/** Also sets circuitCount, so that the grouping carries over to the IEC tables. */
function getConductorCountField(inputs, { t }) {
  return {
    id: 'conductorCount',
    type: 'stepper',
    label: t('circuits.fields.conductorCount.label'),
    tooltip: t('circuits.fields.conductorCount.tooltip'),
    min: 2,
    max: 99,
    isAdvanced: true,
    value: inputs.circuitCount === null ? null : getConductorCount(inputs),
    getChanges: (conductorCount) => ({
      conductorCount,
      circuitCount: convertToCircuitCount(conductorCount, inputs.system),
    }),
  };
}

function getInsulationField({ t }) {
  return {
    id: 'insulation',
    type: 'select',
    label: t('circuits.fields.insulation.label'),
    tooltip: t('circuits.fields.insulation.tooltip'),
    isAdvanced: true,
    options: [
      { value: 'PVC', label: 'PVC', description: t('circuits.insulations.pvcDescription') },
      {
        value: 'XLPE',
        label: 'XLPE / EPR',
        description: t('circuits.insulations.xlpeDescription'),
      },
      {
        value: SOLAR_INSULATION,
        label: t('circuits.insulations.solar'),
        description: t('circuits.insulations.solarDescription'),
      },
    ],
  };
}

function getMethodField({ t }) {
  return {
    id: 'installationMethod',
    type: 'select',
    label: t('circuits.fields.method.label'),
    tooltip: t('circuits.fields.method.tooltip'),
    isAdvanced: true,
    options: Object.entries(METHOD_TEXT_KEYS).map(([value, [labelKey, descriptionKey]]) => ({
      value,
      label: `${t(labelKey)} (${value})`,
      description: t(descriptionKey),
    })),
  };
}

function getGroupingField({ t }) {
  return {
    id: 'grouping',
    type: 'choice',
    label: t('circuits.fields.grouping.label'),
    tooltip: t('circuits.fields.grouping.tooltip'),
    isAdvanced: true,
    options: [
      { value: 'bunched', label: t('circuits.fields.grouping.bunched') },
      { value: 'sideBySide', label: t('circuits.fields.grouping.sideBySide') },
    ],
  };
}

function getIecFields(inputs, i18n) {
  const hasMethod = inputs.insulation !== SOLAR_INSULATION;
  const isBuried = hasMethod && inputs.installationMethod === BURIED_METHOD;
  const hasGroupingChoice = inputs.circuitCount > 1 && hasSideBySideFactors(inputs);
  return [
    getInsulationField(i18n),
    ...(hasMethod ? [getMethodField(i18n)] : []),
    {
      ...getCircuitCountField(i18n),
      summary: i18n.t('circuits.fields.circuitCount.summary', { count: inputs.circuitCount ?? 1 }),
    },
    ...(hasGroupingChoice ? [getGroupingField(i18n)] : []),
    isBuried ? getGroundTempField(inputs, i18n) : getAmbientTempField(inputs, i18n),
  ];
}

/** Returns the installation conditions that inputs.standard takes into account. */
export function getInstallationFields(inputs, i18n) {
  if (inputs.standard === 'iec') {
    return getIecFields(inputs, i18n);
  }
  return [
    getConductorCountField(inputs, i18n),
    getRooftopField(i18n),
    getAmbientTempField(inputs, i18n),
  ];
}
