import {
  calculateArrayKwp,
  DEFAULT_DC_AC_RATIO,
  MAX_DC_AC_RATIO,
} from '../../calculations/inverter';
import { createEquipmentField } from '../../catalog/equipmentField';
import { DEFAULT_PANEL_WP, getArrayKwpField, getPanelWpField } from '../systemFields';
import { getChosenInverterFields } from './chosenInverter';

export function getDefaultValues({ region, countryCode }) {
  return {
    region,
    countryCode,
    arrayInput: 'panels',
    panelCount: 12,
    panelWp: DEFAULT_PANEL_WP,
    arrayKwp: 5.16,
    dcAcRatio: DEFAULT_DC_AC_RATIO,
    module: null,
    inverter: null,
    acPowerW: null,
    maxPvPowerW: null,
  };
}

export function getArrayKwp({ arrayInput, arrayKwp, panelCount, panelWp }) {
  return arrayInput === 'panels' ? calculateArrayKwp(panelCount, panelWp) : arrayKwp;
}

function getModuleInputs({ pmaxW }) {
  return { arrayInput: 'panels', panelWp: pmaxW };
}

export function getFields(inputs, i18n) {
  const { t } = i18n;
  const panelCountField = {
    id: 'panelCount',
    type: 'stepper',
    label: t('advice.fields.panelCount.label'),
    tooltip: t('advice.fields.panelCount.tooltip'),
    max: 9999,
  };
  return [
    {
      id: 'arrayInput',
      type: 'choice',
      label: t('advice.fields.arrayInput.label'),
      isLabelHidden: true,
      valueText: null,
      options: [
        { value: 'panels', label: t('advice.fields.arrayInput.panels') },
        { value: 'kwp', label: t('advice.fields.arrayInput.kwp') },
      ],
      getChanges: (arrayInput) => ({
        arrayInput,
        arrayKwp: getArrayKwp(inputs),
        module: arrayInput === 'panels' ? inputs.module : null,
      }),
    },
    createEquipmentField({ kind: 'module', inputs, getEntryInputs: getModuleInputs }, i18n),
    ...(inputs.arrayInput === 'panels'
      ? [panelCountField, getPanelWpField(i18n)]
      : [getArrayKwpField(i18n)]),
    {
      id: 'dcAcRatio',
      type: 'number',
      label: t('advice.fields.dcAcRatio.label'),
      tooltip: t('advice.fields.dcAcRatio.tooltip'),
      min: 1,
      max: MAX_DC_AC_RATIO,
    },
    ...getChosenInverterFields(inputs, i18n),
  ];
}
