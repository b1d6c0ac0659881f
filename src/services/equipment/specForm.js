import { describeUnitMismatch } from '../calculators/strings/coefficientField';
import { SPEC_KEYS_BY_KIND } from '../catalog/entry';
import { formatSpec, SPEC_FIELDS } from '../catalog/specFields';
import { INVERTER_TYPES } from './equipmentSchema';
import { findSpecConflicts, SPEC_LIMITS } from './specRules';

/** The specs of a kind that are in no section appear under "More options". */
const SECTIONS_BY_KIND = {
  module: [
    { titleKey: 'catalog.sheet.stc', keys: ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA'] },
    {
      titleKey: 'catalog.sheet.coefficients',
      keys: ['vocCoefficientPercentPerC', 'pmaxCoefficientPercentPerC'],
    },
    { titleKey: 'equipment.editor.limits', keys: ['maxSystemVoltageV', 'maxSeriesFuseA'] },
  ],
  inverter: [
    {
      titleKey: 'catalog.sheet.dcInput',
      keys: [
        'maxDcVoltageV',
        'startVoltageV',
        'mpptMinV',
        'mpptMaxV',
        'maxInputCurrentPerMpptA',
        'maxIscPerMpptA',
        'mpptCount',
        'maxPvPowerW',
      ],
    },
    {
      titleKey: 'catalog.sheet.output',
      keys: ['acPowerW', 'maxAcCurrentA', 'phaseCount', 'inverterType'],
    },
  ],
  optimizer: [
    {
      titleKey: 'catalog.sheet.dcInput',
      keys: ['maxInputW', 'maxInputVoltageV', 'maxIscA', 'mpptMinV', 'mpptMaxV'],
    },
    { titleKey: 'catalog.sheet.output', keys: ['maxOutputVoltageV', 'maxOutputCurrentA'] },
  ],
};

const TOOLTIP_KEYS = {
  pmaxW: 'equipment.tooltips.pmax',
  vocV: 'equipment.tooltips.voc',
  vmpV: 'equipment.tooltips.vmp',
  iscA: 'equipment.tooltips.isc',
  impA: 'equipment.tooltips.imp',
  vocCoefficientPercentPerC: 'equipment.tooltips.coefficient',
  iscCoefficientPercentPerC: 'equipment.tooltips.coefficient',
  pmaxCoefficientPercentPerC: 'equipment.tooltips.coefficient',
  maxSystemVoltageV: 'equipment.tooltips.systemVoltage',
  maxSeriesFuseA: 'equipment.tooltips.seriesFuse',
  maxDcVoltageV: 'equipment.tooltips.maxInputVoltage',
  maxInputVoltageV: 'equipment.tooltips.maxInputVoltage',
  mpptMinV: 'equipment.tooltips.mpptRange',
  mpptMaxV: 'equipment.tooltips.mpptRange',
  maxInputCurrentPerMpptA: 'equipment.tooltips.mpptCurrent',
  maxIscPerMpptA: 'equipment.tooltips.mpptIsc',
  acPowerW: 'equipment.tooltips.acPower',
};

const CONFLICT_MESSAGE_KEYS = {
  notBelow: 'equipment.conflicts.notBelow',
  exceeds: 'equipment.conflicts.exceeds',
  tooFarBelow: 'equipment.conflicts.tooFarBelow',
};
const OPTION_VALUES = { inverterType: INVERTER_TYPES, phaseCount: [1, 3] };
const FULL_WIDTH_KEYS = ['pmaxW', 'maxInputW'];

/** Returns the descriptor of the optional form field that edits inputs[key]. */
export function createSpecField(key, i18n) {
  const { labelKey, unit } = SPEC_FIELDS[key];
  const field = { id: key, label: i18n.t(labelKey), isOptional: true };
  if (key in OPTION_VALUES) {
    const values = [...OPTION_VALUES[key], null];
    const options = values.map((value) => ({ value, label: formatSpec(key, value, i18n) }));
    return { ...field, type: 'select', options };
  }
  return {
    ...field,
    ...SPEC_LIMITS[key],
    type: 'number',
    unit,
    placeholder: i18n.t('common.values.unknown'),
    tooltip: key in TOOLTIP_KEYS ? i18n.t(TOOLTIP_KEYS[key]) : undefined,
    isFullWidth: FULL_WIDTH_KEYS.includes(key),
  };
}

/** Returns the specs of inputs.kind. Values typed under another kind are omitted. */
export function getFormSpecs(inputs) {
  return Object.fromEntries(
    SPEC_KEYS_BY_KIND[inputs.kind].map((key) => [key, inputs[key] ?? null]),
  );
}

function createAdvancedField(key, inputs, i18n) {
  const field = { ...createSpecField(key, i18n), isAdvanced: true };
  return inputs[key] === null ? { ...field, summary: field.label } : field;
}

function getFields(inputs, i18n) {
  const { kind } = inputs;
  const sections = SECTIONS_BY_KIND[kind];
  const advancedKeys = SPEC_KEYS_BY_KIND[kind].filter(
    (key) => !sections.some(({ keys }) => keys.includes(key)),
  );
  return [
    ...sections.flatMap(({ titleKey, keys }) => [
      { id: titleKey, type: 'heading', label: i18n.t(titleKey) },
      ...keys.map((key) => createSpecField(key, i18n)),
    ]),
    ...advancedKeys.map((key) => createAdvancedField(key, inputs, i18n)),
  ];
}

function describeConflict({ code, upperKey, productW }, specs, i18n) {
  if (code === 'powerMismatch') {
    const power = i18n.formatQuantity(productW, 'W', { decimals: 0 });
    return i18n.t('equipment.conflicts.powerMismatch', { power });
  }
  return i18n.t(CONFLICT_MESSAGE_KEYS[code], {
    label: i18n.t(SPEC_FIELDS[upperKey].labelKey),
    value: formatSpec(upperKey, specs[upperKey], i18n),
  });
}

function validateInputs(inputs, i18n) {
  const specs = getFormSpecs(inputs);
  const errors = Object.fromEntries(
    findSpecConflicts(specs).map((conflict) => [
      conflict.key,
      describeConflict(conflict, specs, i18n),
    ]),
  );
  const { vocCoefficientPercentPerC = null, vocV = null } = specs;
  const unitError = describeUnitMismatch(vocCoefficientPercentPerC, vocV, i18n);
  return unitError === null ? errors : { ...errors, vocCoefficientPercentPerC: unitError };
}

/** The form definition for the specs of an entry. Its inputs are `{ kind, ...specs }`. */
export const SPEC_FORM = { getFields, validateInputs };
