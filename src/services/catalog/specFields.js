import { SPEC_KEYS_BY_KIND } from './entry';

export const SPEC_FIELDS = {
  pmaxW: { labelKey: 'catalog.specs.pmaxW', unit: 'W' },
  vocV: { labelKey: 'catalog.specs.vocV', unit: 'V' },
  vmpV: { labelKey: 'catalog.specs.vmpV', unit: 'V' },
  iscA: { labelKey: 'catalog.specs.iscA', unit: 'A' },
  impA: { labelKey: 'catalog.specs.impA', unit: 'A' },
  vocCoefficientPercentPerC: { labelKey: 'catalog.specs.vocCoefficientPercentPerC', unit: '%/°C' },
  iscCoefficientPercentPerC: { labelKey: 'catalog.specs.iscCoefficientPercentPerC', unit: '%/°C' },
  pmaxCoefficientPercentPerC: {
    labelKey: 'catalog.specs.pmaxCoefficientPercentPerC',
    unit: '%/°C',
  },
  maxSeriesFuseA: { labelKey: 'catalog.specs.maxSeriesFuseA', unit: 'A' },
  maxSystemVoltageV: { labelKey: 'catalog.specs.maxSystemVoltageV', unit: 'V' },
  lengthMm: { labelKey: 'catalog.specs.lengthMm', unit: 'mm' },
  widthMm: { labelKey: 'catalog.specs.widthMm', unit: 'mm' },
  inverterType: { labelKey: 'catalog.specs.inverterType', unit: '' },
  phaseCount: { labelKey: 'catalog.specs.phaseCount', unit: '' },
  acPowerW: { labelKey: 'catalog.specs.acPowerW', unit: 'W' },
  maxAcCurrentA: { labelKey: 'catalog.specs.maxAcCurrentA', unit: 'A' },
  maxDcVoltageV: { labelKey: 'catalog.specs.maxDcVoltageV', unit: 'V' },
  mpptMinV: { labelKey: 'catalog.specs.mpptMinV', unit: 'V' },
  mpptMaxV: { labelKey: 'catalog.specs.mpptMaxV', unit: 'V' },
  startVoltageV: { labelKey: 'catalog.specs.startVoltageV', unit: 'V' },
  mpptCount: { labelKey: 'catalog.specs.mpptCount', unit: '' },
  maxInputCurrentPerMpptA: { labelKey: 'catalog.specs.maxInputCurrentPerMpptA', unit: 'A' },
  maxIscPerMpptA: { labelKey: 'catalog.specs.maxIscPerMpptA', unit: 'A' },
  maxPvPowerW: { labelKey: 'catalog.specs.maxPvPowerW', unit: 'W' },
  maxInputW: { labelKey: 'catalog.specs.maxInputW', unit: 'W' },
  maxInputVoltageV: { labelKey: 'catalog.specs.maxInputVoltageV', unit: 'V' },
  maxIscA: { labelKey: 'catalog.specs.maxIscA', unit: 'A' },
  maxOutputCurrentA: { labelKey: 'catalog.specs.maxOutputCurrentA', unit: 'A' },
  maxOutputVoltageV: { labelKey: 'catalog.specs.maxOutputVoltageV', unit: 'V' },
  modulesPerOptimizer: { labelKey: 'catalog.specs.modulesPerOptimizer', unit: '' },
};

export const KIND_ICONS = {
  module: 'solar-panel',
  inverter: 'sine-wave',
  optimizer: 'swap-horizontal',
};

const KIND_LABEL_KEYS = {
  module: 'catalog.kinds.module',
  inverter: 'catalog.kinds.inverter',
  optimizer: 'catalog.kinds.optimizer',
};
const INVERTER_TYPE_LABEL_KEYS = {
  string: 'catalog.inverterTypes.string',
  hybrid: 'catalog.inverterTypes.hybrid',
  micro: 'catalog.inverterTypes.micro',
};
const SPEC_DECIMALS = 4;

/** Returns { key, labelKey, unit } for each spec of kind, in display order. */
export function getSpecFields(kind) {
  return SPEC_KEYS_BY_KIND[kind].map((key) => ({ key, ...SPEC_FIELDS[key] }));
}

export function getKindLabel(kind, i18n) {
  return i18n.t(KIND_LABEL_KEYS[kind]);
}

/** Returns a spec value with its unit, or the word for unknown if value is null. */
export function formatSpec(key, value, i18n) {
  if (value === null) {
    return i18n.t('common.values.unknown');
  }
  if (key === 'inverterType') {
    return i18n.t(INVERTER_TYPE_LABEL_KEYS[value]);
  }
  return i18n.formatQuantity(value, SPEC_FIELDS[key].unit, { decimals: SPEC_DECIMALS });
}
