/** Fields that describe the supply: inputs system, voltageV and powerFactor. */
import { getCountry, getDefaultCountry, getRegionalDefaults } from '../../calculations/countries';
import { findSupply, SUPPLIES } from '../../calculations/supplies';

export const MAX_VOLTAGE_V = 1500;
const TYPICAL_STRING_VOLTAGE_V = 400;

const SYSTEM_LABEL_KEYS = {
  dc: 'circuits.systems.dc',
  ac1: 'circuits.systems.ac1',
  ac3: 'circuits.systems.ac3',
};
const VOLTAGE_TOOLTIP_KEYS = {
  dc: 'circuits.fields.voltage.dcTooltip',
  ac1: 'circuits.fields.voltage.singlePhaseTooltip',
  ac3: 'circuits.fields.voltage.threePhaseTooltip',
};
const SUPPLY_LABEL_KEYS = {
  splitPhase240: 'circuits.supplies.splitPhase240',
  twoPhase220: 'circuits.supplies.twoPhase220',
  threePhase230: 'circuits.supplies.threePhase230',
};

/** Returns getRegionalDefaults for a calculator's own standard and country. */
export function getDefaultsForInputs({ standard, countryCode }) {
  return getRegionalDefaults({ region: standard === 'nec' ? 'US' : 'EU', countryCode });
}

export function getDefaultVoltage(system, inputs) {
  const { singlePhaseV, threePhaseV } = getDefaultsForInputs(inputs);
  return { dc: TYPICAL_STRING_VOLTAGE_V, ac1: singlePhaseV, ac3: threePhaseV }[system];
}

/** Returns the changes that select system. A default or preset voltage follows; another stays. */
export function getSystemChanges(system, inputs) {
  const isTypicalVoltage =
    inputs.voltageV === getDefaultVoltage(inputs.system, inputs) || findSupply(inputs) !== null;
  const shouldReplaceVoltage = isTypicalVoltage && system !== inputs.system;
  return {
    system,
    voltageV: shouldReplaceVoltage ? getDefaultVoltage(system, inputs) : inputs.voltageV,
  };
}

function getSystemLabel(system, { t }) {
  return t(SYSTEM_LABEL_KEYS[system]);
}

export function getSupplyLabel({ id, voltageV, phaseVoltageV }, { t }) {
  if (id in SUPPLY_LABEL_KEYS) {
    return t(SUPPLY_LABEL_KEYS[id]);
  }
  return voltageV === phaseVoltageV ? `${voltageV} V` : `${phaseVoltageV}/${voltageV} V`;
}

/** Returns SUPPLIES with the country's first, then the others that go with standard. */
export function listSupplies({ standard, countryCode }) {
  const { singlePhaseV, threePhaseV } = getCountry(countryCode) ?? getDefaultCountry(standard);
  const orderedSupplies = new Set([
    ...singlePhaseV.map((voltageV) => findSupply({ system: 'ac1', voltageV })),
    ...threePhaseV.map((voltageV) => findSupply({ system: 'ac3', voltageV })),
    ...SUPPLIES.filter((supply) => supply.standards.includes(standard)),
    ...SUPPLIES,
  ]);
  return Array.from(orderedSupplies);
}

/**
 * Returns the system control and, for AC, the supply presets.
 *
 * @param {(system: string) => object} [getOtherChanges] Further inputs that follow the system.
 */
export function getSystemFields(inputs, i18n, getOtherChanges) {
  const systemField = {
    id: 'system',
    type: 'choice',
    label: i18n.t('circuits.fields.system.label'),
    tooltip: i18n.t('circuits.fields.system.tooltip'),
    isLabelHidden: true,
    hint:
      inputs.inverter?.specs.phaseCount === null
        ? i18n.t('circuits.fields.system.unknownPhases')
        : null,
    options: Object.keys(SYSTEM_LABEL_KEYS).map((value) => ({
      value,
      label: getSystemLabel(value, i18n),
    })),
    getChanges: (system) => ({ ...getSystemChanges(system, inputs), ...getOtherChanges?.(system) }),
  };
  if (inputs.system === 'dc') {
    return [systemField];
  }
  const options = listSupplies(inputs)
    .filter((supply) => supply.system === inputs.system)
    .map((supply) => ({
      label: getSupplyLabel(supply, i18n),
      changes: { voltageV: supply.voltageV },
    }));
  return [
    systemField,
    { id: 'supply', type: 'presets', label: i18n.t('circuits.fields.supply.label'), options },
  ];
}

function getVoltageLabel(system, { t }) {
  return system === 'ac3'
    ? t('circuits.fields.voltage.lineLabel')
    : t('circuits.fields.voltage.label');
}

export function getVoltageField({ system }, i18n) {
  return {
    id: 'voltageV',
    type: 'number',
    label: getVoltageLabel(system, i18n),
    tooltip: i18n.t(VOLTAGE_TOOLTIP_KEYS[system]),
    unit: 'V',
    max: MAX_VOLTAGE_V,
    decimals: 2,
    allowsGrouping: true,
  };
}

/** Returns the cos φ field for AC, and no field for DC. */
export function getPowerFactorFields({ system }, { t }) {
  if (system === 'dc') {
    return [];
  }
  return [
    {
      id: 'powerFactor',
      type: 'number',
      label: 'cos φ',
      tooltip: t('circuits.fields.powerFactor.tooltip'),
      min: 0.5,
      max: 1,
    },
  ];
}
