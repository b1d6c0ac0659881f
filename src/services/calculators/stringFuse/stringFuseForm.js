import { getRegionalDefaults } from '../../calculations/countries';
import { createEquipmentField } from '../../catalog/equipmentField';
import { SPEC_LIMITS } from '../../equipment/specRules';
import { getStandardField } from '../circuits/cableFields';
import { getStringCountField } from '../strings/countFields';
import { getFuseInputsOfInverter, getFuseInputsOfModule } from '../strings/equipmentInputs';
import { getOptionalLimitField, getRatingField } from '../strings/ratingFields';

export function getDefaultValues(settings) {
  return {
    standard: getRegionalDefaults(settings).standard,
    stringCount: 3,
    module: null,
    iscA: 13.9,
    maxSeriesFuseA: 25,
    inverter: null,
    maxInverterIscA: null,
    coldVocV: null,
  };
}

/** Another module has another string voltage, so choosing one also clears coldVocV. */
function getModuleField(inputs, i18n) {
  const field = createEquipmentField(
    { kind: 'module', inputs, getEntryInputs: getFuseInputsOfModule },
    i18n,
  );
  return {
    ...field,
    getChanges: (entry) => ({
      ...field.getChanges(entry),
      coldVocV: entry === null ? inputs.coldVocV : null,
    }),
  };
}

export function getFields(inputs, i18n) {
  const { t } = i18n;
  return [
    getStringCountField(i18n),
    getModuleField(inputs, i18n),
    getRatingField('iscA', i18n),
    getRatingField('maxSeriesFuseA', i18n),
    {
      id: 'coldVocV',
      type: 'number',
      label: t('strings.fields.coldVoc.label'),
      tooltip: t('strings.fields.coldVoc.tooltip'),
      unit: 'V',
      ...SPEC_LIMITS.maxDcVoltageV,
      isOptional: true,
      placeholder: t('common.values.unknown'),
    },
    { ...getOptionalLimitField('maxIscPerMpptA', i18n), id: 'maxInverterIscA' },
    createEquipmentField(
      { kind: 'inverter', inputs, getEntryInputs: getFuseInputsOfInverter },
      i18n,
    ),
    { ...getStandardField(i18n), isAdvanced: false },
  ];
}

export function validateInputs({ iscA, maxSeriesFuseA }, { t }) {
  return { maxSeriesFuseA: iscA < maxSeriesFuseA ? null : t('strings.validation.fuseNotAboveIsc') };
}
