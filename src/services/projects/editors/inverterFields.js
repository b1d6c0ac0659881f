/** The inputs and fields of an inverter's equipment and topology, without strings and cables. */
import { SPEC_LIMITS } from '../../equipment/specRules';
import { isSolarEdge } from '../../optimizers/isSolarEdge';
import { createEquipment } from '../createSystem';
import { getRegulatedStringLimits } from '../layout/stringLimits';
import { hasRegulatedStrings } from '../systemModel';
import { MAX_MODULES_PER_UNIT } from '../systemSchema';
import { getEquipmentInputs, getEquipmentPicker, pickKeys, readEquipment } from './equipmentFields';

/** Values from the manuals, which the catalog lacks. They end with the equipment they belong to. */
const UNSET_STRING_LIMITS = {
  minStringModuleCount: null,
  maxStringModuleCount: null,
  maxStringPowerW: null,
};
const UNSET_MANUAL_VALUES = {
  ...UNSET_STRING_LIMITS,
  stringVoltageV: null,
  maxUnitsPerBranch: null,
  maxBreakerA: null,
};
const SETUP_KEYS = [
  'topology',
  'modulesPerUnit',
  'phaseNumber',
  ...Object.keys(UNSET_MANUAL_VALUES),
];

const COUNT_LIMITS = { min: 1, max: 100, isInteger: true };

export function getInverterInputs(inverter) {
  return {
    ...pickKeys(inverter, SETUP_KEYS),
    ...getEquipmentInputs('inverter', inverter.equipment),
    ...getEquipmentInputs('optimizer', inverter.optimizer ?? createEquipment('optimizer')),
  };
}

export function readInverterFields(inputs) {
  const { topology } = inputs;
  return {
    ...pickKeys(inputs, SETUP_KEYS),
    modulesPerUnit: topology === 'string' ? 1 : inputs.modulesPerUnit,
    equipment: readEquipment('inverter', inputs),
    optimizer: topology === 'optimizer' ? readEquipment('optimizer', inputs) : null,
  };
}

/** modulesPerUnit belongs to the optimizer or the microinverter, so it ends with the topology. */
function getTopologyChanges(topology, { optimizer }) {
  const modulesPerUnit = topology === 'optimizer' ? (optimizer?.specs.modulesPerOptimizer ?? 1) : 1;
  return { topology, modulesPerUnit };
}

function getEntryTopology(entry, currentTopology) {
  const { inverterType } = entry.specs;
  if (inverterType === 'micro' || entry.manufacturer === 'Enphase') {
    return 'micro';
  }
  if (isSolarEdge(entry)) {
    return 'optimizer';
  }
  return currentTopology === 'micro' && inverterType !== null ? 'string' : currentTopology;
}

export function getInverterPicker(inputs, i18n) {
  return getEquipmentPicker('inverter', inputs, i18n, (entry) => {
    const topology = getEntryTopology(entry, inputs.topology);
    const keepsOptimizers = topology === 'optimizer' && inputs.topology === 'optimizer';
    return {
      ...UNSET_MANUAL_VALUES,
      ...(keepsOptimizers ? {} : getTopologyChanges(topology, inputs)),
    };
  });
}

export function getOptimizerPicker(inputs, i18n) {
  return getEquipmentPicker('optimizer', inputs, i18n, ({ specs }) => ({
    ...UNSET_STRING_LIMITS,
    modulesPerUnit: specs.modulesPerOptimizer ?? 1,
  }));
}

export function getTopologyField(inputs, { t }) {
  return {
    id: 'topology',
    type: 'choice',
    label: t('projects.fields.topology'),
    isLabelHidden: true,
    options: [
      { value: 'string', label: t('projects.topologies.string') },
      { value: 'optimizer', label: t('projects.topologies.optimizer') },
      { value: 'micro', label: t('projects.topologies.micro') },
    ],
    getChanges: (topology) =>
      topology === inputs.topology ? {} : getTopologyChanges(topology, inputs),
  };
}

export function createOptionalField(id, { labelKey, tooltipKey, ...properties }, { t }) {
  return {
    id,
    type: 'number',
    label: t(labelKey),
    tooltip: t(tooltipKey),
    isOptional: true,
    placeholder: t('common.values.unknown'),
    ...properties,
  };
}

/** Each limit shows the manufacturer's value from the rule table until the user enters another. */
function getRegulatedStringFields(system, inverter, i18n) {
  const tableLimits = getRegulatedStringLimits(
    { system, inverter: { ...inverter, ...UNSET_STRING_LIMITS } },
    null,
  );
  const createLimitField = (id, labelKey, limits) => {
    const field = createOptionalField(
      id,
      { labelKey, tooltipKey: 'projects.tooltips.stringLimit', ...limits },
      i18n,
    );
    return tableLimits[id] === null
      ? field
      : { ...field, placeholder: i18n.formatNumber(tableLimits[id]) };
  };
  return [
    createOptionalField(
      'stringVoltageV',
      {
        labelKey: 'projects.fields.stringVoltage',
        tooltipKey: 'projects.tooltips.stringVoltage',
        unit: 'V',
        ...SPEC_LIMITS.maxDcVoltageV,
      },
      i18n,
    ),
    createLimitField('maxStringPowerW', 'projects.fields.maxStringPower', {
      unit: 'W',
      ...SPEC_LIMITS.maxPvPowerW,
    }),
    createLimitField('minStringModuleCount', 'projects.fields.minStringModuleCount', COUNT_LIMITS),
    createLimitField('maxStringModuleCount', 'projects.fields.maxStringModuleCount', COUNT_LIMITS),
  ];
}

/** Returns the fields that only optimizers or microinverters have, apart from their specs. */
export function getTopologyDetailFields(inputs, system, i18n) {
  const createUnitField = (labelKey) => ({
    id: 'modulesPerUnit',
    type: 'stepper',
    label: i18n.t(labelKey),
    max: MAX_MODULES_PER_UNIT,
  });
  if (inputs.topology === 'string') {
    return [];
  }
  if (inputs.topology === 'micro') {
    return [
      createUnitField('projects.fields.modulesPerMicroinverter'),
      createOptionalField(
        'maxUnitsPerBranch',
        {
          labelKey: 'projects.fields.maxUnitsPerBranch',
          tooltipKey: 'projects.checks.branchSize.rule',
          ...COUNT_LIMITS,
        },
        i18n,
      ),
    ];
  }
  const inverter = readInverterFields(inputs);
  return [
    createUnitField('catalog.specs.modulesPerOptimizer'),
    ...(hasRegulatedStrings(inverter) ? getRegulatedStringFields(system, inverter, i18n) : []),
  ];
}

export function getMaxBreakerField(i18n) {
  return createOptionalField(
    'maxBreakerA',
    {
      labelKey: 'projects.fields.maxBreaker',
      tooltipKey: 'projects.tooltips.maxBreaker',
      unit: 'A',
      min: 1,
      max: 1000,
    },
    i18n,
  );
}

/** Returns the choice of phase where a single-phase inverter is on a three-phase supply. */
export function getPhaseFields({ phaseCount }, supply, { t }) {
  if (phaseCount !== 1 || supply.phaseCount !== 3) {
    return [];
  }
  const options = [1, 2, 3].map((value) => ({ value, label: `L${value}` }));
  return [{ id: 'phaseNumber', type: 'choice', label: t('projects.fields.phase'), options }];
}
