import { MAX_MODULE_COUNT } from '../../calculations/stringVoltage';

export function getModuleCountField({ t }) {
  return {
    id: 'moduleCount',
    type: 'stepper',
    label: t('strings.fields.moduleCount.label'),
    tooltip: t('strings.fields.moduleCount.tooltip'),
    max: MAX_MODULE_COUNT,
  };
}

export function getStringCountField({ t }) {
  return {
    id: 'stringCount',
    type: 'stepper',
    label: t('strings.fields.stringCount.label'),
    tooltip: t('strings.fields.stringCount.tooltip'),
    max: 100,
  };
}
