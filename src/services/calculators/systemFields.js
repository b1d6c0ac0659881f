/** Fields that several of the system-size tools share. */
import { getHomeCountryCode } from '../calculations/getHomeCountryCode';
import { createScaledUnit } from '../i18n/units';

export const DEFAULT_PANEL_WP = 430;

const KWH_PER_MONTH = createScaledUnit('kWh', 12, 1);
const MONTHLY_BILL_COUNTRY_CODES = ['BR', 'ES', 'PT', 'US'];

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

export function getDefaultBillingPeriod(settings) {
  return MONTHLY_BILL_COUNTRY_CODES.includes(getHomeCountryCode(settings)) ? 'month' : 'year';
}

/** Returns the field for annualKwh, shown and typed per billingPeriod: 'year' or 'month'. */
export function getConsumptionField({ billingPeriod }, { t }) {
  const isMonthly = billingPeriod === 'month';
  return {
    id: 'annualKwh',
    type: 'number',
    label: isMonthly ? t('advice.fields.consumption.month') : t('advice.fields.consumption.year'),
    tooltip: t('advice.fields.consumption.tooltip'),
    unit: isMonthly ? KWH_PER_MONTH : 'kWh',
    min: 60,
    max: 120000,
    allowsGrouping: true,
    alternative: isMonthly
      ? { label: t('advice.fields.billingPeriod.year'), changes: { billingPeriod: 'year' } }
      : { label: t('advice.fields.billingPeriod.month'), changes: { billingPeriod: 'month' } },
  };
}
