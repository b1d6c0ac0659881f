/** Fields that several of the system-size tools share. */

export const DEFAULT_PANEL_WP = 430;

export function getArrayKwpField({ t }) {
  return {
    id: 'arrayKwp',
    type: 'number',
    label: t('advice.fields.arrayKwp.label'),
    tooltip: t('advice.fields.arrayKwp.tooltip'),
    unit: 'kWp',
    min: 0.1,
    max: 1000,
    decimals: 3,
  };
}

export function getPanelWpField({ t }) {
  return {
    id: 'panelWp',
    type: 'number',
    label: t('advice.fields.panelWp.label'),
    tooltip: t('advice.fields.panelWp.tooltip'),
    unit: 'Wp',
    min: 100,
    max: 1000,
    allowsGrouping: true,
  };
}

export function getSpecificYieldField({ t }) {
  return {
    id: 'specificYieldKwhPerKwp',
    type: 'number',
    label: t('advice.fields.specificYield.label'),
    tooltip: t('advice.fields.specificYield.tooltip'),
    unit: 'kWh/kWp',
    min: 400,
    max: 2000,
    allowsGrouping: true,
  };
}

export function getAnnualKwhField({ t }) {
  return {
    id: 'annualKwh',
    type: 'number',
    label: t('advice.fields.annualKwh.label'),
    tooltip: t('advice.fields.annualKwh.tooltip'),
    unit: 'kWh',
    min: 60,
    max: 120000,
    allowsGrouping: true,
  };
}
