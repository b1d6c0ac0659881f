/** Typical answers for users who do not know their own number. */
import { getCountry } from '../../calculations/countries';
import { getHomeCountryCode } from '../../calculations/getHomeCountryCode';
import { TYPICAL_YIELDS } from '../../calculations/typicalYields';
import { getDefaultBillingPeriod } from '../systemFields';

const REFERENCE_HOUSEHOLD_KWH = 3000;
const HOUSEHOLDS = [
  { icon: 'account-outline', labelKey: 'advice.households.small', annualKwh: 1800 },
  { icon: 'account-multiple-outline', labelKey: 'advice.households.medium', annualKwh: 3000 },
  { icon: 'account-group-outline', labelKey: 'advice.households.large', annualKwh: 4000 },
];

const PANELS = [
  { labelKey: 'advice.panels.compact', panelWp: 400 },
  { labelKey: 'advice.panels.standard', panelWp: 430 },
  { labelKey: 'advice.panels.large', panelWp: 550 },
];

const REGIONS = [
  {
    icon: 'weather-cloudy',
    labelKey: 'advice.regions.northWestEurope',
    specificYield: TYPICAL_YIELDS.northWestEurope,
  },
  {
    icon: 'image-filter-hdr-outline',
    labelKey: 'advice.regions.alps',
    specificYield: TYPICAL_YIELDS.alps,
  },
  {
    icon: 'weather-partly-cloudy',
    labelKey: 'advice.regions.usAndBrazil',
    specificYield: TYPICAL_YIELDS.usAndBrazil,
  },
  {
    icon: 'weather-sunny',
    labelKey: 'advice.regions.iberia',
    specificYield: TYPICAL_YIELDS.iberia,
  },
  {
    icon: 'white-balance-sunny',
    labelKey: 'advice.regions.mexico',
    specificYield: TYPICAL_YIELDS.mexico,
  },
];

/** Returns the three household sizes, scaled to the country's average consumption. */
export function getHouseholds(settings) {
  const country = getCountry(getHomeCountryCode(settings));
  const scale = (country?.householdKwhPerYear ?? REFERENCE_HOUSEHOLD_KWH) / REFERENCE_HOUSEHOLD_KWH;
  // 10 kWh a month or 100 kWh a year.
  const stepKwh = getDefaultBillingPeriod(settings) === 'month' ? 120 : 100;
  return HOUSEHOLDS.map((household) => ({
    ...household,
    annualKwh: Math.round((household.annualKwh * scale) / stepKwh) * stepKwh,
  }));
}

export function getHouseholdPresets(inputs, unit, { t, formatQuantity }) {
  return getHouseholds(inputs).map(({ icon, labelKey, annualKwh }) => ({
    icon,
    label: t(labelKey),
    description: t('advice.steps.about', {
      value: formatQuantity(annualKwh, unit, { decimals: 0 }),
    }),
    changes: { annualKwh },
  }));
}

export function getPanelPresets({ t, formatQuantity }) {
  return PANELS.map(({ labelKey, panelWp }) => ({
    icon: 'solar-panel',
    label: t(labelKey),
    description: formatQuantity(panelWp, 'Wp'),
    changes: { panelWp },
  }));
}

export function getRegionPresets({ t, formatQuantity }) {
  return REGIONS.map(({ icon, labelKey, specificYield }) => ({
    icon,
    label: t(labelKey),
    description: t('advice.steps.about', { value: formatQuantity(specificYield, 'kWh/kWp') }),
    changes: { specificYieldKwhPerKwp: specificYield },
  }));
}

export function getBatteryPresets({ t }) {
  return [
    {
      icon: 'home-battery-outline',
      label: t('advice.steps.battery.yes'),
      description: t('advice.steps.battery.yesDescription'),
      changes: { hasBattery: true },
    },
    {
      icon: 'transmission-tower-import',
      label: t('advice.steps.battery.no'),
      description: t('advice.steps.battery.noDescription'),
      changes: { hasBattery: false },
    },
  ];
}
