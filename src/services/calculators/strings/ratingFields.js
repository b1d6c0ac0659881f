/** Fields for the module and inverter ratings that the string tools share. */
import { SPEC_FIELDS } from '../../catalog/specFields';
import { SPEC_LIMITS } from '../../equipment/specRules';

const TEXT_KEYS_BY_SPEC_KEY = {
  pmaxW: ['strings.fields.pmax.label', 'strings.fields.pmax.tooltip'],
  vocV: ['strings.fields.voc.label', 'strings.fields.voc.tooltip'],
  vmpV: ['strings.fields.vmp.label', 'strings.fields.vmp.tooltip'],
  iscA: ['strings.fields.isc.label', 'strings.fields.isc.tooltip'],
  vocCoefficientPercentPerC: [
    'catalog.specs.vocCoefficientPercentPerC',
    'strings.fields.vocCoefficient.tooltip',
  ],
  pmaxCoefficientPercentPerC: [
    'strings.fields.vmpCoefficient.label',
    'strings.fields.vmpCoefficient.tooltip',
  ],
  maxSeriesFuseA: ['catalog.specs.maxSeriesFuseA', 'strings.fields.maxSeriesFuse.tooltip'],
  maxSystemVoltageV: ['catalog.specs.maxSystemVoltageV', 'strings.fields.maxSystemVoltage.tooltip'],
  maxDcVoltageV: ['strings.fields.maxDcVoltage.label', 'strings.fields.maxDcVoltage.tooltip'],
  mpptMinV: ['strings.fields.mpptMin.label', 'strings.fields.mpptMin.tooltip'],
  mpptMaxV: ['strings.fields.mpptMax.label', 'strings.fields.mpptMax.tooltip'],
  maxIscPerMpptA: ['strings.fields.maxInverterIsc.label', 'strings.fields.maxInverterIsc.tooltip'],
};

/** Returns the required number field of an equipment spec; its id is specKey. */
export function getRatingField(specKey, { t }) {
  const [labelKey, tooltipKey] = TEXT_KEYS_BY_SPEC_KEY[specKey];
  return {
    id: specKey,
    type: 'number',
    label: t(labelKey),
    tooltip: t(tooltipKey),
    unit: SPEC_FIELDS[specKey].unit,
    ...SPEC_LIMITS[specKey],
  };
}

/** Returns the field of a limit that is not checked while it is empty. */
export function getOptionalLimitField(specKey, i18n) {
  return {
    ...getRatingField(specKey, i18n),
    isOptional: true,
    placeholder: i18n.t('common.status.notChecked'),
  };
}
